package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) ListBookings(
	c context.Context, request openapi.ListBookingsRequestObject,
) (openapi.ListBookingsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Bookings.ListBookings(ctx, caller.UserID, request.Params)
	return openapi.ListBookings200JSONResponse(page), err
}

func (h *Handlers) GetBooking(c context.Context, request openapi.GetBookingRequestObject) (openapi.GetBookingResponseObject, error) {
	ctx, caller := unwrapContext(c)
	booking, err := h.Bookings.GetBooking(ctx, caller.UserID, request.ID)
	return openapi.GetBooking200JSONResponse(booking), err
}

func (h *Handlers) CancelBooking(
	c context.Context, request openapi.CancelBookingRequestObject,
) (openapi.CancelBookingResponseObject, error) {
	ctx, caller := unwrapContext(c)
	booking, err := h.Bookings.CancelBooking(ctx, caller.UserID, request.ID)
	return openapi.CancelBooking200JSONResponse(booking), err
}

func (h *Handlers) AdvanceBooking(
	c context.Context, request openapi.AdvanceBookingRequestObject,
) (openapi.AdvanceBookingResponseObject, error) {
	ctx, caller := unwrapContext(c)
	booking, err := h.Bookings.AdvanceBooking(ctx, caller.UserID, request.ID, *request.Body)
	return openapi.AdvanceBooking200JSONResponse(booking), err
}

func (h *Handlers) DeclineBooking(
	c context.Context, request openapi.DeclineBookingRequestObject,
) (openapi.DeclineBookingResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.DeclineBooking204Response{}, h.Bookings.DeclineBooking(ctx, caller.UserID, request.ID)
}

func (h *Handlers) AbandonBooking(
	c context.Context, request openapi.AbandonBookingRequestObject,
) (openapi.AbandonBookingResponseObject, error) {
	ctx, caller := unwrapContext(c)
	booking, err := h.Bookings.AbandonBooking(ctx, caller.UserID, request.ID, request.Body.Reason)
	return openapi.AbandonBooking200JSONResponse(booking), err
}

func (h *Handlers) GetEarnings(c context.Context, _ openapi.GetEarningsRequestObject) (openapi.GetEarningsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	earnings, err := h.Bookings.GetEarnings(ctx, caller.UserID)
	return openapi.GetEarnings200JSONResponse(earnings), err
}
