//go:build faults

package faults

import (
	"net/url"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// cluster is a PostgreSQL server that the test owns. It listens only on a Unix socket in its data directory.
type cluster struct {
	t               *testing.T
	binaryDirectory string
	dataDirectory   string
	// credential is set when the test is root, as whom PostgreSQL refuses to run.
	credential *syscall.Credential
	isRunning  bool
}

func startCluster(t *testing.T) *cluster {
	output, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(t, err, "pg_config must be on PATH")
	// The path of t.TempDir is too long for a Unix socket, and closed to other users.
	dataDirectory, err := os.MkdirTemp("", "soako-faults")
	require.NoError(t, err)
	c := &cluster{t: t, binaryDirectory: strings.TrimSpace(string(output)), dataDirectory: dataDirectory}
	t.Cleanup(func() {
		if c.isRunning {
			c.stop("immediate")
		}
		require.NoError(t, os.RemoveAll(dataDirectory))
	})
	if os.Geteuid() == 0 {
		c.credential = findUnprivilegedUser(t)
		require.NoError(t, os.Chown(dataDirectory, int(c.credential.Uid), int(c.credential.Gid)))
	}

	c.runCommand("initdb", "--username=soako", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync")
	c.start()
	return c
}

func findUnprivilegedUser(t *testing.T) *syscall.Credential {
	account, err := user.Lookup("nobody")
	require.NoError(t, err)
	userID, err := strconv.Atoi(account.Uid)
	require.NoError(t, err)
	groupID, err := strconv.Atoi(account.Gid)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

func (c *cluster) getURL() string {
	return "postgres:///postgres?" + url.Values{"host": {c.dataDirectory}, "port": {"5432"}, "user": {"soako"}}.Encode()
}

// start turns fsync off, which risks data only if the operating system crashes.
func (c *cluster) start() {
	c.runCommand("pg_ctl", "start", "--log=server.log",
		"--options=-c listen_addresses= -c fsync=off -c unix_socket_directories="+c.dataDirectory)
	c.isRunning = true
}

// stop takes a mode of pg_ctl: fast ends sessions with an error, and immediate is a crash.
func (c *cluster) stop(mode string) {
	c.runCommand("pg_ctl", "stop", "--mode="+mode)
	c.isRunning = false
}

func (c *cluster) runCommand(name string, args ...string) {
	command := exec.Command(filepath.Join(c.binaryDirectory, name), args...)
	command.Dir, command.Env = c.dataDirectory, []string{"PGDATA=" + c.dataDirectory, "LC_ALL=C"}
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.credential}
	output, err := command.CombinedOutput()
	require.NoError(c.t, err, "%s %v: %s", name, args, output)
}
