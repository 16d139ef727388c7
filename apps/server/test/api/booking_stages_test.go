package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestStages_ReachCustomerAsEventsAndHistory(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	socket := f.customer.OpenSocket()
	expectedHistory := []openapi.StatusChange{{Status: "pending", At: apitest.StartTime}}

	for _, status := range allBookingStatuses[1:6] {
		f.Clock.Advance(time.Minute)
		f.driver.RequestStatus(f.id, status).RequireSuccess()

		assert.Equal(t, status, apitest.WaitForEvent[openapi.BookingStatusEvent](socket, "booking:status").Status)
		expectedHistory = append(expectedHistory, openapi.StatusChange{Status: status, At: f.Clock.Now()})
	}

	assert.Equal(t, expectedHistory, f.getBooking().StatusHistory)
}

func TestStages_ReplayedRequestsNotifyOnce(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	for index := 1; index <= 5; index++ {
		f.moveToStatus(allBookingStatuses[index])
		for _, replayedStatus := range allBookingStatuses[1 : index+1] {
			f.driver.RequestStatus(f.id, replayedStatus)
		}
	}

	assert.Equal(t, []string{"driver_assigned", "driver_arrived", "booking_completed"}, f.listNotificationTypes(f.customer))
}

func TestAccept_IsRefusedForSuspendedDriver(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	f.setDriverColumn(f.driver, "verified", false)

	f.driver.RequestStatus(f.id, "assigned").RequireError(openapi.ErrorCodeDriverNotVerified)
}

func TestAccept_StacksRubbishJobs(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")
	second := f.customer.BookRubbish(f.driver)

	f.driver.RequestStatus(second.ID, "assigned").RequireSuccess()
}

func (f bookingFixture) bookSewage(overrides ...apitest.Object) uuid.UUID {
	f.t.Helper()
	f.customer.FundWallet("600.00")
	sewage := apitest.Object{"service": "sewage", "details": apitest.Object{"tankSize": "small"}}
	return f.customer.BookRubbish(f.driver, apitest.Merge(sewage, overrides...)).ID
}

func TestAccept_RefusesOtherServiceWithinSixtyMinutesOfHeldJob(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned", scheduleAfter(4*time.Hour))

	for _, offset := range []time.Duration{3 * time.Hour, 5 * time.Hour} {
		f.driver.RequestStatus(f.bookSewage(scheduleAfter(offset)), "assigned").RequireError(openapi.ErrorCodeScheduleConflict)
	}
	f.driver.RequestStatus(f.bookSewage(scheduleAfter(5*time.Hour+time.Minute)), "assigned").RequireSuccess()
}

func TestAccept_OfTwoConflictingOffersAtOnceTakesOne(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	firstID, secondID := f.bookSewage(), f.bookSewage()
	statuses := make([]int, 2)

	runConcurrently(
		func() { statuses[0] = f.driver.RequestStatus(firstID, "assigned").Status },
		func() { statuses[1] = f.driver.RequestStatus(secondID, "assigned").Status },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
}

func TestEnRoute_IsRefusedDuringAnotherLiveJob(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")
	f.driver.AdvanceBooking(f.customer.BookRubbish(f.driver).ID, "arrived")

	f.driver.RequestStatus(f.id, "en_route").RequireError(openapi.ErrorCodeDriverBusy)
}

func TestEnRoute_IsAllowedFromTwoHoursBeforeScheduledTime(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned", scheduleAfter(5*time.Hour))

	f.AdvanceClock(3*time.Hour - time.Second)
	f.driver.RequestStatus(f.id, "en_route").RequireError(openapi.ErrorCodeStartTooEarly)
	f.AdvanceClock(time.Second)

	f.driver.RequestStatus(f.id, "en_route").RequireSuccess()
}

func TestComplete_ContactlessJobRequiresProofPhoto(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "in_progress", apitest.Object{"service": "contactless"})

	f.driver.RequestStatus(f.id, "completed").RequireError(openapi.ErrorCodeProofPhotoRequired)
}

func TestComplete_ShowsFirstProofPhotoToCustomer(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "in_progress")
	photoURL := f.driver.UploadPhoto()

	f.driver.RequestStatus(f.id, "completed", apitest.Object{"proofPhotoUrl": photoURL}).RequireSuccess()
	f.driver.RequestStatus(f.id, "completed", apitest.Object{"proofPhotoUrl": f.driver.UploadPhoto()}).RequireSuccess()

	assert.Equal(t, &photoURL, f.getBooking().ProofPhotoURL)
}

func TestComplete_RefusesPhotoOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "in_progress")

	response := f.driver.RequestStatus(f.id, "completed", apitest.Object{"proofPhotoUrl": f.customer.UploadPhoto()})

	response.RequireError(openapi.ErrorCodeInvalidRequest)
}
