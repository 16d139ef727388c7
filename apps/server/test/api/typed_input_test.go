package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// Text copied from a chat or a contact card often carries direction marks and zero-width spaces.
func addInvisibleCharacters(text string) string {
	return "\u202a" + text + "\u202c\u200b"
}

func TestSignUp_StoresAPastedEmailWithoutInvisibleCharacters(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	customer := server.SignUpCustomer(apitest.Object{"email": addInvisibleCharacters("ama@example.com ")})

	assert.Equal(t, "ama@example.com", customer.User.Email)
}

func TestSignUp_RefusesAnEmailWithANoBreakSpaceInside(t *testing.T) {
	t.Parallel()
	request := apitest.BuildSignUpRequest(apitest.Object{"email": "ama\u00a0boateng@example.com"})

	apitest.StartServer(t).NewAnonymousClient().Post("/auth/sign-up", request).RequireError(openapi.ErrorCodeEmailInvalid)
}

func TestCreateQuote_ReadsAPromoCodeWithInnerSpacesOrInvisibleCharacters(t *testing.T) {
	t.Parallel()
	market := apitest.StartMarketplace(t)
	market.InsertPromoCode("TOW50")

	for _, input := range []string{"tow 50", addInvisibleCharacters("TOW50")} {
		quote := apitest.Decode[openapi.Quote](market.Customer.RequestQuote(applyPromo(input)))

		assert.Equal(t, "18.00", quote.TotalGhs.String(), input)
	}
}

func TestCreatePlace_ReadsAPastedGhanaPostGPS(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	place := customer.SavePlace(apitest.Object{"ghanaPostGps": addInvisibleCharacters("GA-059-3733")})

	assert.Equal(t, new("GA-059-3733"), place.GhanaPostGps)
}

func TestTopUp_AcceptsEveryMobilePrefix(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	for _, prefix := range []string{"020", "023", "024", "025", "026", "027", "050", "053", "054", "055", "056", "057", "059"} {
		payment := apitest.Object{"method": "momo", "phone": addInvisibleCharacters(prefix + "\u00a0123\u20114567"), "network": "mtn"}

		assert.Empty(t, customer.TopUp("20.00", apitest.Object{"payment": payment}).GetErrorCode(), prefix)
	}
}

func TestSignUp_AcceptsALandline(t *testing.T) {
	t.Parallel()

	customer := apitest.StartServer(t).SignUpCustomer(apitest.Object{"phone": "030 212 3456"})

	assert.Equal(t, new("+233302123456"), customer.User.Phone)
}

func TestTopUp_RefusesALandline(t *testing.T) {
	t.Parallel()
	payment := apitest.Object{"method": "momo", "phone": "030 212 3456", "network": "mtn"}

	response := apitest.StartServer(t).SignUpCustomer().TopUp("20.00", apitest.Object{"payment": payment})

	response.RequireError(openapi.ErrorCodePhoneInvalid)
}

func TestLists_TreatAnEmptyCursorAsTheFirstPage(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")

	for _, path := range []string{f.buildPath("/messages?after="), "/bookings?scope=current&cursor=", "/notifications?cursor=&limit="} {
		assert.Empty(t, f.customer.Get(path).GetErrorCode(), path)
	}
}
