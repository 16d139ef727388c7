package subscriptions

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/accra"
	"soako/internal/apperror"
	"soako/internal/openapi"
	"soako/internal/pricing"
)

const nextDateCount = 4

func selectOpen(db *gorm.DB, customerID uuid.UUID) *gorm.DB {
	return db.Model(&subscription{}).Where("customer_id = ? AND status <> ?", customerID, openapi.SubscriptionStatusCancelled)
}

// ListSubscriptions returns the customer's active and paused subscriptions, oldest first.
func (s *Service) ListSubscriptions(ctx context.Context, customerID uuid.UUID) (openapi.SubscriptionPage, error) {
	var rows []subscription
	if err := selectOpen(s.DB.WithContext(ctx), customerID).Order("created_at, id").Find(&rows).Error; err != nil {
		return openapi.SubscriptionPage{}, err
	}
	page := openapi.SubscriptionPage{Items: make([]openapi.Subscription, len(rows))}
	for index, row := range rows {
		var err error
		if page.Items[index], err = s.buildResponse(ctx, row); err != nil {
			return openapi.SubscriptionPage{}, err
		}
	}
	return page, nil
}

func (s *Service) buildResponse(ctx context.Context, row subscription) (openapi.Subscription, error) {
	db := s.DB.WithContext(ctx)
	response := openapi.Subscription{
		ID: row.ID, PlaceID: row.PlaceID, Size: row.Size, Contactless: row.Contactless,
		Weekday: int(row.Weekday), Frequency: row.Frequency, TimeOfDay: row.NextRunAt.In(accra.Location).Format(timeOfDayLayout),
		Status: row.Status, PauseReason: row.PauseReason, NextRunAt: row.NextRunAt, NextDates: []time.Time{},
	}
	if row.Status == openapi.SubscriptionStatusActive {
		for index := range time.Duration(nextDateCount) {
			response.NextDates = append(response.NextDates, row.NextRunAt.Add(index*row.getPeriod()))
		}
	}

	rule, err := pricing.FindRule(db, row.getService(), string(row.Size))
	if err == nil {
		response.PriceGhs = &rule.BaseGhs
	} else if !apperror.HasCode(err, openapi.ErrorCodeServiceUnpriced) {
		return response, err
	}

	err = db.Raw(`
		SELECT id AS booking_id, scheduled_for FROM bookings
		WHERE customer_id = ? AND is_open AND subscription_id = ? AND status IN ('pending', 'assigned')
		ORDER BY scheduled_for LIMIT 1`, row.CustomerID, row.ID).Scan(&response.UpcomingPickup).Error
	return response, err
}
