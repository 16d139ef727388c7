package api_test

import (
	"maps"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/test/apitest"
)

const (
	documentedEmail     = "kofi@example.com"
	documentedReportID  = "11111111-1111-4111-8111-111111111111"
	documentedBookingID = "22222222-2222-4222-8222-222222222222"
)

// loadOperationsSQL returns the statements of docs/operations.md by their headings.
func loadOperationsSQL(t *testing.T) map[string]string {
	t.Helper()
	page, err := os.ReadFile("../../../../docs/operations.md")
	require.NoError(t, err)
	statements := map[string]string{}
	for _, match := range regexp.MustCompile("(?s)### ([^\n]+)\n.*?```sql\n(.*?)```").FindAllStringSubmatch(string(page), -1) {
		statements[match[1]] = match[2]
	}
	require.Len(t, statements, strings.Count(string(page), "```sql"), "each statement needs its own heading")
	return statements
}

// runOperation executes the statement under heading, with pairs of sample and actual values, and returns its rows.
func runOperation(t *testing.T, server *apitest.Server, heading string, replacements ...string) []apitest.Object {
	t.Helper()
	statement, ok := loadOperationsSQL(t)[heading]
	require.True(t, ok, "docs/operations.md has no heading %q", heading)
	return apitest.QueryValue[[]apitest.Object](server, strings.NewReplacer(replacements...).Replace(statement))
}

func TestOperationsSQL_EveryStatementRunsOnNewDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, heading := range slices.Sorted(maps.Keys(loadOperationsSQL(t))) {
		assert.Empty(t, runOperation(t, server, heading), heading)
	}
}

func TestOperationsSQL_SwitchesAccountToDriverAndVerifiesIt(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	client := server.SignUpCustomer(apitest.Object{"email": documentedEmail})

	runOperation(t, server, "Switch an account to driver mode")
	assert.False(t, apitest.Decode[openapi.Driver](client.Get("/driver")).Verified)
	runOperation(t, server, "Verify a driver")

	driver := apitest.Decode[openapi.Driver](client.Put("/driver/availability", apitest.Object{"online": true}))
	assert.Equal(t, []openapi.Service{"rubbish", "debris"}, driver.Services)
}

func TestOperationsSQL_SuspendsDriver(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")

	runOperation(t, f.Server, "Suspend a driver", documentedEmail, f.driver.User.Email)
	f.RunDueJobs()

	f.assertEndedWithRefund("cancelled", "driver_suspended")
}

func TestOperationsSQL_SetsAndWithdrawsPrice(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	runOperation(t, f.Server, "Set prices")
	assert.Equal(t, "25.00", apitest.Decode[openapi.Quote](f.customer.RequestQuote()).TotalGhs.String())
	runOperation(t, f.Server, "Withdraw a variant")

	f.customer.RequestQuote().RequireError(openapi.ErrorCodeServiceUnpriced)
	assert.Equal(t, "20.00", f.getBooking().TotalGhs.String())
}

func TestOperationsSQL_CreatesAndEndsPromoCode(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	promo := apitest.Object{"promoCode": "cleanghana"}

	runOperation(t, f.Server, "Create a promo code")
	assert.Equal(t, "18.00", apitest.Decode[openapi.Quote](f.customer.RequestQuote(promo)).TotalGhs.String())
	runOperation(t, f.Server, "End a promo code")

	f.customer.RequestQuote(promo).RequireError(openapi.ErrorCodePromoExpired)
}

func TestOperationsSQL_ListsAndResolvesProblemReport(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.postProblemReport().RequireSuccess()
	reports := runOperation(t, f.Server, "List open reports")
	require.Len(t, reports, 1)

	runOperation(t, f.Server, "Resolve a report", documentedReportID, reports[0]["id"].(string))
	f.RunDueJobs()

	assert.Equal(t, []string{"20.00"}, f.listRefunds())
	assert.Empty(t, runOperation(t, f.Server, "List open reports"))
}

func TestOperationsSQL_ListsJobAsStuckAfterThreeHours(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "in_progress")

	// The view reads PostgreSQL's clock, which the fake clock does not move.
	for age, expectedCount := range map[time.Duration]int{179 * time.Minute: 0, 181 * time.Minute: 1} {
		f.ExecuteSQL("UPDATE bookings SET in_progress_at = ?", time.Now().Add(-age))

		assert.Len(t, runOperation(t, f.Server, "List stuck bookings"), expectedCount, "after %s", age)
	}
}

func TestOperationsSQL_EndsStuckBookingWithOrWithoutReport(t *testing.T) {
	t.Parallel()
	for _, hasReport := range []bool{false, true} {
		f := startBookingFixture(t, "arrived")
		if hasReport {
			f.postProblemReport().RequireSuccess()
		}

		runOperation(t, f.Server, "End a stuck booking", documentedBookingID, f.id.String())
		f.RunDueJobs()

		f.assertEndedWithRefund("failed", "support_ended")
	}
}

func TestOperationsSQL_FindsBookingByReference(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	rows := runOperation(t, f.Server, "Find a booking by its reference", "22222222", strings.ToLower(f.getBooking().Reference))

	require.Len(t, rows, 1)
	assert.Equal(t, f.id.String(), rows[0]["id"])
}

func TestOperationsSQL_ListsFlaggedPaymentButNotACreditedOne(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t, alterSuccess(func(charge *payments.Charge) {
		if charge.AmountMinor == 5000 {
			charge.Currency = "NGN"
		}
		charge.AmountMinor--
	}))
	flagged := apitest.DecodePayment(market.Customer.TopUp("50.00"))
	market.Customer.TopUp("20.00").RequireSuccess()
	market.AdvanceClock(fakegateway.AnswerDelay)

	rows := runOperation(t, market.Server, "List flagged payments")

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], apitest.Object{"reference": flagged.Reference, "received_minor": int64(4999), "received_currency": "NGN"})
}

func TestOperationsSQL_ListsBalanceOfDeletedAccountOnly(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	server.SignUpCustomer().FundWallet("30.00")
	deleteAccount(server.SignUpCustomer()).RequireSuccess()
	preview := apitest.Decode[openapi.DeletionPreview](customer.Get("/me/deletion"))
	deleteAccount(customer).RequireSuccess()

	rows := runOperation(t, server, "List balances of deleted accounts")

	require.Len(t, rows, 1)
	assert.Equal(t, preview.ClaimReference, rows[0]["claim_reference"])
	assert.EqualValues(t, 100, rows[0]["balance_ghs"])
}

func TestDriversTable_RefusesContactlessWithoutRubbish(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateDriver()

	err := server.DB.Exec("UPDATE drivers SET services = '{contactless}'").Error

	assert.ErrorContains(t, err, "drivers_contactless_needs_rubbish")
}
