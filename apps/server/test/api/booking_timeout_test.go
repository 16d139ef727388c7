package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestAcceptanceTimeout_CancelsWithRefundAndNotifiesCustomer(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	f.AdvanceClock(10 * time.Minute)

	f.assertEndedWithRefund("cancelled", "no_driver_accepted")
	assert.Equal(t, []string{"booking_cancelled", "refund_issued"}, f.listNotificationTypes(f.customer))
}

func TestAcceptanceTimeout_EndsTwentyMinutesBeforeScheduledTime(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending", scheduleAfter(5*time.Hour))

	f.AdvanceClock(4*time.Hour + 40*time.Minute - time.Second)
	f.assertOfferedTo(f.driver)
	f.AdvanceClock(time.Second)

	f.assertEndedWithRefund("cancelled", "no_driver_accepted")
}

// Scenario 2.
func TestCancelBooking_AtInstantOfTimeoutRefundsOnce(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending", apitest.Object{"details": apitest.Object{"size": "large"}})
	f.Clock.Advance(10 * time.Minute)
	cancel := func() { assert.Equal(t, http.StatusOK, f.customer.CancelBooking(f.id).Status) }

	runConcurrently(cancel, cancel, f.RunDueJobs, f.StartReplica().RunDueJobs)

	assert.Equal(t, []string{"45.00"}, f.listRefunds())
	assert.Equal(t, "100.00", f.customer.GetBalance())
}

// Scenario 9.
func TestAccept_RacingWithTimeoutGivesBothSidesOneOutcome(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	f.Clock.Advance(10*time.Minute - time.Millisecond)
	var response *apitest.Response

	runConcurrently(func() { response = f.driver.RequestStatus(f.id, "assigned") }, func() { f.AdvanceClock(time.Millisecond) })

	status := f.getBooking().Status
	assert.Equal(t, status, f.driver.GetBooking(f.id).Status)
	if response.Status == http.StatusOK {
		assert.Equal(t, openapi.BookingStatusAssigned, status)
		assert.Empty(t, f.listRefunds())
	} else {
		f.assertEndedWithRefund("cancelled", "no_driver_accepted")
	}
}

// Scenario 9.
func TestAccept_AtDeadlineLosesBeforeTimeoutJobRuns(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	f.Clock.Advance(10 * time.Minute)

	f.driver.RequestStatus(f.id, "assigned").RequireError(openapi.ErrorCodeStatusTransitionInvalid)

	f.assertEndedWithRefund("cancelled", "no_driver_accepted")
	assert.Equal(t, openapi.BookingStatusCancelled, f.driver.GetBooking(f.id).Status)
}

// Scenario 10.
func TestAcceptanceTimeout_IsAppliedByServerThatStartsAfterIt(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	f.AdvanceClock(9 * time.Minute)
	f.Clock.Advance(3 * time.Minute)

	f.StartReplica().RunDueJobs()

	f.assertEndedWithRefund("cancelled", "no_driver_accepted")
}

func TestStrandedJob_AssignedIsCancelledTwoHoursOverdue(t *testing.T) {
	t.Parallel()
	cases := map[time.Duration]apitest.Object{2 * time.Hour: {}, 7 * time.Hour: scheduleAfter(5 * time.Hour)}
	for timeout, overrides := range cases {
		f := startBookingFixture(t, "assigned", overrides)

		f.AdvanceClock(timeout - time.Second)
		assert.Equal(t, openapi.BookingStatusAssigned, f.getBooking().Status)
		f.AdvanceClock(time.Second)

		f.assertEndedWithRefund("cancelled", "driver_overdue")
	}
}

func TestStrandedJob_EnRouteFailsSixtyMinutesAfterLastPosition(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "en_route")
	f.AdvanceClock(30 * time.Minute)
	f.setDriverColumn(f.driver, "location_at", f.Clock.Now())

	f.AdvanceClock(time.Hour - time.Second)
	assert.Equal(t, openapi.BookingStatusEnRoute, f.getBooking().Status)
	f.AdvanceClock(time.Second)

	f.assertEndedWithRefund("failed", "driver_unresponsive")
	assert.Contains(t, f.listNotificationTypes(f.driver), "booking_failed")
}

func TestStrandedJob_PositionTimeoutStartsNoEarlierThanEnRoute(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")
	f.AdvanceClock(90 * time.Minute)
	f.moveToStatus("en_route")

	f.AdvanceClock(59 * time.Minute)

	assert.Equal(t, openapi.BookingStatusEnRoute, f.getBooking().Status)
}

func TestStrandedJob_EndsWhenDriverIsSuspended(t *testing.T) {
	t.Parallel()
	expectedStatuses := map[openapi.BookingStatus]openapi.BookingStatus{"assigned": "cancelled", "in_progress": "failed"}
	for status, expectedStatus := range expectedStatuses {
		f := startBookingFixture(t, status)
		f.setDriverColumn(f.driver, "verified", false)

		f.RunDueJobs()

		f.assertEndedWithRefund(expectedStatus, "driver_suspended")
	}
}
