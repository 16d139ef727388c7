package httpapi

import (
	"context"
	"encoding/json"

	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/openapi"
	"soako/internal/realtime"
)

// handleEvent returns the data of the ack for a frame that matches its schema in ClientEvents.
func (h *Handlers) handleEvent(ctx context.Context, socket *realtime.Socket, frame *clientFrame) (any, error) {
	if frame.Event == "ping" {
		return struct{}{}, nil
	}
	// The data of join and leave is a MessageRequest without content.
	var request openapi.MessageRequest
	if json.Unmarshal(frame.Data, &request) != nil {
		return nil, apperror.NewInvalidField("data", "holds a value that does not fit its declared type")
	}
	switch frame.Event {
	case "message":
		return h.Chat.SendMessage(ctx, socket.UserID, frame.RequestID, request)
	case "join":
		if _, err := bookings.FindForParticipant(h.DB.WithContext(ctx), socket.UserID, request.BookingID); err != nil {
			return nil, err
		}
		socket.JoinRoom(request.BookingID)
	case "leave":
		socket.LeaveRoom(request.BookingID)
	}
	return struct{}{}, nil
}
