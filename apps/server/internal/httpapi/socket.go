package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"runtime/debug"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"soako/api"
	"soako/internal/apperror"
	"soako/internal/openapi"
	"soako/internal/ratelimit"
	"soako/internal/realtime"
)

const maxRequestIDBytes = 100

type clientFrame struct {
	Event     string          `json:"event"`
	Data      json.RawMessage `json:"data"`
	RequestID *string         `json:"requestId"`
}

type ackFrame struct {
	Event     string             `json:"event"`
	RequestID *string            `json:"requestId,omitempty"`
	Data      any                `json:"data,omitempty"`
	Error     *openapi.ErrorBody `json:"error,omitempty"`
}

// socketEndpoint gives frames what the middleware gives requests: limits, validation and one error format.
type socketEndpoint struct {
	handlers     *Handlers
	logger       *slog.Logger
	limiter      *ratelimit.LocalLimiter
	eventSchemas openapi3.Schemas
}

func newSocketEndpoint(handlers *Handlers, logger *slog.Logger) (*socketEndpoint, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return &socketEndpoint{
		handlers: handlers, logger: logger,
		limiter:      ratelimit.NewLocalLimiter("frames per user", handlers.Config.RequestsPerSecond),
		eventSchemas: document.Components.Schemas["ClientEvents"].Value.Properties,
	}, nil
}

func (e *socketEndpoint) openSocket(c *gin.Context) {
	_, caller := unwrapContext(c)
	if err := e.handlers.Broker.OpenSocket(c.Writer, c.Request, caller.UserID, caller.SessionID, e.answerFrame); err != nil {
		abortWithError(c, err)
	}
}

func (e *socketEndpoint) answerFrame(socket *realtime.Socket, payload []byte) any {
	var frame clientFrame
	data, err := e.processFrame(socket, payload, &frame)
	if err == nil {
		return ackFrame{Event: "ack", RequestID: frame.RequestID, Data: data}
	}
	body := describeError(err)
	if body.Code == openapi.ErrorCodeInternal || body.Code == openapi.ErrorCodeServiceUnavailable {
		e.logger.Error("frame failed", "event", frame.Event, "error", err)
	}
	return ackFrame{Event: "ack", RequestID: frame.RequestID, Error: &body}
}

// processFrame decodes into frame first, so that even a refusal can name the requestId.
func (e *socketEndpoint) processFrame(socket *realtime.Socket, payload []byte, frame *clientFrame) (data any, err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	decodeError := json.Unmarshal(payload, frame)
	if err := e.limiter.CountAttempt(socket.UserID.String()); err != nil {
		return nil, err
	}
	if decodeError != nil {
		return nil, apperror.NewInvalidField("frame", "is not JSON of the form {event, data, requestId?}")
	}
	if err := e.validateFrame(frame); err != nil {
		return nil, err
	}
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	return e.handlers.handleEvent(ctx, socket, frame)
}

func (e *socketEndpoint) validateFrame(frame *clientFrame) error {
	schema, ok := e.eventSchemas[frame.Event]
	if !ok {
		return apperror.NewInvalidField("event", "is not a property of ClientEvents")
	}
	if id := frame.RequestID; id != nil && (*id == "" || len(*id) > maxRequestIDBytes) {
		return apperror.NewInvalidField("requestId", fmt.Sprintf("must have 1 to %d bytes", maxRequestIDBytes))
	}
	var data any
	if frame.Data != nil && json.Unmarshal(frame.Data, &data) != nil {
		return apperror.NewInvalidField("data", "holds a number that is out of range")
	}
	if data == nil {
		data = map[string]any{}
	}
	if err := schema.Value.VisitJSON(data); err != nil {
		return describeValidationError(err)
	}
	return nil
}
