// Package accounts manages users, passwords and sessions.
package accounts

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/mail"
	"soako/internal/openapi"
	"soako/internal/phone"
	"soako/internal/ratelimit"
	"soako/internal/realtime"
	"soako/internal/usertext"
)

// Service implements the account operations.
type Service struct {
	DB               *gorm.DB
	Clock            clockwork.Clock
	Limiter          *ratelimit.SharedLimiter
	Broker           *realtime.Broker
	SessionSecret    []byte
	PasswordHashCost int
	// MailSender is nil when no mail server is configured.
	MailSender mail.Sender
	Logger     *slog.Logger

	pendingMail sync.WaitGroup
}

// User is a row of users that has not been erased.
type User struct {
	ID           uuid.UUID
	Name         string
	Email        string
	Phone        *string
	PasswordHash string
	Role         openapi.Role
	Lat          float64
	Lng          float64
	CreatedAt    time.Time
}

func (u User) toResponse() openapi.User {
	return openapi.User{
		ID: u.ID, Name: u.Name, Email: u.Email, Phone: u.Phone, Role: u.Role,
		Location: openapi.Position{Lat: u.Lat, Lng: u.Lng}, CreatedAt: u.CreatedAt,
	}
}

// FindUser returns a user, or an unauthenticated error if the account has been deleted.
func FindUser(db *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	result := db.Where("id = ? AND erased_at IS NULL", userID).Find(&user)
	if result.Error == nil && result.RowsAffected == 0 {
		return User{}, apperror.New(openapi.ErrorCodeUnauthenticated, "user %s is deleted", userID)
	}
	return user, result.Error
}

// findUserByEmail returns the zero User for an unknown address.
func findUserByEmail(db *gorm.DB, email string) (User, error) {
	var user User
	err := db.Where("email = ?", email).Find(&user).Error
	return user, err
}

// LockUser is FindUser with a row lock. It serialises one user's writes with each other and with account deletion.
func LockUser(tx *database.Tx, userID uuid.UUID) (User, error) {
	return FindUser(tx.Clauses(database.ForUpdate), userID)
}

// GetUser returns the user's profile.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (openapi.User, error) {
	user, err := FindUser(s.DB.WithContext(ctx), userID)
	return user.toResponse(), err
}

// UpdateUser changes the fields that update holds.
func (s *Service) UpdateUser(ctx context.Context, userID uuid.UUID, update openapi.UserUpdate) (openapi.User, error) {
	var user User
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) (err error) {
		if user, err = LockUser(tx, userID); err != nil {
			return err
		}
		if update.Name != nil {
			if user.Name, err = usertext.TrimRequired("name", *update.Name); err != nil {
				return err
			}
		}
		if update.Phone != nil {
			if user.Phone, err = normalizeOptionalPhone(update.Phone); err != nil {
				return err
			}
		}
		return tx.Select("name", "phone").Updates(&user).Error
	})
	return user.toResponse(), err
}

func normalizeOptionalPhone(input *string) (*string, error) {
	if usertext.TrimOptional(input) == nil {
		return nil, nil
	}
	number, err := phone.Normalize("phone", *input)
	return &number, err
}
