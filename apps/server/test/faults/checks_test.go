//go:build faults

package faults

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// waitUntilClientsCatchUp requires every client to be connected and to know all that was committed before the call.
func (d *deployment) waitUntilClientsCatchUp() {
	factsByUser := map[uuid.UUID][]string{}
	for _, row := range queryValue[[]struct {
		UserID uuid.UUID
		Fact   string
	}](d, visibleFactsSQL) {
		factsByUser[row.UserID] = append(factsByUser[row.UserID], row.Fact)
	}
	for _, c := range d.clients {
		d.waitUntil("every client was connected", func() bool { return c.socket.Load() != nil })
		pollUntil(func() bool { return len(c.view.findMissing(factsByUser[c.user.ID])) == 0 })
		require.Empty(d.t, c.view.findMissing(factsByUser[c.user.ID]), "user %s did not catch up", c.user.ID)
	}
}

// waitUntilPaymentsSettle expires only the payments whose charge a crash kept from the gateway. Polling settles the rest.
func (d *deployment) waitUntilPaymentsSettle() {
	var references []uuid.UUID
	for _, charge := range d.providers.gateway.ListCharges() {
		references = append(references, charge.Reference)
	}
	d.executeSQL(`UPDATE payments SET expires_at = now() WHERE method = 'momo' AND id NOT IN ?`, references)
	d.waitUntil("every mobile money payment settled", func() bool {
		return queryValue[int](d, `SELECT count(*) FROM payments WHERE method = 'momo' AND status IN ('initiated', 'pending')`) == 0
	})
}

// requireAcknowledgedWritesStoredOnce relies on the clients having repeated each write until it was answered:
// a payment or message that nobody was told of is a duplicate. The money invariants tie each booking to one payment.
func (d *deployment) requireAcknowledgedWritesStoredOnce() {
	storedOnce := queryValue[[]string](d, `
		SELECT format('message %s is number %s', id, sequence) FROM messages
		UNION ALL
		SELECT format('payment %s exists', payments.id) FROM payments LEFT JOIN bookings ON bookings.id = booking_id
		WHERE subscription_id IS NULL`)
	require.Empty(d.t, d.acknowledged.findMissing(storedOnce), "stored but never acknowledged")

	var stored factSet
	for _, fact := range slices.Concat(storedOnce, queryValue[[]string](d, `
		SELECT format('booking %s reached %s', id, stage)
		FROM bookings, LATERAL (VALUES ('pending', created_at), ('assigned', assigned_at), ('en_route', en_route_at),
			('arrived', arrived_at), ('in_progress', in_progress_at), (status, ended_at)) AS history (stage, reached_at)
		WHERE reached_at IS NOT NULL`)) {
		stored.add(fact)
	}
	require.Empty(d.t, stored.findMissing(d.acknowledged.list()), "acknowledged but not stored")

	require.Empty(d.t, queryValue[[]string](d, `
		SELECT concat_ws(' ', type, booking_id) FROM notifications WHERE booking_id IS NOT NULL
		GROUP BY type, booking_id, user_id HAVING count(*) > 1`), "repeated notifications")
}

// requireNotificationsPushed skips the retry delays and the claims of killed replicas.
func (d *deployment) requireNotificationsPushed() {
	notificationIDs := queryValue[[]string](d, `SELECT id FROM notifications WHERE type <> 'message_received'`)
	d.executeSQL(`UPDATE push_outbox SET next_attempt_at = now()`)
	d.waitUntil("the relay had every notification", func() bool {
		return len(d.providers.pushedNotificationIDs.findMissing(notificationIDs)) == 0
	})
}

// requireLoadWasMixed keeps the other checks from passing on an idle system.
func (d *deployment) requireLoadWasMixed() {
	const minRowCount = 5
	var summary []string
	for _, rows := range []string{
		"bookings WHERE status = 'completed'", "bookings WHERE end_reason = 'customer_cancelled'", "messages",
		"payments WHERE method = 'wallet'", "payments WHERE method = 'cash'", "payments WHERE method = 'momo'",
	} {
		rowCount := queryValue[int](d, "SELECT count(*) FROM "+rows)
		require.GreaterOrEqual(d.t, rowCount, minRowCount, rows)
		summary = append(summary, fmt.Sprintf("%d %s", rowCount, rows))
	}
	d.t.Logf("%d requests, %d of them answered with service_unavailable, left:\n%s",
		d.requestCount.Load(), d.unavailableCount.Load(), strings.Join(summary, "\n"))
}
