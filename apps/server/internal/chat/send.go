package chat

import (
	"context"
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

	saved, err := s.writer.saveMessage(message)
	if errors.Is(err, errNotAllowed) || database.IsViolation(err, "messages_one_per_request") {
		return resolveRefusal(db, message)
	}
	if err != nil {
		return openapi.Message{}, err
	}
	message.Sequence = saved.Sequence
	booking := bookings.Booking{Draft: bookings.Draft{CustomerID: saved.CustomerID}, DriverID: saved.DriverID}
	s.Broker.Publish(realtime.Event{Name: realtime.EventMessageNew, Data: message, UserIDs: booking.GetParticipantIDs()})
	return message, nil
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
