package spatial

import (
	"flag"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"soako/internal/geo"
)

func TestFindNearest_AgreesWithExhaustiveSearch(t *testing.T) {
	const radiusMeters = 500
	pointGenerator := rapid.Custom(func(t *rapid.T) geo.Point {
		return geo.Point{
			Lat: 5.6 + float64(rapid.IntRange(0, 300).Draw(t, "row"))/1e4,
			Lng: float64(rapid.IntRange(-150, 150).Draw(t, "column")) / 1e4,
		}
	})
	require.NoError(t, flag.Set("rapid.seed", "1"))
	rapid.Check(t, func(t *rapid.T) {
		lines := rapid.SliceOfN(rapid.SliceOfN(pointGenerator, 1, 4), 0, 5).Draw(t, "lines")
		point := pointGenerator.Draw(t, "point")
		expectedMeters := math.Inf(1)
		for _, line := range lines {
			for vertexIndex := range countPieces(line) {
				start, end := getPiece(line, vertexIndex)
				expectedMeters = min(expectedMeters, geo.DistanceMeters(point, projectPoint(point, start, end)))
			}
		}

		match, isFound := NewLineIndex(lines, radiusMeters).FindNearest(point)

		// The index compares degrees, which differ from metres by 0.5% at this latitude.
		const toleranceMeters = 3
		if isFound {
			require.InDelta(t, expectedMeters, geo.DistanceMeters(point, match.Point), toleranceMeters)
		} else {
			require.Greater(t, expectedMeters, float64(radiusMeters-toleranceMeters))
		}
	})
}

func TestSimplifyLine_DropsOnlyPointsWithinTolerance(t *testing.T) {
	start, corner, end := geo.Point{Lat: 5.6}, geo.Point{Lat: 5.602}, geo.Point{Lat: 5.602, Lng: 0.001}
	oneMeterAside := geo.Point{Lat: 5.601, Lng: 1 / MetersPerDegree}

	assert.Equal(t, []geo.Point{start, corner, end}, SimplifyLine([]geo.Point{start, oneMeterAside, corner, end}, 3))
}
