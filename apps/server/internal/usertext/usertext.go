// Package usertext trims the free text that users type.
package usertext

import (
	"strings"

	"soako/internal/apperror"
)

// TrimRequired trims value and refuses it when nothing is left. field names the request field in the error.
func TrimRequired(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", apperror.NewInvalidField(field, "must not be blank")
	}
	return trimmed, nil
}

// TrimOptional trims value and returns nil when it is absent or blank.
func TrimOptional(value *string) *string {
	if value == nil {
		return nil
	}
	if trimmed := strings.TrimSpace(*value); trimmed != "" {
		return &trimmed
	}
	return nil
}
