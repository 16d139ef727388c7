package httpapi

import (
	"context"

	"soako/internal/database"
	"soako/internal/openapi"
)

func (h *Handlers) GetWallet(c context.Context, _ openapi.GetWalletRequestObject) (openapi.GetWalletResponseObject, error) {
	ctx, caller := unwrapContext(c)
	wallet, err := h.Wallet.GetWallet(ctx, caller.UserID)
	return openapi.GetWallet200JSONResponse(wallet), err
}

func (h *Handlers) ListWalletTransactions(c context.Context, request openapi.ListWalletTransactionsRequestObject) (openapi.ListWalletTransactionsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.Wallet.ListTransactions(ctx, caller.UserID, database.PageRequest(request.Params))
	return openapi.ListWalletTransactions200JSONResponse(page), err
}

func (h *Handlers) CreateTopUp(c context.Context, request openapi.CreateTopUpRequestObject) (openapi.CreateTopUpResponseObject, error) {
	ctx, caller := unwrapContext(c)
	result, err := h.Checkout.CreateTopUp(ctx, caller.UserID, request.Params.IdempotencyKey, *request.Body)
	return openapi.CreateTopUp201JSONResponse(result), err
}
