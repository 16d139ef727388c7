// Command soako is the production entry of the server.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"soako/internal/config"
	"soako/internal/database"
	"soako/internal/mapimport"
)

const usage = `usage:
  soako serve              apply pending migrations, then serve the API
  soako migrate            apply pending migrations
  soako import-map FILE    replace the map with an OpenStreetMap extract (.osm.pbf or .osm)`

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "soako:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, variables map[string]string) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServer(ctx, variables)
	case len(args) == 1 && args[0] == "migrate":
		return runOnMigratedDatabase(ctx, variables, func(*gorm.DB) error { return nil })
	case len(args) == 2 && args[0] == "import-map":
		return runOnMigratedDatabase(ctx, variables, func(db *gorm.DB) error {
			return mapimport.ImportFile(ctx, db, args[1], os.Stdout)
		})
	default:
		return errors.New(usage)
	}
}

func runOnMigratedDatabase(ctx context.Context, variables map[string]string, run func(*gorm.DB) error) error {
	settings, err := config.ParseDatabase(variables)
	if err != nil {
		return err
	}
	db, err := database.OpenAndMigrate(ctx, settings)
	if err != nil {
		return err
	}
	return errors.Join(run(db), database.Close(db))
}
