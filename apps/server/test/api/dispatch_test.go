package api_test

import (
	"testing"
	"time"

	"github.com/lib/pq"
	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestDispatch_OffersBookingToChosenDriverWithDeadlines(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	offer := f.driver.GetBooking(f.id)

	assert.False(t, offer.IsOfferMoved)
	assert.Equal(t, new(apitest.StartTime.Add(3*time.Minute)), offer.OfferExpiresAt)
	assert.Equal(t, new(apitest.StartTime.Add(10*time.Minute)), offer.AcceptanceDeadline)
	assert.Equal(t, []string{"job_offered"}, f.listNotificationTypes(f.driver))
}

func TestDecline_MovesOfferToNearestAvailableDriverAtSamePrice(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	f.createDriverAt(5)
	f.createDriverAt(1, apitest.Object{"online": false})
	f.createDriverAt(1, apitest.Object{"services": pq.StringArray{"towing"}})
	nearest := f.createDriverAt(3)
	f.ExecuteSQL("UPDATE price_rules SET base_ghs = 99")

	f.driver.DeclineBooking(f.id).RequireSuccess()

	f.assertOfferedTo(nearest)
	assert.True(t, f.getBooking().IsOfferMoved)
	assert.Equal(t, "20.00", nearest.GetBooking(f.id).TotalGhs.String())
	assert.Equal(t, []string{"job_offered"}, f.listNotificationTypes(nearest))
}

func TestDecline_NeverReturnsOfferToDriverWhoHadIt(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	second := f.createDriverAt(3)
	f.driver.DeclineBooking(f.id).RequireSuccess()

	second.DeclineBooking(f.id).RequireSuccess()
	f.AdvanceClock(5 * time.Minute)

	assert.Nil(t, f.getBooking().DriverID)
	assert.Equal(t, openapi.BookingStatusPending, f.getBooking().Status)
}

func TestDecline_SearchRepeatsUntilDriverAppears(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	f.driver.DeclineBooking(f.id).RequireSuccess()
	f.AdvanceClock(time.Minute)
	lateDriver := f.createDriverAt(3)

	f.RunDueJobs()

	f.assertOfferedTo(lateDriver)
}

func TestDispatch_NeverOffersCustomerTheirOwnBooking(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.customer = f.createDriverAt(0)
	f.customer.FundWallet("100.00")
	f.id = f.customer.BookRubbish(f.driver).ID

	f.driver.DeclineBooking(f.id).RequireSuccess()

	assert.Nil(t, f.getBooking().DriverID)
}

func TestDispatch_MovesOfferAfterThreeUnansweredMinutes(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	second := f.createDriverAt(3)

	f.AdvanceClock(3*time.Minute - time.Second)
	f.assertOfferedTo(f.driver)
	f.AdvanceClock(time.Second)

	f.assertOfferedTo(second)
	assert.Equal(t, new(apitest.StartTime.Add(6*time.Minute)), f.getBooking().OfferExpiresAt)
}

func TestDispatch_TellsCustomerAndBothDriversWhenOfferMoves(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	sockets := []*apitest.Socket{f.customer.OpenSocket(), f.driver.OpenSocket(), f.createDriverAt(3).OpenSocket()}

	f.AdvanceClock(3 * time.Minute)

	for _, socket := range sockets {
		event := apitest.WaitForEvent[openapi.BookingStatusEvent](socket, "booking:status")
		assert.Equal(t, openapi.BookingStatusEvent{BookingID: f.id, Status: "pending"}, event)
	}
}

func TestDispatch_UnansweredOfferStaysOpenWithoutAnotherDriver(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	f.AdvanceClock(10*time.Minute - time.Second)

	offer := f.driver.GetBooking(f.id)
	assert.Equal(t, offer.AcceptanceDeadline, offer.OfferExpiresAt)
	f.driver.RequestStatus(f.id, "assigned").RequireSuccess()
}

func TestDispatch_MovesOfferOfSuspendedDriver(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	second := f.createDriverAt(3)
	f.setDriverColumn(f.driver, "verified", false)

	f.RunDueJobs()

	f.assertOfferedTo(second)
}

func scheduleAfter(duration time.Duration) apitest.Object {
	return apitest.Object{"scheduledFor": apitest.StartTime.Add(duration)}
}

func TestDispatch_ScheduledOfferMovesThreeMinutesAfterDispatchStart(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending", scheduleAfter(5*time.Hour))
	f.createDriverAt(2, apitest.Object{"online": false})

	f.AdvanceClock(4*time.Hour + 32*time.Minute)
	onlineDriver := f.createDriverAt(4)
	f.RunDueJobs()
	f.assertOfferedTo(f.driver)
	f.AdvanceClock(time.Minute)

	f.assertOfferedTo(onlineDriver)
}

func TestDecline_OffersScheduledBookingToOfflineDriverBeforeDispatchStart(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending", scheduleAfter(5*time.Hour))
	offlineDriver := f.createDriverAt(2, apitest.Object{"online": false})

	f.driver.DeclineBooking(f.id).RequireSuccess()

	f.assertOfferedTo(offlineDriver)
}

func TestDecline_SearchRepeatsBeforeDispatchStart(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending", scheduleAfter(5*time.Hour))
	f.driver.DeclineBooking(f.id).RequireSuccess()
	lateDriver := f.createDriverAt(2)

	f.AdvanceClock(5 * time.Minute)

	f.assertOfferedTo(lateDriver)
}
