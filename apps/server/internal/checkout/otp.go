package checkout

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/internal/usertext"
)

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
