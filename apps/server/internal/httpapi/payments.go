package httpapi

import (
	"context"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"soako/internal/openapi"
)

func (h *Handlers) GetPayment(c context.Context, request openapi.GetPaymentRequestObject) (openapi.GetPaymentResponseObject, error) {
	ctx, caller := unwrapContext(c)
	payment, err := h.Payments.GetPayment(ctx, caller.UserID, request.ID)
	return openapi.GetPayment200JSONResponse(payment), err
}

func (h *Handlers) SubmitPaymentOtp(c context.Context, request openapi.SubmitPaymentOtpRequestObject) (openapi.SubmitPaymentOtpResponseObject, error) {
	ctx, caller := unwrapContext(c)
	payment, err := h.Checkout.SubmitOTP(ctx, caller.UserID, request.ID, request.Body.Otp)
	return openapi.SubmitPaymentOtp200JSONResponse(payment), err
}

func (h *Handlers) CancelPayment(c context.Context, request openapi.CancelPaymentRequestObject) (openapi.CancelPaymentResponseObject, error) {
	ctx, caller := unwrapContext(c)
	payment, err := h.Checkout.CancelPayment(ctx, caller.UserID, request.ID)
	return openapi.CancelPayment200JSONResponse(payment), err
}

func (h *Handlers) ListCards(c context.Context, _ openapi.ListCardsRequestObject) (openapi.ListCardsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Payments.ListCards(ctx, caller.UserID)
	return openapi.ListCards200JSONResponse(page), err
}

func (h *Handlers) DeleteCard(c context.Context, request openapi.DeleteCardRequestObject) (openapi.DeleteCardResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.DeleteCard204Response{}, h.Payments.DeleteCard(ctx, caller.UserID, request.ID)
}

func (h *Handlers) SetDefaultCard(c context.Context, request openapi.SetDefaultCardRequestObject) (openapi.SetDefaultCardResponseObject, error) {
	ctx, caller := unwrapContext(c)
	return openapi.SetDefaultCard204Response{}, h.Payments.SetDefaultCard(ctx, caller.UserID, request.ID)
}

// receivePaymentWebhook is a plain route, because the signature covers the raw body.
func (h *Handlers) receivePaymentWebhook(c *gin.Context) {
	body, err := io.ReadAll(c.Request.Body)
	if err == nil {
		err = h.Checkout.ReceiveWebhook(c.Request.Context(), body, c.GetHeader("X-Signature"))
	}
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}
