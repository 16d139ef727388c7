package api_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"os"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/openapi"
	"soako/test/apitest"
)

const gpsMarker = "5.556N 0.182W"

// buildCameraPhoto returns a 9 MB landscape JPEG whose top is black, tagged "rotate 90° clockwise" and with a GPS tag.
func buildCameraPhoto(t *testing.T) []byte {
	pixels := image.NewGray(image.Rect(0, 0, 3200, 2400))
	_, _ = rand.NewChaCha8([32]byte{}).Read(pixels.Pix[len(pixels.Pix)/8:])
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, pixels, &jpeg.Options{Quality: 100}))

	const orientationTag, gpsDirectoryTag, areaTag = 0x0112, 0x8825, 0x001c
	exif, err := binary.Append([]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"), binary.BigEndian, []uint16{
		2, orientationTag, 3, 0, 1, 6, 0, gpsDirectoryTag, 4, 0, 1, 0, 38, 0, 0,
		1, areaTag, 7, 0, uint16(len(gpsMarker)), 0, 56, 0, 0,
	})
	require.NoError(t, err)
	exif = append(exif, gpsMarker...)
	header := binary.BigEndian.AppendUint16([]byte{0xff, 0xd8, 0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(header, exif, encoded.Bytes()[2:])
}

func encodePNG(t *testing.T, pixels image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, pixels))
	return encoded.Bytes()
}

func decodePhoto(t *testing.T, response *apitest.Response) image.Image {
	photo, err := jpeg.Decode(bytes.NewReader(response.RequireSuccess().Body))
	require.NoError(t, err)
	return photo
}

func getBrightness(photo image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(photo.At(x, y)).(color.Gray).Y
}

// Scenario 18. The test server starts without a media directory.
func TestUploadMedia_StoresRotatedPhotoUprightWithoutGPSTag(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	original := buildCameraPhoto(t)
	require.Greater(t, len(original), 9_000_000)

	response := customer.Get(apitest.Decode[openapi.Media](customer.UploadFile(original)).URL)

	photo := decodePhoto(t, response)
	assert.Equal(t, image.Pt(1200, 1600), photo.Bounds().Size())
	assert.Less(t, getBrightness(photo, 1190, 800), uint8(10), "the black top is now the right edge")
	assert.False(t, bytes.Contains(response.Body, []byte(gpsMarker)) || bytes.Contains(response.Body, []byte("Exif")))
}

func TestDownloadMedia_ServesThumbnail(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	url := apitest.Decode[openapi.Media](customer.UploadFile(encodePNG(t, image.NewGray(image.Rect(0, 0, 800, 600))))).URL

	thumbnail := decodePhoto(t, customer.Get(url+"?size=thumbnail"))

	assert.Equal(t, image.Pt(400, 300), thumbnail.Bounds().Size())
}

func TestUploadMedia_TurnsTransparentPixelsWhite(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	url := apitest.Decode[openapi.Media](customer.UploadFile(encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))).URL

	assert.Equal(t, uint8(255), getBrightness(decodePhoto(t, customer.Get(url)), 4, 4))
}

func TestUploadMedia_RefusesWhatIsNotACompleteJPEGOrPNG(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	pixels := image.NewGray(image.Rect(0, 0, 64, 64))
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, pixels, nil))

	for _, content := range [][]byte{{}, []byte("<svg onload=alert(1)>"), animation.Bytes(), encodePNG(t, pixels)[:50]} {
		customer.UploadFile(content).RequireError(openapi.ErrorCodePhotoInvalid)
	}
}

func TestUploadMedia_RefusesMoreThan25Megapixels(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	response := customer.UploadFile(encodePNG(t, image.NewGray(image.Rect(0, 0, 5001, 5000))))

	response.RequireError(openapi.ErrorCodePhotoTooLarge)
}

func TestJobs_DeleteOnlyUnattachedPhotosAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	attachedURL, unattachedURL := customer.UploadPhoto(), customer.UploadPhoto()
	customer.SavePlace(apitest.Object{"photoUrl": attachedURL})
	server.Clock.Advance(7 * 24 * time.Hour)
	recentURL := customer.UploadPhoto()

	server.RunDueJobs()

	customer.Get(unattachedURL).RequireError(openapi.ErrorCodeNotFound)
	customer.Get(attachedURL).RequireSuccess()
	customer.Get(recentURL).RequireSuccess()
	assert.Len(t, server.ListMediaFiles(), 4)
}

func TestDownloadMedia_AnswersNotFoundForAPhotoWhoseFileIsMissing(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()
	url := customer.UploadPhoto()
	for _, key := range server.ListMediaFiles() {
		require.NoError(t, server.App.Services.Media.Bucket.Delete(t.Context(), key))
	}

	customer.Get(url).RequireError(openapi.ErrorCodeNotFound)
}

func TestDeleteDiscardedPhotos_ContinuesPastAFileThatCannotBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	blockedID := uuid.New()
	server.ExecuteSQL("INSERT INTO photos (id, created_at) VALUES (?, now())", blockedID)
	// A directory that is not empty cannot be removed.
	blockedDirectory := filepath.Join(server.App.Services.Config.Media.Directory, blockedID.String()+"-full.jpg")
	require.NoError(t, os.MkdirAll(filepath.Join(blockedDirectory, "child"), 0o700))
	server.SignUpCustomer().UploadPhoto()
	server.ExecuteSQL("UPDATE photos SET owner_id = NULL WHERE owner_id IS NOT NULL")

	err := server.App.Services.Media.DeleteDiscardedPhotos(t.Context())

	require.ErrorContains(t, err, blockedID.String())
	assert.Empty(t, server.ListMediaFiles())
}
