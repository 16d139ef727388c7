package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func updateSubscription(customer *apitest.Client, subscription openapi.Subscription, overrides apitest.Object) openapi.Subscription {
	input := customer.BuildSubscriptionInput(apitest.Object{"frequency": subscription.Frequency}, overrides)
	return apitest.Decode[openapi.Subscription](customer.Put("/subscriptions/"+subscription.ID.String(), input))
}

func TestUpdateSubscription_DoesNotBookAGeneratedDayAgain(t *testing.T) {
	t.Parallel()
	server, customer := startSubscriber(t)
	subscription := customer.CreateSubscription()
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	updated := updateSubscription(customer, subscription, apitest.Object{"timeOfDay": "10:00"})

	assert.Equal(t, buildJanuaryTime(21, 10), updated.NextRunAt)
}

func TestUpdateSubscription_KeepsASkipWhenTheTimeChanges(t *testing.T) {
	t.Parallel()
	_, customer := startSubscriber(t)
	subscription := customer.CreateSubscription()
	customer.ChangeSubscription(subscription, "skip", apitest.Object{"nextRunAt": subscription.NextRunAt})

	updated := updateSubscription(customer, subscription, apitest.Object{"timeOfDay": "10:00"})

	assert.Equal(t, buildJanuaryTime(21, 10), updated.NextRunAt)
}

func TestUpdateSubscription_KeepsTheFortnightlyWeeksWhenTheTimeChanges(t *testing.T) {
	t.Parallel()
	server, customer := startSubscriber(t)
	subscription := customer.CreateSubscription(apitest.Object{"frequency": "fortnightly"})
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	updated := updateSubscription(customer, subscription, apitest.Object{"timeOfDay": "10:00"})

	assert.Equal(t, buildJanuaryTime(28, 10), updated.NextRunAt)
}

func TestUpdateSubscription_MovesATimeThatIsTooSoonToTheNextWeek(t *testing.T) {
	t.Parallel()
	_, customer := startSubscriber(t)
	subscription := customer.CreateSubscription(apitest.Object{"weekday": 1, "timeOfDay": "15:00"})

	updated := updateSubscription(customer, subscription, apitest.Object{"weekday": 1, "timeOfDay": "09:30"})

	assert.Equal(t, buildJanuaryTime(18, 9).Add(30*time.Minute), updated.NextRunAt)
}

func TestUpdateSubscription_BooksTheComingWeekWhenItBecomesWeekly(t *testing.T) {
	t.Parallel()
	server, customer := startSubscriber(t)
	subscription := customer.CreateSubscription(apitest.Object{"frequency": "fortnightly"})
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	updated := updateSubscription(customer, subscription, apitest.Object{"frequency": "weekly"})

	assert.Equal(t, buildJanuaryTime(21, 7), updated.NextRunAt)
}

func TestUpdateSubscription_StartsFromTheNextOccurrenceOfANewWeekday(t *testing.T) {
	t.Parallel()
	_, customer := startSubscriber(t)

	updated := updateSubscription(customer, customer.CreateSubscription(), apitest.Object{"weekday": 3})

	assert.Equal(t, buildJanuaryTime(13, 7), updated.NextRunAt)
}

func TestCreateSubscription_ChargesOnceForARepeatedRequest(t *testing.T) {
	t.Parallel()
	server, customer := startSubscriber(t)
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
	_, customer := startSubscriber(t)
	for range 20 {
		customer.CreateSubscription()
	}

	customer.Post("/subscriptions", customer.BuildSubscriptionInput()).RequireError(openapi.ErrorCodeSubscriptionLimitReached)
}

// Generation locks the subscription and then the user, so a deletion that waited here could deadlock with it.
func TestDeletePlace_IsRefusedWithoutWaitingForItsLockedSubscription(t *testing.T) {
	t.Parallel()
	server, customer := startSubscriber(t)
	subscription := customer.CreateSubscription()
	generation := server.DB.Begin()
	defer generation.Rollback()
	require.NoError(t, generation.Exec("SELECT FROM subscriptions FOR NO KEY UPDATE").Error)

	customer.Delete("/places/" + subscription.PlaceID.String()).RequireError(openapi.ErrorCodePlaceInUse)
}
