//go:build faults

// Package faults runs two replicas of the production binary under load, injects faults and checks that nothing is lost.
package faults

import (
	"cmp"
	"math/rand/v2"
	"os"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"soako/bench/harness"
	"soako/test/apitest"
)

const (
	waitTimeout  = 40 * time.Second
	pollInterval = 50 * time.Millisecond
)

// A seed fixes the order of the faults, their targets and each client's random choices, but not the interleaving.
func TestFaults_LoseAndRepeatNothing(t *testing.T) {
	binaryPath, err := harness.BuildServer(t.Context(), t.TempDir())
	require.NoError(t, err)

	for field := range strings.SplitSeq(cmp.Or(os.Getenv("FAULT_SEEDS"), "1,2,3,4,5"), ",") {
		seed, err := strconv.ParseUint(strings.TrimSpace(field), 10, 64)
		require.NoError(t, err, "FAULT_SEEDS must be integers separated by commas")
		t.Run("seed="+strconv.FormatUint(seed, 10), func(t *testing.T) { runSeed(t, binaryPath, seed) })
	}
}

func runSeed(t *testing.T, binaryPath string, seed uint64) {
	random := rand.New(rand.NewPCG(seed, 0))
	d := startDeployment(t, binaryPath)
	stopLoad := d.startLoad(random)
	probes := d.createProbes(len(faults))

	for index, faultIndex := range random.Perm(len(faults)) {
		fault, startTime := faults[faultIndex], time.Now()
		t.Logf("injecting: %s", fault.name)
		probes[index].makeDeadlinesDue()
		fault.inject(d, probes[index], random.IntN(replicaCount))
		// A later fault reconnects every client, which would hide an event that this one lost.
		d.waitUntilClientsCatchUp()
		apitest.RequireMoneyInvariants(t, d.db)
		t.Logf("recovered after %s", time.Since(startTime).Round(100*time.Millisecond))
	}

	stopLoad()
	d.waitUntilPaymentsSettle()
	for _, probe := range probes {
		probe.requireDeadlinesFiredOnce()
	}
	d.waitUntilClientsCatchUp()
	d.requireAcknowledgedWritesStoredOnce()
	d.requireNotificationsPushed()
	apitest.RequireMoneyInvariants(t, d.db)
	apitest.RequireChargesReconciled(t, d.db, d.providers.gateway.ListCharges())
	d.requireLoadWasMixed()
}

func (d *deployment) waitUntil(description string, isMet func() bool) {
	d.t.Helper()
	require.True(d.t, pollUntil(isMet), "timeout of %s passed before %s", waitTimeout, description)
}

// pollUntil calls isMet on the caller's goroutine, so that it may use require.
func pollUntil(isMet func() bool) bool {
	deadline := time.Now().Add(waitTimeout)
	for ticks := time.Tick(pollInterval); !isMet(); <-ticks {
		if time.Now().After(deadline) {
			return false
		}
	}
	return true
}
