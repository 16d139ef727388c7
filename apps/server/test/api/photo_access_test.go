package api_test

import (
	"testing"
	"time"

	"soako/internal/openapi"
	"soako/test/apitest"
)

// photoBooking is a pending booking with a photo attached in every way that a customer can.
type photoBooking struct {
	server                        *apitest.Server
	customer, driver              *apitest.Client
	booking                       openapi.Booking
	houseURL, bookingURL, chatURL string
}

func createPhotoBooking(t *testing.T) photoBooking {
	server, customer := startServerWithFundedCustomer(t)
	b := photoBooking{
		server: server, customer: customer, driver: server.CreateDriver(),
		houseURL: customer.UploadPhoto(), bookingURL: customer.UploadPhoto(), chatURL: customer.UploadPhoto(),
	}
	place := customer.SavePlace(apitest.Object{"photoUrl": b.houseURL})
	b.booking = customer.BookRubbish(b.driver, apitest.Object{"placeId": place.ID, "photos": []string{b.bookingURL}})
	customer.OpenSocket().Send("message", apitest.Object{"bookingId": b.booking.ID, "imageUrl": b.chatURL}).RequireSuccess()
	return b
}

func (b photoBooking) listURLs() []string {
	return []string{b.houseURL, b.bookingURL, b.chatURL}
}

func TestDownloadMedia_ServesAttachedPhotosToTheCurrentDriver(t *testing.T) {
	t.Parallel()
	b := createPhotoBooking(t)

	for _, url := range b.listURLs() {
		b.driver.Get(url).RequireSuccess()
	}
}

func TestDownloadMedia_HidesUnattachedPhotoFromTheDriver(t *testing.T) {
	t.Parallel()
	b := createPhotoBooking(t)

	b.driver.Get(b.customer.UploadPhoto()).RequireError(openapi.ErrorCodeNotFound)
}

func TestDownloadMedia_HidesPhotosFromOtherUserPreviousDriverAndSignedOutSession(t *testing.T) {
	t.Parallel()
	b := createPhotoBooking(t)
	otherUser := b.server.SignUpCustomer()

	b.driver.DeclineBooking(b.booking.ID).RequireSuccess()
	b.customer.Post("/auth/sign-out", nil).RequireSuccess()

	for _, url := range b.listURLs() {
		otherUser.Get(url).RequireError(openapi.ErrorCodeNotFound)
		b.driver.Get(url).RequireError(openapi.ErrorCodeNotFound)
		b.customer.Get(url).RequireError(openapi.ErrorCodeUnauthenticated)
	}
}

func TestDownloadMedia_HidesHousePhotoFromTheDriverWhenTheJobEnds(t *testing.T) {
	t.Parallel()
	b := createPhotoBooking(t)

	b.driver.AdvanceBooking(b.booking.ID, openapi.BookingStatusCompleted)

	b.driver.Get(b.houseURL).RequireError(openapi.ErrorCodeNotFound)
}

func TestDownloadMedia_ServesProofPhotoToTheCustomer(t *testing.T) {
	t.Parallel()
	b := createPhotoBooking(t)
	b.driver.AdvanceBooking(b.booking.ID, openapi.BookingStatusInProgress)
	proofURL := b.driver.UploadPhoto()

	b.driver.RequestStatus(b.booking.ID, openapi.BookingStatusCompleted, apitest.Object{"proofPhotoUrl": proofURL}).RequireSuccess()

	b.customer.Get(proofURL).RequireSuccess()
}

func TestJobs_KeepPhotosOfABookingWhosePlaceIsDeleted(t *testing.T) {
	t.Parallel()
	b := createPhotoBooking(t)
	b.customer.Delete("/places/" + b.booking.PlaceID.String()).RequireSuccess()

	b.server.AdvanceClock(8 * 24 * time.Hour)

	for _, url := range b.listURLs() {
		b.customer.Get(url).RequireSuccess()
	}
}
