// Package tracking shares a live job's position, route and arrival estimate, and sends the nearby alert.
package tracking

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/bookings"
	"soako/internal/drivers"
	"soako/internal/notifications"
	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/internal/routing"
)

// Service implements the tracking operations.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Broker        *realtime.Broker
	Notifications *notifications.Service
	Drivers       *drivers.Service
	Routing       *routing.Service
}

// ReportLocation stores a driver's position and, during a live job, sends it to those who follow the booking.
func (s *Service) ReportLocation(ctx context.Context, driverID uuid.UUID, reported openapi.TimedPosition) error {
	db := s.DB.WithContext(ctx)
	position, err := s.Drivers.StorePosition(db, driverID, reported)
	if err != nil || position == nil {
		return err
	}
	job, err := findLiveJob(db, driverID)
	if err != nil || job == nil {
		return err
	}
	route, err := s.refreshRoute(ctx, *job, *position)
	if err != nil {
		return err
	}

	event := openapi.DriverLocationEvent{BookingID: job.ID, Lat: position.Lat, Lng: position.Lng, At: position.At}
	if route != nil {
		event.EtaMinutes, event.DistanceMeters, event.RouteUpdatedAt = &route.EtaMinutes, &route.DistanceMeters, &route.RouteUpdatedAt
	}
	s.Broker.Publish(realtime.Event{
		Name: realtime.EventDriverLocation, Data: event, UserIDs: []uuid.UUID{job.CustomerID, driverID}, RoomID: job.ID,
	})
	return s.sendNearbyAlert(ctx, *job, *position)
}

// GetTracking returns the position and route of a live job. Before the job starts, only its driver gets a route.
func (s *Service) GetTracking(ctx context.Context, userID, bookingID uuid.UUID) (openapi.Tracking, error) {
	db := s.DB.WithContext(ctx)
	booking, err := bookings.FindForParticipant(db, userID, bookingID)
	if err != nil || booking.DriverID == nil || booking.EndedAt != nil {
		return openapi.Tracking{}, err
	}
	var position openapi.TimedPosition
	result := db.Raw(`SELECT lat, lng, location_at AS at FROM drivers WHERE user_id = ? AND location_at IS NOT NULL`,
		*booking.DriverID).Scan(&position)
	if result.Error != nil || result.RowsAffected == 0 {
		return openapi.Tracking{}, result.Error
	}
	job, err := findLiveJob(db, *booking.DriverID)
	if err != nil {
		return openapi.Tracking{}, err
	}

	switch {
	case booking.EnRouteAt != nil && booking.EnRouteAt.Sub(position.At) > drivers.MaxCurrentPositionAge:
		// The position is where the driver last stopped working, which may be their home.
		return openapi.Tracking{}, nil
	case job != nil && job.ID == bookingID:
		route, err := s.refreshRoute(ctx, *job, position)
		return buildTracking(&position, route), err
	case userID == *booking.DriverID:
		return buildTracking(nil, new(s.calculateRoute(position, booking.GetLocation()))), nil
	default:
		return openapi.Tracking{}, nil
	}
}

// DeleteEndedStates removes the routes of jobs that have ended.
func (s *Service) DeleteEndedStates(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`
		DELETE FROM tracking_states WHERE (SELECT ended_at FROM bookings WHERE id = booking_id) IS NOT NULL`).Error
}

func buildTracking(position *openapi.TimedPosition, route *route) openapi.Tracking {
	if route == nil {
		return openapi.Tracking{Position: position}
	}
	return openapi.Tracking{
		Position: position, EtaMinutes: &route.EtaMinutes, DistanceMeters: &route.DistanceMeters,
		Polyline: &route.Polyline, RouteUpdatedAt: &route.RouteUpdatedAt,
	}
}
