package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// Acceptance check 4.
func TestCheckout_RefusesCashForContactless(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	response := market.CheckOut(apitest.PayByCash, apitest.Object{"service": "contactless"})

	response.RequireError(openapi.ErrorCodePrepaymentRequired)
}

func TestCheckout_RefusesCashWithoutAPhoneNumber(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	customer := market.SignUpCustomer(apitest.Object{"phone": nil})

	customer.CheckOut(market.Driver, apitest.PayByCash).RequireError(openapi.ErrorCodePhoneRequired)
}

func TestCheckout_AllowsThreeOpenUnpaidBookings(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	cancelled := market.Customer.BookRubbish(market.Driver, apitest.PayByCash)
	market.Customer.CancelBooking(cancelled.ID).RequireSuccess()

	responses := apitest.SendConcurrently(5, func(int) *apitest.Response { return market.CheckOut(apitest.PayByCash) })

	assert.Equal(t, map[openapi.ErrorCode]int{"": 3, openapi.ErrorCodeUnpaidLimitReached: 2}, apitest.CountErrorCodes(responses))
}

func TestCashPayment_SucceedsWhenTheDriverCompletesTheJob(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	booking := market.Customer.BookRubbish(market.Driver, apitest.PayByCash)
	inProgress := market.Driver.AdvanceBooking(booking.ID, openapi.BookingStatusInProgress)
	require.Equal(t, openapi.PaymentStatusPending, inProgress.Payment.Status)

	market.Driver.AdvanceBooking(booking.ID, openapi.BookingStatusCompleted)

	assert.Equal(t, openapi.PaymentStatusSucceeded, market.Customer.GetPayment(booking.Payment.ID).Status)
}

func TestCancelBooking_VoidsUnpaidCashWithoutARefund(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	booking := market.Customer.BookRubbish(market.Driver, apitest.PayByCash)

	market.Customer.CancelBooking(booking.ID).RequireSuccess()

	requireFailure(t, market.Customer.GetPayment(booking.Payment.ID), openapi.PaymentFailureCodeCancelled)
	assert.Equal(t, "0.00", market.Customer.GetBalance())
	assert.Zero(t, market.CountRows("notifications WHERE type = 'refund_issued'"))
}

func TestCancelPayment_RefusesToVoidTheCashOfAnOpenBooking(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	booking := market.Customer.BookRubbish(market.Driver, apitest.PayByCash)

	market.Customer.CancelPayment(booking.Payment.ID).RequireError(openapi.ErrorCodePaymentNotPending)
}
