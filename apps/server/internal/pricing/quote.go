// Package pricing computes every price and discount, and counts the uses of promo codes.
package pricing

import (
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"soako/internal/money"
	"soako/internal/openapi"
	"soako/internal/usertext"
)

var tripPriceStep = decimal.RequireFromString("0.50")

// Service reads prices and promo codes on every call, so a change by operations applies at once.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// Request holds everything that a price depends on. Route is set exactly when IsTrip(Service).
type Request struct {
	CustomerID uuid.UUID
	Service    openapi.Service
	Details    openapi.BookingDetails
	Route      *openapi.Route
	PromoCode  *string
}

// CreateQuote prices a request for quotes, driver lists, checkout and subscriptions. It writes nothing.
func (s *Service) CreateQuote(db *gorm.DB, request Request) (openapi.Quote, error) {
	if err := validateDetails(request.Service, request.Details); err != nil {
		return openapi.Quote{}, err
	}
	rule, err := FindRule(db, request.Service, getVariant(request.Service, request.Details))
	if err != nil {
		return openapi.Quote{}, err
	}
	var promo *openapi.AppliedPromo
	if code := usertext.TrimOptional(request.PromoCode); code != nil {
		if promo, err = s.findUsablePromo(db, request.CustomerID, request.Service, usertext.RemoveSpaces(*code)); err != nil {
			return openapi.Quote{}, err
		}
	}
	return calculateQuote(request, rule, promo), nil
}

func calculateQuote(request Request, rule openapi.PriceRule, promo *openapi.AppliedPromo) openapi.Quote {
	quote := openapi.Quote{BaseGhs: rule.BaseGhs, Quantity: request.Details.Quantity, Route: request.Route, Promo: promo}
	price := rule.BaseGhs.Decimal
	if quote.Quantity != nil {
		price = price.Mul(decimal.NewFromInt(int64(*quote.Quantity)))
	}
	if quote.Route != nil {
		kilometers := decimal.New(int64(quote.Route.DistanceMeters), -3)
		price = price.Add(rule.PerKmGhs.Mul(kilometers)).Div(tripPriceStep).Ceil().Mul(tripPriceStep)
		quote.PerKmGhs = &rule.PerKmGhs
		quote.DistanceChargeGhs = new(money.New(price.Sub(rule.BaseGhs.Decimal)))
	}
	discount := calculateDiscount(price, promo)
	quote.PriceGhs, quote.DiscountGhs, quote.TotalGhs = money.New(price), money.New(discount), money.New(price.Sub(discount))
	return quote
}

// calculateDiscount returns min(percent × price, amountOff, price), leaving out a term that the promo lacks.
func calculateDiscount(price decimal.Decimal, promo *openapi.AppliedPromo) decimal.Decimal {
	if promo == nil {
		return decimal.Zero
	}
	discount := price
	if promo.PercentOff != nil {
		discount = decimal.Min(discount, price.Mul(decimal.New(int64(*promo.PercentOff), -2)).Round(2))
	}
	if promo.AmountOffGhs != nil {
		discount = decimal.Min(discount, promo.AmountOffGhs.Decimal)
	}
	return discount
}
