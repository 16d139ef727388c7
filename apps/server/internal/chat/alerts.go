package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/database"
)

const (
	// Within alertDelay, a burst of messages becomes one alert, and a reader with the chat open gets none.
	alertDelay           = 3 * time.Second
	maxPreviewCharacters = 140
)

type chatRow struct {
	ID              uuid.UUID `gorm:"primaryKey;column:booking_id"`
	LastSequence    int
	AlertedSequence int
}

func (chatRow) TableName() string {
	return "chats"
}

// SendDueAlerts tells each participant of their newest unread message that has had no alert.
func (s *Service) SendDueAlerts(ctx context.Context) error {
	selectDue := func(db *gorm.DB) *gorm.DB { return db.Where("alert_due_at <= ?", s.Clock.Now()) }
	return database.ProcessDueRows(ctx, s.DB, selectDue, s.sendAlerts)
}

func (s *Service) sendAlerts(tx *database.Tx, chat *chatRow) error {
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
		WHERE bookings.id = ?`, maxPreviewCharacters, chat.AlertedSequence, chat.ID).Scan(&alerts).Error
	if err != nil {
		return err
	}
	for _, alert := range alerts {
		if err := s.Notifications.ReplaceChatAlert(tx, alert.RecipientID, chat.ID, alert.SenderName, alert.Preview); err != nil {
			return err
		}
	}
	return tx.Model(chat).Updates(map[string]any{"alerted_sequence": chat.LastSequence, "alert_due_at": nil}).Error
}
