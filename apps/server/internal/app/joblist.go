package app

import (
	"context"
	"time"
)

// ListJobs returns the periodic jobs. RunDueJobs keeps this order, so the ones that cause alerts come before the push.
func (a *App) ListJobs() []Job {
	s := a.Services
	runDueSubscriptions := func(ctx context.Context) error { return s.Subscriptions.RunDueSubscriptions(ctx, s.Clock.Now()) }
	return []Job{
		{"run_due_subscriptions", 5 * time.Second, runDueSubscriptions},
		{"poll_open_payments", time.Second, s.Checkout.PollOpenPayments},
		{"expire_payments", time.Second, s.Checkout.ExpirePayments},
		{"poll_abandoned_payments", 5 * time.Second, s.Checkout.PollAbandonedPayments},
		{"apply_problem_resolutions", 5 * time.Second, s.ProblemReports.ApplyResolutions},
		{"end_stranded_bookings", 5 * time.Second, s.Bookings.EndStrandedBookings},
		{"dispatch_due_bookings", 2 * time.Second, s.Bookings.DispatchDueBookings},
		{"refresh_address_index", 10 * time.Second, s.Geocoding.Refresh},
		{"refresh_road_graph", 10 * time.Second, s.Routing.Refresh},
		{"delete_ended_tracking_states", time.Minute, s.Tracking.DeleteEndedStates},
		{"send_due_chat_alerts", time.Second, s.Chat.SendDueAlerts},
		{"send_due_pushes", time.Second, s.Notifications.SendDuePushes},
		{"close_revoked_sockets", 30 * time.Second, s.Broker.CloseRevokedSockets},
		{"discard_unattached_photos", time.Hour, s.PhotoAccess.DiscardUnattachedPhotos},
		{"delete_discarded_photos", time.Minute, s.Media.DeleteDiscardedPhotos},
		{"delete_expired_idempotency_keys", time.Hour, s.Checkout.DeleteExpiredIdempotencyKeys},
		{"delete_expired_sessions", time.Hour, s.Accounts.DeleteExpiredSessions},
		{"delete_ended_rate_limit_windows", time.Hour, s.Accounts.Limiter.DeleteEndedWindows},
	}
}
