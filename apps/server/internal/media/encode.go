package media

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"io"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// Size selects one of the stored versions of a photo.
type Size string

const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

const (
	maxPixelCount = 25_000_000
	jpegQuality   = 80
)

var maxSidePixels = map[Size]int{SizeFull: 1600, SizeThumbnail: 400}

// Decoding allocates about 8 bytes a pixel, so the photos in progress share one budget of pixels.
var pixelBudget = semaphore.NewWeighted(maxPixelCount)

// encodePhoto returns an upright JPEG without metadata for each Size.
func encodePhoto(ctx context.Context, file io.ReadSeeker) (map[Size][]byte, error) {
	errInvalid := apperror.New(openapi.ErrorCodePhotoInvalid, "file is not a complete JPEG or PNG image").WithField("file")
	header, format, err := image.DecodeConfig(file)
	if err != nil || (format != "jpeg" && format != "png") {
		return nil, errInvalid
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > maxPixelCount {
		return nil, apperror.New(openapi.ErrorCodePhotoTooLarge,
			"file has %d×%d pixels; the maximum is %d", header.Width, header.Height, maxPixelCount).WithField("file")
	}

	if err := pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return nil, err
	}
	defer pixelBudget.Release(pixelCount)
	if _, err := file.Seek(0, io.SeekStart); err != nil {
		return nil, err
	}
	photo, err := imaging.Decode(file, imaging.AutoOrientation(true))
	if err != nil || photo.Bounds().Empty() {
		return nil, errInvalid
	}

	encoded := map[Size][]byte{}
	for _, size := range []Size{SizeFull, SizeThumbnail} {
		photo = fillTransparency(imaging.Fit(photo, maxSidePixels[size], maxSidePixels[size], imaging.Linear))
		var buffer bytes.Buffer
		if err := imaging.Encode(&buffer, photo, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
			return nil, err
		}
		encoded[size] = buffer.Bytes()
	}
	return encoded, nil
}

// fillTransparency draws photo over white, because JPEG would turn its transparent pixels black.
func fillTransparency(photo *image.NRGBA) image.Image {
	if photo.Opaque() {
		return photo
	}
	background := imaging.New(photo.Bounds().Dx(), photo.Bounds().Dy(), color.White)
	return imaging.Overlay(background, photo, image.Point{}, 1)
}
