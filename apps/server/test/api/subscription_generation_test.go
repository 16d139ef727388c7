package api_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func listPickupTimes(server *apitest.Server) []time.Time {
	return apitest.QueryValue[[]time.Time](server, "SELECT scheduled_for FROM bookings ORDER BY scheduled_for")
}

func listPushTitles(server *apitest.Server, customer *apitest.Client) []string {
	server.RunDueJobs()
	var titles []string
	for _, push := range server.Push.ListPushes(customer.User.ID) {
		titles = append(titles, push.Title)
	}
	return titles
}

func TestRunDueSubscriptions_BooksAndChargesTheWallet24HoursAhead(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)

	server.GetSubscriptionScheduler().GenerateNextPickup(customer.CreateSubscription())

	assert.Equal(t, []time.Time{buildJanuaryTime(14, 7)}, listPickupTimes(server))
	assert.Equal(t, "80.00", customer.GetBalance())
}

func TestRunDueSubscriptions_BooksNothingEarlier(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()

	server.AdvanceClock(server.Clock.Until(subscription.NextRunAt) - 24*time.Hour - time.Second)

	assert.Empty(t, listPickupTimes(server))
}

func TestRunDueSubscriptions_OffersContactlessPickupToTheNearestDriver(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	server.CreateDriver(apitest.Object{"lat": apitest.Osu.Lat + 0.05})
	nearestDriver := server.CreateDriver()

	server.GetSubscriptionScheduler().GenerateNextPickup(customer.CreateSubscription(apitest.Object{"contactless": true}))

	offers := apitest.Decode[openapi.BookingPage](nearestDriver.Get("/bookings?scope=current")).Items
	require.Len(t, offers, 1)
	assert.Equal(t, openapi.ServiceContactless, offers[0].Service)
}

// Scenario 4.
func TestRunDueSubscriptions_ChargesOnceWhenRunConcurrentlyAndAfterRestart(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	server.Clock.Advance(server.Clock.Until(subscription.NextRunAt) - 24*time.Hour)

	var runs sync.WaitGroup
	for range 4 {
		runs.Go(server.GetSubscriptionScheduler().RunGeneration)
	}
	runs.Wait()
	server.StartReplica().GetSubscriptionScheduler().RunGeneration()

	assert.Len(t, listPickupTimes(server), 1)
	assert.Equal(t, "80.00", customer.GetBalance())
}

// Acceptance check 10.
func TestRunDueSubscriptions_PausesAndNotifiesOnShortBalance(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithFundedCustomer(t)
	customer := server.SignUpCustomer()

	server.GetSubscriptionScheduler().GenerateNextPickup(customer.CreateSubscription())

	assert.Equal(t, new(openapi.PauseReasonBalanceInsufficient), customer.ListSubscriptions()[0].PauseReason)
	assert.Equal(t, []string{"Subscription paused"}, listPushTitles(server, customer))
	assert.Empty(t, listPickupTimes(server))
}

func TestRunDueSubscriptions_BooksTheUnpaidPickupAfterTopUpAndResume(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithFundedCustomer(t)
	customer := server.SignUpCustomer()
	subscription := customer.CreateSubscription()
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)
	customer.FundWallet("20.00")
	customer.ChangeSubscription(subscription, "resume", nil)

	server.RunDueJobs()

	assert.Equal(t, []time.Time{subscription.NextRunAt}, listPickupTimes(server))
}

func TestRunDueSubscriptions_PausesWhenThePriceIsRemoved(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	server.ExecuteSQL("DELETE FROM price_rules")

	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	assert.Equal(t, new(openapi.PauseReasonServiceUnpriced), customer.ListSubscriptions()[0].PauseReason)
}

func TestRunDueSubscriptions_GeneratesNothingWhilePaused(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.ChangeSubscription(customer.CreateSubscription(), "pause", nil)

	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	assert.Empty(t, listPickupTimes(server))
}

func TestRunDueSubscriptions_CatchesUpWithoutChargingPassedPickups(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	customer.CreateSubscription()

	server.AdvanceClock(server.Clock.Until(buildJanuaryTime(28, 2)))

	assert.Equal(t, []time.Time{buildJanuaryTime(28, 7)}, listPickupTimes(server))
	assert.Equal(t, "80.00", customer.GetBalance())
}

func TestRunDueSubscriptions_WarnsOnce48HoursAheadOnlyIfTheBalanceIsShort(t *testing.T) {
	t.Parallel()
	server, fundedCustomer := startServerWithFundedCustomer(t)
	shortCustomer := server.SignUpCustomer()
	fundedCustomer.CreateSubscription()
	subscription := shortCustomer.CreateSubscription()

	server.AdvanceClock(server.Clock.Until(subscription.NextRunAt) - 48*time.Hour)

	assert.Equal(t, []string{"Top up for your next pickup"}, listPushTitles(server, shortCustomer))
	assert.Empty(t, listPushTitles(server, fundedCustomer))
}

func TestRunDueSubscriptions_WarnsWhenAnEarlierPickupWillUseTheBalance(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithFundedCustomer(t)
	customer := server.SignUpCustomer()
	customer.FundWallet("30.00")
	customer.CreateSubscription()
	laterSubscription := customer.CreateSubscription(apitest.Object{"timeOfDay": "10:00"})

	server.AdvanceClock(server.Clock.Until(laterSubscription.NextRunAt) - 48*time.Hour)

	assert.Equal(t, []string{"Top up for your next pickup"}, listPushTitles(server, customer))
}
