package databasetest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// Lock is an open transaction that stops other statements at a known point.
type Lock struct {
	t        testing.TB
	db, tx   *gorm.DB
	holderID int
}

// HoldLock runs statement in a transaction that stays open until Release or the end of the test.
func HoldLock(t testing.TB, db *gorm.DB, statement string, args ...any) *Lock {
	t.Helper()
	lock := &Lock{t: t, db: db, tx: db.WithContext(t.Context()).Begin()}
	require.NoError(t, lock.tx.Raw(`SELECT pg_backend_pid()`).Scan(&lock.holderID).Error)
	require.NoError(t, lock.tx.Exec(statement, args...).Error)
	return lock
}

// WaitForBlockedBackend returns the process id of a backend that waits for the lock.
func (l *Lock) WaitForBlockedBackend() (backendID int) {
	l.t.Helper()
	require.Eventually(l.t, func() bool {
		query := l.db.Raw(`SELECT pid FROM pg_stat_activity WHERE ? = ANY (pg_blocking_pids(pid)) LIMIT 1`, l.holderID)
		return query.Scan(&backendID).RowsAffected > 0
	}, 30*time.Second, 10*time.Millisecond, "no statement waited for the lock")
	return backendID
}

// Release rolls the transaction back.
func (l *Lock) Release() {
	l.tx.Rollback() // It fails only if the connection is lost, which releases the lock too.
}
