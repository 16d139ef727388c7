package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) ListPrices(c context.Context, _ openapi.ListPricesRequestObject) (openapi.ListPricesResponseObject, error) {
	ctx, _ := unwrapContext(c)
	page, err := h.Pricing.ListPrices(ctx)
	return openapi.ListPrices200JSONResponse(page), err
}

func (h *Handlers) CreateQuote(c context.Context, request openapi.CreateQuoteRequestObject) (openapi.CreateQuoteResponseObject, error) {
	ctx, caller := unwrapContext(c)
	quote, err := h.Checkout.CreateQuote(ctx, caller.UserID, *request.Body)
	return openapi.CreateQuote200JSONResponse(quote), err
}

func (h *Handlers) SearchDrivers(c context.Context, request openapi.SearchDriversRequestObject) (openapi.SearchDriversResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Checkout.SearchDrivers(ctx, caller.UserID, *request.Body)
	return openapi.SearchDrivers200JSONResponse(page), err
}

func (h *Handlers) CreateCheckout(c context.Context, request openapi.CreateCheckoutRequestObject) (openapi.CreateCheckoutResponseObject, error) {
	ctx, caller := unwrapContext(c)
	result, err := h.Checkout.CreateCheckout(ctx, caller.UserID, request.Params.IdempotencyKey, *request.Body)
	return openapi.CreateCheckout201JSONResponse(result), err
}
