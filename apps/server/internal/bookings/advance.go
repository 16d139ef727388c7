package bookings

import (
	"context"
	"time"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/drivers"
	"soako/internal/media"
	"soako/internal/openapi"
)

const (
	minJobSeparation = 60 * time.Minute
	maxEarlyStart    = 2 * time.Hour
)

// AdvanceBooking moves the driver's job to its next stage. Repeating the current stage changes nothing.
func (s *Service) AdvanceBooking(
	ctx context.Context, userID, id uuid.UUID, request openapi.StatusRequest,
) (openapi.Booking, error) {
	var response openapi.Booking
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		booking, err := lockForDriver(tx, userID, id)
		if err != nil {
			return err
		}
		if err := s.applyStatusRequest(tx, &booking, request); err != nil {
			return err
		}
		response, err = s.findResponse(tx.DB, userID, id)
		return err
	})
	if err == nil && response.Status != request.Status {
		// The acceptance timeout came first. Its cancellation had to commit, so the refusal comes only now.
		return openapi.Booking{}, newTransitionError(response.Status, request.Status)
	}
	return response, err
}

func (s *Service) applyStatusRequest(tx *database.Tx, booking *Booking, request openapi.StatusRequest) error {
	if request.Status == booking.Status && isDriverStage(request.Status) {
		return nil
	}
	if nextStage, isOpen := GetNextStage(booking.Status); !isOpen || request.Status != nextStage {
		return newTransitionError(booking.Status, request.Status)
	}
	if booking.Status == openapi.BookingStatusPending && booking.isPastAcceptanceDeadline(s.Clock.Now()) {
		return s.EndBooking(tx, booking, openapi.EndReasonNoDriverAccepted)
	}
	if err := drivers.RequireVerified(tx.DB, *booking.DriverID); err != nil {
		return err
	}
	if err := s.prepareStage(tx, booking, request); err != nil {
		return err
	}

	err := s.saveStatus(tx, booking, request.Status)
	if database.IsViolation(err, "bookings_one_live_job_per_driver") {
		return apperror.New(openapi.ErrorCodeDriverBusy, "the driver has another job in en_route, arrived or in_progress")
	}
	if err != nil {
		return err
	}
	return s.notifyStage(tx, *booking)
}

// prepareStage applies the rules that belong to the requested stage.
func (s *Service) prepareStage(tx *database.Tx, booking *Booking, request openapi.StatusRequest) error {
	switch request.Status {
	case openapi.BookingStatusAssigned:
		return s.requireNoScheduleConflict(tx, *booking)
	case openapi.BookingStatusEnRoute:
		if booking.ScheduledFor != nil && s.Clock.Until(*booking.ScheduledFor) > maxEarlyStart {
			return apperror.New(openapi.ErrorCodeStartTooEarly, "scheduledFor is more than %s ahead", maxEarlyStart)
		}
	case openapi.BookingStatusCompleted:
		if err := attachProofPhoto(tx, booking, request.ProofPhotoURL); err != nil {
			return err
		}
		return s.Payments.ConfirmCashPayment(tx, booking.ID)
	}
	return nil
}

// requireNoScheduleConflict treats an open job that is for Now or overdue as taking place at the current time.
func (s *Service) requireNoScheduleConflict(tx *database.Tx, booking Booking) error {
	if booking.Service == openapi.ServiceRubbish || booking.Service == openapi.ServiceContactless {
		return nil
	}
	if err := drivers.LockDriver(tx, *booking.DriverID); err != nil {
		return err
	}
	now := s.Clock.Now()
	jobTime := now
	if booking.ScheduledFor != nil {
		jobTime = getLaterTime(*booking.ScheduledFor, now)
	}
	var conflictCount int64
	err := tx.Model(&Booking{}).
		Where("driver_id = ? AND is_open AND status <> 'pending'", booking.DriverID).
		Where("greatest(scheduled_for, ?) BETWEEN ? AND ?", now, jobTime.Add(-minJobSeparation), jobTime.Add(minJobSeparation)).
		Count(&conflictCount).Error
	if err == nil && conflictCount > 0 {
		return apperror.New(openapi.ErrorCodeScheduleConflict, "the driver holds another job within %s", minJobSeparation)
	}
	return err
}

func attachProofPhoto(tx *database.Tx, booking *Booking, url *string) error {
	const field = "proofPhotoUrl"
	if url != nil {
		booking.ProofPhotoURL = url
		return media.RequireOwnedPhotos(tx.DB, *booking.DriverID, field, *url)
	}
	if booking.Service == openapi.ServiceContactless {
		return apperror.New(openapi.ErrorCodeProofPhotoRequired, "a contactless job requires %s", field).WithField(field)
	}
	return nil
}

func (s *Service) saveStatus(tx *database.Tx, booking *Booking, status openapi.BookingStatus) error {
	booking.setStatus(status, s.Clock.Now())
	s.publishStatus(tx, *booking)
	return tx.Select(statusColumns).Updates(booking).Error
}
