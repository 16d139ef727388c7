// Package usertext cleans the text that users type or paste.
package usertext

import (
	"regexp"
	"strings"

	"soako/internal/apperror"
)

var (
	invisibleCharacters = regexp.MustCompile(`\p{Cf}`)
	separators          = regexp.MustCompile(`[^\pL\pN]`)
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

// RemoveInvisible removes the direction marks and zero-width characters that copied text carries. Use it only on
// identifiers: in free text, they also join emoji.
func RemoveInvisible(value string) string {
	return invisibleCharacters.ReplaceAllString(value, "")
}

// RemoveSpaces returns an identifier without spaces and invisible characters.
func RemoveSpaces(value string) string {
	return strings.Join(strings.Fields(RemoveInvisible(value)), "")
}

// RemoveSeparators keeps only the letters and digits of a code.
func RemoveSeparators(value string) string {
	return separators.ReplaceAllString(value, "")
}
