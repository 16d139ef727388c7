package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// MaxFrameBytes holds the longest message even if every character is a JSON-escaped surrogate pair.
const MaxFrameBytes = 16 << 10

const (
	pingInterval = 25 * time.Second
	readTimeout  = 60 * time.Second
	writeTimeout = 10 * time.Second
	closeTimeout = time.Second
)

// FrameHandler returns the reply to a client's frame, to be sent as JSON. The frames of one socket are handled in order.
type FrameHandler func(socket *Socket, frame []byte) (reply any)

var upgrader = websocket.Upgrader{
	HandshakeTimeout: writeTimeout,
	ReadBufferSize:   1 << 10,
	WriteBufferPool:  &sync.Pool{},
	Subprotocols:     []string{"bearer"},
	// Android sends an Origin. Any origin is safe, since no cookie authenticates a socket.
	CheckOrigin: func(*http.Request) bool { return true },
	// OpenSocket's caller writes the error in the API's format.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// OpenSocket upgrades an authenticated request and serves it in the background. On an error it has written nothing.
func (b *Broker) OpenSocket(
	writer http.ResponseWriter, request *http.Request, userID, sessionID uuid.UUID, handleFrame FrameHandler,
) error {
	// Registering before the handshake means that a client misses no event published after it sees the socket open.
	socket := newSocket(userID, sessionID)
	if err := b.registry.add(socket); err != nil {
		return err
	}
	connection, err := b.upgradeRequest(writer, request, socket)
	if err != nil {
		b.registry.remove(socket)
		return err
	}
	go func() {
		defer b.registry.remove(socket)
		serveConnection(connection, socket, handleFrame)
	}()
	return nil
}

func (b *Broker) upgradeRequest(writer http.ResponseWriter, request *http.Request, socket *Socket) (*websocket.Conn, error) {
	ctx, cancel := context.WithTimeout(request.Context(), databaseTimeout)
	defer cancel()
	// A revocation between authentication and registration found no socket to close.
	if err := b.closeIfRevoked(ctx, []*Socket{socket}); err != nil {
		return nil, err
	}
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return nil, apperror.New(openapi.ErrorCodeInvalidRequest, "the request is not a WebSocket handshake")
	}
	return connection, nil
}

// serveConnection returns once socket is closed and its last frame is handled.
func serveConnection(connection *websocket.Conn, socket *Socket, handleFrame FrameHandler) {
	context.AfterFunc(socket.lifetime, func() {
		reason, _ := errors.AsType[*closeReason](context.Cause(socket.lifetime))
		// Both calls fail only if the connection is already lost. Close also unblocks the reader and the writer.
		_ = connection.WriteControl(websocket.CloseMessage,
			websocket.FormatCloseMessage(reason.code, reason.text), time.Now().Add(closeTimeout))
		_ = connection.Close()
	})
	socket.sendQueue.setWriter(func(frame []byte) {
		if connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil ||
			connection.WriteMessage(websocket.TextMessage, frame) != nil {
			socket.close(closeDisconnected)
		}
	})
	schedulePing(connection)
	readFrames(connection, socket, handleFrame)
	socket.close(closeDisconnected)
}

func readFrames(connection *websocket.Conn, socket *Socket, handleFrame FrameHandler) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	connection.SetReadLimit(MaxFrameBytes)
	connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		_, frame, err := connection.ReadMessage()
		if err != nil {
			return
		}
		if socket.isClosed() {
			continue
		}
		reply, err := json.Marshal(handleFrame(socket, frame))
		if err != nil {
			return
		}
		socket.send(reply)
	}
}

// schedulePing repeats until a ping fails. The connection is then closed already, or its read deadline ends it.
func schedulePing(connection *websocket.Conn) {
	time.AfterFunc(pingInterval, func() {
		if connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) == nil {
			schedulePing(connection)
		}
	})
}
