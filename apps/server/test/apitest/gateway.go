package apitest

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/payments"
)

// GatewayCall is one call from the server to the gateway. Forward passes it on to the fake gateway.
type GatewayCall struct {
	Context   context.Context
	Reference uuid.UUID
	IsCreate  bool
	Forward   func() (payments.Charge, error)
}

// GatewayInterceptor answers for the gateway, so a test can lose, delay or alter a reply.
type GatewayInterceptor func(GatewayCall) (payments.Charge, error)

// InterceptGateway puts intercept between the server and the fake gateway.
func InterceptGateway(intercept GatewayInterceptor) Option {
	return func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.PaymentGateway = interceptedGateway{dependencies.PaymentGateway, intercept}
	}
}

// WithoutGateway starts the server as one whose operator has configured no gateway.
func WithoutGateway(_ *config.Config, dependencies *app.Dependencies) {
	dependencies.PaymentGateway = nil
}

type interceptedGateway struct {
	gateway   payments.PaymentGateway
	intercept GatewayInterceptor
}

func (g interceptedGateway) CreateCharge(ctx context.Context, request payments.ChargeRequest) (payments.Charge, error) {
	return g.intercept(GatewayCall{ctx, request.Reference, true, func() (payments.Charge, error) {
		return g.gateway.CreateCharge(ctx, request)
	}})
}

func (g interceptedGateway) GetChargeStatus(ctx context.Context, reference uuid.UUID) (payments.Charge, error) {
	return g.intercept(GatewayCall{ctx, reference, false, func() (payments.Charge, error) {
		return g.gateway.GetChargeStatus(ctx, reference)
	}})
}
