package subscriptions

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/accra"
	"soako/internal/apperror"
	"soako/internal/checkout"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/pricing"
)

const (
	maxSubscriptionCount = 20
	defaultTimeOfDay     = 7 * time.Hour
)

// CreateSubscription starts a subscription at its first occurrence that can still be scheduled.
func (s *Service) CreateSubscription(
	ctx context.Context, customerID uuid.UUID, input openapi.SubscriptionInput,
) (openapi.Subscription, error) {
	row := subscription{ID: uuid.New(), CustomerID: customerID, Status: openapi.SubscriptionStatusActive, CreatedAt: s.Clock.Now()}
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := accounts.LockUser(tx, customerID); err != nil {
			return err
		}
		var count int64
		if err := selectOpen(tx.DB, customerID).Count(&count).Error; err != nil {
			return err
		}
		if count >= maxSubscriptionCount {
			return apperror.New(openapi.ErrorCodeSubscriptionLimitReached, "the customer already has %d subscriptions", count)
		}
		if err := s.applyInput(tx, &row, input); err != nil {
			return err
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

func (s *Service) applyInput(tx *database.Tx, row *subscription, input openapi.SubscriptionInput) error {
	if _, err := s.Places.FindPlace(tx.DB, row.CustomerID, input.PlaceID); err != nil {
		return err
	}
	row.PlaceID, row.Size, row.Frequency = &input.PlaceID, input.Size, input.Frequency
	row.Contactless = input.Contactless != nil && *input.Contactless
	if _, err := pricing.FindRule(tx.DB, row.getService(), string(row.Size)); err != nil {
		return err
	}

	weekday := time.Weekday(input.Weekday)
	timeOfDay, err := parseTimeOfDay(input.TimeOfDay)
	if err != nil {
		return err
	}
	if err := checkout.RequireSchedulingHours("timeOfDay", timeOfDay); err != nil {
		return err
	}
	if weekday == row.Weekday && timeOfDay == row.getTimeOfDay() {
		return nil
	}
	earliest, err := s.findEarliestPickupTime(tx, row.ID)
	row.Weekday, row.NextRunAt = weekday, findFirstOccurrence(weekday, timeOfDay, earliest)
	return err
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
