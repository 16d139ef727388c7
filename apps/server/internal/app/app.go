// Package app wires the services together and runs the HTTP server and the periodic jobs.
package app

import (
	"context"
	"errors"
	"log/slog"
	"slices"

	"github.com/gin-gonic/gin"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/config"
	"soako/internal/database"
	"soako/internal/httpapi"
	"soako/internal/mail"
	"soako/internal/notifications"
	"soako/internal/payments"
)

// Dependencies are the parts that differ between the production entry, the dev entry and tests.
type Dependencies struct {
	Clock  clockwork.Clock
	Logger *slog.Logger
	// The remaining ones are nil when the operator has not configured them.
	MailSender     mail.Sender
	PaymentGateway payments.PaymentGateway
	// With PUSH_RELAY_URL, New builds the relay client itself, because it reads device tokens from the database.
	PushSender notifications.PushSender
}

// App is one replica of the server.
type App struct {
	Services *httpapi.Handlers
	Router   *gin.Engine

	settings config.Config
	logger   *slog.Logger
	db       *gorm.DB
	metrics  metrics
	closers  []func() error
}

// New connects to the database, applies pending migrations and builds the services. The caller must Close it.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	db, err := database.OpenAndMigrate(ctx, settings.Database)
	if err != nil {
		return nil, err
	}
	app := &App{settings: settings, logger: dependencies.Logger, db: db}
	app.closers = append(app.closers, func() error { return database.Close(db) })

	if err := app.buildServices(ctx, dependencies); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if app.metrics, err = app.buildMetrics(); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	if app.Router, err = httpapi.NewRouter(app.Services, app.logger, app.metrics.requestDuration); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases what New acquired, in reverse order.
func (a *App) Close() error {
	var errs []error
	for _, closeResource := range slices.Backward(a.closers) {
		errs = append(errs, closeResource())
	}
	return errors.Join(errs...)
}
