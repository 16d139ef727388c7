package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"

	"soako/internal/config"
	"soako/migrations"
)

// Migrate applies the pending migrations. An advisory lock makes concurrent replicas take turns.
func Migrate(ctx context.Context, pool *sql.DB) error {
	const retrySeconds, maxRetryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retrySeconds, maxRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// OpenAndMigrate connects to PostgreSQL and brings its schema up to date.
func OpenAndMigrate(ctx context.Context, settings config.Database) (*gorm.DB, error) {
	db, err := Open(ctx, settings)
	if err != nil {
		return nil, err
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	if err := Migrate(ctx, pool); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return db, nil
}
