package routing

import (
	"flag"
	"math"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"soako/internal/geo"
	"soako/internal/mapdata"
	"soako/internal/spatial"
)

const gridSize = 4

func getGridPoint(node int32) geo.Point {
	return newPoint(float64(node%gridSize)*1000, float64(node/gridSize)*1000)
}

// drawNetwork returns random bent segments between the points of a grid, loops included.
func drawNetwork(t *rapid.T) []mapdata.RoadSegment {
	nodeGenerator := rapid.Int32Range(0, gridSize*gridSize-1)
	return rapid.SliceOfN(rapid.Custom(func(t *rapid.T) mapdata.RoadSegment {
		from, to := nodeGenerator.Draw(t, "from"), nodeGenerator.Draw(t, "to")
		bend := newPoint(rapid.Float64Range(100, 3000).Draw(t, "east"), rapid.Float64Range(100, 900).Draw(t, "north"))
		return mapdata.RoadSegment{
			FromNode: from, ToNode: to, Class: mapdata.RoadResidential, IsOneWay: rapid.Bool().Draw(t, "isOneWay"),
			Geometry: []geo.Point{getGridPoint(from), bend, getGridPoint(to)},
		}
	}), 1, 40).Draw(t, "segments")
}

func runBellmanFord(segments []mapdata.RoadSegment, source int32) []float64 {
	distances := slices.Repeat([]float64{math.Inf(1)}, gridSize*gridSize)
	distances[source] = 0
	for range distances {
		for _, segment := range segments {
			length := spatial.MeasureLine(segment.Geometry)
			distances[segment.ToNode] = min(distances[segment.ToNode], distances[segment.FromNode]+length)
			if !segment.IsOneWay {
				distances[segment.FromNode] = min(distances[segment.FromNode], distances[segment.ToNode]+length)
			}
		}
	}
	return distances
}

func TestFindShortestPath_AgreesWithBellmanFord(t *testing.T) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		segments := drawNetwork(t)
		graph := buildGraph(segments)
		expectedDistances := runBellmanFord(segments, segments[0].FromNode)

		for index, segment := range segments {
			legs := graph.findShortestPath(graph.segments[0].getStart(), graph.segments[index].getEnd())

			expectedMeters := expectedDistances[segment.ToNode]
			require.Equal(t, math.IsInf(expectedMeters, 1), legs == nil)
			if legs != nil {
				var points []geo.Point
				for _, leg := range legs {
					points = leg.appendPoints(points)
				}
				require.InDelta(t, expectedMeters, spatial.MeasureLine(points), 0.001)
			}
		}
	})
}

func TestFindRoute_GivesConcurrentCallersTheirOwnRoutes(t *testing.T) {
	graph := buildBlock()
	var group sync.WaitGroup
	for eastMeters := 100; eastMeters < 1000; eastMeters += 100 {
		group.Go(func() {
			for range 200 {
				route := graph.findRoute(newPoint(float64(eastMeters), 0), newPoint(0, 0))
				assert.Equal(t, 2800-eastMeters, route.DistanceMeters)
			}
		})
	}
	group.Wait()
}
