package routing

import (
	"math"
	"sync"

	"soako/internal/geo"
	"soako/internal/mapdata"
	"soako/internal/spatial"
)

const snapRadiusMeters = 500

// graph is the directed road network. It does not change after buildGraph.
type graph struct {
	segments []segment
	lines    *spatial.LineIndex
	// The edges that leave junction n are edges[firstEdges[n]:firstEdges[n+1]].
	firstEdges []int32
	edges      []edge
	vectors    []vector
	searchPool sync.Pool
}

type segment struct {
	mapdata.RoadSegment
	lengthMeters float64
}

// edge is one permitted direction of a segment.
type edge struct {
	segment      *segment
	lengthMeters float64
	targetNode   int32
	isForward    bool
}

// vector is a point in Earth-centred coordinates, where distance needs no trigonometry.
type vector struct{ x, y, z float64 }

func buildGraph(rows []mapdata.RoadSegment) *graph {
	junctionCount := mapdata.CountJunctions(rows)
	graph := &graph{
		segments:   make([]segment, len(rows)),
		firstEdges: make([]int32, 1, junctionCount+1),
		vectors:    make([]vector, junctionCount),
	}
	graph.searchPool.New = func() any { return newSearch(graph) }

	lines := make([][]geo.Point, len(rows))
	edgesByNode := make([][]edge, junctionCount)
	for index, row := range rows {
		lengthMeters := spatial.MeasureLine(row.Geometry)
		graph.segments[index] = segment{row, lengthMeters}
		graph.vectors[row.FromNode] = convertToVector(row.Geometry[0])
		graph.vectors[row.ToNode] = convertToVector(row.Geometry[len(row.Geometry)-1])
		lines[index] = row.Geometry

		segment := &graph.segments[index]
		edgesByNode[row.FromNode] = append(edgesByNode[row.FromNode], edge{segment, lengthMeters, row.ToNode, true})
		if !row.IsOneWay {
			edgesByNode[row.ToNode] = append(edgesByNode[row.ToNode], edge{segment, lengthMeters, row.FromNode, false})
		}
	}
	graph.edges = make([]edge, 0, 2*len(rows))
	for _, edges := range edgesByNode {
		graph.edges = append(graph.edges, edges...)
		graph.firstEdges = append(graph.firstEdges, int32(len(graph.edges)))
	}
	graph.lines = spatial.NewLineIndex(lines, snapRadiusMeters)
	return graph
}

// snapPoint returns the road position nearest to point, or false if none is within the snap radius.
func (graph *graph) snapPoint(point geo.Point) (position, bool) {
	match, isFound := graph.lines.FindNearest(point)
	if !isFound {
		return position{}, false
	}
	segment := &graph.segments[match.LineIndex]
	offsetMeters := spatial.MeasureLine(segment.Geometry[:match.VertexIndex+1]) +
		geo.DistanceMeters(segment.Geometry[match.VertexIndex], match.Point)
	return position{segment, match.VertexIndex, match.Point, offsetMeters}, true
}

func convertToVector(point geo.Point) vector {
	sinLat, cosLat := math.Sincos(point.Lat * math.Pi / 180)
	sinLng, cosLng := math.Sincos(point.Lng * math.Pi / 180)
	const radius = geo.EarthRadiusMeters
	return vector{radius * cosLat * cosLng, radius * cosLat * sinLng, radius * sinLat}
}

// measureChord never exceeds the distance by road, which A* requires of its heuristic.
func measureChord(a, b vector) float64 {
	x, y, z := a.x-b.x, a.y-b.y, a.z-b.z
	return math.Sqrt(x*x + y*y + z*z)
}
