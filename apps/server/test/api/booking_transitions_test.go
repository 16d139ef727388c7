package api_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// requestTransition sends the request that the app would use to reach status.
func (f bookingFixture) requestTransition(client *apitest.Client, status openapi.BookingStatus) *apitest.Response {
	if status == openapi.BookingStatusCancelled && client != f.driver {
		return client.CancelBooking(f.id)
	}
	return client.RequestStatus(f.id, status)
}

func TestStatusTransitions_OnlyAllowedPairsChangeTheBooking(t *testing.T) {
	t.Parallel()
	type transition struct {
		actor    string
		from, to openapi.BookingStatus
	}
	allowed := []transition{
		{"driver", "pending", "assigned"}, {"driver", "assigned", "en_route"}, {"driver", "en_route", "arrived"},
		{"driver", "arrived", "in_progress"}, {"driver", "in_progress", "completed"},
		{"customer", "pending", "cancelled"}, {"customer", "assigned", "cancelled"},
	}
	repeatable := []transition{
		{"driver", "assigned", "assigned"}, {"driver", "en_route", "en_route"}, {"driver", "arrived", "arrived"},
		{"driver", "in_progress", "in_progress"}, {"driver", "completed", "completed"}, {"customer", "cancelled", "cancelled"},
	}

	for _, from := range allBookingStatuses {
		for _, actor := range []string{"customer", "driver", "another driver"} {
			t.Run(actor+" from "+string(from), func(t *testing.T) {
				t.Parallel()
				f := startBookingFixture(t, from)
				client := map[string]*apitest.Client{"customer": f.customer, "driver": f.driver, "another driver": f.CreateDriver()}[actor]
				before := f.getBooking()
				f.Clock.Advance(time.Second)

				var allowedTargets []openapi.BookingStatus
				for _, to := range allBookingStatuses {
					if slices.Contains(allowed, transition{actor, from, to}) {
						allowedTargets = append(allowedTargets, to)
						continue
					}
					isSuccess := f.requestTransition(client, to).Status == http.StatusOK
					assert.Equal(t, slices.Contains(repeatable, transition{actor, from, to}), isSuccess, "to %s", to)
					assert.Equal(t, before, f.getBooking(), "to %s", to)
				}
				for _, to := range allowedTargets {
					f.requestTransition(client, to).RequireSuccess()
					assert.Equal(t, to, f.getBooking().Status)
				}
			})
		}
	}
}

func TestAbandonBooking_OutcomeDependsOnStatus(t *testing.T) {
	t.Parallel()
	expectedStatuses := map[openapi.BookingStatus]openapi.BookingStatus{
		"assigned": "cancelled", "en_route": "failed", "arrived": "failed", "in_progress": "failed", "failed": "failed",
	}
	for _, status := range allBookingStatuses {
		t.Run(string(status), func(t *testing.T) {
			t.Parallel()
			f := startBookingFixture(t, status)

			response := f.driver.AbandonBooking(f.id)

			if expectedStatus, isAllowed := expectedStatuses[status]; isAllowed {
				assert.Equal(t, new("Flat tyre"), apitest.Decode[openapi.Booking](response).EndNote)
				f.assertEndedWithRefund(expectedStatus, "driver_abandoned")
			} else {
				response.RequireError(openapi.ErrorCodeStatusTransitionInvalid)
			}
		})
	}
}

func TestAbandonBooking_RefusesBlankReason(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")

	f.driver.Post(f.buildPath("/abandon"), apitest.Object{"reason": "  "}).RequireError(openapi.ErrorCodeInvalidRequest)
}

func TestDecline_IsRefusedAfterAccept(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")

	f.driver.DeclineBooking(f.id).RequireError(openapi.ErrorCodeStatusTransitionInvalid)
}

func TestDriverActions_AreRefusedForCustomer(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	f.customer.DeclineBooking(f.id).RequireError(openapi.ErrorCodeDriverRequired)
	f.customer.AbandonBooking(f.id).RequireError(openapi.ErrorCodeDriverRequired)
}

func TestCancelBooking_IsRefusedForDriver(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")

	f.driver.CancelBooking(f.id).RequireError(openapi.ErrorCodeCancellationNotAllowed)
}

func TestCancelBooking_NotifiesDriverAndRefundsCustomer(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")

	f.customer.CancelBooking(f.id).RequireSuccess()

	f.assertEndedWithRefund("cancelled", "customer_cancelled")
	assert.Equal(t, []string{"job_offered", "booking_cancelled"}, f.listNotificationTypes(f.driver))
	assert.Equal(t, []string{"driver_assigned", "refund_issued"}, f.listNotificationTypes(f.customer))
}

func TestCancelBooking_RacingWithEnRouteHasOneWinner(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")
	statuses := make([]int, 2)

	runConcurrently(
		func() { statuses[0] = f.customer.CancelBooking(f.id).Status },
		func() { statuses[1] = f.driver.RequestStatus(f.id, "en_route").Status },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
	assert.Equal(t, statuses[0] == http.StatusOK, len(f.listRefunds()) == 1)
}
