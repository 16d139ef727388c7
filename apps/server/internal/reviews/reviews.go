// Package reviews lets a customer rate the driver of a completed booking.
package reviews

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"soako/internal/accounts"
	"soako/internal/apperror"
	"soako/internal/bookings"
	"soako/internal/database"
	"soako/internal/drivers"
	"soako/internal/openapi"
	"soako/internal/usertext"
)

// Service implements the review operations.
type Service struct {
	DB    *gorm.DB
	Clock clockwork.Clock
}

// CreateReview stores the one review of a completed booking.
func (s *Service) CreateReview(
	ctx context.Context, userID, bookingID uuid.UUID, input openapi.ReviewInput,
) (openapi.Review, error) {
	review := bookings.Review{
		ID: uuid.New(), BookingID: bookingID, CustomerID: userID,
		Stars: input.Stars, Comment: usertext.TrimOptional(input.Comment), CreatedAt: s.Clock.Now(),
	}
	err := s.writeReview(ctx, userID, bookingID, func(tx *database.Tx, driverID uuid.UUID) error {
		review.DriverID = driverID
		return tx.Create(&review).Error
	})
	if database.IsViolation(err, "reviews_booking_id_key") {
		err = apperror.New(openapi.ErrorCodeReviewExists, "booking %s already has a review", bookingID)
	}
	return review.ToResponse(), err
}

// UpdateReview replaces the stars and comment until the review's edit deadline.
func (s *Service) UpdateReview(
	ctx context.Context, userID, bookingID uuid.UUID, input openapi.ReviewInput,
) (openapi.Review, error) {
	var review bookings.Review
	err := s.writeReview(ctx, userID, bookingID, func(tx *database.Tx, _ uuid.UUID) error {
		if err := tx.Where("booking_id = ?", bookingID).Take(&review).Error; err != nil {
			return database.MapNotFound(err, "the review of booking", bookingID)
		}
		if s.Clock.Now().After(review.GetEditDeadline()) {
			return apperror.New(openapi.ErrorCodeReviewEditExpired, "the review's editableUntil has passed")
		}
		review.Stars, review.Comment = input.Stars, usertext.TrimOptional(input.Comment)
		return tx.Select("stars", "comment").Updates(&review).Error
	})
	return review.ToResponse(), err
}

// writeReview runs write for the customer's completed booking, then recalculates the driver's rating.
func (s *Service) writeReview(
	ctx context.Context, userID, bookingID uuid.UUID, write func(tx *database.Tx, driverID uuid.UUID) error,
) error {
	return database.RunInTransaction(ctx, s.DB, func(tx *database.Tx) error {
		booking, err := bookings.FindForCustomer(tx.DB, userID, bookingID)
		if err != nil {
			return err
		}
		if booking.Status != openapi.BookingStatusCompleted {
			return apperror.New(openapi.ErrorCodeBookingNotCompleted, "status is %s, not completed", booking.Status)
		}
		// Without the lock, each of two concurrent reviews would average without the other.
		if err := drivers.LockDriver(tx, *booking.DriverID); err != nil {
			return err
		}
		if _, err := accounts.LockUser(tx, userID); err != nil {
			return err
		}
		if err := write(tx, *booking.DriverID); err != nil {
			return err
		}
		return recalculateRating(tx, *booking.DriverID)
	})
}

func recalculateRating(tx *database.Tx, driverID uuid.UUID) error {
	return tx.Exec(`
		UPDATE drivers SET (rating_avg, rating_count) = (SELECT avg(stars), count(*) FROM reviews WHERE driver_id = user_id)
		WHERE user_id = ?`, driverID).Error
}
