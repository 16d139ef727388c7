package api_test

import (
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/test/apitest"
)

func startServerWithJob(t *testing.T, status openapi.BookingStatus, overrides ...apitest.Object) (*apitest.Server, apitest.Job) {
	t.Helper()
	server := apitest.StartServer(t)
	server.InsertPrices()
	return server, server.CreateJob(status, overrides...)
}

func buildMessageFrame(bookingID uuid.UUID, requestID, text string) apitest.Object {
	return apitest.Object{"event": "message", "requestId": requestID, "data": apitest.Object{"bookingId": bookingID, "text": text}}
}

func waitForMessage(socket *apitest.Socket) openapi.Message {
	return apitest.WaitForEvent[openapi.Message](socket, realtime.EventMessageNew)
}

// Acceptance check 7.
func TestMessage_IsSavedAndReachesTheDriverWithinFiveSeconds(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	customerSocket, driverSocket := job.Customer.OpenSocket(), job.Driver.OpenSocket()

	startTime := time.Now()
	expected := customerSocket.SendText(job.ID, "The gate is blue")
	actual := waitForMessage(driverSocket)

	require.Less(t, time.Since(startTime), 5*time.Second)
	require.Equal(t, "The gate is blue", *actual.Text)
	require.Equal(t, expected, actual)
	require.Equal(t, []openapi.Message{expected}, job.Driver.ListMessages(job.ID, "").Items)
}

// Scenario 19.
func TestMessage_KeepsTextAsTyped(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	customerSocket, driverSocket := job.Customer.OpenSocket(), job.Driver.WithServer(server.StartReplica()).OpenSocket()

	for index, expected := range []string{
		"<b>100%</b> 👍🏾", `'); DROP TABLE messages; -- \ "?" @now`, "line 1\nline 2",
		strings.Repeat("<", 1000), strings.Repeat("Ɔ", 1000),
	} {
		customerSocket.SendText(job.ID, expected)

		require.Equal(t, expected, *waitForMessage(driverSocket).Text)
		require.Equal(t, expected, *job.Driver.ListMessages(job.ID, "").Items[index].Text)
	}
}

func TestMessage_RefusesInvalidContent(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	socket := job.Customer.OpenSocket()

	for _, content := range []apitest.Object{
		{}, {"text": " \n "}, {"text": strings.Repeat("a", 1001)}, {"text": "a\x00b"}, {"text": 7},
		{"text": "Hello", "senderId": job.Driver.User.ID}, {"text": "Hello", "bookingId": "7"},
		{"imageUrl": "https://example.com/photo.jpg"}, {"imageUrl": job.Driver.UploadPhoto()},
	} {
		socket.Send("message", apitest.Merge(apitest.Object{"bookingId": job.ID}, content)).
			RequireError(openapi.ErrorCodeInvalidRequest)
	}

	require.Equal(t, 1, socket.SendText(job.ID, "Hello").Sequence)
}

func TestMessage_CarriesAPhoto(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	driverSocket, photoURL := job.Driver.OpenSocket(), job.Customer.UploadPhoto()

	job.Customer.OpenSocket().Send("message", apitest.Object{"bookingId": job.ID, "imageUrl": photoURL}).RequireSuccess()

	require.Equal(t, photoURL, *waitForMessage(driverSocket).ImageURL)
}

func TestMessage_IsStoredOncePerRequestID(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	frame := buildMessageFrame(job.ID, "request 1", "Hello")
	expected := apitest.DecodeFrame[openapi.Message](job.Customer.OpenSocket().SendFrame(frame))
	socket := job.Customer.OpenSocket()

	actual := apitest.DecodeFrame[openapi.Message](socket.SendFrame(frame))

	require.Equal(t, expected, actual)
	require.Equal(t, 2, socket.SendText(job.ID, "Next").Sequence)
}

func TestMessage_RefusesARequestIDReusedForOtherContent(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	socket := job.Customer.OpenSocket()
	socket.SendFrame(buildMessageFrame(job.ID, "request 1", "Hello")).RequireSuccess()

	socket.SendFrame(buildMessageFrame(job.ID, "request 1", "Goodbye")).RequireError(openapi.ErrorCodeIdempotencyKeyReused)
}

func TestMessage_SequencesHaveNoGapUnderConcurrentSendersAndRetries(t *testing.T) {
	t.Parallel()
	const messageCountPerUser = 25
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	replica := server.StartReplica()

	var senders sync.WaitGroup
	for _, client := range []*apitest.Client{job.Customer, job.Driver, job.Customer.WithServer(replica), job.Driver.WithServer(replica)} {
		socket := client.OpenSocket()
		senders.Go(func() {
			for index := range messageCountPerUser {
				assert.Nil(t, socket.SendFrame(buildMessageFrame(job.ID, strconv.Itoa(index), "Hello")).Error)
			}
		})
	}
	senders.Wait()

	messages := job.Customer.ListMessages(job.ID, "?limit=100").Items
	require.Len(t, messages, 2*messageCountPerUser)
	for index, message := range messages {
		require.Equal(t, index+1, message.Sequence)
	}
}

func TestMessage_ThatIsRefusedAffectsNoConcurrentMessage(t *testing.T) {
	t.Parallel()
	const socketCount, messageCountPerSocket = 4, 20
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)

	var senders sync.WaitGroup
	for _, sender := range []struct {
		client    *apitest.Client
		text      string
		isRefused bool
	}{{job.Customer, "Hello", false}, {job.Driver, "a\x00b", true}, {server.SignUpCustomer(), "Hello", true}} {
		for range socketCount {
			socket := sender.client.OpenSocket()
			senders.Go(func() {
				for range messageCountPerSocket {
					ack := socket.SendFrame(buildMessageFrame(job.ID, uuid.NewString(), sender.text))
					assert.Equal(t, sender.isRefused, ack.Error != nil)
				}
			})
		}
	}
	senders.Wait()

	require.Equal(t, socketCount*messageCountPerSocket+1, job.Driver.OpenSocket().SendText(job.ID, "Last").Sequence)
}

// Scenario 13.
func TestListMessages_ReturnsEveryMissedMessageOnceInOrder(t *testing.T) {
	t.Parallel()
	_, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	driverSocket := job.Driver.OpenSocket()
	lastHeld := driverSocket.SendText(job.ID, "Before the outage")
	var expected []openapi.Message
	for _, text := range []string{"One", "Two", "Three"} {
		expected = append(expected, driverSocket.SendText(job.ID, text))
	}
	customerSocket := job.Customer.OpenSocket()
	driverSocket.SendText(job.ID, "Four")
	expected = append(expected, waitForMessage(customerSocket))

	firstPage := job.Customer.ListMessages(job.ID, "?limit=2&after="+lastHeld.ID.String())
	lastPage := job.Customer.ListMessages(job.ID, "?limit=2&after="+*firstPage.NextCursor)

	require.Equal(t, expected, append(firstPage.Items, lastPage.Items...))
	require.Nil(t, lastPage.NextCursor)
}

func TestListMessages_RefusesACursorFromAnotherBooking(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusAssigned)
	otherJob := server.CreateJob(openapi.BookingStatusAssigned)
	otherMessage := otherJob.Customer.OpenSocket().SendText(otherJob.ID, "Hello")

	job.Customer.Get(apitest.BuildBookingPath(job.ID, "/messages?after="+otherMessage.ID.String())).
		RequireError(openapi.ErrorCodeInvalidRequest)
}

func TestChat_BecomesReadOnly24HoursAfterTheEnd(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusCompleted)
	socket, lastFrame := job.Customer.OpenSocket(), buildMessageFrame(job.ID, "request 1", "Thank you")
	server.Clock.Advance(24*time.Hour - time.Second)
	socket.SendFrame(lastFrame).RequireSuccess()

	server.Clock.Advance(time.Second)

	socket.SendFrame(buildMessageFrame(job.ID, "request 2", "Too late")).RequireError(openapi.ErrorCodeChatReadOnly)
	socket.SendFrame(lastFrame).RequireSuccess()
	require.Len(t, job.Driver.ListMessages(job.ID, "").Items, 1)
}
