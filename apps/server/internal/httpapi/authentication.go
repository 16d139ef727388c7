package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"soako/internal/accounts"
)

// Authentication precedes limitDuration, and is the first to wait when PostgreSQL hangs.
const authenticationTimeout = 10 * time.Second

// authenticateRequests requires a session for every operation that does not declare `security: []`.
func authenticateRequests(service *accounts.Service, operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if security := operations.getRoute(c).Operation.Security; security != nil && len(*security) == 0 {
			return
		}
		ctx, cancel := context.WithTimeout(c.Request.Context(), authenticationTimeout)
		defer cancel()
		caller, err := service.AuthenticateToken(ctx, getBearerToken(c.Request))
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(callerKey, caller)
	}
}

// getBearerToken also reads the subprotocols "bearer, <token>", because a WebSocket client cannot set headers.
func getBearerToken(request *http.Request) string {
	credentials := websocket.Subprotocols(request)
	if len(credentials) == 0 {
		credentials = strings.Fields(request.Header.Get("Authorization"))
	}
	if len(credentials) != 2 || !strings.EqualFold(credentials[0], "bearer") {
		return ""
	}
	return credentials[1]
}
