package api_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"soako/dev/fakegateway"
	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestWebhook_SettlesAPaymentWithoutWaitingForThePoll(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.Clock.Advance(fakegateway.AnswerDelay)

	responses := apitest.SendConcurrently(10, func(int) *apitest.Response { return market.SendWebhook(pending.ID) })

	assert.Equal(t, map[openapi.ErrorCode]int{"": 10}, apitest.CountErrorCodes(responses))
	assert.Equal(t, 1, market.CountRows("bookings"))
}

func TestWebhook_ChangesNothingWithABadSignature(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(apitest.SuffixSucceeds)
	market.Clock.Advance(fakegateway.AnswerDelay)
	body := fmt.Appendf(nil, `{"reference": %q}`, pending.ID)

	for _, signature := range []string{"", "not hex", apitest.SignWebhook("another secret", body)} {
		market.NewAnonymousClient().WithHeader("X-Signature", signature).Post("/webhooks/payments", body).
			RequireError(openapi.ErrorCodeUnauthenticated)
	}

	assert.Equal(t, pending, market.Customer.GetPayment(pending.ID))
}

func TestWebhook_IsRefusedWhileNoSecretIsConfigured(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.PaymentGateway.WebhookSecret = ""
	})
	body := fmt.Appendf(nil, `{"reference": %q}`, uuid.New())

	response := server.NewAnonymousClient().WithHeader("X-Signature", apitest.SignWebhook("", body)).Post("/webhooks/payments", body)

	response.RequireError(openapi.ErrorCodeUnauthenticated)
}

func TestWebhook_DoesNotSettleAChargeThatIsStillPending(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := market.StartMobileMoneyCheckout(fakegateway.SuffixNeverAnswers)

	market.SendWebhook(pending.ID).RequireSuccess()

	assert.Equal(t, pending, market.Customer.GetPayment(pending.ID))
}

func TestWebhook_IgnoresAReferenceThatIsNotAGatewayPayment(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	cash := apitest.DecodePayment(market.CheckOut(apitest.PayByCash))

	market.SendWebhook(uuid.New()).RequireSuccess()
	market.SendWebhook(cash.ID).RequireSuccess()

	assert.Equal(t, cash, market.Customer.GetPayment(cash.ID))
}
