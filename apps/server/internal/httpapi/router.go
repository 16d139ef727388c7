package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

const (
	maxJSONBodyBytes = 64 << 10
	minGzipBytes     = 1 << 10
	requestTimeout   = 25 * time.Second
)

// NewRouter returns the HTTP interface of the server.
func NewRouter(handlers *Handlers, logger *slog.Logger, requestDuration *prometheus.HistogramVec) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	sockets, err := newSocketEndpoint(handlers, logger)
	if err != nil {
		return nil, err
	}

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	if err := router.SetTrustedProxies(handlers.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(logger), measureRequests(requestDuration), recoverPanics, setSecurityHeaders)
	if origins := handlers.Config.CORSOrigins; len(origins) > 0 {
		router.Use(cors.New(cors.Config{
			AllowOrigins: origins,
			AllowMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
			AllowHeaders: []string{"Authorization", "Content-Type", "Idempotency-Key"},
			MaxAge:       time.Hour,
		}))
	}
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.New(openapi.ErrorCodeNotFound, "no operation matches this method and path"))
	})

	// Operations that read or write the raw connection register on authenticated, without validation.
	authenticated := router.Group("", authenticateRequests(handlers.Accounts, operations), limitRequestRate(handlers.Config))
	authenticated.GET("/ws", sockets.openSocket)
	authenticated.POST("/media", limitBodySize(maxUploadBytes), handlers.uploadMedia)
	authenticated.GET("/media/:id", limitDuration, handlers.downloadMedia)
	authenticated.POST("/webhooks/payments",
		limitBodySize(maxJSONBodyBytes), limitDuration, handlers.receivePaymentWebhook)

	validated := authenticated.Group("",
		limitBodySize(maxJSONBodyBytes), limitDuration, validateRequests(operations),
		gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minGzipBytes), gzip.WithCustomShouldCompressFn(isCompressibleRead)),
		// While a panic unwinds, gzip commits an empty 200, so the handlers need a recovery inside it.
		recoverPanics)
	generated := openapi.NewStrictHandlerWithOptions(handlers, nil, openapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithUnreadableRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	openapi.RegisterHandlersWithOptions(validated, generated, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithUnreadableRequest(c, err) },
	})
	return router, nil
}

// isCompressibleRead leaves writes out. Their responses are small, and the middleware holds a compressor of
// over 1 MB for the whole of each request that it accepts.
func isCompressibleRead(c *gin.Context) bool {
	return c.Request.Method == http.MethodGet && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}
