package notifications

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
)

type deviceToken struct {
	Token     string `gorm:"primaryKey"`
	SessionID uuid.UUID
	Platform  openapi.DevicePlatform
}

// RegisterDeviceToken makes device the session's only token, and takes it from any session that held it.
// That covers a phone whose previous user signed out while offline.
func (s *Service) RegisterDeviceToken(ctx context.Context, sessionID uuid.UUID, device openapi.DeviceToken) error {
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if err := tx.Delete(&deviceToken{}, "session_id = ?", sessionID).Error; err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).
			Create(&deviceToken{Token: device.Token, SessionID: sessionID, Platform: device.Platform}).Error
	})
	if database.IsViolation(err, "device_tokens_session_id_fkey") {
		return apperror.New(openapi.ErrorCodeUnauthenticated, "session %s is revoked", sessionID)
	}
	if database.IsViolation(err, "device_tokens_pkey") {
		return apperror.NewInvalidField("token", "is too long to index")
	}
	return err
}
