package tracking

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/geo"
	"soako/internal/openapi"
)

// liveJob is a booking from en_route to in_progress, with its tracking state, which is zero before the first route.
type liveJob struct {
	ID         uuid.UUID
	CustomerID uuid.UUID
	DriverID   uuid.UUID
	Status     openapi.BookingStatus
	Location   geo.Point `gorm:"embedded"`
	DropLat    *float64
	DropLng    *float64

	Route        route `gorm:"embedded"`
	RouteStatus  openapi.BookingStatus
	IsNearbySent bool
}

// findLiveJob returns nil if the driver has none.
func findLiveJob(db *gorm.DB, driverID uuid.UUID) (*liveJob, error) {
	var job liveJob
	result := db.Raw(`
		SELECT id, customer_id, driver_id, status, lat, lng, drop_lat, drop_lng,
			route_status, route_updated_at, polyline, distance_meters, state.eta_minutes, is_nearby_sent
		FROM bookings LEFT JOIN tracking_states state ON booking_id = id
		WHERE driver_id = ? AND status IN ('en_route', 'arrived', 'in_progress')`, driverID).Scan(&job)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &job, nil
}

// getTarget returns where the driver is heading, or nil while the work is on site.
func (j liveJob) getTarget() *geo.Point {
	switch {
	case j.Status == openapi.BookingStatusEnRoute:
		return &j.Location
	case j.Status == openapi.BookingStatusInProgress && j.DropLat != nil && j.DropLng != nil:
		return &geo.Point{Lat: *j.DropLat, Lng: *j.DropLng}
	default:
		return nil
	}
}

// lockIfUnchanged locks the job's booking, and reports false if its status has changed since findLiveJob.
func lockIfUnchanged(tx *database.Tx, job liveJob) (bool, error) {
	var ids []uuid.UUID
	err := tx.Model(&bookings.Booking{}).Clauses(database.ForUpdate).
		Where("id = ? AND status = ?", job.ID, job.Status).Pluck("id", &ids).Error
	return len(ids) > 0, err
}

func toPoint(position openapi.TimedPosition) geo.Point {
	return geo.Point{Lat: position.Lat, Lng: position.Lng}
}
