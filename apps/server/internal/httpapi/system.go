package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) CheckHealth(c context.Context, _ openapi.CheckHealthRequestObject) (openapi.CheckHealthResponseObject, error) {
	ctx, _ := unwrapContext(c)
	return openapi.CheckHealth200JSONResponse{Status: "ok"}, h.DB.WithContext(ctx).Exec("SELECT 1").Error
}
