package notifications

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"soako/internal/openapi"
)

type settingsRow struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	openapi.NotificationSettings
}

func (settingsRow) TableName() string {
	return "notification_settings"
}

// GetSettings returns which categories are pushed to the user. By default, all are.
func (s *Service) GetSettings(ctx context.Context, userID uuid.UUID) (openapi.NotificationSettings, error) {
	var rows []settingsRow
	if err := s.DB.WithContext(ctx).Find(&rows, "user_id = ?", userID).Error; err != nil || len(rows) == 0 {
		return openapi.NotificationSettings{
			BookingUpdates: true, ChatMessages: true, PaymentUpdates: true, SubscriptionUpdates: true,
		}, err
	}
	return rows[0].NotificationSettings, nil
}

// UpdateSettings replaces the user's settings. They also apply to alerts that await a retry.
func (s *Service) UpdateSettings(ctx context.Context, userID uuid.UUID, settings openapi.NotificationSettings) error {
	return s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).
		Create(&settingsRow{UserID: userID, NotificationSettings: settings}).Error
}

func isPushAllowed(settings openapi.NotificationSettings, notificationType openapi.NotificationType) bool {
	switch notificationType {
	case openapi.NotificationTypeJobOffered:
		return true
	case openapi.NotificationTypeMessageReceived:
		return settings.ChatMessages
	case openapi.NotificationTypeRefundIssued, openapi.NotificationTypeLatePaymentCredited:
		return settings.PaymentUpdates
	case openapi.NotificationTypeSubscriptionBooked, openapi.NotificationTypeSubscriptionBalanceLow,
		openapi.NotificationTypeSubscriptionPaused:
		return settings.SubscriptionUpdates
	default:
		return settings.BookingUpdates
	}
}
