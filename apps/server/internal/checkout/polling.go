package checkout

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"soako/internal/payments"
)

const (
	openPollInterval = 2 * time.Second
	// After a timeout or cancellation, the interval is a tenth of the payment's age within these bounds.
	minLatePollInterval = 10 * time.Second
	maxLatePollInterval = time.Hour
	latePollPeriod      = 72 * time.Hour

	pollBatchSize      = 100
	maxConcurrentPolls = 25
)

// claimPollsSQL moves next_poll_at on before the gateway is called, so no lock is held during the call
// and no other replica repeats it.
const claimPollsSQL = `
	UPDATE payments SET next_poll_at = CASE
		WHEN status <> 'failed' THEN now + make_interval(secs => @openInterval)
		WHEN created_at > @oldestCreatedAt THEN now + least(make_interval(secs => @maxLateInterval),
			greatest(make_interval(secs => @minLateInterval), (now - created_at) / 10))
	END
	FROM (SELECT CAST(@now AS timestamptz) AS now) AS clock
	WHERE id = ANY (ARRAY(
		SELECT id FROM payments WHERE next_poll_at <= @now AND (status <> 'failed') = @isOpen
		ORDER BY next_poll_at LIMIT @batchSize FOR NO KEY UPDATE SKIP LOCKED))
	RETURNING id`

// PollOpenPayments asks the gateway about the payments that customers are waiting for.
func (s *Service) PollOpenPayments(ctx context.Context) error {
	return s.pollDuePayments(ctx, true)
}

// PollAbandonedPayments asks about timed-out and cancelled payments, whose money may still arrive.
// It is a job of its own, so that their backlog delays no customer who is waiting.
func (s *Service) PollAbandonedPayments(ctx context.Context) error {
	return s.pollDuePayments(ctx, false)
}

func (s *Service) pollDuePayments(ctx context.Context, isOpen bool) error {
	if s.Gateway == nil {
		return nil
	}
	now := s.Clock.Now()
	arguments := map[string]any{
		"now": now, "isOpen": isOpen, "batchSize": pollBatchSize, "oldestCreatedAt": now.Add(-latePollPeriod),
		"openInterval":    openPollInterval.Seconds(),
		"minLateInterval": minLatePollInterval.Seconds(), "maxLateInterval": maxLatePollInterval.Seconds(),
	}
	var errs []error
	for {
		var paymentIDs []uuid.UUID
		err := s.DB.WithContext(ctx).Raw(claimPollsSQL, arguments).Scan(&paymentIDs).Error
		errs = append(errs, err, s.pollPayments(ctx, paymentIDs))
		if len(paymentIDs) < pollBatchSize {
			return errors.Join(errs...)
		}
	}
}

func (s *Service) pollPayments(ctx context.Context, paymentIDs []uuid.UUID) error {
	var group errgroup.Group
	group.SetLimit(maxConcurrentPolls)
	for _, paymentID := range paymentIDs {
		group.Go(func() error { return s.pollPayment(ctx, paymentID) })
	}
	return group.Wait()
}

func (s *Service) pollPayment(ctx context.Context, paymentID uuid.UUID) error {
	charge := s.callGateway(ctx, paymentID, func(ctx context.Context) (payments.Charge, error) {
		return s.Gateway.GetChargeStatus(ctx, paymentID)
	})
	return s.settleForJob(ctx, paymentID, charge)
}

// ExpirePayments fails the payments that have waited too long. It never calls the gateway, which may be hanging.
func (s *Service) ExpirePayments(ctx context.Context) error {
	var paymentIDs []uuid.UUID
	errs := []error{s.DB.WithContext(ctx).Model(&payments.Payment{}).
		Where("expires_at <= ? AND status IN ('initiated', 'pending')", s.Clock.Now()).Pluck("id", &paymentIDs).Error}
	for _, paymentID := range paymentIDs {
		errs = append(errs, s.settleForJob(ctx, paymentID, nil))
	}
	return errors.Join(errs...)
}

// settleForJob names the payment in its error, since a job logs the errors of many together.
func (s *Service) settleForJob(ctx context.Context, paymentID uuid.UUID, charge *payments.Charge) error {
	if _, err := s.settlePayment(ctx, paymentID, charge); err != nil {
		return fmt.Errorf("payment %s: %w", paymentID, err)
	}
	return nil
}
