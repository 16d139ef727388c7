// Package payments holds payment rows, refunds, saved cards and the gateway client. checkout settles payments.
package payments

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/openapi"
	"soako/internal/pricing"
	"soako/internal/realtime"
	"soako/internal/wallet"
)

// Service implements the operations on payments and saved cards that need no gateway.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Wallet *wallet.Service
	Broker *realtime.Broker
}

// Payment is a row of payments. The migration describes its columns.
type Payment struct {
	ID               uuid.UUID
	Reference        string `gorm:"->;default:(-)"`
	BookingID        *uuid.UUID
	UserID           uuid.UUID
	Purpose          openapi.PaymentPurpose
	Method           openapi.PaymentMethod
	AmountGhs        money.Amount
	Status           openapi.PaymentStatus
	FailureCode      *openapi.PaymentFailureCode
	ProviderRef      *string
	Phone            *string
	Network          *openapi.MobileNetwork
	CardBrand        *string
	CardLast4        *string
	ShouldSaveCard   bool
	NextAction       *openapi.NextAction `gorm:"serializer:json"`
	BookingDraft     *string
	ExpiresAt        *time.Time
	NextPollAt       *time.Time
	ReceivedMinor    *int64
	ReceivedCurrency *string
	CreditedGhs      *money.Amount
	CreatedAt        time.Time
}

// UsesGateway reports whether the payment is by mobile money or card.
func (p Payment) UsesGateway() bool {
	return p.Method == openapi.PaymentMethodMomo || p.Method == openapi.PaymentMethodCard
}

// IsOpen reports whether the payment has neither succeeded nor failed.
func (p Payment) IsOpen() bool {
	return p.Status == openapi.PaymentStatusInitiated || p.Status == openapi.PaymentStatusPending
}

// GetAmountMinor returns the amount in pesewas.
func (p Payment) GetAmountMinor() int64 {
	return p.AmountGhs.Shift(2).IntPart()
}

// BuildTransfer returns a wallet transfer of amount on behalf of the payment.
func (p Payment) BuildTransfer(amount money.Amount) wallet.Transfer {
	return wallet.Transfer{UserID: p.UserID, PaymentID: p.ID, Amount: amount}
}

// ToResponse returns what the payer may see.
func (p Payment) ToResponse() openapi.Payment {
	return openapi.Payment{
		ID: p.ID, Reference: p.Reference, BookingID: p.BookingID, Purpose: p.Purpose, Method: p.Method,
		AmountGhs: p.AmountGhs, Status: p.Status, FailureCode: p.FailureCode, CreditedGhs: p.CreditedGhs,
		NextAction: p.NextAction, ExpiresAt: p.ExpiresAt, Phone: p.Phone, Network: p.Network,
		CardBrand: p.CardBrand, CardLast4: p.CardLast4, CreatedAt: p.CreatedAt,
	}
}

// FindPayment returns one of the user's payments.
func FindPayment(db *gorm.DB, userID, paymentID uuid.UUID) (Payment, error) {
	var payment Payment
	err := db.Take(&payment, "id = ? AND user_id = ?", paymentID, userID).Error
	return payment, database.MapNotFound(err, "payment", paymentID)
}

// GetPayment returns one of the user's payments.
func (s *Service) GetPayment(ctx context.Context, userID, paymentID uuid.UUID) (openapi.Payment, error) {
	payment, err := FindPayment(s.DB.WithContext(ctx), userID, paymentID)
	return payment.ToResponse(), err
}

// SavePayment writes a locked payment and tells the payer's sockets after the commit.
func (s *Service) SavePayment(tx *database.Tx, payment *Payment) error {
	if !payment.IsOpen() {
		payment.NextAction, payment.BookingDraft = nil, nil
	}
	s.Broker.PublishAfterCommit(tx, realtime.Event{
		Name:    realtime.EventPaymentStatus,
		Data:    openapi.PaymentStatusEvent{PaymentID: payment.ID, Status: payment.Status},
		UserIDs: []uuid.UUID{payment.UserID},
	})
	return tx.Select("*").Updates(payment).Error
}

// MarkFailed fails a locked, open payment and releases its promo use. The caller saves it.
func MarkFailed(tx *database.Tx, payment *Payment, code openapi.PaymentFailureCode) error {
	payment.Status, payment.FailureCode = openapi.PaymentStatusFailed, &code
	return pricing.ReleasePromo(tx, payment.ID)
}
