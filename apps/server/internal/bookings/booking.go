// Package bookings holds the life of a booking: dispatch, stages, cancellation and what each participant sees.
package bookings

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/geo"
	"soako/internal/money"
	"soako/internal/openapi"
)

// ChatGracePeriod is how long the chat stays writable after a terminal status.
const ChatGracePeriod = 24 * time.Hour

// Draft is a priced request with a copy of its location. Checkout stores it as JSON until the payment succeeds.
type Draft struct {
	CustomerID uuid.UUID
	// ChosenDriverID is nil when the booking goes to the nearest driver.
	ChosenDriverID *uuid.UUID
	SubscriptionID *uuid.UUID
	Service        openapi.Service
	Details        openapi.BookingDetails `gorm:"serializer:json"`
	ScheduledFor   *time.Time
	Photos         pq.StringArray `gorm:"type:text[]"`

	PlaceID       *uuid.UUID
	PlaceLabel    *string
	Lat           float64
	Lng           float64
	AddressText   string
	Landmark      *string
	GhanaPostGps  *string
	HousePhotoURL *string

	DropLat            *float64
	DropLng            *float64
	DropAddressText    *string
	TripDistanceMeters *int

	PriceGhs    money.Amount
	DiscountGhs money.Amount
	TotalGhs    money.Amount
	PromoCode   *string
}

// GetLocation returns the position of the job, which for towing and cargo is the pickup point.
func (d Draft) GetLocation() geo.Point {
	return geo.Point{Lat: d.Lat, Lng: d.Lng}
}

// Booking is a row of bookings. Its location is zero once the customer's account has been deleted.
type Booking struct {
	ID        uuid.UUID
	Sequence  int64  `gorm:"->"`
	Reference string `gorm:"->"`
	Draft

	DriverID         *uuid.UUID
	OfferedDriverIDs pq.StringArray `gorm:"type:uuid[];column:offered_driver_ids"`
	OfferedAt        time.Time
	DispatchDueAt    time.Time

	Status        openapi.BookingStatus
	EndReason     *openapi.EndReason
	EndNote       *string
	ProofPhotoURL *string
	EtaMinutes    *int

	CreatedAt    time.Time
	AssignedAt   *time.Time
	EnRouteAt    *time.Time
	ArrivedAt    *time.Time
	InProgressAt *time.Time
	EndedAt      *time.Time
}

// getChatClosingTime returns when the chat becomes read-only, or nil while the booking is open.
func (b Booking) getChatClosingTime() *time.Time {
	if b.EndedAt == nil {
		return nil
	}
	return new(b.EndedAt.Add(ChatGracePeriod))
}

// GetParticipantIDs returns the customer and, if there is one, the current driver.
func (b Booking) GetParticipantIDs() []uuid.UUID {
	if b.DriverID == nil {
		return []uuid.UUID{b.CustomerID}
	}
	return []uuid.UUID{b.CustomerID, *b.DriverID}
}

func (b Booking) hasDriver(userID uuid.UUID) bool {
	return b.DriverID != nil && *b.DriverID == userID
}

// FindForParticipant returns a booking to its customer or current driver, and not_found to anyone else.
// Pass tx.Clauses(database.ForUpdate) to lock it.
func FindForParticipant(db *gorm.DB, userID, id uuid.UUID) (Booking, error) {
	var booking Booking
	err := db.Where("id = ? AND ? IN (customer_id, driver_id)", id, userID).Take(&booking).Error
	return booking, database.MapNotFound(err, "booking", id)
}

// FindForCustomer returns a booking to its customer, and not_found to anyone else.
func FindForCustomer(db *gorm.DB, userID, id uuid.UUID) (Booking, error) {
	return FindForParticipant(db.Where("customer_id = ?", userID), userID, id)
}

func lockForDriver(tx *database.Tx, userID, id uuid.UUID) (Booking, error) {
	booking, err := FindForParticipant(tx.Clauses(database.ForUpdate), userID, id)
	if err == nil && !booking.hasDriver(userID) {
		err = apperror.New(openapi.ErrorCodeDriverRequired, "user %s is not the driver of booking %s", userID, id)
	}
	return booking, err
}
