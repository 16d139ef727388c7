package api_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// publishEveryBookingEvent causes a status, position, message and notification event for the job.
func publishEveryBookingEvent(server *apitest.Server, job apitest.Job) {
	job.Driver.AdvanceBooking(job.ID, openapi.BookingStatusEnRoute)
	job.Driver.ReportLocation(apitest.Osu).RequireSuccess()
	job.Driver.OpenSocket().SendText(job.ID, "I am outside")
	server.AdvanceClock(chatAlertDelay)
}

func requireNoLiveAccess(client *apitest.Client, job apitest.Job) {
	socket := client.OpenSocket()
	socket.Send("join", apitest.Object{"bookingId": job.ID}).RequireError(openapi.ErrorCodeNotFound)
	socket.Send("message", apitest.Object{"bookingId": job.ID, "text": "Hello"}).RequireError(openapi.ErrorCodeNotFound)
	client.Get(apitest.BuildBookingPath(job.ID, "/messages")).RequireError(openapi.ErrorCodeNotFound)
	client.Get(apitest.BuildBookingPath(job.ID, "/tracking")).RequireError(openapi.ErrorCodeNotFound)
	client.MarkMessagesRead(job.ID, 1).RequireError(openapi.ErrorCodeNotFound)
}

func TestLiveJob_GivesAnotherUserNothing(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusPending)
	otherUser := server.SignUpCustomer()
	socket := otherUser.OpenSocket()
	socket.Send("join", apitest.Object{"bookingId": job.ID}).RequireError(openapi.ErrorCodeNotFound)

	publishEveryBookingEvent(server, job)

	require.Empty(t, socket.TakeEvents())
	requireNoLiveAccess(otherUser, job)
}

func TestLiveJob_GivesAPreviousDriverNothing(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusPending)
	previousDriver := job.Driver
	socket := previousDriver.OpenJoinedSocket(job.ID)
	job.Customer.OpenSocket().SendText(job.ID, "The gate is blue")
	job.Driver = server.CreateDriver()
	previousDriver.DeclineBooking(job.ID).RequireSuccess()
	socket.TakeEvents()

	publishEveryBookingEvent(server, job)

	require.Empty(t, socket.TakeEvents())
	requireNoLiveAccess(previousDriver, job)
}

func TestLiveJob_GivesASignedOutSessionNothing(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusPending)
	sockets := []*apitest.Socket{
		job.Customer.OpenJoinedSocket(job.ID), job.Customer.WithServer(server.StartReplica()).OpenJoinedSocket(job.ID),
	}
	job.Customer.Post("/auth/sign-out", nil).RequireSuccess()

	publishEveryBookingEvent(server, job)

	for _, socket := range sockets {
		_, events := socket.WaitForClose()
		require.Empty(t, events)
	}
}
