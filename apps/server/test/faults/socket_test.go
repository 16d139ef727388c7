//go:build faults

package faults

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"soako/bench/harness"
	"soako/internal/openapi"
)

type serverFrame struct {
	Event string
	Data  json.RawMessage
	Error *openapi.ErrorBody
}

// socket is one connection. A client has at most one unacknowledged frame, and acks closes with the connection.
type socket struct {
	replica    *harness.Process
	connection *websocket.Conn
	acks       chan serverFrame
}

// maintainSocket reconnects and catches up until the test ends.
func (c *client) maintainSocket() {
	ctx := c.d.t.Context()
	for ticks := time.Tick(pollInterval); ctx.Err() == nil; <-ticks {
		connectionContext, closeConnection := context.WithCancel(ctx)
		replica := c.selectReplica()
		if connection, err := replica.DialSocket(connectionContext, "/ws", c.token); err == nil {
			c.catchUp()
			c.readFrames(&socket{replica: replica, connection: connection, acks: make(chan serverFrame, 1)})
		}
		closeConnection()
	}
}

func (c *client) readFrames(current *socket) {
	c.socket.Store(current)
	defer close(current.acks)
	defer c.socket.Store(nil)
	for {
		var frame serverFrame
		if err := current.connection.ReadJSON(&frame); err != nil {
			if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
				c.lastCloseCode.Store(int64(closeError.Code))
			}
			return
		}
		if frame.Event == "ack" {
			current.acks <- frame
		} else {
			c.applyEvent(frame)
		}
	}
}

// pinToReplica moves the client's requests and socket to replica, until the test clears pinnedReplica.
// It resets lastCloseCode.
func (c *client) pinToReplica(replica *harness.Process) {
	c.pinnedReplica.Store(replica)
	c.d.waitUntil("the socket moved to the pinned replica", func() bool {
		current := c.socket.Load()
		if current != nil && current.replica != replica {
			_ = current.connection.Close() // It fails only if the connection is already closed.
		}
		return current != nil && current.replica == replica
	})
	c.lastCloseCode.Store(0)
}

// sendMessage repeats a message with one requestId until it is acknowledged.
func (c *client) sendMessage(bookingID uuid.UUID) {
	t := c.d.t
	frame := object{"event": "message", "requestId": uuid.NewString(), "data": object{"bookingId": bookingID, "text": "At the gate"}}
	isAnswered := pollUntil(func() bool {
		current := c.socket.Load()
		if current == nil || current.connection.WriteJSON(frame) != nil {
			return t.Context().Err() != nil
		}
		ack, ok := <-current.acks
		if !ok || ack.Error != nil {
			return ok && c.isDefinite("message", *ack.Error)
		}
		c.d.acknowledged.add(describeMessage(decodeData[openapi.Message](c, ack)))
		return true
	})
	assert.True(t, isAnswered, "a message had no definite answer within %s", waitTimeout)
}

func decodeData[T any](c *client, frame serverFrame) (data T) {
	assert.NoError(c.d.t, json.Unmarshal(frame.Data, &data))
	return data
}
