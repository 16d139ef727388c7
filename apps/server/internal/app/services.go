package app

import (
	"context"
	"time"

	"soako/internal/accounts"
	"soako/internal/httpapi"
	"soako/internal/ratelimit"
)

// buildServices constructs each service after the ones it uses, and lists the periodic jobs.
func (a *App) buildServices(_ context.Context, dependencies Dependencies) error {
	db, clock := a.db, dependencies.Clock
	limiter := &ratelimit.SharedLimiter{DB: db, Clock: clock}
	s := &httpapi.Handlers{Config: a.settings, DB: db, Clock: clock}
	a.Services = s

	s.Accounts = &accounts.Service{
		DB: db, Clock: clock, Limiter: limiter,
		SessionSecret: []byte(a.settings.SessionSecret), PasswordHashCost: a.settings.PasswordHashCost,
	}

	a.jobs = []job{
		{"delete_expired_sessions", time.Hour, s.Accounts.DeleteExpiredSessions},
		{"delete_ended_rate_limit_windows", time.Hour, limiter.DeleteEndedWindows},
	}
	return nil
}
