package httpapi

import (
	"context"

	"soako/internal/openapi"
)

func (h *Handlers) ListProblemReports(
	c context.Context, request openapi.ListProblemReportsRequestObject,
) (openapi.ListProblemReportsResponseObject, error) {
	ctx, caller := unwrapContext(c)
	page, err := h.ProblemReports.ListReports(ctx, caller.UserID, request.ID)
	return openapi.ListProblemReports200JSONResponse(page), err
}

func (h *Handlers) CreateProblemReport(
	c context.Context, request openapi.CreateProblemReportRequestObject,
) (openapi.CreateProblemReportResponseObject, error) {
	ctx, caller := unwrapContext(c)
	report, err := h.ProblemReports.CreateReport(ctx, caller.UserID, request.ID, *request.Body)
	return openapi.CreateProblemReport201JSONResponse(report), err
}
