package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
)

// statusByCode lists the exceptions. Any other code is a broken business rule, which is a 422.
var statusByCode = map[openapi.ErrorCode]int{
	openapi.ErrorCodeInvalidRequest:          http.StatusBadRequest,
	openapi.ErrorCodeUnauthenticated:         http.StatusUnauthorized,
	openapi.ErrorCodeCredentialsInvalid:      http.StatusUnauthorized,
	openapi.ErrorCodeDriverRequired:          http.StatusForbidden,
	openapi.ErrorCodeDriverNotVerified:       http.StatusForbidden,
	openapi.ErrorCodeNotFound:                http.StatusNotFound,
	openapi.ErrorCodeEmailTaken:              http.StatusConflict,
	openapi.ErrorCodeDeletionBlocked:         http.StatusConflict,
	openapi.ErrorCodePlaceInUse:              http.StatusConflict,
	openapi.ErrorCodePriceChanged:            http.StatusConflict,
	openapi.ErrorCodeIdempotencyKeyReused:    http.StatusConflict,
	openapi.ErrorCodeStatusTransitionInvalid: http.StatusConflict,
	openapi.ErrorCodeCancellationNotAllowed:  http.StatusConflict,
	openapi.ErrorCodeReviewExists:            http.StatusConflict,
	openapi.ErrorCodeRequestTooLarge:         http.StatusRequestEntityTooLarge,
	openapi.ErrorCodePhotoTooLarge:           http.StatusRequestEntityTooLarge,
	openapi.ErrorCodeRateLimited:             http.StatusTooManyRequests,
	openapi.ErrorCodeSocketLimitReached:      http.StatusTooManyRequests,
	openapi.ErrorCodeInternal:                http.StatusInternalServerError,
	openapi.ErrorCodeServiceUnavailable:      http.StatusServiceUnavailable,
}

// abortWithError writes the one error format. The cause of a 5xx goes to the request log, not to the client.
func abortWithError(c *gin.Context, err error) {
	body := describeError(err)
	status, ok := statusByCode[body.Code]
	if !ok {
		status = http.StatusUnprocessableEntity
	}
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		_ = c.Error(err)
	}
	if body.Details != nil && body.Details.RetryAfterSeconds != nil {
		c.Header("Retry-After", strconv.Itoa(*body.Details.RetryAfterSeconds))
	}
	c.AbortWithStatusJSON(status, openapi.ErrorResponse{Error: body})
}

// describeError returns what a client may know about err.
func describeError(err error) openapi.ErrorBody {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return openapi.ErrorBody{Code: appError.Code, Message: appError.Message, Details: appError.Details}
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return describeError(apperror.New(openapi.ErrorCodeRequestTooLarge, "the body exceeds %d bytes", tooLarge.Limit))
	}
	if isUnstorableText(err) {
		return openapi.ErrorBody{Code: openapi.ErrorCodeInvalidRequest, Message: "text holds a NUL byte or invalid UTF-8"}
	}
	if database.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return openapi.ErrorBody{Code: openapi.ErrorCodeServiceUnavailable, Message: "a dependency did not answer"}
	}
	return openapi.ErrorBody{Code: openapi.ErrorCodeInternal, Message: "the server failed; its log has the cause"}
}

func isUnstorableText(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (postgresError.Code == pgerrcode.CharacterNotInRepertoire ||
		postgresError.Code == pgerrcode.UntranslatableCharacter)
}
