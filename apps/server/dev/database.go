package main

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const unreachableHelp = `cannot reach PostgreSQL at DATABASE_URL.
Start PostgreSQL, or set DATABASE_URL to a server and a role that may create databases, such as
  DATABASE_URL=postgres://postgres:password@localhost:5432/soako_dev
Cause: %w`

// createDatabase creates the database that databaseURL names, unless it exists.
func createDatabase(ctx context.Context, databaseURL string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return fmt.Errorf(unreachableHelp, err)
	}
	defer connection.Close(ctx)

	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	return err
}
