package apitest

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/openapi"
	"soako/internal/payments"
)

const webhookSecret = "a webhook secret that only tests use"

// SuffixSucceeds ends a mobile money number that the fake gateway approves after its AnswerDelay.
const SuffixSucceeds = "4567"

// PayByCash is the override for Pay later.
var PayByCash = Object{"payment": Object{"method": "cash"}}

// PayByMobileMoney returns the override for an MTN number whose last four digits choose the fake gateway's answer.
func PayByMobileMoney(suffix string) Object {
	return Object{"payment": Object{"method": "momo", "phone": "024123" + suffix, "network": "mtn"}}
}

// FundWallet records a succeeded top-up without the gateway, so the clock does not have to advance.
func (c *Client) FundWallet(amount string) {
	t := c.server.t
	t.Helper()
	payment := payments.Payment{
		ID: uuid.New(), UserID: c.User.ID, Purpose: openapi.PaymentPurposeTopUp, Method: openapi.PaymentMethodMomo,
		AmountGhs: money.MustParse(amount), Status: openapi.PaymentStatusSucceeded, CreatedAt: c.server.Clock.Now(),
	}
	require.NoError(t, database.RunInTransaction(t.Context(), c.server.DB, func(tx *database.Tx) error {
		if err := tx.Create(&payment).Error; err != nil {
			return err
		}
		return c.server.App.Services.Wallet.Credit(tx, openapi.WalletTransactionTypeTopup, payment.BuildTransfer(payment.AmountGhs))
	}))
}

// GetBalance returns the wallet balance, such as "80.00".
func (c *Client) GetBalance() string {
	c.server.t.Helper()
	return Decode[openapi.Wallet](c.Get("/wallet")).BalanceGhs.String()
}

// ListWalletTransactions returns the newest page of transactions.
func (c *Client) ListWalletTransactions() []openapi.WalletTransaction {
	c.server.t.Helper()
	return Decode[openapi.WalletTransactionPage](c.Get("/wallet/transactions")).Items
}

// TopUp starts a top-up, by default from a mobile money number that succeeds.
func (c *Client) TopUp(amount string, overrides ...Object) *Response {
	c.server.t.Helper()
	request := Merge(Merge(Object{"amountGhs": amount}, PayByMobileMoney(SuffixSucceeds)), overrides...)
	return c.WithNewIdempotencyKey().Post("/wallet/top-ups", request)
}

// DecodePayment returns the payment of a checkout or top-up response.
func DecodePayment(response *Response) openapi.Payment {
	response.server.t.Helper()
	return Decode[openapi.CheckoutResult](response).Payment
}

// GetPayment returns the payment's current state.
func (c *Client) GetPayment(paymentID uuid.UUID) openapi.Payment {
	c.server.t.Helper()
	return Decode[openapi.Payment](c.Get("/payments/" + paymentID.String()))
}

// SendWebhook sends the gateway's signed notice that a charge has changed.
func (s *Server) SendWebhook(reference uuid.UUID) *Response {
	s.t.Helper()
	body := fmt.Appendf(nil, `{"reference": %q}`, reference)
	return s.NewAnonymousClient().WithHeader("X-Signature", SignWebhook(webhookSecret, body)).Post("/webhooks/payments", body)
}

// SignWebhook returns the X-Signature of body.
func SignWebhook(secret string, body []byte) string {
	hash := hmac.New(sha256.New, []byte(secret))
	hash.Write(body)
	return hex.EncodeToString(hash.Sum(nil))
}

// SubmitCardPage presses approve or decline on the payment's card page, and returns where the browser is sent.
func (s *Server) SubmitCardPage(payment openapi.Payment, decision, brand string) string {
	s.t.Helper()
	browser := http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	response, err := browser.PostForm(*payment.NextAction.URL, url.Values{"decision": {decision}, "brand": {brand}})
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	require.Less(s.t, response.StatusCode, http.StatusBadRequest)
	return response.Header.Get("Location")
}

// CancelPayment stops waiting for a payment.
func (c *Client) CancelPayment(paymentID uuid.UUID) *Response {
	c.server.t.Helper()
	return c.Post("/payments/"+paymentID.String()+"/cancel", nil)
}

// SubmitOTP sends the code for a payment.
func (c *Client) SubmitOTP(paymentID uuid.UUID, otp string) *Response {
	c.server.t.Helper()
	return c.Post("/payments/"+paymentID.String()+"/otp", Object{"otp": otp})
}
