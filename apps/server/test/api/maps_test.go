package api_test

import (
	"io"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/mapimport"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// In the small map, this route goes round a block because Almond Street is one-way.
const againstOneWayRoutePath = "/routes?fromLat=5.560&fromLng=-0.175&toLat=5.560&toLng=-0.185"

func importSmallMap(t *testing.T, server *apitest.Server) {
	t.Helper()
	require.NoError(t, mapimport.ImportFile(t.Context(), server.DB, "../../internal/mapimport/testdata/small.osm.pbf", io.Discard))
}

func searchAddresses(server *apitest.Server, query string) *apitest.Response {
	return server.NewAnonymousClient().Get("/geocoding/search?query=" + url.QueryEscape(query))
}

func TestSearchAddresses_UsesBundledDataWithoutImportOrSession(t *testing.T) {
	t.Parallel()

	page := apitest.Decode[openapi.AddressPage](searchAddresses(apitest.StartServer(t), "dansoman"))

	assert.Equal(t, []openapi.Address{{
		Name: "Dansoman", Area: new("Accra"), AddressText: "Dansoman, Accra", Kind: openapi.AddressKindArea, Lat: 5.545, Lng: -0.268,
	}}, page.Items)
}

func TestSearchAddresses_RanksByDistanceFromGivenPosition(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewAnonymousClient()

	page := apitest.Decode[openapi.AddressPage](client.Get("/geocoding/search?query=ka&lat=9.4&lng=-0.84"))

	assert.Equal(t, new("Tamale"), page.Items[0].Area)
}

// Scenario 19.
func TestSearchAddresses_TreatsWildcardsAsText(t *testing.T) {
	t.Parallel()

	page := apitest.Decode[openapi.AddressPage](searchAddresses(apitest.StartServer(t), "100%_"))

	assert.Empty(t, page.Items)
}

func TestSearchAddresses_RefusesQueryOver200Characters(t *testing.T) {
	t.Parallel()

	searchAddresses(apitest.StartServer(t), strings.Repeat("a", 201)).RequireError(openapi.ErrorCodeInvalidRequest)
}

func TestSearchAddresses_FindsNewImportWithoutRestart(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	importSmallMap(t, server)
	server.RunDueJobs()

	page := apitest.Decode[openapi.AddressPage](searchAddresses(server, "odo estate"))

	assert.Equal(t, "Ɔdɔ Estate, Accra", page.Items[0].AddressText)
}

func TestReverseGeocode_GivesStreetAndNeighbourhoodFromStartUp(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	importSmallMap(t, server)

	response := server.StartReplica().NewAnonymousClient().Get("/geocoding/reverse?lat=5.5602&lng=-0.183")

	assert.Equal(t, "Almond Street, Osu", apitest.Decode[openapi.Address](response).AddressText)
}

func TestReverseGeocode_RefusesPositionOutsideGhana(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).NewAnonymousClient().Get("/geocoding/reverse?lat=0&lng=0")

	response.RequireError(openapi.ErrorCodeLocationOutsideGhana)
}

func TestGetRoute_ReturnsMarkedEstimateWithoutImport(t *testing.T) {
	t.Parallel()

	route := apitest.Decode[openapi.Route](apitest.StartServer(t).SignUpCustomer().Get(againstOneWayRoutePath))

	assert.Equal(t, openapi.Route{DistanceMeters: 1439, DurationSeconds: 159, IsEstimate: true, Polyline: "_}|`@vda@?n}@"}, route)
}

func TestGetRoute_FollowsNewImportWithoutRestart(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	importSmallMap(t, server)
	server.RunDueJobs()

	route := apitest.Decode[openapi.Route](server.SignUpCustomer().Get(againstOneWayRoutePath))

	assert.Equal(t, openapi.Route{DistanceMeters: 1996, DurationSeconds: 359, Polyline: "_}|`@vda@_X??n}@~W?"}, route)
}

func TestGetRoute_FollowsImportFromStartUp(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	importSmallMap(t, server)

	route := apitest.Decode[openapi.Route](server.StartReplica().SignUpCustomer().Get(againstOneWayRoutePath))

	assert.False(t, route.IsEstimate)
}

func TestGetRoute_RefusesEndOutsideGhana(t *testing.T) {
	t.Parallel()

	response := apitest.StartServer(t).SignUpCustomer().Get("/routes?fromLat=5.67&fromLng=0&toLat=0&toLng=0")

	response.RequireError(openapi.ErrorCodeLocationOutsideGhana)
}
