// Package fakepush is a PushSender that logs to memory.
package fakepush

import (
	"context"
	"net/http"
	"sync"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// Push is an alert that was sent.
type Push struct {
	UserID uuid.UUID         `json:"userId"`
	Title  string            `json:"title"`
	Body   string            `json:"body"`
	Data   map[string]string `json:"data"`
}

// Sender logs every alert, whether or not its user has a device. The zero value is ready to use.
type Sender struct {
	mutex   sync.Mutex
	pushes  []Push
	failure error
}

// Send logs the alert, or returns the error given to SetFailure.
func (s *Sender) Send(_ context.Context, userID uuid.UUID, title, body string, data map[string]string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.failure == nil {
		s.pushes = append(s.pushes, Push{UserID: userID, Title: title, Body: body, Data: data})
	}
	return s.failure
}

// SetFailure makes Send return failure until it is set to nil.
func (s *Sender) SetFailure(failure error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failure = failure
}

// ListPushes returns the alerts sent to the user, oldest first.
func (s *Sender) ListPushes(userID uuid.UUID) []Push {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	pushes := []Push{}
	for _, push := range s.pushes {
		if push.UserID == userID {
			pushes = append(pushes, push)
		}
	}
	return pushes
}

// RegisterRoutes adds GET /pushes?userId=, which answers {items}.
func (s *Sender) RegisterRoutes(routes gin.IRoutes) {
	routes.GET("/pushes", func(c *gin.Context) {
		userID, err := uuid.Parse(c.Query("userId"))
		if err != nil {
			c.String(http.StatusBadRequest, "userId is not a UUID")
			return
		}
		c.JSON(http.StatusOK, gin.H{"items": s.ListPushes(userID)})
	})
}
