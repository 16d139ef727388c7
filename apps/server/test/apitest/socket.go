package apitest

import (
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"soako/api"
	"soako/internal/openapi"
)

const frameTimeout = 20 * time.Second

// Frame is an event or an ack from the server.
type Frame struct {
	Event     string             `json:"event"`
	RequestID string             `json:"requestId"`
	Data      json.RawMessage    `json:"data"`
	Error     *openapi.ErrorBody `json:"error"`

	t testing.TB
}

// Socket is a client's WebSocket. It keeps each event until a test takes it, and checks it against openapi.yaml.
// Use one socket from one goroutine at a time.
type Socket struct {
	Connection *websocket.Conn

	t      testing.TB
	frames []Frame
}

// OpenSocket connects a WebSocket with the client's session, and closes it when the test ends.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket, refusal := c.TryOpenSocket()
	if refusal != nil {
		c.server.t.Fatalf("expected a socket, actual %d %s", refusal.Status, refusal.Body)
	}
	return socket
}

// TryOpenSocket returns either a socket or the response that refused it.
func (c *Client) TryOpenSocket() (*Socket, *Response) {
	t := c.server.t
	t.Helper()
	dialer := websocket.Dialer{Subprotocols: []string{"bearer", c.Token}}
	header := http.Header{}
	for name, value := range c.headers {
		header.Set(name, value)
	}
	connection, response, err := dialer.DialContext(t.Context(), strings.Replace(c.server.URL, "http", "ws", 1)+"/ws", header)
	require.NotNil(t, response, "dial: %v", err)
	defer response.Body.Close()
	if err != nil {
		body, err := io.ReadAll(response.Body)
		require.NoError(t, err)
		return nil, &Response{Status: response.StatusCode, Header: response.Header, Body: body, server: c.server}
	}
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: t}, nil
}

// Send sends an event with a new requestId and returns its ack.
func (s *Socket) Send(event string, data any) Frame {
	s.t.Helper()
	return s.SendFrame(Object{"event": event, "data": data, "requestId": uuid.NewString()})
}

// SendFrame sends frame as JSON, or unchanged if it is a []byte, and returns its ack.
func (s *Socket) SendFrame(frame any) Frame {
	s.t.Helper()
	if payload, isRaw := frame.([]byte); isRaw {
		require.NoError(s.t, s.Connection.WriteMessage(websocket.TextMessage, payload))
	} else {
		require.NoError(s.t, s.Connection.WriteJSON(frame))
	}
	return s.takeFrame("ack")
}

// WaitForEvent takes the oldest event with the given name, waiting for one if needed, and returns its data.
func WaitForEvent[T any](s *Socket, name string) T {
	s.t.Helper()
	return DecodeFrame[T](s.takeFrame(name))
}

// TakeEvents takes every event that the socket's own replica has published to it so far.
func (s *Socket) TakeEvents() []Frame {
	s.t.Helper()
	// The ack follows everything that is already in the socket's send queue.
	s.Send("ping", Object{}).RequireSuccess()
	events := s.frames
	s.frames = nil
	return events
}

// WaitForClose reads until the server closes the socket. It returns the close code and the events not yet taken.
func (s *Socket) WaitForClose() (int, []Frame) {
	s.t.Helper()
	for {
		if err := s.readFrame(); err != nil {
			closeError, ok := errors.AsType[*websocket.CloseError](err)
			require.True(s.t, ok, "expected a close frame, actual %v", err)
			return closeError.Code, s.frames
		}
	}
}

func (s *Socket) takeFrame(name string) Frame {
	s.t.Helper()
	for {
		if index := slices.IndexFunc(s.frames, func(frame Frame) bool { return frame.Event == name }); index >= 0 {
			frame := s.frames[index]
			s.frames = slices.Delete(s.frames, index, index+1)
			return frame
		}
		require.NoError(s.t, s.readFrame(), "waiting for %s", name)
	}
}

func (s *Socket) readFrame() error {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(frameTimeout)))
	frame := Frame{t: s.t}
	if err := s.Connection.ReadJSON(&frame); err != nil {
		return err
	}
	if frame.Event != "ack" {
		document, err := api.LoadDocument()
		require.NoError(s.t, err)
		schema, ok := document.Components.Schemas["ServerEvents"].Value.Properties[frame.Event]
		require.True(s.t, ok, "%s is not in ServerEvents", frame.Event)
		require.NoError(s.t, schema.Value.VisitJSON(DecodeFrame[any](frame)))
	}
	s.frames = append(s.frames, frame)
	return nil
}

// RequireSuccess fails the test if the frame is an error ack.
func (f Frame) RequireSuccess() Frame {
	f.t.Helper()
	require.Nil(f.t, f.Error)
	return f
}

// RequireError fails the test unless the frame is an error ack with the expected code.
func (f Frame) RequireError(expectedCode openapi.ErrorCode) openapi.ErrorBody {
	f.t.Helper()
	require.NotNil(f.t, f.Error, "data: %s", f.Data)
	require.Equal(f.t, expectedCode, f.Error.Code, f.Error.Message)
	return *f.Error
}

// DecodeFrame requires a frame without an error and returns its data.
func DecodeFrame[T any](f Frame) T {
	f.t.Helper()
	var value T
	require.NoError(f.t, json.Unmarshal(f.RequireSuccess().Data, &value))
	return value
}
