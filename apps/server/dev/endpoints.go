package main

import (
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"soako/dev/fakemail"
	"soako/internal/app"
)

// requireLoopback keeps the test endpoints from the local network, which the dev server also serves.
func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}

// registerTestEndpoints adds what end-to-end tests need to control time and read mail.
func registerTestEndpoints(routes gin.IRoutes, application *app.App, clock *offsetClock, mailSender *fakemail.Sender) {
	routes.PUT("/clock", func(c *gin.Context) {
		var body struct {
			Time time.Time `json:"time" binding:"required"`
		}
		if c.BindJSON(&body) == nil {
			clock.setTime(body.Time)
		}
	})
	routes.POST("/jobs", func(c *gin.Context) {
		if err := application.RunDueJobs(c.Request.Context()); err != nil {
			c.String(http.StatusInternalServerError, err.Error())
		}
	})
	routes.GET("/mail", func(c *gin.Context) {
		c.String(http.StatusOK, mailSender.GetLastBody(c.Query("to")))
	})
}
