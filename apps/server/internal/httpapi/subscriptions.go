package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) ListSubscriptions(c context.Context, _ openapi.ListSubscriptionsRequestObject) (openapi.ListSubscriptionsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Subscriptions.ListSubscriptions(ctx, caller.UserID)
	return openapi.ListSubscriptions200JSONResponse(page), err
}

func (h *Handlers) CreateSubscription(c context.Context, request openapi.CreateSubscriptionRequestObject) (openapi.CreateSubscriptionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	subscription, err := h.Subscriptions.CreateSubscription(ctx, caller.UserID, *request.Body)
	return openapi.CreateSubscription201JSONResponse(subscription), err
}

func (h *Handlers) UpdateSubscription(c context.Context, request openapi.UpdateSubscriptionRequestObject) (openapi.UpdateSubscriptionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	subscription, err := h.Subscriptions.UpdateSubscription(ctx, caller.UserID, request.ID, *request.Body)
	return openapi.UpdateSubscription200JSONResponse(subscription), err
}

func (h *Handlers) PauseSubscription(c context.Context, request openapi.PauseSubscriptionRequestObject) (openapi.PauseSubscriptionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	subscription, err := h.Subscriptions.PauseSubscription(ctx, caller.UserID, request.ID)
	return openapi.PauseSubscription200JSONResponse(subscription), err
}

func (h *Handlers) ResumeSubscription(c context.Context, request openapi.ResumeSubscriptionRequestObject) (openapi.ResumeSubscriptionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	subscription, err := h.Subscriptions.ResumeSubscription(ctx, caller.UserID, request.ID)
	return openapi.ResumeSubscription200JSONResponse(subscription), err
}

func (h *Handlers) CancelSubscription(c context.Context, request openapi.CancelSubscriptionRequestObject) (openapi.CancelSubscriptionResponseObject, error) {
	ctx, caller := unwrapContext(c)
	subscription, err := h.Subscriptions.CancelSubscription(ctx, caller.UserID, request.ID)
	return openapi.CancelSubscription200JSONResponse(subscription), err
}

func (h *Handlers) SkipSubscriptionPickup(c context.Context, request openapi.SkipSubscriptionPickupRequestObject) (openapi.SkipSubscriptionPickupResponseObject, error) {
	ctx, caller := unwrapContext(c)
	subscription, err := h.Subscriptions.SkipPickup(ctx, caller.UserID, request.ID, request.Body.NextRunAt)
	return openapi.SkipSubscriptionPickup200JSONResponse(subscription), err
}
