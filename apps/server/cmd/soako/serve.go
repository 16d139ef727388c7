package main

import (
	"context"
	"errors"
	"log/slog"
	"os"

	"github.com/jonboulle/clockwork"

	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/mail"
	"soako/internal/payments"
)

func runServer(ctx context.Context, variables map[string]string) error {
	settings, err := config.Parse(variables)
	if err != nil {
		return err
	}
	dependencies := app.Dependencies{
		Clock:  clockwork.NewRealClock(),
		Logger: slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
	}
	if settings.SMTP.Host != "" {
		if dependencies.MailSender, err = mail.NewSMTPSender(settings.SMTP); err != nil {
			return err
		}
	}
	if gateway := settings.PaymentGateway; gateway.URL != "" {
		if dependencies.PaymentGateway, err = payments.NewHTTPGateway(gateway.URL, gateway.APIKey); err != nil {
			return err
		}
	}
	application, err := app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	return errors.Join(application.Run(ctx), application.Close())
}
