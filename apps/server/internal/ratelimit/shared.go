// Package ratelimit counts attempts, in PostgreSQL where a limit must hold across replicas and in memory otherwise.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"math"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// Limit allows MaxCount attempts per subject in a window that starts with the first attempt.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// SharedLimiter enforces limits across replicas. If DB is a transaction, a rollback takes the attempt back.
type SharedLimiter struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// CountAttempt records an attempt by subject and returns a rate_limited error past the limit.
func (l *SharedLimiter) CountAttempt(ctx context.Context, limit Limit, subject string) error {
	now := l.Clock.Now()
	var window struct {
		AttemptCount int
		EndsAt       time.Time
	}
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO rate_limit_windows AS w (key, attempt_count, ends_at) VALUES (@key, 1, @endsAt)
		ON CONFLICT (key) DO UPDATE SET
			attempt_count = CASE WHEN w.ends_at <= @now THEN 1 ELSE w.attempt_count + 1 END,
			ends_at = CASE WHEN w.ends_at <= @now THEN excluded.ends_at ELSE w.ends_at END
		RETURNING attempt_count, ends_at`,
		map[string]any{"key": hashKey(limit, subject), "now": now, "endsAt": now.Add(limit.Window)}).Scan(&window).Error
	if err != nil {
		return err
	}
	if window.AttemptCount > limit.MaxCount {
		return newRateLimitedError(limit.Name, window.EndsAt.Sub(now))
	}
	return nil
}

// UncountAttempt takes back an attempt that succeeded. Counting first keeps concurrent guesses within the limit.
func (l *SharedLimiter) UncountAttempt(ctx context.Context, limit Limit, subject string) error {
	return l.DB.WithContext(ctx).Exec(
		`UPDATE rate_limit_windows SET attempt_count = attempt_count - 1 WHERE key = ?`, hashKey(limit, subject)).Error
}

// DeleteEndedWindows removes the counters that no longer limit anything.
func (l *SharedLimiter) DeleteEndedWindows(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec(`DELETE FROM rate_limit_windows WHERE ends_at <= ?`, l.Clock.Now()).Error
}

func hashKey(limit Limit, subject string) string {
	sum := sha256.Sum256([]byte(limit.Name + "\n" + subject))
	return hex.EncodeToString(sum[:])
}

func newRateLimitedError(limitName string, retryAfter time.Duration) error {
	seconds := int(math.Ceil(retryAfter.Seconds()))
	return apperror.New(openapi.ErrorCodeRateLimited, "the limit on %s is exceeded; retry in %d s", limitName, seconds).
		WithDetails(openapi.ErrorDetails{RetryAfterSeconds: &seconds})
}
