package fakegateway_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/openapi"
	"soako/internal/payments"
)

// contractFixture is a gateway under test, with the means to act as the payer.
type contractFixture struct {
	payments.PaymentGateway
	t           *testing.T
	clock       *clockwork.FakeClock
	cardPageURL string
}

// runAgainstBothGateways runs test against the fake, and against the production client talking to the fake.
func runAgainstBothGateways(t *testing.T, test func(*testing.T, contractFixture)) {
	for name, isOverHTTP := range map[string]bool{"fake": false, "HTTP client": true} {
		t.Run(name, func(t *testing.T) {
			clock := clockwork.NewFakeClock()
			fake := fakegateway.New(clock)
			gin.SetMode(gin.TestMode)
			router := gin.New()
			fake.RegisterRoutes(router)
			router.Any("/v1/*path", gin.WrapH(http.StripPrefix("/v1", fake.NewHTTPHandler("key"))))
			server := httptest.NewServer(router)
			t.Cleanup(server.Close)

			fixture := contractFixture{fake, t, clock, server.URL + "/dev/gateway/cards/"}
			if isOverHTTP {
				var err error
				fixture.PaymentGateway, err = payments.NewHTTPGateway(server.URL+"/v1/", "key")
				require.NoError(t, err)
			}
			test(t, fixture)
		})
	}
}

func buildRequest(method payments.ChargeMethod) payments.ChargeRequest {
	return payments.ChargeRequest{
		Reference: uuid.New(), AmountMinor: 4050, Currency: "GHS", CustomerEmail: "ama@example.com", Method: method,
	}
}

func buildMobileMoneyRequest(suffix string) payments.ChargeRequest {
	request := buildRequest(payments.ChargeMobileMoney)
	request.PhoneNumber, request.Network = new("+23324123"+suffix), new(openapi.MobileNetworkMtn)
	return request
}

func (f contractFixture) createCharge(request payments.ChargeRequest) payments.Charge {
	charge, err := f.CreateCharge(f.t.Context(), request)
	require.NoError(f.t, err)
	return charge
}

func (f contractFixture) getChargeAfter(delay time.Duration, reference uuid.UUID) payments.Charge {
	f.clock.Advance(delay)
	charge, err := f.GetChargeStatus(f.t.Context(), reference)
	require.NoError(f.t, err)
	return charge
}

func TestContract_ANewChargeIsPendingWithANextAction(t *testing.T) {
	runAgainstBothGateways(t, func(t *testing.T, gateway contractFixture) {
		request := buildMobileMoneyRequest("4567")

		charge := gateway.createCharge(request)

		assert.Equal(t, request.Reference, charge.Reference)
		assert.Equal(t, payments.ChargePending, charge.Status)
		assert.Equal(t, openapi.NextActionTypeApproveOnPhone, charge.NextAction.Type)
	})
}

func TestContract_ASuccessReportsWhatWasCollected(t *testing.T) {
	runAgainstBothGateways(t, func(t *testing.T, gateway contractFixture) {
		pending := gateway.createCharge(buildMobileMoneyRequest("4567"))

		actual := gateway.getChargeAfter(fakegateway.AnswerDelay, pending.Reference)

		assert.Equal(t, payments.Charge{
			Reference: pending.Reference, Status: payments.ChargeSucceeded, ProviderRef: pending.ProviderRef,
			AmountMinor: 4050, Currency: "GHS",
		}, actual)
	})
}

func TestContract_ARefusalIsAFailedChargeAndNotAnError(t *testing.T) {
	runAgainstBothGateways(t, func(t *testing.T, gateway contractFixture) {
		pending := gateway.createCharge(buildMobileMoneyRequest(fakegateway.SuffixFails))

		charge := gateway.getChargeAfter(fakegateway.AnswerDelay, pending.Reference)

		assert.Equal(t, payments.ChargeFailed, charge.Status)
		assert.Equal(t, openapi.PaymentFailureCodeDeclined, charge.FailureCode)
	})
}

func TestContract_ARepeatedReferenceStartsNoSecondCharge(t *testing.T) {
	runAgainstBothGateways(t, func(t *testing.T, gateway contractFixture) {
		request := buildMobileMoneyRequest("4567")
		gateway.createCharge(request)
		expected := gateway.getChargeAfter(fakegateway.AnswerDelay, request.Reference)

		assert.Equal(t, expected, gateway.createCharge(request))
	})
}

func TestContract_AnUnknownReferenceIsNotFound(t *testing.T) {
	runAgainstBothGateways(t, func(t *testing.T, gateway contractFixture) {
		_, err := gateway.GetChargeStatus(t.Context(), uuid.New())

		assert.ErrorIs(t, err, payments.ErrChargeNotFound)
	})
}

func TestContract_ACodeIsSubmittedUnderTheSameReference(t *testing.T) {
	runAgainstBothGateways(t, func(t *testing.T, gateway contractFixture) {
		request := buildMobileMoneyRequest(fakegateway.SuffixAsksForCode)
		require.Equal(t, openapi.NextActionTypeSubmitOtp, gateway.createCharge(request).NextAction.Type)

		request.OTP = new(fakegateway.OTP)
		gateway.createCharge(request)

		assert.Equal(t, payments.ChargeSucceeded, gateway.getChargeAfter(fakegateway.AnswerDelay, request.Reference).Status)
	})
}

func TestContract_AHostedCardYieldsATokenThatPaysAgain(t *testing.T) {
	runAgainstBothGateways(t, func(t *testing.T, gateway contractFixture) {
		hosted := gateway.createCharge(buildRequest(payments.ChargeHostedCard))
		require.Equal(t, openapi.NextActionTypeRedirect, hosted.NextAction.Type)
		response, err := http.PostForm(gateway.cardPageURL+hosted.Reference.String(),
			map[string][]string{"decision": {"approve"}, "brand": {"visa"}})
		require.NoError(t, err)
		require.NoError(t, response.Body.Close())

		request := buildRequest(payments.ChargeCardToken)
		request.CardToken = &gateway.getChargeAfter(0, hosted.Reference).Card.Token
		gateway.createCharge(request)

		assert.Equal(t, payments.ChargeSucceeded, gateway.getChargeAfter(fakegateway.AnswerDelay, request.Reference).Status)
	})
}
