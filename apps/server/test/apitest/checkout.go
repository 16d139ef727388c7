package apitest

import (
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"soako/dev/seed"
	"soako/internal/openapi"
)

// InsertPrices inserts the sample prices, unless the database has prices: rubbish is 20.00 small and 45.00 large.
func (s *Server) InsertPrices() {
	s.t.Helper()
	if !QueryValue[bool](s, `SELECT EXISTS (SELECT FROM price_rules)`) {
		s.ExecuteSQL(seed.PricesSQL)
	}
}

// InsertPromoCode inserts a valid 10% code. The keys of overrides are columns of promo_codes.
func (s *Server) InsertPromoCode(code string, overrides ...Object) {
	s.t.Helper()
	row := Merge(Object{
		"code": code, "percent_off": 10, "max_uses": 100,
		"valid_from": StartTime.AddDate(0, -1, 0), "valid_to": StartTime.AddDate(1, 0, 0),
	}, overrides...)
	require.NoError(s.t, s.DB.Table("promo_codes").Create(row).Error)
}

// BuildBookingRequest returns a request for a small rubbish pickup now, in Osu unless overrides has a placeId.
func BuildBookingRequest(overrides ...Object) Object {
	request := Merge(Object{
		"service": "rubbish", "details": Object{"size": "small"}, "location": Object{"lat": Osu.Lat, "lng": Osu.Lng},
	}, overrides...)
	if _, ok := request["placeId"]; ok {
		delete(request, "location")
	}
	return request
}

// RequestQuote sends BuildBookingRequest(overrides...) to /quotes.
func (c *Client) RequestQuote(overrides ...Object) *Response {
	c.server.t.Helper()
	return c.Post("/quotes", BuildBookingRequest(overrides...))
}

// BuildCheckoutRequest returns a wallet checkout of BuildBookingRequest(overrides...).
// It asks for a quote unless overrides has an expectedTotalGhs.
func (c *Client) BuildCheckoutRequest(driver *Client, overrides ...Object) Object {
	c.server.t.Helper()
	request := BuildBookingRequest(overrides...)
	if _, ok := request["expectedTotalGhs"]; !ok {
		quote := Decode[openapi.Quote](c.RequestQuote(Merge(request, Object{"payment": nil})))
		request["expectedTotalGhs"] = quote.TotalGhs
	}
	return Merge(Object{"driverId": driver.User.ID, "payment": Object{"method": "wallet"}}, request)
}

// WithNewIdempotencyKey returns a copy of the client that sends one new key with every request.
func (c *Client) WithNewIdempotencyKey() *Client {
	return c.WithHeader("Idempotency-Key", uuid.NewString())
}

// CheckOut sends BuildCheckoutRequest(driver, overrides...) with a new idempotency key.
func (c *Client) CheckOut(driver *Client, overrides ...Object) *Response {
	c.server.t.Helper()
	return c.WithNewIdempotencyKey().Post("/checkouts", c.BuildCheckoutRequest(driver, overrides...))
}

// BookRubbish checks out by wallet or cash and returns the pending booking. overrides can name any service.
func (c *Client) BookRubbish(driver *Client, overrides ...Object) openapi.Booking {
	c.server.t.Helper()
	return *Decode[openapi.CheckoutResult](c.CheckOut(driver, overrides...)).Booking
}
