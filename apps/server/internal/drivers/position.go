package drivers

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/geo"
	"soako/internal/openapi"
)

// MaxCurrentPositionAge is how long a position counts as where the driver is now.
const MaxCurrentPositionAge = 15 * time.Minute

// A timestamp further in the future would make every correctly stamped position look out of order.
const maxClockSkew = time.Minute

// StorePosition stores a verified driver's position in one statement and returns it as stored: a timestamp beyond
// maxClockSkew becomes the current time. It returns nil for a position that is out of order or outside Ghana.
func (s *Service) StorePosition(
	db *gorm.DB, driverID uuid.UUID, position openapi.TimedPosition,
) (*openapi.TimedPosition, error) {
	if !(geo.Point{Lat: position.Lat, Lng: position.Lng}).IsInGhana() {
		return nil, RequireVerified(db, driverID)
	}
	if now := s.Clock.Now(); position.At.After(now.Add(maxClockSkew)) {
		position.At = now
	}
	position.At = position.At.UTC()

	result := db.Exec(`
		UPDATE drivers SET lat = ?, lng = ?, location_at = ?
		WHERE user_id = ? AND verified AND (location_at IS NULL OR location_at <= ?)
			AND EXISTS (SELECT FROM users WHERE id = user_id AND role = 'driver')`,
		position.Lat, position.Lng, position.At, driverID, position.At)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, RequireVerified(db, driverID)
	}
	return &position, nil
}
