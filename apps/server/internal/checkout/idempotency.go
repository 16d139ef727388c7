package checkout

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/openapi"
	"soako/internal/payments"
)

// The app stores a key before sending, and may repeat the request after weeks offline.
const idempotencyKeyLifetime = 30 * 24 * time.Hour

// idempotencyKey is a row of idempotency_keys.
type idempotencyKey struct {
	UserID      uuid.UUID
	Key         string
	RequestHash []byte
	PaymentID   uuid.UUID
	CreatedAt   time.Time
}

// startPaymentOnce runs insertPayment under the user's lock, commits, and then sends the charge if there is one.
// When key has been used, it returns that payment's current state instead. A refused request does not use up its key.
func (s *Service) startPaymentOnce(
	ctx context.Context, userID uuid.UUID, key string, request any,
	insertPayment func(*database.Tx, accounts.User) (newPayment, error),
) (payments.Payment, error) {
	encodedRequest, err := json.Marshal(request)
	if err != nil {
		return payments.Payment{}, err
	}
	requestHash := sha256.Sum256(encodedRequest)

	var payment newPayment
	err = database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		user, err := accounts.LockUser(tx, userID)
		if err != nil {
			return err
		}
		var record idempotencyKey
		lookup := tx.Find(&record, "user_id = ? AND key = ?", userID, key)
		if lookup.Error != nil {
			return lookup.Error
		}
		if lookup.RowsAffected > 0 {
			payment.Payment, err = findRepeatedPayment(tx, record, requestHash[:])
			return err
		}
		if payment, err = insertPayment(tx, user); err != nil {
			return err
		}
		return tx.Create(&idempotencyKey{
			UserID: userID, Key: key, RequestHash: requestHash[:], PaymentID: payment.ID, CreatedAt: s.Clock.Now(),
		}).Error
	})
	if err != nil || payment.chargeRequest == nil {
		return payment.Payment, err
	}
	return s.sendCharge(ctx, *payment.chargeRequest)
}

func findRepeatedPayment(tx *database.Tx, record idempotencyKey, requestHash []byte) (payments.Payment, error) {
	if !bytes.Equal(record.RequestHash, requestHash) {
		return payments.Payment{}, apperror.New(openapi.ErrorCodeIdempotencyKeyReused,
			"Idempotency-Key was already used with another request body")
	}
	return payments.FindPayment(tx.DB, record.UserID, record.PaymentID)
}

// DeleteExpiredIdempotencyKeys removes the keys that are older than idempotencyKeyLifetime.
func (s *Service) DeleteExpiredIdempotencyKeys(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&idempotencyKey{}, "created_at < ?", s.Clock.Now().Add(-idempotencyKeyLifetime)).Error
}
