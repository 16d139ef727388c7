package subscriptions

import (
	"fmt"

	"soako/internal/accra"
	"soako/internal/apperror"
	"soako/internal/database"
	"soako/internal/money"
	"soako/internal/notifications"
	"soako/internal/openapi"
	"soako/internal/pricing"
	"soako/internal/wallet"
)

func (s *Service) warnAboutLowBalance(tx *database.Tx, row *subscription) error {
	if err := tx.Model(row).Update("warned_for", row.NextRunAt).Error; err != nil {
		return err
	}
	amountDue, err := sumChargesUntilPickup(tx, row)
	if err != nil {
		return err
	}
	if err := wallet.RequireBalance(tx.DB, row.CustomerID, amountDue); !apperror.HasCode(err, openapi.ErrorCodeBalanceInsufficient) {
		return err
	}
	return s.Notifications.Notify(tx, notifications.Draft{
		UserID: row.CustomerID, SubscriptionID: &row.ID,
		Type: openapi.NotificationTypeSubscriptionBalanceLow, Title: "Top up for your next pickup",
		Body: fmt.Sprintf("Your wallet needs %s a day before your pickup on %s.",
			amountDue.Format(), accra.FormatDateTime(row.NextRunAt)),
	})
}

// sumChargesUntilPickup includes the customer's other subscriptions that draw on the wallet no later than row.
func sumChargesUntilPickup(tx *database.Tx, row *subscription) (money.Amount, error) {
	var dueRows []subscription
	err := tx.Find(&dueRows, "customer_id = ? AND status = 'active' AND next_run_at <= ?", row.CustomerID, row.NextRunAt).Error
	if err != nil {
		return money.Amount{}, err
	}
	var total money.Amount
	for _, dueRow := range dueRows {
		rule, err := pricing.FindRule(tx.DB, dueRow.getService(), string(dueRow.Size))
		if err != nil && !apperror.HasCode(err, openapi.ErrorCodeServiceUnpriced) {
			return money.Amount{}, err
		}
		total = money.New(total.Add(rule.BaseGhs.Decimal))
	}
	return total, nil
}
