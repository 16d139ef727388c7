package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// The fake clock starts on Monday 11 January at 09:00.
func buildJanuaryTime(day, hour int) time.Time {
	return time.Date(2027, time.January, day, hour, 0, 0, 0, time.UTC)
}

func startServerWithFundedCustomer(t *testing.T) (*apitest.Server, *apitest.Client) {
	server := apitest.StartServer(t)
	server.InsertPrices()
	customer := server.SignUpCustomer()
	customer.FundWallet("100.00")
	return server, customer
}

func TestCreateSubscription_ListsNextDatesAtTheDefaultTime(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)

	subscription := customer.CreateSubscription(apitest.Object{"frequency": "fortnightly"})

	expectedDates := []time.Time{buildJanuaryTime(14, 7), buildJanuaryTime(28, 7), buildJanuaryTime(42, 7), buildJanuaryTime(56, 7)}
	assert.Equal(t, expectedDates, subscription.NextDates)
}

func TestCreateSubscription_StartsTodayOnlyIfAtLeast60MinutesAhead(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)

	inOneHour := customer.CreateSubscription(apitest.Object{"weekday": 1, "timeOfDay": "10:00"})
	inHalfAnHour := customer.CreateSubscription(apitest.Object{"weekday": 1, "timeOfDay": "09:30"})

	assert.Equal(t, 11, inOneHour.NextRunAt.Day())
	assert.Equal(t, 18, inHalfAnHour.NextRunAt.Day())
}

func TestCreateSubscription_AcceptsSunday(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)

	assert.Equal(t, buildJanuaryTime(17, 7), customer.CreateSubscription(apitest.Object{"weekday": 0}).NextRunAt)
}

func TestCreateSubscription_RefusesTimeOutsideSchedulingHours(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)

	response := customer.Post("/subscriptions", customer.BuildSubscriptionInput(apitest.Object{"timeOfDay": "05:30"}))

	response.RequireError(openapi.ErrorCodeScheduleOutsideHours)
}

func TestCreateSubscription_RefusesAnotherUsersPlace(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)

	customer.Post("/subscriptions", server.SignUpCustomer().BuildSubscriptionInput()).RequireError(openapi.ErrorCodeNotFound)
}

func TestSkipPickup_SkipsOneOccurrenceWhenRepeated(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	request := apitest.Object{"nextRunAt": subscription.NextRunAt}

	customer.ChangeSubscription(subscription, "skip", request)
	skipped := customer.ChangeSubscription(subscription, "skip", request)

	assert.Equal(t, buildJanuaryTime(21, 7), skipped.NextRunAt)
}

func TestResumeSubscription_ContinuesFromTheNextFutureOccurrence(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	customer.ChangeSubscription(subscription, "pause", nil)
	server.AdvanceClock(14 * 24 * time.Hour)

	resumed := customer.ChangeSubscription(subscription, "resume", nil)

	assert.Equal(t, buildJanuaryTime(28, 7), resumed.NextRunAt)
}

func TestResumeSubscription_RefusesCancelledSubscription(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)
	subscription := customer.ChangeSubscription(customer.CreateSubscription(), "cancel", nil)

	response := customer.Post("/subscriptions/"+subscription.ID.String()+"/resume", nil)

	response.RequireError(openapi.ErrorCodeSubscriptionCancelled)
}

func TestPauseSubscription_NamesTheAlreadyGeneratedBooking(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	paused := customer.ChangeSubscription(subscription, "pause", nil)

	assert.Equal(t, openapi.BookingStatusPending, customer.GetBooking(paused.UpcomingPickup.BookingID).Status)
}

func TestDeletePlace_IsRefusedUntilItsSubscriptionIsCancelled(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	placePath := "/places/" + subscription.PlaceID.String()
	customer.Delete(placePath).RequireError(openapi.ErrorCodePlaceInUse)

	customer.ChangeSubscription(subscription, "cancel", nil)

	customer.Delete(placePath).RequireSuccess()
}

func TestCreateSubscription_ChargesOnceForARepeatedRequest(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	input := customer.BuildSubscriptionInput(apitest.Object{"weekday": 2})
	first := apitest.Decode[openapi.Subscription](customer.Post("/subscriptions", input))
	server.RunDueJobs()

	repeated := apitest.Decode[openapi.Subscription](customer.Post("/subscriptions", input))
	server.RunDueJobs()

	assert.Equal(t, first.ID, repeated.ID)
	assert.Equal(t, "80.00", customer.GetBalance())
}

func TestCreateSubscription_RefusesThe21st(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)
	for range 20 {
		customer.CreateSubscription()
	}

	customer.Post("/subscriptions", customer.BuildSubscriptionInput()).RequireError(openapi.ErrorCodeSubscriptionLimitReached)
}

// Generation locks the subscription and then the user, so a deletion that waited here could deadlock with it.
func TestDeletePlace_IsRefusedWithoutWaitingForItsLockedSubscription(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	generation := server.DB.Begin()
	defer generation.Rollback()
	require.NoError(t, generation.Exec("SELECT FROM subscriptions FOR NO KEY UPDATE").Error)

	customer.Delete("/places/" + subscription.PlaceID.String()).RequireError(openapi.ErrorCodePlaceInUse)
}
