package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) PreviewAccountDeletion(c context.Context, _ openapi.PreviewAccountDeletionRequestObject) (openapi.PreviewAccountDeletionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	preview, err := h.AccountDeletion.PreviewDeletion(ctx, caller.UserID)
	return openapi.PreviewAccountDeletion200JSONResponse(preview), err
}

func (h *Handlers) DeleteAccount(c context.Context, request openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.DeleteAccount204Response{}, h.AccountDeletion.DeleteAccount(ctx, caller.UserID, request.Body.Password)
}
