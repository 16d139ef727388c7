//go:build faults

package faults

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"

	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/test/apitest"
)

// factSet holds statements that stay true once they are true, such as "booking <id> reached arrived".
// That lets the test compare a client with the database while the load runs. It is safe for concurrent use.
type factSet struct {
	mutex sync.Mutex
	facts map[string]bool
}

func (s *factSet) add(fact string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.facts == nil {
		s.facts = map[string]bool{}
	}
	s.facts[fact] = true
}

func (s *factSet) list() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Sorted(maps.Keys(s.facts))
}

func (s *factSet) findMissing(expectedFacts []string) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(expectedFacts), func(fact string) bool { return s.facts[fact] })
}

// visibleFactsSQL lists what each user must learn, in the words of the functions below.
// It leaves out what can be withdrawn: a driver's offers, and chat alerts, which replace each other.
const visibleFactsSQL = `
	SELECT user_id, format('booking %s reached %s', id, status) AS fact
	FROM bookings, unnest(ARRAY[customer_id, driver_id]) AS user_id WHERE user_id = customer_id OR assigned_at IS NOT NULL
	UNION ALL
	SELECT user_id, format('message %s is number %s', messages.id, messages.sequence)
	FROM messages JOIN bookings ON bookings.id = booking_id, unnest(ARRAY[customer_id, driver_id]) AS user_id
	UNION ALL
	SELECT user_id, format('payment %s settled', id) FROM payments WHERE method = 'momo' AND status NOT IN ('initiated', 'pending')
	UNION ALL
	SELECT user_id, format('notification %s exists', id) FROM notifications WHERE type <> 'message_received'`

func describeStatus(bookingID uuid.UUID, status openapi.BookingStatus) string {
	return fmt.Sprintf("booking %s reached %s", bookingID, status)
}

func describeMessage(message openapi.Message) string {
	return fmt.Sprintf("message %s is number %d", message.ID, message.Sequence)
}

func (c *client) recordPaymentStatus(paymentID uuid.UUID, status openapi.PaymentStatus) {
	if status != openapi.PaymentStatusInitiated && status != openapi.PaymentStatusPending {
		c.view.add(fmt.Sprintf("payment %s settled", paymentID))
	}
}

func (c *client) recordNotification(notification openapi.Notification) {
	c.view.add(fmt.Sprintf("notification %s exists", notification.ID))
}

func (c *client) applyEvent(frame serverFrame) {
	switch frame.Event {
	case realtime.EventBookingStatus:
		event := decodeData[openapi.BookingStatusEvent](c, frame)
		c.view.add(describeStatus(event.BookingID, event.Status))
	case realtime.EventMessageNew:
		c.view.add(describeMessage(decodeData[openapi.Message](c, frame)))
	case realtime.EventPaymentStatus:
		event := decodeData[openapi.PaymentStatusEvent](c, frame)
		c.recordPaymentStatus(event.PaymentID, event.Status)
	case realtime.EventNotificationNew:
		c.recordNotification(decodeData[openapi.Notification](c, frame))
	}
}

// catchUp fetches everything again, as the app does when its socket opens. Nothing else repairs a lost event.
func (c *client) catchUp() {
	for _, scope := range []string{"current", "past"} {
		for _, booking := range listItems[openapi.Booking](c, "/bookings?limit=100&scope="+scope, "cursor") {
			c.catchUpOnBooking(booking)
		}
	}
	for _, paymentID := range c.paymentIDs.list() {
		if payment, ok := callAPI[openapi.Payment](c, http.MethodGet, "/payments/"+paymentID, nil); ok {
			c.recordPaymentStatus(payment.ID, payment.Status)
		}
	}
	for _, notification := range listItems[openapi.Notification](c, "/notifications?limit=100", "cursor") {
		c.recordNotification(notification)
	}
}

func (c *client) catchUpOnBooking(booking openapi.Booking) {
	for _, change := range booking.StatusHistory {
		c.view.add(describeStatus(booking.ID, change.Status))
	}
	if booking.Status == openapi.BookingStatusPending {
		return
	}
	for _, message := range listItems[openapi.Message](c, apitest.BuildBookingPath(booking.ID, "/messages?limit=100"), "after") {
		c.view.add(describeMessage(message))
	}
}
