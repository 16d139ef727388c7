// Package places manages a customer's saved locations. A customer with any place has exactly one default.
package places

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
)

const maxPlaceCount = 50

// Service implements the place operations.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// FindPlace returns one of the user's places.
func FindPlace(db *gorm.DB, userID, placeID uuid.UUID) (Place, error) {
	var place Place
	err := db.Take(&place, "id = ? AND user_id = ?", placeID, userID).Error
	return place, database.MapNotFound(err, "place", placeID)
}

// ListPlaces returns every place of the user, the default first.
func (s *Service) ListPlaces(ctx context.Context, userID uuid.UUID) (openapi.PlacePage, error) {
	var rows []Place
	err := s.DB.WithContext(ctx).Order("is_default DESC, created_at, label").Find(&rows, "user_id = ?", userID).Error
	items := make([]openapi.Place, len(rows))
	for index := range rows {
		items[index] = rows[index].toResponse()
	}
	return openapi.PlacePage{Items: items}, err
}

// CreatePlace saves a place. The user's first becomes the default.
func (s *Service) CreatePlace(ctx context.Context, userID uuid.UUID, input openapi.PlaceInput) (openapi.Place, error) {
	place := Place{ID: uuid.New(), UserID: userID, CreatedAt: s.Clock.Now()}
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := accounts.LockUser(tx, userID); err != nil {
			return err
		}
		var placeCount int64
		if err := tx.Model(&Place{}).Where("user_id = ?", userID).Count(&placeCount).Error; err != nil {
			return err
		}
		if placeCount >= maxPlaceCount {
			return apperror.New(openapi.ErrorCodePlaceLimitReached, "the user already has %d places", maxPlaceCount)
		}
		place.IsDefault = placeCount == 0
		if err := place.applyInput(tx.DB, input); err != nil {
			return err
		}
		return tx.Create(&place).Error
	})
	return place.toResponse(), err
}

// UpdatePlace replaces a place's fields. Existing bookings keep their own copy.
func (s *Service) UpdatePlace(ctx context.Context, userID, placeID uuid.UUID, input openapi.PlaceInput) (openapi.Place, error) {
	var updated Place
	err := s.changePlace(ctx, userID, placeID, func(tx *database.Tx, place Place) error {
		updated = place
		if err := updated.applyInput(tx.DB, input); err != nil {
			return err
		}
		return tx.Select("*").Updates(&updated).Error
	})
	return updated.toResponse(), err
}

// SetDefaultPlace makes a place the user's default.
func (s *Service) SetDefaultPlace(ctx context.Context, userID, placeID uuid.UUID) error {
	return s.changePlace(ctx, userID, placeID, func(tx *database.Tx, place Place) error {
		if err := tx.Model(&Place{}).Where("user_id = ? AND is_default", userID).Update("is_default", false).Error; err != nil {
			return err
		}
		return tx.Model(&place).Update("is_default", true).Error
	})
}

// DeletePlace deletes a place that no subscription uses. The oldest remaining place replaces a deleted default.
func (s *Service) DeletePlace(ctx context.Context, userID, placeID uuid.UUID) error {
	return s.changePlace(ctx, userID, placeID, func(tx *database.Tx, place Place) error {
		if err := requireUnused(tx, placeID); err != nil {
			return err
		}
		if err := tx.Delete(&place).Error; err != nil || !place.IsDefault {
			return err
		}
		return tx.Exec(`
			UPDATE places SET is_default = true
			WHERE id = (SELECT id FROM places WHERE user_id = ? ORDER BY created_at, label LIMIT 1)`, userID).Error
	})
}

// requireUnused reads without a lock. The table's constraint would lock the subscription after the user, which is
// against the lock order. The answer holds, because a subscription takes a place only under the user's lock.
func requireUnused(tx *database.Tx, placeID uuid.UUID) error {
	var subscriptionCount int64
	err := tx.Table("subscriptions").Where("place_id = ? AND status <> 'cancelled'", placeID).Count(&subscriptionCount).Error
	if err == nil && subscriptionCount > 0 {
		return apperror.New(openapi.ErrorCodePlaceInUse, "place %s is used by a subscription", placeID)
	}
	return err
}

func (s *Service) changePlace(ctx context.Context, userID, placeID uuid.UUID, change func(*database.Tx, Place) error) error {
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := accounts.LockUser(tx, userID); err != nil {
			return err
		}
		place, err := FindPlace(tx.DB, userID, placeID)
		if err != nil {
			return err
		}
		return change(tx, place)
	})
}
