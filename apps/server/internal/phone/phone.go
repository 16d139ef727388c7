// Package phone normalises Ghanaian phone numbers.
package phone

import (
	"github.com/nyaruka/phonenumbers"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

const region = "GH"

// Normalize returns input in E.164 form. field names the request field in the error.
func Normalize(field, input string) (string, error) {
	number, err := phonenumbers.Parse(input, region)
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, region) ||
		phonenumbers.GetNumberType(number) == phonenumbers.TOLL_FREE {
		return "", apperror.New(openapi.ErrorCodePhoneInvalid, "%s is not a Ghanaian phone number", field).WithField(field)
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}
