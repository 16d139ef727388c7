package httpapi

import (
	"context"

	"soako/internal/openapi"
	"soako/internal/usertext"
)

func (h *Handlers) CheckHealth(c context.Context, _ openapi.CheckHealthRequestObject) (openapi.CheckHealthResponseObject, error) {
	ctx, _ := unwrapContext(c)
	return openapi.CheckHealth200JSONResponse{Status: "ok"}, h.DB.WithContext(ctx).Exec("SELECT 1").Error
}

func (h *Handlers) GetConfig(context.Context, openapi.GetConfigRequestObject) (openapi.GetConfigResponseObject, error) {
	return openapi.GetConfig200JSONResponse{
		GatewayEnabled:       h.Checkout.Gateway != nil,
		PasswordResetEnabled: h.Accounts.MailSender != nil,
		PushEnabled:          h.Notifications.IsPushEnabled(),
		SupportPhone:         usertext.TrimOptional(&h.Config.SupportPhone),
		SupportEmail:         usertext.TrimOptional(&h.Config.SupportEmail),
		ServerTime:           h.Clock.Now().UTC(),
	}, nil
}
