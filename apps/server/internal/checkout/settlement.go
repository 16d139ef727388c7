package checkout

import (
	"context"
	"reflect"

	"github.com/google/uuid"

	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/payments"
)

// settlePayment applies the gateway's answer and the timeout to a payment. charge is nil when there is no answer.
// Checkout, polls, webhooks and the timeout job all end here, so answers may repeat or come in any order.
func (s *Service) settlePayment(ctx context.Context, paymentID uuid.UUID, charge *payments.Charge) (payments.Payment, error) {
	var payment payments.Payment
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if err := tx.Clauses(database.ForUpdate).Take(&payment, "id = ?", paymentID).Error; err != nil {
			return err
		}
		if payment.ReceivedMinor != nil {
			return nil
		}
		original := payment
		if err := s.applyAnswer(tx, &payment, charge); err != nil || reflect.DeepEqual(original, payment) {
			return err
		}
		return s.Payments.SavePayment(tx, &payment)
	})
	return payment, err
}

func (s *Service) applyAnswer(tx *database.Tx, payment *payments.Payment, charge *payments.Charge) error {
	if charge == nil {
		charge = &payments.Charge{Status: payments.ChargePending}
	}
	if charge.ProviderRef != nil {
		payment.ProviderRef = charge.ProviderRef
	}
	if charge.Status == payments.ChargeSucceeded {
		return s.applySuccess(tx, payment, *charge)
	}
	if charge.Status == payments.ChargeFailed {
		payment.NextPollAt = nil
	}

	switch {
	case !payment.IsOpen():
		return nil
	case charge.Status == payments.ChargeFailed:
		return payments.MarkFailed(tx, payment, getFailureCode(*charge))
	case s.hasTimedOut(*payment):
		return payments.MarkFailed(tx, payment, openapi.PaymentFailureCodeTimedOut)
	}
	payment.Status = openapi.PaymentStatusPending
	if charge.NextAction != nil && charge.NextAction.Type.Valid() {
		payment.NextAction = charge.NextAction
	}
	return nil
}

func (s *Service) hasTimedOut(payment payments.Payment) bool {
	return !s.Clock.Now().Before(*payment.ExpiresAt)
}

// getFailureCode reports any reason that the app cannot explain as declined.
func getFailureCode(charge payments.Charge) openapi.PaymentFailureCode {
	switch charge.FailureCode {
	case openapi.PaymentFailureCodeInsufficientFunds, openapi.PaymentFailureCodeOtpInvalid,
		openapi.PaymentFailureCodeTimedOut, openapi.PaymentFailureCodeCancelled:
		return charge.FailureCode
	default:
		return openapi.PaymentFailureCodeDeclined
	}
}
