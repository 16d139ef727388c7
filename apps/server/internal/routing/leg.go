package routing

import (
	"math"

	"soako/internal/geo"
)

// junctionToleranceMeters is how far a leg may run against a one-way segment. A point on a
// junction snaps to any of its segments, and must be able to leave by the others.
const junctionToleranceMeters = 1

// position is a point on a segment.
type position struct {
	segment *segment
	// vertexIndex is the vertex of the segment's geometry that precedes point.
	vertexIndex int
	point       geo.Point
	// offsetMeters is measured along the segment from its FromNode.
	offsetMeters float64
}

// leg is travel between two positions on one segment.
type leg struct{ start, end position }

// junctionLeg connects a position with a junction at one end of its segment.
type junctionLeg struct {
	leg
	node int32
}

func (segment *segment) getStart() position {
	return position{segment, 0, segment.Geometry[0], 0}
}

func (segment *segment) getEnd() position {
	lastIndex := len(segment.Geometry) - 1
	return position{segment, lastIndex - 1, segment.Geometry[lastIndex], segment.lengthMeters}
}

func (edge edge) toLeg() leg {
	if edge.isForward {
		return leg{edge.segment.getStart(), edge.segment.getEnd()}
	}
	return leg{edge.segment.getEnd(), edge.segment.getStart()}
}

func (edge edge) getSourceNode() int32 {
	if edge.isForward {
		return edge.segment.FromNode
	}
	return edge.segment.ToNode
}

func listDepartures(origin position) [2]junctionLeg {
	return [2]junctionLeg{
		{leg{origin, origin.segment.getStart()}, origin.segment.FromNode},
		{leg{origin, origin.segment.getEnd()}, origin.segment.ToNode},
	}
}

func listArrivals(destination position) [2]junctionLeg {
	return [2]junctionLeg{
		{leg{destination.segment.getStart(), destination}, destination.segment.FromNode},
		{leg{destination.segment.getEnd(), destination}, destination.segment.ToNode},
	}
}

func (leg leg) measureLength() float64 {
	return math.Abs(leg.end.offsetMeters - leg.start.offsetMeters)
}

// calculateCost returns the length of leg, or infinity if it cannot be driven.
func (leg leg) calculateCost() float64 {
	isBackward := leg.start.offsetMeters-leg.end.offsetMeters > junctionToleranceMeters
	if leg.start.segment != leg.end.segment || (isBackward && leg.start.segment.IsOneWay) {
		return math.Inf(1)
	}
	return leg.measureLength()
}

func (leg leg) appendPoints(points []geo.Point) []geo.Point {
	geometry := leg.start.segment.Geometry
	points = append(points, leg.start.point)
	if leg.start.vertexIndex < leg.end.vertexIndex {
		points = append(points, geometry[leg.start.vertexIndex+1:leg.end.vertexIndex+1]...)
	}
	for index := leg.start.vertexIndex; index > leg.end.vertexIndex; index-- {
		points = append(points, geometry[index])
	}
	return append(points, leg.end.point)
}
