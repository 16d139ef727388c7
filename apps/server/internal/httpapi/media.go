package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"soako/internal/apperror"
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
