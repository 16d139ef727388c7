package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob"

	"soako/internal/openapi"
)

// UploadFile posts content to /media.
func (c *Client) UploadFile(content []byte) *Response {
	t := c.server.t
	t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Post("/media", body.Bytes())
}

// UploadPhoto stores a small photo and returns its URL.
func (c *Client) UploadPhoto() string {
	c.server.t.Helper()
	var content bytes.Buffer
	require.NoError(c.server.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return Decode[openapi.Media](c.UploadFile(content.Bytes())).URL
}

// ListMediaFiles returns the keys in the media store. A photo has two.
func (s *Server) ListMediaFiles() []string {
	s.t.Helper()
	objects, _, err := s.App.Services.Media.Bucket.ListPage(s.t.Context(), blob.FirstPageToken, 1000, nil)
	require.NoError(s.t, err)
	keys := make([]string, len(objects))
	for index, object := range objects {
		keys[index] = object.Key
	}
	return keys
}
