package checkout

import (
	"context"
	"time"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/openapi"
	"soako/internal/payments"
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

func buildChargeRequest(payment payments.Payment, user accounts.User, method payments.ChargeMethod) *payments.ChargeRequest {
	return &payments.ChargeRequest{
		Reference: payment.ID, AmountMinor: payment.GetAmountMinor(), Currency: payments.Currency,
		CustomerEmail: user.Email, Method: method, PhoneNumber: payment.Phone, Network: payment.Network,
	}
}

func (s *Service) requireGateway() error {
	if s.Gateway == nil {
		return apperror.New(openapi.ErrorCodePaymentMethodUnavailable, "PAYMENT_GATEWAY_URL is not configured")
	}
	return nil
}
