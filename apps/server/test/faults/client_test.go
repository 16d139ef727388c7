//go:build faults

package faults

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"slices"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/bench/harness"
	"soako/internal/geo"
	"soako/internal/openapi"
	"soako/test/apitest"
)

type object = apitest.Object

// httpClient has the app's request timeout.
var httpClient = &http.Client{Timeout: 20 * time.Second}

// client is one user's phone. Its methods may run on any goroutine, so they fail the test without stopping it.
type client struct {
	d        *deployment
	user     openapi.User
	token    string
	location geo.Point
	// pinnedReplica, if set, gets the client's traffic in place of the load balancer's choice.
	pinnedReplica atomic.Pointer[harness.Process]
	retryCount    atomic.Int64

	socket        atomic.Pointer[socket]
	lastCloseCode atomic.Int64
	// view is what events and catch-up have told the client.
	view       factSet
	paymentIDs factSet
}

func (d *deployment) signUpCustomer(location geo.Point) *client {
	c := &client{d: d, location: location}
	session, ok := callAPI[openapi.Session](c, http.MethodPost, "/auth/sign-up", apitest.BuildSignUpRequest())
	require.True(d.t, ok)
	c.user, c.token = session.User, session.Token
	callAPI[any](c, http.MethodPut, "/me/device-token", object{"platform": "ios", "token": uuid.NewString()})
	d.clients = append(d.clients, c)
	d.workers.Go(c.maintainSocket)
	return c
}

func (d *deployment) createDriver(location geo.Point) *client {
	driver := d.signUpCustomer(location)
	d.executeSQL(`UPDATE users SET role = 'driver' WHERE id = ?`, driver.user.ID)
	d.executeSQL(`INSERT INTO drivers (user_id, verified, online, vehicle, services, lat, lng, location_at)
		VALUES (?, true, true, 'Tricycle', '{rubbish}', ?, ?, now())`, driver.user.ID, location.Lat, location.Lng)
	return driver
}

func (c *client) selectReplica() *harness.Process {
	if replica := c.pinnedReplica.Load(); replica != nil {
		return replica
	}
	return c.d.selectReplica()
}

// callAPI repeats a request with one idempotency key until it gets a definite answer, and reports whether that is
// a success. A refusal outside allowedCodes fails the test.
func callAPI[T any](c *client, method, path string, body any, allowedCodes ...openapi.ErrorCode) (result T, ok bool) {
	t, idempotencyKey := c.d.t, uuid.NewString()
	isAnswered := pollUntil(func() bool {
		status, responseBody, err := c.sendRequest(method, path, body, idempotencyKey)
		switch {
		case t.Context().Err() != nil:
			return true
		case err != nil:
			assert.False(t, os.IsTimeout(err), "%s %s: %v", method, path, err)
		case status < http.StatusMultipleChoices:
			ok = status == http.StatusNoContent || assert.NoError(t, json.Unmarshal(responseBody, &result))
			return true
		default:
			var response openapi.ErrorResponse
			assert.NoError(t, json.Unmarshal(responseBody, &response))
			if c.isDefinite(method+" "+path, response.Error, allowedCodes...) {
				return true
			}
		}
		c.retryCount.Add(1)
		return false
	})
	assert.True(t, isAnswered, "%s %s had no definite answer within %s", method, path, waitTimeout)
	return result, ok
}

// isDefinite reports whether the app would stop repeating the request after refusal.
func (c *client) isDefinite(request string, refusal openapi.ErrorBody, allowedCodes ...openapi.ErrorCode) bool {
	if refusal.Code == openapi.ErrorCodeServiceUnavailable {
		c.d.unavailableCount.Add(1)
		return false
	}
	if !slices.Contains(allowedCodes, refusal.Code) {
		c.d.t.Errorf("%s: unexpected error %s: %s", request, refusal.Code, refusal.Message)
	}
	return refusal.Code != openapi.ErrorCodeInternal
}

func (c *client) sendRequest(method, path string, body any, idempotencyKey string) (status int, responseBody []byte, err error) {
	var payload []byte
	if body != nil {
		if payload, err = json.Marshal(body); err != nil {
			return 0, nil, err
		}
	}
	url := "http://" + c.selectReplica().Address + path
	request, err := http.NewRequestWithContext(c.d.t.Context(), method, url, bytes.NewReader(payload))
	if err != nil {
		return 0, nil, err
	}
	request.Header = http.Header{
		"Authorization": {"Bearer " + c.token}, "Content-Type": {"application/json"}, "Idempotency-Key": {idempotencyKey},
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

// listItems reads every page of a list. path holds a query, and cursorName is the parameter that takes nextCursor.
func listItems[T any](c *client, path, cursorName string) (items []T) {
	for cursorQuery := ""; ; {
		page, _ := callAPI[struct {
			Items      []T
			NextCursor *string
		}](c, http.MethodGet, path+cursorQuery, nil)
		items = append(items, page.Items...)
		if page.NextCursor == nil {
			return items
		}
		cursorQuery = "&" + cursorName + "=" + *page.NextCursor
	}
}
