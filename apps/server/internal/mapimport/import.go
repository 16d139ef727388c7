// Package mapimport loads an OpenStreetMap extract into PostgreSQL, for search and routing.
package mapimport

import (
	"context"
	"errors"
	"fmt"
	"io"
	"path/filepath"

	"gorm.io/gorm"

	"soako/internal/mapdata"
)

const progressStepPercent = 10

var errNoRoads = errors.New("file contains no connected drivable road in Ghana")

// ImportFile replaces the stored map with the .osm.pbf or .osm file at path, and writes a line to
// progress for each step. The stored map is unchanged if it returns an error.
func ImportFile(ctx context.Context, db *gorm.DB, path string, progress io.Writer) error {
	reportProgress := func(format string, arguments ...any) {
		_, _ = fmt.Fprintf(progress, format+"\n", arguments...) // A closed terminal must not stop the import.
	}
	dataset, err := readDataset(ctx, path, reportProgress)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}

	totalRowCount, reportedPercent := len(dataset.Segments)+len(dataset.Features), 0
	err = mapdata.ReplaceDataset(ctx, db, dataset, func(rowCount int) {
		if percent := 100 * rowCount / totalRowCount; percent/progressStepPercent > reportedPercent/progressStepPercent {
			reportProgress("Writing %d rows: %d%%", totalRowCount, percent)
			reportedPercent = percent
		}
	})
	if err != nil {
		return fmt.Errorf("store %s: %w", path, err)
	}
	reportProgress("Imported %d road segments and %d names. Map data © OpenStreetMap contributors, ODbL 1.0.",
		len(dataset.Segments), len(dataset.Features))
	return nil
}

func readDataset(ctx context.Context, path string, reportProgress func(format string, arguments ...any)) (mapdata.Dataset, error) {
	extract, err := readExtract(ctx, path, reportProgress)
	if err != nil {
		return mapdata.Dataset{}, err
	}
	reportProgress("Building the road graph")
	segments := extract.buildRoadNetwork()
	if len(segments) == 0 {
		return mapdata.Dataset{}, errNoRoads
	}
	return mapdata.Dataset{FileName: filepath.Base(path), Segments: segments, Features: extract.listFeatures()}, nil
}
