package apitest

import (
	"github.com/google/uuid"

	"soako/internal/bookings"
	"soako/internal/openapi"
)

// BuildBookingPath returns the path of a booking followed by suffix, such as "/cancel".
func BuildBookingPath(id uuid.UUID, suffix string) string {
	return "/bookings/" + id.String() + suffix
}

// GetBooking returns a booking as the client sees it.
func (c *Client) GetBooking(id uuid.UUID) openapi.Booking {
	c.server.t.Helper()
	return Decode[openapi.Booking](c.Get(BuildBookingPath(id, "")))
}

// CancelBooking sends a cancellation request.
func (c *Client) CancelBooking(id uuid.UUID) *Response {
	c.server.t.Helper()
	return c.Post(BuildBookingPath(id, "/cancel"), Object{})
}

// DeclineBooking sends a decline request.
func (c *Client) DeclineBooking(id uuid.UUID) *Response {
	c.server.t.Helper()
	return c.Post(BuildBookingPath(id, "/decline"), nil)
}

// AbandonBooking sends an abandon request with the reason "Flat tyre".
func (c *Client) AbandonBooking(id uuid.UUID) *Response {
	c.server.t.Helper()
	return c.Post(BuildBookingPath(id, "/abandon"), Object{"reason": "Flat tyre"})
}

// RequestStatus sends one stage request.
func (c *Client) RequestStatus(id uuid.UUID, status openapi.BookingStatus, overrides ...Object) *Response {
	c.server.t.Helper()
	return c.Post(BuildBookingPath(id, "/status"), Merge(Object{"status": status}, overrides...))
}

// AdvanceBooking takes the driver's job through every stage up to status, with a proof photo where one is required.
func (c *Client) AdvanceBooking(id uuid.UUID, status openapi.BookingStatus) openapi.Booking {
	c.server.t.Helper()
	booking := c.GetBooking(id)
	for booking.Status != status {
		nextStage, _ := bookings.GetNextStage(booking.Status)
		proof := Object{}
		if nextStage == openapi.BookingStatusCompleted && booking.Service == openapi.ServiceContactless {
			proof["proofPhotoUrl"] = c.UploadPhoto()
		}
		booking = Decode[openapi.Booking](c.RequestStatus(id, nextStage, proof))
	}
	return booking
}
