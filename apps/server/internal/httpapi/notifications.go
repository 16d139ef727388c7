package httpapi

import (
	"context"

	"soako/internal/database"
	"soako/internal/openapi"
)

func (h *Handlers) ListNotifications(c context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Notifications.ListNotifications(ctx, caller.UserID, database.PageRequest(request.Params))
	return openapi.ListNotifications200JSONResponse(page), err
}

func (h *Handlers) MarkNotificationsRead(c context.Context, _ openapi.MarkNotificationsReadRequestObject) (openapi.MarkNotificationsReadResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.MarkNotificationsRead204Response{}, h.Notifications.MarkInboxRead(ctx, caller.UserID)
}

func (h *Handlers) GetNotificationSettings(c context.Context, _ openapi.GetNotificationSettingsRequestObject) (openapi.GetNotificationSettingsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	settings, err := h.Notifications.GetSettings(ctx, caller.UserID)
	return openapi.GetNotificationSettings200JSONResponse(settings), err
}

func (h *Handlers) UpdateNotificationSettings(c context.Context, request openapi.UpdateNotificationSettingsRequestObject) (openapi.UpdateNotificationSettingsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	err := h.Notifications.UpdateSettings(ctx, caller.UserID, *request.Body)
	return openapi.UpdateNotificationSettings200JSONResponse(*request.Body), err
}

func (h *Handlers) RegisterDeviceToken(c context.Context, request openapi.RegisterDeviceTokenRequestObject) (openapi.RegisterDeviceTokenResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.RegisterDeviceToken204Response{}, h.Notifications.RegisterDeviceToken(ctx, caller.SessionID, *request.Body)
}
