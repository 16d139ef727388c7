// Package apitest runs the whole server on its own database, with a fake clock and the dev stand-ins.
package apitest

import (
	"io"
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"soako/dev/fakegateway"
	"soako/dev/fakemail"
	"soako/dev/fakepush"
	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/database/databasetest"
)

// StartTime is where the fake clock starts: a Monday at 09:00 in Accra.
var StartTime = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

// Option changes the settings or dependencies of a Server before it starts.
type Option func(*config.Config, *app.Dependencies)

// Server is a running replica. Its jobs run only when a test calls RunDueJobs or AdvanceClock.
type Server struct {
	URL     string
	App     *app.App
	DB      *gorm.DB
	Clock   *clockwork.FakeClock
	Log     *LogBuffer
	Mail    *fakemail.Sender
	Push    *fakepush.Sender
	Gateway *fakegateway.Gateway

	t            testing.TB
	settings     config.Config
	dependencies app.Dependencies
}

// StartServer starts a server on an empty database and stops it when the test ends.
func StartServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	database := databasetest.Create(t)
	settings, err := config.Parse(map[string]string{
		"DATABASE_URL":           database.URL,
		"SESSION_SECRET":         "a session secret that only tests use",
		"PAYMENT_WEBHOOK_SECRET": webhookSecret,
		"PASSWORD_HASH_COST":     "4",
		"REQUESTS_PER_SECOND":    "100000",
		"MEDIA_DIRECTORY":        t.TempDir() + "/media",
	})
	require.NoError(t, err)
	settings.Database = database

	server := Server{t: t, settings: settings, Clock: clockwork.NewFakeClockAt(StartTime), Log: &LogBuffer{}}
	server.Mail = &fakemail.Sender{Output: io.Discard}
	server.Push = &fakepush.Sender{}
	server.Gateway = fakegateway.New(server.Clock)
	server.dependencies = app.Dependencies{
		PaymentGateway: server.Gateway,
		PushSender:     server.Push,
		MailSender:     server.Mail,
		Clock:          server.Clock,
		Logger:         slog.New(slog.NewJSONHandler(server.Log, nil)),
	}
	for _, option := range options {
		option(&server.settings, &server.dependencies)
	}
	return server.StartReplica()
}

// StartReplica starts another instance with the same database, clock and stand-ins.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	application, err := app.New(s.t.Context(), s.settings, s.dependencies)
	require.NoError(s.t, err)
	s.Gateway.RegisterRoutes(application.Router)
	httpServer := httptest.NewServer(application.Router)
	s.t.Cleanup(func() {
		httpServer.Close()
		require.NoError(s.t, application.Close())
	})

	replica := *s
	replica.URL, replica.App, replica.DB = httpServer.URL, application, application.Services.DB
	return &replica
}

// RunDueJobs runs every periodic job once.
func (s *Server) RunDueJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.RunDueJobs(s.t.Context()))
}

// AdvanceClock moves the fake clock forward and runs the jobs that are then due.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.Clock.Advance(duration)
	s.RunDueJobs()
}

// ExecuteSQL runs a statement as operations staff would.
func (s *Server) ExecuteSQL(statement string, args ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(statement, args...).Error)
}

// QueryValue returns the result of a query for one value, one column or one row.
func QueryValue[T any](s *Server, query string, args ...any) T {
	s.t.Helper()
	var value T
	require.NoError(s.t, s.DB.Raw(query, args...).Scan(&value).Error)
	return value
}
