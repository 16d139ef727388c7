package checkout

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/payments"
)

// CancelPayment stops waiting for mobile money or a card. Polling continues, so money that still arrives is credited.
func (s *Service) CancelPayment(ctx context.Context, userID, paymentID uuid.UUID) (openapi.Payment, error) {
	var payment payments.Payment
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) (err error) {
		if payment, err = payments.FindPayment(tx.Clauses(database.ForUpdate), userID, paymentID); err != nil || !payment.IsOpen() {
			return err
		}
		if !payment.UsesGateway() {
			return apperror.New(openapi.ErrorCodePaymentNotPending, "payment %s is cash; cancel its booking", paymentID)
		}
		if err := payments.MarkFailed(tx, &payment, openapi.PaymentFailureCodeCancelled); err != nil {
			return err
		}
		return s.Payments.SavePayment(tx, &payment)
	})
	return payment.ToResponse(), err
}
