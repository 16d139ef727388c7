package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"soako/internal/bookings"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// bookingActions act as the customer, as the driver who is passed in, or as time and operations do.
var bookingActions = map[string]func(f bookingFixture, driver *apitest.Client){
	"advance": func(f bookingFixture, driver *apitest.Client) {
		if nextStage, isOpen := bookings.GetNextStage(f.getBooking().Status); isOpen {
			driver.RequestStatus(f.id, nextStage)
		}
	},
	"replay accept":         func(f bookingFixture, driver *apitest.Client) { driver.RequestStatus(f.id, "assigned") },
	"skip to completed":     func(f bookingFixture, driver *apitest.Client) { driver.RequestStatus(f.id, "completed") },
	"decline":               func(f bookingFixture, driver *apitest.Client) { driver.DeclineBooking(f.id) },
	"abandon":               func(f bookingFixture, driver *apitest.Client) { driver.AbandonBooking(f.id) },
	"cancel":                func(f bookingFixture, _ *apitest.Client) { f.customer.CancelBooking(f.id) },
	"suspend":               func(f bookingFixture, driver *apitest.Client) { f.setDriverColumn(driver, "verified", false) },
	"3 minutes":             func(f bookingFixture, _ *apitest.Client) { f.AdvanceClock(3 * time.Minute) },
	"1 hour":                func(f bookingFixture, _ *apitest.Client) { f.AdvanceClock(time.Hour) },
	"7 minutes without job": func(f bookingFixture, _ *apitest.Client) { f.Clock.Advance(7 * time.Minute) },
}

func TestBookingState_InvariantsHoldForAnyActionSequence(t *testing.T) {
	t.Parallel()
	// Most actions end a booking, so "advance" is weighted to let sequences reach the late stages.
	actionNames := append(slices.Repeat([]string{"advance"}, 12), slices.Sorted(maps.Keys(bookingActions))...)
	actionName := rapid.Map(rapid.Uint32(), func(value uint32) string { return actionNames[int(value)%len(actionNames)] })
	sequences := rapid.SliceOfN(actionName, 10, 14)

	for seed := range 25 {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			t.Parallel()
			f := startBookingFixture(t, "pending")
			drivers := []*apitest.Client{f.driver, f.createDriverAt(3)}
			sequence := sequences.Example(seed)
			t.Log(sequence)

			for _, name := range sequence {
				before := f.getBooking()
				driver := drivers[0]
				if before.IsOfferMoved {
					driver = drivers[1]
				}
				bookingActions[name](f, driver)
				f.requireInvariants(before, drivers)
			}

			f.AdvanceClock(2 * time.Hour)
			require.NotContains(t, allBookingStatuses[:3], f.getBooking().Status, "the booking is stranded")
			require.Empty(t, f.Log.GetErrors())
			apitest.RequireMoneyInvariants(t, f.DB)
		})
	}
}

func (f bookingFixture) requireInvariants(before openapi.Booking, drivers []*apitest.Client) {
	t, after := f.t, f.getBooking()
	successors := map[openapi.BookingStatus][]openapi.BookingStatus{
		"pending": {"assigned", "cancelled"}, "assigned": {"en_route", "cancelled"}, "en_route": {"arrived", "failed"},
		"arrived": {"in_progress", "failed"}, "in_progress": {"completed", "failed"},
	}
	require.Contains(t, append(successors[before.Status], before.Status), after.Status)
	require.Equal(t, before.StatusHistory, after.StatusHistory[:len(before.StatusHistory)], "history is append-only")
	if before.Status != openapi.BookingStatusPending {
		require.Equal(t, before.DriverID, after.DriverID, "only an offer changes its driver")
	} else if after.Status == openapi.BookingStatusAssigned {
		require.True(t, f.Clock.Now().Before(*before.AcceptanceDeadline), "accepted after the deadline")
	}

	expectedBalance := "80.00"
	if after.Status == openapi.BookingStatusCancelled || after.Status == openapi.BookingStatusFailed {
		expectedBalance = "100.00"
	}
	require.Equal(t, expectedBalance, f.customer.GetBalance())

	for _, driver := range drivers {
		if after.DriverID != nil && *after.DriverID == driver.User.ID {
			require.Equal(t, after.StatusHistory, driver.GetBooking(f.id).StatusHistory)
		} else {
			require.Equal(t, http.StatusNotFound, driver.Get(f.buildPath("")).Status)
		}
	}
}
