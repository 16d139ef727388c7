package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) GetDriver(c context.Context, _ openapi.GetDriverRequestObject) (openapi.GetDriverResponseObject, error) {
	ctx, caller := unwrapContext(c)
	driver, err := h.Drivers.GetDriver(ctx, caller.UserID)
	return openapi.GetDriver200JSONResponse(driver), err
}

func (h *Handlers) SetDriverAvailability(
	c context.Context, request openapi.SetDriverAvailabilityRequestObject,
) (openapi.SetDriverAvailabilityResponseObject, error) {
	ctx, caller := unwrapContext(c)
	driver, err := h.Drivers.SetAvailability(ctx, caller.UserID, request.Body.Online)
	return openapi.SetDriverAvailability200JSONResponse(driver), err
}
