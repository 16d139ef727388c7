// Package simulator plays drivers in Accra, Tema and Kumasi, so one person can try a booking from start to finish.
// It calls the same service methods as the API and derives each step from the booking, so it survives a restart.
package simulator

import (
	"context"
	_ "embed"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"soako/internal/geo"
	"soako/internal/httpapi"
	"soako/internal/openapi"
)

// StepInterval is how often each driver acts.
const StepInterval = 2 * time.Second

const (
	idlePositionInterval = time.Minute
	emailPattern         = "%@simulator.example"
)

//go:embed fleet.sql
var fleetSQL string

// Simulator acts for the simulated drivers.
type Simulator struct {
	services *httpapi.Handlers
}

// driver is a simulated driver. Each job starts at Base, and the driver reappears there afterwards,
// so no city runs out of drivers.
type driver struct {
	ID         uuid.UUID
	Base       geo.Point `gorm:"embedded"`
	LocationAt *time.Time
	HasOpenJob bool
}

// New creates the simulated drivers unless they exist.
func New(ctx context.Context, services *httpapi.Handlers) (*Simulator, error) {
	db := services.DB.WithContext(ctx)
	var userCount int64
	err := db.Table("users").Where("email LIKE ?", emailPattern).Count(&userCount).Error
	if err == nil && userCount == 0 {
		err = db.Exec(fleetSQL).Error
	}
	return &Simulator{services: services}, err
}

// Start runs a new Simulator in the background. stop waits for its last step.
func Start(ctx context.Context, services *httpapi.Handlers, logger *slog.Logger) (stop func(), err error) {
	simulator, err := New(ctx, services)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(ctx)
	var group sync.WaitGroup
	group.Go(func() { simulator.repeatSteps(ctx, logger) })
	return func() { cancel(); group.Wait() }, nil
}

func (s *Simulator) repeatSteps(ctx context.Context, logger *slog.Logger) {
	ticker := time.NewTicker(StepInterval)
	defer ticker.Stop()
	for {
		if err := s.RunStep(ctx); err != nil && ctx.Err() == nil {
			logger.Warn("simulator step failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

// RunStep lets each driver do what is due at the clock's current time.
func (s *Simulator) RunStep(ctx context.Context) error {
	fleet, err := s.listDrivers(ctx)
	for _, driver := range fleet {
		err = errors.Join(err, s.stepDriver(ctx, driver))
	}
	return err
}

func (s *Simulator) listDrivers(ctx context.Context) (fleet []driver, err error) {
	err = s.services.DB.WithContext(ctx).Raw(`
		SELECT id, users.lat, users.lng, location_at,
			EXISTS (SELECT FROM bookings WHERE driver_id = user_id AND is_open) AS has_open_job
		FROM drivers JOIN users ON id = user_id WHERE verified AND email LIKE ?`, emailPattern).Find(&fleet).Error
	return fleet, err
}

func (s *Simulator) stepDriver(ctx context.Context, driver driver) error {
	var jobs openapi.BookingPage
	var err error
	if driver.HasOpenJob {
		params := openapi.ListBookingsParams{Scope: openapi.ListBookingsParamsScopeCurrent}
		jobs, err = s.services.Bookings.ListBookings(ctx, driver.ID, params)
	}
	isIdle := true
	for _, job := range jobs.Items {
		isIdle = isIdle && (job.Status == openapi.BookingStatusPending || job.Status == openapi.BookingStatusAssigned)
		err = errors.Join(err, s.answerMessages(ctx, driver, job), s.stepJob(ctx, driver, job))
	}
	if isIdle && (driver.LocationAt == nil || s.services.Clock.Since(*driver.LocationAt) >= idlePositionInterval) {
		err = errors.Join(err, s.reportPosition(ctx, driver, driver.Base))
	}
	return err
}

func (s *Simulator) reportPosition(ctx context.Context, driver driver, point geo.Point) error {
	position := openapi.TimedPosition{Lat: point.Lat, Lng: point.Lng, At: s.services.Clock.Now()}
	return s.services.Tracking.ReportLocation(ctx, driver.ID, position)
}
