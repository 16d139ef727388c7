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

// Job queries PostgreSQL for due rows and handles them. Every replica runs every job.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// RunDueJobs runs every job once, in order.
func (a *App) RunDueJobs(ctx context.Context) error {
	var errs []error
	for _, job := range a.ListJobs() {
		if err := job.Run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("job %s: %w", job.Name, err))
		}
	}
	return errors.Join(errs...)
}

// runScheduler repeats each job at its interval until ctx is cancelled, then waits for the running ones.
func (a *App) runScheduler(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(a.logger.Handler(), slog.LevelError))
	// In the other order, one panic would stop a job for good.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range a.ListJobs() {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() { a.runJob(ctx, job) }))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func (a *App) runJob(ctx context.Context, job Job) {
	jobContext, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	startTime := time.Now()
	err := job.Run(jobContext)
	a.metrics.jobDuration.WithLabelValues(job.Name, strconv.FormatBool(err != nil)).Observe(time.Since(startTime).Seconds())
	if err != nil && ctx.Err() == nil {
		a.logger.Error("job failed", "job", job.Name, "error", err)
	}
}
