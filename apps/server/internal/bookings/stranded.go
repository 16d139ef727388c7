package bookings

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"soako/internal/database"
	"soako/internal/openapi"
)

const (
	startTimeout    = 2 * time.Hour
	positionTimeout = 60 * time.Minute
)

// EndStrandedBookings ends the jobs whose driver is suspended, has not set off or has stopped reporting positions.
func (s *Service) EndStrandedBookings(ctx context.Context) error {
	return errors.Join(
		database.ProcessDueRows(ctx, s.DB, selectSuspended, s.removeSuspendedDriver),
		s.endDueBookings(ctx, s.selectOverdue, openapi.EndReasonDriverOverdue),
		s.endDueBookings(ctx, s.selectUnresponsive, openapi.EndReasonDriverUnresponsive),
	)
}

func (s *Service) endDueBookings(ctx context.Context, selectDue func(*gorm.DB) *gorm.DB, reason openapi.EndReason) error {
	return database.ProcessDueRows(ctx, s.DB, selectDue, func(tx *database.Tx, booking *Booking) error {
		return s.EndBooking(tx, booking, reason)
	})
}

func (s *Service) removeSuspendedDriver(tx *database.Tx, booking *Booking) error {
	if booking.Status == openapi.BookingStatusPending {
		return s.withdrawOffer(tx, booking)
	}
	return s.EndBooking(tx, booking, openapi.EndReasonDriverSuspended)
}

func selectSuspended(db *gorm.DB) *gorm.DB {
	return db.Where("is_open AND driver_id IN (SELECT user_id FROM drivers WHERE NOT verified)")
}

func (s *Service) selectOverdue(db *gorm.DB) *gorm.DB {
	return db.Where("status = 'assigned' AND coalesce(scheduled_for, assigned_at) <= ?", s.Clock.Now().Add(-startTimeout))
}

func (s *Service) selectUnresponsive(db *gorm.DB) *gorm.DB {
	return db.Where(
		"status = 'en_route' AND greatest(en_route_at, (SELECT location_at FROM drivers WHERE user_id = driver_id)) <= ?",
		s.Clock.Now().Add(-positionTimeout))
}
