// Package phone normalises Ghanaian phone numbers.
package phone

import (
	"regexp"

	"github.com/nyaruka/phonenumbers"

	"soako/internal/apperror"
	"soako/internal/openapi"
	"soako/internal/usertext"
)

const region = "GH"

// mobileNumberPattern takes each network's whole prefix. The library knows only some blocks of 025 and 059, and
// would refuse a number from a block that was issued after its release.
var mobileNumberPattern = regexp.MustCompile(`^\+233(2[03-9]|5[03-79])\d{7}$`)

// Normalize returns a mobile or landline number in E.164 form. field names the request field in the error.
func Normalize(field, input string) (string, error) {
	if number, err := phonenumbers.Parse(usertext.RemoveSpaces(input), region); err == nil {
		formatted := phonenumbers.Format(number, phonenumbers.E164)
		isLandline := phonenumbers.IsValidNumberForRegion(number, region) && phonenumbers.GetNumberType(number) == phonenumbers.FIXED_LINE
		if isLandline || mobileNumberPattern.MatchString(formatted) {
			return formatted, nil
		}
	}
	return "", apperror.New(openapi.ErrorCodePhoneInvalid, "%s is not a Ghanaian phone number", field).WithField(field)
}

// NormalizeMobile is Normalize for a number that must not be a landline.
func NormalizeMobile(field, input string) (string, error) {
	number, err := Normalize(field, input)
	if err == nil && !mobileNumberPattern.MatchString(number) {
		return "", apperror.New(openapi.ErrorCodePhoneInvalid, "%s is a landline, not a mobile number", field).WithField(field)
	}
	return number, err
}
