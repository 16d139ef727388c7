package payments

import (
	"github.com/google/uuid"

	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/openapi"
	"soako/internal/pricing"
)

// RefundBookingPayment credits a booking's succeeded payment to the wallet or voids its unpaid cash,
// and releases its promo use. It returns the amount credited, which is 0 on a repeat.
func (s *Service) RefundBookingPayment(tx *database.Tx, bookingID uuid.UUID) (money.Amount, error) {
	payment, err := lockBookingPayment(tx, bookingID)
	if err != nil {
		return money.Amount{}, err
	}
	var refund money.Amount
	switch payment.Status {
	case openapi.PaymentStatusPending:
		err = MarkFailed(tx, &payment, openapi.PaymentFailureCodeCancelled)
	case openapi.PaymentStatusSucceeded:
		refund, err = payment.AmountGhs, s.refundToWallet(tx, &payment)
	default:
		return money.Amount{}, nil
	}
	if err != nil {
		return money.Amount{}, err
	}
	return refund, s.SavePayment(tx, &payment)
}

func (s *Service) refundToWallet(tx *database.Tx, payment *Payment) error {
	payment.Status = openapi.PaymentStatusRefunded
	if err := pricing.ReleasePromo(tx, payment.ID); err != nil || payment.AmountGhs.IsZero() {
		return err
	}
	return s.Wallet.Credit(tx, openapi.WalletTransactionTypeRefund, payment.BuildTransfer(payment.AmountGhs))
}

// ConfirmCashPayment records that the driver has collected a booking's cash. It leaves any other payment unchanged.
func (s *Service) ConfirmCashPayment(tx *database.Tx, bookingID uuid.UUID) error {
	payment, err := lockBookingPayment(tx, bookingID)
	if err != nil || payment.Method != openapi.PaymentMethodCash || !payment.IsOpen() {
		return err
	}
	payment.Status = openapi.PaymentStatusSucceeded
	return s.SavePayment(tx, &payment)
}

func lockBookingPayment(tx *database.Tx, bookingID uuid.UUID) (Payment, error) {
	var payment Payment
	err := tx.Clauses(database.ForUpdate).Take(&payment, "booking_id = ?", bookingID).Error
	return payment, err
}
