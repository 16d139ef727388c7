// Package notifications keeps each user's inbox, and sends its entries to sockets and as push alerts.
package notifications

import (
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/realtime"
)

// Service implements the notification operations. Without a PushSender, it delivers to the inbox and sockets only.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Logger     *slog.Logger
	Broker     *realtime.Broker
	PushSender PushSender
}

// Draft is the content of a notification. Title and Body are in the user's words; the ids say what a tap opens.
type Draft struct {
	UserID         uuid.UUID
	Type           openapi.NotificationType
	Title          string
	Body           string
	BookingID      *uuid.UUID
	PaymentID      *uuid.UUID
	SubscriptionID *uuid.UUID
}

type notification struct {
	Draft
	ID        uuid.UUID
	Sequence  int64
	IsRead    bool
	CreatedAt time.Time
}

// IsPushEnabled reports whether the server can send push alerts.
func (s *Service) IsPushEnabled() bool {
	return s.PushSender != nil
}

// Notify writes draft to the inbox and the push outbox in tx, and publishes it after the commit.
// It does nothing for a deleted account.
func (s *Service) Notify(tx *database.Tx, draft Draft) error {
	row := notification{Draft: draft, ID: uuid.New(), CreatedAt: s.Clock.Now().UTC()}
	result := tx.Exec(`
		WITH recipient AS (
			SELECT id FROM users WHERE id = @UserID AND erased_at IS NULL
		), queued AS (
			INSERT INTO push_outbox (notification_id, next_attempt_at) SELECT @ID, @now FROM recipient WHERE @isPushEnabled
		)
		INSERT INTO notifications (id, user_id, type, title, body, booking_id, payment_id, subscription_id, created_at)
		SELECT @ID, id, @Type, @Title, @Body, @BookingID, @PaymentID, @SubscriptionID, @now FROM recipient`,
		draft, map[string]any{"ID": row.ID, "now": row.CreatedAt, "isPushEnabled": s.IsPushEnabled()})
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	s.Broker.PublishAfterCommit(tx, realtime.Event{
		Name: realtime.EventNotificationNew, Data: row.toResponse(), UserIDs: []uuid.UUID{draft.UserID},
	})
	return nil
}

func (n notification) toResponse() openapi.Notification {
	return openapi.Notification{
		ID: n.ID, Type: n.Type, Title: n.Title, Body: n.Body, IsRead: n.IsRead, CreatedAt: n.CreatedAt,
		BookingID: n.BookingID, PaymentID: n.PaymentID, SubscriptionID: n.SubscriptionID,
	}
}
