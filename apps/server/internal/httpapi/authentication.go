package httpapi

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"soako/internal/accounts"
)

// authenticateRequests requires a session for every operation that does not declare `security: []`.
func authenticateRequests(service *accounts.Service, operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		if security := operations.getRoute(c).Operation.Security; security != nil && len(*security) == 0 {
			return
		}
		caller, err := service.AuthenticateToken(c.Request.Context(), getBearerToken(c.Request))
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
