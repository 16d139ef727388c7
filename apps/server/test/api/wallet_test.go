package api_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/dev/fakegateway"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// Scenario 6. The app removes separators and the currency sign, and sends these.
func TestTopUp_CreditsAnAmountWithinTheLimits(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	for amount, expectedCredit := range map[string]string{"1000": "1000.00", "50.5": "50.50", "5": "5.00", "5000.00": "5000.00"} {
		market.Customer.TopUp(amount).RequireSuccess()
		market.AdvanceClock(fakegateway.AnswerDelay)

		assert.Equal(t, expectedCredit, market.Customer.ListWalletTransactions()[0].AmountGhs.String())
	}
	assert.Equal(t, "6055.50", market.Customer.GetBalance())
}

// Scenario 6.
func TestTopUp_RefusesAnAmountWithTheReason(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	for amount, expectedCode := range map[string]openapi.ErrorCode{
		"4.99":    openapi.ErrorCodeTopUpTooSmall,
		"-50":     openapi.ErrorCodeTopUpTooSmall,
		"5000.01": openapi.ErrorCodeTopUpTooLarge,
		"5,50":    openapi.ErrorCodeInvalidRequest,
		"1e3":     openapi.ErrorCodeInvalidRequest,
		"5.005":   openapi.ErrorCodeInvalidRequest,
	} {
		assert.Equal(t, "amountGhs", *market.Customer.TopUp(amount).RequireError(expectedCode).Details.Field)
	}
}

func TestTopUp_RefusesWalletAndCash(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	for _, method := range []string{"wallet", "cash"} {
		market.Customer.TopUp("50", apitest.Object{"payment": apitest.Object{"method": method}}).
			RequireError(openapi.ErrorCodeInvalidRequest)
	}
}

func TestTopUp_ChargesOnceForARepeatedKey(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	customer := market.Customer.WithNewIdempotencyKey()
	request := apitest.Merge(apitest.PayByMobileMoney(apitest.SuffixSucceeds), apitest.Object{"amountGhs": "50"})

	responses := apitest.SendConcurrently(3, func(int) *apitest.Response { return customer.Post("/wallet/top-ups", request) })
	market.AdvanceClock(fakegateway.AnswerDelay)

	assert.Equal(t, map[openapi.ErrorCode]int{"": 3}, apitest.CountErrorCodes(responses))
	assert.Equal(t, "50.00", customer.GetBalance())
}

func TestTopUp_LimitsUnpaidChargesPerPhoneNumberAcrossUsers(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	for range 10 {
		market.Customer.TopUp("5").RequireSuccess()
	}

	market.SignUpCustomer().TopUp("5").RequireError(openapi.ErrorCodeRateLimited)

	assert.Len(t, market.Gateway.ListCharges(), 10)
}

func TestTopUp_LimitsUnpaidChargesPerUser(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	for range 20 {
		market.Customer.TopUp("5", payByNewCard).RequireSuccess()
	}

	market.Customer.TopUp("5").RequireError(openapi.ErrorCodeRateLimited)
}

func TestTopUp_DoesNotCountPaidChargesTowardsTheLimit(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	for range 10 {
		market.Customer.TopUp("5").RequireSuccess()
	}
	market.AdvanceClock(fakegateway.AnswerDelay)

	market.Customer.TopUp("5").RequireSuccess()
}

func TestListWalletTransactions_PagesNewestFirstWithLinksToBookings(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("100.00")
	market.SignUpCustomer().FundWallet("7.00")
	booking := market.Customer.BookRubbish(market.Driver)
	market.Customer.CancelBooking(booking.ID).RequireSuccess()

	first := apitest.Decode[openapi.WalletTransactionPage](market.Customer.Get("/wallet/transactions?limit=2"))
	second := apitest.Decode[openapi.WalletTransactionPage](market.Customer.Get("/wallet/transactions?cursor=" + *first.NextCursor))

	var actualRows []string
	for _, item := range append(first.Items, second.Items...) {
		actualRows = append(actualRows, fmt.Sprint(item.Type, " ", item.AmountGhs, " ", item.BalanceAfter))
	}
	assert.Equal(t, []string{"refund 20.00 100.00", "charge -20.00 80.00", "topup 100.00 100.00"}, actualRows)
	assert.Equal(t, booking.ID, *first.Items[0].BookingID)
	assert.Nil(t, second.NextCursor)
}

func TestWalletTables_RefuseChangesThatWouldBreakTheLedger(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("100.00")

	for statement, expectedError := range map[string]string{
		`UPDATE wallet_txns SET amount_ghs = 200`: "append-only",
		`DELETE FROM wallet_txns`:                 "append-only",
		`TRUNCATE wallet_txns`:                    "append-only",
		`UPDATE wallets SET balance_ghs = -0.01`:  "wallets_balance_not_negative",
		`INSERT INTO wallet_txns (user_id, type, amount_ghs, balance_after, payment_id)
			SELECT user_id, 'refund', 100, 200, payment_id FROM wallet_txns`: "wallet_txns_one_credit_per_payment",
	} {
		assert.ErrorContains(t, market.DB.Exec(statement).Error, expectedError)
	}
}
