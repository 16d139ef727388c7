package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func scheduleAt(timestamp string) apitest.Object {
	return apitest.Object{"scheduledFor": timestamp}
}

// Acceptance check 5. The clock starts at 2027-01-11T09:00:00Z.
func TestCreateQuote_RefusesATimeOutsideTheSchedulingLimits(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	for timestamp, expectedCode := range map[string]openapi.ErrorCode{
		"2027-01-11T09:30:00Z": openapi.ErrorCodeScheduleTooSoon,
		"2027-01-11T09:59:59Z": openapi.ErrorCodeScheduleTooSoon,
		"2027-01-10T12:00:00Z": openapi.ErrorCodeScheduleTooSoon,
		"2027-02-10T09:00:01Z": openapi.ErrorCodeScheduleTooFar,
		"2027-01-12T05:59:00Z": openapi.ErrorCodeScheduleOutsideHours,
		"2027-01-12T19:00:01Z": openapi.ErrorCodeScheduleOutsideHours,
	} {
		market.Customer.RequestQuote(scheduleAt(timestamp)).RequireError(expectedCode)
	}
}

func TestCreateQuote_AllowsEachSchedulingLimitItself(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	for _, timestamp := range []string{
		"2027-01-11T10:00:00Z", "2027-02-10T09:00:00Z", "2027-01-12T06:00:00Z", "2027-01-12T19:00:00Z",
	} {
		market.Customer.RequestQuote(scheduleAt(timestamp)).RequireSuccess()
	}
}

func TestCreateQuote_AllowsNowAtNight(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Clock.Advance(14 * time.Hour)

	market.Customer.RequestQuote().RequireSuccess()
}

// Scenario 7.
func TestCheckout_RefusesATimeThatHasBecomeTooSoonBeforeAnyCharge(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	request := market.Customer.BuildCheckoutRequest(market.Driver,
		scheduleAt("2027-01-11T10:05:00Z"), apitest.PayByMobileMoney(apitest.SuffixSucceeds))
	market.Clock.Advance(20 * time.Minute)

	market.Customer.WithNewIdempotencyKey().Post("/checkouts", request).RequireError(openapi.ErrorCodeScheduleTooSoon)

	assert.Empty(t, market.Gateway.ListCharges())
	assert.Zero(t, market.CountRows("payments"))
}

// Scenario 8. London summer time is one hour ahead of Accra.
func TestCheckout_ChecksHoursInAccraTimeWhateverTheOffset(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	booking := market.Customer.BookRubbish(market.Driver, apitest.PayByCash, scheduleAt("2027-01-12T07:30:00+01:00"))
	earlyResponse := market.Customer.RequestQuote(scheduleAt("2027-01-12T06:30:00+01:00"))

	assert.Equal(t, "2027-01-12T06:30:00Z", booking.ScheduledFor.Format(time.RFC3339))
	earlyResponse.RequireError(openapi.ErrorCodeScheduleOutsideHours)
}
