// Package httpapi serves the operations of api/openapi.yaml. A handler calls one service method and responds.
package httpapi

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/accountdeletion"
	"soako/internal/accounts"
	"soako/internal/bookings"
	"soako/internal/chat"
	"soako/internal/checkout"
	"soako/internal/config"
	"soako/internal/drivers"
	"soako/internal/geocoding"
	"soako/internal/media"
	"soako/internal/notifications"
	"soako/internal/payments"
	"soako/internal/photoaccess"
	"soako/internal/places"
	"soako/internal/pricing"
	"soako/internal/problemreports"
	"soako/internal/realtime"
	"soako/internal/reviews"
	"soako/internal/routing"
	"soako/internal/subscriptions"
	"soako/internal/tracking"
	"soako/internal/wallet"
)

// Handlers implements the generated handler interface over the services.
type Handlers struct {
	Config config.Config
	DB     *gorm.DB
	Clock  clockwork.Clock

	Broker          *realtime.Broker
	Notifications   *notifications.Service
	Accounts        *accounts.Service
	AccountDeletion *accountdeletion.Service
	PhotoAccess     *photoaccess.Service
	Subscriptions   subscriptions.SubscriptionScheduler
	Wallet          *wallet.Service
	Pricing         *pricing.Service
	Payments        *payments.Service
	Checkout        *checkout.Service
	Media           *media.Service
	Places          *places.Service
	Geocoding       *geocoding.Service
	Routing         *routing.Service
	Drivers         *drivers.Service
	Bookings        *bookings.Service
	Chat            *chat.Service
	Tracking        *tracking.Service
	Reviews         *reviews.Service
	ProblemReports  *problemreports.Service
}
