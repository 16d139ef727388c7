package api_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"soako/dev/fakegateway"
	"soako/internal/money"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/test/apitest"
)

var errGatewayUnreachable = errors.New("the gateway is unreachable")

const lateCreditNotifications = "notifications WHERE type = 'late_payment_credited'"

// alterSuccess changes what the gateway reports as collected.
func alterSuccess(alter func(*payments.Charge)) apitest.Option {
	return apitest.InterceptGateway(func(call apitest.GatewayCall) (payments.Charge, error) {
		charge, err := call.Forward()
		if charge.Status == payments.ChargeSucceeded {
			alter(&charge)
		}
		return charge, err
	})
}

// Scenario 3.
func TestLateSuccess_CreditsOnceAndNotifiesOnceWithoutABooking(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixSucceedsLate)
	market.AdvanceClock(5 * time.Minute)

	market.AdvanceClock(30 * time.Second)
	market.SendWebhook(pending.ID).RequireSuccess()
	market.AdvanceClock(time.Hour)

	payment := market.Customer.GetPayment(pending.ID)
	requireFailure(t, payment, openapi.PaymentFailureCodeTimedOut)
	assert.Equal(t, "20.00", payment.CreditedGhs.String())
	assert.Equal(t, "20.00", market.Customer.GetBalance())
	assert.Zero(t, market.CountRows("bookings"))
	assert.Equal(t, 1, market.CountRows(lateCreditNotifications))
}

func TestLateSuccess_CreatesNoBookingEvenBeforeTheTimeoutJobHasRun(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixSucceedsLate)
	market.Clock.Advance(fakegateway.LateDelay)

	market.SendWebhook(pending.ID).RequireSuccess()

	assert.Zero(t, market.CountRows("bookings"))
	assert.Equal(t, "20.00", market.Customer.GetBalance())
}

func TestLateSuccess_CreditsTheWalletAfterTheCustomerChoseAnotherMethod(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.Customer.CancelPayment(pending.ID).RequireSuccess()
	market.CheckOut(apitest.PayByCash).RequireSuccess()

	market.AdvanceClock(fakegateway.AnswerDelay)

	assert.Equal(t, 1, market.CountRows("bookings"))
	assert.Equal(t, "20.00", market.Customer.GetBalance())
}

func TestLateSuccess_ForADeletedAccountIsListedForOperations(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.StartMobileMoneyCheckout(fakegateway.SuffixSucceedsLate)
	market.AdvanceClock(5 * time.Minute)
	market.Customer.Post("/me/deletion", apitest.Object{"password": apitest.Password}).RequireSuccess()

	market.AdvanceClock(30 * time.Second)

	assert.Equal(t, 1, market.CountRows("deleted_account_balances WHERE balance_ghs = 20"))
	assert.Zero(t, market.CountRows(lateCreditNotifications))
}

func TestDifferentAmount_CreditsWhatWasReceivedWithoutABooking(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t, alterSuccess(func(charge *payments.Charge) { charge.AmountMinor = 1999 }))
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)

	market.AdvanceClock(fakegateway.AnswerDelay)

	requireFailure(t, market.Customer.GetPayment(pending.ID), openapi.PaymentFailureCodeAmountMismatch)
	assert.Equal(t, "19.99", market.Customer.GetBalance())
	assert.Zero(t, market.CountRows("bookings"))
	assert.Equal(t, 1, market.CountRows(lateCreditNotifications))
}

func TestDifferentCurrency_CreditsNothingAndFlagsThePayment(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t, alterSuccess(func(charge *payments.Charge) { charge.Currency = "NGN" }))
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)

	market.AdvanceClock(fakegateway.AnswerDelay)

	requireFailure(t, market.Customer.GetPayment(pending.ID), openapi.PaymentFailureCodeCurrencyMismatch)
	assert.Equal(t, "0.00", market.Customer.GetBalance())
	assert.Equal(t, 1, market.CountRows("flagged_payments WHERE received_currency = 'NGN'"))
}

func TestLostReply_LeavesThePaymentPendingUntilAPollSettlesIt(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t, apitest.InterceptGateway(func(call apitest.GatewayCall) (payments.Charge, error) {
		charge, err := call.Forward()
		if call.IsCreate {
			return payments.Charge{}, errGatewayUnreachable
		}
		return charge, err
	}))
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	require.Equal(t, openapi.PaymentStatusPending, pending.Status)

	market.AdvanceClock(fakegateway.AnswerDelay)

	assert.NotNil(t, market.Customer.GetPayment(pending.ID).BookingID)
}

func TestCrashAfterTheGatewayCall_IsRecoveredByAnotherReplicasPoll(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t, apitest.InterceptGateway(func(call apitest.GatewayCall) (payments.Charge, error) {
		charge, err := call.Forward()
		if call.IsCreate {
			panic("the process ends here")
		}
		return charge, err
	}))
	market.CheckOut(apitest.PayByMobileMoney(apitest.SuffixSucceeds)).RequireError(openapi.ErrorCodeInternal)
	require.Equal(t, 1, market.CountRows("payments WHERE status = 'initiated'"))

	market.StartReplica().AdvanceClock(fakegateway.AnswerDelay)

	assert.Equal(t, 1, market.CountRows("bookings"))
}

func TestGatewayCalls_HaveADeadlineWithinTenSeconds(t *testing.T) {
	t.Parallel()
	deadlines := make(chan time.Time, 2)
	market := apitest.StartMarketplace(t, apitest.InterceptGateway(func(call apitest.GatewayCall) (payments.Charge, error) {
		deadline, _ := call.Context.Deadline()
		deadlines <- deadline
		return call.Forward()
	}))

	market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.AdvanceClock(fakegateway.AnswerDelay)

	require.Len(t, deadlines, 2)
	for range 2 {
		assert.WithinRange(t, <-deadlines, time.Now().Add(-time.Minute), time.Now().Add(10*time.Second))
	}
}

func TestHangingPoll_DoesNotDelayTheTimeout(t *testing.T) {
	t.Parallel()
	pollStarted, timeoutChecked := make(chan struct{}), make(chan struct{})
	market := apitest.StartMarketplace(t, apitest.InterceptGateway(func(call apitest.GatewayCall) (payments.Charge, error) {
		if !call.IsCreate {
			close(pollStarted)
			<-timeoutChecked
		}
		return call.Forward()
	}))
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixNeverAnswers)
	market.Clock.Advance(5 * time.Minute)
	var poll errgroup.Group
	poll.Go(func() error { return market.App.Services.Checkout.PollOpenPayments(t.Context()) })
	<-pollStarted

	err := market.App.Services.Checkout.ExpirePayments(t.Context())

	payment := market.Customer.GetPayment(pending.ID)
	close(timeoutChecked)
	require.NoError(t, errors.Join(err, poll.Wait()))
	requireFailure(t, payment, openapi.PaymentFailureCodeTimedOut)
}

func TestPolling_BacksOffAndStopsAfter72Hours(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.StartMobileMoneyCheckout(fakegateway.SuffixNeverAnswers)
	market.AdvanceClock(5 * time.Minute)

	pollCount := 0
	for ; market.CountRows("payments WHERE next_poll_at IS NOT NULL") > 0 && pollCount < 1000; pollCount++ {
		market.Clock.Advance(market.Clock.Until(apitest.QueryValue[time.Time](market.Server, `SELECT next_poll_at FROM payments`)))
		require.NoError(t, market.App.Services.Checkout.PollAbandonedPayments(t.Context()))
	}

	assert.Less(t, pollCount, 150)
	assert.WithinRange(t, market.Clock.Now(), apitest.StartTime.Add(72*time.Hour), apitest.StartTime.Add(73*time.Hour))
}

// A provider may name the card page or the code prompt only in its answer to the charge.
func TestDroppedConnection_KeepsTheGatewaysFirstAnswer(t *testing.T) {
	t.Parallel()
	requestContext, dropConnection := context.WithCancel(t.Context())
	market := apitest.StartMarketplace(t, apitest.InterceptGateway(func(call apitest.GatewayCall) (payments.Charge, error) {
		dropConnection()
		return call.Forward()
	}))
	request := openapi.TopUpRequest{AmountGhs: money.MustParse("20.00"), Payment: openapi.PaymentChoice{Method: openapi.PaymentMethodCard}}

	_, _ = market.App.Services.Checkout.CreateTopUp(requestContext, market.Customer.User.ID, "key", request)

	assert.Equal(t, 1, market.CountRows("payments WHERE next_action->>'type' = 'redirect'"))
}
