// Package money represents amounts in Ghana cedis without floating point.
package money

import (
	"strconv"
	"strings"

	"github.com/dustin/go-humanize"
	"github.com/shopspring/decimal"
)

// Amount is a decimal that is written with two decimals. Its zero value is 0.00.
type Amount struct {
	decimal.Decimal
}

// New wraps value, which must have at most two decimals.
func New(value decimal.Decimal) Amount {
	return Amount{value}
}

// MustParse returns the amount written in a literal and panics if it is not a decimal.
func MustParse(literal string) Amount {
	return Amount{decimal.RequireFromString(literal)}
}

// String returns the amount with two decimals, such as "18.00".
func (a Amount) String() string {
	return a.StringFixed(2)
}

// MarshalJSON writes the amount as a JSON string.
func (a Amount) MarshalJSON() ([]byte, error) {
	return strconv.AppendQuote(nil, a.String()), nil
}

// Format returns a non-negative amount as users read it, such as "GH₵1,234.50".
func (a Amount) Format() string {
	_, pesewas, _ := strings.Cut(a.String(), ".")
	return "GH₵" + humanize.Comma(a.IntPart()) + "." + pesewas
}
