package realtime

import (
	"context"
	"slices"

	"github.com/google/uuid"
)

// This many ids fit in one NOTIFY payload.
const maxSessionsPerCommand = 100

// CloseSessions closes the sockets of revoked sessions on every replica. Call it after the commit.
func (b *Broker) CloseSessions(sessionIDs []uuid.UUID) {
	for chunk := range slices.Chunk(sessionIDs, maxSessionsPerCommand) {
		b.broadcast(command{Action: actionCloseSessions, SessionIDs: chunk})
	}
}

// CloseRevokedSockets covers the revocations that no replica announced: those made in the database console,
// and those whose replica crashed just after the commit.
func (b *Broker) CloseRevokedSockets(ctx context.Context) error {
	return b.closeIfRevoked(ctx, b.registry.listSockets())
}

func (b *Broker) closeIfRevoked(ctx context.Context, sockets []*Socket) error {
	const maxSocketsPerQuery = 1000
	for chunk := range slices.Chunk(sockets, maxSocketsPerQuery) {
		sessionIDs := make([]uuid.UUID, len(chunk))
		for index, socket := range chunk {
			sessionIDs[index] = socket.sessionID
		}
		var validIDs []uuid.UUID
		if err := b.db.WithContext(ctx).Table("sessions").Where("id IN ?", sessionIDs).Pluck("id", &validIDs).Error; err != nil {
			return err
		}
		for _, socket := range chunk {
			if !slices.Contains(validIDs, socket.sessionID) {
				socket.close(closeSessionRevoked)
			}
		}
	}
	return nil
}
