package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/geo"
	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/test/apitest"
)

// getPointNorthOfOsu returns the point that lies the given distance north of the builders' bookings.
func getPointNorthOfOsu(meters float64) geo.Point {
	const metersPerDegree = 111_195
	return geo.Point{Lat: apitest.Osu.Lat + meters/metersPerDegree, Lng: apitest.Osu.Lng}
}

func waitForLocation(socket *apitest.Socket) openapi.DriverLocationEvent {
	return apitest.WaitForEvent[openapi.DriverLocationEvent](socket, realtime.EventDriverLocation)
}

var assignedAndNearby = []openapi.NotificationType{openapi.NotificationTypeDriverAssigned, openapi.NotificationTypeDriverNearby}

// Acceptance check 6.
func TestReportLocation_MovesTheMarkerAndPushesNearbyOnce(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusEnRoute)
	socket := job.Customer.OpenJoinedSocket(job.ID)

	for _, meters := range []float64{900, 499, 300, 700, 100} {
		server.AdvanceClock(10 * time.Second)
		job.Driver.ReportLocation(getPointNorthOfOsu(meters)).RequireSuccess()
		require.InDelta(t, getPointNorthOfOsu(meters).Lat, waitForLocation(socket).Lat, 1e-9)
	}

	require.Equal(t, assignedAndNearby, job.Customer.ListPushedTypes())
}

func TestNearby_IsNotSentBeyond500Meters(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusEnRoute)

	job.Driver.ReportLocation(getPointNorthOfOsu(501)).RequireSuccess()

	require.NotContains(t, job.Customer.ListPushedTypes(), openapi.NotificationTypeDriverNearby)
}

func TestNearby_IsSentOnlyOnTheWay(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)

	job.Driver.ReportLocation(getPointNorthOfOsu(100)).RequireSuccess()
	job.Driver.AdvanceBooking(job.ID, openapi.BookingStatusArrived)
	job.Driver.ReportLocation(getPointNorthOfOsu(10)).RequireSuccess()

	require.NotContains(t, job.Customer.ListPushedTypes(), openapi.NotificationTypeDriverNearby)
}

func TestNearby_IsSentOnceUnderConcurrentReports(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusEnRoute)
	drivers := []*apitest.Client{job.Driver, job.Driver.WithServer(server.StartReplica())}

	var reporters sync.WaitGroup
	for index := range 8 {
		at := server.Clock.Now().Add(time.Duration(index) * time.Second)
		reporters.Go(func() {
			assert.Equal(t, http.StatusNoContent, drivers[index%2].ReportLocationAt(getPointNorthOfOsu(100), at).Status)
		})
	}
	reporters.Wait()

	require.Equal(t, assignedAndNearby, job.Customer.ListPushedTypes())
}

// Scenario 11.
func TestReportLocation_KeepsTheNewerPositionAndItsEstimate(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusEnRoute)
	server.Clock.Advance(30 * time.Second)
	job.Driver.ReportLocation(getPointNorthOfOsu(2000)).RequireSuccess()
	socket := job.Customer.OpenJoinedSocket(job.ID)
	server.Clock.Advance(time.Minute)

	job.Driver.ReportLocationAt(getPointNorthOfOsu(8000), apitest.StartTime.Add(10*time.Second)).RequireSuccess()

	tracking := job.Customer.GetTracking(job.ID)
	require.Equal(t, apitest.StartTime.Add(30*time.Second), tracking.Position.At)
	require.Equal(t, 5, *tracking.EtaMinutes)
	require.Empty(t, socket.TakeEvents())
}

// Scenario 12.
func TestReportLocation_IgnoresTheOriginAndAcceptsThePrimeMeridianInTema(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusEnRoute)
	socket := job.Customer.OpenJoinedSocket(job.ID)

	job.Driver.ReportLocation(geo.Point{}).RequireSuccess()
	job.Driver.ReportLocation(geo.Point{Lat: 5.67, Lng: 0}).RequireSuccess()

	actual := waitForLocation(socket)
	require.Equal(t, geo.Point{Lat: 5.67, Lng: 0}, geo.Point{Lat: actual.Lat, Lng: actual.Lng})
}

func TestReportLocation_RefusesACustomer(t *testing.T) {
	t.Parallel()
	apitest.StartServer(t).SignUpCustomer().ReportLocation(apitest.Osu).RequireError(openapi.ErrorCodeDriverRequired)
}

// Without a road graph, the estimate is the straight line at 25 km/h: 10 km take 24 minutes.
func TestEstimate_RefreshesEvery60Seconds(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusEnRoute)
	socket := job.Customer.OpenJoinedSocket(job.ID)

	var actualMinutes []int
	for index := range 7 {
		job.Driver.ReportLocation(getPointNorthOfOsu(9990 - float64(index)*1000)).RequireSuccess()
		actualMinutes = append(actualMinutes, *waitForLocation(socket).EtaMinutes)
		server.Clock.Advance(10 * time.Second)
	}

	require.Equal(t, []int{24, 24, 24, 24, 24, 24, 10}, actualMinutes)
	require.Equal(t, 10, *job.Customer.GetBooking(job.ID).EtaMinutes)
}

func TestEstimate_LeadsToTheDropPointAsSoonAsATowStarts(t *testing.T) {
	t.Parallel()
	drop := getPointNorthOfOsu(9990)
	_, job := startServerWithJob(t, openapi.BookingStatusEnRoute, apitest.Object{
		"service": "towing", "details": apitest.Object{"vehicleDescription": "Blue saloon"},
		"dropLat": drop.Lat, "dropLng": drop.Lng,
	})
	job.Driver.ReportLocation(apitest.Osu).RequireSuccess()

	job.Driver.AdvanceBooking(job.ID, openapi.BookingStatusInProgress)

	require.Equal(t, 24, *job.Customer.GetTracking(job.ID).EtaMinutes)
}

func TestGetTracking_SharesThePositionOnlyFromEnRouteToInProgress(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusPending)
	socket := job.Customer.OpenJoinedSocket(job.ID)

	for _, stage := range []struct {
		status                openapi.BookingStatus
		hasPosition, hasRoute bool
	}{
		{openapi.BookingStatusPending, false, false}, {openapi.BookingStatusAssigned, false, false},
		{openapi.BookingStatusEnRoute, true, true}, {openapi.BookingStatusArrived, true, false},
		{openapi.BookingStatusInProgress, true, false}, {openapi.BookingStatusCompleted, false, false},
	} {
		job.Driver.AdvanceBooking(job.ID, stage.status)
		socket.TakeEvents()
		job.Driver.ReportLocation(apitest.NearOsu).RequireSuccess()

		tracking := job.Customer.GetTracking(job.ID)
		require.Equal(t, stage.hasPosition, tracking.Position != nil, stage.status)
		require.Equal(t, stage.hasRoute, tracking.Polyline != nil, stage.status)
		require.Equal(t, stage.hasPosition, len(socket.TakeEvents()) > 0, stage.status)
	}
}

func TestGetTracking_WithholdsAPositionFromLongBeforeTheJob(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	server.Clock.Advance(time.Hour)

	job.Driver.AdvanceBooking(job.ID, openapi.BookingStatusEnRoute)

	require.Equal(t, openapi.Tracking{}, job.Customer.GetTracking(job.ID))
}

func TestGetTracking_GivesTheDriverARouteBeforeTheJobStarts(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)

	require.Equal(t, 3, *job.Driver.GetTracking(job.ID).EtaMinutes)
}

func TestDriverLocation_ReachesOnlyJoinedSockets(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusEnRoute)
	idleSocket, departedSocket := job.Customer.OpenSocket(), job.Customer.OpenJoinedSocket(job.ID)
	departedSocket.Send("leave", apitest.Object{"bookingId": job.ID}).RequireSuccess()

	job.Driver.ReportLocation(apitest.NearOsu).RequireSuccess()

	require.Empty(t, idleSocket.TakeEvents())
	require.Empty(t, departedSocket.TakeEvents())
}

func TestTrackingState_IsDeletedOnlyAfterTheJobEnds(t *testing.T) {
	t.Parallel()
	server, endedJob := startServerWithJob(t, openapi.BookingStatusEnRoute)
	liveJob := server.CreateJob(openapi.BookingStatusEnRoute)
	endedJob.Driver.ReportLocation(apitest.NearOsu).RequireSuccess()
	liveJob.Driver.ReportLocation(apitest.NearOsu).RequireSuccess()

	endedJob.Driver.AdvanceBooking(endedJob.ID, openapi.BookingStatusCompleted)
	server.RunDueJobs()

	require.Equal(t, []string{liveJob.ID.String()}, apitest.QueryValue[[]string](server, `SELECT booking_id FROM tracking_states`))
}
