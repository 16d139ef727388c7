package wallet

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/database"
	"soako/internal/openapi"
)

type transactionRow struct {
	openapi.WalletTransaction
	Sequence int64
}

// ListTransactions returns a page of the user's transactions, newest first.
func (s *Service) ListTransactions(
	ctx context.Context, userID uuid.UUID, page database.PageRequest,
) (openapi.WalletTransactionPage, error) {
	query := s.DB.WithContext(ctx).Table("wallet_txns").
		Select(`wallet_txns.*, payments.method, payments.network, payments.booking_id,
			bookings.service, bookings.subscription_id`).
		Joins("JOIN payments ON payments.id = wallet_txns.payment_id").
		Joins("LEFT JOIN bookings ON bookings.id = payments.booking_id").
		Where("wallet_txns.user_id = ?", userID)
	rows, nextCursor, err := database.FindPage(query, page, func(row transactionRow) int64 { return row.Sequence })

	items := make([]openapi.WalletTransaction, len(rows))
	for index, row := range rows {
		items[index] = row.WalletTransaction
	}
	return openapi.WalletTransactionPage{Items: items, NextCursor: nextCursor}, err
}
