package api_test

import (
	"errors"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/test/apitest"
)

func waitForNewSocket(t *testing.T, client *apitest.Client) (socket *apitest.Socket) {
	t.Helper()
	require.Eventually(t, func() bool {
		socket, _ = client.TryOpenSocket()
		return socket != nil
	}, 20*time.Second, 20*time.Millisecond)
	return socket
}

func TestTwoReplicas_DeliverStatusPositionAndChat(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	customerSocket := job.Customer.OpenJoinedSocket(job.ID)
	driver := job.Driver.WithServer(server.StartReplica())
	driverSocket := driver.OpenSocket()

	driver.AdvanceBooking(job.ID, openapi.BookingStatusEnRoute)
	driver.ReportLocation(apitest.NearOsu).RequireSuccess()
	expectedMessage := customerSocket.SendText(job.ID, "The gate is blue")

	require.Equal(t, openapi.BookingStatusEvent{BookingID: job.ID, Status: openapi.BookingStatusEnRoute},
		apitest.WaitForEvent[openapi.BookingStatusEvent](customerSocket, realtime.EventBookingStatus))
	require.InDelta(t, apitest.NearOsu.Lat, waitForLocation(customerSocket).Lat, 1e-9)
	require.Equal(t, expectedMessage, waitForMessage(driverSocket))
}

func TestTwoReplicas_DeliverABurstOnceAndInOrder(t *testing.T) {
	t.Parallel()
	const eventCount = 100
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	sockets := []*apitest.Socket{customer.OpenSocket(), customer.WithServer(server.StartReplica()).OpenSocket()}

	for sequence := range eventCount {
		publishMessage(server, customer, openapi.Message{Sequence: sequence, Text: new(strings.Repeat("a", 500))})
	}

	for _, socket := range sockets {
		for expectedSequence := range eventCount {
			require.Equal(t, expectedSequence, waitForMessage(socket).Sequence)
		}
		require.Empty(t, socket.TakeEvents())
	}
}

func TestTwoReplicas_DisconnectTheRecipientOfAnEventTooLargeForNotify(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	socket := customer.WithServer(server.StartReplica()).OpenSocket()

	publishMessage(server, customer, openapi.Message{Text: new(strings.Repeat("a", 8000))})

	actualCode, _ := socket.WaitForClose()
	require.Equal(t, websocket.CloseServiceRestart, actualCode)
}

func TestCutListenConnection_DisconnectsClientsAndRecovers(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	socket := customer.OpenSocket()

	server.ExecuteSQL(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = ?`, realtime.ListenerApplicationName)

	actualCode, _ := socket.WaitForClose()
	require.Equal(t, websocket.CloseServiceRestart, actualCode)
	socket = waitForNewSocket(t, customer)
	publishMessage(server.StartReplica(), customer, openapi.Message{Sequence: 7})
	require.Equal(t, 7, waitForMessage(socket).Sequence)
}

func TestFailedNotify_DisconnectsTheOtherReplicasClients(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	socket := customer.WithServer(server.StartReplica()).OpenSocket()
	var firstStatement sync.Once
	require.NoError(t, server.DB.Callback().Raw().Before("gorm:raw").Register("fail_once", func(db *gorm.DB) {
		firstStatement.Do(func() { _ = db.AddError(errors.New("the connection was reset")) })
	}))

	publishMessage(server, customer, openapi.Message{})

	actualCode, _ := socket.WaitForClose()
	require.Equal(t, websocket.CloseServiceRestart, actualCode)
}

func TestCrashedReplica_DisconnectsTheOtherReplicasClients(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.SignUpCustomer().OpenSocket()

	server.ExecuteSQL(`INSERT INTO replicas (id, expires_at) VALUES (gen_random_uuid(), now())`)

	actualCode, _ := socket.WaitForClose()
	require.Equal(t, websocket.CloseServiceRestart, actualCode)
}

func TestStoppedReplica_IsNotTakenForCrashed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	require.NoError(t, server.StartReplica().App.Services.Broker.Close())

	require.Equal(t, 1, apitest.QueryValue[int](server, `SELECT count(*) FROM replicas`))
}

func publishMessage(server *apitest.Server, recipient *apitest.Client, message openapi.Message) {
	server.App.Services.Broker.Publish(realtime.Event{
		Name: realtime.EventMessageNew, Data: message, UserIDs: []uuid.UUID{recipient.User.ID},
	})
}
