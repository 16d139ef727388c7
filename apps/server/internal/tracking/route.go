package tracking

import (
	"context"
	"math"
	"time"

	"soako/internal/database"
	"soako/internal/geo"
	"soako/internal/openapi"
)

// Positions arrive every 10 s with some jitter. The margin lets the one nearest to 60 s refresh the route.
const maxRouteAge = 55 * time.Second

type route struct {
	Polyline       string
	DistanceMeters int
	EtaMinutes     int
	RouteUpdatedAt time.Time
}

// refreshRoute returns the route to the job's target, or nil if it has none.
// It computes and stores a new one when the target has changed or the stored one is too old.
func (s *Service) refreshRoute(ctx context.Context, job liveJob, position openapi.TimedPosition) (*route, error) {
	target := job.getTarget()
	if target == nil {
		return nil, nil
	}
	if job.RouteStatus == job.Status && s.Clock.Since(job.Route.RouteUpdatedAt) < maxRouteAge {
		return &job.Route, nil
	}

	newRoute := s.calculateRoute(position, *target)
	return &newRoute, database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if isUnchanged, err := lockIfUnchanged(tx, job); err != nil || !isUnchanged {
			return err
		}
		// The condition on location_at keeps a slow request from replacing the route of a newer position.
		return tx.Exec(`
			WITH stored AS (
				INSERT INTO tracking_states (booking_id, route_status, route_updated_at, polyline, distance_meters, eta_minutes)
				SELECT @bookingID, @status, @RouteUpdatedAt, @Polyline, @DistanceMeters, @EtaMinutes
				FROM drivers WHERE user_id = @driverID AND location_at <= @positionAt
				ON CONFLICT (booking_id) DO UPDATE SET
					route_status = excluded.route_status, route_updated_at = excluded.route_updated_at, polyline = excluded.polyline,
					distance_meters = excluded.distance_meters, eta_minutes = excluded.eta_minutes
				RETURNING booking_id, eta_minutes
			)
			UPDATE bookings SET eta_minutes = stored.eta_minutes FROM stored WHERE id = booking_id`,
			newRoute, map[string]any{
				"bookingID": job.ID, "status": job.Status, "driverID": job.DriverID, "positionAt": position.At,
			}).Error
	})
}

func (s *Service) calculateRoute(position openapi.TimedPosition, target geo.Point) route {
	found := s.Routing.FindRoute(toPoint(position), target)
	return route{
		Polyline: found.EncodePolyline(), DistanceMeters: found.DistanceMeters,
		EtaMinutes: max(1, int(math.Ceil(float64(found.DurationSeconds)/60))),
		// Clients compare this value between events, so it has PostgreSQL's precision from the start.
		RouteUpdatedAt: s.Clock.Now().UTC().Truncate(time.Microsecond),
	}
}
