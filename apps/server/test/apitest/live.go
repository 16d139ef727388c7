package apitest

import (
	"time"

	"github.com/google/uuid"

	"soako/internal/geo"
	"soako/internal/openapi"
)

// Job is a booking with clients for its two participants.
type Job struct {
	ID       uuid.UUID
	Customer *Client
	Driver   *Client
}

// CreateJob books a rubbish pickup at Osu for a new customer and takes it to status with a new driver.
// overrides apply to the checkout request. The server must have prices.
func (s *Server) CreateJob(status openapi.BookingStatus, overrides ...Object) Job {
	s.t.Helper()
	job := Job{Customer: s.SignUpCustomer(), Driver: s.CreateDriver()}
	job.Customer.FundWallet("2000.00")
	job.ID = job.Customer.BookRubbish(job.Driver, overrides...).ID
	job.Driver.AdvanceBooking(job.ID, status)
	return job
}

// ReportLocation sends a position stamped with the current time.
func (c *Client) ReportLocation(point geo.Point) *Response {
	c.server.t.Helper()
	return c.ReportLocationAt(point, c.server.Clock.Now())
}

// ReportLocationAt sends a position with the given timestamp.
func (c *Client) ReportLocationAt(point geo.Point, at time.Time) *Response {
	c.server.t.Helper()
	return c.Post("/driver/locations", Object{"lat": point.Lat, "lng": point.Lng, "at": at})
}

// GetTracking returns a booking's tracking as the client sees it.
func (c *Client) GetTracking(bookingID uuid.UUID) openapi.Tracking {
	c.server.t.Helper()
	return Decode[openapi.Tracking](c.Get(BuildBookingPath(bookingID, "/tracking")))
}

// ListMessages returns one page of a booking's chat. query is empty or starts with "?".
func (c *Client) ListMessages(bookingID uuid.UUID, query string) openapi.MessagePage {
	c.server.t.Helper()
	return Decode[openapi.MessagePage](c.Get(BuildBookingPath(bookingID, "/messages"+query)))
}

// MarkMessagesRead moves the client's read marker to sequence.
func (c *Client) MarkMessagesRead(bookingID uuid.UUID, sequence int) *Response {
	c.server.t.Helper()
	return c.Post(BuildBookingPath(bookingID, "/messages/read"), Object{"sequence": sequence})
}

// OpenJoinedSocket opens a socket that follows the booking's driver.
func (c *Client) OpenJoinedSocket(bookingID uuid.UUID) *Socket {
	c.server.t.Helper()
	socket := c.OpenSocket()
	socket.Send("join", Object{"bookingId": bookingID}).RequireSuccess()
	return socket
}

// SendText sends a chat message and returns it as saved.
func (s *Socket) SendText(bookingID uuid.UUID, text string) openapi.Message {
	s.t.Helper()
	return DecodeFrame[openapi.Message](s.Send("message", Object{"bookingId": bookingID, "text": text}))
}

// ListPushedTypes runs the jobs and returns the type of each alert pushed to the client's user, oldest first.
func (c *Client) ListPushedTypes() []openapi.NotificationType {
	c.server.t.Helper()
	c.server.RunDueJobs()
	var types []openapi.NotificationType
	for _, push := range c.server.Push.ListPushes(c.User.ID) {
		types = append(types, openapi.NotificationType(push.Data["type"]))
	}
	return types
}
