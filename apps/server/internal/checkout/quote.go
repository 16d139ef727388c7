package checkout

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/openapi"
)

// CreateQuote returns the price breakdown of a request.
func (s *Service) CreateQuote(ctx context.Context, customerID uuid.UUID, request openapi.BookingRequest) (openapi.Quote, error) {
	if err := validateSchedule(request.ScheduledFor, s.Clock.Now()); err != nil {
		return openapi.Quote{}, err
	}
	_, quote, err := s.priceRequest(s.DB.WithContext(ctx), customerID, request)
	return quote, err
}

// SearchDrivers lists the drivers who are available for a request, nearest first, each with the price before discount.
func (s *Service) SearchDrivers(
	ctx context.Context, customerID uuid.UUID, request openapi.BookingRequest,
) (openapi.DriverOptionPage, error) {
	if err := validateSchedule(request.ScheduledFor, s.Clock.Now()); err != nil {
		return openapi.DriverOptionPage{}, err
	}
	db := s.DB.WithContext(ctx)
	draft, _, err := s.priceRequest(db, customerID, request)
	if err != nil {
		return openapi.DriverOptionPage{}, err
	}
	available, err := s.Bookings.ListAvailableDrivers(db, draft)

	items := make([]openapi.DriverOption, len(available))
	for index, driver := range available {
		items[index] = openapi.DriverOption{
			ID: driver.ID, Name: driver.Name, Vehicle: driver.Vehicle, NumberPlate: driver.NumberPlate,
			RatingAvg: driver.RatingAvg, RatingCount: driver.RatingCount,
			DistanceMeters: driver.DistanceMeters, PriceGhs: draft.PriceGhs,
		}
	}
	return openapi.DriverOptionPage{Items: items}, err
}
