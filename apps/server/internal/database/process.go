package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ProcessDueRows calls process for each row that selectDue matches, in a transaction of its own, so one failure
// blocks no other row. Each row is locked and matched again first; one that another transaction holds is left for the
// next run. Row's primary key must be a uuid field named ID.
func ProcessDueRows[Row any](
	ctx context.Context, db *gorm.DB, selectDue func(*gorm.DB) *gorm.DB, process func(*Tx, *Row) error,
) error {
	var ids []uuid.UUID
	if err := selectDue(db.WithContext(ctx).Model(new(Row))).Pluck("ID", &ids).Error; err != nil {
		return err
	}
	var errs []error
	for _, id := range ids {
		err := RunInTransaction(ctx, db, func(tx *Tx) error {
			var row Row
			result := selectDue(tx.Clauses(ForUpdateSkipLocked)).Find(&row, id)
			if result.Error != nil || result.RowsAffected == 0 {
				return result.Error
			}
			return process(tx, &row)
		})
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if err != nil {
			errs = append(errs, fmt.Errorf("row %s: %w", id, err))
		}
	}
	return errors.Join(errs...)
}
