package bookings

import (
	"slices"
	"time"

	"soako/internal/apperror"
	"soako/internal/openapi"
)

// stages lists the statuses of a successful booking in order.
var stages = []openapi.BookingStatus{
	openapi.BookingStatusPending, openapi.BookingStatusAssigned, openapi.BookingStatusEnRoute,
	openapi.BookingStatusArrived, openapi.BookingStatusInProgress, openapi.BookingStatusCompleted,
}

// GetNextStage returns the status that the driver sets after current, and false if current is terminal.
func GetNextStage(current openapi.BookingStatus) (openapi.BookingStatus, bool) {
	index := slices.Index(stages, current)
	if index < 0 || index == len(stages)-1 {
		return "", false
	}
	return stages[index+1], true
}

func isDriverStage(status openapi.BookingStatus) bool {
	return slices.Contains(stages[1:], status)
}

func (b Booking) isCancellable() bool {
	return b.Status == openapi.BookingStatusPending || b.Status == openapi.BookingStatusAssigned
}

func newTransitionError(from, to openapi.BookingStatus) error {
	return apperror.New(openapi.ErrorCodeStatusTransitionInvalid, "the driver cannot change status from %s to %s", from, to)
}

// statusColumns are the columns that setStatus and its callers change.
var statusColumns = []string{
	"status", "assigned_at", "en_route_at", "arrived_at", "in_progress_at", "ended_at",
	"eta_minutes", "end_reason", "end_note", "proof_photo_url",
}

func (b *Booking) setStatus(status openapi.BookingStatus, now time.Time) {
	b.Status, b.EtaMinutes = status, nil
	switch status {
	case openapi.BookingStatusAssigned:
		b.AssignedAt = &now
	case openapi.BookingStatusEnRoute:
		b.EnRouteAt = &now
	case openapi.BookingStatusArrived:
		b.ArrivedAt = &now
	case openapi.BookingStatusInProgress:
		b.InProgressAt = &now
	default:
		b.EndedAt = &now
	}
}

func (b Booking) getStatusHistory() []openapi.StatusChange {
	history := make([]openapi.StatusChange, 0, len(stages))
	for index, at := range []*time.Time{&b.CreatedAt, b.AssignedAt, b.EnRouteAt, b.ArrivedAt, b.InProgressAt} {
		if at != nil {
			history = append(history, openapi.StatusChange{Status: stages[index], At: *at})
		}
	}
	if b.EndedAt != nil {
		history = append(history, openapi.StatusChange{Status: b.Status, At: *b.EndedAt})
	}
	return history
}
