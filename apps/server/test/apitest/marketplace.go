package apitest

import (
	"testing"

	"soako/internal/openapi"
)

// Marketplace is a server with the sample prices, one customer and one available driver.
type Marketplace struct {
	*Server
	Customer *Client
	Driver   *Client
}

// StartMarketplace starts a Marketplace whose customer has an empty wallet. It checks the money invariants
// when the test ends.
func StartMarketplace(t testing.TB, options ...Option) Marketplace {
	t.Helper()
	server := StartServer(t, options...)
	server.InsertPrices()
	t.Cleanup(func() { RequireMoneyInvariants(t, server.DB) })
	return Marketplace{Server: server, Customer: server.SignUpCustomer(), Driver: server.CreateDriver()}
}

// CheckOut checks the customer out with the driver.
func (m Marketplace) CheckOut(overrides ...Object) *Response {
	m.t.Helper()
	return m.Customer.CheckOut(m.Driver, overrides...)
}

// StartMobileMoneyCheckout returns the pending payment for a number that ends in suffix.
func (m Marketplace) StartMobileMoneyCheckout(suffix string, overrides ...Object) openapi.Payment {
	m.t.Helper()
	return DecodePayment(m.CheckOut(Merge(PayByMobileMoney(suffix), overrides...)))
}

// CountRows returns the number of rows in a table or view, which may be followed by a WHERE clause.
func (m Marketplace) CountRows(source string) int {
	m.t.Helper()
	return QueryValue[int](m.Server, "SELECT count(*) FROM "+source)
}
