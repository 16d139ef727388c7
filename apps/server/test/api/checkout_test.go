package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// Acceptance check 2.
func TestCheckout_DebitsTheWalletAndListsAPendingBooking(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("100.00")
	place := market.Customer.SavePlace()

	result := apitest.Decode[openapi.CheckoutResult](market.CheckOut(apitest.Object{"placeId": place.ID}))

	current := apitest.Decode[openapi.BookingPage](market.Customer.Get("/bookings?scope=current")).Items
	require.Len(t, current, 1)
	assert.Equal(t, openapi.BookingStatusPending, current[0].Status)
	assert.Equal(t, place.Landmark, current[0].Location.Landmark)
	assert.Equal(t, result.Payment, market.Customer.GetPayment(current[0].Payment.ID))
	assert.Equal(t, "80.00", market.Customer.GetBalance())
}

func TestCheckout_NamesAOneOffLocationByItsAddress(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	booking := market.Customer.BookRubbish(market.Driver, apitest.PayByCash)

	assert.Contains(t, booking.Location.AddressText, "Osu")
}

// Scenario 1.
func TestCheckout_BooksOnceForThreeTapsAndARetry(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("100.00")
	customer, request := market.Customer.WithNewIdempotencyKey(), market.Customer.BuildCheckoutRequest(market.Driver)

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return customer.Post("/checkouts", request) })
	retry := customer.WithServer(market.StartReplica()).Post("/checkouts", request).RequireSuccess()

	for _, response := range responses {
		assert.JSONEq(t, string(retry.Body), string(response.Body))
	}
	assert.Equal(t, 1, market.CountRows("bookings"))
	assert.Equal(t, "80.00", customer.GetBalance())
}

func TestCheckout_RepeatsTheFirstResultAfterThePriceHasChanged(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	customer := market.Customer.WithNewIdempotencyKey()
	request := customer.BuildCheckoutRequest(market.Driver, apitest.PayByMobileMoney(apitest.SuffixSucceeds))
	expected := apitest.DecodePayment(customer.Post("/checkouts", request))
	market.ExecuteSQL(`UPDATE price_rules SET base_ghs = 25`)

	actual := apitest.DecodePayment(customer.Post("/checkouts", request))

	assert.Equal(t, expected, actual)
	assert.Len(t, market.Gateway.ListCharges(), 1)
}

func TestCheckout_RefusesAKeyThatWasUsedWithAnotherBody(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	customer := market.Customer.WithNewIdempotencyKey()
	customer.Post("/checkouts", customer.BuildCheckoutRequest(market.Driver, apitest.PayByCash)).RequireSuccess()

	response := customer.Post("/checkouts", customer.BuildCheckoutRequest(market.Driver))

	response.RequireError(openapi.ErrorCodeIdempotencyKeyReused)
}

func TestCheckout_KeepsEachUsersKeysApart(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	request := market.Customer.BuildCheckoutRequest(market.Driver, apitest.PayByCash)

	for _, customer := range []*apitest.Client{market.Customer, market.SignUpCustomer()} {
		customer.WithHeader("Idempotency-Key", "shared").Post("/checkouts", request).RequireSuccess()
	}

	assert.Equal(t, 2, market.CountRows("bookings"))
}

func TestCheckout_AcceptsTheKeyOfARefusedRequestAfterATopUp(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("19.99")
	customer, request := market.Customer.WithNewIdempotencyKey(), market.Customer.BuildCheckoutRequest(market.Driver)
	customer.Post("/checkouts", request).RequireError(openapi.ErrorCodeBalanceInsufficient)
	customer.FundWallet("0.01")

	customer.Post("/checkouts", request).RequireSuccess()

	assert.Equal(t, 1, market.CountRows("bookings"))
	assert.Equal(t, "0.00", customer.GetBalance())
}

func TestIdempotencyKeys_AreDeletedAfter30Days(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.CheckOut(apitest.PayByCash).RequireSuccess()
	market.AdvanceClock(30 * 24 * time.Hour)
	require.Equal(t, 1, market.CountRows("idempotency_keys"))

	market.AdvanceClock(time.Second)

	assert.Zero(t, market.CountRows("idempotency_keys"))
}

func TestCheckout_NeverOverdrawsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("50.00")
	request := market.Customer.BuildCheckoutRequest(market.Driver)

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response {
		return market.Customer.WithNewIdempotencyKey().Post("/checkouts", request)
	})

	assert.Equal(t, map[openapi.ErrorCode]int{"": 2, openapi.ErrorCodeBalanceInsufficient: 8}, apitest.CountErrorCodes(responses))
	assert.Equal(t, "10.00", market.Customer.GetBalance())
}

func TestCheckout_ChargesNothingAndGivesTheNewTotalWhenThePriceHasChanged(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("100.00")

	body := market.CheckOut(apitest.Object{"expectedTotalGhs": "18.00"}).RequireError(openapi.ErrorCodePriceChanged)

	assert.Equal(t, "20.00", body.Details.TotalGhs.String())
	assert.Equal(t, "100.00", market.Customer.GetBalance())
}

func TestCheckout_RefusesAnUnavailableDriverBeforeAnyCharge(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("100.00")
	market.ExecuteSQL(`UPDATE drivers SET online = false`)

	for _, payment := range []apitest.Object{{}, apitest.PayByCash, apitest.PayByMobileMoney(apitest.SuffixSucceeds)} {
		market.CheckOut(payment).RequireError(openapi.ErrorCodeDriverUnavailable)
	}

	assert.Empty(t, market.Gateway.ListCharges())
	assert.Equal(t, "100.00", market.Customer.GetBalance())
}

func TestCheckout_RefusesMobileMoneyAndCardsWithoutAGateway(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t, apitest.WithoutGateway)

	for _, payment := range []apitest.Object{apitest.PayByMobileMoney(apitest.SuffixSucceeds), payByNewCard} {
		market.CheckOut(payment).RequireError(openapi.ErrorCodePaymentMethodUnavailable)
		market.Customer.TopUp("50", payment).RequireError(openapi.ErrorCodePaymentMethodUnavailable)
	}

	assert.Zero(t, market.CountRows("payments"))
}
