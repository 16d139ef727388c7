package spatial

import (
	"iter"
	"math"

	"soako/internal/geo"
)

// searchMargin widens the searched cells by more than a degree of longitude shrinks in Ghana.
const searchMargin = 1.05

// LineIndex finds the line nearest to a point, within a fixed radius. A line may be one point.
type LineIndex struct {
	lines        [][]geo.Point
	radiusMeters float64
	cellDegrees  float64
	cells        map[cell][]int32
}

type cell struct{ row, column int32 }

// Match is the point of an indexed line that is nearest to the queried point.
type Match struct {
	LineIndex int
	// VertexIndex is the vertex of the line that precedes Point.
	VertexIndex int
	Point       geo.Point
}

// NewLineIndex indexes lines in a uniform grid, for lookups within radiusMeters.
func NewLineIndex(lines [][]geo.Point, radiusMeters float64) *LineIndex {
	index := &LineIndex{
		lines:        lines,
		radiusMeters: radiusMeters,
		cellDegrees:  radiusMeters * searchMargin / MetersPerDegree,
		cells:        map[cell][]int32{},
	}
	for lineIndex, line := range lines {
		for vertexIndex := range countPieces(line) {
			start, end := getPiece(line, vertexIndex)
			index.addPiece(int32(lineIndex), start, end)
		}
	}
	return index
}

// FindNearest returns the nearest point of any line, or false if none is within the radius.
func (index *LineIndex) FindNearest(point geo.Point) (Match, bool) {
	southWest := geo.Point{Lat: point.Lat - index.cellDegrees, Lng: point.Lng - index.cellDegrees}
	northEast := geo.Point{Lat: point.Lat + index.cellDegrees, Lng: point.Lng + index.cellDegrees}
	var nearest Match
	nearestSquaredDegrees := math.Inf(1)
	for key := range index.listCells(southWest, northEast) {
		for _, lineIndex := range index.cells[key] {
			line := index.lines[lineIndex]
			for vertexIndex := range countPieces(line) {
				start, end := getPiece(line, vertexIndex)
				projection := projectPoint(point, start, end)
				if squaredDegrees := calculateSquaredDegrees(point, projection); squaredDegrees < nearestSquaredDegrees {
					nearest = Match{LineIndex: int(lineIndex), VertexIndex: vertexIndex, Point: projection}
					nearestSquaredDegrees = squaredDegrees
				}
			}
		}
	}
	isFound := !math.IsInf(nearestSquaredDegrees, 1) && geo.DistanceMeters(point, nearest.Point) <= index.radiusMeters
	return nearest, isFound
}

// addPiece walks the piece in steps of one cell, so that a long diagonal is not added to every
// cell of its bounding box.
func (index *LineIndex) addPiece(lineIndex int32, start, end geo.Point) {
	stepCount := math.Floor(math.Sqrt(calculateSquaredDegrees(start, end))/index.cellDegrees) + 1
	for step := 0.0; step < stepCount; step++ {
		stepStart := interpolatePoint(start, end, step/stepCount)
		stepEnd := interpolatePoint(start, end, (step+1)/stepCount)
		for key := range index.listCells(stepStart, stepEnd) {
			if members := index.cells[key]; len(members) == 0 || members[len(members)-1] != lineIndex {
				index.cells[key] = append(members, lineIndex)
			}
		}
	}
}

// listCells yields the cells that overlap the rectangle with opposite corners a and b.
func (index *LineIndex) listCells(a, b geo.Point) iter.Seq[cell] {
	toGrid := func(degrees float64) int32 { return int32(math.Floor(degrees / index.cellDegrees)) }
	return func(yield func(cell) bool) {
		for row := toGrid(min(a.Lat, b.Lat)); row <= toGrid(max(a.Lat, b.Lat)); row++ {
			for column := toGrid(min(a.Lng, b.Lng)); column <= toGrid(max(a.Lng, b.Lng)); column++ {
				if !yield(cell{row, column}) {
					return
				}
			}
		}
	}
}

// countPieces returns the number of straight pieces of line. One point is a piece of length 0.
func countPieces(line []geo.Point) int {
	return max(1, len(line)-1)
}

func getPiece(line []geo.Point, vertexIndex int) (start, end geo.Point) {
	return line[vertexIndex], line[min(vertexIndex+1, len(line)-1)]
}
