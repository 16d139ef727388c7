package api_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/database"
	"soako/internal/notifications"
	"soako/internal/openapi"
	"soako/internal/realtime"
	"soako/test/apitest"
)

func notifyUser(t *testing.T, server *apitest.Server, user *apitest.Client, types ...openapi.NotificationType) {
	t.Helper()
	for _, notificationType := range types {
		require.NoError(t, database.RunInTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
			return server.App.Services.Notifications.Notify(tx,
				notifications.Draft{UserID: user.User.ID, Type: notificationType, Title: "Title", Body: "Body"})
		}))
	}
}

func getInbox(client *apitest.Client, query string) openapi.NotificationPage {
	return apitest.Decode[openapi.NotificationPage](client.Get("/notifications" + query))
}

func countQueuedPushes(server *apitest.Server) int {
	return apitest.QueryValue[int](server, `SELECT count(*) FROM push_outbox`)
}

func TestNotify_ReachesTheInboxTheSocketAndThePushSender(t *testing.T) {
	t.Parallel()
	server, job := startServerWithJob(t, openapi.BookingStatusPending)
	socket := job.Customer.OpenSocket()

	job.Driver.AdvanceBooking(job.ID, openapi.BookingStatusAssigned)
	server.RunDueJobs()

	expected := apitest.WaitForEvent[openapi.Notification](socket, realtime.EventNotificationNew)
	require.Equal(t, []openapi.Notification{expected}, getInbox(job.Customer, "").Items)
	require.Equal(t,
		map[string]string{"notificationId": expected.ID.String(), "type": "driver_assigned", "bookingId": job.ID.String()},
		server.Push.ListPushes(job.Customer.User.ID)[0].Data)
}

func TestNotify_SendsNothingWhenItsTransactionRollsBack(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	socket, rollback := customer.OpenSocket(), errors.New("rollback")

	require.ErrorIs(t, database.RunInTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
		draft := notifications.Draft{UserID: customer.User.ID, Type: openapi.NotificationTypeDriverArrived}
		require.NoError(t, server.App.Services.Notifications.Notify(tx, draft))
		return rollback
	}), rollback)

	require.Empty(t, customer.ListPushedTypes())
	require.Empty(t, socket.TakeEvents())
	require.Empty(t, getInbox(customer, "").Items)
}

func TestNotify_QueuesNoPushWithoutASender(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.PushSender = nil })
	customer := server.SignUpCustomer()

	notifyUser(t, server, customer, openapi.NotificationTypeDriverArrived)
	server.RunDueJobs()

	require.Len(t, getInbox(customer, "").Items, 1)
	require.Zero(t, countQueuedPushes(server))
}

func TestInbox_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	notifyUser(t, server, customer, openapi.NotificationTypeDriverAssigned, openapi.NotificationTypeDriverArrived)

	firstPage := getInbox(customer, "?limit=1")
	lastPage := getInbox(customer, "?limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, openapi.NotificationTypeDriverArrived, firstPage.Items[0].Type)
	require.Equal(t, openapi.NotificationTypeDriverAssigned, lastPage.Items[0].Type)
	require.Equal(t, 2, lastPage.UnreadCount)
}

func TestMarkNotificationsRead_AffectsOnlyTheCaller(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer, otherCustomer := server.SignUpCustomer(), server.SignUpCustomer()
	notifyUser(t, server, customer, openapi.NotificationTypeDriverArrived)
	notifyUser(t, server, otherCustomer, openapi.NotificationTypeDriverArrived)

	customer.Post("/notifications/read", nil).RequireSuccess()

	require.Zero(t, getInbox(customer, "").UnreadCount)
	require.Equal(t, 1, getInbox(otherCustomer, "").UnreadCount)
}

func TestNotificationSettings_SilenceOnlyTheDisabledCategory(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	defaults := apitest.Decode[apitest.Object](customer.Get("/me/notification-settings"))
	typeByCategory := map[string]openapi.NotificationType{
		"bookingUpdates": openapi.NotificationTypeDriverArrived, "chatMessages": openapi.NotificationTypeMessageReceived,
		"paymentUpdates": openapi.NotificationTypeRefundIssued, "subscriptionUpdates": openapi.NotificationTypeSubscriptionPaused,
	}

	for category, silencedType := range typeByCategory {
		expected := apitest.Merge(defaults, apitest.Object{category: false})
		customer.Put("/me/notification-settings", expected).RequireSuccess()
		previousCount := len(customer.ListPushedTypes())
		for _, notificationType := range typeByCategory {
			notifyUser(t, server, customer, notificationType)
		}

		require.Equal(t, expected, apitest.Decode[apitest.Object](customer.Get("/me/notification-settings")))
		pushedTypes := customer.ListPushedTypes()[previousCount:]
		require.Len(t, pushedTypes, len(typeByCategory)-1)
		require.NotContains(t, pushedTypes, silencedType)
	}
	require.Len(t, getInbox(customer, "").Items, len(typeByCategory)*len(typeByCategory))
}

func TestNotificationSettings_NeverSilenceAJobOffer(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	driver := server.CreateDriver()
	driver.Put("/me/notification-settings", openapi.NotificationSettings{}).RequireSuccess()

	notifyUser(t, server, driver, openapi.NotificationTypeJobOffered)

	require.Len(t, driver.ListPushedTypes(), 1)
}

func TestPush_IsRetriedWithBackoff(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	server.Push.SetFailure(errors.New("the relay is down"))
	notifyUser(t, server, customer, openapi.NotificationTypeDriverArrived)
	server.RunDueJobs()
	server.AdvanceClock(5 * time.Second)
	server.Push.SetFailure(nil)

	server.Clock.Advance(9 * time.Second)
	require.Empty(t, customer.ListPushedTypes())

	server.Clock.Advance(time.Second)
	require.Len(t, customer.ListPushedTypes(), 1)
	require.Zero(t, countQueuedPushes(server))
}

func TestPush_ExpiresByType(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	notifyUser(t, server, customer, openapi.NotificationTypeDriverNearby, openapi.NotificationTypeRefundIssued)

	server.Clock.Advance(10 * time.Minute)

	require.Equal(t, []openapi.NotificationType{openapi.NotificationTypeRefundIssued}, customer.ListPushedTypes())
	require.Zero(t, countQueuedPushes(server))
}

func TestPush_IsSentOnceWhenReplicasRunTogether(t *testing.T) {
	t.Parallel()
	const pushCount = 120
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	for range pushCount {
		notifyUser(t, server, customer, openapi.NotificationTypeRefundIssued)
	}

	var replicas sync.WaitGroup
	for _, replica := range []*apitest.Server{server, server.StartReplica()} {
		replicas.Go(func() { assert.NoError(t, replica.App.Services.Notifications.SendDuePushes(t.Context())) })
	}
	replicas.Wait()

	require.Len(t, server.Push.ListPushes(customer.User.ID), pushCount)
}
