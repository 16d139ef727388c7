package apitest

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"soako/internal/payments"
)

// Each query returns the rows that break its invariant.
var violationQueryByInvariant = map[string]string{
	"a balance is the sum of its transactions": `
		SELECT * FROM wallets FULL JOIN (SELECT user_id, sum(amount_ghs) FROM wallet_txns GROUP BY user_id) txns USING (user_id)
		WHERE coalesce(balance_ghs, 0) <> coalesce(sum, 0)`,
	"balance_after is the running sum and never negative": `
		SELECT * FROM (SELECT *, sum(amount_ghs) OVER (PARTITION BY user_id ORDER BY sequence) FROM wallet_txns) txns
		WHERE balance_after <> sum OR sum < 0`,
	"money in equals balances plus paid bookings": `
		SELECT * FROM (SELECT
			(SELECT coalesce(sum(CASE WHEN status = 'failed' THEN credited_ghs ELSE amount_ghs END), 0) FROM payments
				WHERE method <> 'wallet' AND status IN ('succeeded', 'refunded', 'failed')) AS money_in,
			(SELECT coalesce(sum(balance_ghs), 0) FROM wallets) AS balances,
			(SELECT coalesce(sum(total_ghs), 0) FROM bookings JOIN payments ON booking_id = bookings.id
				WHERE payments.status = 'succeeded') AS paid_bookings) totals
		WHERE money_in <> balances + paid_bookings`,
	"collected cedis bought what was ordered or were credited in full": `
		SELECT * FROM payments WHERE received_currency = 'GHS' AND received_minor > 0 AND received_minor IS DISTINCT FROM
			100 * CASE WHEN status IN ('succeeded', 'refunded') THEN amount_ghs ELSE credited_ghs END`,
	"a payment has at most one charge and one credit": `
		SELECT payment_id, count(*) FROM wallet_txns GROUP BY payment_id, amount_ghs > 0 HAVING count(*) > 1`,
	"a booking has one payment, for its total": `
		SELECT bookings.id FROM bookings LEFT JOIN payments ON booking_id = bookings.id
		GROUP BY bookings.id HAVING count(payments.id) <> 1 OR min(amount_ghs) <> total_ghs`,
	"a succeeded booking payment has a booking": `
		SELECT id FROM payments WHERE purpose = 'booking' AND status = 'succeeded' AND booking_id IS NULL`,
	"a cancelled or failed booking is refunded or void": `
		SELECT bookings.id FROM bookings JOIN payments ON booking_id = bookings.id
		WHERE bookings.status IN ('cancelled', 'failed') AND payments.status NOT IN ('refunded', 'failed')`,
	"used_count counts the redemptions and is within max_uses": `
		SELECT * FROM promo_codes WHERE used_count > max_uses
			OR used_count <> (SELECT count(*) FROM promo_redemptions WHERE code = promo_codes.code)`,
	"no user exceeds per_user_limit": `
		SELECT code, user_id FROM promo_redemptions JOIN promo_codes USING (code)
		GROUP BY code, user_id, per_user_limit HAVING count(*) > per_user_limit`,
	"a paid discount holds a promo use": `
		SELECT bookings.id FROM bookings JOIN payments ON booking_id = bookings.id
		WHERE promo_code IS NOT NULL AND payments.status IN ('pending', 'succeeded')
			AND payments.id NOT IN (SELECT payment_id FROM promo_redemptions)`,
	"a failed or refunded payment holds no promo use": `
		SELECT id FROM payments JOIN promo_redemptions ON payment_id = id WHERE status IN ('failed', 'refunded')`,
}

// RequireMoneyInvariants fails the test if db breaks a rule about money. The rules hold after every commit,
// so it can also run while requests are in flight or after a crash.
func RequireMoneyInvariants(t testing.TB, db *gorm.DB) {
	t.Helper()
	violationsByInvariant := map[string][]string{}
	for invariant, query := range violationQueryByInvariant {
		var rows []string
		require.NoError(t, db.Raw(`SELECT to_jsonb(violation)::text FROM (`+query+`) violation LIMIT 3`).Scan(&rows).Error)
		if len(rows) > 0 {
			violationsByInvariant[invariant] = rows
		}
	}
	require.Empty(t, violationsByInvariant)
}

// RequireChargesReconciled fails the test unless db records exactly the money that the gateway collected.
// It holds only once polling has caught up with charges.
func RequireChargesReconciled(t testing.TB, db *gorm.DB, charges []payments.Charge) {
	t.Helper()
	expectedMinorByID, actualMinorByID := map[uuid.UUID]int64{}, map[uuid.UUID]int64{}
	for _, charge := range charges {
		if charge.Status == payments.ChargeSucceeded {
			expectedMinorByID[charge.Reference] = charge.AmountMinor
		}
	}
	var received []payments.Payment
	require.NoError(t, db.Find(&received, "received_minor IS NOT NULL").Error)
	for _, payment := range received {
		actualMinorByID[payment.ID] = *payment.ReceivedMinor
	}
	require.Equal(t, expectedMinorByID, actualMinorByID)
}
