package mapimport

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/mapdata"
)

const (
	smallXMLPath = "testdata/small.osm"
	smallPBFPath = "testdata/small.osm.pbf"
)

func ignoreProgress(string, ...any) {}

func readFile(t testing.TB, path string) string {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	return string(content)
}

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func describeSegments(segments []mapdata.RoadSegment) []string {
	var descriptions []string
	for _, segment := range segments {
		start, end := segment.Geometry[0], segment.Geometry[len(segment.Geometry)-1]
		descriptions = append(descriptions, fmt.Sprintf("%s %.3f to %.3f, one-way %t", segment.Class, start.Lng, end.Lng, segment.IsOneWay))
	}
	return descriptions
}

func TestReadDataset_KeepsOnlyStronglyConnectedPublicRoads(t *testing.T) {
	for _, path := range []string{smallXMLPath, smallPBFPath} {
		dataset, err := readDataset(t.Context(), path, ignoreProgress)

		require.NoError(t, err)
		assert.ElementsMatch(t, []string{
			"primary -0.185 to -0.175, one-way true",
			"residential -0.175 to -0.185, one-way false",
			"service -0.187 to -0.185, one-way false",
		}, describeSegments(dataset.Segments), path)
	}
}

func TestReadDataset_ReversesBackwardOneWayRoad(t *testing.T) {
	content := strings.Replace(readFile(t, smallXMLPath), `k="oneway" v="yes"`, `k="oneway" v="-1"`, 1)

	dataset, err := readDataset(t.Context(), writeFile(t, "map.osm", content), ignoreProgress)

	require.NoError(t, err)
	assert.Contains(t, describeSegments(dataset.Segments), "primary -0.175 to -0.185, one-way true")
}

func TestReadDataset_ListsNamedFeaturesInGhana(t *testing.T) {
	dataset, err := readDataset(t.Context(), smallPBFPath, ignoreProgress)

	require.NoError(t, err)
	var descriptions []string
	for _, feature := range dataset.Features {
		descriptions = append(descriptions, fmt.Sprintf("%s %s (%s) %.3f", feature.Kind, feature.Name, feature.AlternativeNames, feature.Geometry))
	}
	assert.ElementsMatch(t, []string{
		"area Ɔdɔ Estate () [{5.562 -0.177}]",
		"bus_stop Almond Junction () [{5.560 -0.183}]",
		"street Almond Street () [{5.560 -0.185} {5.560 -0.175} {5.560 -0.165}]",
		"landmark Baobab Hospital (BBH) [{5.562 -0.180}]",
	}, descriptions)
}

func TestReadDataset_RefusesNodesWhoseWaysAreCutOff(t *testing.T) {
	var orphans strings.Builder
	for nodeID := 100; nodeID < 2000; nodeID++ {
		fmt.Fprintf(&orphans, `<node id="%d" lat="5.6" lon="0"/>`, nodeID)
	}
	content := strings.Replace(readFile(t, smallXMLPath), "<way ", orphans.String()+"<way ", 1)

	_, err := readDataset(t.Context(), writeFile(t, "map.osm", content), ignoreProgress)

	assert.ErrorContains(t, err, "truncated")
}

func FuzzReadDataset(f *testing.F) {
	f.Add(readFile(f, smallXMLPath))
	f.Fuzz(func(t *testing.T, content string) {
		dataset, err := readDataset(t.Context(), writeFile(t, "map.osm", content), ignoreProgress)

		assert.Equal(t, err == nil, len(dataset.Segments) > 0)
		for _, segment := range dataset.Segments {
			assert.GreaterOrEqual(t, len(segment.Geometry), 2)
		}
		for _, feature := range dataset.Features {
			assert.NotEmpty(t, feature.Name)
			assert.NotEmpty(t, feature.Geometry)
		}
	})
}
