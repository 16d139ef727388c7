// Package media stores private photos. Package photoaccess decides who may read them.
package media

import (
	"cmp"
	"context"
	"io"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/ratelimit"
)

var uploadsPerUser = ratelimit.Limit{Name: "photo uploads", MaxCount: 120, Window: time.Hour}

// Service stores photos as rows in PostgreSQL and files in Bucket.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Limiter *ratelimit.SharedLimiter
	Bucket  *blob.Bucket
}

// Photo is a row of photos. One without an owner is discarded, and waits for its files to be deleted.
type Photo struct {
	ID        uuid.UUID
	URL       string `gorm:"->;default:(-)"`
	OwnerID   uuid.UUID
	CreatedAt time.Time
}

func (p Photo) getKey(size Size) string {
	return p.ID.String() + "-" + string(size) + ".jpg"
}

// StorePhoto re-encodes file and returns its URL.
func (s *Service) StorePhoto(ctx context.Context, ownerID uuid.UUID, file io.ReadSeeker) (string, error) {
	if err := s.Limiter.CountAttempt(ctx, uploadsPerUser, ownerID.String()); err != nil {
		return "", err
	}
	encoded, err := encodePhoto(ctx, file)
	if err != nil {
		return "", err
	}
	// The row comes first, so the files of an interrupted upload can be found and deleted.
	photo := Photo{ID: uuid.New(), OwnerID: ownerID, CreatedAt: s.Clock.Now()}
	if err := s.DB.WithContext(ctx).Create(&photo).Error; err != nil {
		return "", err
	}
	for size, content := range encoded {
		if err := s.Bucket.WriteAll(ctx, photo.getKey(size), content, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
			return "", err
		}
	}
	return photo.URL, nil
}

// FindPhoto returns a photo that is not discarded.
func (s *Service) FindPhoto(ctx context.Context, photoID uuid.UUID) (Photo, error) {
	var photo Photo
	err := s.DB.WithContext(ctx).Take(&photo, "id = ? AND owner_id IS NOT NULL", photoID).Error
	return photo, database.MapNotFound(err, "photo", photoID)
}

// ReadPhoto returns the JPEG bytes of one size.
func (s *Service) ReadPhoto(ctx context.Context, photo Photo, size Size) ([]byte, error) {
	if _, ok := maxSidePixels[size]; !ok {
		return nil, apperror.NewInvalidField("size", "must be full or thumbnail")
	}
	content, err := s.Bucket.ReadAll(ctx, photo.getKey(size))
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.NewNotFound("the file of photo", photo.ID)
	}
	return content, err
}

// DeleteDiscardedPhotos deletes each discarded photo. One that fails blocks no other, and stays for the next run.
func (s *Service) DeleteDiscardedPhotos(ctx context.Context) error {
	var photos []Photo
	if err := s.DB.WithContext(ctx).Select("id").Find(&photos, "owner_id IS NULL").Error; err != nil {
		return err
	}
	var firstError error
	for _, photo := range photos {
		firstError = cmp.Or(firstError, s.deletePhoto(ctx, photo))
	}
	return firstError
}

func (s *Service) deletePhoto(ctx context.Context, photo Photo) error {
	for size := range maxSidePixels {
		if err := s.Bucket.Delete(ctx, photo.getKey(size)); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
			return err
		}
	}
	return s.DB.WithContext(ctx).Delete(&photo).Error
}

// RequireOwnedPhotos refuses a URL that ownerID did not upload. Attaching a photo lets others read it.
func RequireOwnedPhotos(db *gorm.DB, ownerID uuid.UUID, field string, urls ...string) error {
	if len(urls) == 0 {
		return nil
	}
	var ownedURLs []string
	if err := db.Model(&Photo{}).Where("owner_id = ? AND url IN ?", ownerID, urls).Pluck("url", &ownedURLs).Error; err != nil {
		return err
	}
	for _, url := range urls {
		if !slices.Contains(ownedURLs, url) {
			return apperror.NewInvalidField(field, url+" is not a photo that the caller uploaded")
		}
	}
	return nil
}
