// Package problemreports stores customers' reports on bookings and applies the resolutions that operations set.
package problemreports

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/media"
	"soako/internal/notifications"
	"soako/internal/openapi"
	"soako/internal/usertext"
)

// Service implements the problem report operations.
type Service struct {
	DB            *gorm.DB
	Clock         clockwork.Clock
	Bookings      *bookings.Service
	Notifications *notifications.Service
}

// problemReport is a row of problem_reports.
type problemReport struct {
	ID             uuid.UUID
	BookingID      uuid.UUID
	CustomerID     uuid.UUID
	Reason         openapi.ProblemReason
	Note           *string
	PhotoURL       *string
	Resolution     *openapi.ProblemResolution
	ResolutionNote *string
	AppliedAt      *time.Time
	CreatedAt      time.Time
}

// toResponse withholds a resolution until it is applied, so the customer never sees "refunded" without the refund.
func (r problemReport) toResponse() openapi.ProblemReport {
	response := openapi.ProblemReport{
		ID: r.ID, BookingID: r.BookingID, Reason: r.Reason, Note: r.Note, PhotoURL: r.PhotoURL, CreatedAt: r.CreatedAt,
	}
	if r.AppliedAt != nil {
		response.Resolution, response.ResolutionNote = r.Resolution, r.ResolutionNote
	}
	return response
}

// CreateReport stores the customer's report. A booking has at most one open report.
func (s *Service) CreateReport(
	ctx context.Context, userID, bookingID uuid.UUID, input openapi.ProblemReportInput,
) (openapi.ProblemReport, error) {
	report := problemReport{
		ID: uuid.New(), BookingID: bookingID, CustomerID: userID, Reason: input.Reason,
		Note: usertext.TrimOptional(input.Note), PhotoURL: input.PhotoURL, CreatedAt: s.Clock.Now(),
	}
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if _, err := bookings.FindForCustomer(tx.DB, userID, bookingID); err != nil {
			return err
		}
		if _, err := accounts.LockUser(tx, userID); err != nil {
			return err
		}
		if input.PhotoURL != nil {
			if err := media.RequireOwnedPhotos(tx.DB, userID, "photoUrl", *input.PhotoURL); err != nil {
				return err
			}
		}
		return tx.Create(&report).Error
	})
	if database.IsViolation(err, "problem_reports_one_open_per_booking") {
		err = apperror.New(openapi.ErrorCodeProblemReportOpen, "booking %s already has an open report", bookingID)
	}
	return report.toResponse(), err
}

// ListReports returns the customer's reports on a booking, newest first.
func (s *Service) ListReports(ctx context.Context, userID, bookingID uuid.UUID) (openapi.ProblemReportPage, error) {
	db := s.DB.WithContext(ctx)
	if _, err := bookings.FindForParticipant(db, userID, bookingID); err != nil {
		return openapi.ProblemReportPage{}, err
	}
	var reports []problemReport
	err := db.Where("booking_id = ? AND customer_id = ?", bookingID, userID).
		Order("created_at DESC, applied_at DESC").Find(&reports).Error

	page := openapi.ProblemReportPage{Items: make([]openapi.ProblemReport, len(reports))}
	for index, report := range reports {
		page.Items[index] = report.toResponse()
	}
	return page, err
}
