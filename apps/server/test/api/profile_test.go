package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func TestUpdateUser_ChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	expectedUser := customer.User
	expectedUser.Name = "Ama Serwaa"

	customer.Patch("/me", apitest.Object{"name": " Ama Serwaa "}).RequireSuccess()

	assert.Equal(t, expectedUser, apitest.Decode[openapi.User](customer.Get("/me")))
}

func TestUpdateUser_RemovesPhoneGivenAsEmptyString(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()

	customer.Patch("/me", apitest.Object{"phone": ""}).RequireSuccess()

	assert.Nil(t, apitest.Decode[openapi.User](customer.Get("/me")).Phone)
}

func TestGetUser_ShowsRoleChangeWithoutNewSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()

	server.ExecuteSQL("UPDATE users SET role = 'driver' WHERE id = ?", customer.User.ID)

	assert.Equal(t, openapi.RoleDriver, apitest.Decode[openapi.User](customer.Get("/me")).Role)
}

func TestChangePassword_ReplacesThePassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()

	customer.Put("/me/password", apitest.Object{"currentPassword": apitest.Password, "newPassword": "new password"}).RequireSuccess()

	server.SignIn(customer.User.Email, apitest.Password).RequireError(openapi.ErrorCodeCredentialsInvalid)
	server.SignIn(customer.User.Email, "new password").RequireSuccess()
}

func TestChangePassword_RevokesOnlyTheOtherSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	thisPhone := server.SignUpCustomer()
	otherPhone := server.NewSessionClient(server.SignIn(thisPhone.User.Email, apitest.Password))

	thisPhone.Put("/me/password", apitest.Object{"currentPassword": apitest.Password, "newPassword": "new password"}).RequireSuccess()

	thisPhone.Get("/me").RequireSuccess()
	otherPhone.Get("/me").RequireError(openapi.ErrorCodeUnauthenticated)
}

func TestChangePassword_LimitsGuessesAtTheCurrentPassword(t *testing.T) {
	t.Parallel()
	customer := apitest.StartServer(t).SignUpCustomer()
	request := apitest.Object{"currentPassword": "a guess", "newPassword": "new password"}
	for range 10 {
		customer.Put("/me/password", request).RequireError(openapi.ErrorCodePasswordIncorrect)
	}

	customer.Put("/me/password", request).RequireError(openapi.ErrorCodeRateLimited)
}
