package bookings

import (
	"time"

	"github.com/google/uuid"

	"soako/internal/openapi"
)

const reviewEditPeriod = 7 * 24 * time.Hour

// Review is a row of reviews. A booking's response includes it; package reviews writes it.
type Review struct {
	ID         uuid.UUID
	BookingID  uuid.UUID
	DriverID   uuid.UUID
	CustomerID uuid.UUID
	Stars      int
	Comment    *string
	CreatedAt  time.Time
}

// GetEditDeadline returns when the review becomes read-only.
func (r Review) GetEditDeadline() time.Time {
	return r.CreatedAt.Add(reviewEditPeriod)
}

// ToResponse returns the review as the API shows it.
func (r Review) ToResponse() openapi.Review {
	return openapi.Review{
		ID: r.ID, BookingID: r.BookingID, Stars: r.Stars, Comment: r.Comment,
		EditableUntil: r.GetEditDeadline(), CreatedAt: r.CreatedAt,
	}
}
