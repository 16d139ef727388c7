// Package drivers holds driver profiles and positions, and finds the drivers who are available for a job.
package drivers

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
)

// Service implements the driver operations.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// Driver is a row of drivers.
type Driver struct {
	UserID      uuid.UUID `gorm:"primaryKey"`
	Verified    bool
	Vehicle     string
	NumberPlate *string
	Services    pq.StringArray `gorm:"type:text[]"`
	Online      bool
	Lat         *float64
	Lng         *float64
	LocationAt  *time.Time
	RatingAvg   float64
	RatingCount int
}

func (d Driver) toResponse() openapi.Driver {
	services := make([]openapi.Service, len(d.Services))
	for index, service := range d.Services {
		services[index] = openapi.Service(service)
	}
	return openapi.Driver{
		Verified: d.Verified, Online: d.Online, Vehicle: d.Vehicle, NumberPlate: d.NumberPlate,
		Services: services, RatingAvg: d.RatingAvg, RatingCount: d.RatingCount,
	}
}

// FindDriver returns the profile of a user whose role is driver, and driver_required for any other user.
// The profile is empty and unverified until operations create its row.
func FindDriver(db *gorm.DB, userID uuid.UUID) (Driver, error) {
	user, err := accounts.FindUser(db, userID)
	if err != nil {
		return Driver{}, err
	}
	if user.Role != openapi.RoleDriver {
		return Driver{}, apperror.New(openapi.ErrorCodeDriverRequired, "the role of user %s is not driver", userID)
	}
	var driver Driver
	err = db.Where("user_id = ?", userID).Find(&driver).Error
	return driver, err
}

// RequireVerified refuses a user who is not a verified driver.
func RequireVerified(db *gorm.DB, userID uuid.UUID) error {
	driver, err := FindDriver(db, userID)
	if err == nil && !driver.Verified {
		return apperror.New(openapi.ErrorCodeDriverNotVerified, "driver %s is not verified", userID)
	}
	return err
}

// LockDriver serialises the transactions that read across one driver's jobs or reviews.
func LockDriver(tx *database.Tx, userID uuid.UUID) error {
	return tx.Clauses(database.ForUpdate).Select("user_id").Where("user_id = ?", userID).Find(&Driver{}).Error
}

// GetDriver returns the caller's driver profile.
func (s *Service) GetDriver(ctx context.Context, userID uuid.UUID) (openapi.Driver, error) {
	driver, err := FindDriver(s.DB.WithContext(ctx), userID)
	return driver.toResponse(), err
}

// SetAvailability switches the driver online or offline. Only going online needs verification.
func (s *Service) SetAvailability(ctx context.Context, userID uuid.UUID, isOnline bool) (openapi.Driver, error) {
	db := s.DB.WithContext(ctx)
	if isOnline {
		if err := RequireVerified(db, userID); err != nil {
			return openapi.Driver{}, err
		}
	}
	if err := db.Model(&Driver{UserID: userID}).Update("online", isOnline).Error; err != nil {
		return openapi.Driver{}, err
	}
	return s.GetDriver(ctx, userID)
}
