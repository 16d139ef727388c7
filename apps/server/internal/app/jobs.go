package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strconv"
	"time"

	"github.com/robfig/cron/v3"
)

const jobTimeout = 5 * time.Minute

// job queries PostgreSQL for due rows and handles them. Every replica runs every job.
type job struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// RunDueJobs runs every job once, in order.
func (a *App) RunDueJobs(ctx context.Context) error {
	var errs []error
	for _, job := range a.listJobs() {
		if err := job.run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("job %s: %w", job.name, err))
		}
	}
	return errors.Join(errs...)
}

// runScheduler repeats each job at its interval until ctx is cancelled, then waits for the running ones.
func (a *App) runScheduler(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	// In the other order, one panic would stop a job for good.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range a.listJobs() {
		scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() { a.runJob(ctx, job) }))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func (a *App) runJob(ctx context.Context, job job) {
	jobContext, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	startTime := time.Now()
	err := job.run(jobContext)
	a.metrics.jobDuration.WithLabelValues(job.name, strconv.FormatBool(err != nil)).Observe(time.Since(startTime).Seconds())
	if err != nil && ctx.Err() == nil {
		a.logger.Error("job failed", "job", job.name, "error", err)
	}
}
