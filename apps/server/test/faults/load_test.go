//go:build faults

package faults

import (
	"context"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync"
	"time"

	"soako/dev/fakegateway"
	"soako/internal/bookings"
	"soako/internal/openapi"
	"soako/test/apitest"
)

const (
	customerCount   = 12
	driverCount     = 8
	maxActionCount  = 2000
	maxActionDelay  = 300 * time.Millisecond
	maxOpenBookings = 3
)

// The refusals that concurrent users cause for each other.
var (
	checkoutRefusals = []openapi.ErrorCode{
		openapi.ErrorCodeDriverUnavailable, openapi.ErrorCodeBalanceInsufficient,
		openapi.ErrorCodeUnpaidLimitReached, openapi.ErrorCodeRateLimited,
	}
	jobRefusals = []openapi.ErrorCode{openapi.ErrorCodeStatusTransitionInvalid, openapi.ErrorCodeNotFound, openapi.ErrorCodeDriverBusy}
)

// startLoad starts the customers and drivers. stopLoad lets each get the answer to its last request.
func (d *deployment) startLoad(random *rand.Rand) (stopLoad func()) {
	ctx, cancel := context.WithCancel(d.t.Context())
	var users sync.WaitGroup
	startUser := func(performAction func(*rand.Rand)) {
		userRandom := rand.New(rand.NewPCG(random.Uint64(), 0))
		users.Go(func() {
			for range maxActionCount {
				select {
				case <-ctx.Done():
					return
				case <-time.After(time.Duration(userRandom.Int64N(int64(maxActionDelay)))):
					performAction(userRandom)
				}
			}
		})
	}
	stopLoad = func() {
		cancel()
		users.Wait()
	}
	d.t.Cleanup(stopLoad)

	for range driverCount {
		startUser(d.createDriver(apitest.NearOsu).performDriverAction)
	}
	for range customerCount {
		customer := d.signUpCustomer(apitest.Osu)
		customer.topUp("100.00", apitest.SuffixSucceeds)
		startUser(customer.performCustomerAction)
	}
	return stopLoad
}

func (c *client) performCustomerAction(random *rand.Rand) {
	current := c.listCurrentBookings()
	switch percentile := random.IntN(100); {
	case percentile < 3:
		c.topUp("60.00", apitest.SuffixSucceeds, openapi.ErrorCodeRateLimited)
	case percentile < 25 && len(current) < maxOpenBookings:
		c.bookPickup(random)
	case len(current) == 0:
	case percentile < 30:
		c.changeBooking(chooseItem(random, current).ID, "/cancel", object{}, openapi.ErrorCodeCancellationNotAllowed)
	default:
		if booking := chooseItem(random, current); booking.Status != openapi.BookingStatusPending {
			c.sendMessage(booking.ID)
		}
	}
}

func (c *client) bookPickup(random *rand.Rand) {
	drivers, _ := callAPI[openapi.DriverOptionPage](c, http.MethodPost, "/drivers/search", c.buildBookingRequest())
	if len(drivers.Items) == 0 {
		return
	}
	c.checkOut(chooseItem(random, drivers.Items).ID, chooseItem(random, []object{
		payByWallet, payByWallet, apitest.PayByCash,
		c.payByMobileMoney(apitest.SuffixSucceeds), c.payByMobileMoney(fakegateway.SuffixFails),
	}), checkoutRefusals...)
}

func (c *client) performDriverAction(random *rand.Rand) {
	callAPI[any](c, http.MethodPost, "/driver/locations",
		object{"lat": c.location.Lat - random.Float64()/100, "lng": c.location.Lng, "at": time.Now()})
	jobs := c.listCurrentBookings()
	if len(jobs) == 0 {
		return
	}
	job := slices.MaxFunc(jobs, func(a, b openapi.Booking) int { return len(a.StatusHistory) - len(b.StatusHistory) })
	isOffer := job.Status == openapi.BookingStatusPending
	switch percentile := random.IntN(100); {
	case isOffer && percentile < 15:
		callAPI[any](c, http.MethodPost, apitest.BuildBookingPath(job.ID, "/decline"), nil, jobRefusals...)
	case !isOffer && percentile < 3:
		c.changeBooking(job.ID, "/abandon", object{"reason": "Flat tyre"}, jobRefusals...)
	case !isOffer && percentile < 30:
		c.sendMessage(job.ID)
	default:
		nextStage, _ := bookings.GetNextStage(job.Status)
		c.changeBooking(job.ID, "/status", object{"status": nextStage}, jobRefusals...)
	}
}

func chooseItem[T any](random *rand.Rand, items []T) T {
	return items[random.IntN(len(items))]
}
