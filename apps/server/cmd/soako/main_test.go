package main

import (
	"net"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/database/databasetest"
)

const sessionSecret = "a session secret that only tests use"

func TestServe_NamesEveryMissingSetting(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{"PORT": "8080"})

	require.ErrorContains(t, err, "DATABASE_URL")
	assert.ErrorContains(t, err, "SESSION_SECRET")
}

func TestServe_RefusesShortSessionSecret(t *testing.T) {
	err := runCommand(t.Context(), []string{"serve"}, map[string]string{"DATABASE_URL": "postgres://", "SESSION_SECRET": "short"})

	assert.ErrorContains(t, err, "SESSION_SECRET has 5 bytes")
}

func TestServe_NamesUnreachableDatabaseWithoutItsPassword(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	databaseURL := "postgres://soako:hunter2@" + listener.Addr().String() + "/soako"

	err = runCommand(t.Context(), []string{"serve"}, map[string]string{"DATABASE_URL": databaseURL, "SESSION_SECRET": sessionSecret})

	require.ErrorContains(t, err, "cannot reach PostgreSQL at DATABASE_URL")
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestMigrate_CanBeRepeated(t *testing.T) {
	variables := map[string]string{"DATABASE_URL": databasetest.Create(t).URL}

	assert.NoError(t, runCommand(t.Context(), []string{"migrate"}, variables))
}

func TestBinary_ContainsNoDevOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	packages := strings.Fields(string(output))
	require.Contains(t, packages, "soako/internal/app")
	for _, name := range packages {
		assert.NotRegexp(t, `^soako/(dev|test|bench)(/|$)`, name)
	}
}
