package subscriptions

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"soako/internal/accra"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/notifications"
	"soako/internal/openapi"
)

const (
	// GenerationLead is how long before a pickup its booking is created and charged.
	GenerationLead = 24 * time.Hour
	warningLead    = 48 * time.Hour
)

// RunDueSubscriptions books the pickups of the next 24 hours, then warns about later ones that the balance does not cover.
func (s *Service) RunDueSubscriptions(ctx context.Context, now time.Time) error {
	selectDue := func(db *gorm.DB) *gorm.DB {
		return db.Where("status = 'active' AND next_run_at <= ?", now.Add(GenerationLead))
	}
	generationErr := database.ProcessDueRows(ctx, s.DB, selectDue, func(tx *database.Tx, row *subscription) error {
		if err := s.generatePickup(tx, row, now); err != nil {
			return err
		}
		return tx.Select("status", "pause_reason", "next_run_at").Updates(row).Error
	})

	selectUnchecked := func(db *gorm.DB) *gorm.DB {
		return db.Where("status = 'active' AND next_run_at > ? AND next_run_at <= ? AND warned_for IS DISTINCT FROM next_run_at",
			now.Add(GenerationLead), now.Add(warningLead))
	}
	return errors.Join(generationErr, database.ProcessDueRows(ctx, s.DB, selectUnchecked, s.warnAboutLowBalance))
}

func (s *Service) generatePickup(tx *database.Tx, row *subscription, now time.Time) error {
	// Occurrences that passed while the server was down are never charged.
	row.skipOccurrencesBefore(now)
	if row.NextRunAt.Sub(now) > GenerationLead {
		return nil
	}

	pickupTime := row.NextRunAt
	bookingID, err := s.Checkout.BookFromWallet(tx, row.CustomerID, row.ID, openapi.BookingRequest{
		Service: row.getService(), Details: openapi.BookingDetails{Size: &row.Size}, PlaceID: row.PlaceID, ScheduledFor: &pickupTime,
	})
	draft := notifications.Draft{UserID: row.CustomerID, SubscriptionID: &row.ID}
	switch {
	case err == nil:
		row.NextRunAt = pickupTime.Add(row.getPeriod())
		draft.Type, draft.Title, draft.BookingID = openapi.NotificationTypeSubscriptionBooked, "Pickup booked", &bookingID
		draft.Body = fmt.Sprintf("Your rubbish pickup on %s is paid from your wallet.", accra.FormatDateTime(pickupTime))
	case apperror.HasCode(err, openapi.ErrorCodeBalanceInsufficient):
		row.pause(openapi.PauseReasonBalanceInsufficient)
		draft.Type, draft.Title = openapi.NotificationTypeSubscriptionPaused, "Subscription paused"
		draft.Body = fmt.Sprintf("Your wallet does not cover the pickup on %s. Top up to resume.", accra.FormatDateTime(pickupTime))
	case apperror.HasCode(err, openapi.ErrorCodeServiceUnpriced):
		row.pause(openapi.PauseReasonServiceUnpriced)
		draft.Type, draft.Title = openapi.NotificationTypeSubscriptionPaused, "Subscription paused"
		draft.Body = "This pickup size is not available at the moment. You have not been charged."
	default:
		return err
	}
	return s.Notifications.Notify(tx, draft)
}
