package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"soako/internal/database"
	"soako/internal/database/databasetest"
)

func TestRunInTransaction_RunsCallbacksWhenCancelledDuringCommit(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	// A deferred constraint makes COMMIT wait for the transaction that inserted the same number.
	require.NoError(t, db.Exec(`CREATE TABLE numbers (number integer UNIQUE DEFERRABLE INITIALLY DEFERRED)`).Error)
	blocker := databasetest.HoldLock(t, db, `INSERT INTO numbers VALUES (1)`)
	ctx, cancel := context.WithCancel(t.Context())
	hasCallbackRun, result := false, make(chan error, 1)
	go func() {
		result <- database.RunInTransaction(ctx, db, func(tx *database.Tx) error {
			tx.AfterCommit(func() { hasCallbackRun = true })
			return tx.Exec(`INSERT INTO numbers VALUES (1)`).Error
		})
	}()
	blocker.WaitForBlockedBackend()

	cancel()
	blocker.Release()

	require.NoError(t, <-result)
	require.True(t, hasCallbackRun)
}

func TestRunInTransaction_RunsNoStatementAfterCancellation(t *testing.T) {
	t.Parallel()
	ctx, cancel := context.WithCancel(t.Context())

	err := database.RunInTransaction(ctx, databasetest.Open(t), func(tx *database.Tx) error {
		cancel()
		return tx.Exec(`SELECT 1`).Error
	})

	require.ErrorIs(t, err, context.Canceled)
}
