package notifications

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/database"
	"soako/internal/openapi"
)

// ListNotifications returns a page of the user's inbox, newest first.
func (s *Service) ListNotifications(ctx context.Context, userID uuid.UUID, page database.PageRequest) (openapi.NotificationPage, error) {
	db := s.DB.WithContext(ctx)
	rows, nextCursor, err := database.FindPage(db.Where("user_id = ?", userID), page,
		func(row notification) int64 { return row.Sequence })
	if err != nil {
		return openapi.NotificationPage{}, err
	}
	items := make([]openapi.Notification, len(rows))
	for index, row := range rows {
		items[index] = row.toResponse()
	}
	var unreadCount int64
	err = selectUnread(db, userID).Count(&unreadCount).Error
	return openapi.NotificationPage{Items: items, NextCursor: nextCursor, UnreadCount: int(unreadCount)}, err
}

// MarkInboxRead marks every notification of the user as read.
func (s *Service) MarkInboxRead(ctx context.Context, userID uuid.UUID) error {
	return selectUnread(s.DB.WithContext(ctx), userID).Update("is_read", true).Error
}

// ReplaceChatAlert notifies the user of a message and removes the booking's previous chat alert,
// so a conversation takes one entry of the inbox. The caller holds the lock on the chat.
func (s *Service) ReplaceChatAlert(tx *database.Tx, userID, bookingID uuid.UUID, title, body string) error {
	if err := selectChatAlert(tx.DB, userID, bookingID).Delete(&notification{}).Error; err != nil {
		return err
	}
	return s.Notify(tx, Draft{
		UserID: userID, Type: openapi.NotificationTypeMessageReceived, Title: title, Body: body, BookingID: &bookingID,
	})
}

// MarkChatAlertRead marks the booking's chat alert as read.
func (s *Service) MarkChatAlertRead(tx *database.Tx, userID, bookingID uuid.UUID) error {
	return selectChatAlert(tx.DB, userID, bookingID).Where("NOT is_read").Update("is_read", true).Error
}

func selectUnread(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&notification{}).Where("user_id = ? AND NOT is_read", userID)
}

// selectChatAlert spells the type out, because a prepared statement matches a partial index only by a literal.
func selectChatAlert(db *gorm.DB, userID, bookingID uuid.UUID) *gorm.DB {
	return db.Model(&notification{}).Where("user_id = ? AND booking_id = ? AND type = 'message_received'", userID, bookingID)
}
