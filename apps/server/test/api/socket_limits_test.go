package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/test/apitest"
)

func TestOpenSocket_AcceptsTheOriginThatAndroidSends(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).SignUpCustomer().WithHeader("Origin", "https://api.soako.example")

	require.Equal(t, "bearer", client.OpenSocket().Connection.Subprotocol())
}

func TestOpenSocket_RefusesAPlainRequest(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.SignUpCustomer().Get("/ws").RequireError(openapi.ErrorCodeInvalidRequest)

	require.Zero(t, server.App.Services.Broker.CountSockets())
}

func TestOpenSocket_LimitsTheSocketsOfAUser(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	var socket *apitest.Socket
	for range realtime.MaxSocketsPerUser {
		socket = customer.OpenSocket()
	}

	_, refusal := customer.TryOpenSocket()

	refusal.RequireError(openapi.ErrorCodeSocketLimitReached)
	require.NoError(t, socket.Connection.Close())
	waitForNewSocket(t, customer)
}

func TestSocket_AnswersAMalformedFrameAndStaysOpen(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).SignUpCustomer().OpenSocket()

	for _, frame := range []string{
		``, `{`, `[]`, `null`, "\xff", `{"event": 7}`, `{"event": "unknown"}`, `{"event": "join"}`,
		`{"event": "join", "data": null}`, `{"event": "join", "data": []}`, `{"event": "ping", "data": 1e999}`,
		`{"event": "join", "data": {"bookingId": 7, "bookingId": "00000000-0000-0000-0000-000000000000"}}`,
		`{"event": "ping", "requestId": 7}`, `{"event": "ping", "requestId": "` + strings.Repeat("a", 101) + `"}`,
	} {
		socket.SendFrame([]byte(frame)).RequireError(openapi.ErrorCodeInvalidRequest)
	}

	require.Equal(t, "r1", socket.SendFrame([]byte(`{"event": "ping", "requestId": "r1"}`)).RequireSuccess().RequestID)
}

func TestSocket_ClosesOnAnOversizedFrame(t *testing.T) {
	t.Parallel()
	socket := apitest.StartServer(t).SignUpCustomer().OpenSocket()

	// The server may close before the last fragment is written, so the write's result says nothing.
	_ = socket.Connection.WriteMessage(websocket.TextMessage, make([]byte, realtime.MaxFrameBytes+1))

	actualCode, _ := socket.WaitForClose()
	require.Equal(t, websocket.CloseMessageTooBig, actualCode)
}

func TestSocket_LimitsTheFrameRate(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.RequestsPerSecond = 1 })
	socket := server.SignUpCustomer().OpenSocket()

	var ack apitest.Frame
	for count := 0; count < 100 && ack.Error == nil; count++ {
		ack = socket.Send("ping", nil)
	}

	ack.RequireError(openapi.ErrorCodeRateLimited)
	require.NotEmpty(t, ack.RequestID)
}

func TestSocket_DropsAClientThatStopsReadingAndServesTheOthers(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	slowClient, otherClient := server.SignUpCustomer(), server.SignUpCustomer()
	slowClient.OpenSocket()
	otherSocket := otherClient.OpenSocket()

	// 20 MB exceed the send queue and the kernel's buffers together.
	largeMessage := openapi.Message{Text: new(strings.Repeat("a", 20_000))}
	for range 1000 {
		publishMessage(server, slowClient, largeMessage)
	}
	publishMessage(server, otherClient, openapi.Message{Sequence: 7})

	require.Equal(t, 7, waitForMessage(otherSocket).Sequence)
	require.Eventually(t, func() bool { return server.App.Services.Broker.CountSockets() == 1 }, 5*time.Second, 10*time.Millisecond)
}

func TestShutdown_ClosesSockets(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	socket := server.SignUpCustomer().OpenSocket()

	require.NoError(t, server.App.Services.Broker.Close())

	actualCode, _ := socket.WaitForClose()
	require.Equal(t, websocket.CloseGoingAway, actualCode)
}
