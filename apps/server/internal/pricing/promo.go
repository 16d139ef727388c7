package pricing

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
)

// promoState is a promo code as it stands for one customer and one service.
type promoState struct {
	openapi.AppliedPromo
	ValidFrom          time.Time
	ValidTo            time.Time
	IsExhausted        bool
	IsUserLimitReached bool
	IsServiceCovered   bool
}

func (s *Service) findUsablePromo(
	db *gorm.DB, customerID uuid.UUID, service openapi.Service, code string,
) (*openapi.AppliedPromo, error) {
	var promo promoState
	result := db.Raw(`
		SELECT code, percent_off, amount_off_ghs, valid_from, valid_to,
			used_count >= max_uses AS is_exhausted,
			per_user_limit <= (SELECT count(*) FROM promo_redemptions
				WHERE code = promo_codes.code AND user_id = @customerID) AS is_user_limit_reached,
			cardinality(services) = 0 OR @service = ANY (services::text[])
				OR (@service = 'contactless' AND 'rubbish' = ANY (services)) AS is_service_covered
		FROM promo_codes WHERE upper(code) = upper(@code)`,
		map[string]any{"customerID": customerID, "service": service, "code": code}).Scan(&promo)

	switch now := s.Clock.Now(); {
	case result.Error != nil:
		return nil, result.Error
	case result.RowsAffected == 0:
		return nil, newPromoError(openapi.ErrorCodePromoUnknown, "does not exist")
	case now.Before(promo.ValidFrom):
		return nil, newPromoError(openapi.ErrorCodePromoNotStarted, "is valid from "+promo.ValidFrom.Format(time.RFC3339))
	case now.After(promo.ValidTo):
		return nil, newPromoError(openapi.ErrorCodePromoExpired, "expired at "+promo.ValidTo.Format(time.RFC3339))
	case promo.IsExhausted:
		return nil, newExhaustedError()
	case promo.IsUserLimitReached:
		return nil, newPromoError(openapi.ErrorCodePromoUserLimitReached, "has reached perUserLimit for this user")
	case !promo.IsServiceCovered:
		return nil, newPromoError(openapi.ErrorCodePromoServiceMismatch, "does not apply to service "+string(service))
	}
	return &promo.AppliedPromo, nil
}

// ReservePromo counts one use of code against a payment. The caller must have held the customer's lock
// since CreateQuote, which checked perUserLimit.
func ReservePromo(tx *database.Tx, code string, customerID, paymentID uuid.UUID) error {
	result := tx.Exec(`
		WITH promo AS (
			UPDATE promo_codes SET used_count = used_count + 1 WHERE code = ? AND used_count < max_uses RETURNING code
		)
		INSERT INTO promo_redemptions (payment_id, code, user_id) SELECT ?, code, ? FROM promo`,
		code, paymentID, customerID)
	if result.Error == nil && result.RowsAffected == 0 {
		return newExhaustedError()
	}
	return result.Error
}

// ReleasePromo gives back the use that a payment holds, if it holds one.
func ReleasePromo(tx *database.Tx, paymentID uuid.UUID) error {
	// Operations may have reset used_count in the meantime.
	return tx.Exec(`
		WITH redemption AS (DELETE FROM promo_redemptions WHERE payment_id = ? RETURNING code)
		UPDATE promo_codes SET used_count = greatest(used_count - 1, 0)
		FROM redemption WHERE promo_codes.code = redemption.code`, paymentID).Error
}

func newExhaustedError() error {
	return newPromoError(openapi.ErrorCodePromoExhausted, "has reached maxUses")
}

func newPromoError(code openapi.ErrorCode, problem string) error {
	return apperror.New(code, "promoCode %s", problem).WithField("promoCode")
}
