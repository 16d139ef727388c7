package checkout

import (
	"encoding/json"
	"fmt"

	"github.com/shopspring/decimal"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/notifications"
	"soako/internal/openapi"
	"soako/internal/payments"
)

// applySuccess accounts for collected money: it buys what was ordered, goes to the wallet, or is flagged.
func (s *Service) applySuccess(tx *database.Tx, payment *payments.Payment, charge payments.Charge) error {
	payment.ReceivedMinor, payment.ReceivedCurrency, payment.NextPollAt = &charge.AmountMinor, &charge.Currency, nil
	_, err := accounts.LockUser(tx, payment.UserID)
	// Late money for a deleted account is still credited, for support to pay out, but no personal data is stored.
	if !apperror.HasCode(err, openapi.ErrorCodeUnauthenticated) {
		if err != nil {
			return err
		}
		if err := s.recordPayer(tx, payment, charge.Card); err != nil {
			return err
		}
	}

	switch {
	case charge.Currency != payments.Currency:
		return s.flagPayment(tx, payment, openapi.PaymentFailureCodeCurrencyMismatch)
	case charge.AmountMinor <= 0:
		return s.flagPayment(tx, payment, openapi.PaymentFailureCodeAmountMismatch)
	case charge.AmountMinor != payment.GetAmountMinor():
		return s.creditReceivedAmount(tx, payment, openapi.PaymentFailureCodeAmountMismatch)
	case !payment.IsOpen():
		return s.creditReceivedAmount(tx, payment, *payment.FailureCode)
	case s.hasTimedOut(*payment):
		return s.creditReceivedAmount(tx, payment, openapi.PaymentFailureCodeTimedOut)
	}

	payment.Status = openapi.PaymentStatusSucceeded
	if payment.Purpose == openapi.PaymentPurposeTopUp {
		return s.Wallet.Credit(tx, openapi.WalletTransactionTypeTopup, payment.BuildTransfer(payment.AmountGhs))
	}
	return s.createPaidBooking(tx, payment)
}

func (s *Service) recordPayer(tx *database.Tx, payment *payments.Payment, card *payments.ChargeCard) error {
	if err := s.uncountCharge(tx, *payment); err != nil || card == nil {
		return err
	}
	payment.CardBrand, payment.CardLast4 = &card.Brand, &card.Last4
	if !payment.ShouldSaveCard || card.Token == "" {
		return nil
	}
	return s.Payments.SaveCard(tx, payment.UserID, *card)
}

func (s *Service) createPaidBooking(tx *database.Tx, payment *payments.Payment) error {
	var draft bookings.Draft
	if err := json.Unmarshal([]byte(*payment.BookingDraft), &draft); err != nil {
		return err
	}
	bookingID, err := s.Bookings.CreateBooking(tx, draft)
	payment.BookingID = &bookingID
	return err
}

// flagPayment leaves the payment to operations, who see it in the flagged_payments view.
func (s *Service) flagPayment(tx *database.Tx, payment *payments.Payment, code openapi.PaymentFailureCode) error {
	tx.AfterCommit(func() { s.Logger.Error("a payment is flagged", "paymentId", payment.ID, "failureCode", code) })
	return payments.MarkFailed(tx, payment, code)
}

func (s *Service) creditReceivedAmount(tx *database.Tx, payment *payments.Payment, code openapi.PaymentFailureCode) error {
	if err := payments.MarkFailed(tx, payment, code); err != nil {
		return err
	}
	amount := money.New(decimal.New(*payment.ReceivedMinor, -2))
	payment.CreditedGhs = &amount

	transactionType, body := openapi.WalletTransactionTypeTopup, describeCredit(*payment)
	if payment.Purpose == openapi.PaymentPurposeBooking {
		transactionType, body = openapi.WalletTransactionTypeRefund, body+" No booking was made."
	}
	if err := s.Wallet.Credit(tx, transactionType, payment.BuildTransfer(amount)); err != nil {
		return err
	}
	return s.Notifications.Notify(tx, notifications.Draft{
		UserID: payment.UserID, Type: openapi.NotificationTypeLatePaymentCredited, PaymentID: &payment.ID,
		Title: amount.Format() + " added to your wallet", Body: body,
	})
}

func describeCredit(payment payments.Payment) string {
	if *payment.FailureCode == openapi.PaymentFailureCodeAmountMismatch {
		return fmt.Sprintf("We received %s instead of %s, so we put it in your wallet.",
			payment.CreditedGhs.Format(), payment.AmountGhs.Format())
	}
	return "Your payment reached us late, so we put it in your wallet."
}
