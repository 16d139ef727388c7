package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) ListMessages(c context.Context, request openapi.ListMessagesRequestObject) (openapi.ListMessagesResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Chat.ListMessages(ctx, caller.UserID, request.ID, request.Params.After, request.Params.Limit)
	return openapi.ListMessages200JSONResponse(page), err
}

func (h *Handlers) MarkMessagesRead(c context.Context, request openapi.MarkMessagesReadRequestObject) (openapi.MarkMessagesReadResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.MarkMessagesRead204Response{}, h.Chat.MarkMessagesRead(ctx, caller.UserID, request.ID, request.Body.Sequence)
}
