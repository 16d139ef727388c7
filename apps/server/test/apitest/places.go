package apitest

import "soako/internal/openapi"

// BuildPlaceInput returns a valid place in Osu.
func BuildPlaceInput(overrides ...Object) Object {
	return Merge(Object{
		"label": "Home", "lat": Osu.Lat, "lng": Osu.Lng,
		"addressText": "Anumansa Street, Osu", "landmark": "Blue gate, opposite the pharmacy",
	}, overrides...)
}

// SavePlace creates a place.
func (c *Client) SavePlace(overrides ...Object) openapi.Place {
	c.server.t.Helper()
	return Decode[openapi.Place](c.Post("/places", BuildPlaceInput(overrides...)))
}
