package database

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

// A backlog takes at most this many connections from the pool that requests use.
const maxConcurrentRows = 4

// ProcessDueRows calls process for each row that selectDue matches, several at a time and each in a transaction of its
// own, so one failure blocks no other row. Each row is locked and matched again first; one that another transaction
// holds is left for the next run. Row's primary key must be a uuid field named ID.
func ProcessDueRows[Row any](
	ctx context.Context, db *gorm.DB, selectDue func(*gorm.DB) *gorm.DB, process func(*Tx, *Row) error,
) error {
	var ids []uuid.UUID
	if err := selectDue(db.WithContext(ctx).Model(new(Row))).Pluck("ID", &ids).Error; err != nil {
		return err
	}
	errs := make([]error, len(ids))
	var group errgroup.Group
	group.SetLimit(maxConcurrentRows)
	for index, id := range ids {
		group.Go(func() error {
			if err := processRow(ctx, db, id, selectDue, process); err != nil {
				errs[index] = fmt.Errorf("row %s: %w", id, err)
			}
			return ctx.Err()
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	return errors.Join(errs...)
}

func processRow[Row any](
	ctx context.Context, db *gorm.DB, id uuid.UUID, selectDue func(*gorm.DB) *gorm.DB, process func(*Tx, *Row) error,
) (err error) {
	// The scheduler's recovery does not reach this goroutine.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	return RunInTransaction(ctx, db, func(tx *Tx) error {
		var row Row
		result := selectDue(tx.Clauses(ForUpdateSkipLocked)).Find(&row, id)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return process(tx, &row)
	})
}
