// Package realtime delivers events to users' WebSockets on every replica. It knows nothing of bookings:
// a publisher names the users who may receive each event. docs/realtime.md gives the guarantees.
package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/database"
)

// The names in the ServerEvents schema.
const (
	EventMessageNew      = "message:new"
	EventBookingStatus   = "booking:status"
	EventDriverLocation  = "driver:location"
	EventPaymentStatus   = "payment:status"
	EventNotificationNew = "notification:new"
)

// Event goes to every socket of UserIDs or, if RoomID is set, to those of them that joined that room.
type Event struct {
	Name    string
	Data    any
	UserIDs []uuid.UUID
	RoomID  uuid.UUID
}

// command is one instruction to the sockets of a replica, in the form that replicas exchange.
type command struct {
	Action     action          `json:"action"`
	UserIDs    []uuid.UUID     `json:"userIds,omitempty"`
	SessionIDs []uuid.UUID     `json:"sessionIds,omitempty"`
	RoomID     uuid.UUID       `json:"roomId,omitzero"`
	Frame      json.RawMessage `json:"frame,omitempty"`
}

type action string

const (
	actionDeliver         action = "deliver"
	actionCloseSessions   action = "close_sessions"
	actionDisconnectUsers action = "disconnect_users"
	actionDisconnectAll   action = "disconnect_all"
)

// Broker holds this replica's sockets and exchanges events with the other replicas.
type Broker struct {
	db        *gorm.DB
	replicaID string
	logger    *slog.Logger
	registry  *registry
	notifier  *notifier

	stop    context.CancelFunc
	workers sync.WaitGroup
}

// StartBroker returns once it receives other replicas' events. The caller must Close it before db.
func StartBroker(ctx context.Context, db *gorm.DB, databaseURL string, logger *slog.Logger) (*Broker, error) {
	replicaID, registry := uuid.NewString(), newRegistry()
	listener := &listener{databaseURL: databaseURL, replicaID: replicaID, registry: registry, logger: logger}
	connection, err := listener.connect(ctx)
	if err != nil {
		return nil, err
	}

	broker := &Broker{db: db, replicaID: replicaID, logger: logger, registry: registry, notifier: newNotifier(db, replicaID, logger)}
	if err := broker.sendHeartbeat(ctx); err != nil {
		return nil, errors.Join(err, connection.Close(ctx))
	}

	// Requests that finish during shutdown still publish, so only Close stops the workers.
	ctx, broker.stop = context.WithCancel(context.WithoutCancel(ctx))
	broker.workers.Go(func() { broker.runHeartbeats(ctx) })
	broker.workers.Go(func() { listener.run(ctx, connection) })
	broker.workers.Go(func() { broker.notifier.run(ctx) })
	return broker, nil
}

// Close closes every socket, waits for the frames being handled, and sends the remaining events.
func (b *Broker) Close() error {
	b.registry.shutDown()
	b.stop()
	b.workers.Wait()
	b.deregisterReplica()
	return nil
}

// Publish delivers event without blocking.
func (b *Broker) Publish(event Event) {
	frame, err := json.Marshal(struct {
		Event string `json:"event"`
		Data  any    `json:"data"`
	}{event.Name, event.Data})
	if err != nil {
		b.logger.Error("cannot encode an event", "event", event.Name, "error", err)
		return
	}
	b.broadcast(command{Action: actionDeliver, UserIDs: event.UserIDs, RoomID: event.RoomID, Frame: frame})
}

// PublishAfterCommit publishes event if tx commits.
func (b *Broker) PublishAfterCommit(tx *database.Tx, event Event) {
	tx.AfterCommit(func() { b.Publish(event) })
}

// CountSockets returns the number of sockets that are open on this replica.
func (b *Broker) CountSockets() int {
	return len(b.registry.listSockets())
}

func (b *Broker) broadcast(command command) {
	b.registry.execute(command)
	b.notifier.enqueue(command)
}
