package checkout

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"

	"github.com/google/uuid"

	"soako/internal/apperror"
	"soako/internal/openapi"
	"soako/internal/payments"
)

// ReceiveWebhook polls the payment that a signed body names. Nothing else in the body is trusted.
func (s *Service) ReceiveWebhook(ctx context.Context, body []byte, signature string) error {
	if s.Gateway == nil || !s.isSignatureValid(body, signature) {
		return apperror.New(openapi.ErrorCodeUnauthenticated, "X-Signature is not the HMAC-SHA256 of the body")
	}
	var webhook openapi.PaymentWebhook
	if json.Unmarshal(body, &webhook) != nil || webhook.Reference == uuid.Nil {
		return apperror.NewInvalidField("reference", "must be a UUID")
	}

	var unsettledCount int64
	err := s.DB.WithContext(ctx).Model(&payments.Payment{}).
		Where("id = ? AND expires_at IS NOT NULL AND received_minor IS NULL", webhook.Reference).Count(&unsettledCount).Error
	// An unknown reference is acknowledged too, or the gateway would keep sending it.
	if err != nil || unsettledCount == 0 {
		return err
	}
	return s.pollPayment(ctx, webhook.Reference)
}

func (s *Service) isSignatureValid(body []byte, signature string) bool {
	actualDigest, err := hex.DecodeString(signature)
	hash := hmac.New(sha256.New, s.WebhookSecret)
	hash.Write(body)
	return err == nil && len(s.WebhookSecret) > 0 && hmac.Equal(hash.Sum(nil), actualDigest)
}
