package payments

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"

	"github.com/google/uuid"
)

const maxResponseBytes = 64 << 10

// HTTPGateway is the PaymentGateway at PAYMENT_GATEWAY_URL. The caller's context limits each call.
type HTTPGateway struct {
	chargesURL *url.URL
	apiKey     string
	client     *http.Client
}

// NewHTTPGateway returns a client that sends apiKey as a bearer token.
func NewHTTPGateway(baseURL, apiKey string) (*HTTPGateway, error) {
	address, err := url.Parse(baseURL)
	if err != nil || address.Host == "" || (address.Scheme != "https" && address.Scheme != "http") {
		return nil, errors.New("PAYMENT_GATEWAY_URL is not an http or https address")
	}
	// Following a redirect could send a card token to another host.
	client := &http.Client{CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse }}
	return &HTTPGateway{chargesURL: address.JoinPath("charges"), apiKey: apiKey, client: client}, nil
}

// CreateCharge calls POST /charges.
func (g *HTTPGateway) CreateCharge(ctx context.Context, request ChargeRequest) (Charge, error) {
	body, err := json.Marshal(request)
	if err != nil {
		return Charge{}, err
	}
	return g.sendRequest(ctx, http.MethodPost, g.chargesURL, body, request.Reference)
}

// GetChargeStatus calls GET /charges/{reference}.
func (g *HTTPGateway) GetChargeStatus(ctx context.Context, reference uuid.UUID) (Charge, error) {
	return g.sendRequest(ctx, http.MethodGet, g.chargesURL.JoinPath(reference.String()), nil, reference)
}

func (g *HTTPGateway) sendRequest(
	ctx context.Context, method string, address *url.URL, body []byte, reference uuid.UUID,
) (Charge, error) {
	request, err := http.NewRequestWithContext(ctx, method, address.String(), bytes.NewReader(body))
	if err != nil {
		return Charge{}, err
	}
	request.Header.Set("Authorization", "Bearer "+g.apiKey)
	request.Header.Set("Content-Type", "application/json")
	response, err := g.client.Do(request)
	if err != nil {
		return Charge{}, err
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusNotFound {
		return Charge{}, ErrChargeNotFound
	}
	if response.StatusCode >= http.StatusMultipleChoices {
		return Charge{}, fmt.Errorf("the gateway answered %s with status %d", method, response.StatusCode)
	}
	return decodeCharge(response.Body, reference)
}

// decodeCharge quotes nothing from body in its errors, since body can hold a card token.
func decodeCharge(body io.Reader, reference uuid.UUID) (Charge, error) {
	var charge Charge
	if json.NewDecoder(io.LimitReader(body, maxResponseBytes)).Decode(&charge) != nil {
		return Charge{}, errors.New("the gateway's response is not a JSON charge")
	}
	if charge.Reference != reference {
		return Charge{}, fmt.Errorf("the gateway answered for reference %s instead of %s", charge.Reference, reference)
	}
	if !slices.Contains([]ChargeStatus{ChargePending, ChargeSucceeded, ChargeFailed}, charge.Status) {
		return Charge{}, errors.New("the gateway's status is not pending, succeeded or failed")
	}
	return charge, nil
}
