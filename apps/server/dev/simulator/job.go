package simulator

import (
	"bytes"
	"context"
	"time"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/geo"
	"soako/internal/openapi"
)

const scheduledStartLeadTime = 5 * time.Minute

// stageDurations say how long a driver stays in each status. A route of any length takes its stage's duration.
var stageDurations = map[openapi.BookingStatus]time.Duration{
	openapi.BookingStatusPending:    6 * time.Second,
	openapi.BookingStatusAssigned:   10 * time.Second,
	openapi.BookingStatusEnRoute:    50 * time.Second,
	openapi.BookingStatusArrived:    10 * time.Second,
	openapi.BookingStatusInProgress: 24 * time.Second,
}

func (s *Simulator) stepJob(ctx context.Context, driver driver, job openapi.Booking) error {
	stageStart := job.StatusHistory[len(job.StatusHistory)-1].At
	if job.Status == openapi.BookingStatusAssigned && job.ScheduledFor != nil {
		stageStart = job.ScheduledFor.Add(-scheduledStartLeadTime)
	}
	progress := s.services.Clock.Since(stageStart).Seconds() / stageDurations[job.Status].Seconds()
	if err := s.followRoute(ctx, driver, job, min(progress, 1)); err != nil || progress < 1 {
		return err
	}

	err := s.advanceJob(ctx, driver, job)
	switch {
	case apperror.HasCode(err, openapi.ErrorCodeScheduleConflict):
		return s.services.Bookings.DeclineBooking(ctx, driver.ID, job.ID)
	case apperror.HasCode(err, openapi.ErrorCodeDriverBusy):
		// A stacked job starts when the current one ends.
		return nil
	}
	return err
}

// followRoute reports the position at the given fraction of the current stage's route, if the stage has one.
func (s *Simulator) followRoute(ctx context.Context, driver driver, job openapi.Booking, fraction float64) error {
	from, to := driver.Base, geo.Point{Lat: job.Location.Lat, Lng: job.Location.Lng}
	if job.Status == openapi.BookingStatusInProgress && job.DropLat != nil {
		from, to = to, geo.Point{Lat: *job.DropLat, Lng: *job.DropLng}
	} else if job.Status != openapi.BookingStatusEnRoute {
		return nil
	}
	var line orb.LineString
	for _, point := range s.services.Routing.FindRoute(from, to).Points {
		line = append(line, orb.Point{point.Lng, point.Lat})
	}
	point, _ := orbgeo.PointAtDistanceAlongLine(line, fraction*orbgeo.LengthHaversine(line))
	return s.reportPosition(ctx, driver, geo.Point{Lat: point.Lat(), Lng: point.Lon()})
}

func (s *Simulator) advanceJob(ctx context.Context, driver driver, job openapi.Booking) error {
	nextStage, _ := bookings.GetNextStage(job.Status)
	request := openapi.StatusRequest{Status: nextStage}
	if nextStage == openapi.BookingStatusCompleted && job.Service == openapi.ServiceContactless {
		photo, err := drawProofPhoto()
		if err != nil {
			return err
		}
		url, err := s.services.Media.StorePhoto(ctx, driver.ID, bytes.NewReader(photo))
		if err != nil {
			return err
		}
		request.ProofPhotoURL = &url
	}
	if _, err := s.services.Bookings.AdvanceBooking(ctx, driver.ID, job.ID, request); err != nil {
		return err
	}
	if nextStage == openapi.BookingStatusCompleted {
		return s.reportPosition(ctx, driver, driver.Base)
	}
	return nil
}
