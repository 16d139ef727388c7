package pricing

import (
	"flag"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"soako/internal/money"
	"soako/internal/openapi"
)

// The properties restate the formulas in whole pesewas, so they share no arithmetic with the code.

func checkProperty(t *testing.T, property func(*rapid.T)) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", "2000"))
	rapid.Check(t, property)
}

func toAmount(pesewas int64) money.Amount {
	return money.New(decimal.New(pesewas, -2))
}

func toPesewas(t *rapid.T, amount money.Amount) int64 {
	require.True(t, amount.Shift(2).IsInteger(), "%v has a fraction of a pesewa", amount.Decimal)
	return amount.Shift(2).IntPart()
}

func TestCalculateQuote_RoundsATripUpToTheNextHalfCedi(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		base, perKm := rapid.Int64Range(0, 100_000_000).Draw(t, "base"), rapid.Int64Range(0, 1_000_000).Draw(t, "perKm")
		meters := rapid.IntRange(0, 1_200_000).Draw(t, "meters")

		quote := calculateQuote(Request{Route: &openapi.Route{DistanceMeters: meters}},
			openapi.PriceRule{BaseGhs: toAmount(base), PerKmGhs: toAmount(perKm)}, nil)

		exactMillipesewas := base*1000 + perKm*int64(meters)
		expectedPrice := (exactMillipesewas + 49_999) / 50_000 * 50
		assert.Equal(t, expectedPrice, toPesewas(t, quote.TotalGhs))
		assert.Equal(t, expectedPrice-base, toPesewas(t, *quote.DistanceChargeGhs))
	})
}

func TestCalculateQuote_MultipliesASupplyByItsQuantityWithoutRounding(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		base, quantity := rapid.Int64Range(0, 100_000_000).Draw(t, "base"), rapid.IntRange(1, 10).Draw(t, "quantity")

		quote := calculateQuote(Request{Details: openapi.BookingDetails{Quantity: &quantity}},
			openapi.PriceRule{BaseGhs: toAmount(base)}, nil)

		assert.Equal(t, base*int64(quantity), toPesewas(t, quote.TotalGhs))
	})
}

func TestCalculateQuote_DiscountsByTheSmallestTermThatIsSet(t *testing.T) {
	checkProperty(t, func(t *rapid.T) {
		price := rapid.Int64Range(0, 1_000_000).Draw(t, "price")
		terms := rapid.SampledFrom([]string{"percent", "amount", "both"}).Draw(t, "terms")
		promo, expectedDiscount := openapi.AppliedPromo{}, price
		if terms != "amount" {
			promo.PercentOff = new(rapid.IntRange(1, 100).Draw(t, "percentOff"))
			expectedDiscount = (price*int64(*promo.PercentOff) + 50) / 100
		}
		if terms != "percent" {
			amountOff := rapid.Int64Range(1, 1_000_000).Draw(t, "amountOff")
			promo.AmountOffGhs, expectedDiscount = new(toAmount(amountOff)), min(expectedDiscount, amountOff)
		}

		quote := calculateQuote(Request{}, openapi.PriceRule{BaseGhs: toAmount(price)}, &promo)

		assert.Equal(t, expectedDiscount, toPesewas(t, quote.DiscountGhs))
		assert.Equal(t, price-expectedDiscount, toPesewas(t, quote.TotalGhs))
		assert.False(t, quote.TotalGhs.IsNegative())
	})
}

func TestCalculateDiscount_RoundsHalfAPesewaUp(t *testing.T) {
	discount := calculateDiscount(decimal.RequireFromString("20.25"), &openapi.AppliedPromo{PercentOff: new(10)})

	assert.Equal(t, "2.03", discount.String())
}
