package bookings

import (
	"fmt"

	"github.com/google/uuid"

	"soako/internal/accra"
	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/notifications"
	"soako/internal/openapi"
	"soako/internal/realtime"
)

// The texts name no person or address: a notification outlives the other participant's account.

//exhaustive:enforce
var serviceNames = map[openapi.Service]string{
	openapi.ServiceRubbish:     "rubbish pickup",
	openapi.ServiceContactless: "contactless pickup",
	openapi.ServiceSupply:      "supply delivery",
	openapi.ServiceSewage:      "sewage removal",
	openapi.ServiceTowing:      "tow",
	openapi.ServiceDebris:      "debris removal",
	openapi.ServiceCargo:       "cargo trip",
}

// stageTexts go to the customer. %s is the service name.
var stageTexts = map[openapi.BookingStatus]struct {
	notificationType openapi.NotificationType
	title, body      string
}{
	openapi.BookingStatusAssigned:  {openapi.NotificationTypeDriverAssigned, "Driver assigned", "A driver has accepted your %s."},
	openapi.BookingStatusArrived:   {openapi.NotificationTypeDriverArrived, "Arrived", "Your driver has arrived for your %s."},
	openapi.BookingStatusCompleted: {openapi.NotificationTypeBookingCompleted, "All done", "Your %s is complete. How was your driver?"},
}

// endTexts are empty for a participant who needs no notification. %s is the service name.
//
//exhaustive:enforce
var endTexts = map[openapi.EndReason]struct{ customer, driver string }{
	openapi.EndReasonCustomerCancelled: {driver: "The customer cancelled the %s."},
	openapi.EndReasonNoDriverAccepted:  {customer: "No driver accepted your %s in time. Please book again."},
	openapi.EndReasonDriverAbandoned:   {customer: "Your driver could not complete your %s. Please book again."},
	openapi.EndReasonDriverOverdue: {
		"Your driver did not set off for your %s. Please book again.",
		"The %s was cancelled because it was not started on time.",
	},
	openapi.EndReasonDriverUnresponsive: {
		"We lost contact with the driver of your %s. Please book again.",
		"The %s was ended because your location stopped updating.",
	},
	openapi.EndReasonDriverSuspended: {
		"Your driver is no longer available for your %s. Please book again.",
		"The %s was ended because your driver account is on hold.",
	},
	openapi.EndReasonSupportEnded: {"Soako support ended your %s.", "Soako support ended the %s."},
}

// publishStatus tells the participants, and any driver who has just lost the offer, to fetch the booking again.
func (s *Service) publishStatus(tx *database.Tx, booking Booking, previousDriverIDs ...*uuid.UUID) {
	userIDs := booking.GetParticipantIDs()
	for _, driverID := range previousDriverIDs {
		if driverID != nil {
			userIDs = append(userIDs, *driverID)
		}
	}
	s.Broker.PublishAfterCommit(tx, realtime.Event{
		Name: realtime.EventBookingStatus, UserIDs: userIDs,
		Data: openapi.BookingStatusEvent{BookingID: booking.ID, Status: booking.Status},
	})
}

func (s *Service) notifyOffer(tx *database.Tx, booking Booking) error {
	startText := "now"
	if booking.ScheduledFor != nil {
		startText = "on " + accra.FormatDateTime(*booking.ScheduledFor)
	}
	return s.Notifications.Notify(tx, notifications.Draft{
		UserID: *booking.DriverID, BookingID: &booking.ID, Type: openapi.NotificationTypeJobOffered, Title: "New job offer",
		Body: fmt.Sprintf("%s for a %s %s.", booking.TotalGhs.Format(), serviceNames[booking.Service], startText),
	})
}

func (s *Service) notifyStage(tx *database.Tx, booking Booking) error {
	text, hasText := stageTexts[booking.Status]
	if !hasText {
		return nil
	}
	return s.Notifications.Notify(tx, notifications.Draft{
		UserID: booking.CustomerID, BookingID: &booking.ID, Type: text.notificationType,
		Title: text.title, Body: fmt.Sprintf(text.body, serviceNames[booking.Service]),
	})
}

func (s *Service) notifyEnd(tx *database.Tx, booking Booking) error {
	draft := notifications.Draft{BookingID: &booking.ID, Type: openapi.NotificationTypeBookingCancelled, Title: "Booking cancelled"}
	if booking.Status == openapi.BookingStatusFailed {
		draft.Type, draft.Title = openapi.NotificationTypeBookingFailed, "Booking not completed"
	}
	texts := endTexts[*booking.EndReason]
	for _, userID := range booking.GetParticipantIDs() {
		body := texts.customer
		if booking.hasDriver(userID) {
			body = texts.driver
		}
		if body == "" {
			continue
		}
		draft.UserID, draft.Body = userID, fmt.Sprintf(body, serviceNames[booking.Service])
		if err := s.Notifications.Notify(tx, draft); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) notifyRefund(tx *database.Tx, booking Booking, amount money.Amount) error {
	return s.Notifications.Notify(tx, notifications.Draft{
		UserID: booking.CustomerID, BookingID: &booking.ID, Type: openapi.NotificationTypeRefundIssued, Title: "Refund issued",
		Body: fmt.Sprintf("%s for your %s is now in your wallet.", amount.Format(), serviceNames[booking.Service]),
	})
}
