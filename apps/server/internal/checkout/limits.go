package checkout

import (
	"time"

	"gorm.io/gorm"

	"soako/internal/database"
	"soako/internal/payments"
	"soako/internal/ratelimit"
)

// A charge that succeeds is taken off the count, so these limit only unsolicited prompts and card testing.
var (
	chargesPerUser  = ratelimit.Limit{Name: "unpaid charges per user", MaxCount: 20, Window: 15 * time.Minute}
	chargesPerPhone = ratelimit.Limit{Name: "unpaid charges per phone number", MaxCount: 10, Window: 15 * time.Minute}
	codesPerPayment = ratelimit.Limit{Name: "codes per payment", MaxCount: 5, Window: cardTimeout}
)

// countCharge counts within tx, so a refused or repeated request is not counted.
func (s *Service) countCharge(tx *database.Tx, payment payments.Payment) error {
	limiter, ctx := s.newLimiter(tx.DB), tx.Statement.Context
	if err := limiter.CountAttempt(ctx, chargesPerUser, payment.UserID.String()); err != nil || payment.Phone == nil {
		return err
	}
	return limiter.CountAttempt(ctx, chargesPerPhone, *payment.Phone)
}

func (s *Service) uncountCharge(tx *database.Tx, payment payments.Payment) error {
	limiter, ctx := s.newLimiter(tx.DB), tx.Statement.Context
	if err := limiter.UncountAttempt(ctx, chargesPerUser, payment.UserID.String()); err != nil || payment.Phone == nil {
		return err
	}
	return limiter.UncountAttempt(ctx, chargesPerPhone, *payment.Phone)
}

func (s *Service) newLimiter(db *gorm.DB) *ratelimit.SharedLimiter {
	return &ratelimit.SharedLimiter{DB: db, Clock: s.Clock}
}
