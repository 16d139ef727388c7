package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/openapi"
	"soako/test/apitest"
)

func applyPromo(code string) apitest.Object {
	return apitest.Object{"promoCode": code}
}

func getUsedCount(market apitest.Marketplace) int {
	return apitest.QueryValue[int](market.Server, `SELECT used_count FROM promo_codes`)
}

// Acceptance check 3.
func TestCreateQuote_GivesTheReasonForRefusingAPromoCode(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("EXPIRED", apitest.Object{"valid_to": apitest.StartTime.Add(-time.Second)})
	market.InsertPromoCode("EARLY", apitest.Object{"valid_from": apitest.StartTime.Add(time.Second)})
	market.InsertPromoCode("GONE", apitest.Object{"max_uses": 0})
	market.InsertPromoCode("TOW", apitest.Object{"services": "{towing}"})
	market.InsertPromoCode("USED")
	market.CheckOut(apitest.PayByCash, applyPromo("USED")).RequireSuccess()

	for code, expectedCode := range map[string]openapi.ErrorCode{
		"EXPIRED": openapi.ErrorCodePromoExpired,
		"EARLY":   openapi.ErrorCodePromoNotStarted,
		"GONE":    openapi.ErrorCodePromoExhausted,
		"TOW":     openapi.ErrorCodePromoServiceMismatch,
		"USED":    openapi.ErrorCodePromoUserLimitReached,
		"%":       openapi.ErrorCodePromoUnknown,
	} {
		market.Customer.RequestQuote(applyPromo(code)).RequireError(expectedCode)
	}
}

func TestCheckout_IgnoresTheCaseAndSpacesOfAPromoCode(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("AKWAABA")

	booking := market.Customer.BookRubbish(market.Driver, apitest.PayByCash, applyPromo(" akwaaba "))

	assert.Equal(t, "AKWAABA", *booking.PromoCode)
	assert.Equal(t, "18.00", booking.TotalGhs.String())
}

func TestCreateQuote_AppliesARubbishCodeToContactless(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("BINS", apitest.Object{"services": "{rubbish}"})

	response := market.Customer.RequestQuote(applyPromo("BINS"), apitest.Object{"service": "contactless"})

	assert.Equal(t, "2.00", apitest.Decode[openapi.Quote](response).DiscountGhs.String())
}

// Scenario 5.
func TestCheckout_ChargesTheFullPriceAfterTheCodeIsRemoved(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("100.00")
	market.InsertPromoCode("AKWAABA")
	large := apitest.Object{"details": apitest.Object{"size": "large"}}
	quote := apitest.Decode[openapi.Quote](market.Customer.RequestQuote(large, applyPromo("AKWAABA")))
	require.Equal(t, "40.50", quote.TotalGhs.String())

	market.CheckOut(large, apitest.Object{"expectedTotalGhs": "45.00"}).RequireSuccess()

	assert.Equal(t, "55.00", market.Customer.GetBalance())
	assert.Zero(t, getUsedCount(market))
}

func TestCheckout_MakesNoGatewayCallForATotalOfZero(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("FREE", apitest.Object{"percent_off": nil, "amount_off_ghs": 50})

	booking := market.Customer.BookRubbish(market.Driver, applyPromo("FREE"), apitest.PayByMobileMoney(apitest.SuffixSucceeds))

	assert.Equal(t, "0.00", booking.TotalGhs.String())
	assert.Equal(t, openapi.PaymentStatusSucceeded, booking.Payment.Status)
	assert.Empty(t, market.Gateway.ListCharges())
}

func TestCancelBooking_ReleasesThePromoUseOfAFreeBooking(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("FREE", apitest.Object{"percent_off": 100})
	booking := market.Customer.BookRubbish(market.Driver, applyPromo("FREE"))

	market.Customer.CancelBooking(booking.ID).RequireSuccess()

	assert.Zero(t, getUsedCount(market))
	assert.Empty(t, market.Customer.ListWalletTransactions())
}

func TestCheckout_ReservesAPromoUseUntilThePaymentFails(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("AKWAABA")
	market.StartMobileMoneyCheckout(fakegateway.SuffixFails, applyPromo("AKWAABA"))
	require.Equal(t, 1, getUsedCount(market))

	market.AdvanceClock(fakegateway.AnswerDelay)

	assert.Zero(t, getUsedCount(market))
}

func TestCheckout_RedeemsTheLastUseOnceAmong50Customers(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("LAST", apitest.Object{"max_uses": 1})
	request := market.Customer.BuildCheckoutRequest(market.Driver, apitest.PayByCash, applyPromo("LAST"))
	customers := make([]*apitest.Client, 50)
	for index := range customers {
		customers[index] = market.SignUpCustomer().WithNewIdempotencyKey()
	}

	responses := apitest.SendConcurrently(len(customers), func(index int) *apitest.Response {
		return customers[index].Post("/checkouts", request)
	})

	assert.Equal(t, map[openapi.ErrorCode]int{"": 1, openapi.ErrorCodePromoExhausted: 49}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, market.CountRows("bookings"))
}

func TestCheckout_KeepsConcurrentRequestsWithinThePerUserLimit(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("500.00")
	market.InsertPromoCode("TWICE", apitest.Object{"per_user_limit": 2})
	request := market.Customer.BuildCheckoutRequest(market.Driver, applyPromo("TWICE"))

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response {
		return market.Customer.WithNewIdempotencyKey().Post("/checkouts", request)
	})

	assert.Equal(t, map[openapi.ErrorCode]int{"": 2, openapi.ErrorCodePromoUserLimitReached: 8}, apitest.CountErrorCodes(responses))
}
