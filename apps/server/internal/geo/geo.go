// Package geo holds positions, straight-line distances and Ghana's bounds.
package geo

import (
	"math"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// EarthRadiusMeters is the mean radius. orb's geo package uses the equatorial one, which is 0.1% larger.
const EarthRadiusMeters = 6_371_008.8

// Ghana's bounding box, with a margin of a few kilometres.
const (
	southLat = 4.5
	northLat = 11.2
	westLng  = -3.3
	eastLng  = 1.25
)

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// IsInGhana reports whether the point lies in Ghana's bounding box.
func (p Point) IsInGhana() bool {
	return p.Lat >= southLat && p.Lat <= northLat && p.Lng >= westLng && p.Lng <= eastLng
}

// RequireInGhana refuses a point outside Ghana, naming the request field that holds it.
func RequireInGhana(field string, point Point) error {
	if point.IsInGhana() {
		return nil
	}
	return apperror.New(openapi.ErrorCodeLocationOutsideGhana,
		"%s (%g, %g) is outside Ghana", field, point.Lat, point.Lng).WithField(field)
}

// DistanceMeters returns the great-circle distance between two points.
func DistanceMeters(from, to Point) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lngSine := math.Sin((to.Lng - from.Lng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * EarthRadiusMeters * math.Asin(math.Sqrt(min(haversine, 1)))
}
