package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"soako/internal/config"
	"soako/internal/ratelimit"
)

// Mobile carriers put many customers behind one IP address.
const usersPerAddress = 10

// logRequests logs the route pattern and not the URL, whose query can hold an address or a position.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMs", time.Since(startTime).Milliseconds()),
		}
		if err := c.Errors.Last(); err != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// measureRequests skips requests that match no route, whose made-up methods would each add a time series.
func measureRequests(duration *prometheus.HistogramVec) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		if route := c.FullPath(); route != "" {
			duration.WithLabelValues(c.Request.Method, route, strconv.Itoa(c.Writer.Status())).Observe(time.Since(startTime).Seconds())
		}
	}
}

// recoverPanics replaces Gin's recovery, which logs the request's URL and headers.
func recoverPanics(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			abortWithError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitBodySize(maxBytes int64) gin.HandlerFunc {
	return func(c *gin.Context) {
		if c.Request.ContentLength > maxBytes {
			abortWithError(c, &http.MaxBytesError{Limit: maxBytes})
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	}
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

func limitRequestRate(settings config.Config) gin.HandlerFunc {
	perUser := ratelimit.NewLocalLimiter("requests per user", settings.RequestsPerSecond)
	perAddress := ratelimit.NewLocalLimiter("requests per IP address", settings.RequestsPerSecond*usersPerAddress)
	return func(c *gin.Context) {
		limiter, subject := perAddress, c.ClientIP()
		if _, caller := unwrapContext(c); caller.UserID != uuid.Nil {
			limiter, subject = perUser, caller.UserID.String()
		}
		if err := limiter.CountAttempt(subject); err != nil {
			abortWithError(c, err)
		}
	}
}
