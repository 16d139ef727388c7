package main

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// offsetClock ticks in real time, from wherever an end-to-end test has moved it.
type offsetClock struct {
	clockwork.Clock
	offsetNanoseconds atomic.Int64
}

func newOffsetClock() *offsetClock {
	return &offsetClock{Clock: clockwork.NewRealClock()}
}

func (c *offsetClock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offsetNanoseconds.Load()))
}

func (c *offsetClock) Since(instant time.Time) time.Duration { return c.Now().Sub(instant) }
func (c *offsetClock) Until(instant time.Time) time.Duration { return instant.Sub(c.Now()) }

func (c *offsetClock) setTime(instant time.Time) {
	c.offsetNanoseconds.Store(int64(time.Until(instant)))
}
