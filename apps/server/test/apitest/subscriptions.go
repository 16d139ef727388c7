package apitest

import (
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/internal/subscriptions"
)

// FakeSubscriptionScheduler is the real scheduler without its periodic trigger: it generates when a test asks.
type FakeSubscriptionScheduler struct {
	subscriptions.SubscriptionScheduler

	server *Server
}

// GetSubscriptionScheduler returns the fake over this replica's service.
func (s *Server) GetSubscriptionScheduler() FakeSubscriptionScheduler {
	return FakeSubscriptionScheduler{s.App.Services.Subscriptions, s}
}

// RunGeneration runs the generation at the fake clock's time.
func (f FakeSubscriptionScheduler) RunGeneration() {
	f.server.t.Helper()
	require.NoError(f.server.t, f.RunDueSubscriptions(f.server.t.Context(), f.server.Clock.Now()))
}

// GenerateNextPickup moves the clock to 24 hours before the subscription's next pickup and runs the generation.
func (f FakeSubscriptionScheduler) GenerateNextPickup(subscription openapi.Subscription) {
	f.server.t.Helper()
	f.server.Clock.Advance(f.server.Clock.Until(subscription.NextRunAt) - subscriptions.GenerationLead)
	f.RunGeneration()
}

// BuildSubscriptionInput returns a small weekly pickup on Thursdays at a new place.
func (c *Client) BuildSubscriptionInput(overrides ...Object) Object {
	c.server.t.Helper()
	return Merge(Object{"placeId": c.SavePlace().ID, "size": "small", "weekday": 4, "frequency": "weekly"}, overrides...)
}

// CreateSubscription creates BuildSubscriptionInput(overrides...).
func (c *Client) CreateSubscription(overrides ...Object) openapi.Subscription {
	c.server.t.Helper()
	return Decode[openapi.Subscription](c.Post("/subscriptions", c.BuildSubscriptionInput(overrides...)))
}

// ChangeSubscription posts an action such as "pause" and returns the result.
func (c *Client) ChangeSubscription(subscription openapi.Subscription, action string, body any) openapi.Subscription {
	c.server.t.Helper()
	return Decode[openapi.Subscription](c.Post("/subscriptions/"+subscription.ID.String()+"/"+action, body))
}

// ListSubscriptions returns the active and paused subscriptions.
func (c *Client) ListSubscriptions() []openapi.Subscription {
	c.server.t.Helper()
	return Decode[openapi.SubscriptionPage](c.Get("/subscriptions")).Items
}
