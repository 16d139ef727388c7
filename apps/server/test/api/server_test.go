package api_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/openapi"
	"soako/test/apitest"
)

func sendUntilRefused(client *apitest.Client, path string) *apitest.Response {
	response := client.Get(path)
	for attempt := 0; attempt < 5000 && response.Status == http.StatusOK; attempt++ {
		response = client.Get(path)
	}
	return response
}

func limitToOneRequestPerSecond(settings *config.Config, _ *app.Dependencies) {
	settings.RequestsPerSecond = 1
}

func TestGetConfig_ReportsUnconfiguredServicesAsDisabled(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) {
		dependencies.PaymentGateway, dependencies.PushSender, dependencies.MailSender = nil, nil, nil
	})

	actual := apitest.Decode[openapi.Config](server.NewAnonymousClient().Get("/config"))

	assert.Equal(t, openapi.Config{ServerTime: apitest.StartTime}, actual)
}

func TestServer_RefusesJSONBodyOver64KiB(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewAnonymousClient()

	client.Post("/auth/sign-in", bytes.Repeat([]byte(" "), 64<<10+1)).RequireError(openapi.ErrorCodeRequestTooLarge)
}

func TestServer_RefusesUploadOver15MiBBeforeReadingIt(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer().WithHeader("Expect", "100-continue")

	customer.UploadFile(make([]byte, 15<<20)).RequireError(openapi.ErrorCodeRequestTooLarge)
}

func TestServer_RefusesPageSizeOver100(t *testing.T) {
	t.Parallel()

	apitest.StartServer(t).SignUpCustomer().Get("/notifications?limit=101").RequireError(openapi.ErrorCodeInvalidRequest)
}

func TestServer_LimitsRequestRateOfOneUserOnly(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, limitToOneRequestPerSecond)

	sendUntilRefused(server.SignUpCustomer(), "/me").RequireError(openapi.ErrorCodeRateLimited)

	server.SignUpCustomer().Get("/me").RequireSuccess()
}

func TestServer_IgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email
	exhaustSignInAttempts(server, email)

	response := server.NewAnonymousClient().WithHeader("X-Forwarded-For", "203.0.113.7").
		Post("/auth/sign-in", apitest.Object{"email": email, "password": apitest.Password})

	response.RequireError(openapi.ErrorCodeRateLimited)
}

func TestServer_UsesForwardedAddressFromTrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.TrustedProxies = []string{"127.0.0.1"} })
	email := server.SignUpCustomer().User.Email
	exhaustSignInAttempts(server, email)

	response := server.NewAnonymousClient().WithHeader("X-Forwarded-For", "203.0.113.7").
		Post("/auth/sign-in", apitest.Object{"email": email, "password": apitest.Password})

	response.RequireSuccess()
}

func TestServer_LogsRouteWithoutQuery(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.NewAnonymousClient().Get("/geocoding/search?query=labone").RequireSuccess()

	assert.Contains(t, server.Log.String(), "/geocoding/search")
	assert.NotContains(t, server.Log.String(), "labone")
}

func TestMetrics_AreServedOnlyByThePrivateHandler(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignUpCustomer()
	recorder := httptest.NewRecorder()

	server.App.NewPrivateHandler().ServeHTTP(recorder, httptest.NewRequest(http.MethodGet, "/metrics", nil))

	assert.Contains(t, recorder.Body.String(), `soako_request_duration_seconds_count{method="POST",route="/auth/sign-up",status="201"} 1`)
	server.NewAnonymousClient().Get("/metrics").RequireError(openapi.ErrorCodeNotFound)
}
