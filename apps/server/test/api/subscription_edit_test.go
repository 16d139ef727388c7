package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func updateSubscription(customer *apitest.Client, subscription openapi.Subscription, overrides apitest.Object) openapi.Subscription {
	input := customer.BuildSubscriptionInput(apitest.Object{"frequency": subscription.Frequency}, overrides)
	return apitest.Decode[openapi.Subscription](customer.Put("/subscriptions/"+subscription.ID.String(), input))
}

func TestUpdateSubscription_DoesNotBookAGeneratedDayAgain(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	updated := updateSubscription(customer, subscription, apitest.Object{"timeOfDay": "10:00"})

	assert.Equal(t, buildJanuaryTime(21, 10), updated.NextRunAt)
}

func TestUpdateSubscription_KeepsASkipWhenTheTimeChanges(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription()
	customer.ChangeSubscription(subscription, "skip", apitest.Object{"nextRunAt": subscription.NextRunAt})

	updated := updateSubscription(customer, subscription, apitest.Object{"timeOfDay": "10:00"})

	assert.Equal(t, buildJanuaryTime(21, 10), updated.NextRunAt)
}

func TestUpdateSubscription_KeepsTheFortnightlyWeeksWhenTheTimeChanges(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription(apitest.Object{"frequency": "fortnightly"})
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	updated := updateSubscription(customer, subscription, apitest.Object{"timeOfDay": "10:00"})

	assert.Equal(t, buildJanuaryTime(28, 10), updated.NextRunAt)
}

func TestUpdateSubscription_MovesATimeThatIsTooSoonToTheNextWeek(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription(apitest.Object{"weekday": 1, "timeOfDay": "15:00"})

	updated := updateSubscription(customer, subscription, apitest.Object{"weekday": 1, "timeOfDay": "09:30"})

	assert.Equal(t, buildJanuaryTime(18, 9).Add(30*time.Minute), updated.NextRunAt)
}

func TestUpdateSubscription_BooksTheComingWeekWhenItBecomesWeekly(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	subscription := customer.CreateSubscription(apitest.Object{"frequency": "fortnightly"})
	server.GetSubscriptionScheduler().GenerateNextPickup(subscription)

	updated := updateSubscription(customer, subscription, apitest.Object{"frequency": "weekly"})

	assert.Equal(t, buildJanuaryTime(21, 7), updated.NextRunAt)
}

func TestUpdateSubscription_StartsFromTheNextOccurrenceOfANewWeekday(t *testing.T) {
	t.Parallel()
	_, customer := startServerWithFundedCustomer(t)

	updated := updateSubscription(customer, customer.CreateSubscription(), apitest.Object{"weekday": 3})

	assert.Equal(t, buildJanuaryTime(13, 7), updated.NextRunAt)
}
