package checkout

import (
	"context"
	"time"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/internal/usertext"
)

const (
	gatewayTimeout = 8 * time.Second
	// chargeTimeout covers the gateway call and storing its answer.
	chargeTimeout = 20 * time.Second
)

// sendCharge calls the gateway for a committed payment. Polling recovers from a crash at any point in it.
func (s *Service) sendCharge(ctx context.Context, request payments.ChargeRequest) (payments.Payment, error) {
	// A dropped connection must lose neither the charge nor its answer: the retry finds the key used and sends nothing.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), chargeTimeout)
	defer cancel()
	charge := s.callGateway(ctx, request.Reference, func(ctx context.Context) (payments.Charge, error) {
		return s.Gateway.CreateCharge(ctx, request)
	})
	return s.settlePayment(ctx, request.Reference, charge)
}

// callGateway returns nil when the outcome is unknown.
func (s *Service) callGateway(
	ctx context.Context, paymentID uuid.UUID, call func(context.Context) (payments.Charge, error),
) *payments.Charge {
	ctx, cancel := context.WithTimeout(ctx, gatewayTimeout)
	defer cancel()
	charge, err := call(ctx)
	if err != nil {
		s.Logger.Warn("the outcome of a gateway call is unknown", "paymentId", paymentID, "error", err)
		return nil
	}
	return &charge
}

// SubmitOTP passes on the one-time code that the gateway asked for.
func (s *Service) SubmitOTP(ctx context.Context, userID, paymentID uuid.UUID, otp string) (openapi.Payment, error) {
	request, err := s.buildOTPRequest(ctx, userID, paymentID, otp)
	if err != nil {
		return openapi.Payment{}, err
	}
	charge := s.callGateway(ctx, paymentID, func(ctx context.Context) (payments.Charge, error) {
		return s.Gateway.CreateCharge(ctx, *request)
	})
	if charge == nil {
		return openapi.Payment{}, apperror.New(openapi.ErrorCodeServiceUnavailable, "the gateway did not confirm the otp")
	}
	if charge.NextAction == nil {
		charge.NextAction = &openapi.NextAction{Type: openapi.NextActionTypeApproveOnPhone}
	}
	payment, err := s.settlePayment(ctx, paymentID, charge)
	return payment.ToResponse(), err
}

func (s *Service) buildOTPRequest(
	ctx context.Context, userID, paymentID uuid.UUID, otp string,
) (*payments.ChargeRequest, error) {
	db := s.DB.WithContext(ctx)
	payment, err := payments.FindPayment(db, userID, paymentID)
	if err != nil {
		return nil, err
	}
	if payment.NextAction == nil || payment.NextAction.Type != openapi.NextActionTypeSubmitOtp || s.hasTimedOut(payment) {
		return nil, apperror.New(openapi.ErrorCodePaymentNotPending, "payment %s is not waiting for an otp", paymentID)
	}
	if otp = usertext.RemoveSeparators(otp); otp == "" {
		return nil, apperror.NewInvalidField("otp", "must hold a letter or a digit")
	}
	if err := s.requireGateway(); err != nil {
		return nil, err
	}
	if err := s.newLimiter(db).CountAttempt(ctx, codesPerPayment, paymentID.String()); err != nil {
		return nil, err
	}
	user, err := accounts.FindUser(db, userID)
	request := buildChargeRequest(payment, user, payments.ChargeMobileMoney)
	request.OTP = &otp
	return request, err
}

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
