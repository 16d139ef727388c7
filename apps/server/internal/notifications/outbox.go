package notifications

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"soako/internal/openapi"
)

const (
	pushBatchSize = 50
	// sendTimeout covers all of one user's alerts in a batch.
	sendTimeout = 10 * time.Second
	// A claimed alert is due again after claimDuration, in case its replica crashed.
	claimDuration     = time.Minute
	initialRetryDelay = 5 * time.Second
	maxRetryDelay     = 5 * time.Minute
)

// PushSender sends an alert to a user's devices. After an error, the alert is retried.
type PushSender interface {
	Send(ctx context.Context, userID uuid.UUID, title, body string, data map[string]string) error
}

type queuedPush struct {
	Notification notification `gorm:"embedded"`
	AttemptCount int
}

// SendDuePushes sends the outbox's due alerts. No transaction is open while it waits for the sender.
func (s *Service) SendDuePushes(ctx context.Context) error {
	for s.IsPushEnabled() {
		batch, err := s.claimDuePushes(ctx)
		if err != nil {
			return err
		}
		pushesByUser := map[uuid.UUID][]queuedPush{}
		for _, push := range batch {
			pushesByUser[push.Notification.UserID] = append(pushesByUser[push.Notification.UserID], push)
		}
		var group errgroup.Group
		for userID, pushes := range pushesByUser {
			group.Go(func() error { return s.sendUserPushes(ctx, userID, pushes) })
		}
		if err := group.Wait(); err != nil || len(batch) < pushBatchSize {
			return err
		}
	}
	return nil
}

func (s *Service) claimDuePushes(ctx context.Context) ([]queuedPush, error) {
	now := s.Clock.Now()
	var batch []queuedPush
	err := s.DB.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT notification_id FROM push_outbox WHERE next_attempt_at <= ?
			ORDER BY next_attempt_at LIMIT ? FOR UPDATE SKIP LOCKED
		), claimed AS (
			UPDATE push_outbox SET attempt_count = attempt_count + 1, next_attempt_at = ?
			FROM due WHERE push_outbox.notification_id = due.notification_id
			RETURNING push_outbox.notification_id, attempt_count
		)
		SELECT notifications.*, attempt_count FROM claimed JOIN notifications ON id = notification_id ORDER BY sequence`,
		now, pushBatchSize, now.Add(claimDuration)).Scan(&batch).Error
	return batch, err
}

// sendUserPushes sends one alert at a time, so that they arrive in order.
func (s *Service) sendUserPushes(ctx context.Context, userID uuid.UUID, pushes []queuedPush) error {
	settings, err := s.GetSettings(ctx, userID)
	if err != nil {
		return err
	}
	sendContext, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	var errs []error
	for _, push := range pushes {
		var sendError error
		if alert := push.Notification; isPushAllowed(settings, alert.Type) && s.Clock.Since(alert.CreatedAt) < getLifetime(alert.Type) {
			sendError = s.PushSender.Send(sendContext, userID, alert.Title, alert.Body, alert.toPushData())
		}
		errs = append(errs, s.recordAttempt(ctx, push, sendError))
	}
	return errors.Join(errs...)
}

func (s *Service) recordAttempt(ctx context.Context, push queuedPush, sendError error) error {
	db, id := s.DB.WithContext(ctx), push.Notification.ID
	if sendError == nil {
		return db.Exec(`DELETE FROM push_outbox WHERE notification_id = ?`, id).Error
	}
	s.Logger.Warn("push failed", "notificationId", id, "attemptCount", push.AttemptCount, "error", sendError)
	return db.Exec(`UPDATE push_outbox SET next_attempt_at = ? WHERE notification_id = ?`,
		s.Clock.Now().Add(calculateRetryDelay(push.AttemptCount)), id).Error
}

func calculateRetryDelay(attemptCount int) time.Duration {
	const maxDoublingCount = 10
	return min(initialRetryDelay<<min(attemptCount-1, maxDoublingCount), maxRetryDelay)
}

// getLifetime returns how long an alert is worth pushing. Its inbox entry does not expire.
func getLifetime(notificationType openapi.NotificationType) time.Duration {
	switch notificationType {
	case openapi.NotificationTypeDriverNearby, openapi.NotificationTypeDriverArrived, openapi.NotificationTypeJobOffered:
		return 10 * time.Minute
	case openapi.NotificationTypeDriverAssigned, openapi.NotificationTypeMessageReceived:
		return time.Hour
	default:
		return 24 * time.Hour
	}
}

// toPushData holds what the app needs to open the right screen.
func (n notification) toPushData() map[string]string {
	data := map[string]string{"notificationId": n.ID.String(), "type": string(n.Type)}
	for key, id := range map[string]*uuid.UUID{
		"bookingId": n.BookingID, "paymentId": n.PaymentID, "subscriptionId": n.SubscriptionID,
	} {
		if id != nil {
			data[key] = id.String()
		}
	}
	return data
}
