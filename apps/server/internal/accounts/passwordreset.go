package accounts

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/mail"
	"soako/internal/openapi"
	"soako/internal/ratelimit"
	"soako/internal/usertext"
)

const (
	resetCodeLifetime    = 15 * time.Minute
	maxResetAttemptCount = 5
	resetMailBody        = "Your Soako code is %s\n\nEnter it in the app within 15 minutes to set a new password.\n" +
		"If you did not ask for it, ignore this e-mail. Your password has not changed.\n"
)

var (
	resetCodesPerEmail   = ratelimit.Limit{Name: "reset codes per e-mail address", MaxCount: 3, Window: time.Hour}
	resetCodesPerAddress = ratelimit.Limit{Name: "reset codes per IP address", MaxCount: 300, Window: time.Hour}
)

type passwordResetCode struct {
	UserID       uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// SendPasswordResetCode e-mails a new code, which replaces any earlier one. An unknown address gets the same result.
func (s *Service) SendPasswordResetCode(ctx context.Context, emailInput, clientIP string) error {
	if s.MailSender == nil {
		return apperror.New(openapi.ErrorCodePasswordResetUnavailable, "SMTP_HOST is not set")
	}
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, resetCodesPerAddress, clientIP); err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, resetCodesPerEmail, email); err != nil {
		return err
	}
	user, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if err != nil || user.ID == uuid.Nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	row := passwordResetCode{UserID: user.ID, CodeHash: s.hashResetCode(code), ExpiresAt: s.Clock.Now().Add(resetCodeLifetime)}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return err
	}

	// Sending in the background keeps SMTP's delay and errors from showing that the address has an account.
	s.pendingMail.Go(func() {
		message := mail.Message{To: email, Subject: "Reset your Soako password", Body: fmt.Sprintf(resetMailBody, code)}
		if err := s.MailSender.SendMail(message); err != nil {
			s.Logger.Error("password reset mail failed", "error", err)
		}
	})
	return nil
}

// WaitForPendingMail returns when the mail that is being sent has been accepted or has failed.
func (s *Service) WaitForPendingMail() {
	s.pendingMail.Wait()
}

// ResetPassword redeems a code, revokes every session and creates a new one.
func (s *Service) ResetPassword(ctx context.Context, request openapi.PasswordResetRequest) (openapi.Session, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return openapi.Session{}, err
	}
	if err := validatePassword("password", request.Password); err != nil {
		return openapi.Session{}, err
	}

	var created openapi.Session
	// A wrong code commits too, because its attempt must be counted.
	err = database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		user, err := findUserByEmail(tx.Clauses(database.ForUpdate), email)
		if err != nil {
			return err
		}
		isValid, err := s.checkResetCode(tx, user.ID, usertext.RemoveSeparators(request.Code))
		if err != nil || !isValid {
			return err
		}
		if err := s.replacePassword(tx, user, request.Password, uuid.Nil); err != nil {
			return err
		}
		created, err = s.createSession(tx, user)
		return err
	})
	if err == nil && created.Token == "" {
		err = apperror.New(openapi.ErrorCodeResetCodeInvalid, "code is wrong, expired or out of attempts").WithField("code")
	}
	return created, err
}

// checkResetCode uses one of the code's attempts.
func (s *Service) checkResetCode(tx *database.Tx, userID uuid.UUID, code string) (bool, error) {
	var stored passwordResetCode
	err := tx.Model(&stored).Clauses(clause.Returning{}).
		Where("user_id = ? AND expires_at > ? AND attempt_count < ?", userID, s.Clock.Now(), maxResetAttemptCount).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	return hmac.Equal(stored.CodeHash, s.hashResetCode(code)), err
}

// hashResetCode is keyed, because a plain hash of six digits is reversed by trying them all.
func (s *Service) hashResetCode(code string) []byte {
	mac := hmac.New(sha256.New, s.SessionSecret)
	mac.Write([]byte("password reset code " + code))
	return mac.Sum(nil)
}
