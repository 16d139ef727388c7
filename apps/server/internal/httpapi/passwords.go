package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) ChangePassword(c context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.ChangePassword204Response{}, h.Accounts.ChangePassword(ctx, caller, *request.Body)
}

func (h *Handlers) SendPasswordResetCode(c context.Context, request openapi.SendPasswordResetCodeRequestObject) (openapi.SendPasswordResetCodeResponseObject, error) {
	ctx, _ := unwrapContext(c)
	return openapi.SendPasswordResetCode204Response{}, h.Accounts.SendPasswordResetCode(ctx, request.Body.Email, getClientIP(c))
}

func (h *Handlers) ResetPassword(c context.Context, request openapi.ResetPasswordRequestObject) (openapi.ResetPasswordResponseObject, error) {
	ctx, _ := unwrapContext(c)
	session, err := h.Accounts.ResetPassword(ctx, *request.Body)
	return openapi.ResetPassword200JSONResponse(session), err
}
