package routing

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/geo"
	"soako/internal/mapdata"
	"soako/internal/spatial"
)

// newPoint returns the point at the given offsets from a point on the equator, where a degree has
// the same length in both directions.
func newPoint(eastMeters, northMeters float64) geo.Point {
	return geo.Point{Lat: northMeters / spatial.MetersPerDegree, Lng: eastMeters / spatial.MetersPerDegree}
}

// buildBlock returns a block of 1,000 by 400 m. Its south side is a primary road, one-way to the
// east, and its other sides are one two-way residential segment.
func buildBlock() *graph {
	southWest, southEast := newPoint(0, 0), newPoint(1000, 0)
	return buildGraph([]mapdata.RoadSegment{
		{FromNode: 0, ToNode: 1, Class: mapdata.RoadPrimary, IsOneWay: true, Geometry: []geo.Point{southWest, newPoint(500, 0), southEast}},
		{FromNode: 0, ToNode: 1, Class: mapdata.RoadResidential, Geometry: []geo.Point{southWest, newPoint(0, 400), newPoint(1000, 400), southEast}},
	})
}

func TestFindRoute_ReturnsShortestPermittedDistance(t *testing.T) {
	for name, testCase := range map[string]struct {
		from, to       geo.Point
		expectedMeters int
	}{
		"with a one-way street":         {newPoint(0, 0), newPoint(1000, 0), 1000},
		"against a one-way street":      {newPoint(1000, 0), newPoint(0, 0), 1800},
		"ahead on a one-way segment":    {newPoint(200, 0), newPoint(700, 0), 500},
		"behind on a one-way segment":   {newPoint(700, 0), newPoint(200, 0), 2300},
		"behind on a two-way segment":   {newPoint(700, 400), newPoint(200, 400), 500},
		"shortcut between segment ends": {newPoint(0, 100), newPoint(1000, 100), 1200},
		"from beside the road":          {newPoint(200, -499), newPoint(700, 50), 500},
		"to the same point":             {newPoint(200, 0), newPoint(200, 0), 0},
	} {
		t.Run(name, func(t *testing.T) {
			route := buildBlock().findRoute(testCase.from, testCase.to)

			assert.Equal(t, testCase.expectedMeters, route.DistanceMeters)
			assert.False(t, route.IsEstimate)
		})
	}
}

func TestFindRoute_AddsDurationByRoadClass(t *testing.T) {
	route := buildBlock().findRoute(newPoint(300, 0), newPoint(1000, 100))

	const primarySeconds, residentialSeconds = 72, 18
	assert.Equal(t, primarySeconds+residentialSeconds, route.DurationSeconds)
}

func TestFindRoute_ReturnsCornersBetweenRequestedPoints(t *testing.T) {
	from, to := newPoint(1050, 0), newPoint(0, 0)

	route := buildBlock().findRoute(from, to)

	assert.Equal(t, []geo.Point{from, newPoint(1000, 0), newPoint(1000, 400), newPoint(0, 400), to}, route.Points)
}

func TestFindRoute_EstimatesBeyond500MetersFromRoad(t *testing.T) {
	from, to := newPoint(0, 399), newPoint(0, -501)

	route := buildBlock().findRoute(from, to)

	assert.Equal(t, Route{DistanceMeters: 1170, DurationSeconds: 130, IsEstimate: true, Points: []geo.Point{from, to}}, route)
}

func TestFindRoute_EstimatesWithoutMap(t *testing.T) {
	assert.True(t, buildGraph(nil).findRoute(newPoint(0, 0), newPoint(1000, 0)).IsEstimate)
}

func TestEncodePolyline_UsesPrecision5(t *testing.T) {
	route := Route{Points: []geo.Point{{Lat: 38.5, Lng: -120.2}, {Lat: 40.7, Lng: -120.95}}}

	assert.Equal(t, "_p~iF~ps|U_ulLnnqC", route.EncodePolyline())
}
