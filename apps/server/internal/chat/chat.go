// Package chat holds the messages between a booking's customer and its current driver.
package chat

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/notifications"
	"soako/internal/openapi"
	"soako/internal/realtime"
)

// Service implements the chat operations. A row of messages is an openapi.Message.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Broker        *realtime.Broker
	Notifications *notifications.Service

	writer *writer
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clockwork.Clock, broker *realtime.Broker, notifier *notifications.Service) *Service {
	return &Service{DB: db, Clock: clock, Broker: broker, Notifications: notifier, writer: newWriter(db)}
}

// ListMessages returns the page of messages after the one whose id is afterID, or the first page, oldest first.
func (s *Service) ListMessages(
	ctx context.Context, userID, bookingID uuid.UUID, afterID *uuid.UUID, limit *int,
) (openapi.MessagePage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := bookings.FindForParticipant(db, userID, bookingID); err != nil {
		return openapi.MessagePage{}, err
	}
	var after openapi.Message
	if afterID != nil {
		err := db.Take(&after, "id = ? AND booking_id = ?", *afterID, bookingID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return openapi.MessagePage{}, apperror.NewInvalidField("after", "is not the id of a message in this booking")
		}
		if err != nil {
			return openapi.MessagePage{}, err
		}
	}

	size := database.PageRequest{Limit: limit}.GetSize()
	page := openapi.MessagePage{Items: []openapi.Message{}}
	err := db.Where("booking_id = ? AND sequence > ?", bookingID, after.Sequence).
		Order("sequence").Limit(size + 1).Find(&page.Items).Error
	if len(page.Items) > size {
		page.Items = page.Items[:size]
		page.NextCursor = new(page.Items[size-1].ID.String())
	}
	return page, err
}

// MarkMessagesRead moves the user's read marker forward to sequence, but never past the last message.
func (s *Service) MarkMessagesRead(ctx context.Context, userID, bookingID uuid.UUID, sequence int) error {
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := bookings.FindForParticipant(tx.DB, userID, bookingID); err != nil {
			return err
		}
		var isAllRead bool
		err := tx.Raw(`
			INSERT INTO read_markers AS marker (booking_id, user_id, sequence)
			SELECT booking_id, @userID, least(@sequence, last_sequence) FROM chats WHERE booking_id = @bookingID
			ON CONFLICT (booking_id, user_id) DO UPDATE SET sequence = greatest(marker.sequence, excluded.sequence)
			RETURNING NOT EXISTS (
				SELECT FROM messages WHERE booking_id = @bookingID AND sequence > marker.sequence AND sender_id <> @userID)`,
			map[string]any{"userID": userID, "bookingID": bookingID, "sequence": sequence}).Scan(&isAllRead).Error
		if err != nil || !isAllRead {
			return err
		}
		return s.Notifications.MarkChatAlertRead(tx, userID, bookingID)
	})
}
