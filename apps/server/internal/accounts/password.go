package accounts

import (
	"context"
	"time"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/ratelimit"
)

var passwordChecksPerUser = ratelimit.Limit{Name: "incorrect passwords", MaxCount: 10, Window: 15 * time.Minute}

// VerifyPassword confirms a signed-in user's password. field names the request field in the error.
func (s *Service) VerifyPassword(ctx context.Context, userID uuid.UUID, field, password string) error {
	if err := s.Limiter.CountAttempt(ctx, passwordChecksPerUser, userID.String()); err != nil {
		return err
	}
	user, err := FindUser(s.DB.WithContext(ctx), userID)
	if err != nil {
		return err
	}
	if !user.hasPassword(password) {
		return apperror.New(openapi.ErrorCodePasswordIncorrect, "%s is not the account's password", field).WithField(field)
	}
	return s.Limiter.UncountAttempt(ctx, passwordChecksPerUser, userID.String())
}

// ChangePassword sets a new password and revokes every session but the caller's.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, request openapi.PasswordChangeRequest) error {
	if err := s.VerifyPassword(ctx, caller.UserID, "currentPassword", request.CurrentPassword); err != nil {
		return err
	}
	if err := validatePassword("newPassword", request.NewPassword); err != nil {
		return err
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		user, err := LockUser(tx, caller.UserID)
		if err != nil {
			return err
		}
		return s.replacePassword(tx, user, request.NewPassword, caller.SessionID)
	})
}

// replacePassword also voids any reset code and revokes the user's sessions other than keptSessionID.
func (s *Service) replacePassword(tx *database.Tx, user User, password string, keptSessionID uuid.UUID) error {
	hash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	if err := tx.Model(&user).Update("password_hash", hash).Error; err != nil {
		return err
	}
	if err := tx.Delete(&passwordResetCode{UserID: user.ID}).Error; err != nil {
		return err
	}
	return s.revokeSessions(tx, "user_id = ? AND id <> ?", user.ID, keptSessionID)
}
