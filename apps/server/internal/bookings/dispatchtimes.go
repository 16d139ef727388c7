package bookings

import "time"

const (
	dispatchLeadTime         = 30 * time.Minute
	acceptanceTimeout        = 10 * time.Minute
	offerTimeout             = 3 * time.Minute
	subscriptionOfferTimeout = 2 * time.Hour
	// Once dispatch has started, the search repeats on every run of the dispatch job instead.
	earlySearchInterval = 5 * time.Minute
)

// getDispatchStart returns when the acceptance timeout starts to count.
func (b Booking) getDispatchStart() time.Time {
	if b.ScheduledFor == nil {
		return b.CreatedAt
	}
	return getLaterTime(b.CreatedAt, b.ScheduledFor.Add(-dispatchLeadTime))
}

func (b Booking) getAcceptanceDeadline() time.Time {
	return b.getDispatchStart().Add(acceptanceTimeout)
}

func (b Booking) isPastAcceptanceDeadline(now time.Time) bool {
	return !now.Before(b.getAcceptanceDeadline())
}

// getOfferExpiry returns when the current offer may move to another driver.
func (b Booking) getOfferExpiry() time.Time {
	dispatchStart := b.getDispatchStart()
	expiry := getLaterTime(b.OfferedAt, dispatchStart).Add(offerTimeout)
	if earlyExpiry := b.OfferedAt.Add(subscriptionOfferTimeout); b.SubscriptionID != nil && earlyExpiry.Before(dispatchStart) {
		expiry = earlyExpiry
	}
	return getEarlierTime(expiry, b.getAcceptanceDeadline())
}

func (b Booking) hasUnexpiredOffer(now time.Time) bool {
	return b.DriverID != nil && now.Before(b.getOfferExpiry())
}

// getNextDispatchTime returns when the dispatch job must next examine a pending booking.
func (b Booking) getNextDispatchTime(now time.Time) time.Time {
	if b.hasUnexpiredOffer(now) {
		return b.getOfferExpiry()
	}
	return getEarlierTime(now.Add(earlySearchInterval), b.getDispatchStart())
}

func getEarlierTime(a, b time.Time) time.Time {
	if a.Before(b) {
		return a
	}
	return b
}

func getLaterTime(a, b time.Time) time.Time {
	if a.After(b) {
		return a
	}
	return b
}
