package api_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/openapi"
	"soako/test/apitest"
)

var payByNewCard = apitest.Object{"payment": apitest.Object{"method": "card", "returnUrl": "soako://payment"}}

func payBySavedCard(card openapi.SavedCard) apitest.Object {
	return apitest.Object{"payment": apitest.Object{"method": "card", "savedCardId": card.ID}}
}

// saveCard tops up 50.00 with a new card of the brand, and returns the customer's cards.
func saveCard(market apitest.Marketplace, brand string) []openapi.SavedCard {
	response := market.Customer.TopUp("50", apitest.Object{"payment": apitest.Object{"method": "card", "saveCard": true}})
	market.SubmitCardPage(apitest.DecodePayment(response), "approve", brand)
	market.AdvanceClock(fakegateway.AnswerDelay)
	return listCards(market.Customer)
}

func listCards(customer *apitest.Client) []openapi.SavedCard {
	return apitest.Decode[openapi.SavedCardPage](customer.Get("/cards")).Items
}

func TestNewCard_BooksAfterApprovalWithoutSavingTheCard(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := apitest.DecodePayment(market.CheckOut(payByNewCard))

	returnURL := market.SubmitCardPage(pending, "approve", "visa")
	market.AdvanceClock(fakegateway.AnswerDelay)

	payment := market.Customer.GetPayment(pending.ID)
	assert.Equal(t, "soako://payment", returnURL)
	assert.NotNil(t, payment.BookingID)
	assert.Equal(t, "4242", *payment.CardLast4)
	assert.Empty(t, listCards(market.Customer))
}

func TestNewCard_FailsWhenDeclined(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := apitest.DecodePayment(market.CheckOut(payByNewCard))

	market.SubmitCardPage(pending, "decline", "visa")
	market.AdvanceClock(fakegateway.AnswerDelay)

	requireFailure(t, market.Customer.GetPayment(pending.ID), openapi.PaymentFailureCodeDeclined)
}

func TestNewCard_TimesOutAt15Minutes(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	pending := apitest.DecodePayment(market.CheckOut(payByNewCard))
	market.AdvanceClock(15*time.Minute - time.Second)
	require.Equal(t, pending, market.Customer.GetPayment(pending.ID))

	market.AdvanceClock(time.Second)

	requireFailure(t, market.Customer.GetPayment(pending.ID), openapi.PaymentFailureCodeTimedOut)
}

func TestSavedCard_PaysWithoutTheCardPage(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	card := saveCard(market, "visa")[0]

	pending := apitest.DecodePayment(market.CheckOut(payBySavedCard(card)))
	market.AdvanceClock(fakegateway.AnswerDelay)

	assert.Nil(t, pending.NextAction)
	assert.NotNil(t, market.Customer.GetPayment(pending.ID).BookingID)
}

func TestSavedCard_IsListedOnceWhenSavedTwice(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	expected := saveCard(market, "visa")

	actual := saveCard(market, "visa")

	require.Len(t, actual, 1)
	assert.Equal(t, expected, actual)
}

func TestSetDefaultCard_MovesTheCardToTheTop(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	saveCard(market, "visa")
	mastercard := saveCard(market, "mastercard")[1]

	market.Customer.Post("/cards/"+mastercard.ID.String()+"/default", nil).RequireSuccess()

	cards := listCards(market.Customer)
	assert.Equal(t, mastercard.ID, cards[0].ID)
	assert.Equal(t, []bool{true, false}, []bool{cards[0].IsDefault, cards[1].IsDefault})
}

func TestDeleteCard_MakesTheRemainingCardTheDefault(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	visa := saveCard(market, "visa")[0]
	saveCard(market, "mastercard")

	market.Customer.Delete("/cards/" + visa.ID.String()).RequireSuccess()

	cards := listCards(market.Customer)
	require.Len(t, cards, 1)
	assert.True(t, cards[0].IsDefault)
}

func TestSavedCard_IsHiddenFromOtherUsers(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	card := saveCard(market, "visa")[0]
	otherUser := market.SignUpCustomer()

	otherUser.TopUp("50", payBySavedCard(card)).RequireError(openapi.ErrorCodeNotFound)
	otherUser.Post("/cards/"+card.ID.String()+"/default", nil).RequireError(openapi.ErrorCodeNotFound)
	otherUser.Delete("/cards/" + card.ID.String()).RequireError(openapi.ErrorCodeNotFound)
	assert.Empty(t, listCards(otherUser))
}

func TestProviderToken_IsInNoResponseEventOrLog(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	socket := market.Customer.OpenSocket()
	checkoutResponse := market.CheckOut(payBySavedCard(saveCard(market, "visa")[0]))
	market.AdvanceClock(fakegateway.AnswerDelay)
	token := apitest.QueryValue[string](market.Server, `SELECT provider_token FROM saved_cards`)
	events, err := json.Marshal(socket.TakeEvents())
	require.NoError(t, err)

	output := string(checkoutResponse.Body) + string(events)
	for _, path := range append(
		apitest.QueryValue[[]string](market.Server, `SELECT '/payments/' || id FROM payments`),
		"/cards", "/wallet/transactions", "/bookings?scope=current", "/notifications",
	) {
		output += string(market.Customer.Get(path).RequireSuccess().Body)
	}

	require.Contains(t, token, fakegateway.TokenPrefix)
	assert.NotContains(t, output+market.Log.String(), token)
}
