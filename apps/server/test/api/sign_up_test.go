package api_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestSignUp_CreatesCustomerWithSession(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	user := apitest.Decode[openapi.User](customer.Get("/me"))

	assert.Equal(t, customer.User, user)
	assert.Equal(t, openapi.RoleCustomer, user.Role)
}

// Scenario 19.
func TestSignUp_KeepsNameAsTypedAndNormalizesEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	customer := server.SignUpCustomer(apitest.Object{"name": "Ɔsɛi O'Brien-Kwakyɛ", "email": " Ama@Example.COM "})

	assert.Equal(t, "Ɔsɛi O'Brien-Kwakyɛ", customer.User.Name)
	assert.Equal(t, "ama@example.com", customer.User.Email)
}

func TestSignUp_StoresEveryUsualPhoneFormAsE164(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	inputs := []string{
		"024 123 4567", "0241234567", "233241234567", "+233 24 123 4567", "+233 (0)24 123 4567", "024-123-4567", " 241234567 ",
	}

	for _, input := range inputs {
		assert.Equal(t, new("+233241234567"), server.SignUpCustomer(apitest.Object{"phone": input}).User.Phone, input)
	}
}

func TestSignUp_RefusesEmailTakenInAnotherCase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignUpCustomer(apitest.Object{"email": "ama@example.com"})

	request := apitest.BuildSignUpRequest(apitest.Object{"email": "AMA@example.com"})

	server.NewAnonymousClient().Post("/auth/sign-up", request).RequireError(openapi.ErrorCodeEmailTaken)
}

func TestSignUp_NamesTheInvalidField(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewAnonymousClient()
	cases := []struct {
		field        string
		value        any
		expectedCode openapi.ErrorCode
	}{
		{"name", "   ", openapi.ErrorCodeInvalidRequest},
		{"name", 7, openapi.ErrorCodeInvalidRequest},
		{"email", "ama.example.com", openapi.ErrorCodeEmailInvalid},
		{"email", "ama@example", openapi.ErrorCodeEmailInvalid},
		{"email", "Ama <ama@example.com>", openapi.ErrorCodeEmailInvalid},
		{"password", "ɛɛɛɛɛɛɛ", openapi.ErrorCodePasswordTooShort},
		{"password", strings.Repeat("ɛ", 37), openapi.ErrorCodePasswordTooLong},
		{"phone", "024 123", openapi.ErrorCodePhoneInvalid},
		{"phone", "+44 20 7946 0958", openapi.ErrorCodePhoneInvalid},
		{"location", apitest.Object{"lat": 0, "lng": 0}, openapi.ErrorCodeLocationOutsideGhana},
	}

	for _, testCase := range cases {
		request := apitest.BuildSignUpRequest(apitest.Object{testCase.field: testCase.value})
		body := client.Post("/auth/sign-up", request).RequireError(testCase.expectedCode)
		assert.Equal(t, &testCase.field, body.Details.Field, testCase.value)
	}
}

func TestSignUp_CannotCreateDriver(t *testing.T) {
	t.Parallel()
	client := apitest.StartServer(t).NewAnonymousClient()

	response := client.Post("/auth/sign-up", apitest.BuildSignUpRequest(apitest.Object{"role": "driver"}))

	response.RequireError(openapi.ErrorCodeInvalidRequest)
}

func TestSignUp_KeepsRefusedPasswordOutOfResponseAndLog(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	request := apitest.BuildSignUpRequest(apitest.Object{"password": strings.Repeat("hunter2 ", 200)})

	body := server.NewAnonymousClient().Post("/auth/sign-up", request).RequireError(openapi.ErrorCodeInvalidRequest)

	assert.NotContains(t, body.Message+server.Log.String(), "hunter2")
}
