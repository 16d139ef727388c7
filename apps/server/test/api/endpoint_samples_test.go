package api_test

import (
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"soako/api"
	"soako/internal/openapi"
	"soako/test/apitest"
)

// ownerMarker is in every text that the owner of the sample resources typed.
const ownerMarker = "zowner"

// operationSample is a well-formed request for one operation of openapi.yaml, aimed at the owner's resources.
type operationSample struct {
	operation    *openapi3.Operation
	method, path string
	query        apitest.Object
	body         apitest.Object
	// namesResource is true when the path or the body holds the id of one of the owner's resources.
	namesResource bool
}

func (s operationSample) isPublic() bool {
	return s.operation.Security != nil && len(*s.operation.Security) == 0
}

func (s operationSample) send(client *apitest.Client) *apitest.Response {
	return client.WithNewIdempotencyKey().Send(s.method, s.path+apitest.EncodeQuery(s.query), s.body)
}

// sampleAccount owns one resource of every kind.
type sampleAccount struct {
	server        *apitest.Server
	owner, driver *apitest.Client
	// idByCollection maps the first segment of a path to the id of the owner's resource there.
	idByCollection map[string]string
}

func createSampleAccount(t *testing.T) sampleAccount {
	server := apitest.StartServer(t)
	server.InsertPrices()
	owner, driver := server.SignUpCustomer(apitest.Object{"name": ownerMarker}), server.CreateDriver()
	payment := apitest.DecodePayment(owner.TopUp("5000.00", apitest.Object{"payment": apitest.Object{"method": "card", "saveCard": true}}))
	server.SubmitCardPage(payment, "approve", "visa")
	server.AdvanceClock(time.Minute)
	photoURL := owner.UploadPhoto()
	place := owner.SavePlace(apitest.Object{"landmark": ownerMarker, "photoUrl": photoURL})
	booking := owner.BookRubbish(driver, apitest.Object{"placeId": place.ID})
	driver.AdvanceBooking(booking.ID, openapi.BookingStatusAssigned)
	owner.OpenSocket().Send("message", apitest.Object{"bookingId": booking.ID, "text": ownerMarker}).RequireSuccess()

	return sampleAccount{server, owner, driver, map[string]string{
		"places":        place.ID.String(),
		"media":         strings.TrimPrefix(photoURL, "/media/"),
		"payments":      payment.ID.String(),
		"cards":         apitest.Decode[openapi.SavedCardPage](owner.Get("/cards")).Items[0].ID.String(),
		"bookings":      booking.ID.String(),
		"subscriptions": owner.CreateSubscription().ID.String(),
	}}
}

// buildBodies returns a valid body for each request schema, with as many of its optional fields as fit together.
func (a sampleAccount) buildBodies() map[string]apitest.Object {
	type object = apitest.Object
	placeID, photoURL := a.idByCollection["places"], "/media/"+a.idByCollection["media"]
	trip := object{
		"service": "cargo", "details": object{"goodsDescription": "A fridge"}, "placeId": placeID, "photos": []any{photoURL},
		"dropLat": 5.6, "dropLng": -0.18, "dropAddressText": "Airport", "scheduledFor": "2027-01-12T10:00:00Z",
	}
	quote := apitest.Decode[openapi.Quote](a.owner.Post("/quotes", trip))
	return map[string]object{
		"AbandonRequest": {"reason": "Flat tyre"},
		"Availability":   {"online": true},
		"BookingRequest": trip,
		"CheckoutRequest": apitest.Merge(trip, object{
			"driverId": a.driver.User.ID.String(), "expectedTotalGhs": quote.TotalGhs.String(), "payment": object{"method": "wallet"},
		}),
		"DeletionRequest":          {"password": "not the password"},
		"DeviceToken":              {"token": "token", "platform": "android"},
		"NotificationSettings":     {"bookingUpdates": true, "chatMessages": false, "paymentUpdates": true, "subscriptionUpdates": true},
		"OtpRequest":               {"otp": "123456"},
		"PasswordChangeRequest":    {"currentPassword": apitest.Password, "newPassword": apitest.Password},
		"PasswordResetCodeRequest": {"email": "nobody@example.com"},
		"PasswordResetRequest":     {"email": "nobody@example.com", "code": "123456", "password": apitest.Password},
		"PaymentWebhook":           {"reference": uuid.NewString()},
		"PlaceInput":               apitest.BuildPlaceInput(object{"ghanaPostGps": "GA-059-3733"}),
		"ProblemReportInput":       {"reason": "other", "note": "A note"},
		"ReadMarker":               {"sequence": 1},
		"ReviewInput":              {"stars": 4, "comment": "Good"},
		"SignInRequest":            {"email": "nobody@example.com", "password": apitest.Password},
		"SignUpRequest":            apitest.BuildSignUpRequest(),
		"SkipRequest":              {"nextRunAt": "2027-01-14T07:00:00Z"},
		"StatusRequest":            {"status": "en_route"},
		"SubscriptionInput":        {"placeId": placeID, "size": "small", "weekday": 4, "frequency": "weekly", "timeOfDay": "08:00"},
		"TimedPosition":            {"lat": 5.56, "lng": -0.18, "at": a.server.Clock.Now().Format(time.RFC3339)},
		"TopUpRequest":             {"amountGhs": "50.00", "payment": object{"method": "card", "savedCardId": a.idByCollection["cards"]}},
		"UserUpdate":               {"name": "Esi", "phone": "0241234567"},
	}
}

var sampleQueryValues = apitest.Object{
	"query": "osu", "lat": 5.56, "lng": -0.18, "fromLat": 5.56, "fromLng": -0.18, "toLat": 5.6, "toLng": -0.18,
	"scope": "current", "limit": 10, "cursor": "1000", "size": "thumbnail", "after": nil,
}

// listSamples returns a sample for every operation, and fails when openapi.yaml has gained one that it cannot build.
func (a sampleAccount) listSamples(t *testing.T) []operationSample {
	document, err := api.LoadDocument()
	require.NoError(t, err)
	bodies := a.buildBodies()

	var samples []operationSample
	for _, path := range slices.Sorted(maps.Keys(document.Paths.Map())) {
		operations := document.Paths.Value(path).Operations()
		for _, method := range slices.Sorted(maps.Keys(operations)) {
			sample := operationSample{operation: operations[method], method: method, path: path, query: apitest.Object{}}
			if strings.Contains(path, "{id}") {
				collection := strings.Split(path, "/")[1]
				require.Contains(t, a.idByCollection, collection)
				sample.path, sample.namesResource = strings.Replace(path, "{id}", a.idByCollection[collection], 1), true
			}
			for _, parameter := range sample.operation.Parameters {
				if name := parameter.Value.Name; parameter.Value.In == openapi3.ParameterInQuery {
					require.Contains(t, sampleQueryValues, name)
					sample.query[name] = sampleQueryValues[name]
				}
			}
			if body := sample.operation.RequestBody; body != nil && body.Value.GetMediaType("application/json") != nil {
				schemaName := strings.TrimPrefix(body.Value.GetMediaType("application/json").Schema.Ref, "#/components/schemas/")
				require.Contains(t, bodies, schemaName)
				sample.body = bodies[schemaName]
				sample.namesResource = sample.namesResource || sample.body["placeId"] != nil || schemaName == "TopUpRequest"
			}
			samples = append(samples, sample)
		}
	}
	// Signing out goes last, because it ends the session that the other samples use.
	signOutIndex := slices.IndexFunc(samples, func(sample operationSample) bool { return sample.path == "/auth/sign-out" })
	return slices.Concat(samples[signOutIndex+1:], samples[:signOutIndex+1])
}
