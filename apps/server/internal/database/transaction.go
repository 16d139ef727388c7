package database

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Row locks. NO KEY UPDATE does not block the inserts that refer to the locked row.
// GORM ignores these clauses on Raw queries. docs/architecture.md gives the lock order.
var (
	ForUpdate           = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}}
	ForUpdateSkipLocked = clause.Locking{Strength: ForUpdate.Strength, Table: ForUpdate.Table, Options: "SKIP LOCKED"}
)

// Tx is an open transaction.
type Tx struct {
	*gorm.DB
	afterCommitCallbacks []func()
}

// AfterCommit registers callback to run once the transaction has committed.
func (tx *Tx) AfterCommit(callback func()) {
	tx.afterCommitCallbacks = append(tx.afterCommitCallbacks, callback)
}

// RunInTransaction commits if operation returns nil, and rolls back otherwise.
// operation must query through tx alone: taking a second connection can exhaust the pool.
func RunInTransaction(ctx context.Context, db *gorm.DB, operation func(tx *Tx) error) error {
	// Only the deadline of ctx applies to COMMIT. Cancelled, it could succeed unseen, and the callbacks would not run.
	commitContext := context.WithoutCancel(ctx)
	if deadline, ok := ctx.Deadline(); ok {
		var cancel context.CancelFunc
		commitContext, cancel = context.WithDeadline(commitContext, deadline)
		defer cancel()
	}

	var tx Tx
	err := db.WithContext(commitContext).Transaction(func(session *gorm.DB) error {
		tx.DB = session.WithContext(ctx)
		return operation(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.afterCommitCallbacks {
		callback()
	}
	return nil
}
