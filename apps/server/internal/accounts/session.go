package accounts

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
)

const sessionLifetime = 180 * 24 * time.Hour

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// Caller identifies the sender of an authenticated request.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      openapi.Role
}

func (s *Service) createSession(tx *database.Tx, user User) (openapi.Session, error) {
	row := session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := tx.Create(&row).Error; err != nil {
		return openapi.Session{}, err
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), ExpiresAt: jwt.NewNumericDate(row.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SessionSecret)
	return openapi.Session{Token: token, User: user.toResponse()}, err
}

// AuthenticateToken returns the caller whose session token names. It reads the session row on every call,
// so a revocation or a role change applies at once.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (Caller, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.SessionSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.Clock.Now))
	if err != nil {
		return Caller{}, apperror.New(openapi.ErrorCodeUnauthenticated, "the bearer token is missing, invalid or expired")
	}

	var caller Caller
	result := s.DB.WithContext(ctx).Raw(`
		SELECT users.id AS user_id, sessions.id AS session_id, users.role
		FROM sessions JOIN users ON users.id = sessions.user_id WHERE sessions.id = ?`, claims.ID).Scan(&caller)
	if result.Error == nil && result.RowsAffected == 0 {
		return Caller{}, apperror.New(openapi.ErrorCodeUnauthenticated, "session %s is revoked", claims.ID)
	}
	return caller, result.Error
}

// SignOut revokes the caller's session.
func (s *Service) SignOut(ctx context.Context, caller Caller) error {
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		return s.revokeSessions(tx, "id = ?", caller.SessionID)
	})
}

// DeleteExpiredSessions removes the sessions whose tokens have expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		return s.revokeSessions(tx, "expires_at <= ?", s.Clock.Now())
	})
}

func (s *Service) revokeSessions(tx *database.Tx, condition string, args ...any) error {
	var sessionIDs []uuid.UUID
	if err := tx.Raw("DELETE FROM sessions WHERE "+condition+" RETURNING id", args...).Scan(&sessionIDs).Error; err != nil {
		return err
	}
	tx.AfterCommit(func() { s.Broker.CloseSessions(sessionIDs) })
	return nil
}
