package ratelimit

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

const (
	maxSubjectCount = 100_000
	burstSeconds    = 10
)

// LocalLimiter limits a rate per subject within one replica. It allows bursts of ten seconds' worth.
type LocalLimiter struct {
	name      string
	perSecond int
	buckets   *lru.Cache[string, *rate.Limiter]
}

// NewLocalLimiter returns a limiter that is called name in its errors.
func NewLocalLimiter(name string, perSecond int) *LocalLimiter {
	buckets, _ := lru.New[string, *rate.Limiter](maxSubjectCount) // It fails only for a size below 1.
	return &LocalLimiter{name: name, perSecond: perSecond, buckets: buckets}
}

// CountAttempt records an attempt by subject and returns a rate_limited error past the limit.
func (l *LocalLimiter) CountAttempt(subject string) error {
	bucket, ok := l.buckets.Get(subject)
	if !ok {
		bucket = rate.NewLimiter(rate.Limit(l.perSecond), l.perSecond*burstSeconds)
		l.buckets.Add(subject, bucket)
	}
	if !bucket.Allow() {
		return newRateLimitedError(l.name, time.Second)
	}
	return nil
}
