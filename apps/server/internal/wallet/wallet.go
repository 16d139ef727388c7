// Package wallet keeps each user's balance and its append-only transactions.
package wallet

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/openapi"
)

// Service implements the wallet operations.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// Transfer is a positive amount that a payment moves into or out of a wallet.
type Transfer struct {
	UserID    uuid.UUID
	PaymentID uuid.UUID
	Amount    money.Amount
}

// GetWallet returns the user's wallet.
func (s *Service) GetWallet(ctx context.Context, userID uuid.UUID) (openapi.Wallet, error) {
	return findWallet(s.DB.WithContext(ctx), userID)
}

// findWallet returns a balance of 0 before the first credit.
func findWallet(db *gorm.DB, userID uuid.UUID) (openapi.Wallet, error) {
	var wallet openapi.Wallet
	err := db.Raw(`SELECT balance_ghs FROM wallets WHERE user_id = ?`, userID).Scan(&wallet).Error
	return wallet, err
}

// RequireBalance returns a balance_insufficient error unless the balance covers amount.
// The answer holds while the caller has the user's lock, which every debit takes.
func RequireBalance(db *gorm.DB, userID uuid.UUID, amount money.Amount) error {
	wallet, err := findWallet(db, userID)
	if err == nil && wallet.BalanceGhs.LessThan(amount.Decimal) {
		return newInsufficientBalanceError(amount)
	}
	return err
}

// Credit adds a top-up or a refund. PostgreSQL refuses a second credit for the same payment.
func (s *Service) Credit(tx *database.Tx, transactionType openapi.WalletTransactionType, transfer Transfer) error {
	return tx.Exec(`
		WITH wallet AS (
			INSERT INTO wallets (user_id, balance_ghs) VALUES (@userID, @amount)
			ON CONFLICT (user_id) DO UPDATE SET balance_ghs = wallets.balance_ghs + excluded.balance_ghs
			RETURNING user_id, balance_ghs
		)`+insertTransactionSQL, s.buildArguments(transactionType, transfer)).Error
}

// Debit takes a charge, or returns a balance_insufficient error.
func (s *Service) Debit(tx *database.Tx, transfer Transfer) error {
	charge := transfer
	charge.Amount = money.New(transfer.Amount.Neg())
	result := tx.Exec(`
		WITH wallet AS (
			UPDATE wallets SET balance_ghs = balance_ghs + @amount
			WHERE user_id = @userID AND balance_ghs + @amount >= 0
			RETURNING user_id, balance_ghs
		)`+insertTransactionSQL, s.buildArguments(openapi.WalletTransactionTypeCharge, charge))
	if result.Error == nil && result.RowsAffected == 0 {
		return newInsufficientBalanceError(transfer.Amount)
	}
	return result.Error
}

// The row takes its sequence while the wallet row is locked, so sequence order is balance order.
const insertTransactionSQL = `
		INSERT INTO wallet_txns (user_id, type, amount_ghs, balance_after, payment_id, created_at)
		SELECT user_id, @type, @amount, balance_ghs, @paymentID, @now FROM wallet`

func (s *Service) buildArguments(transactionType openapi.WalletTransactionType, transfer Transfer) map[string]any {
	return map[string]any{
		"userID": transfer.UserID, "paymentID": transfer.PaymentID, "amount": transfer.Amount,
		"type": transactionType, "now": s.Clock.Now(),
	}
}

func newInsufficientBalanceError(amount money.Amount) error {
	return apperror.New(openapi.ErrorCodeBalanceInsufficient, "the wallet balance is below totalGhs %s", amount)
}
