// Package imports_test enforces the import direction of docs/architecture.md. `npm run lint` runs it.
package imports_test

import (
	"go/build"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const internalDirectory = "../../internal"

var levels = [][]string{
	{"accra", "config", "money"},
	{"openapi"},
	{"apperror"},
	{"database", "geo", "mail", "ratelimit", "usertext"},
	{"phone", "realtime", "spatial"},
	{"accounts", "mapdata", "media", "notifications", "pricing", "wallet"},
	{"drivers", "geocoding", "mapimport", "payments", "places", "routing"},
	{"bookings"},
	{"chat", "checkout", "photoaccess", "problemreports", "reviews", "tracking"},
	{"accountdeletion", "subscriptions"},
	{"httpapi"},
	{"app"},
}

func findLevel(packageName string) int {
	return slices.IndexFunc(levels, func(level []string) bool { return slices.Contains(level, packageName) })
}

func TestPackages_ImportOnlyFromEarlierLevels(t *testing.T) {
	entries, err := os.ReadDir(internalDirectory)
	require.NoError(t, err)

	for _, entry := range entries {
		level := findLevel(entry.Name())
		require.NotEqual(t, -1, level, "package %s has no level", entry.Name())
		source, err := build.ImportDir(filepath.Join(internalDirectory, entry.Name()), 0)
		require.NoError(t, err)
		for _, importPath := range source.Imports {
			if imported, ok := strings.CutPrefix(importPath, "soako/internal/"); ok {
				assert.Less(t, findLevel(imported), level, "%s imports %s", entry.Name(), imported)
			}
		}
	}
}
