// Package checkout turns booking requests and top-ups into payments, and settles the payments that use the gateway.
package checkout

import (
	"log/slog"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/bookings"
	"soako/internal/geocoding"
	"soako/internal/notifications"
	"soako/internal/payments"
	"soako/internal/pricing"
	"soako/internal/routing"
	"soako/internal/wallet"
)

// Service implements quotes, checkout, top-ups and settlement.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Logger *slog.Logger
	// Gateway is nil when the operator has configured none. Mobile money and cards are then refused.
	Gateway       payments.PaymentGateway
	WebhookSecret []byte

	Bookings      *bookings.Service
	Geocoding     *geocoding.Service
	Notifications *notifications.Service
	Payments      *payments.Service
	Pricing       *pricing.Service
	Routing       *routing.Service
	Wallet        *wallet.Service
}
