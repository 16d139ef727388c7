package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/internal/pricing"
	"soako/test/apitest"
)

var tripToAirport = apitest.Object{"dropLat": 5.605, "dropLng": -0.171}

func buildServiceRequest(service string, details apitest.Object) apitest.Object {
	request := apitest.Object{"service": service, "details": details}
	if pricing.IsTrip(openapi.Service(service)) {
		return apitest.Merge(request, tripToAirport)
	}
	return request
}

func TestCheckout_BooksEachServiceAtItsPrice(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.Customer.FundWallet("20000.00")

	// Without a map, the trip is the 5,583 m straight line times 1.3.
	for service, testCase := range map[string]struct {
		details       apitest.Object
		expectedTotal string
	}{
		"rubbish":     {apitest.Object{"size": "large"}, "45.00"},
		"contactless": {apitest.Object{"size": "small"}, "20.00"},
		"supply":      {apitest.Object{"item": "water", "quantity": 3}, "1350.00"},
		"sewage":      {apitest.Object{"tankSize": "medium"}, "900.00"},
		"debris":      {apitest.Object{"debrisType": "glass", "size": "large"}, "400.00"},
		"towing":      {apitest.Object{"vehicleDescription": "Toyota Vitz"}, "459.00"},
		"cargo":       {apitest.Object{"goodsDescription": "A fridge"}, "158.50"},
	} {
		booking := market.Customer.BookRubbish(market.Driver, buildServiceRequest(service, testCase.details))

		assert.EqualValues(t, service, booking.Service)
		assert.Equal(t, testCase.expectedTotal, booking.TotalGhs.String(), service)
	}
}

func TestCreateQuote_BreaksDownATripBeforeItsDescriptionIsTyped(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	quote := apitest.Decode[openapi.Quote](market.Customer.RequestQuote(buildServiceRequest("towing", apitest.Object{})))

	assert.Equal(t, "350.00", quote.BaseGhs.String())
	assert.Equal(t, "15.00", quote.PerKmGhs.String())
	assert.Equal(t, "109.00", quote.DistanceChargeGhs.String())
	assert.InDelta(t, 7258, quote.Route.DistanceMeters, 2)
}

func TestCheckout_NamesTheFieldOfAnIncompleteRequest(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	otherPhoto := market.SignUpCustomer().UploadPhoto()

	for expectedField, request := range map[string]apitest.Object{
		"details.size":               buildServiceRequest("debris", apitest.Object{"debrisType": "home"}),
		"details.quantity":           buildServiceRequest("supply", apitest.Object{"item": "sand"}),
		"details.tankSize":           buildServiceRequest("rubbish", apitest.Object{"size": "small", "tankSize": "small"}),
		"details.vehicleDescription": buildServiceRequest("towing", apitest.Object{"vehicleDescription": "  "}),
		"details.goodsDescription":   buildServiceRequest("cargo", apitest.Object{}),
		"dropLat":                    {"service": "cargo", "details": apitest.Object{"goodsDescription": "A fridge"}},
		"placeId":                    {"location": nil},
		"photos":                     {"photos": []string{otherPhoto}},
		"payment.phone":              {"payment": apitest.Object{"method": "momo", "network": "mtn"}},
		"payment.network":            {"payment": apitest.Object{"method": "momo", "phone": "0241234567"}},
		"payment.returnUrl":          {"payment": apitest.Object{"method": "card", "returnUrl": "wallet/top-up"}},
	} {
		body := market.CheckOut(request, apitest.Object{"expectedTotalGhs": "20.00"}).RequireError(openapi.ErrorCodeInvalidRequest)

		assert.Equal(t, expectedField, *body.Details.Field)
	}
}

func TestCreateQuote_RefusesALocationOutsideGhana(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	for _, request := range []apitest.Object{
		{"location": apitest.Object{"lat": 0, "lng": 0}},
		{"service": "cargo", "details": apitest.Object{}, "dropLat": 6.45, "dropLng": 3.39},
	} {
		market.Customer.RequestQuote(request).RequireError(openapi.ErrorCodeLocationOutsideGhana)
	}
}

func TestCreateQuote_HidesAnotherUsersPlace(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	place := market.SignUpCustomer().SavePlace()

	market.Customer.RequestQuote(apitest.Object{"placeId": place.ID}).RequireError(openapi.ErrorCodeNotFound)
}

func TestCreateQuote_RefusesAVariantWithoutARule(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.ExecuteSQL(`DELETE FROM price_rules WHERE service = 'rubbish' AND variant = 'small'`)

	market.Customer.RequestQuote().RequireError(openapi.ErrorCodeServiceUnpriced)
}

func TestListPrices_GivesContactlessTheRubbishPriceUnlessItHasARule(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.ExecuteSQL(`INSERT INTO price_rules (service, variant, base_ghs) VALUES ('contactless', 'large', 40)`)

	actualPrices := map[string]string{}
	for _, rule := range apitest.Decode[openapi.PriceRulePage](market.Customer.Get("/prices")).Items {
		if rule.Service == openapi.ServiceContactless {
			actualPrices[rule.Variant] += rule.BaseGhs.String()
		}
	}

	assert.Equal(t, map[string]string{"small": "20.00", "large": "40.00"}, actualPrices)
}

func TestSearchDrivers_ListsEachDriverWithThePrice(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)

	page := apitest.Decode[openapi.DriverOptionPage](market.Customer.Post("/drivers/search", apitest.BuildBookingRequest()))

	require.Len(t, page.Items, 1)
	assert.Equal(t, market.Driver.User.ID, page.Items[0].ID)
	assert.Equal(t, "20.00", page.Items[0].PriceGhs.String())
}
