package accounts

import (
	"net/mail"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"soako/internal/apperror"
	"soako/internal/openapi"
	"soako/internal/usertext"
)

const (
	minPasswordLength = 8
	// bcrypt ignores the bytes after these when it compares.
	maxPasswordBytes = 72
)

func normalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(usertext.RemoveInvisible(input)))
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	// ParseAddress also accepts a display name, a domain without a dot and spaces outside ASCII.
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || strings.ContainsFunc(email, unicode.IsSpace) {
		return "", apperror.New(openapi.ErrorCodeEmailInvalid, "email is not an e-mail address").WithField("email")
	}
	return email, nil
}

// validatePassword checks the length of a new password. field names the request field in the error.
func validatePassword(field, password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return apperror.New(openapi.ErrorCodePasswordTooShort,
			"%s has fewer than %d characters", field, minPasswordLength).WithField(field)
	}
	if len(password) > maxPasswordBytes {
		return apperror.New(openapi.ErrorCodePasswordTooLong,
			"%s has more than %d bytes", field, maxPasswordBytes).WithField(field)
	}
	return nil
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.PasswordHashCost)
	return string(hash), err
}

func (u User) hasPassword(password string) bool {
	return len(password) <= maxPasswordBytes &&
		bcrypt.CompareHashAndPassword([]byte(u.PasswordHash), []byte(password)) == nil
}
