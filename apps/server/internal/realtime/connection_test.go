package realtime

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type pipeResponseWriter struct {
	http.ResponseWriter
	pipe net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.pipe, bufio.NewReadWriter(bufio.NewReader(w.pipe), bufio.NewWriter(w.pipe)), nil
}

// connectInMemory serves a socket over a pipe, whose deadlines follow synctest's fake clock.
func connectInMemory(t *testing.T) *websocket.Conn {
	t.Helper()
	clientPipe, serverPipe := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverPipe))
		assert.NoError(t, err)
		connection, err := upgrader.Upgrade(pipeResponseWriter{pipe: serverPipe}, request, nil)
		assert.NoError(t, err)
		serveConnection(connection, newSocket(uuid.New(), uuid.New()), nil)
	}()

	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) { return clientPipe, nil }}
	client, response, err := dialer.Dial("ws://localhost", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	return client
}

func TestHeartbeat_KeepsAnIdleClientThatAnswersPings(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, startTime := connectInMemory(t), time.Now()
		require.NoError(t, client.SetReadDeadline(startTime.Add(time.Hour)))

		_, _, err := client.ReadMessage()

		require.Error(t, err)
		require.Equal(t, time.Hour, time.Since(startTime))
	})
}

func TestHeartbeat_ClosesASilentClientAfter60Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, startTime := connectInMemory(t), time.Now()
		client.SetPingHandler(func(string) error { return nil })

		_, _, err := client.ReadMessage()

		require.Error(t, err)
		require.Equal(t, 60*time.Second, time.Since(startTime))
	})
}
