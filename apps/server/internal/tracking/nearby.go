package tracking

import (
	"context"

	"soako/internal/database"
	"soako/internal/geo"
	"soako/internal/notifications"
	"soako/internal/openapi"
)

const nearbyRadiusMeters = 500

// sendNearbyAlert notifies the customer the first time that a driver on the way is within nearbyRadiusMeters.
func (s *Service) sendNearbyAlert(ctx context.Context, job liveJob, position openapi.TimedPosition) error {
	if job.Status != openapi.BookingStatusEnRoute || job.IsNearbySent ||
		geo.DistanceMeters(toPoint(position), job.Location) > nearbyRadiusMeters {
		return nil
	}
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if isUnchanged, err := lockIfUnchanged(tx, job); err != nil || !isUnchanged {
			return err
		}
		result := tx.Exec(`UPDATE tracking_states SET is_nearby_sent = true WHERE booking_id = ? AND NOT is_nearby_sent`, job.ID)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.Notifications.Notify(tx, notifications.Draft{
			UserID: job.CustomerID, Type: openapi.NotificationTypeDriverNearby, BookingID: &job.ID,
			Title: "Nearby", Body: "Your driver is almost there.",
		})
	})
}
