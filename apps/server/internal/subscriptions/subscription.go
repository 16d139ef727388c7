package subscriptions

import (
	"time"

	"github.com/google/uuid"

	"soako/internal/accra"
	"soako/internal/openapi"
)

const (
	week            = 7 * 24 * time.Hour
	timeOfDayLayout = "15:04"
)

// subscription is a row of subscriptions. NextRunAt is the first occurrence that has no booking yet.
type subscription struct {
	ID          uuid.UUID
	CustomerID  uuid.UUID
	PlaceID     *uuid.UUID
	Size        openapi.Size
	Weekday     time.Weekday
	Frequency   openapi.Frequency
	Contactless bool
	Status      openapi.SubscriptionStatus
	PauseReason *openapi.PauseReason
	NextRunAt   time.Time
	WarnedFor   *time.Time
	CreatedAt   time.Time
}

func (s *subscription) getService() openapi.Service {
	if s.Contactless {
		return openapi.ServiceContactless
	}
	return openapi.ServiceRubbish
}

func (s *subscription) getPeriod() time.Duration {
	if s.Frequency == openapi.FrequencyFortnightly {
		return 2 * week
	}
	return week
}

func (s *subscription) getTimeOfDay() time.Duration {
	return s.NextRunAt.Sub(accra.StartOfDay(s.NextRunAt))
}

// skipOccurrencesBefore moves NextRunAt by whole periods, so a fortnightly subscription keeps its weeks.
func (s *subscription) skipOccurrencesBefore(earliest time.Time) {
	for s.NextRunAt.Before(earliest) {
		s.NextRunAt = s.NextRunAt.Add(s.getPeriod())
	}
}

func (s *subscription) pause(reason openapi.PauseReason) {
	s.Status, s.PauseReason = openapi.SubscriptionStatusPaused, &reason
}

// findFirstOccurrence returns the first instant with the given weekday and time of day that is not before earliest.
func findFirstOccurrence(weekday time.Weekday, timeOfDay time.Duration, earliest time.Time) time.Time {
	day := accra.StartOfDay(earliest)
	for day.Weekday() != weekday || day.Add(timeOfDay).Before(earliest) {
		day = day.AddDate(0, 0, 1)
	}
	return day.Add(timeOfDay).UTC()
}
