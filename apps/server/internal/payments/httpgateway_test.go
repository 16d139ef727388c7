package payments_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/payments"
)

var reference = uuid.MustParse("7b0c6a52-3f0e-4c0b-9d55-0c6f4f6f2a11")

func startGateway(t *testing.T, handler http.HandlerFunc) *payments.HTTPGateway {
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	gateway, err := payments.NewHTTPGateway(server.URL, "api-key")
	require.NoError(t, err)
	return gateway
}

func TestHTTPGateway_UsesTheDocumentedFieldNames(t *testing.T) {
	gateway := startGateway(t, func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		assert.Equal(t, "POST /charges Bearer api-key", r.Method+" "+r.URL.Path+" "+r.Header.Get("Authorization"))
		assert.JSONEq(t, fmt.Sprintf(`{"reference": %q, "amountMinor": 2000, "currency": "GHS", "method": "card_token",
			"customerEmail": "ama@example.com", "cardToken": "token", "returnUrl": "soako://payment"}`, reference), string(body))
		fmt.Fprintf(w, `{"reference": %q, "status": "succeeded", "providerRef": "P1", "amountMinor": 2000, "currency": "GHS",
			"card": {"token": "token", "brand": "visa", "last4": "4242", "expiryMonth": 3, "expiryYear": 2031}}`, reference)
	})

	actual, err := gateway.CreateCharge(t.Context(), payments.ChargeRequest{
		Reference: reference, AmountMinor: 2000, Currency: "GHS", Method: payments.ChargeCardToken,
		CustomerEmail: "ama@example.com", CardToken: new("token"), ReturnURL: new("soako://payment"),
	})

	require.NoError(t, err)
	assert.Equal(t, payments.Charge{
		Reference: reference, Status: payments.ChargeSucceeded, ProviderRef: new("P1"), AmountMinor: 2000, Currency: "GHS",
		Card: &payments.ChargeCard{Token: "token", Brand: "visa", Last4: "4242", ExpiryMonth: 3, ExpiryYear: 2031},
	}, actual)
}

func TestHTTPGateway_ReportsABadResponseWithoutQuotingIt(t *testing.T) {
	const bodyFormat = `{"reference": %q, "status": %q, "card": {"token": "secret-token"}}`
	for expectedError, response := range map[string]struct {
		status int
		body   string
	}{
		"status 503":        {http.StatusServiceUnavailable, fmt.Sprintf(bodyFormat, reference, "succeeded")},
		"status 307":        {http.StatusTemporaryRedirect, ""},
		"not a JSON charge": {http.StatusOK, "secret-token"},
		"instead of":        {http.StatusOK, fmt.Sprintf(bodyFormat, uuid.New(), "succeeded")},
		"status is not":     {http.StatusOK, fmt.Sprintf(bodyFormat, reference, "secret-token")},
	} {
		gateway := startGateway(t, func(w http.ResponseWriter, _ *http.Request) {
			w.Header().Set("Location", "/moved")
			w.WriteHeader(response.status)
			fmt.Fprint(w, response.body)
		})

		_, err := gateway.GetChargeStatus(t.Context(), reference)

		require.ErrorContains(t, err, expectedError)
		assert.NotContains(t, err.Error(), "secret-token")
	}
}

func TestHTTPGateway_StopsWaitingWhenTheContextEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	gateway := startGateway(t, func(_ http.ResponseWriter, r *http.Request) {
		cancel()
		<-r.Context().Done()
	})

	_, err := gateway.GetChargeStatus(ctx, reference)

	assert.ErrorIs(t, err, context.Canceled)
}

func TestNewHTTPGateway_NamesTheSettingOfABadAddress(t *testing.T) {
	_, err := payments.NewHTTPGateway("gateway.example", "api-key")

	assert.ErrorContains(t, err, "PAYMENT_GATEWAY_URL")
}
