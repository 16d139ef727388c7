package checkout

import (
	"context"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/openapi"
)

var (
	minimumTopUp = money.MustParse("5.00")
	maximumTopUp = money.MustParse("5000.00")
)

// CreateTopUp starts a payment by mobile money or card that credits the wallet when it succeeds.
func (s *Service) CreateTopUp(
	ctx context.Context, userID uuid.UUID, idempotencyKey string, request openapi.TopUpRequest,
) (openapi.TopUpResult, error) {
	if err := validateTopUp(request); err != nil {
		return openapi.TopUpResult{}, err
	}
	payment, err := s.startPaymentOnce(ctx, userID, idempotencyKey, request,
		func(tx *database.Tx, user accounts.User) (newPayment, error) {
			payment, err := s.preparePayment(tx, user, openapi.PaymentPurposeTopUp, request.AmountGhs, request.Payment)
			if err == nil {
				err = tx.Create(&payment.Payment).Error
			}
			return payment, err
		})
	return openapi.TopUpResult{Payment: payment.ToResponse()}, err
}

func validateTopUp(request openapi.TopUpRequest) error {
	const field = "amountGhs"
	switch amount, method := request.AmountGhs, request.Payment.Method; {
	case amount.LessThan(minimumTopUp.Decimal):
		return apperror.New(openapi.ErrorCodeTopUpTooSmall, "%s %s is below the minimum %s", field, amount, minimumTopUp).
			WithField(field)
	case amount.GreaterThan(maximumTopUp.Decimal):
		return apperror.New(openapi.ErrorCodeTopUpTooLarge, "%s %s is above the maximum %s", field, amount, maximumTopUp).
			WithField(field)
	case method != openapi.PaymentMethodMomo && method != openapi.PaymentMethodCard:
		return apperror.NewInvalidField("payment.method", "must be momo or card for a top-up")
	}
	return nil
}
