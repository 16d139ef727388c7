//go:build faults

package faults

import (
	"encoding/json"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"soako/dev/fakegateway"
)

const gatewayKey = "a gateway key that only tests use"

// providers are the stand-ins for the gateway, the push relay and the mail server, reached over the network.
type providers struct {
	// variables are the settings that point a replica at the stand-ins.
	variables []string

	gateway               *fakegateway.Gateway
	gatewayDelay          responseDelay
	relayDelay            responseDelay
	pushedNotificationIDs factSet
	mailTimeoutCount      atomic.Int64
}

func startProviders(t *testing.T) *providers {
	p := &providers{gateway: fakegateway.New(clockwork.NewRealClock())}
	gatewayServer := httptest.NewServer(p.gatewayDelay.wrapHandler(p.gateway.NewHTTPHandler(gatewayKey)))
	t.Cleanup(gatewayServer.Close)
	relayServer := httptest.NewServer(p.relayDelay.wrapHandler(p.newRelayHandler(t)))
	t.Cleanup(relayServer.Close)
	mailListener := listenOnLoopback(t)
	t.Cleanup(func() { assert.NoError(t, mailListener.Close()) })
	go p.acceptMailWithoutGreeting(mailListener)

	mailHost, mailPort, _ := net.SplitHostPort(mailListener.Addr().String())
	p.variables = slices.Clip([]string{
		"PAYMENT_GATEWAY_URL=" + gatewayServer.URL, "PAYMENT_GATEWAY_KEY=" + gatewayKey, "PUSH_RELAY_URL=" + relayServer.URL,
		"SMTP_HOST=" + mailHost, "SMTP_PORT=" + mailPort, "SMTP_FROM=no-reply@soako.example",
	})
	return p
}

// newRelayHandler delivers nothing while the relay hangs, so only a retry can deliver those alerts.
func (p *providers) newRelayHandler(t *testing.T) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		var body struct {
			Notifications []struct {
				Data struct {
					Body struct{ NotificationID string }
				}
			}
		}
		if json.NewDecoder(request.Body).Decode(&body) != nil || p.relayDelay.release.Load() != nil {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		for _, entry := range body.Notifications {
			p.pushedNotificationIDs.add(entry.Data.Body.NotificationID)
		}
		assert.NoError(t, json.NewEncoder(writer).Encode(map[string]int{"counts": len(body.Notifications)}))
	}
}

func (p *providers) acceptMailWithoutGreeting(listener net.Listener) {
	for {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		go func() {
			defer connection.Close()
			_, _ = io.Copy(io.Discard, connection) // It returns when the replica disconnects.
			p.mailTimeoutCount.Add(1)
		}()
	}
}

// responseDelay makes a provider hang after it has handled a request, so the caller cannot know the outcome.
type responseDelay struct {
	release atomic.Pointer[chan struct{}]
	// abortedCount counts the callers that disconnected while they waited.
	abortedCount atomic.Int64
}

func (r *responseDelay) holdResponses() (releaseResponses func()) {
	release := make(chan struct{})
	r.release.Store(&release)
	return func() {
		r.release.Store(nil)
		close(release)
	}
}

// wrapHandler relies on net/http buffering a small response until the handler returns.
func (r *responseDelay) wrapHandler(handler http.Handler) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		release := r.release.Load()
		handler.ServeHTTP(writer, request)
		if release == nil {
			return
		}
		_, _ = io.Copy(io.Discard, request.Body) // net/http notices a disconnection only after the end of the body.
		select {
		case <-*release:
		case <-request.Context().Done():
			r.abortedCount.Add(1)
		}
	}
}
