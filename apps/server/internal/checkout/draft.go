package checkout

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/geo"
	"soako/internal/media"
	"soako/internal/openapi"
	"soako/internal/places"
	"soako/internal/pricing"
	"soako/internal/usertext"
)

// priceRequest resolves a request's locations and prices it. It writes nothing.
func (s *Service) priceRequest(
	db *gorm.DB, customerID uuid.UUID, request openapi.BookingRequest,
) (bookings.Draft, openapi.Quote, error) {
	draft := bookings.Draft{
		CustomerID: customerID, Service: request.Service, Details: request.Details, ScheduledFor: request.ScheduledFor,
		DropLat: request.DropLat, DropLng: request.DropLng, Photos: []string{},
	}
	if err := s.copyLocation(db, &draft, request); err != nil {
		return draft, openapi.Quote{}, err
	}
	route, err := s.findTripRoute(draft)
	if err != nil {
		return draft, openapi.Quote{}, err
	}
	quote, err := s.Pricing.CreateQuote(db, pricing.Request{
		CustomerID: customerID, Service: request.Service, Details: request.Details, Route: route, PromoCode: request.PromoCode,
	})
	draft.PriceGhs, draft.DiscountGhs, draft.TotalGhs = quote.PriceGhs, quote.DiscountGhs, quote.TotalGhs
	if route != nil {
		draft.TripDistanceMeters = &route.DistanceMeters
	}
	if quote.Promo != nil {
		draft.PromoCode = &quote.Promo.Code
	}
	return draft, quote, err
}

// buildDraft is priceRequest plus what only a booking needs, so a form can show its price before it is complete.
func (s *Service) buildDraft(db *gorm.DB, customerID uuid.UUID, request openapi.BookingRequest) (bookings.Draft, error) {
	draft, _, err := s.priceRequest(db, customerID, request)
	if err != nil {
		return draft, err
	}
	if err := trimDescription(&draft); err != nil {
		return draft, err
	}
	if request.Location != nil {
		draft.AddressText = s.resolveAddress(request.Location.AddressText, draft.GetLocation())
	}
	if pricing.IsTrip(draft.Service) {
		drop := geo.Point{Lat: *draft.DropLat, Lng: *draft.DropLng}
		draft.DropAddressText = new(s.resolveAddress(request.DropAddressText, drop))
	}
	if request.Photos != nil {
		draft.Photos = *request.Photos
	}
	return draft, media.RequireOwnedPhotos(db, customerID, "photos", draft.Photos...)
}

func (s *Service) copyLocation(db *gorm.DB, draft *bookings.Draft, request openapi.BookingRequest) error {
	if (request.PlaceID == nil) == (request.Location == nil) {
		return apperror.NewInvalidField("placeId", "or location is required, but not both")
	}
	if location := request.Location; location != nil {
		draft.Lat, draft.Lng, draft.Landmark = location.Lat, location.Lng, usertext.TrimOptional(location.Landmark)
		return geo.RequireInGhana("location", draft.GetLocation())
	}
	place, err := places.FindPlace(db, draft.CustomerID, *request.PlaceID)
	draft.PlaceID, draft.PlaceLabel, draft.Lat, draft.Lng = &place.ID, &place.Label, place.Lat, place.Lng
	draft.AddressText, draft.Landmark = place.AddressText, place.Landmark
	draft.GhanaPostGps, draft.HousePhotoURL = place.GhanaPostGps, place.PhotoURL
	return err
}

// findTripRoute returns the route to the drop point, or nil for a service that has none.
func (s *Service) findTripRoute(draft bookings.Draft) (*openapi.Route, error) {
	if !pricing.IsTrip(draft.Service) {
		if draft.DropLat != nil || draft.DropLng != nil {
			return nil, apperror.NewInvalidField("dropLat", "and dropLng do not apply to service "+string(draft.Service))
		}
		return nil, nil
	}
	if draft.DropLat == nil || draft.DropLng == nil {
		return nil, apperror.NewInvalidField("dropLat", "and dropLng are required for service "+string(draft.Service))
	}
	drop := geo.Point{Lat: *draft.DropLat, Lng: *draft.DropLng}
	if err := geo.RequireInGhana("dropLat", drop); err != nil {
		return nil, err
	}
	return new(s.Routing.FindRoute(draft.GetLocation(), drop).ToResponse()), nil
}

func (s *Service) resolveAddress(typedAddress *string, point geo.Point) string {
	if address := usertext.TrimOptional(typedAddress); address != nil {
		return *address
	}
	return s.Geocoding.ReverseGeocode(point).FormatText()
}

func trimDescription(draft *bookings.Draft) error {
	details := &draft.Details
	details.VehicleDescription = usertext.TrimOptional(details.VehicleDescription)
	details.GoodsDescription = usertext.TrimOptional(details.GoodsDescription)
	if draft.Service == openapi.ServiceTowing && details.VehicleDescription == nil {
		return apperror.NewInvalidField("details.vehicleDescription", "is required for service towing")
	}
	if draft.Service == openapi.ServiceCargo && details.GoodsDescription == nil {
		return apperror.NewInvalidField("details.goodsDescription", "is required for service cargo")
	}
	return nil
}
