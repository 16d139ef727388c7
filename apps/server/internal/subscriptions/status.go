package subscriptions

import (
	"context"
	"time"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/checkout"
	"soako/internal/database"
	"soako/internal/openapi"
)

// PauseSubscription stops generating pickups. A booking that is already generated stays.
func (s *Service) PauseSubscription(ctx context.Context, customerID, id uuid.UUID) (openapi.Subscription, error) {
	return s.changeSubscription(ctx, customerID, id, func(_ *database.Tx, row *subscription) error {
		row.pause(openapi.PauseReasonCustomer)
		return nil
	})
}

// ResumeSubscription continues from the next occurrence that can still be scheduled. Missed ones are never charged.
func (s *Service) ResumeSubscription(ctx context.Context, customerID, id uuid.UUID) (openapi.Subscription, error) {
	return s.changeSubscription(ctx, customerID, id, func(_ *database.Tx, row *subscription) error {
		if row.Status == openapi.SubscriptionStatusPaused {
			row.Status, row.PauseReason = openapi.SubscriptionStatusActive, nil
			row.skipOccurrencesBefore(s.Clock.Now().Add(checkout.MinimumLeadTime))
		}
		return nil
	})
}

// CancelSubscription ends a subscription. A booking that is already generated stays.
func (s *Service) CancelSubscription(ctx context.Context, customerID, id uuid.UUID) (openapi.Subscription, error) {
	return s.changeSubscription(ctx, customerID, id, func(_ *database.Tx, row *subscription) error {
		row.Status, row.PauseReason = openapi.SubscriptionStatusCancelled, nil
		return nil
	})
}

// SkipPickup skips occurrence if it is still the next one, so a repeated request skips nothing more.
func (s *Service) SkipPickup(ctx context.Context, customerID, id uuid.UUID, occurrence time.Time) (openapi.Subscription, error) {
	return s.changeSubscription(ctx, customerID, id, func(_ *database.Tx, row *subscription) error {
		if row.NextRunAt.Equal(occurrence) {
			row.NextRunAt = row.NextRunAt.Add(row.getPeriod())
		}
		return nil
	})
}

// changeSubscription locks one of the customer's subscriptions that is not cancelled, and stores what change sets.
func (s *Service) changeSubscription(
	ctx context.Context, customerID, id uuid.UUID, change func(*database.Tx, *subscription) error,
) (openapi.Subscription, error) {
	var row subscription
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if err := tx.Clauses(database.ForUpdate).Take(&row, "id = ? AND customer_id = ?", id, customerID).Error; err != nil {
			return database.MapNotFound(err, "subscription", id)
		}
		if row.Status == openapi.SubscriptionStatusCancelled {
			return apperror.New(openapi.ErrorCodeSubscriptionCancelled, "subscription %s is cancelled", id)
		}
		if err := change(tx, &row); err != nil {
			return err
		}
		return tx.Select("*").Updates(&row).Error
	})
	if err != nil {
		return openapi.Subscription{}, err
	}
	return s.buildResponse(ctx, row)
}
