// Package databasetest gives each test its own migrated PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"soako/internal/config"
	"soako/internal/database"
	"soako/migrations"
)

const (
	defaultServerURL = "postgres://localhost:5432/postgres"
	// Four parallel tests with two instances each stay under PostgreSQL's default of 100 connections.
	poolSize = 8
)

// Create clones a migrated template on the server at TEST_DATABASE_URL. The clone is dropped if the test passes.
func Create(t testing.TB) config.Database {
	t.Helper()
	server, err := pgconn.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	clone := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      strconv.Itoa(int(server.Port)),
		User:                      server.User,
		Password:                  server.Password,
		Database:                  server.Database,
		ForceTerminateConnections: true,
	}, migrator{})
	return config.Database{URL: clone.URL(), PoolSize: poolSize}
}

// Open returns a connection pool to a new database.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), Create(t))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	return db
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
