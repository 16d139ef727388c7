package subscriptions

import (
	"context"
	"database/sql"
	"slices"
	"time"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/accra"
	"soako/internal/apperror"
	"soako/internal/checkout"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/places"
	"soako/internal/pricing"
)

const (
	maxSubscriptionCount = 20
	defaultTimeOfDay     = 7 * time.Hour
)

// CreateSubscription starts a subscription at its first occurrence that can still be scheduled.
// If an equal one is active, it returns that one, so a repeated request does not charge every pickup twice.
func (s *Service) CreateSubscription(
	ctx context.Context, customerID uuid.UUID, input openapi.SubscriptionInput,
) (openapi.Subscription, error) {
	row := subscription{ID: uuid.New(), CustomerID: customerID, Status: openapi.SubscriptionStatusActive, CreatedAt: s.Clock.Now()}
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if err := s.applyInput(tx, &row, input); err != nil {
			return err
		}
		var existing []subscription
		if err := selectOpen(tx.DB, customerID).Find(&existing).Error; err != nil {
			return err
		}
		if index := slices.IndexFunc(existing, row.isDuplicateOf); index >= 0 {
			row = existing[index]
			return nil
		}
		if len(existing) >= maxSubscriptionCount {
			return apperror.New(openapi.ErrorCodeSubscriptionLimitReached, "the customer already has %d subscriptions", len(existing))
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return openapi.Subscription{}, err
	}
	return s.buildResponse(ctx, row)
}

// UpdateSubscription changes the pickups that have no booking yet.
func (s *Service) UpdateSubscription(
	ctx context.Context, customerID, id uuid.UUID, input openapi.SubscriptionInput,
) (openapi.Subscription, error) {
	return s.changeSubscription(ctx, customerID, id, func(tx *database.Tx, row *subscription) error {
		return s.applyInput(tx, row, input)
	})
}

// applyInput validates input and copies it into row. It takes the customer's lock, so the place cannot be deleted.
func (s *Service) applyInput(tx *database.Tx, row *subscription, input openapi.SubscriptionInput) error {
	if _, err := accounts.LockUser(tx, row.CustomerID); err != nil {
		return err
	}
	if _, err := places.FindPlace(tx.DB, row.CustomerID, input.PlaceID); err != nil {
		return err
	}
	row.PlaceID, row.Size = &input.PlaceID, input.Size
	row.Contactless = input.Contactless != nil && *input.Contactless
	if _, err := pricing.FindRule(tx.DB, row.getService(), string(row.Size)); err != nil {
		return err
	}

	timeOfDay, err := parseTimeOfDay(input.TimeOfDay)
	if err != nil {
		return err
	}
	if err := checkout.RequireSchedulingHours("timeOfDay", timeOfDay); err != nil {
		return err
	}
	earliest, err := s.findEarliestPickupTime(tx, row.ID)
	if err != nil {
		return err
	}
	row.setSchedule(time.Weekday(input.Weekday), timeOfDay, input.Frequency, earliest)
	return nil
}

func parseTimeOfDay(input *string) (time.Duration, error) {
	if input == nil {
		return defaultTimeOfDay, nil
	}
	parsed, err := time.Parse(timeOfDayLayout, *input)
	return parsed.Sub(accra.StartOfDay(parsed)), err
}

// findEarliestPickupTime excludes the day of the last generated booking, so a new time does not book that day twice.
func (s *Service) findEarliestPickupTime(tx *database.Tx, id uuid.UUID) (time.Time, error) {
	var lastPickup sql.NullTime
	err := tx.Raw(`SELECT max(scheduled_for) FROM bookings WHERE subscription_id = ?`, id).Scan(&lastPickup).Error
	earliest := s.Clock.Now().Add(checkout.MinimumLeadTime)
	if dayAfter := accra.StartOfDay(lastPickup.Time).AddDate(0, 0, 1); dayAfter.After(earliest) {
		return dayAfter, err
	}
	return earliest, err
}
