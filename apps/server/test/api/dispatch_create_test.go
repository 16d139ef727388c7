package api_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/bookings"
	"soako/internal/database"
	"soako/test/apitest"
)

// createFromDraft replaces the fixture's booking with one that is created as settlement and subscriptions create theirs.
func (f *bookingFixture) createFromDraft(draft bookings.Draft) {
	f.t.Helper()
	draft.CustomerID, draft.Service, draft.Lat, draft.Lng = f.customer.User.ID, "rubbish", apitest.Osu.Lat, apitest.Osu.Lng
	require.NoError(f.t, database.RunInTransaction(f.t.Context(), f.DB, func(tx *database.Tx) (err error) {
		f.id, err = f.App.Services.Bookings.CreateBooking(tx, draft)
		return err
	}))
	f.ExecuteSQL(`INSERT INTO payments (booking_id, user_id, purpose, method, amount_ghs, status)
		VALUES (?, ?, 'booking', 'wallet', 0, 'succeeded')`, f.id, draft.CustomerID)
}

func (f *bookingFixture) createSubscriptionBooking() {
	f.t.Helper()
	subscriptionID := uuid.New()
	f.ExecuteSQL(`INSERT INTO subscriptions (id, customer_id, size, weekday, frequency, status, next_run_at)
		VALUES (?, ?, 'small', 2, 'weekly', 'cancelled', now())`, subscriptionID, f.customer.User.ID)
	f.createFromDraft(bookings.Draft{SubscriptionID: &subscriptionID, ScheduledFor: new(apitest.StartTime.Add(24 * time.Hour))})
}

func TestCreateBooking_OffersToNextDriverWhenChosenOneHasGone(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	second := f.createDriverAt(3)
	f.setDriverColumn(f.driver, "online", false)

	f.createFromDraft(bookings.Draft{ChosenDriverID: &f.driver.User.ID})

	f.assertOfferedTo(second)
	assert.True(t, f.getBooking().IsOfferMoved)
}

func TestCreateBooking_KeepsCopiedLocationOfDeletedPlace(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")

	f.createFromDraft(bookings.Draft{PlaceID: new(uuid.New()), AddressText: "Osu"})

	assert.Nil(t, f.getBooking().PlaceID)
	assert.Equal(t, "Osu", f.getBooking().Location.AddressText)
}

func TestCreateBooking_LinksExistingPlace(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	place := f.customer.SavePlace()

	f.createFromDraft(bookings.Draft{PlaceID: &place.ID})

	assert.Equal(t, &place.ID, f.getBooking().PlaceID)
}

func TestDispatch_SubscriptionBookingWaitsForItsFirstDriver(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.setDriverColumn(f.driver, "verified", false)
	f.createSubscriptionBooking()
	require.Nil(t, f.getBooking().DriverID)
	lateDriver := f.createDriverAt(2)

	f.AdvanceClock(5 * time.Minute)

	f.assertOfferedTo(lateDriver)
	assert.False(t, f.getBooking().IsOfferMoved)
}

func TestDispatch_MovesSubscriptionOfferAfterTwoUnansweredHours(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	second := f.createDriverAt(3)
	f.createSubscriptionBooking()

	f.AdvanceClock(2*time.Hour - time.Second)
	f.assertOfferedTo(f.driver)
	f.AdvanceClock(time.Second)

	f.assertOfferedTo(second)
}
