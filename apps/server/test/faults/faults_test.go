//go:build faults

package faults

import (
	"net"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"soako/internal/database/databasetest"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/internal/realtime"
	"soako/test/apitest"
)

// Each inject function proves that its fault took effect, and returns with the deployment restored.
var faults = []struct {
	name   string
	inject func(d *deployment, p *probe, replicaIndex int)
}{
	{"SIGKILL of a replica", (*deployment).killReplica},
	{"SIGTERM of a replica", (*deployment).terminateReplica},
	{"PostgreSQL restart", func(d *deployment, _ *probe, _ int) { d.restartPostgres("fast") }},
	{"PostgreSQL crash", func(d *deployment, _ *probe, _ int) { d.restartPostgres("immediate") }},
	{"loss of a LISTEN connection", (*deployment).cutListenConnection},
	{"hanging gateway, relay and SMTP server", (*deployment).suspendProviders},
}

// killReplica interrupts two operations: between a gateway call and its commit,
// and between a message's commit and its event.
func (d *deployment) killReplica(p *probe, replicaIndex int) {
	replica := d.replicas[replicaIndex].Load()
	p.customer.pinToReplica(replica)
	p.driver.pinToReplica(d.replicas[1-replicaIndex].Load())
	releaseResponses := d.providers.gatewayDelay.holdResponses()
	paymentID, checkoutResult := p.startHeldCheckout()
	messageResult := make(chan struct{})
	lock := databasetest.HoldLock(d.t, d.db, `SELECT FROM bookings WHERE id = ? FOR UPDATE`, p.assignedID)
	d.workers.Go(func() {
		defer close(messageResult)
		p.customer.sendMessage(p.assignedID)
	})
	lock.WaitForBlockedBackend()

	d.replicas[replicaIndex].Store(nil)
	replica.Kill()

	require.Equal(d.t, -1, replica.GetExitCode())
	require.Equal(d.t, "initiated", queryValue[string](d, `SELECT status FROM payments WHERE id = ?`, paymentID))
	releaseResponses()
	lock.Release()
	d.waitUntil("the killed replica's message committed", func() bool {
		return queryValue[bool](d, `SELECT EXISTS (SELECT FROM messages WHERE booking_id = ?)`, p.assignedID)
	})
	p.customer.pinnedReplica.Store(nil)
	p.driver.pinnedReplica.Store(nil)
	require.Equal(d.t, paymentID, (<-checkoutResult).ID)
	<-messageResult
	d.startReplica(replicaIndex)
	d.waitUntil("the interrupted checkout had a booking", func() bool {
		return queryValue[bool](d, `SELECT booking_id IS NOT NULL FROM payments WHERE id = ?`, paymentID)
	})
}

func (d *deployment) terminateReplica(p *probe, replicaIndex int) {
	const maxShutdownDuration = 15 * time.Second
	replica := d.replicas[replicaIndex].Load()
	p.customer.pinToReplica(replica)
	p.driver.pinToReplica(replica)
	releaseResponses := d.providers.gatewayDelay.holdResponses()
	paymentID, checkoutResult := p.startHeldCheckout()
	expectedRetryCount := p.customer.retryCount.Load()

	d.replicas[replicaIndex].Store(nil)
	startTime := time.Now()
	d.workers.Go(func() { replica.Stop() })
	d.waitUntil("the replica refused new connections", func() bool {
		connection, err := net.Dial("tcp", replica.Address)
		return err != nil || connection.Close() != nil
	})
	require.Empty(d.t, checkoutResult, "the checkout must still be open")
	releaseResponses()

	require.Equal(d.t, paymentID, (<-checkoutResult).ID)
	require.Equal(d.t, expectedRetryCount, p.customer.retryCount.Load(), "the open checkout must finish without a retry")
	require.Zero(d.t, replica.GetExitCode())
	require.Less(d.t, time.Since(startTime), maxShutdownDuration)
	d.waitUntil("the socket closed with code 1001", func() bool { return p.driver.lastCloseCode.Load() == websocket.CloseGoingAway })
	p.customer.pinnedReplica.Store(nil)
	p.driver.pinnedReplica.Store(nil)
	d.startReplica(replicaIndex)
}

// startHeldCheckout returns once the gateway has accepted the charge of a checkout whose response is held.
func (p *probe) startHeldCheckout() (paymentID uuid.UUID, result <-chan openapi.Payment) {
	results := make(chan openapi.Payment, 1)
	p.d.workers.Go(func() {
		results <- p.customer.checkOut(p.driver.user.ID, p.customer.payByMobileMoney(apitest.SuffixSucceeds))
	})
	p.d.waitUntil("the gateway accepted the charge", func() bool {
		paymentIDs := queryValue[[]uuid.UUID](p.d,
			`SELECT id FROM payments WHERE user_id = ? AND purpose = 'booking' AND method = 'momo'`, p.customer.user.ID)
		return slices.ContainsFunc(p.d.providers.gateway.ListCharges(), func(charge payments.Charge) bool {
			paymentID = charge.Reference
			return slices.Contains(paymentIDs, paymentID)
		})
	})
	return paymentID, results
}

// restartPostgres stops the server while a transaction of the load is halfway through its writes.
func (d *deployment) restartPostgres(mode string) {
	const startTimeSQL, minRefusalCount = `SELECT pg_postmaster_start_time()`, 100
	previousStartTime := queryValue[time.Time](d, startTimeSQL)
	lock := databasetest.HoldLock(d.t, d.db, `LOCK TABLE notifications IN SHARE MODE`)
	lock.WaitForBlockedBackend()
	previousRefusalCount := d.unavailableCount.Load()

	d.cluster.stop(mode)
	lock.Release()
	d.waitUntil("the replicas answered 503", func() bool { return d.unavailableCount.Load() >= previousRefusalCount+minRefusalCount })
	d.cluster.start()

	d.waitUntil("the test reconnected", func() bool { return d.db.Exec(`SELECT 1`).Error == nil })
	require.True(d.t, queryValue[time.Time](d, startTimeSQL).After(previousStartTime))
}

func (d *deployment) cutListenConnection(p *probe, replicaIndex int) {
	const listenerIDsSQL = `SELECT pid FROM pg_stat_activity WHERE application_name = ? ORDER BY pid`
	p.customer.pinToReplica(d.replicas[0].Load())
	p.driver.pinToReplica(d.replicas[1].Load())
	listenerIDs := queryValue[[]int](d, listenerIDsSQL, realtime.ListenerApplicationName)
	require.Len(d.t, listenerIDs, replicaCount)

	require.True(d.t, queryValue[bool](d, `SELECT pg_terminate_backend(?)`, listenerIDs[replicaIndex]))

	d.waitUntil("that replica closed its sockets", func() bool {
		return p.customer.lastCloseCode.Load() == websocket.CloseServiceRestart ||
			p.driver.lastCloseCode.Load() == websocket.CloseServiceRestart
	})
	p.customer.sendMessage(p.assignedID)
	p.driver.sendMessage(p.assignedID)
	p.customer.pinnedReplica.Store(nil)
	p.driver.pinnedReplica.Store(nil)
}

func (d *deployment) suspendProviders(p *probe, _ int) {
	gateway, relay := &d.providers.gatewayDelay, &d.providers.relayDelay
	previousGatewayCount, previousRelayCount := gateway.abortedCount.Load(), relay.abortedCount.Load()
	defer gateway.holdResponses()()
	defer relay.holdResponses()()
	_, checkoutResult := p.startHeldCheckout()

	callAPI[any](p.customer, http.MethodPost, "/auth/password-reset-codes", object{"email": p.customer.user.Email})
	p.createBooking(p.driver, openapi.BookingStatusAssigned)
	require.Zero(d.t, d.providers.mailTimeoutCount.Load(), "the password reset must not wait for the mail server")
	require.Empty(d.t, checkoutResult, "the wallet booking must not wait for the gateway or the relay")

	require.Equal(d.t, openapi.PaymentStatusPending, (<-checkoutResult).Status)
	d.waitUntil("a call to each provider timed out", func() bool {
		return gateway.abortedCount.Load() > previousGatewayCount && relay.abortedCount.Load() > previousRelayCount &&
			d.providers.mailTimeoutCount.Load() > 0
	})
}
