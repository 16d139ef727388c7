package notifications

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"slices"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/openapi"
)

const (
	relayPlatformIOS      = 1
	relayPlatformAndroid  = 2
	maxRelayResponseBytes = 1 << 20
	// androidChannelID is the app's channel. Without it, expo-notifications adds a channel of its own in the foreground.
	androidChannelID = "updates"
)

// invalidTokenPattern matches the errors with which APNs and FCM refuse a token for good.
var invalidTokenPattern = regexp.MustCompile(
	`(?i)unregistered|not.?registered|ExpiredToken|BadDeviceToken|entity was not found|not a valid FCM registration token`)

// RelayClient is the PushSender for a gorush server at URL. IOSTopic is the app's bundle identifier.
type RelayClient struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	URL      string
	IOSTopic string
}

type relayEntry struct {
	ID       string         `json:"notif_id"`
	Platform int            `json:"platform"`
	Tokens   []string       `json:"tokens"`
	Title    string         `json:"title"`
	Message  string         `json:"message"`
	Topic    string         `json:"topic,omitempty"`
	Sound    string         `json:"sound,omitempty"`
	Priority string         `json:"priority"`
	Data     map[string]any `json:"data"`
	// Expiration is the Unix time until which APNs keeps trying a phone that is off. Android.TTL does that for FCM.
	Expiration int64              `json:"expiration,omitempty"`
	Android    relayAndroidConfig `json:"android,omitzero"`
}

type relayAndroidConfig struct {
	TTL string `json:"ttl"`
}

type relayResponse struct {
	Counts int        `json:"counts"`
	Logs   []relayLog `json:"logs"`
}

type relayLog struct {
	ID    string `json:"notif_id"`
	Type  string `json:"type"`
	Error string `json:"error"`
}

// Send pushes to the devices on which the user is signed in now, and deletes the tokens that have become invalid.
// It succeeds once any device has the alert, because a retry would repeat it there.
func (c *RelayClient) Send(ctx context.Context, userID uuid.UUID, title, body string, data map[string]string) error {
	db := c.DB.WithContext(ctx)
	var devices []deviceToken
	err := db.Joins("JOIN sessions ON sessions.id = session_id").Find(&devices, "sessions.user_id = ?", userID).Error
	if err != nil || len(devices) == 0 {
		return err
	}

	// gorush masks tokens in its response, so each token has its own entry, named by its session.
	entries := make([]relayEntry, len(devices))
	for index, device := range devices {
		entries[index] = c.buildEntry(device, title, body, data)
	}
	response, err := c.postEntries(ctx, entries)
	if err != nil {
		return err
	}

	failures := slices.DeleteFunc(response.Logs, func(log relayLog) bool { return log.Type != "failed-push" })
	var invalidTokens []string
	for _, device := range devices {
		if slices.ContainsFunc(failures, func(log relayLog) bool {
			return log.ID == device.SessionID.String() && invalidTokenPattern.MatchString(log.Error)
		}) {
			invalidTokens = append(invalidTokens, device.Token)
		}
	}
	if len(invalidTokens) > 0 {
		if err := db.Delete(&deviceToken{}, "token IN ?", invalidTokens).Error; err != nil {
			return err
		}
	}
	if response.Counts > len(failures) || len(invalidTokens) == len(devices) {
		return nil
	}
	// The relay's error texts are left out, because a provider's can hold the token.
	return fmt.Errorf("the relay queued %d of %d entries, and %d failed", response.Counts, len(entries), len(failures))
}

// buildEntry puts data under the key body, where expo-notifications reads it. FCM takes only strings there.
func (c *RelayClient) buildEntry(device deviceToken, title, body string, data map[string]string) relayEntry {
	entry := relayEntry{
		ID: device.SessionID.String(), Tokens: []string{device.Token}, Title: title, Message: body, Priority: "high",
	}
	lifetime := getLifetime(openapi.NotificationType(data["type"]))
	if device.Platform == openapi.DevicePlatformIos {
		entry.Expiration = c.Clock.Now().Add(lifetime).Unix()
		entry.Platform, entry.Topic, entry.Sound = relayPlatformIOS, c.IOSTopic, "default"
		entry.Data = map[string]any{"body": data}
		return entry
	}
	entry.Android.TTL = fmt.Sprintf("%.0fs", lifetime.Seconds())
	encodedData, _ := json.Marshal(data) // A map of strings always encodes.
	entry.Platform, entry.Data = relayPlatformAndroid, map[string]any{"body": string(encodedData), "channelId": androidChannelID}
	return entry
}

func (c *RelayClient) postEntries(ctx context.Context, entries []relayEntry) (relayResponse, error) {
	var result relayResponse
	endpoint, err := url.JoinPath(c.URL, "api/push")
	if err != nil {
		return result, errors.New("PUSH_RELAY_URL is not a URL")
	}
	payload, err := json.Marshal(map[string]any{"notifications": entries})
	if err != nil {
		return result, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(payload))
	if err != nil {
		return result, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return result, fmt.Errorf("the relay answered with status %d", response.StatusCode)
	}
	err = json.NewDecoder(io.LimitReader(response.Body, maxRelayResponseBytes)).Decode(&result)
	return result, err
}
