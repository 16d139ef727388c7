package chat

import (
	"context"
	"database/sql"
	"errors"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/media"
	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/internal/usertext"
)

// SendMessage saves a message and then publishes it. Repeating a requestID returns the message saved under it.
func (s *Service) SendMessage(
	ctx context.Context, senderID uuid.UUID, requestID *string, request openapi.MessageRequest,
) (openapi.Message, error) {
	db := s.DB.WithContext(ctx)
	message := openapi.Message{
		ID: uuid.Must(uuid.NewV7()), BookingID: request.BookingID, SenderID: senderID, RequestID: requestID,
		Text: usertext.TrimOptional(request.Text), ImageURL: request.ImageURL,
		SentAt: s.Clock.Now().UTC().Truncate(time.Microsecond),
	}
	if message.ImageURL != nil {
		if err := media.RequireOwnedPhotos(db, senderID, "imageUrl", *message.ImageURL); err != nil {
			return openapi.Message{}, err
		}
	} else if message.Text == nil {
		return openapi.Message{}, apperror.NewInvalidField("text", "must not be blank without imageUrl")
	}

	var booking bookings.Booking
	err := insertMessage(db, message).Scan(&message.Sequence, &booking.CustomerID, &booking.DriverID)
	if errors.Is(err, sql.ErrNoRows) || database.IsViolation(err, "messages_one_per_request") {
		return resolveRefusal(db, message)
	}
	if err != nil {
		return openapi.Message{}, err
	}
	s.Broker.Publish(realtime.Event{Name: realtime.EventMessageNew, Data: message, UserIDs: booking.GetParticipantIDs()})
	return message, nil
}

// insertMessage authorises, numbers and saves message in one round trip. It returns no row for a refusal.
func insertMessage(db *gorm.DB, message openapi.Message) *sql.Row {
	return db.Raw(`
		WITH booking AS (
			SELECT id, customer_id, driver_id FROM bookings
			WHERE id = ? AND ? IN (customer_id, driver_id) AND (ended_at IS NULL OR ended_at > ?)
		), chat AS (
			INSERT INTO chats (booking_id, last_sequence, alert_due_at) SELECT id, 1, ? FROM booking
			ON CONFLICT (booking_id) DO UPDATE SET
				last_sequence = chats.last_sequence + 1, alert_due_at = coalesce(chats.alert_due_at, excluded.alert_due_at)
			RETURNING booking_id, last_sequence
		), saved AS (
			INSERT INTO messages (id, booking_id, sequence, sender_id, request_id, text, image_url, sent_at)
			SELECT ?, booking_id, last_sequence, ?, ?, ?, ?, ? FROM chat
		)
		SELECT last_sequence, customer_id, driver_id FROM booking, chat`,
		message.BookingID, message.SenderID, message.SentAt.Add(-bookings.ChatGracePeriod), message.SentAt.Add(alertDelay),
		message.ID, message.SenderID, message.RequestID, message.Text, message.ImageURL, message.SentAt).Row()
}

// resolveRefusal returns the stored message if refused repeats one, and otherwise the reason for the refusal.
func resolveRefusal(db *gorm.DB, refused openapi.Message) (openapi.Message, error) {
	var stored openapi.Message
	if _, err := bookings.FindForParticipant(db, refused.SenderID, refused.BookingID); err != nil {
		return stored, err
	}
	err := db.Take(&stored, "sender_id = ? AND booking_id = ? AND request_id = ?",
		refused.SenderID, refused.BookingID, refused.RequestID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		err = apperror.New(openapi.ErrorCodeChatReadOnly,
			"the chat is read-only, because booking %s ended over %s ago", refused.BookingID, bookings.ChatGracePeriod)
	case err == nil && (!reflect.DeepEqual(stored.Text, refused.Text) || !reflect.DeepEqual(stored.ImageURL, refused.ImageURL)):
		err = apperror.New(openapi.ErrorCodeIdempotencyKeyReused, "requestId names message %s, whose content differs", stored.ID)
	}
	return stored, err
}
