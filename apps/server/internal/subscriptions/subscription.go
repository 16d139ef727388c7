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

func (s *subscription) isDuplicateOf(other subscription) bool {
	return s.Status == other.Status && *s.PlaceID == *other.PlaceID && s.Size == other.Size && s.Contactless == other.Contactless &&
		s.Weekday == other.Weekday && s.getTimeOfDay() == other.getTimeOfDay() && s.Frequency == other.Frequency
}

// setSchedule starts afresh only for a new weekday. Otherwise a skipped pickup stays skipped, and a fortnightly
// subscription keeps its weeks.
func (s *subscription) setSchedule(weekday time.Weekday, timeOfDay time.Duration, frequency openapi.Frequency, earliest time.Time) {
	switch {
	case s.NextRunAt.IsZero() || weekday != s.Weekday:
		s.NextRunAt = findFirstOccurrence(weekday, timeOfDay, earliest)
	case s.Frequency == openapi.FrequencyFortnightly && frequency == openapi.FrequencyWeekly:
		s.NextRunAt = s.NextRunAt.Add(timeOfDay - s.getTimeOfDay() - week)
	default:
		s.NextRunAt = s.NextRunAt.Add(timeOfDay - s.getTimeOfDay())
	}
	s.Weekday, s.Frequency = weekday, frequency
	s.skipOccurrencesBefore(earliest)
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
