package httpapi

import (
	"context"

	"soako/internal/realtime"
)

// handleEvent returns the data of the ack for a frame that matches its schema in ClientEvents.
func (h *Handlers) handleEvent(_ context.Context, _ *realtime.Socket, _ *clientFrame) (any, error) {
	return struct{}{}, nil
}
