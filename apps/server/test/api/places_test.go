package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func listDefaultFlags(customer *apitest.Client) map[string]bool {
	flagByLabel := map[string]bool{}
	for _, place := range apitest.Decode[openapi.PlacePage](customer.Get("/places")).Items {
		flagByLabel[place.Label] = place.IsDefault
	}
	return flagByLabel
}

// Acceptance check 1.
func TestCreatePlace_MakesOnlyTheFirstPlaceTheDefault(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	customer.SavePlace()
	customer.SavePlace(apitest.Object{"label": "Shop"})

	assert.Equal(t, map[string]bool{"Home": true, "Shop": false}, listDefaultFlags(customer))
}

// Scenario 12.
func TestCreatePlace_AcceptsLongitudeZeroInTema(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	place := customer.SavePlace(apitest.Object{"lat": 5.67, "lng": 0})

	assert.Zero(t, place.Lng)
}

func TestCreatePlace_RefusesLocationOutsideGhana(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	response := customer.Post("/places", apitest.BuildPlaceInput(apitest.Object{"lat": 51.5, "lng": -0.12}))

	response.RequireError(openapi.ErrorCodeLocationOutsideGhana)
}

func TestCreatePlace_NormalizesGhanaPostGPS(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	expectedByInput := map[string]string{
		"GA-059-3733": "GA-059-3733", " ga 059 3733": "GA-059-3733", "ga0593733": "GA-059-3733",
		"GA–059–3733": "GA-059-3733", "g3-1059-3733": "G3-1059-3733",
	}

	for input, expected := range expectedByInput {
		assert.Equal(t, &expected, customer.SavePlace(apitest.Object{"ghanaPostGps": input}).GhanaPostGps)
	}
}

func TestCreatePlace_RefusesMalformedGhanaPostGPS(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	response := customer.Post("/places", apitest.BuildPlaceInput(apitest.Object{"ghanaPostGps": "GA-059"}))

	response.RequireError(openapi.ErrorCodeGhanaPostGpsInvalid)
}

func TestCreatePlace_RefusesAnotherUsersPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	input := apitest.BuildPlaceInput(apitest.Object{"photoUrl": server.SignUpCustomer().UploadPhoto()})

	server.SignUpCustomer().Post("/places", input).RequireError(openapi.ErrorCodeInvalidRequest)
}

func TestCreatePlace_RefusesThe51stPlace(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	for range 50 {
		customer.SavePlace()
	}

	customer.Post("/places", apitest.BuildPlaceInput()).RequireError(openapi.ErrorCodePlaceLimitReached)
}

func TestUpdatePlace_ClearsOmittedFields(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	place := customer.SavePlace(apitest.Object{"photoUrl": customer.UploadPhoto()})
	expectedPlace := place
	expectedPlace.Landmark, expectedPlace.PhotoURL = nil, nil

	customer.Put("/places/"+place.ID.String(), apitest.BuildPlaceInput(apitest.Object{"landmark": nil})).RequireSuccess()

	assert.Equal(t, []openapi.Place{expectedPlace}, apitest.Decode[openapi.PlacePage](customer.Get("/places")).Items)
}

func TestSetDefaultPlace_MovesTheDefault(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	customer.SavePlace()
	shop := customer.SavePlace(apitest.Object{"label": "Shop"})

	customer.Post("/places/"+shop.ID.String()+"/default", nil).RequireSuccess()

	assert.Equal(t, map[string]bool{"Home": false, "Shop": true}, listDefaultFlags(customer))
}

func TestDeletePlace_MakesAnotherPlaceTheDefault(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	home := customer.SavePlace()
	customer.SavePlace(apitest.Object{"label": "Shop"})

	customer.Delete("/places/" + home.ID.String()).RequireSuccess()

	assert.Equal(t, map[string]bool{"Shop": true}, listDefaultFlags(customer))
}
