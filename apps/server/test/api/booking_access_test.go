package api_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/api"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// assertNoBookingAccess calls every operation under /bookings/{id}, so one that is added later is covered too.
func (f bookingFixture) assertNoBookingAccess(client *apitest.Client, expectedCode openapi.ErrorCode) {
	f.t.Helper()
	validBodies := map[string]any{
		"/status": apitest.Object{"status": "assigned"}, "/abandon": apitest.Object{"reason": "Flat tyre"},
		"/messages/read": apitest.Object{"sequence": 1},
		"/review":        apitest.Object{"stars": 1}, "/problem-reports": apitest.Object{"reason": "other"},
	}
	document, err := api.LoadDocument()
	require.NoError(f.t, err)
	for path, item := range document.Paths.Map() {
		suffix, isBookingPath := strings.CutPrefix(path, "/bookings/{id}")
		if !isBookingPath {
			continue
		}
		for method := range item.Operations() {
			body := validBodies[suffix]
			if method == http.MethodGet {
				body = nil
			}
			client.Send(method, f.buildPath(suffix), body).RequireError(expectedCode)
		}
	}
}

func TestBookingEndpoints_GiveOtherUserAndPreviousDriverNothing(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")
	previousDriver, otherUser := f.driver, f.SignUpCustomer()
	f.driver = f.createDriverAt(3)
	previousDriver.DeclineBooking(f.id).RequireSuccess()

	for _, status := range []openapi.BookingStatus{"pending", "en_route", "completed"} {
		f.moveToStatus(status)
		for _, client := range []*apitest.Client{previousDriver, otherUser} {
			f.assertNoBookingAccess(client, openapi.ErrorCodeNotFound)
			assert.Empty(t, append(listBookingIDs(client, "current"), listBookingIDs(client, "past")...))
		}
	}
}

func TestBookingEndpoints_GiveSignedOutSessionNothing(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "assigned")

	for _, client := range []*apitest.Client{f.customer, f.driver} {
		client.Post("/auth/sign-out", nil).RequireSuccess()

		f.assertNoBookingAccess(client, openapi.ErrorCodeUnauthenticated)
		client.Get("/bookings?scope=current").RequireError(openapi.ErrorCodeUnauthenticated)
	}
}

func TestGetBooking_ShowsEachSideWhatItsStatusAllows(t *testing.T) {
	t.Parallel()
	for _, status := range allBookingStatuses {
		t.Run(string(status), func(t *testing.T) {
			t.Parallel()
			f := startBookingFixture(t, "completed")
			place := f.customer.SavePlace(apitest.Object{"photoUrl": f.customer.UploadPhoto(), "ghanaPostGps": "GA-059-3733"})
			f.moveToNewBooking(status, apitest.Object{"placeId": place.ID})
			isOpen, isAccepted := slices.Contains(allBookingStatuses[:5], status), status != "pending"

			asCustomer, asDriver := f.getBooking(), f.driver.GetBooking(f.id)

			assert.Equal(t, isAccepted, asCustomer.Driver.Phone != nil, "the driver's phone")
			assert.Equal(t, place.PhotoURL, asCustomer.Location.PhotoURL)
			assert.Nil(t, asCustomer.DriverDistanceMeters)
			assert.Equal(t, isAccepted && isOpen, asDriver.Customer.Phone != nil, "the customer's phone")
			assert.Equal(t, isOpen, asDriver.Location.PhotoURL != nil, "the house photo")
			assert.Equal(t, isOpen, asDriver.Location.Landmark != nil, "the landmark")
			assert.Equal(t, isOpen, asDriver.Location.GhanaPostGps != nil, "the GhanaPostGPS address")
			assert.Equal(t, isOpen, asDriver.DriverDistanceMeters != nil, "the driver's distance")
			assert.Nil(t, asDriver.PlaceID)
		})
	}
}

func TestGetBooking_SharesNoPhoneWhenOfferWasNeverAccepted(t *testing.T) {
	t.Parallel()
	f := startBookingFixture(t, "pending")

	f.customer.CancelBooking(f.id).RequireSuccess()

	assert.Nil(t, f.getBooking().Driver.Phone)
	assert.Nil(t, f.driver.GetBooking(f.id).Customer.Phone)
}
