package routing

import (
	"math"

	"github.com/twpayne/go-polyline"

	"soako/internal/geo"
	"soako/internal/mapdata"
	"soako/internal/openapi"
	"soako/internal/spatial"
)

const (
	estimateDetourFactor = 1.3
	estimateSpeedKmh     = 25
	// simplificationToleranceMeters is less than a lane's width, so a drawn route stays on its road.
	simplificationToleranceMeters = 3
)

// speedsKmh are averages for a loaded vehicle in daytime traffic, not speed limits.
var speedsKmh = map[mapdata.RoadClass]float64{
	mapdata.RoadMotorway:     70,
	mapdata.RoadTrunk:        45,
	mapdata.RoadPrimary:      35,
	mapdata.RoadSecondary:    30,
	mapdata.RoadTertiary:     25,
	mapdata.RoadUnclassified: 25,
	mapdata.RoadResidential:  20,
	mapdata.RoadService:      15,
}

// Route is the way from one point to another.
type Route struct {
	DistanceMeters  int
	DurationSeconds int
	// IsEstimate is true if the figures derive from the straight line instead of from roads.
	IsEstimate bool
	// Points starts and ends at the requested points. The way from each of them to the nearest
	// road is not part of the distance or the duration.
	Points []geo.Point
}

// EncodePolyline returns Points in the encoded polyline format, at precision 5.
func (route Route) EncodePolyline() string {
	return spatial.EncodePolyline(route.Points, polyline.Codec{Dim: 2, Scale: 1e5})
}

// ToResponse returns the route as the API describes it.
func (route Route) ToResponse() openapi.Route {
	return openapi.Route{
		DistanceMeters: route.DistanceMeters, DurationSeconds: route.DurationSeconds,
		IsEstimate: route.IsEstimate, Polyline: route.EncodePolyline(),
	}
}

func estimateRoute(from, to geo.Point) Route {
	straightMeters := geo.DistanceMeters(from, to)
	return Route{
		DistanceMeters:  int(math.Round(straightMeters * estimateDetourFactor)),
		DurationSeconds: int(math.Round(calculateSeconds(straightMeters, estimateSpeedKmh))),
		IsEstimate:      true,
		Points:          []geo.Point{from, to},
	}
}

func (graph *graph) findRoute(from, to geo.Point) Route {
	origin, isOriginOnGraph := graph.snapPoint(from)
	destination, isDestinationOnGraph := graph.snapPoint(to)
	if !isOriginOnGraph || !isDestinationOnGraph {
		return estimateRoute(from, to)
	}
	legs := graph.findShortestPath(origin, destination)
	if legs == nil {
		return estimateRoute(from, to)
	}

	var distanceMeters, durationSeconds float64
	points := []geo.Point{from}
	for _, leg := range legs {
		distanceMeters += leg.measureLength()
		durationSeconds += calculateSeconds(leg.measureLength(), speedsKmh[leg.start.segment.Class])
		points = leg.appendPoints(points)
	}
	return Route{
		DistanceMeters:  int(math.Round(distanceMeters)),
		DurationSeconds: int(math.Round(durationSeconds)),
		Points:          spatial.SimplifyLine(append(points, to), simplificationToleranceMeters),
	}
}

func calculateSeconds(distanceMeters, speedKmh float64) float64 {
	return distanceMeters / 1000 / speedKmh * 3600
}
