package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"soako/internal/accounts"
)

const callerKey = "caller"

// unwrapContext returns the request's own context and its caller, which is zero for a public operation.
// The generated handlers pass a *gin.Context, which is never cancelled and is reused after the response.
func unwrapContext(c context.Context) (context.Context, accounts.Caller) {
	ginContext := c.(*gin.Context)
	value, _ := ginContext.Get(callerKey)
	caller, _ := value.(accounts.Caller)
	return ginContext.Request.Context(), caller
}

func getClientIP(c context.Context) string {
	return c.(*gin.Context).ClientIP()
}
