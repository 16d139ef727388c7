package mapimport

import (
	"context"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"soako/internal/database/databasetest"
	"soako/internal/mapdata"
)

func openImportedDatabase(t *testing.T) *gorm.DB {
	t.Helper()
	db := databasetest.Open(t)
	require.NoError(t, ImportFile(t.Context(), db, smallPBFPath, io.Discard))
	return db
}

func readStoredMap(t *testing.T, db *gorm.DB) mapdata.Dataset {
	t.Helper()
	var dataset mapdata.Dataset
	require.NoError(t, db.Order("id").Find(&dataset.Segments).Error)
	require.NoError(t, db.Order("id").Find(&dataset.Features).Error)
	require.NotEmpty(t, dataset.Segments)
	return dataset
}

func TestImportFile_ReportsProgressAndCreditsOpenStreetMap(t *testing.T) {
	t.Parallel()
	var output strings.Builder

	require.NoError(t, ImportFile(t.Context(), databasetest.Open(t), smallPBFPath, &output))

	assert.Contains(t, output.String(), "Writing 7 rows: 100%\nImported 3 road segments and 4 names. Map data © OpenStreetMap contributors")
}

func TestImportFile_ConcurrentRepeatsLeaveOneCopy(t *testing.T) {
	t.Parallel()
	db := openImportedDatabase(t)
	expectedMap := readStoredMap(t, db)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return ImportFile(t.Context(), db, smallPBFPath, io.Discard) })
	}

	require.NoError(t, group.Wait())
	assert.Equal(t, expectedMap, readStoredMap(t, db))
}

func TestImportFile_KeepsStoredMapWhenFileIsBad(t *testing.T) {
	t.Parallel()
	db := openImportedDatabase(t)
	expectedMap := readStoredMap(t, db)
	pbf, xml := readFile(t, smallPBFPath), readFile(t, smallXMLPath)

	for path, expectedMessage := range map[string]string{
		writeFile(t, "cut.osm.pbf", pbf[:len(pbf)-10]):                             "truncated",
		writeFile(t, "cut.osm", xml[:strings.Index(xml, "<relation")]):             "truncated",
		writeFile(t, "page.osm.pbf", "<html>Not Found</html>"):                     "not OpenStreetMap data",
		writeFile(t, "empty.osm.pbf", ""):                                          "no connected drivable road",
		writeFile(t, "europe.osm", strings.ReplaceAll(xml, `lat="5.`, `lat="51.`)): "no connected drivable road in Ghana",
		writeFile(t, "map.zip", pbf):                                               "expected .osm.pbf or .osm",
		"missing.osm.pbf":                                                          "no such file",
	} {
		require.ErrorContains(t, ImportFile(t.Context(), db, path, io.Discard), expectedMessage)
		assert.Equal(t, expectedMap, readStoredMap(t, db))
	}
}

func TestReplaceDataset_KeepsStoredMapWhenInterrupted(t *testing.T) {
	t.Parallel()
	db := openImportedDatabase(t)
	expectedMap := readStoredMap(t, db)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()

	err := mapdata.ReplaceDataset(ctx, db, mapdata.Dataset{Segments: expectedMap.Segments[:1]}, func(int) { cancel() })

	require.Error(t, err)
	assert.Equal(t, expectedMap, readStoredMap(t, db))
}
