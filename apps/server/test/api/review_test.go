package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func (f bookingFixture) postReview(stars int, overrides ...apitest.Object) *apitest.Response {
	return f.customer.Post(f.buildPath("/review"), apitest.Merge(apitest.Object{"stars": stars}, overrides...))
}

func (f bookingFixture) assertRating(expectedAverage float64, expectedCount int) {
	f.t.Helper()
	driver := apitest.Decode[openapi.Driver](f.driver.Get("/driver"))
	assert.InDelta(f.t, expectedAverage, driver.RatingAvg, 1e-9)
	assert.Equal(f.t, expectedCount, driver.RatingCount)
}

// Acceptance check 9.
func TestCreateReview_UpdatesRatingAndBlocksSecondReview(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")

	review := apitest.Decode[openapi.Review](f.postReview(4))

	assert.Equal(t, &review, f.getBooking().Review)
	f.postReview(1).RequireError(openapi.ErrorCodeReviewExists)
	f.assertRating(4, 1)
}

func TestCreateReview_ConcurrentReviewsAllCountInAverage(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	var submissions []func()
	for _, stars := range []int{5, 4, 2, 2} {
		job := f
		job.customer = f.SignUpCustomer()
		job.moveToNewBooking("completed", apitest.PayByCash)
		submissions = append(submissions, func() { job.postReview(stars) })
	}

	runConcurrently(submissions...)

	f.assertRating(3.25, 4)
}

func TestCreateReview_RequiresCompletedBooking(t *testing.T) {
	t.Parallel()
	for _, status := range []openapi.BookingStatus{"in_progress", "failed"} {
		startBookingFixture(t, status).postReview(5).RequireError(openapi.ErrorCodeBookingNotCompleted)
	}
}

func TestCreateReview_IsRefusedForDriver(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")

	f.driver.Post(f.buildPath("/review"), apitest.Object{"stars": 5}).RequireError(openapi.ErrorCodeNotFound)
}

func TestCreateReview_LimitsCommentByCharactersNotBytes(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	comment := strings.Repeat("ɔ👍", 250)

	f.postReview(5, apitest.Object{"comment": comment + "a"}).RequireError(openapi.ErrorCodeInvalidRequest)
	f.postReview(5, apitest.Object{"comment": comment}).RequireSuccess()

	assert.Equal(t, &comment, f.getBooking().Review.Comment)
}

func TestUpdateReview_ReplacesReviewAndRecalculatesRating(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.postReview(5).RequireSuccess()
	f.moveToNewBooking("completed")
	f.postReview(1, apitest.Object{"comment": "Late"}).RequireSuccess()

	f.customer.Put(f.buildPath("/review"), apitest.Object{"stars": 4}).RequireSuccess()

	f.assertRating(4.5, 2)
	assert.Nil(t, f.getBooking().Review.Comment)
}

func TestUpdateReview_IsAllowedForSevenDaysFromCreation(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")
	f.postReview(5).RequireSuccess()

	f.Clock.Advance(7 * 24 * time.Hour)
	f.customer.Put(f.buildPath("/review"), apitest.Object{"stars": 4}).RequireSuccess()
	f.Clock.Advance(time.Second)

	f.customer.Put(f.buildPath("/review"), apitest.Object{"stars": 3}).RequireError(openapi.ErrorCodeReviewEditExpired)
}

func TestUpdateReview_NeedsExistingReview(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "completed")

	f.customer.Put(f.buildPath("/review"), apitest.Object{"stars": 4}).RequireError(openapi.ErrorCodeNotFound)
}
