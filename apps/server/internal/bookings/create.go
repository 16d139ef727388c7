package bookings

import (
	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/drivers"
	"soako/internal/openapi"
)

// ListAvailableDrivers returns the drivers who could be chosen for draft, nearest first.
func (s *Service) ListAvailableDrivers(db *gorm.DB, draft Draft) ([]drivers.AvailableDriver, error) {
	return s.Drivers.ListAvailableDrivers(db, s.buildSearch(s.buildBooking(draft)))
}

// RequireChosenDriver returns driver_unavailable unless draft.ChosenDriverID could be offered the booking now.
func (s *Service) RequireChosenDriver(tx *database.Tx, draft Draft) error {
	_, err := s.buildOfferToChosenDriver(tx, draft)
	return err
}

// CreateBookingForChosenDriver offers a booking to draft.ChosenDriverID, or returns driver_unavailable.
func (s *Service) CreateBookingForChosenDriver(tx *database.Tx, draft Draft) (uuid.UUID, error) {
	booking, err := s.buildOfferToChosenDriver(tx, draft)
	if err != nil {
		return uuid.Nil, err
	}
	return booking.ID, s.insertBooking(tx, &booking)
}

// CreateBooking creates a booking that is already paid for, so nothing that has changed since the draft refuses it.
// The offer goes to the chosen driver, else to the nearest, else to nobody until the dispatch job finds one.
func (s *Service) CreateBooking(tx *database.Tx, draft Draft) (uuid.UUID, error) {
	booking := s.buildBooking(draft)
	if err := unlinkDeletedPlace(tx, &booking); err != nil {
		return uuid.Nil, err
	}
	if err := s.offerToChosenDriver(tx, &booking); err != nil {
		return uuid.Nil, err
	}
	if booking.DriverID == nil {
		if _, err := s.offerToNearestDriver(tx, &booking); err != nil {
			return uuid.Nil, err
		}
	}
	return booking.ID, s.insertBooking(tx, &booking)
}

func (s *Service) buildOfferToChosenDriver(tx *database.Tx, draft Draft) (Booking, error) {
	booking := s.buildBooking(draft)
	err := s.offerToChosenDriver(tx, &booking)
	if err == nil && booking.DriverID == nil {
		err = apperror.New(openapi.ErrorCodeDriverUnavailable, "driverId %s is not available", draft.ChosenDriverID).WithField("driverId")
	}
	return booking, err
}

func (s *Service) buildBooking(draft Draft) Booking {
	if draft.Photos == nil {
		draft.Photos = pq.StringArray{}
	}
	now := s.Clock.Now()
	return Booking{
		ID: uuid.New(), Draft: draft, Status: openapi.BookingStatusPending,
		OfferedDriverIDs: pq.StringArray{}, OfferedAt: now, CreatedAt: now,
	}
}

func unlinkDeletedPlace(tx *database.Tx, booking *Booking) error {
	if booking.PlaceID == nil {
		return nil
	}
	result := tx.Exec("SELECT FROM places WHERE id = ? FOR KEY SHARE", booking.PlaceID)
	if result.RowsAffected == 0 {
		booking.PlaceID = nil
	}
	return result.Error
}

func (s *Service) insertBooking(tx *database.Tx, booking *Booking) error {
	booking.DispatchDueAt = booking.getNextDispatchTime(booking.CreatedAt)
	if err := tx.Create(booking).Error; err != nil {
		return err
	}
	s.publishStatus(tx, *booking)
	if booking.DriverID == nil {
		return nil
	}
	return s.notifyOffer(tx, *booking)
}
