// Package spatial simplifies, encodes and indexes lines of geographic points.
//
// It treats degrees as a plane, which is accurate to 2% at Ghana's latitudes.
package spatial

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
	"github.com/twpayne/go-polyline"

	"soako/internal/geo"
)

// MetersPerDegree is the length of one degree of latitude.
const MetersPerDegree = 111_195.0

// SimplifyLine returns line without the points that lie within toleranceMeters of the result.
func SimplifyLine(line []geo.Point, toleranceMeters float64) []geo.Point {
	lineString := make(orb.LineString, len(line))
	for index, point := range line {
		lineString[index] = orb.Point{point.Lng, point.Lat}
	}
	lineString = simplify.DouglasPeucker(toleranceMeters / MetersPerDegree).LineString(lineString)
	simplified := make([]geo.Point, len(lineString))
	for index, point := range lineString {
		simplified[index] = geo.Point{Lat: point.Lat(), Lng: point.Lon()}
	}
	return simplified
}

// EncodePolyline returns line in the encoded polyline format, at the precision of codec.
func EncodePolyline(line []geo.Point, codec polyline.Codec) string {
	coordinates := make([][]float64, len(line))
	for index, point := range line {
		coordinates[index] = []float64{point.Lat, point.Lng}
	}
	return string(codec.EncodeCoords(nil, coordinates))
}

// MeasureLine returns the great-circle length of line in metres.
func MeasureLine(line []geo.Point) float64 {
	var lengthMeters float64
	for index := 1; index < len(line); index++ {
		lengthMeters += geo.DistanceMeters(line[index-1], line[index])
	}
	return lengthMeters
}

func interpolatePoint(start, end geo.Point, fraction float64) geo.Point {
	return geo.Point{
		Lat: start.Lat + (end.Lat-start.Lat)*fraction,
		Lng: start.Lng + (end.Lng-start.Lng)*fraction,
	}
}

// projectPoint returns the point between start and end that is nearest to point.
func projectPoint(point, start, end geo.Point) geo.Point {
	squaredLength := calculateSquaredDegrees(start, end)
	if squaredLength == 0 {
		return start
	}
	dotProduct := (point.Lat-start.Lat)*(end.Lat-start.Lat) + (point.Lng-start.Lng)*(end.Lng-start.Lng)
	return interpolatePoint(start, end, min(1, max(0, dotProduct/squaredLength)))
}

func calculateSquaredDegrees(a, b geo.Point) float64 {
	return (a.Lat-b.Lat)*(a.Lat-b.Lat) + (a.Lng-b.Lng)*(a.Lng-b.Lng)
}
