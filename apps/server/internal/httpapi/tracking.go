package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) GetTracking(c context.Context, request openapi.GetTrackingRequestObject) (openapi.GetTrackingResponseObject, error) {
	ctx, caller := unwrapContext(c)
	tracking, err := h.Tracking.GetTracking(ctx, caller.UserID, request.ID)
	return openapi.GetTracking200JSONResponse(tracking), err
}

func (h *Handlers) ReportDriverLocation(c context.Context, request openapi.ReportDriverLocationRequestObject) (openapi.ReportDriverLocationResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.ReportDriverLocation204Response{}, h.Tracking.ReportLocation(ctx, caller.UserID, *request.Body)
}
