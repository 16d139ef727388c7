package payments

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/accounts"
	"soako/internal/database"
	"soako/internal/openapi"
)

// SavedCard is a row of saved_cards.
type SavedCard struct {
	openapi.SavedCard
	ProviderToken string
}

// FindCard returns one of the user's cards with its provider token.
func FindCard(db *gorm.DB, userID, cardID uuid.UUID) (SavedCard, error) {
	var card SavedCard
	err := db.Take(&card, "id = ? AND user_id = ?", cardID, userID).Error
	return card, database.MapNotFound(err, "card", cardID)
}

// ListCards returns the user's cards, the default first and then the newest.
func (s *Service) ListCards(ctx context.Context, userID uuid.UUID) (openapi.SavedCardPage, error) {
	page := openapi.SavedCardPage{Items: []openapi.SavedCard{}}
	err := s.DB.WithContext(ctx).Where("user_id = ?", userID).Order("is_default DESC, created_at DESC, id").
		Find(&page.Items).Error
	return page, err
}

// SaveCard stores a card, or renews the token of one that is already saved. The caller holds the user's lock.
func (s *Service) SaveCard(tx *database.Tx, userID uuid.UUID, card ChargeCard) error {
	err := tx.Exec(`
		INSERT INTO saved_cards (user_id, brand, last4, expiry_month, expiry_year, provider_token, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (user_id, brand, last4, expiry_month, expiry_year) DO UPDATE SET provider_token = excluded.provider_token`,
		userID, card.Brand, card.Last4, card.ExpiryMonth, card.ExpiryYear, card.Token, s.Clock.Now()).Error
	if err != nil {
		return err
	}
	return ensureDefaultCard(tx, userID)
}

// SetDefaultCard makes one of the user's cards the default.
func (s *Service) SetDefaultCard(ctx context.Context, userID, cardID uuid.UUID) error {
	return s.changeCard(ctx, userID, cardID, func(tx *database.Tx) error {
		// The unique index is checked row by row, so one statement cannot move the flag.
		if err := tx.Exec(`UPDATE saved_cards SET is_default = false WHERE user_id = ?`, userID).Error; err != nil {
			return err
		}
		return tx.Exec(`UPDATE saved_cards SET is_default = true WHERE id = ?`, cardID).Error
	})
}

// DeleteCard removes one of the user's cards. If it was the default, the newest remaining card takes over.
func (s *Service) DeleteCard(ctx context.Context, userID, cardID uuid.UUID) error {
	return s.changeCard(ctx, userID, cardID, func(tx *database.Tx) error {
		if err := tx.Exec(`DELETE FROM saved_cards WHERE id = ?`, cardID).Error; err != nil {
			return err
		}
		return ensureDefaultCard(tx, userID)
	})
}

func (s *Service) changeCard(ctx context.Context, userID, cardID uuid.UUID, change func(*database.Tx) error) error {
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := accounts.LockUser(tx, userID); err != nil {
			return err
		}
		if _, err := FindCard(tx.DB, userID, cardID); err != nil {
			return err
		}
		return change(tx)
	})
}

func ensureDefaultCard(tx *database.Tx, userID uuid.UUID) error {
	return tx.Exec(`
		UPDATE saved_cards SET is_default = true
		WHERE id = (SELECT id FROM saved_cards WHERE user_id = ? ORDER BY is_default DESC, created_at DESC, id LIMIT 1)`,
		userID).Error
}
