package api_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"soako/internal/openapi"
	"soako/test/apitest"
)

func exhaustSignInAttempts(server *apitest.Server, email string) {
	for range 10 {
		server.SignIn(email, "wrong password").RequireError(openapi.ErrorCodeCredentialsInvalid)
	}
}

// Scenario 19.
func TestSignIn_IgnoresCaseAndSpacesInEmail(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer(apitest.Object{"email": " Ama@Example.COM "})

	session := apitest.Decode[openapi.Session](server.SignIn("  aMA@example.com", apitest.Password))

	assert.Equal(t, customer.User.ID, session.User.ID)
}

func TestSignIn_AnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()

	wrongPassword := server.SignIn(customer.User.Email, "wrong password")
	unknownEmail := server.SignIn("nobody@example.com", apitest.Password)

	wrongPassword.RequireError(openapi.ErrorCodeCredentialsInvalid)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestSignIn_RefusesPasswordThatMatchesOnlyItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	password := strings.Repeat("a", 72)
	customer := server.SignUpCustomer(apitest.Object{"password": password})

	server.SignIn(customer.User.Email, password+"b").RequireError(openapi.ErrorCodeCredentialsInvalid)
}

func TestSignIn_LimitsFailedAttemptsAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email
	exhaustSignInAttempts(server, email)

	response := server.StartReplica().SignIn(email, apitest.Password)

	response.RequireError(openapi.ErrorCodeRateLimited)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestSignIn_AllowsAttemptsAfterTheLimitWindow(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email
	exhaustSignInAttempts(server, email)

	server.Clock.Advance(15 * time.Minute)

	server.SignIn(email, apitest.Password).RequireSuccess()
}

func TestSignIn_DoesNotLimitSuccessfulAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email

	for range 12 {
		server.SignIn(email, apitest.Password).RequireSuccess()
	}
}

func TestSignIn_DoesNotLimitOtherAccountsAtTheSameAddress(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	exhaustSignInAttempts(server, "nobody@example.com")

	server.SignIn(server.SignUpCustomer().User.Email, apitest.Password).RequireSuccess()
}

func TestSignOut_RevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	firstPhone := server.SignUpCustomer()
	secondPhone := server.NewSessionClient(server.SignIn(firstPhone.User.Email, apitest.Password))

	firstPhone.Post("/auth/sign-out", nil).RequireSuccess()

	firstPhone.Get("/me").RequireError(openapi.ErrorCodeUnauthenticated)
	secondPhone.Get("/me").RequireSuccess()
}

func TestSession_ExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()

	server.Clock.Advance(180 * 24 * time.Hour)

	customer.Get("/me").RequireError(openapi.ErrorCodeUnauthenticated)
}

func TestJobs_DeleteOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SignUpCustomer()
	server.Clock.Advance(180 * 24 * time.Hour)
	server.SignUpCustomer()

	server.RunDueJobs()

	assert.Equal(t, 1, apitest.QueryValue[int](server, "SELECT count(*) FROM sessions"))
}
