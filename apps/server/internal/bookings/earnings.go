package bookings

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"soako/internal/accra"
	"soako/internal/drivers"
	"soako/internal/money"
	"soako/internal/openapi"
)

const daysPerWeek = 7

type completedJob struct {
	EndedAt  time.Time
	TotalGhs money.Amount
	IsCash   bool
}

// GetEarnings returns the totals of the jobs that the driver completed from Monday to Sunday of this week.
func (s *Service) GetEarnings(ctx context.Context, userID uuid.UUID) (openapi.Earnings, error) {
	db := s.DB.WithContext(ctx)
	if _, err := drivers.FindDriver(db, userID); err != nil {
		return openapi.Earnings{}, err
	}
	today := accra.StartOfDay(s.Clock.Now())
	todayIndex := (int(today.Weekday()-time.Monday) + daysPerWeek) % daysPerWeek
	monday := today.AddDate(0, 0, -todayIndex)

	var jobs []completedJob
	err := db.Raw(`
		SELECT ended_at, total_ghs, (SELECT method = 'cash' FROM payments WHERE booking_id = bookings.id) AS is_cash
		FROM bookings WHERE driver_id = ? AND status = 'completed' AND ended_at >= ?`, userID, monday).Find(&jobs).Error
	if err != nil {
		return openapi.Earnings{}, err
	}

	days := make([]openapi.EarningsTotal, daysPerWeek)
	for index := range days {
		days[index] = sumEarnings(jobs, monday.AddDate(0, 0, index), 1)
	}
	return openapi.Earnings{Today: days[todayIndex], Week: sumEarnings(jobs, monday, daysPerWeek), Days: days}, nil
}

func sumEarnings(jobs []completedJob, start time.Time, dayCount int) openapi.EarningsTotal {
	total := openapi.EarningsTotal{Date: types.Date{Time: start}}
	end := start.AddDate(0, 0, dayCount)
	for _, job := range jobs {
		if job.EndedAt.Before(start) || !job.EndedAt.Before(end) {
			continue
		}
		total.JobCount++
		if job.IsCash {
			total.CashGhs = money.New(total.CashGhs.Add(job.TotalGhs.Decimal))
		} else {
			total.PrepaidGhs = money.New(total.PrepaidGhs.Add(job.TotalGhs.Decimal))
		}
	}
	total.TotalGhs = money.New(total.CashGhs.Add(total.PrepaidGhs.Decimal))
	return total
}
