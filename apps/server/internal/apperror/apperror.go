// Package apperror defines the errors that clients may see. Any other error is reported as internal.
package apperror

import (
	"errors"
	"fmt"

	"soako/internal/openapi"
)

// Error is a refusal with a code from the OpenAPI document and a message in technical English.
type Error struct {
	Code    openapi.ErrorCode
	Message string
	Details *openapi.ErrorDetails
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// New returns an Error with a formatted message.
func New(code openapi.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewNotFound reports a resource that does not exist or belongs to another user.
func NewNotFound(resource string, id any) *Error {
	return New(openapi.ErrorCodeNotFound, "%s %v was not found", resource, id)
}

// NewInvalidField reports a request field whose problem has no code of its own.
func NewInvalidField(field, problem string) *Error {
	return New(openapi.ErrorCodeInvalidRequest, "%s %s", field, problem).WithField(field)
}

// WithField names the request field that was refused.
func (e *Error) WithField(field string) *Error {
	return e.WithDetails(openapi.ErrorDetails{Field: &field})
}

// WithDetails attaches values that a client can act on.
func (e *Error) WithDetails(details openapi.ErrorDetails) *Error {
	e.Details = &details
	return e
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code openapi.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
