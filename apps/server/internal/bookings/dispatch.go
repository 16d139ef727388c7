package bookings

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/drivers"
	"soako/internal/openapi"
)

// DispatchDueBookings moves expired offers, repeats the search for a driver and enforces the acceptance timeout.
func (s *Service) DispatchDueBookings(ctx context.Context) error {
	selectDue := func(db *gorm.DB) *gorm.DB {
		return db.Where("status = 'pending' AND dispatch_due_at <= ?", s.Clock.Now()).Order("dispatch_due_at")
	}
	return database.ProcessDueRows(ctx, s.DB, selectDue, s.dispatchBooking)
}

// DeclineBooking passes the driver's offer on. The driver loses access to the booking.
func (s *Service) DeclineBooking(ctx context.Context, userID, id uuid.UUID) error {
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		booking, err := lockForDriver(tx, userID, id)
		if err != nil {
			return err
		}
		if booking.Status != openapi.BookingStatusPending {
			return apperror.New(openapi.ErrorCodeStatusTransitionInvalid, "status is %s, not pending", booking.Status)
		}
		return s.withdrawOffer(tx, &booking)
	})
}

func (s *Service) withdrawOffer(tx *database.Tx, booking *Booking) error {
	s.publishStatus(tx, *booking)
	booking.DriverID = nil
	if err := tx.Select("driver_id").Updates(booking).Error; err != nil {
		return err
	}
	return s.dispatchBooking(tx, booking)
}

// dispatchBooking handles a locked, pending booking whose offer has expired or that has no driver.
func (s *Service) dispatchBooking(tx *database.Tx, booking *Booking) error {
	now := s.Clock.Now()
	if booking.isPastAcceptanceDeadline(now) {
		return s.EndBooking(tx, booking, openapi.EndReasonNoDriverAccepted)
	}

	previous := *booking
	isOffered, err := s.offerToNearestDriver(tx, booking)
	if err != nil {
		return err
	}
	booking.DispatchDueAt = booking.getNextDispatchTime(now)
	if !isOffered && booking.DispatchDueAt.Equal(previous.DispatchDueAt) {
		return nil
	}
	err = tx.Select("driver_id", "offered_driver_ids", "offered_at", "dispatch_due_at").Updates(booking).Error
	if err != nil {
		return err
	}
	if !isOffered {
		// An expired offer that stays open now runs until the acceptance deadline, so both screens must refresh.
		s.publishStatus(tx, *booking)
		return nil
	}
	s.publishStatus(tx, *booking, previous.DriverID)
	return s.notifyOffer(tx, *booking)
}

func (s *Service) offerToChosenDriver(tx *database.Tx, booking *Booking) error {
	if booking.ChosenDriverID == nil {
		return nil
	}
	isAvailable, err := s.Drivers.IsDriverAvailable(tx.DB, *booking.ChosenDriverID, s.buildSearch(*booking))
	if isAvailable {
		s.recordOffer(booking, *booking.ChosenDriverID)
	}
	return err
}

func (s *Service) offerToNearestDriver(tx *database.Tx, booking *Booking) (isOffered bool, err error) {
	available, err := s.Drivers.ListAvailableDrivers(tx.DB, s.buildSearch(*booking))
	if err != nil || len(available) == 0 {
		return false, err
	}
	s.recordOffer(booking, available[0].ID)
	return true, nil
}

func (s *Service) recordOffer(booking *Booking, driverID uuid.UUID) {
	booking.DriverID, booking.OfferedAt = &driverID, s.Clock.Now()
	booking.OfferedDriverIDs = append(booking.OfferedDriverIDs, driverID.String())
}

func (s *Service) buildSearch(booking Booking) drivers.Search {
	excludedIDs := []uuid.UUID{booking.CustomerID}
	for _, driverID := range booking.OfferedDriverIDs {
		excludedIDs = append(excludedIDs, uuid.MustParse(driverID))
	}
	return drivers.Search{
		Service: booking.Service, Location: booking.GetLocation(), ExcludedIDs: excludedIDs,
		IsScheduled: s.Clock.Now().Before(booking.getDispatchStart()),
	}
}
