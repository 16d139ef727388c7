package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
)

const (
	channelName = "soako_events"
	// PostgreSQL refuses a NOTIFY payload of 8,000 bytes.
	maxPayloadBytes = 7999
	// Commands published within this interval share one statement.
	batchInterval   = 5 * time.Millisecond
	retryInterval   = 500 * time.Millisecond
	databaseTimeout = 5 * time.Second
)

// notifier sends commands to the other replicas. It runs outside the publishers' transactions,
// because NOTIFY serialises the commits that contain it.
// A payload is the sender's replica id followed by one JSON command per line.
type notifier struct {
	db        *gorm.DB
	replicaID string
	logger    *slog.Logger

	mutex      sync.Mutex
	payloads   [][]byte
	hasPending chan struct{}
}

func newNotifier(db *gorm.DB, replicaID string, logger *slog.Logger) *notifier {
	return &notifier{db: db, replicaID: replicaID, logger: logger, hasPending: make(chan struct{}, 1)}
}

func (n *notifier) enqueue(next command) {
	line, err := json.Marshal(next)
	if err != nil || len(n.replicaID)+1+len(line) > maxPayloadBytes {
		// The recipients fetch the content when they reconnect.
		n.enqueue(command{Action: actionDisconnectUsers, UserIDs: next.UserIDs})
		return
	}

	n.mutex.Lock()
	if len(n.payloads) == 0 || len(n.payloads[len(n.payloads)-1])+1+len(line) > maxPayloadBytes {
		n.payloads = append(n.payloads, []byte(n.replicaID))
	}
	last := &n.payloads[len(n.payloads)-1]
	*last = append(append(*last, '\n'), line...)
	n.mutex.Unlock()

	select {
	case n.hasPending <- struct{}{}:
	default:
	}
}

// run sends batches until ctx is cancelled, and then the last one.
func (n *notifier) run(ctx context.Context) {
	for ctx.Err() == nil {
		select {
		case <-ctx.Done():
		case <-n.hasPending:
		}
		if err := n.sendPending(ctx); err != nil {
			n.logger.Warn("events did not reach the other replicas", "error", err)
			n.enqueue(command{Action: actionDisconnectAll})
			waitForInterval(ctx, retryInterval)
		}
		waitForInterval(ctx, batchInterval)
	}
	if err := n.sendPending(ctx); err != nil {
		n.logger.Warn("the last events did not reach the other replicas", "error", err)
	}
}

func (n *notifier) sendPending(ctx context.Context) error {
	n.mutex.Lock()
	pending := n.payloads
	n.payloads = nil
	n.mutex.Unlock()
	if len(pending) == 0 {
		return nil
	}

	payloads := make([]string, len(pending))
	for index, payload := range pending {
		payloads[index] = string(payload)
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
	defer cancel()
	return n.db.WithContext(ctx).
		Exec(`SELECT pg_notify(?, payload) FROM unnest(?::text[]) AS payload`, channelName, pq.StringArray(payloads)).Error
}

func waitForInterval(ctx context.Context, interval time.Duration) {
	select {
	case <-ctx.Done():
	case <-time.After(interval):
	}
}
