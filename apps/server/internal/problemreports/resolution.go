package problemreports

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/notifications"
	"soako/internal/openapi"
)

// resolutionTexts take the booking's reference.
//
//exhaustive:enforce
var resolutionTexts = map[openapi.ProblemResolution]string{
	openapi.ProblemResolutionRefunded:  "We looked into booking %s, and you will not pay for it.",
	openapi.ProblemResolutionResolved:  "We looked into booking %s and have dealt with the problem.",
	openapi.ProblemResolutionDismissed: "We looked into booking %s and have closed your report.",
}

// ApplyResolutions applies each resolution that operations have set, once.
func (s *Service) ApplyResolutions(ctx context.Context) error {
	selectDue := func(db *gorm.DB) *gorm.DB { return db.Where("applied_at IS NULL AND resolution IS NOT NULL") }
	return database.ProcessDueRows(ctx, s.DB, selectDue, s.applyResolution)
}

func (s *Service) applyResolution(tx *database.Tx, report *problemReport) error {
	booking, err := bookings.FindForCustomer(tx.Clauses(database.ForUpdate), report.CustomerID, report.BookingID)
	if err != nil {
		return err
	}
	if *report.Resolution == openapi.ProblemResolutionRefunded {
		if err := s.refundBooking(tx, booking); err != nil {
			return err
		}
	}
	if err := tx.Model(report).Update("applied_at", s.Clock.Now()).Error; err != nil {
		return err
	}
	return s.Notifications.Notify(tx, notifications.Draft{
		UserID: report.CustomerID, BookingID: &booking.ID, Type: openapi.NotificationTypeProblemResolved,
		Title: "Your report has an answer", Body: fmt.Sprintf(resolutionTexts[*report.Resolution], booking.Reference),
	})
}

func (s *Service) refundBooking(tx *database.Tx, booking bookings.Booking) error {
	if booking.EndedAt == nil {
		return s.Bookings.EndBooking(tx, &booking, openapi.EndReasonSupportEnded)
	}
	return s.Bookings.RefundBooking(tx, booking)
}
