package realtime

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// closeReason is the content of a close frame.
type closeReason struct {
	code int
	text string
}

func (r *closeReason) Error() string {
	return r.text
}

// After any code except 4401, a client reconnects and fetches what it missed.
var (
	closeSessionRevoked = &closeReason{4401, "the session is revoked"}
	closeShutdown       = &closeReason{websocket.CloseGoingAway, "the server is shutting down"}
	closeEventsMissed   = &closeReason{websocket.CloseServiceRestart, "events were missed"}
	closeQueueFull      = &closeReason{websocket.CloseTryAgainLater, "the send queue is full"}
	closeDisconnected   = &closeReason{websocket.CloseNormalClosure, "the connection ended"}
)

// Socket is one authenticated WebSocket connection.
type Socket struct {
	UserID uuid.UUID

	sessionID uuid.UUID
	sendQueue sendQueue
	roomIDs   sync.Map
	// lifetime is cancelled with a *closeReason.
	lifetime context.Context
	cancel   context.CancelCauseFunc
}

func newSocket(userID, sessionID uuid.UUID) *Socket {
	lifetime, cancel := context.WithCancelCause(context.Background())
	return &Socket{UserID: userID, sessionID: sessionID, lifetime: lifetime, cancel: cancel}
}

// JoinRoom subscribes the socket to the user's events that carry roomID.
func (s *Socket) JoinRoom(roomID uuid.UUID) {
	s.roomIDs.Store(roomID, true)
}

// LeaveRoom undoes JoinRoom.
func (s *Socket) LeaveRoom(roomID uuid.UUID) {
	s.roomIDs.Delete(roomID)
}

func (s *Socket) hasJoined(roomID uuid.UUID) bool {
	_, ok := s.roomIDs.Load(roomID)
	return ok
}

// send never blocks: a client that falls behind is disconnected, so it delays no publisher.
func (s *Socket) send(frame []byte) {
	if !s.isClosed() && !s.sendQueue.pushFrame(frame) {
		s.close(closeQueueFull)
	}
}

// close keeps the first reason that it is given.
func (s *Socket) close(reason *closeReason) {
	s.cancel(reason)
}

func (s *Socket) isClosed() bool {
	return s.lifetime.Err() != nil
}
