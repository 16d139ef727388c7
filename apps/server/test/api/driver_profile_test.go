package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestDriverEndpoints_RefuseCustomer(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	customer.Get("/driver").RequireError(openapi.ErrorCodeDriverRequired)
	customer.Get("/driver/earnings").RequireError(openapi.ErrorCodeDriverRequired)
	customer.Put("/driver/availability", apitest.Object{"online": true}).RequireError(openapi.ErrorCodeDriverRequired)
}

func TestGetDriver_AwaitsVerificationInSameSessionOnceRoleIsSet(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUpCustomer()

	server.ExecuteSQL("UPDATE users SET role = 'driver'")

	assert.Equal(t, openapi.Driver{Services: []openapi.Service{}}, apitest.Decode[openapi.Driver](client.Get("/driver")))
}

func TestSetAvailability_SwitchesBothWays(t *testing.T) {
	t.Parallel()
	driver := apitest.StartServer(t).CreateDriver()

	for _, isOnline := range []bool{false, true} {
		driver.Put("/driver/availability", apitest.Object{"online": isOnline}).RequireSuccess()

		assert.Equal(t, isOnline, apitest.Decode[openapi.Driver](driver.Get("/driver")).Online)
	}
}

func TestSetAvailability_LetsUnverifiedDriverGoOfflineOnly(t *testing.T) {
	t.Parallel()
	driver := apitest.StartServer(t).CreateDriver(apitest.Object{"verified": false})

	driver.Put("/driver/availability", apitest.Object{"online": false}).RequireSuccess()
	driver.Put("/driver/availability", apitest.Object{"online": true}).RequireError(openapi.ErrorCodeDriverNotVerified)
}

func describeEarnings(total openapi.EarningsTotal) []any {
	return []any{total.Date.String(), total.JobCount, total.CashGhs.String(), total.PrepaidGhs.String(), total.TotalGhs.String()}
}

func TestGetEarnings_TotalsCompletedJobsWithCashApart(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.Clock.Advance(6 * 24 * time.Hour)
	f.setDriverColumn(f.driver, "location_at", f.Clock.Now())
	f.moveToNewBooking("completed", apitest.PayByCash, apitest.Object{"details": apitest.Object{"size": "large"}})
	f.moveToNewBooking("failed")

	earnings := apitest.Decode[openapi.Earnings](f.driver.Get("/driver/earnings"))

	assert.Equal(t, []any{"2027-01-17", 1, "45.00", "0.00", "45.00"}, describeEarnings(earnings.Today))
	assert.Equal(t, []any{"2027-01-11", 2, "45.00", "20.00", "65.00"}, describeEarnings(earnings.Week))
	assert.Equal(t, []any{"2027-01-11", 1, "0.00", "20.00", "20.00"}, describeEarnings(earnings.Days[0]))
}

func TestGetEarnings_StartsAgainOnMonday(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")

	f.Clock.Advance(6*24*time.Hour + 15*time.Hour)

	earnings := apitest.Decode[openapi.Earnings](f.driver.Get("/driver/earnings"))
	assert.Equal(t, []any{"2027-01-18", 0, "0.00", "0.00", "0.00"}, describeEarnings(earnings.Week))
}
