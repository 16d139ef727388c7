package app

import (
	"context"
	"errors"

	"soako/internal/accountdeletion"
	"soako/internal/accounts"
	"soako/internal/bookings"
	"soako/internal/chat"
	"soako/internal/checkout"
	"soako/internal/drivers"
	"soako/internal/geocoding"
	"soako/internal/httpapi"
	"soako/internal/media"
	"soako/internal/notifications"
	"soako/internal/payments"
	"soako/internal/photoaccess"
	"soako/internal/places"
	"soako/internal/pricing"
	"soako/internal/problemreports"
	"soako/internal/ratelimit"
	"soako/internal/realtime"
	"soako/internal/reviews"
	"soako/internal/routing"
	"soako/internal/subscriptions"
	"soako/internal/tracking"
	"soako/internal/wallet"
)

// buildServices constructs each service after the ones it uses.
func (a *App) buildServices(ctx context.Context, dependencies Dependencies) error {
	db, clock := a.db, dependencies.Clock
	limiter := &ratelimit.SharedLimiter{DB: db, Clock: clock}
	s := &httpapi.Handlers{Config: a.settings, DB: db, Clock: clock}
	a.Services = s

	broker, err := realtime.StartBroker(ctx, db, a.settings.Database.URL, a.logger)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, broker.Close)
	s.Broker = broker
	s.Notifications = &notifications.Service{
		DB: db, Clock: clock, Logger: a.logger, Broker: broker, PushSender: dependencies.PushSender,
	}
	if relay := a.settings.PushRelay; relay.URL != "" {
		s.Notifications.PushSender = &notifications.RelayClient{DB: db, Clock: clock, URL: relay.URL, IOSTopic: relay.IOSTopic}
	}
	s.Accounts = &accounts.Service{
		DB: db, Clock: clock, Limiter: limiter, MailSender: dependencies.MailSender, Logger: a.logger, Broker: broker,
		SessionSecret: []byte(a.settings.SessionSecret), PasswordHashCost: a.settings.PasswordHashCost,
	}
	a.closers = append(a.closers, func() error { s.Accounts.WaitForPendingMail(); return nil })
	bucket, err := media.OpenBucket(ctx, a.settings.Media)
	if err != nil {
		return err
	}
	a.closers = append(a.closers, bucket.Close)
	s.Media = &media.Service{DB: db, Clock: clock, Limiter: limiter, Bucket: bucket}
	s.Places = &places.Service{DB: db, Clock: clock}
	s.Geocoding, s.Routing = geocoding.NewService(db), routing.NewService(db)
	// A replica that served before loading the map would price from estimates.
	if err := errors.Join(s.Geocoding.Refresh(ctx), s.Routing.Refresh(ctx)); err != nil {
		return err
	}
	s.Wallet = &wallet.Service{DB: db, Clock: clock}
	s.Pricing = &pricing.Service{DB: db, Clock: clock}
	s.Payments = &payments.Service{DB: db, Clock: clock, Wallet: s.Wallet, Broker: s.Broker}
	s.Drivers = &drivers.Service{DB: db, Clock: clock}
	s.Bookings = &bookings.Service{
		DB: db, Clock: clock, Drivers: s.Drivers, Payments: s.Payments, Notifications: s.Notifications, Broker: broker,
	}
	s.Checkout = &checkout.Service{
		DB: db, Clock: clock, Logger: a.logger,
		Gateway: dependencies.PaymentGateway, WebhookSecret: []byte(a.settings.PaymentGateway.WebhookSecret),
		Bookings: s.Bookings, Geocoding: s.Geocoding, Notifications: s.Notifications,
		Payments: s.Payments, Pricing: s.Pricing, Routing: s.Routing, Wallet: s.Wallet,
	}
	s.Chat = chat.NewService(db, clock, broker, s.Notifications)
	s.Tracking = &tracking.Service{
		DB: db, Clock: clock, Broker: broker, Notifications: s.Notifications, Drivers: s.Drivers, Routing: s.Routing,
	}
	s.Reviews = &reviews.Service{DB: db, Clock: clock}
	s.ProblemReports = &problemreports.Service{DB: db, Clock: clock, Bookings: s.Bookings, Notifications: s.Notifications}
	s.PhotoAccess = &photoaccess.Service{DB: db, Clock: clock, Media: s.Media}
	s.Subscriptions = &subscriptions.Service{
		DB: db, Clock: clock, Checkout: s.Checkout, Notifications: s.Notifications,
	}
	s.AccountDeletion = &accountdeletion.Service{DB: db, Logger: a.logger, Accounts: s.Accounts, Media: s.Media}
	return nil
}
