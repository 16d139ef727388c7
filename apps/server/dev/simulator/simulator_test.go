package simulator_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/dev/simulator"
	"soako/internal/drivers"
	"soako/internal/geo"
	"soako/internal/openapi"
	"soako/test/apitest"
)

type simulation struct {
	*apitest.Server
	simulator *simulator.Simulator
	customer  *apitest.Client
	t         *testing.T
}

func startSimulation(t *testing.T) simulation {
	server := apitest.StartServer(t)
	server.InsertPrices()
	created, err := simulator.New(t.Context(), server.App.Services)
	require.NoError(t, err)
	require.NoError(t, created.RunStep(t.Context()))
	customer := server.SignUpCustomer()
	customer.FundWallet("2000.00")
	return simulation{server, created, customer, t}
}

func (s simulation) runFor(duration time.Duration) {
	for range duration / simulator.StepInterval {
		s.Clock.Advance(simulator.StepInterval)
		require.NoError(s.t, s.simulator.RunStep(s.t.Context()))
	}
}

func (s simulation) listDrivers(service openapi.Service, location geo.Point) []drivers.AvailableDriver {
	available, err := s.App.Services.Drivers.ListAvailableDrivers(s.DB, drivers.Search{Service: service, Location: location})
	require.NoError(s.t, err)
	return available
}

func (s simulation) bookNearestDriver(service openapi.Service, overrides ...apitest.Object) openapi.Booking {
	driver := &apitest.Client{User: openapi.User{ID: s.listDrivers(service, apitest.Osu)[0].ID}}
	return s.customer.BookRubbish(driver, apitest.Merge(apitest.Object{"service": service}, overrides...))
}

func TestSimulator_KeepsRatedDriversForEveryServiceInThreeCities(t *testing.T) {
	t.Parallel()
	s := startSimulation(t)
	s.Clock.Advance(time.Hour)

	s.runFor(simulator.StepInterval)

	for _, city := range []geo.Point{apitest.Osu, {Lat: 5.67, Lng: 0}, {Lat: 6.69, Lng: -1.62}} {
		for _, service := range []openapi.Service{"rubbish", "supply", "sewage", "towing", "debris", "cargo"} {
			available := s.listDrivers(service, city)
			require.NotEmpty(t, available, "%s at %v", service, city)
			assert.Greater(t, available[0].RatingAvg, 4.0)
		}
	}
}

func TestSimulator_ReusesItsDriversAfterRestart(t *testing.T) {
	t.Parallel()
	s := startSimulation(t)
	expectedCount := apitest.QueryValue[int](s.Server, "SELECT count(*) FROM drivers")

	_, err := simulator.New(t.Context(), s.App.Services)

	require.NoError(t, err)
	assert.Equal(t, expectedCount, apitest.QueryValue[int](s.Server, "SELECT count(*) FROM drivers"))
}

func TestSimulator_CompletesContactlessJobWithinTwoMinutes(t *testing.T) {
	t.Parallel()
	s := startSimulation(t)
	id := s.bookNearestDriver("contactless").ID

	s.runFor(2 * time.Minute)

	booking := s.customer.GetBooking(id)
	require.Equal(t, openapi.BookingStatusCompleted, booking.Status)
	s.customer.Get(*booking.ProofPhotoURL).RequireSuccess()
	assert.Equal(t, 1, apitest.QueryValue[int](s.Server, "SELECT count(*) FROM notifications WHERE type = 'driver_nearby'"))
}

func TestSimulator_DrivesTowingJobTowardsDropPoint(t *testing.T) {
	t.Parallel()
	s := startSimulation(t)
	booking := s.bookNearestDriver("towing", apitest.Object{
		"details": apitest.Object{"vehicleDescription": "Corolla"}, "dropLat": apitest.Osu.Lat + 0.04, "dropLng": apitest.Osu.Lng,
	})

	// The in_progress stage runs from second 76 to second 100.
	s.runFor(88 * time.Second)

	actualLat := apitest.QueryValue[float64](s.Server, "SELECT lat FROM drivers WHERE user_id = ?", booking.DriverID)
	assert.InDelta(t, apitest.Osu.Lat+0.02, actualLat, 0.001)
}

func TestSimulator_CompletesStackedJobsInTurn(t *testing.T) {
	t.Parallel()
	s := startSimulation(t)
	first, second := s.bookNearestDriver("rubbish"), s.bookNearestDriver("rubbish")

	s.runFor(4 * time.Minute)

	assert.Equal(t, openapi.BookingStatusCompleted, s.customer.GetBooking(first.ID).Status)
	assert.Equal(t, openapi.BookingStatusCompleted, s.customer.GetBooking(second.ID).Status)
}

func TestSimulator_WaitsForScheduledTime(t *testing.T) {
	t.Parallel()
	s := startSimulation(t)
	id := s.bookNearestDriver("rubbish", apitest.Object{"scheduledFor": apitest.StartTime.Add(90 * time.Minute)}).ID

	s.runFor(time.Minute)

	assert.Equal(t, openapi.BookingStatusAssigned, s.customer.GetBooking(id).Status)
}

func TestSimulator_AnswersMessageOnce(t *testing.T) {
	t.Parallel()
	s := startSimulation(t)
	id := s.bookNearestDriver("rubbish").ID
	s.customer.OpenSocket().Send("message", apitest.Object{"bookingId": id, "text": "The gate is blue"}).RequireSuccess()

	s.runFor(10 * time.Second)

	assert.Equal(t, 1, s.customer.GetBooking(id).UnreadMessageCount)
}
