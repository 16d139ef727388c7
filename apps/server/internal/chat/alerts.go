package chat

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"soako/internal/database"
)

const (
	// Within alertDelay, a burst of messages becomes one alert, and a reader with the chat open gets none.
	alertDelay           = 3 * time.Second
	maxPreviewCharacters = 140
)

type chatRow struct {
	BookingID       uuid.UUID `gorm:"primaryKey"`
	LastSequence    int
	AlertedSequence int
}

func (chatRow) TableName() string {
	return "chats"
}

// SendDueAlerts tells each participant of their newest unread message that has had no alert.
func (s *Service) SendDueAlerts(ctx context.Context) error {
	var bookingIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&chatRow{}).Where("alert_due_at <= ?", s.Clock.Now()).Pluck("booking_id", &bookingIDs).Error
	errs := []error{err}
	for _, bookingID := range bookingIDs {
		errs = append(errs, database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
			return s.sendAlerts(tx, bookingID)
		}))
	}
	return errors.Join(errs...)
}

func (s *Service) sendAlerts(tx *database.Tx, bookingID uuid.UUID) error {
	var chat chatRow
	result := tx.Clauses(database.ForUpdateSkipLocked).Find(&chat, "booking_id = ? AND alert_due_at <= ?", bookingID, s.Clock.Now())
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}

	var alerts []struct {
		RecipientID uuid.UUID
		SenderName  string
		Preview     string
	}
	err := tx.Raw(`
		SELECT recipient_id, users.name AS sender_name, coalesce(left(newest.text, ?), 'Sent a photo') AS preview
		FROM bookings
		CROSS JOIN unnest(ARRAY[customer_id, driver_id]) AS recipient_id
		LEFT JOIN read_markers marker ON marker.booking_id = bookings.id AND marker.user_id = recipient_id
		CROSS JOIN LATERAL (
			SELECT sender_id, text FROM messages
			WHERE booking_id = bookings.id AND sequence > greatest(?, marker.sequence) AND sender_id <> recipient_id
			ORDER BY sequence DESC LIMIT 1
		) newest
		JOIN users ON users.id = newest.sender_id
		WHERE bookings.id = ?`, maxPreviewCharacters, chat.AlertedSequence, bookingID).Scan(&alerts).Error
	if err != nil {
		return err
	}
	for _, alert := range alerts {
		if err := s.Notifications.ReplaceChatAlert(tx, alert.RecipientID, bookingID, alert.SenderName, alert.Preview); err != nil {
			return err
		}
	}
	return tx.Model(&chat).Updates(map[string]any{"alerted_sequence": chat.LastSequence, "alert_due_at": nil}).Error
}
