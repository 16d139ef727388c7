// Package accountdeletion erases a user's personal data and keeps the accounting records.
package accountdeletion

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/media"
	"soako/internal/openapi"
)

// Service implements account deletion.
type Service struct {
	DB       *gorm.DB
	Logger   *slog.Logger
	Accounts *accounts.Service
	Media    *media.Service
}

// PreviewDeletion returns what blocks a deletion and what money it would leave behind.
func (s *Service) PreviewDeletion(ctx context.Context, userID uuid.UUID) (openapi.DeletionPreview, error) {
	return findPreview(s.DB.WithContext(ctx), userID)
}

func findPreview(db *gorm.DB, userID uuid.UUID) (openapi.DeletionPreview, error) {
	var preview openapi.DeletionPreview
	// An unpaid cash payment is open too, but its booking already counts.
	err := db.Raw(`
		SELECT
			(SELECT count(*) FROM bookings WHERE (customer_id = @userID OR driver_id = @userID) AND is_open) AS open_booking_count,
			count(*) FILTER (WHERE status IN ('initiated', 'pending') AND booking_id IS NULL) AS open_payment_count,
			coalesce(sum(amount_ghs) FILTER (WHERE status = 'failed' AND next_poll_at IS NOT NULL), 0) AS unconfirmed_payments_ghs,
			coalesce((SELECT balance_ghs FROM wallets WHERE user_id = @userID), 0) AS balance_ghs,
			upper(left(CAST(CAST(@userID AS uuid) AS text), 8)) AS claim_reference
		FROM payments WHERE user_id = @userID AND (status IN ('initiated', 'pending') OR next_poll_at IS NOT NULL)`,
		map[string]any{"userID": userID}).Scan(&preview).Error
	return preview, err
}

// DeleteAccount applies Rules and erases the user, unless a booking or payment is open.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID, password string) error {
	if err := s.Accounts.VerifyPassword(ctx, userID, "password", password); err != nil {
		return err
	}
	err := database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		if err := lockAccount(tx, userID); err != nil {
			return err
		}
		preview, err := findPreview(tx.DB, userID)
		if err != nil {
			return err
		}
		if preview.OpenBookingCount+preview.OpenPaymentCount > 0 {
			return apperror.New(openapi.ErrorCodeDeletionBlocked, "the account has %d open bookings and %d open payments",
				preview.OpenBookingCount, preview.OpenPaymentCount)
		}
		if err := applyRules(tx, userID); err != nil {
			return err
		}
		return s.Accounts.EraseUser(tx, userID)
	})
	if err != nil {
		return err
	}
	// The account is gone even if the media store is down; the periodic job then deletes the files.
	if err := s.Media.DeleteDiscardedPhotos(ctx); err != nil {
		s.Logger.Warn("photo files remain after an account deletion", "error", err)
	}
	return nil
}

// lockAccount locks the rows that Rules change in the documented order, in which the user comes after them.
func lockAccount(tx *database.Tx, userID uuid.UUID) error {
	for _, rows := range []string{
		"subscriptions WHERE customer_id = ?",
		"problem_reports WHERE customer_id = ?",
		"bookings WHERE customer_id = ?",
		"drivers WHERE user_id = ?",
		"payments WHERE user_id = ?",
	} {
		if err := tx.Exec("SELECT FROM "+rows+" FOR NO KEY UPDATE", userID).Error; err != nil {
			return err
		}
	}
	_, err := accounts.LockUser(tx, userID)
	return err
}

func applyRules(tx *database.Tx, userID uuid.UUID) error {
	for _, rule := range Rules {
		if rule.Statement == "" {
			continue
		}
		if err := tx.Exec(rule.Statement, map[string]any{"userID": userID}).Error; err != nil {
			return fmt.Errorf("erase %s: %w", rule.Table, err)
		}
	}
	return nil
}
