package accounts

import (
	"context"
	"time"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/geo"
	"soako/internal/openapi"
	"soako/internal/ratelimit"
	"soako/internal/usertext"
)

// Limits by IP address are generous because mobile carriers put many customers behind one.
var signUpsPerAddress = ratelimit.Limit{Name: "sign-ups per IP address", MaxCount: 1000, Window: time.Hour}

// SignUp creates a customer and a session.
func (s *Service) SignUp(ctx context.Context, request openapi.SignUpRequest, clientIP string) (openapi.Session, error) {
	if err := s.Limiter.CountAttempt(ctx, signUpsPerAddress, clientIP); err != nil {
		return openapi.Session{}, err
	}
	user, err := s.buildCustomer(request)
	if err != nil {
		return openapi.Session{}, err
	}

	var created openapi.Session
	err = database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) (err error) {
		if err := tx.Create(&user).Error; err != nil {
			return err
		}
		created, err = s.createSession(tx, user)
		return err
	})
	if database.IsViolation(err, "users_email_key") {
		err = apperror.New(openapi.ErrorCodeEmailTaken, "email belongs to an existing account").WithField("email")
	}
	return created, err
}

func (s *Service) buildCustomer(request openapi.SignUpRequest) (user User, err error) {
	user = User{
		ID: uuid.New(), Role: openapi.RoleCustomer,
		Lat: request.Location.Lat, Lng: request.Location.Lng, CreatedAt: s.Clock.Now(),
	}
	if user.Name, err = usertext.TrimRequired("name", request.Name); err != nil {
		return User{}, err
	}
	if user.Email, err = normalizeEmail(request.Email); err != nil {
		return User{}, err
	}
	if user.Phone, err = normalizeOptionalPhone(request.Phone); err != nil {
		return User{}, err
	}
	if err = geo.RequireInGhana("location", geo.Point(request.Location)); err != nil {
		return User{}, err
	}
	if err = validatePassword("password", request.Password); err != nil {
		return User{}, err
	}
	user.PasswordHash, err = s.hashPassword(request.Password)
	return user, err
}
