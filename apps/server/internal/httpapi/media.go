package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/media"
	"soako/internal/openapi"
)

const maxUploadBytes = 15 << 20

func (h *Handlers) uploadMedia(c *gin.Context) {
	url, err := h.storeUploadedPhoto(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusCreated, openapi.Media{URL: url})
}

func (h *Handlers) storeUploadedPhoto(c *gin.Context) (string, error) {
	ctx, caller := unwrapContext(c)
	header, err := c.FormFile("file")
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return "", err
	}
	if err != nil {
		return "", apperror.NewInvalidField("file", "is missing from the multipart body")
	}
	file, err := header.Open()
	if err != nil {
		return "", err
	}
	defer file.Close()
	return h.Media.StorePhoto(ctx, caller.UserID, file)
}

func (h *Handlers) downloadMedia(c *gin.Context) {
	ctx, caller := unwrapContext(c)
	photoID, err := uuid.Parse(c.Param("id"))
	if err != nil {
		abortWithError(c, apperror.NewInvalidField("id", "is not a UUID"))
		return
	}
	content, err := h.PhotoAccess.ReadPhoto(ctx, caller.UserID, photoID, media.Size(c.DefaultQuery("size", string(media.SizeFull))))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Cache-Control", "private, max-age=86400")
	c.Writer.Header().Add("Vary", "Authorization")
	c.Data(http.StatusOK, "image/jpeg", content)
}
