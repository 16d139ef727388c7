package api_test

import (
	"context"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// fakeRelay answers as gorush does in sync mode. errorByToken holds the provider's error for each failing token.
type fakeRelay struct {
	errorByToken map[string]string

	mutex   sync.Mutex
	entries []apitest.Object
}

func (r *fakeRelay) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	var body struct{ Notifications []apitest.Object }
	if request.URL.Path != "/api/push" || json.NewDecoder(request.Body).Decode(&body) != nil {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.entries = append(r.entries, body.Notifications...)
	logs := []apitest.Object{}
	for _, entry := range body.Notifications {
		if text, ok := r.errorByToken[entry["tokens"].([]any)[0].(string)]; ok {
			logs = append(logs, apitest.Object{"notif_id": entry["notif_id"], "type": "failed-push", "token": "****", "error": text})
		}
	}
	_ = json.NewEncoder(writer).Encode(apitest.Object{"success": "ok", "counts": len(body.Notifications), "logs": logs})
}

func (r *fakeRelay) takeEntries() []apitest.Object {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	entries := r.entries
	r.entries = nil
	return entries
}

func startServerWithRelay(t *testing.T, relay http.Handler) *apitest.Server {
	t.Helper()
	relayServer := httptest.NewServer(relay)
	t.Cleanup(relayServer.Close)
	return apitest.StartServer(t, func(settings *config.Config, _ *app.Dependencies) { settings.PushRelay.URL = relayServer.URL })
}

func registerDevice(client *apitest.Client, token, platform string) *apitest.Client {
	client.Put("/me/device-token", apitest.Object{"token": token, "platform": platform}).RequireSuccess()
	return client
}

func pushArrival(t *testing.T, server *apitest.Server, customer *apitest.Client) {
	t.Helper()
	notifyUser(t, server, customer, openapi.NotificationTypeDriverArrived)
	server.RunDueJobs()
}

func TestRelay_GetsAnEntryInEachPlatformsFormat(t *testing.T) {
	t.Parallel()
	relay := &fakeRelay{}
	server := startServerWithRelay(t, relay)
	customer := registerDevice(server.SignUpCustomer(), "iphone", "ios")
	registerDevice(server.NewSessionClient(server.SignIn(customer.User.Email, apitest.Password)), "pixel", "android")

	pushArrival(t, server, customer)

	var actual []apitest.Object
	for _, entry := range relay.takeEntries() {
		actual = append(actual, apitest.Merge(entry, apitest.Object{"notif_id": nil}))
	}
	id := getInbox(customer, "").Items[0].ID.String()
	common := apitest.Object{"title": "Title", "message": "Body", "priority": "high"}
	require.ElementsMatch(t, []apitest.Object{
		apitest.Merge(common, apitest.Object{
			"platform": 1.0, "tokens": []any{"iphone"}, "topic": "com.soako.app", "sound": "default",
			"expiration": float64(apitest.StartTime.Add(10 * time.Minute).Unix()),
			"data":       apitest.Object{"body": apitest.Object{"notificationId": id, "type": "driver_arrived"}},
		}),
		apitest.Merge(common, apitest.Object{
			"platform": 2.0, "tokens": []any{"pixel"}, "android": apitest.Object{"ttl": "600s"},
			"data": apitest.Object{"body": `{"notificationId":"` + id + `","type":"driver_arrived"}`, "channelId": "updates"},
		}),
	}, actual)
}

// Scenario 16.
func TestRelay_GetsNoAlertForAUserWhoLeftThePhone(t *testing.T) {
	t.Parallel()
	for name, leavePhone := range map[string]func(*apitest.Server, *apitest.Client){
		"signed out": func(_ *apitest.Server, customer *apitest.Client) {
			customer.Post("/auth/sign-out", nil).RequireSuccess()
		},
		"replaced by another user without a sign-out request": func(server *apitest.Server, _ *apitest.Client) {
			registerDevice(server.SignUpCustomer(), "shared phone", "android")
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			relay := &fakeRelay{}
			server := startServerWithRelay(t, relay)
			server.InsertPrices()
			job := server.CreateJob(openapi.BookingStatusEnRoute)
			registerDevice(job.Customer, "shared phone", "android")
			server.RunDueJobs()
			require.Len(t, relay.takeEntries(), 1)

			leavePhone(server, job.Customer)
			job.Driver.AdvanceBooking(job.ID, openapi.BookingStatusArrived)
			server.RunDueJobs()

			require.Empty(t, relay.takeEntries())
		})
	}
}

func TestRegisterDeviceToken_ReplacesTheSessionsPreviousToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := registerDevice(server.SignUpCustomer(), "old", "android")

	registerDevice(customer, "new", "android")

	require.Equal(t, []string{"new"}, apitest.QueryValue[[]string](server, `SELECT token FROM device_tokens`))
}

func TestRelay_FailuresAreRetriedUnlessTheTokenIsInvalid(t *testing.T) {
	t.Parallel()
	relay := &fakeRelay{errorByToken: map[string]string{"uninstalled": "Unregistered", "busy": "TooManyRequests"}}
	server := startServerWithRelay(t, relay)
	pushArrival(t, server, registerDevice(server.SignUpCustomer(), "uninstalled", "ios"))
	pushArrival(t, server, registerDevice(server.SignUpCustomer(), "busy", "ios"))
	relay.takeEntries()

	server.AdvanceClock(5 * time.Second)

	require.Len(t, relay.takeEntries(), 1)
	require.Equal(t, []string{"busy"}, apitest.QueryValue[[]string](server, `SELECT token FROM device_tokens`))
	require.NotContains(t, server.Log.String(), "busy")
}

func TestRelay_DoesNotRepeatAnAlertThatOneDeviceReceived(t *testing.T) {
	t.Parallel()
	server := startServerWithRelay(t, &fakeRelay{errorByToken: map[string]string{"busy": "TooManyRequests"}})
	customer := registerDevice(server.SignUpCustomer(), "working", "ios")
	registerDevice(server.NewSessionClient(server.SignIn(customer.User.Email, apitest.Password)), "busy", "ios")

	pushArrival(t, server, customer)

	require.Zero(t, countQueuedPushes(server))
}

func TestRelay_ThatHangsHoldsNoTransactionAndLosesNoAlert(t *testing.T) {
	t.Parallel()
	requestStarted, testEnded := make(chan struct{}), t.Context().Done()
	server := startServerWithRelay(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		close(requestStarted)
		<-testEnded
	}))
	notifyUser(t, server, registerDevice(server.SignUpCustomer(), "iphone", "ios"), openapi.NotificationTypeDriverArrived)
	ctx, cancel := context.WithCancel(t.Context())
	var sender sync.WaitGroup
	sender.Go(func() { assert.ErrorIs(t, server.App.Services.Notifications.SendDuePushes(ctx), context.Canceled) })

	<-requestStarted
	openTransactionCount := apitest.QueryValue[int](server,
		`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'`)
	cancel()
	sender.Wait()

	require.Zero(t, openTransactionCount)
	require.Equal(t, 1, countQueuedPushes(server))
}
