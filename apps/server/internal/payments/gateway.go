package payments

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"soako/internal/openapi"
)

// Currency is the only currency that the server charges or credits.
const Currency = "GHS"

// ErrChargeNotFound reports a reference that the gateway does not know, or does not know yet.
var ErrChargeNotFound = errors.New("the gateway has no charge with this reference")

// PaymentGateway collects money by mobile money and card. docs/payments.md gives the contract.
// An error means that the outcome is unknown; a refusal is a Charge with ChargeFailed.
// Errors are logged, so they must hold no token or personal data.
type PaymentGateway interface {
	// CreateCharge starts a charge. With a known reference it collects nothing more, and submits OTP if that is set.
	CreateCharge(ctx context.Context, request ChargeRequest) (Charge, error)
	GetChargeStatus(ctx context.Context, reference uuid.UUID) (Charge, error)
}

// ChargeMethod says how the gateway collects a charge.
type ChargeMethod string

const (
	ChargeMobileMoney ChargeMethod = "mobile_money"
	ChargeCardToken   ChargeMethod = "card_token"
	ChargeHostedCard  ChargeMethod = "hosted_card"
)

// ChargeStatus is the gateway's view of a charge.
type ChargeStatus string

const (
	ChargePending   ChargeStatus = "pending"
	ChargeSucceeded ChargeStatus = "succeeded"
	ChargeFailed    ChargeStatus = "failed"
)

// ChargeRequest asks the gateway to collect AmountMinor pesewas.
type ChargeRequest struct {
	Reference     uuid.UUID              `json:"reference"`
	AmountMinor   int64                  `json:"amountMinor"`
	Currency      string                 `json:"currency"`
	CustomerEmail string                 `json:"customerEmail"`
	Method        ChargeMethod           `json:"method"`
	PhoneNumber   *string                `json:"phoneNumber,omitempty"`
	Network       *openapi.MobileNetwork `json:"network,omitempty"`
	CardToken     *string                `json:"cardToken,omitempty"`
	ReturnURL     *string                `json:"returnUrl,omitempty"`
	OTP           *string                `json:"otp,omitempty"`
}

// Charge is the gateway's answer. On success, AmountMinor and Currency are what it collected.
type Charge struct {
	Reference   uuid.UUID                  `json:"reference"`
	Status      ChargeStatus               `json:"status"`
	ProviderRef *string                    `json:"providerRef,omitempty"`
	AmountMinor int64                      `json:"amountMinor"`
	Currency    string                     `json:"currency"`
	FailureCode openapi.PaymentFailureCode `json:"failureCode,omitempty"`
	NextAction  *openapi.NextAction        `json:"nextAction,omitempty"`
	Card        *ChargeCard                `json:"card,omitempty"`
}

// ChargeCard is the card that paid a charge. Token charges it again and never leaves the server.
type ChargeCard struct {
	Token       string `json:"token"`
	Brand       string `json:"brand"`
	Last4       string `json:"last4"`
	ExpiryMonth int    `json:"expiryMonth"`
	ExpiryYear  int    `json:"expiryYear"`
}
