package checkout

import (
	"time"

	"soako/internal/accra"
	"soako/internal/apperror"
	"soako/internal/openapi"
)

// Scheduling limits. Each bound is itself allowed.
const (
	MinimumLeadTime = 60 * time.Minute
	maximumLeadTime = 30 * 24 * time.Hour
	openingTime     = 6 * time.Hour
	closingTime     = 19 * time.Hour
)

// RequireSchedulingHours refuses a time since midnight in Accra that is outside 06:00 to 19:00.
func RequireSchedulingHours(field string, timeOfDay time.Duration) error {
	if timeOfDay < openingTime || timeOfDay > closingTime {
		return apperror.New(openapi.ErrorCodeScheduleOutsideHours,
			"%s is outside 06:00 to 19:00 in Africa/Accra", field).WithField(field)
	}
	return nil
}

// validateSchedule checks a scheduled time. A nil scheduledFor means Now, which has no limits.
func validateSchedule(scheduledFor *time.Time, now time.Time) error {
	const field = "scheduledFor"
	if scheduledFor == nil {
		return nil
	}
	leadTime := scheduledFor.Sub(now)
	if leadTime < MinimumLeadTime {
		return apperror.New(openapi.ErrorCodeScheduleTooSoon, "%s %s is less than 60 minutes ahead",
			field, scheduledFor.Format(time.RFC3339)).WithField(field)
	}
	if leadTime > maximumLeadTime {
		return apperror.New(openapi.ErrorCodeScheduleTooFar, "%s %s is more than 30 days ahead",
			field, scheduledFor.Format(time.RFC3339)).WithField(field)
	}
	return RequireSchedulingHours(field, scheduledFor.Sub(accra.StartOfDay(*scheduledFor)))
}
