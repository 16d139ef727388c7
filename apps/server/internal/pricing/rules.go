package pricing

import (
	"context"

	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// effectiveRulesSQL gives contactless the rubbish price of each size for which it has no rule of its own.
const effectiveRulesSQL = `
	SELECT service, variant, base_ghs, per_km_ghs FROM price_rules
	UNION ALL
	SELECT 'contactless', variant, base_ghs, per_km_ghs FROM price_rules
	WHERE service = 'rubbish' AND variant NOT IN (SELECT variant FROM price_rules WHERE service = 'contactless')`

// ListPrices returns the rule of every variant that can be booked.
func (s *Service) ListPrices(ctx context.Context) (openapi.PriceRulePage, error) {
	page := openapi.PriceRulePage{Items: []openapi.PriceRule{}}
	err := s.DB.WithContext(ctx).Raw(effectiveRulesSQL + ` ORDER BY service, base_ghs, variant`).Scan(&page.Items).Error
	return page, err
}

// FindRule returns the rule that applies to a variant, or a service_unpriced error.
func FindRule(db *gorm.DB, service openapi.Service, variant string) (openapi.PriceRule, error) {
	var rule openapi.PriceRule
	result := db.Raw(`SELECT * FROM (`+effectiveRulesSQL+`) AS rules WHERE service = ? AND variant = ?`, service, variant).
		Scan(&rule)
	if result.Error == nil && result.RowsAffected == 0 {
		return rule, apperror.New(openapi.ErrorCodeServiceUnpriced, "service %s has no price for variant %s", service, variant)
	}
	return rule, result.Error
}
