package database_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"soako/internal/database"
	"soako/internal/database/databasetest"
)

type task struct {
	ID       uuid.UUID
	Number   int
	RunCount int
}

func TestProcessDueRows_RollsBackOnlyTheFailingRow(t *testing.T) {
	for name, failRow := range map[string]func() error{
		"error": func() error { return errors.New("row 7 is broken") },
		"panic": func() error { panic("row 7 is broken") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			db := databasetest.Open(t)
			require.NoError(t, db.Exec(`
				CREATE TABLE tasks AS SELECT gen_random_uuid() AS id, number, 0 AS run_count FROM generate_series(1, 30) AS number`).Error)
			selectDue := func(db *gorm.DB) *gorm.DB { return db.Where("run_count = 0") }

			err := database.ProcessDueRows(t.Context(), db, selectDue, func(tx *database.Tx, row *task) error {
				if err := tx.Model(row).Update("run_count", gorm.Expr("run_count + 1")).Error; err != nil || row.Number != 7 {
					return err
				}
				return failRow()
			})

			require.ErrorContains(t, err, "row 7 is broken")
			var unprocessedNumbers []int
			require.NoError(t, db.Model(&task{}).Where("run_count <> 1").Pluck("number", &unprocessedNumbers).Error)
			assert.Equal(t, []int{7}, unprocessedNumbers)
		})
	}
}
