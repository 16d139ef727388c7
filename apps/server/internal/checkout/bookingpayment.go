package checkout

import (
	"encoding/json"

	"soako/internal/accounts"
	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/internal/pricing"
)

// startBookingPayment inserts the payment for draft and, unless it has to wait for the gateway, the booking.
func (s *Service) startBookingPayment(
	tx *database.Tx, customer accounts.User, draft bookings.Draft, choice openapi.PaymentChoice,
) (newPayment, error) {
	if draft.TotalGhs.IsZero() {
		choice = openapi.PaymentChoice{Method: openapi.PaymentMethodWallet}
	}
	payment, err := s.preparePayment(tx, customer, openapi.PaymentPurposeBooking, draft.TotalGhs, choice)
	if err != nil {
		return payment, err
	}
	if err := s.attachDraft(tx, &payment.Payment, draft); err != nil {
		return payment, err
	}
	if err := tx.Create(&payment.Payment).Error; err != nil {
		return payment, err
	}
	if draft.PromoCode != nil {
		if err := pricing.ReservePromo(tx, *draft.PromoCode, customer.ID, payment.ID); err != nil {
			return payment, err
		}
	}
	if payment.Method == openapi.PaymentMethodWallet && payment.AmountGhs.IsPositive() {
		err = s.Wallet.Debit(tx, payment.BuildTransfer(payment.AmountGhs))
	}
	return payment, err
}

// attachDraft stores draft on a gateway payment until it succeeds. For any other payment, it creates the booking.
func (s *Service) attachDraft(tx *database.Tx, payment *payments.Payment, draft bookings.Draft) error {
	if payment.UsesGateway() {
		if err := s.Bookings.RequireChosenDriver(tx, draft); err != nil {
			return err
		}
		encodedDraft, err := json.Marshal(draft)
		payment.BookingDraft = new(string(encodedDraft))
		return err
	}
	createBooking := s.Bookings.CreateBookingForChosenDriver
	if draft.ChosenDriverID == nil {
		createBooking = s.Bookings.CreateBooking
	}
	bookingID, err := createBooking(tx, draft)
	payment.BookingID = &bookingID
	return err
}
