package httpapi

import (
	"context"

	"soako/internal/geo"
	"soako/internal/geocoding"
	"soako/internal/mapdata"
	"soako/internal/openapi"
)

var addressKinds = map[mapdata.FeatureKind]openapi.AddressKind{
	mapdata.FeatureArea:     openapi.AddressKindArea,
	mapdata.FeatureStreet:   openapi.AddressKindStreet,
	mapdata.FeatureLandmark: openapi.AddressKindLandmark,
	mapdata.FeatureBusStop:  openapi.AddressKindLandmark,
}

func (h *Handlers) SearchAddresses(_ context.Context, request openapi.SearchAddressesRequestObject) (openapi.SearchAddressesResponseObject, error) {
	var origin *geo.Point
	if request.Params.Lat != nil && request.Params.Lng != nil {
		origin = &geo.Point{Lat: *request.Params.Lat, Lng: *request.Params.Lng}
	}
	items := []openapi.Address{}
	for _, address := range h.Geocoding.SearchAddresses(request.Params.Query, origin) {
		items = append(items, presentAddress(address))
	}
	return openapi.SearchAddresses200JSONResponse{Items: items}, nil
}

func (h *Handlers) ReverseGeocode(_ context.Context, request openapi.ReverseGeocodeRequestObject) (openapi.ReverseGeocodeResponseObject, error) {
	point := geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng}
	if err := geo.RequireInGhana("lat", point); err != nil {
		return nil, err
	}
	return openapi.ReverseGeocode200JSONResponse(presentAddress(h.Geocoding.ReverseGeocode(point))), nil
}

func presentAddress(address geocoding.Address) openapi.Address {
	return openapi.Address{
		Name: address.Name, Area: &address.Area, AddressText: address.FormatText(),
		Kind: addressKinds[address.Kind], Lat: address.Point.Lat, Lng: address.Point.Lng,
	}
}
