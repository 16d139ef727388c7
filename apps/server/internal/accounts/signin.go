package accounts

import (
	"context"
	"time"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/ratelimit"
)

// The limit per account is looser than the one per account and address, so another person cannot lock an owner out.
var (
	signInsPerAccountAndAddress = ratelimit.Limit{Name: "failed sign-ins", MaxCount: 10, Window: 15 * time.Minute}
	signInsPerAccount           = ratelimit.Limit{Name: "failed sign-ins per account", MaxCount: 50, Window: time.Hour}
	signInsPerAddress           = ratelimit.Limit{Name: "failed sign-ins per IP address", MaxCount: 1000, Window: time.Hour}
)

// SignIn checks the credentials and creates a session. Only failed attempts count towards the limits.
func (s *Service) SignIn(ctx context.Context, request openapi.SignInRequest, clientIP string) (openapi.Session, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return openapi.Session{}, err
	}
	counters := []struct {
		limit   ratelimit.Limit
		subject string
	}{
		{signInsPerAddress, clientIP},
		{signInsPerAccountAndAddress, email + " " + clientIP},
		{signInsPerAccount, email},
	}
	for _, counter := range counters {
		if err := s.Limiter.CountAttempt(ctx, counter.limit, counter.subject); err != nil {
			return openapi.Session{}, err
		}
	}
	created, err := s.createSessionForCredentials(ctx, email, request.Password)
	if err != nil {
		return openapi.Session{}, err
	}
	for _, counter := range counters {
		if err := s.Limiter.UncountAttempt(ctx, counter.limit, counter.subject); err != nil {
			return openapi.Session{}, err
		}
	}
	return created, nil
}

func (s *Service) createSessionForCredentials(ctx context.Context, email, password string) (openapi.Session, error) {
	errInvalid := apperror.New(openapi.ErrorCodeCredentialsInvalid, "email and password match no account")
	user, err := findUserByEmail(s.DB.WithContext(ctx), email)
	if err != nil {
		return openapi.Session{}, err
	}
	if !user.hasPassword(password) {
		return openapi.Session{}, errInvalid
	}

	var created openapi.Session
	err = database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		// bcrypt ran without the lock, so a password change may have revoked the sessions meanwhile.
		current, err := LockUser(tx, user.ID)
		if err != nil {
			return err
		}
		if current.PasswordHash != user.PasswordHash {
			return errInvalid
		}
		created, err = s.createSession(tx, current)
		return err
	})
	return created, err
}
