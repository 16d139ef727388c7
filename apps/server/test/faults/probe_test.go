//go:build faults

package faults

import (
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"soako/dev/fakegateway"
	"soako/internal/geo"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// probe is a customer and two drivers out of everyone else's range, who act only when a fault tells them to.
// It holds one row for each kind of deadline.
type probe struct {
	d *deployment
	// driver stays available. unresponsiveDriver holds enRouteID.
	customer, driver, unresponsiveDriver *client

	pendingID, assignedID, enRouteID, paymentID, subscriptionID uuid.UUID
}

func (d *deployment) createProbes(count int) []*probe {
	probes := make([]*probe, count)
	for index := range probes {
		location := geo.Point{Lat: 6.7 + 0.4*float64(index), Lng: -1.6}
		probes[index] = &probe{
			d: d, customer: d.signUpCustomer(location), driver: d.createDriver(location), unresponsiveDriver: d.createDriver(location),
		}
		probes[index].customer.topUp("200.00", apitest.SuffixSucceeds)
	}
	for _, p := range probes {
		d.waitUntil("the top-up was credited", func() bool {
			return queryValue[bool](d, `SELECT EXISTS (SELECT FROM wallets WHERE user_id = ? AND balance_ghs > 0)`, p.customer.user.ID)
		})
		p.pendingID = p.createBooking(p.driver)
		p.assignedID = p.createBooking(p.driver, openapi.BookingStatusAssigned)
		p.enRouteID = p.createBooking(p.unresponsiveDriver, openapi.BookingStatusAssigned, openapi.BookingStatusEnRoute)
		p.paymentID = p.customer.topUp("10.00", fakegateway.SuffixNeverAnswers).ID
		p.subscriptionID = p.createSubscription()
	}
	return probes
}

func (p *probe) createBooking(driver *client, stages ...openapi.BookingStatus) uuid.UUID {
	bookingID := p.customer.checkOut(driver.user.ID, payByWallet).BookingID
	require.NotNil(p.d.t, bookingID)
	for _, stage := range stages {
		driver.changeBooking(*bookingID, "/status", object{"status": stage})
	}
	return *bookingID
}

// createSubscription chooses a weekday four days ahead, so that nothing is due before makeDeadlinesDue.
func (p *probe) createSubscription() uuid.UUID {
	location := object{"lat": p.customer.location.Lat, "lng": p.customer.location.Lng}
	place, _ := callAPI[openapi.Place](p.customer, http.MethodPost, "/places", apitest.BuildPlaceInput(location))
	subscription, ok := callAPI[openapi.Subscription](p.customer, http.MethodPost, "/subscriptions", object{
		"placeId": place.ID, "size": "small", "frequency": "weekly", "weekday": time.Now().UTC().AddDate(0, 0, 4).Weekday(),
	})
	require.True(p.d.t, ok)
	return subscription.ID
}

// makeDeadlinesDue shifts stored times, because the production binary has a real clock.
func (p *probe) makeDeadlinesDue() {
	p.d.executeSQL(`UPDATE bookings SET created_at = now() - interval '11 minutes', dispatch_due_at = now() WHERE id = ?`, p.pendingID)
	p.d.executeSQL(`UPDATE bookings SET assigned_at = now() - interval '3 hours' WHERE id = ?`, p.assignedID)
	p.d.executeSQL(`UPDATE bookings SET en_route_at = now() - interval '2 hours' WHERE id = ?`, p.enRouteID)
	p.d.executeSQL(`UPDATE drivers SET location_at = now() - interval '2 hours' WHERE user_id = ?`, p.unresponsiveDriver.user.ID)
	p.d.executeSQL(`UPDATE payments SET expires_at = now() WHERE id = ?`, p.paymentID)
	p.d.executeSQL(`UPDATE subscriptions SET next_run_at = now() + interval '23 hours' WHERE id = ?`, p.subscriptionID)
}

func (p *probe) requireDeadlinesFiredOnce() {
	expectedOutcomes := []string{
		"no_driver_accepted 20.00 booking_cancelled refund_issued",
		"driver_overdue 20.00 booking_cancelled refund_issued",
		"driver_unresponsive 20.00 booking_failed refund_issued",
		"timed_out",
		"1 bookings, 1 notifications",
	}
	var actualOutcomes []string
	pollUntil(func() bool {
		actualOutcomes = []string{
			p.describeEnd(p.pendingID), p.describeEnd(p.assignedID), p.describeEnd(p.enRouteID),
			queryValue[string](p.d, `SELECT coalesce(failure_code, status) FROM payments WHERE id = ?`, p.paymentID),
			queryValue[string](p.d, `SELECT format('%s bookings, %s notifications',
				(SELECT count(*) FROM bookings WHERE subscription_id = ?), (SELECT count(*) FROM notifications WHERE subscription_id = ?))`,
				p.subscriptionID, p.subscriptionID),
		}
		return slices.Equal(expectedOutcomes, actualOutcomes)
	})
	require.Equal(p.d.t, expectedOutcomes, actualOutcomes)
}

// describeEnd returns a booking's end reason, its refunds, and the customer's notifications about both.
func (p *probe) describeEnd(bookingID uuid.UUID) string {
	return queryValue[string](p.d, `
		SELECT concat_ws(' ', end_reason,
			(SELECT string_agg(wallet_txns.amount_ghs::text, ' ') FROM wallet_txns JOIN payments ON payments.id = payment_id
				WHERE booking_id = bookings.id AND type = 'refund'),
			(SELECT string_agg(type, ' ' ORDER BY sequence) FROM notifications WHERE booking_id = bookings.id
				AND user_id = customer_id AND type IN ('booking_cancelled', 'booking_failed', 'refund_issued')))
		FROM bookings WHERE id = ?`, bookingID)
}
