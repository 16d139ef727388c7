package httpapi

import (
	"cmp"
	"context"

	"soako/internal/geo"
	"soako/internal/openapi"
)

func (h *Handlers) GetRoute(_ context.Context, request openapi.GetRouteRequestObject) (openapi.GetRouteResponseObject, error) {
	from := geo.Point{Lat: request.Params.FromLat, Lng: request.Params.FromLng}
	to := geo.Point{Lat: request.Params.ToLat, Lng: request.Params.ToLng}
	if err := cmp.Or(geo.RequireInGhana("fromLat", from), geo.RequireInGhana("toLat", to)); err != nil {
		return nil, err
	}
	return openapi.GetRoute200JSONResponse(h.Routing.FindRoute(from, to).ToResponse()), nil
}
