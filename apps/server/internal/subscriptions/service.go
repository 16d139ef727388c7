// Package subscriptions manages recurring rubbish pickups and turns each occurrence into a booking paid from the wallet.
package subscriptions

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/checkout"
	"soako/internal/notifications"
	"soako/internal/openapi"
)

// SubscriptionScheduler is what the API and the periodic job need. Service implements it.
type SubscriptionScheduler interface {
	ListSubscriptions(ctx context.Context, customerID uuid.UUID) (openapi.SubscriptionPage, error)
	CreateSubscription(ctx context.Context, customerID uuid.UUID, input openapi.SubscriptionInput) (openapi.Subscription, error)
	UpdateSubscription(ctx context.Context, customerID, id uuid.UUID, input openapi.SubscriptionInput) (openapi.Subscription, error)
	PauseSubscription(ctx context.Context, customerID, id uuid.UUID) (openapi.Subscription, error)
	ResumeSubscription(ctx context.Context, customerID, id uuid.UUID) (openapi.Subscription, error)
	CancelSubscription(ctx context.Context, customerID, id uuid.UUID) (openapi.Subscription, error)
	SkipPickup(ctx context.Context, customerID, id uuid.UUID, occurrence time.Time) (openapi.Subscription, error)
	RunDueSubscriptions(ctx context.Context, now time.Time) error
}

// Service keeps subscriptions in PostgreSQL.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Checkout      *checkout.Service
	Notifications *notifications.Service
}
