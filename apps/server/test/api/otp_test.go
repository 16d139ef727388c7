package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/test/apitest"
)

func TestSubmitOTP_CompletesThePaymentWithACodeTypedWithSeparators(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	for _, input := range []string{" 123 456 ", "123-456", addInvisibleCharacters("123456.")} {
		pending := market.StartMobileMoneyCheckout(fakegateway.SuffixAsksForCode)
		require.Equal(t, openapi.NextActionTypeSubmitOtp, pending.NextAction.Type)

		market.Customer.SubmitOTP(pending.ID, input).RequireSuccess()
		market.AdvanceClock(fakegateway.AnswerDelay)

		assert.Equal(t, openapi.PaymentStatusSucceeded, market.Customer.GetPayment(pending.ID).Status, input)
	}
}

func TestSubmitOTP_FailsThePaymentWithAWrongCode(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixAsksForCode)

	payment := apitest.Decode[openapi.Payment](market.Customer.SubmitOTP(pending.ID, "000000"))

	requireFailure(t, payment, openapi.PaymentFailureCodeOtpInvalid)
}

func TestSubmitOTP_RefusesACodeAfterTheTimeout(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixAsksForCode)
	market.Clock.Advance(5 * time.Minute)

	market.Customer.SubmitOTP(pending.ID, fakegateway.OTP).RequireError(openapi.ErrorCodePaymentNotPending)
}

func TestSubmitOTP_AllowsFiveCodesPerPayment(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t, apitest.InterceptGateway(func(call apitest.GatewayCall) (payments.Charge, error) {
		askAgain := &openapi.NextAction{Type: openapi.NextActionTypeSubmitOtp}
		return payments.Charge{Reference: call.Reference, Status: payments.ChargePending, NextAction: askAgain}, nil
	}))
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixAsksForCode)

	responses := apitest.SendConcurrently(7, func(int) *apitest.Response { return market.Customer.SubmitOTP(pending.ID, "000000") })

	assert.Equal(t, map[openapi.ErrorCode]int{"": 5, openapi.ErrorCodeRateLimited: 2}, apitest.CountErrorCodes(responses))
}
