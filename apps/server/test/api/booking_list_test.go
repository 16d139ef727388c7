package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// listBookingIDs reads every page of scope, two bookings at a time.
func listBookingIDs(client *apitest.Client, scope string) []uuid.UUID {
	var ids []uuid.UUID
	for cursorParameter := ""; ; {
		page := apitest.Decode[openapi.BookingPage](client.Get("/bookings?limit=2&scope=" + scope + cursorParameter))
		for _, booking := range page.Items {
			ids = append(ids, booking.ID)
		}
		if page.NextCursor == nil {
			return ids
		}
		cursorParameter = "&cursor=" + *page.NextCursor
	}
}

func TestListBookings_SplitsCurrentFromPastNewestFirst(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	first, second, third := f.customer.BookRubbish(f.driver), f.customer.BookRubbish(f.driver), f.customer.BookRubbish(f.driver)

	for _, client := range []*apitest.Client{f.customer, f.driver} {
		assert.Equal(t, []uuid.UUID{third.ID, second.ID, first.ID}, listBookingIDs(client, "current"))
		assert.Equal(t, []uuid.UUID{f.id}, listBookingIDs(client, "past"))
	}
}

func TestListBookings_MergesDriversJobsWithTheirOwnBookings(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	f.driver.FundWallet("20.00")
	ownBooking := f.driver.BookRubbish(f.createDriverAt(3))
	laterJob := f.customer.BookRubbish(f.driver)

	assert.Equal(t, []uuid.UUID{laterJob.ID, ownBooking.ID, f.id}, listBookingIDs(f.driver, "current"))
}

func TestListBookings_LeavesUnacceptedOfferOutOfDriversHistory(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	f.customer.CancelBooking(f.id).RequireSuccess()

	assert.Empty(t, listBookingIDs(f.driver, "past"))
	assert.Equal(t, []uuid.UUID{f.id}, listBookingIDs(f.customer, "past"))
}

func TestListBookings_ItemsEqualTheirDetail(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.customer.Post(f.buildPath("/review"), apitest.Object{"stars": 5}).RequireSuccess()
	f.moveToNewBooking("cancelled")

	page := apitest.Decode[openapi.BookingPage](f.customer.Get("/bookings?scope=past"))

	require.Len(t, page.Items, 2)
	for _, item := range page.Items {
		assert.Equal(t, f.customer.GetBooking(item.ID), item)
	}
}
