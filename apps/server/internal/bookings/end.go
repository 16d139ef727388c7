package bookings

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/usertext"
)

// CancelBooking cancels the customer's booking. Repeating it changes nothing.
func (s *Service) CancelBooking(ctx context.Context, userID, id uuid.UUID) (openapi.Booking, error) {
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		booking, err := FindForParticipant(tx.Clauses(database.ForUpdate), userID, id)
		switch {
		case err != nil:
			return err
		case booking.CustomerID != userID:
			return apperror.New(openapi.ErrorCodeCancellationNotAllowed, "only the customer can cancel; a driver abandons")
		case booking.Status == openapi.BookingStatusCancelled:
			return nil
		case !booking.isCancellable():
			return apperror.New(openapi.ErrorCodeCancellationNotAllowed, "status is %s, not pending or assigned", booking.Status)
		}
		return s.EndBooking(tx, &booking, openapi.EndReasonCustomerCancelled)
	})
	if err != nil {
		return openapi.Booking{}, err
	}
	return s.GetBooking(ctx, userID, id)
}

// AbandonBooking ends an accepted job that its driver cannot complete. Repeating it changes nothing.
func (s *Service) AbandonBooking(ctx context.Context, userID, id uuid.UUID, reason string) (openapi.Booking, error) {
	note, err := usertext.TrimRequired("reason", reason)
	if err != nil {
		return openapi.Booking{}, err
	}
	err = database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		booking, err := lockForDriver(tx, userID, id)
		switch {
		case err != nil:
			return err
		case booking.EndReason != nil && *booking.EndReason == openapi.EndReasonDriverAbandoned:
			return nil
		case booking.AssignedAt == nil || booking.EndedAt != nil:
			return apperror.New(openapi.ErrorCodeStatusTransitionInvalid, "a %s booking cannot be abandoned", booking.Status)
		}
		booking.EndNote = &note
		return s.EndBooking(tx, &booking, openapi.EndReasonDriverAbandoned)
	})
	if err != nil {
		return openapi.Booking{}, err
	}
	return s.GetBooking(ctx, userID, id)
}

// EndBooking ends a locked, open booking with a full refund: as cancelled before en_route, and as failed from then on.
func (s *Service) EndBooking(tx *database.Tx, booking *Booking, reason openapi.EndReason) error {
	status := openapi.BookingStatusFailed
	if booking.isCancellable() {
		status = openapi.BookingStatusCancelled
	}
	booking.EndReason = &reason
	if err := s.saveStatus(tx, booking, status); err != nil {
		return err
	}
	if err := s.notifyEnd(tx, *booking); err != nil {
		return err
	}
	return s.RefundBooking(tx, *booking)
}

// RefundBooking credits what was paid for a locked booking to the customer's wallet, at most once.
func (s *Service) RefundBooking(tx *database.Tx, booking Booking) error {
	amount, err := s.Payments.RefundBookingPayment(tx, booking.ID)
	if err != nil || amount.IsZero() {
		return err
	}
	return s.notifyRefund(tx, booking, amount)
}
