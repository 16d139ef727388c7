// Package photoaccess knows where photos are attached: it decides who may read one, and discards the unattached.
package photoaccess

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/media"
)

// A photo is uploaded before the form that attaches it is sent, and a draft can wait for days.
const unattachedLifetime = 7 * 24 * time.Hour

// Service applies the rules on top of the photo store.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
	Media *media.Service
}

// ReadPhoto returns a photo to its owner, or to the other side of a booking that it is attached to.
// The driver loses the house photo when the job ends.
func (s *Service) ReadPhoto(ctx context.Context, userID, photoID uuid.UUID, size media.Size) ([]byte, error) {
	photo, err := s.Media.FindPhoto(ctx, photoID)
	if err != nil {
		return nil, err
	}
	isReadable := photo.OwnerID == userID
	if !isReadable {
		err := s.DB.WithContext(ctx).Raw(`
			SELECT EXISTS (
				SELECT FROM bookings WHERE customer_id = @ownerID AND driver_id = @userID
					AND (@url = ANY (photos) OR (house_photo_url = @url AND is_open))
			) OR EXISTS (
				SELECT FROM bookings WHERE customer_id = @userID AND proof_photo_url = @url
			) OR EXISTS (
				SELECT FROM messages JOIN bookings ON bookings.id = messages.booking_id
				WHERE image_url = @url AND @userID IN (customer_id, driver_id)
			)`, map[string]any{"userID": userID, "ownerID": photo.OwnerID, "url": photo.URL}).Scan(&isReadable).Error
		if err != nil {
			return nil, err
		}
	}
	if !isReadable {
		return nil, apperror.NewNotFound("photo", photoID)
	}
	return s.Media.ReadPhoto(ctx, photo, size)
}

// DiscardUnattachedPhotos marks old photos that nothing refers to for deletion.
func (s *Service) DiscardUnattachedPhotos(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec(`
		WITH attached (url) AS (
			SELECT photo_url FROM places
			UNION ALL SELECT unnest(photos || house_photo_url || proof_photo_url) FROM bookings
			UNION ALL SELECT image_url FROM messages WHERE image_url IS NOT NULL
			UNION ALL SELECT photo_url FROM problem_reports
		)
		UPDATE photos SET owner_id = NULL
		WHERE created_at <= ? AND NOT EXISTS (SELECT FROM attached WHERE attached.url = photos.url)
			-- A checkout that waits for its payment holds its photos in the draft.
			AND owner_id NOT IN (SELECT user_id FROM payments WHERE booking_draft IS NOT NULL)`,
		s.Clock.Now().Add(-unattachedLifetime)).Error
}
