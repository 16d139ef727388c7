package api_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

var allBookingStatuses = []openapi.BookingStatus{
	"pending", "assigned", "en_route", "arrived", "in_progress", "completed", "cancelled", "failed",
}

// bookingFixture is a rubbish booking of 20.00, paid from a wallet that held 100.00.
type bookingFixture struct {
	*apitest.Server
	customer, driver *apitest.Client
	id               uuid.UUID
	t                *testing.T
}

func startBookingFixture(t *testing.T, status openapi.BookingStatus, overrides ...apitest.Object) bookingFixture {
	t.Helper()
	market := apitest.StartMarketplace(t)
	fixture := bookingFixture{Server: market.Server, customer: market.Customer, driver: market.Driver, t: t}
	fixture.customer.FundWallet("100.00")
	fixture.moveToNewBooking(status, overrides...)
	return fixture
}

// moveToNewBooking makes another booking with the same participants the fixture's booking.
func (f *bookingFixture) moveToNewBooking(status openapi.BookingStatus, overrides ...apitest.Object) {
	f.t.Helper()
	f.id = f.customer.BookRubbish(f.driver, overrides...).ID
	f.moveToStatus(status)
}

func (f bookingFixture) moveToStatus(status openapi.BookingStatus) {
	f.t.Helper()
	switch status {
	case openapi.BookingStatusCancelled:
		f.driver.AdvanceBooking(f.id, openapi.BookingStatusAssigned)
		f.customer.CancelBooking(f.id).RequireSuccess()
	case openapi.BookingStatusFailed:
		f.driver.AdvanceBooking(f.id, openapi.BookingStatusEnRoute)
		f.driver.AbandonBooking(f.id).RequireSuccess()
	default:
		f.driver.AdvanceBooking(f.id, status)
	}
}

func (f bookingFixture) getBooking() openapi.Booking {
	f.t.Helper()
	return f.customer.GetBooking(f.id)
}

func (f bookingFixture) buildPath(suffix string) string {
	return apitest.BuildBookingPath(f.id, suffix)
}

func (f bookingFixture) listRefunds() []string {
	f.t.Helper()
	return apitest.QueryValue[[]string](f.Server,
		"SELECT amount_ghs FROM wallet_txns WHERE user_id = ? AND type = 'refund'", f.customer.User.ID)
}

// listNotificationTypes returns the client's notifications about the booking, oldest first.
func (f bookingFixture) listNotificationTypes(client *apitest.Client) []string {
	f.t.Helper()
	return apitest.QueryValue[[]string](f.Server,
		"SELECT type FROM notifications WHERE user_id = ? AND booking_id = ? ORDER BY sequence", client.User.ID, f.id)
}

// createDriverAt creates a driver the given distance north of the booking's location.
func (f bookingFixture) createDriverAt(kilometers float64, overrides ...apitest.Object) *apitest.Client {
	f.t.Helper()
	return f.CreateDriver(apitest.Merge(apitest.Object{"lat": getLatNorthOfOsu(kilometers)}, overrides...))
}

func (f bookingFixture) setDriverColumn(driver *apitest.Client, column string, value any) {
	f.t.Helper()
	f.ExecuteSQL("UPDATE drivers SET "+column+" = ? WHERE user_id = ?", value, driver.User.ID)
}

func (f bookingFixture) assertOfferedTo(driver *apitest.Client) {
	f.t.Helper()
	booking := f.getBooking()
	assert.Equal(f.t, openapi.BookingStatusPending, booking.Status)
	assert.Equal(f.t, &driver.User.ID, booking.DriverID)
}

func (f bookingFixture) assertEndedWithRefund(expectedStatus openapi.BookingStatus, expectedReason openapi.EndReason) {
	f.t.Helper()
	booking := f.getBooking()
	assert.Equal(f.t, expectedStatus, booking.Status)
	assert.Equal(f.t, &expectedReason, booking.EndReason)
	assert.Equal(f.t, []string{booking.TotalGhs.String()}, f.listRefunds())
	assert.Equal(f.t, "100.00", f.customer.GetBalance())
}

func getLatNorthOfOsu(kilometers float64) float64 {
	const kilometersPerDegree = 111.195
	return apitest.Osu.Lat + kilometers/kilometersPerDegree
}

func runConcurrently(actions ...func()) {
	var group sync.WaitGroup
	for _, action := range actions {
		group.Go(action)
	}
	group.Wait()
}
