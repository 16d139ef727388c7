package mapdata

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
)

// insertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 5000

// ReplaceDataset replaces the stored map with dataset in one transaction, so readers see either
// the old map or the new one. reportProgress receives the number of rows written so far.
func ReplaceDataset(ctx context.Context, db *gorm.DB, dataset Dataset, reportProgress func(rowCount int)) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// EXCLUSIVE mode queues a concurrent import and still admits readers.
		for _, statement := range []string{
			"LOCK TABLE map_imports IN EXCLUSIVE MODE",
			"DELETE FROM road_segments",
			"DELETE FROM map_features",
		} {
			if err := tx.Exec(statement).Error; err != nil {
				return fmt.Errorf("remove the previous map: %w", err)
			}
		}
		writtenRowCount := 0
		countRows := func(rowCount int) {
			writtenRowCount += rowCount
			reportProgress(writtenRowCount)
		}
		if err := insertRows(tx, dataset.Segments, countRows); err != nil {
			return fmt.Errorf("insert road segments: %w", err)
		}
		if err := insertRows(tx, dataset.Features, countRows); err != nil {
			return fmt.Errorf("insert map features: %w", err)
		}
		return tx.Exec("INSERT INTO map_imports (file_name) VALUES (?)", dataset.FileName).Error
	})
}

func insertRows[Row any](tx *gorm.DB, rows []Row, countRows func(rowCount int)) error {
	for batch := range slices.Chunk(rows, insertBatchSize) {
		if err := tx.Create(batch).Error; err != nil {
			return err
		}
		countRows(len(batch))
	}
	return nil
}
