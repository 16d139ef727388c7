package bookings

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/drivers"
	"soako/internal/notifications"
	"soako/internal/payments"
	"soako/internal/realtime"
)

// Service implements the booking operations and the jobs that enforce their deadlines.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Drivers       *drivers.Service
	Payments      *payments.Service
	Notifications *notifications.Service
	Broker        *realtime.Broker
}
