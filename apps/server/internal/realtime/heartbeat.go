package realtime

import (
	"context"
	"time"
)

const (
	heartbeatInterval = 2 * time.Second
	heartbeatTimeout  = 10 * time.Second
)

// Heartbeats use PostgreSQL's clock, which all replicas share. SKIP LOCKED keeps two replicas that find each other
// expired after a database outage from deadlocking.
const heartbeatSQL = `
	WITH renewed AS (
		INSERT INTO replicas (id, expires_at) VALUES (@id, now() + make_interval(secs => @timeout))
		ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at
	)
	DELETE FROM replicas
	WHERE id IN (SELECT id FROM replicas WHERE id <> @id AND expires_at < now() FOR UPDATE SKIP LOCKED)
	RETURNING id`

// sendHeartbeat renews this replica's row and removes the rows of crashed replicas. Those may have committed changes
// without sending the events, and nobody knows for whom, so every client must reconnect and catch up.
func (b *Broker) sendHeartbeat(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), databaseTimeout)
	defer cancel()
	var expiredIDs []string
	err := b.db.WithContext(ctx).
		Raw(heartbeatSQL, map[string]any{"id": b.replicaID, "timeout": heartbeatTimeout.Seconds()}).Scan(&expiredIDs).Error
	if len(expiredIDs) > 0 {
		b.logger.Warn("a replica stopped without sending its last events", "replicaIds", expiredIDs)
		b.broadcast(command{Action: actionDisconnectAll})
	}
	return err
}

func (b *Broker) runHeartbeats(ctx context.Context) {
	for waitForInterval(ctx, heartbeatInterval); ctx.Err() == nil; waitForInterval(ctx, heartbeatInterval) {
		if err := b.sendHeartbeat(ctx); err != nil {
			b.logger.Warn("the heartbeat failed", "error", err)
		}
	}
}

// deregisterReplica spares the other replicas' clients a reconnection after a clean shutdown.
func (b *Broker) deregisterReplica() {
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	if err := b.db.WithContext(ctx).Exec(`DELETE FROM replicas WHERE id = ?`, b.replicaID).Error; err != nil {
		b.logger.Warn("the replica was not deregistered", "error", err)
	}
}
