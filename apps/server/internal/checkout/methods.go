package checkout

import (
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/openapi"
	"soako/internal/payments"
	"soako/internal/phone"
)

const (
	mobileMoneyTimeout = 5 * time.Minute
	cardTimeout        = 15 * time.Minute

	maxUnpaidBookingCount = 3
)

var scriptSchemes = []string{"javascript", "data", "vbscript"}

// newPayment is a payment with the request that the gateway must get after the commit, if any.
type newPayment struct {
	payments.Payment
	chargeRequest *payments.ChargeRequest
}

// preparePayment checks that user may pay by choice, and returns the row to insert.
func (s *Service) preparePayment(
	tx *database.Tx, user accounts.User, purpose openapi.PaymentPurpose, amount money.Amount, choice openapi.PaymentChoice,
) (newPayment, error) {
	payment := newPayment{Payment: payments.Payment{
		ID: uuid.New(), UserID: user.ID, Purpose: purpose, Method: choice.Method, AmountGhs: amount,
		// PostgreSQL stores microseconds, and a repeated request must return the same times.
		CreatedAt: s.Clock.Now().UTC().Truncate(time.Microsecond),
	}}
	var err error
	switch choice.Method {
	case openapi.PaymentMethodWallet:
		payment.Status = openapi.PaymentStatusSucceeded
	case openapi.PaymentMethodCash:
		payment.Status, err = openapi.PaymentStatusPending, requireCashAllowed(tx, user)
	default:
		err = s.prepareCharge(tx, &payment, user, choice)
	}
	return payment, err
}

func requireCashAllowed(tx *database.Tx, customer accounts.User) error {
	if customer.Phone == nil {
		return apperror.New(openapi.ErrorCodePhoneRequired, "payment method cash needs a phone number on the account")
	}
	var unpaidCount int64
	err := tx.Model(&payments.Payment{}).
		Where("user_id = ? AND method = 'cash' AND status = 'pending'", customer.ID).Count(&unpaidCount).Error
	if err == nil && unpaidCount >= maxUnpaidBookingCount {
		err = apperror.New(openapi.ErrorCodeUnpaidLimitReached,
			"the customer has %d open unpaid bookings; the limit is %d", unpaidCount, maxUnpaidBookingCount)
	}
	return err
}

func (s *Service) prepareCharge(tx *database.Tx, payment *newPayment, user accounts.User, choice openapi.PaymentChoice) error {
	if err := s.requireGateway(); err != nil {
		return err
	}
	payment.Status = openapi.PaymentStatusInitiated
	payment.NextPollAt = new(payment.CreatedAt.Add(openPollInterval))

	var err error
	if choice.Method == openapi.PaymentMethodMomo {
		err = prepareMobileMoney(payment, user, choice)
	} else {
		err = prepareCard(tx, payment, user, choice)
	}
	if err != nil {
		return err
	}
	return s.countCharge(tx, payment.Payment)
}

func prepareMobileMoney(payment *newPayment, user accounts.User, choice openapi.PaymentChoice) error {
	if choice.Phone == nil {
		return apperror.NewInvalidField("payment.phone", "is required for method momo")
	}
	if choice.Network == nil {
		return apperror.NewInvalidField("payment.network", "is required for method momo")
	}
	number, err := phone.NormalizeMobile("payment.phone", *choice.Phone)
	payment.Phone, payment.Network = &number, choice.Network
	payment.ExpiresAt = new(payment.CreatedAt.Add(mobileMoneyTimeout))
	payment.chargeRequest = buildChargeRequest(payment.Payment, user, payments.ChargeMobileMoney)
	return err
}

func prepareCard(tx *database.Tx, payment *newPayment, user accounts.User, choice openapi.PaymentChoice) error {
	if choice.ReturnURL != nil {
		address, err := url.Parse(*choice.ReturnURL)
		if err != nil || !address.IsAbs() || slices.Contains(scriptSchemes, address.Scheme) {
			return apperror.NewInvalidField("payment.returnUrl", "must be an absolute web or app URL")
		}
	}
	payment.ExpiresAt = new(payment.CreatedAt.Add(cardTimeout))
	payment.chargeRequest = buildChargeRequest(payment.Payment, user, payments.ChargeHostedCard)
	payment.chargeRequest.ReturnURL = choice.ReturnURL
	if choice.SavedCardID == nil {
		payment.ShouldSaveCard = choice.SaveCard != nil && *choice.SaveCard
		return nil
	}
	card, err := payments.FindCard(tx.DB, user.ID, *choice.SavedCardID)
	payment.CardBrand, payment.CardLast4 = &card.Brand, &card.Last4
	payment.chargeRequest.Method, payment.chargeRequest.CardToken = payments.ChargeCardToken, &card.ProviderToken
	return err
}
