package api_test

import (
	"testing"
	"time"

	"github.com/lib/pq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/drivers"
	"soako/internal/openapi"
	"soako/test/apitest"
)

func listDriversNearOsu(t *testing.T, server *apitest.Server, isScheduled bool) []drivers.AvailableDriver {
	t.Helper()
	search := drivers.Search{Service: openapi.ServiceContactless, Location: apitest.Osu, IsScheduled: isScheduled}
	available, err := server.App.Services.Drivers.ListAvailableDrivers(server.DB, search)
	require.NoError(t, err)
	return available
}

func TestListAvailableDrivers_AppliesEachCondition(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	const week = 7 * 24 * time.Hour
	cases := map[string]struct {
		columns                  apitest.Object
		isForNow, isForScheduled bool
	}{
		"14.9 km":          {apitest.Object{"lat": getLatNorthOfOsu(14.9)}, true, true},
		"15.1 km":          {apitest.Object{"lat": getLatNorthOfOsu(15.1)}, false, false},
		"rubbish only":     {apitest.Object{"services": pq.StringArray{"rubbish"}}, true, true},
		"towing only":      {apitest.Object{"services": pq.StringArray{"towing"}}, false, false},
		"unverified":       {apitest.Object{"verified": false}, false, false},
		"offline":          {apitest.Object{"online": false}, false, true},
		"no position":      {apitest.Object{"lat": nil, "lng": nil, "location_at": nil}, false, false},
		"15 minutes old":   {apitest.Object{"location_at": apitest.StartTime.Add(-15 * time.Minute)}, true, true},
		"16 minutes old":   {apitest.Object{"location_at": apitest.StartTime.Add(-16 * time.Minute)}, false, true},
		"7 days old":       {apitest.Object{"location_at": apitest.StartTime.Add(-week)}, false, true},
		"over 7 days old ": {apitest.Object{"location_at": apitest.StartTime.Add(-week - time.Second)}, false, false},
	}
	expectedNames := map[bool][]string{}
	for name, testCase := range cases {
		name = server.CreateDriver(testCase.columns, apitest.Object{"name": name}).User.Name
		if testCase.isForNow {
			expectedNames[false] = append(expectedNames[false], name)
		}
		if testCase.isForScheduled {
			expectedNames[true] = append(expectedNames[true], name)
		}
	}

	for _, isScheduled := range []bool{false, true} {
		var actualNames []string
		for _, driver := range listDriversNearOsu(t, server, isScheduled) {
			actualNames = append(actualNames, driver.Name)
		}
		assert.ElementsMatch(t, expectedNames[isScheduled], actualNames, "isScheduled %t", isScheduled)
	}
}

func TestListAvailableDrivers_OffersDriverOnLiveJobForScheduledOnly(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")
	assert.Len(t, listDriversNearOsu(t, f.Server, false), 1)

	f.moveToStatus("en_route")

	assert.Empty(t, listDriversNearOsu(t, f.Server, false))
	assert.Len(t, listDriversNearOsu(t, f.Server, true), 1)
}

func TestListAvailableDrivers_ReturnsTwentyNearestInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	for index := 30; index > 0; index-- {
		server.CreateDriver(apitest.Object{"lat": getLatNorthOfOsu(float64(index) / 10)})
	}

	available := listDriversNearOsu(t, server, false)

	require.Len(t, available, 20)
	for index, driver := range available {
		assert.Equal(t, (index+1)*100, driver.DistanceMeters)
	}
}

func TestListAvailableDrivers_RoundsPositionOfOfflineDriver(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateDriver(apitest.Object{"online": false, "lat": 5.5695, "lng": -0.1815})
	server.CreateDriver(apitest.Object{"online": false, "lat": 5.5725, "lng": -0.1785})

	available := listDriversNearOsu(t, server, true)

	require.Len(t, available, 2)
	assert.Equal(t, available[0].DistanceMeters, available[1].DistanceMeters)
}

func TestListAvailableDrivers_RoundsPositionOfDriverWhoStoppedReportingWhileOnline(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.CreateDriver(apitest.Object{"lat": 5.5695, "lng": -0.1815})
	server.CreateDriver(apitest.Object{"lat": 5.5725, "lng": -0.1785})
	server.Clock.Advance(16 * time.Minute)

	available := listDriversNearOsu(t, server, true)

	require.Len(t, available, 2)
	assert.Equal(t, available[0].DistanceMeters, available[1].DistanceMeters)
}

func TestStorePosition_FutureTimestampDoesNotBlockLaterPositions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	driver := server.CreateDriver()
	driver.ReportLocationAt(apitest.NearOsu, apitest.StartTime.AddDate(1, 0, 0)).RequireSuccess()
	server.Clock.Advance(10 * time.Second)

	driver.ReportLocation(apitest.Osu).RequireSuccess()

	assert.Zero(t, listDriversNearOsu(t, server, false)[0].DistanceMeters)
}

func TestStorePosition_RefusesUnverifiedDriver(t *testing.T) {
	t.Parallel()
	driver := apitest.StartServer(t).CreateDriver(apitest.Object{"verified": false})

	driver.ReportLocation(apitest.Osu).RequireError(openapi.ErrorCodeDriverNotVerified)
}
