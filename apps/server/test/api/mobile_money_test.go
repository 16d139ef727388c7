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

func requireFailure(t *testing.T, payment openapi.Payment, expectedCode openapi.PaymentFailureCode) {
	t.Helper()
	require.Equal(t, openapi.PaymentStatusFailed, payment.Status)
	require.Equal(t, expectedCode, *payment.FailureCode)
}

func TestMobileMoney_StaysPendingWithoutABookingUntilApproved(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	payment := apitest.DecodePayment(market.CheckOut(apitest.Object{
		"payment": apitest.Object{"method": "momo", "phone": "+233 (0)20 123 4567", "network": "mtn"},
	}))

	assert.Equal(t, openapi.PaymentStatusPending, payment.Status)
	assert.Equal(t, openapi.NextActionTypeApproveOnPhone, payment.NextAction.Type)
	assert.Equal(t, "+233201234567", *payment.Phone)
	assert.Equal(t, apitest.StartTime.Add(5*time.Minute), *payment.ExpiresAt)
	assert.Zero(t, market.CountRows("bookings"))
}

func TestMobileMoney_BooksAtTheCheckoutPriceOnSuccess(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.ExecuteSQL(`UPDATE price_rules SET base_ghs = 25`)

	market.AdvanceClock(fakegateway.AnswerDelay)

	booking := market.Customer.GetBooking(*market.Customer.GetPayment(pending.ID).BookingID)
	assert.Equal(t, openapi.PaymentStatusSucceeded, booking.Payment.Status)
	assert.Equal(t, "20.00", booking.TotalGhs.String())
	assert.Equal(t, market.Driver.User.ID, *booking.DriverID)
}

func TestMobileMoney_PublishesTheResult(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	socket := market.Customer.OpenSocket()

	market.AdvanceClock(fakegateway.AnswerDelay)

	expected := openapi.PaymentStatusEvent{PaymentID: pending.ID, Status: openapi.PaymentStatusSucceeded}
	assert.Equal(t, expected, apitest.WaitForEvent[openapi.PaymentStatusEvent](socket, "payment:status"))
}

func TestMobileMoney_OffersTheBookingToTheNextDriverIfTheChosenOneHasGone(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.ExecuteSQL(`UPDATE drivers SET online = false`)
	nextDriver := market.CreateDriver()

	market.AdvanceClock(fakegateway.AnswerDelay)

	assert.Equal(t, nextDriver.User.ID, *market.Customer.GetBooking(*market.Customer.GetPayment(pending.ID).BookingID).DriverID)
}

func TestMobileMoney_BooksAPlaceThatWasDeletedDuringTheWait(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	place := market.Customer.SavePlace()
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds, apitest.Object{"placeId": place.ID})
	market.Customer.Delete("/places/" + place.ID.String()).RequireSuccess()

	market.AdvanceClock(fakegateway.AnswerDelay)

	booking := market.Customer.GetBooking(*market.Customer.GetPayment(pending.ID).BookingID)
	assert.Equal(t, place.AddressText, booking.Location.AddressText)
}

func TestMobileMoney_FailsWithTheGatewaysReason(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixFails)

	market.AdvanceClock(fakegateway.AnswerDelay)

	requireFailure(t, market.Customer.GetPayment(pending.ID), openapi.PaymentFailureCodeDeclined)
	assert.Zero(t, market.CountRows("bookings"))
}

func TestMobileMoney_TimesOutAtFiveMinutesAndDropsTheAddress(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixNeverAnswers)
	market.AdvanceClock(5*time.Minute - time.Second)
	require.Equal(t, openapi.PaymentStatusPending, market.Customer.GetPayment(pending.ID).Status)

	market.AdvanceClock(time.Second)

	requireFailure(t, market.Customer.GetPayment(pending.ID), openapi.PaymentFailureCodeTimedOut)
	assert.Zero(t, market.CountRows("bookings"))
	assert.Zero(t, market.CountRows("payments WHERE booking_draft IS NOT NULL"))
}

func TestPayment_IsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixAsksForCode)

	market.Driver.Get("/payments/" + pending.ID.String()).RequireError(openapi.ErrorCodeNotFound)
	market.Driver.SubmitOTP(pending.ID, fakegateway.OTP).RequireError(openapi.ErrorCodeNotFound)
	market.Driver.CancelPayment(pending.ID).RequireError(openapi.ErrorCodeNotFound)
}

func TestCancelPayment_LeavesASucceededPaymentUnchanged(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.AdvanceClock(fakegateway.AnswerDelay)

	payment := apitest.Decode[openapi.Payment](market.Customer.CancelPayment(pending.ID))

	assert.Equal(t, openapi.PaymentStatusSucceeded, payment.Status)
}

// Acceptance check 8.
func TestCancelBooking_RefundsAssignedMobileMoneyBookingToTheWallet(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.AdvanceClock(fakegateway.AnswerDelay)
	bookingID := *market.Customer.GetPayment(pending.ID).BookingID
	market.Driver.AdvanceBooking(bookingID, openapi.BookingStatusAssigned)

	booking := apitest.Decode[openapi.Booking](market.Customer.CancelBooking(bookingID))

	assert.Equal(t, openapi.BookingStatusCancelled, booking.Status)
	assert.Equal(t, openapi.PaymentStatusRefunded, booking.Payment.Status)
	transactions := market.Customer.ListWalletTransactions()
	require.Len(t, transactions, 1)
	assert.Equal(t, openapi.WalletTransactionTypeRefund, transactions[0].Type)
	assert.Equal(t, "20.00", transactions[0].AmountGhs.String())
}
