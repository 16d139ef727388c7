package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) ListPlaces(c context.Context, _ openapi.ListPlacesRequestObject) (openapi.ListPlacesResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Places.ListPlaces(ctx, caller.UserID)
	return openapi.ListPlaces200JSONResponse(page), err
}

func (h *Handlers) CreatePlace(c context.Context, request openapi.CreatePlaceRequestObject) (openapi.CreatePlaceResponseObject, error) {
	ctx, caller := unwrapContext(c)
	place, err := h.Places.CreatePlace(ctx, caller.UserID, *request.Body)
	return openapi.CreatePlace201JSONResponse(place), err
}

func (h *Handlers) UpdatePlace(c context.Context, request openapi.UpdatePlaceRequestObject) (openapi.UpdatePlaceResponseObject, error) {
	ctx, caller := unwrapContext(c)
	place, err := h.Places.UpdatePlace(ctx, caller.UserID, request.ID, *request.Body)
	return openapi.UpdatePlace200JSONResponse(place), err
}

func (h *Handlers) SetDefaultPlace(c context.Context, request openapi.SetDefaultPlaceRequestObject) (openapi.SetDefaultPlaceResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.SetDefaultPlace204Response{}, h.Places.SetDefaultPlace(ctx, caller.UserID, request.ID)
}

func (h *Handlers) DeletePlace(c context.Context, request openapi.DeletePlaceRequestObject) (openapi.DeletePlaceResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.DeletePlace204Response{}, h.Places.DeletePlace(ctx, caller.UserID, request.ID)
}
