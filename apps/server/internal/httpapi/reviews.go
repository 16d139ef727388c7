package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) CreateReview(
	c context.Context, request openapi.CreateReviewRequestObject,
) (openapi.CreateReviewResponseObject, error) {
	ctx, caller := unwrapContext(c)
	review, err := h.Reviews.CreateReview(ctx, caller.UserID, request.ID, *request.Body)
	return openapi.CreateReview201JSONResponse(review), err
}

func (h *Handlers) UpdateReview(
	c context.Context, request openapi.UpdateReviewRequestObject,
) (openapi.UpdateReviewResponseObject, error) {
	ctx, caller := unwrapContext(c)
	review, err := h.Reviews.UpdateReview(ctx, caller.UserID, request.ID, *request.Body)
	return openapi.UpdateReview200JSONResponse(review), err
}
