// Command dev runs the server for development: it creates and seeds the database and hands in stand-ins for
// the outside services. The production binary contains none of this.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"soako/dev/fakegateway"
	"soako/dev/fakemail"
	"soako/dev/fakepush"
	"soako/dev/maproads"
	"soako/dev/seed"
	"soako/dev/simulator"
	"soako/internal/app"
	"soako/internal/config"
)

var defaultVariables = map[string]string{
	"DATABASE_URL":   "postgres://localhost:5432/soako_dev",
	"SESSION_SECRET": "a session secret that only development uses",
	"CORS_ORIGINS":   "*",
	"LOG_LEVEL":      "warn",
	"SUPPORT_PHONE":  "+233302000000",
	"SUPPORT_EMAIL":  "support@soako.example",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "soako dev:", err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) (err error) {
	variables := maps.Clone(defaultVariables)
	maps.Copy(variables, env.ToMap(os.Environ()))
	settings, err := config.Parse(variables)
	if err != nil {
		return err
	}
	if err := createDatabase(ctx, settings.Database.URL); err != nil {
		return err
	}

	clock := newOffsetClock()
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	mailSender := &fakemail.Sender{Output: os.Stdout}
	gateway := fakegateway.New(clock)
	pushSender := &fakepush.Sender{}
	application, err := app.New(ctx, settings, app.Dependencies{
		Clock:          clock,
		Logger:         logger,
		MailSender:     mailSender,
		PushSender:     pushSender,
		PaymentGateway: gateway,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	if err := seed.InsertSampleData(ctx, application.Services.DB); err != nil {
		return err
	}
	if variables["DEV_SIMULATOR"] != "false" {
		stopSimulator, err := simulator.Start(ctx, application.Services, logger)
		if err != nil {
			return err
		}
		defer stopSimulator()
	}
	application.Router.GET("/dev/map/roads", maproads.NewHandler(application.Services.DB))
	testRoutes := application.Router.Group("/dev", requireLoopback)
	registerTestEndpoints(testRoutes, application, clock, mailSender)
	pushSender.RegisterRoutes(testRoutes)
	gateway.RegisterRoutes(application.Router)

	fmt.Printf("API: http://localhost:%d\nCustomer: %s\nDriver:   %s\nPassword: %s\n",
		settings.Port, seed.CustomerEmail, seed.DriverEmail, seed.Password)
	return application.Run(ctx)
}
