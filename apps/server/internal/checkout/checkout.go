package checkout

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/wallet"
)

// CreateCheckout pays for a booking. With mobile money or a card, the booking exists only once the payment succeeds.
func (s *Service) CreateCheckout(
	ctx context.Context, customerID uuid.UUID, idempotencyKey string, request openapi.CheckoutRequest,
) (openapi.CheckoutResult, error) {
	payment, err := s.startPaymentOnce(ctx, customerID, idempotencyKey, request,
		func(tx *database.Tx, customer accounts.User) (newPayment, error) {
			draft, err := s.validateCheckout(tx, customerID, request)
			if err != nil {
				return newPayment{}, err
			}
			return s.startBookingPayment(tx, customer, draft, request.Payment)
		})
	result := openapi.CheckoutResult{Payment: payment.ToResponse()}
	if err != nil || payment.BookingID == nil {
		return result, err
	}
	booking, err := s.Bookings.GetBooking(ctx, customerID, *payment.BookingID)
	result.Booking = &booking
	return result, err
}

// BookFromWallet books a subscription's pickup with the nearest driver, without the scheduling limits.
// After a balance_insufficient or service_unpriced error it has written nothing, so tx can still commit.
func (s *Service) BookFromWallet(
	tx *database.Tx, customerID, subscriptionID uuid.UUID, request openapi.BookingRequest,
) (uuid.UUID, error) {
	customer, err := accounts.LockUser(tx, customerID)
	if err != nil {
		return uuid.Nil, err
	}
	draft, err := s.buildDraft(tx.DB, customerID, request)
	if err != nil {
		return uuid.Nil, err
	}
	if err := wallet.RequireBalance(tx.DB, customerID, draft.TotalGhs); err != nil {
		return uuid.Nil, err
	}
	draft.SubscriptionID = &subscriptionID
	payment, err := s.startBookingPayment(tx, customer, draft, openapi.PaymentChoice{Method: openapi.PaymentMethodWallet})
	if err != nil {
		return uuid.Nil, err
	}
	return *payment.BookingID, nil
}

func (s *Service) validateCheckout(
	tx *database.Tx, customerID uuid.UUID, request openapi.CheckoutRequest,
) (bookings.Draft, error) {
	if err := validateSchedule(request.ScheduledFor, s.Clock.Now()); err != nil {
		return bookings.Draft{}, err
	}
	if request.Service == openapi.ServiceContactless && request.Payment.Method == openapi.PaymentMethodCash {
		return bookings.Draft{}, apperror.New(openapi.ErrorCodePrepaymentRequired, "service contactless does not accept cash")
	}
	draft, err := s.buildDraft(tx.DB, customerID, openapi.BookingRequest{
		Service: request.Service, Details: request.Details, PlaceID: request.PlaceID, Location: request.Location,
		DropLat: request.DropLat, DropLng: request.DropLng, DropAddressText: request.DropAddressText,
		ScheduledFor: request.ScheduledFor, PromoCode: request.PromoCode, Photos: request.Photos,
	})
	if err != nil {
		return draft, err
	}
	if !draft.TotalGhs.Equal(request.ExpectedTotalGhs.Decimal) {
		return draft, apperror.New(openapi.ErrorCodePriceChanged, "expectedTotalGhs %s differs from totalGhs %s",
			request.ExpectedTotalGhs, draft.TotalGhs).WithDetails(openapi.ErrorDetails{TotalGhs: &draft.TotalGhs})
	}
	draft.ChosenDriverID = &request.DriverID
	return draft, nil
}
