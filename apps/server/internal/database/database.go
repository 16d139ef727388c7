// Package database opens PostgreSQL and provides migrations, transactions and pagination.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"soako/internal/apperror"
	"soako/internal/config"
)

const (
	connectTimeout        = 5 * time.Second
	connectionMaxLifetime = 30 * time.Minute
)

// Open connects to PostgreSQL. Its errors name DATABASE_URL and never contain the password.
func Open(ctx context.Context, settings config.Database) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is not a PostgreSQL address: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	connectionConfig.RuntimeParams["timezone"] = "UTC"

	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(configureCodecs))
	pool.SetMaxOpenConns(settings.PoolSize)
	pool.SetMaxIdleConns(settings.PoolSize)
	pool.SetConnMaxLifetime(connectionMaxLifetime)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("cannot reach PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}

	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// GORM's logger prints parameter values, which are personal data.
		Logger: logger.Discard,
	})
}

func configureCodecs(_ context.Context, connection *pgx.Conn) error {
	for _, dataType := range []*pgtype.Type{
		{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}},
		// Ids and amounts reach the driver as text, which it would otherwise parse and encode again as binary.
		{Name: "uuid", OID: pgtype.UUIDOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}}},
		{Name: "numeric", OID: pgtype.NumericOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.NumericCodec{}}},
	} {
		connection.TypeMap().RegisterType(dataType)
	}
	return nil
}

// Close closes the connection pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// IsViolation reports whether err was caused by the named constraint or unique index.
func IsViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}

// MapNotFound turns GORM's missing-record error into a not_found error and returns any other unchanged.
func MapNotFound(err error, resource string, id any) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewNotFound(resource, id)
	}
	return err
}
