package api_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

const chatAlertDelay = 3 * time.Second

func listChatAlerts(client *apitest.Client) []openapi.Notification {
	return slices.DeleteFunc(apitest.Decode[openapi.NotificationPage](client.Get("/notifications")).Items,
		func(item openapi.Notification) bool { return item.Type != openapi.NotificationTypeMessageReceived })
}

func TestUnreadCount_CountsTheOtherParticipantsMessagesAfterTheMarker(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	socket := job.Customer.OpenSocket()
	for range 3 {
		socket.SendText(job.ID, "Hello")
	}

	job.Driver.MarkMessagesRead(job.ID, 2).RequireSuccess()
	job.Driver.MarkMessagesRead(job.ID, 1).RequireSuccess()

	require.Equal(t, 1, job.Driver.GetBooking(job.ID).UnreadMessageCount)
	require.Zero(t, job.Customer.GetBooking(job.ID).UnreadMessageCount)
}

func TestReadMarker_DoesNotCoverFutureMessages(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	socket := job.Customer.OpenSocket()
	job.Driver.MarkMessagesRead(job.ID, 100).RequireSuccess()
	socket.SendText(job.ID, "One")
	job.Driver.MarkMessagesRead(job.ID, 100).RequireSuccess()

	socket.SendText(job.ID, "Two")

	require.Equal(t, 1, job.Driver.GetBooking(job.ID).UnreadMessageCount)
}

func TestReadMarker_IsNotInheritedByTheNextDriver(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusPending)
	nextDriver := server.CreateDriver()
	job.Customer.OpenSocket().SendText(job.ID, "The gate is blue")
	job.Driver.MarkMessagesRead(job.ID, 1).RequireSuccess()

	job.Driver.DeclineBooking(job.ID).RequireSuccess()

	require.Equal(t, 1, nextDriver.GetBooking(job.ID).UnreadMessageCount)
}

func TestChatAlert_CoversABurstWithOnePushToTheRecipient(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	socket := job.Driver.OpenSocket()
	for _, text := range []string{"One", "Two", "Three"} {
		socket.SendText(job.ID, text)
	}

	server.AdvanceClock(chatAlertDelay)
	server.AdvanceClock(chatAlertDelay)

	require.Equal(t,
		[]openapi.NotificationType{openapi.NotificationTypeDriverAssigned, openapi.NotificationTypeMessageReceived},
		job.Customer.ListPushedTypes())
	push := server.Push.ListPushes(job.Customer.User.ID)[1]
	require.Equal(t, []string{"Kofi Mensah", "Three", job.ID.String()}, []string{push.Title, push.Body, push.Data["bookingId"]})
	require.Empty(t, listChatAlerts(job.Driver))
}

func TestChatAlert_TakesOneInboxEntryPerConversation(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	socket := job.Driver.OpenSocket()
	socket.SendText(job.ID, "Is this your gate?")
	server.AdvanceClock(chatAlertDelay)

	socket.Send("message", apitest.Object{"bookingId": job.ID, "imageUrl": job.Driver.UploadPhoto()}).RequireSuccess()
	server.AdvanceClock(chatAlertDelay)

	alerts := listChatAlerts(job.Customer)
	require.Len(t, alerts, 1)
	require.Equal(t, "Sent a photo", alerts[0].Body)
}

func TestChatAlert_IsSkippedForAMessageThatWasRead(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	job.Driver.OpenSocket().SendText(job.ID, "Hello")

	job.Customer.MarkMessagesRead(job.ID, 1).RequireSuccess()
	server.AdvanceClock(chatAlertDelay)

	require.Empty(t, listChatAlerts(job.Customer))
}

func TestChatAlert_IsReadOnceItsMessagesAre(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	socket := job.Driver.OpenSocket()
	socket.SendText(job.ID, "One")
	socket.SendText(job.ID, "Two")
	server.AdvanceClock(chatAlertDelay)

	job.Customer.MarkMessagesRead(job.ID, 1).RequireSuccess()
	require.False(t, listChatAlerts(job.Customer)[0].IsRead)

	job.Customer.MarkMessagesRead(job.ID, 2).RequireSuccess()
	require.True(t, listChatAlerts(job.Customer)[0].IsRead)
}
