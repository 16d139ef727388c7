package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) SignUp(c context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	ctx, _ := unwrapContext(c)
	session, err := h.Accounts.SignUp(ctx, *request.Body, getClientIP(c))
	return openapi.SignUp201JSONResponse(session), err
}

func (h *Handlers) SignIn(c context.Context, request openapi.SignInRequestObject) (openapi.SignInResponseObject, error) {
	ctx, _ := unwrapContext(c)
	session, err := h.Accounts.SignIn(ctx, *request.Body, getClientIP(c))
	return openapi.SignIn200JSONResponse(session), err
}

func (h *Handlers) SignOut(c context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.SignOut204Response{}, h.Accounts.SignOut(ctx, caller)
}

func (h *Handlers) GetUser(c context.Context, _ openapi.GetUserRequestObject) (openapi.GetUserResponseObject, error) {
	ctx, caller := unwrapContext(c)
	user, err := h.Accounts.GetUser(ctx, caller.UserID)
	return openapi.GetUser200JSONResponse(user), err
}

func (h *Handlers) UpdateUser(c context.Context, request openapi.UpdateUserRequestObject) (openapi.UpdateUserResponseObject, error) {
	ctx, caller := unwrapContext(c)
	user, err := h.Accounts.UpdateUser(ctx, caller.UserID, *request.Body)
	return openapi.UpdateUser200JSONResponse(user), err
}
