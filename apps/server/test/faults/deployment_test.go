//go:build faults

package faults

import (
	"net"
	"os/exec"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"soako/bench/harness"
	"soako/dev/seed"
	"soako/internal/config"
	"soako/internal/database"
	"soako/test/apitest"
)

const replicaCount = 2

// deployment is everything that one seed runs, all of it on this host.
type deployment struct {
	t              *testing.T
	binaryPath     string
	mediaDirectory string
	cluster        *cluster
	db             *gorm.DB
	providers      *providers
	log            apitest.LogBuffer
	// An entry is nil while its replica is out of the load balancer's rotation.
	replicas     [replicaCount]atomic.Pointer[harness.Process]
	requestCount atomic.Int64

	clients      []*client
	workers      sync.WaitGroup
	acknowledged factSet
	// unavailableCount counts the answers with the code service_unavailable.
	unavailableCount atomic.Int64
}

func startDeployment(t *testing.T, binaryPath string) *deployment {
	d := &deployment{
		t: t, binaryPath: binaryPath, mediaDirectory: t.TempDir(), cluster: startCluster(t), providers: startProviders(t),
	}
	var err error
	d.db, err = database.Open(t.Context(), config.Database{URL: d.cluster.getURL(), PoolSize: 4})
	require.NoError(t, err)
	t.Cleanup(d.stop)
	for index := range replicaCount {
		d.startReplica(index)
	}
	d.executeSQL(seed.PricesSQL)
	return d
}

func (d *deployment) stop() {
	d.workers.Wait()
	for index := range replicaCount {
		if replica := d.replicas[index].Swap(nil); replica != nil {
			replica.Stop()
			assert.Zero(d.t, replica.GetExitCode())
		}
	}
	log := d.log.String()
	assert.Empty(d.t, regexp.MustCompile(`panic|DATA RACE|deadlock detected`).FindAllString(log, -1))
	if d.t.Failed() {
		d.t.Logf("the replicas' log:\n%s", log)
	}
	require.NoError(d.t, database.Close(d.db))
}

func (d *deployment) startReplica(index int) {
	listener := listenOnLoopback(d.t)
	address := listener.Addr().String()
	require.NoError(d.t, listener.Close())
	host, port, _ := net.SplitHostPort(address)

	command := exec.Command(d.binaryPath, "serve")
	command.Env = append(d.providers.variables,
		"HOST="+host, "PORT="+port, "DATABASE_URL="+d.cluster.getURL(), "MEDIA_DIRECTORY="+d.mediaDirectory,
		"SESSION_SECRET=a session secret that only tests use", "PASSWORD_HASH_COST=4", "REQUESTS_PER_SECOND=1000", "LOG_LEVEL=warn")
	replica, err := harness.StartCommand(d.t.Context(), command, address, &d.log)
	require.NoError(d.t, err)
	d.replicas[index].Store(replica)
}

// selectReplica balances by round robin. At most one replica is ever out of rotation.
func (d *deployment) selectReplica() *harness.Process {
	for {
		if replica := d.replicas[d.requestCount.Add(1)%replicaCount].Load(); replica != nil {
			return replica
		}
	}
}

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func (d *deployment) executeSQL(statement string, args ...any) {
	d.t.Helper()
	require.NoError(d.t, d.db.Exec(statement, args...).Error)
}

func queryValue[T any](d *deployment, query string, args ...any) T {
	d.t.Helper()
	var value T
	require.NoError(d.t, d.db.Raw(query, args...).Scan(&value).Error)
	return value
}
