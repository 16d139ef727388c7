package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/lib/pq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/accountdeletion"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// Every text that a user of the history below typed starts with their marker, and their numbers are unique.
var (
	customerValues = []string{"zcustomer", "244911223", "5.55613", "5.60177", "GA-059-3733"}
	driverValues   = []string{"zdriver", "209876543", "5.56619"}
)

func deleteAccount(client *apitest.Client) *apitest.Response {
	return client.Post("/me/deletion", apitest.Object{"password": apitest.Password})
}

func dumpDatabase(server *apitest.Server) string {
	var rows []string
	for _, table := range apitest.QueryValue[[]string](server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		rows = append(rows, apitest.QueryValue[[]string](server,
			"SELECT tableoid::regclass::text || r::text FROM "+pq.QuoteIdentifier(table)+" r")...)
	}
	return strings.Join(rows, "\n")
}

// createAccountHistory uses every feature that stores personal data, and leaves nothing open.
func createAccountHistory(t *testing.T) (server *apitest.Server, customer, driver *apitest.Client) {
	server = apitest.StartServer(t)
	server.InsertPrices()
	customer = server.SignUpCustomer(apitest.Object{
		"name": "zcustomer", "email": "zcustomer@example.com", "phone": "0244911223", "location": apitest.Object{"lat": 5.55613, "lng": -0.18},
	})
	driver = server.CreateDriver(apitest.Object{"name": "zdriver", "vehicle": "zdriver truck", "number_plate": "zdriver 1", "lat": 5.56619})
	place := customer.SavePlace(apitest.Object{
		"label": "zcustomer home", "addressText": "zcustomer street", "landmark": "zcustomer gate", "lat": 5.55613,
		"ghanaPostGps": "GA-059-3733", "photoUrl": customer.UploadPhoto(),
	})
	customer.Post("/subscriptions", apitest.Object{"placeId": place.ID, "size": "small", "weekday": 4, "frequency": "weekly"}).RequireSuccess()
	customer.Put("/me/device-token", apitest.Object{"token": "zcustomer-token", "platform": "android"}).RequireSuccess()
	customer.TopUp("900.00", apitest.Object{"payment": apitest.Object{"method": "momo", "phone": "0244911223", "network": "mtn"}}).RequireSuccess()
	server.AdvanceClock(time.Minute)

	booking := customer.BookRubbish(driver, apitest.Object{
		"service": "cargo", "details": apitest.Object{"goodsDescription": "zcustomer goods"}, "placeId": place.ID,
		"dropLat": 5.60177, "dropLng": -0.18, "dropAddressText": "zcustomer shop", "photos": []string{customer.UploadPhoto()},
	})
	driver.AdvanceBooking(booking.ID, openapi.BookingStatusInProgress)
	for _, sender := range []*apitest.Client{customer, driver} {
		message := apitest.Object{"bookingId": booking.ID, "text": "zcustomer and zdriver", "imageUrl": sender.UploadPhoto()}
		sender.OpenSocket().Send("message", message).RequireSuccess()
		server.AdvanceClock(time.Minute)
	}
	driver.RequestStatus(booking.ID, openapi.BookingStatusCompleted, apitest.Object{"proofPhotoUrl": driver.UploadPhoto()}).RequireSuccess()
	customer.Post(apitest.BuildBookingPath(booking.ID, "/review"), apitest.Object{"stars": 4, "comment": "zcustomer thanks zdriver"}).RequireSuccess()
	customer.Post(apitest.BuildBookingPath(booking.ID, "/problem-reports"),
		apitest.Object{"reason": "damage", "note": "zcustomer note", "photoUrl": customer.UploadPhoto()}).RequireSuccess()
	return server, customer, driver
}

func assertDeletionErases(t *testing.T, server *apitest.Server, client *apitest.Client, values []string) {
	dumpBefore := dumpDatabase(server)

	deleteAccount(client).RequireSuccess()

	dumpAfter := dumpDatabase(server)
	for _, value := range values {
		require.Contains(t, dumpBefore, value)
		for row := range strings.Lines(dumpAfter) {
			assert.NotContains(t, row, value)
		}
	}
}

func TestDeleteAccount_LeavesNoCustomerDataInAnyTable(t *testing.T) {
	t.Parallel()
	server, customer, _ := createAccountHistory(t)

	assertDeletionErases(t, server, customer, customerValues)
}

func TestDeleteAccount_LeavesNoDriverDataInAnyTable(t *testing.T) {
	t.Parallel()
	server, _, driver := createAccountHistory(t)

	assertDeletionErases(t, server, driver, append(driverValues, driver.User.Email))
}

func TestDeleteAccount_DeletesEveryPhotoFileOfTheCustomersBookings(t *testing.T) {
	t.Parallel()
	server, customer, _ := createAccountHistory(t)
	require.Len(t, server.ListMediaFiles(), 12)

	deleteAccount(customer).RequireSuccess()

	assert.Empty(t, server.ListMediaFiles())
}

func TestDeleteAccount_KeepsAccountingRecords(t *testing.T) {
	t.Parallel()
	server, customer, _ := createAccountHistory(t)
	const recordsSQL = `
		SELECT (id, user_id, booking_id, method, amount_ghs, status, provider_ref, created_at)::text FROM payments
		UNION ALL SELECT wallet_txns::text FROM wallet_txns
		UNION ALL SELECT (id, price_ghs, discount_ghs, total_ghs)::text FROM bookings`
	expectedRecords := apitest.QueryValue[[]string](server, recordsSQL)
	require.Len(t, expectedRecords, 5)

	deleteAccount(customer).RequireSuccess()

	assert.ElementsMatch(t, expectedRecords, apitest.QueryValue[[]string](server, recordsSQL))
}

func TestDeleteAccount_LeavesTheDriversHistoryReadable(t *testing.T) {
	t.Parallel()
	_, customer, driver := createAccountHistory(t)

	deleteAccount(customer).RequireSuccess()

	jobs := apitest.Decode[openapi.BookingPage](driver.Get("/bookings?scope=past")).Items
	require.Len(t, jobs, 1)
	assert.Equal(t, "Deleted user", jobs[0].Customer.Name)
}

func TestDeleteAccount_EndsTheSessionAndFreesTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()

	deleteAccount(customer).RequireSuccess()

	customer.Get("/me").RequireError(openapi.ErrorCodeUnauthenticated)
	assert.NotEqual(t, customer.User.ID, server.SignUpCustomer(apitest.Object{"email": customer.User.Email}).User.ID)
}

func TestDeleteAccount_RefusesWrongPassword(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	customer.Post("/me/deletion", apitest.Object{"password": "a guess"}).RequireError(openapi.ErrorCodePasswordIncorrect)
}

// Scenario 17.
func TestDeleteAccount_RemovesNothingWhileAJobIsEnRoute(t *testing.T) {
	t.Parallel()
	b := createPhotoBooking(t)
	b.driver.AdvanceBooking(b.booking.ID, openapi.BookingStatusEnRoute)
	expectedBooking := b.customer.GetBooking(b.booking.ID)

	deleteAccount(b.customer).RequireError(openapi.ErrorCodeDeletionBlocked)
	deleteAccount(b.driver).RequireError(openapi.ErrorCodeDeletionBlocked)

	assert.Equal(t, expectedBooking, b.customer.GetBooking(b.booking.ID))
	assert.Len(t, b.server.ListMediaFiles(), 6)
}

func TestDeleteAccount_IsRefusedWhileAPaymentIsPending(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	customer.TopUp("50.00").RequireSuccess()

	deleteAccount(customer).RequireError(openapi.ErrorCodeDeletionBlocked)
}

func TestDeleteAccount_ListsLateMoneyUnderThePreviewedClaimReference(t *testing.T) {
	t.Parallel()
	server, customer := startServerWithFundedCustomer(t)
	customer.TopUp("50.00", apitest.PayByMobileMoney(fakegateway.SuffixSucceedsLate)).RequireSuccess()
	server.AdvanceClock(5 * time.Minute)
	preview := apitest.Decode[openapi.DeletionPreview](customer.Get("/me/deletion"))
	require.Equal(t, []string{"100.00", "50.00"}, []string{preview.BalanceGhs.String(), preview.UnconfirmedPaymentsGhs.String()})
	deleteAccount(customer).RequireSuccess()

	server.AdvanceClock(time.Hour)

	assert.Equal(t, "150.00", apitest.QueryValue[string](server,
		"SELECT balance_ghs FROM deleted_account_balances WHERE claim_reference = ?", preview.ClaimReference))
}

func TestDeletionRules_CoverEveryTableThatRefersToUsers(t *testing.T) {
	t.Parallel()
	coveredTables := []string{"sessions"} // Package accounts deletes these with the user's row.
	for _, rule := range accountdeletion.Rules {
		coveredTables = append(coveredTables, rule.Table)
	}

	referringTables := apitest.QueryValue[[]string](apitest.StartServer(t), `
		SELECT DISTINCT conrelid::regclass::text FROM pg_constraint
		WHERE contype = 'f' AND confrelid IN ('users'::regclass, 'drivers'::regclass)`)

	require.NotEmpty(t, referringTables)
	assert.Subset(t, coveredTables, referringTables)
}
