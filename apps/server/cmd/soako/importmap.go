package main

import (
	"context"
	"errors"
	"os"

	"soako/internal/config"
	"soako/internal/database"
	"soako/internal/mapimport"
)

func runMapImport(ctx context.Context, variables map[string]string, path string) error {
	settings, err := config.ParseDatabase(variables)
	if err != nil {
		return err
	}
	db, err := database.OpenAndMigrate(ctx, settings)
	if err != nil {
		return err
	}
	return errors.Join(mapimport.ImportFile(ctx, db, path, os.Stdout), database.Close(db))
}
