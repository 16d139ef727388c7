package api_test

import (
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/app"
	"soako/internal/config"
	"soako/internal/mail"
	"soako/internal/openapi"
	"soako/test/apitest"
	"soako/test/smtptest"
)

var resetCodePattern = regexp.MustCompile(`code is (\d{6})`)

func requestResetCode(server *apitest.Server, email string) *apitest.Response {
	return server.NewAnonymousClient().Post("/auth/password-reset-codes", apitest.Object{"email": email})
}

func receiveResetCode(server *apitest.Server, email string) string {
	requestResetCode(server, email).RequireSuccess()
	server.App.Services.Accounts.WaitForPendingMail()
	return resetCodePattern.FindStringSubmatch(server.Mail.GetLastBody(email))[1]
}

func resetPassword(server *apitest.Server, email, code string) *apitest.Response {
	return server.NewAnonymousClient().Post("/auth/password-resets",
		apitest.Object{"email": email, "code": code, "password": "new password"})
}

func TestResetPassword_SetsPasswordWithCodeSentBySMTP(t *testing.T) {
	t.Parallel()
	smtpServer := smtptest.StartServer(t)
	sender, err := mail.NewSMTPSender(smtpServer.Settings)
	require.NoError(t, err)
	server := apitest.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.MailSender = sender })
	email := server.SignUpCustomer().User.Email
	requestResetCode(server, email).RequireSuccess()
	message := smtpServer.WaitForMessage(t)

	resetPassword(server, email, resetCodePattern.FindStringSubmatch(message)[1]).RequireSuccess()

	assert.Contains(t, message, "To: "+email)
	server.SignIn(email, "new password").RequireSuccess()
}

func TestResetPassword_AcceptsCodeTypedWithSeparators(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email
	code := receiveResetCode(server, email)

	resetPassword(server, email, " "+code[:3]+" "+code[3:]).RequireSuccess()
}

func TestResetPassword_RevokesExistingSessions(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	customer := server.SignUpCustomer()

	resetPassword(server, customer.User.Email, receiveResetCode(server, customer.User.Email)).RequireSuccess()

	customer.Get("/me").RequireError(openapi.ErrorCodeUnauthenticated)
}

func TestResetPassword_RefusesUsedCode(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email
	code := receiveResetCode(server, email)
	resetPassword(server, email, code).RequireSuccess()

	resetPassword(server, email, code).RequireError(openapi.ErrorCodeResetCodeInvalid)
}

func TestResetPassword_RefusesCodeAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email
	code := receiveResetCode(server, email)

	server.Clock.Advance(15 * time.Minute)

	resetPassword(server, email, code).RequireError(openapi.ErrorCodeResetCodeInvalid)
}

func TestResetPassword_RefusesRightCodeAfterFiveWrongOnes(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	email := server.SignUpCustomer().User.Email
	code := receiveResetCode(server, email)
	for range 5 {
		resetPassword(server, email, "1234567").RequireError(openapi.ErrorCodeResetCodeInvalid)
	}

	resetPassword(server, email, code).RequireError(openapi.ErrorCodeResetCodeInvalid)
}

func TestResetPassword_RefusesUnknownEmailLikeWrongCode(t *testing.T) {
	t.Parallel()

	resetPassword(apitest.StartServer(t), "nobody@example.com", "123456").RequireError(openapi.ErrorCodeResetCodeInvalid)
}

func TestSendPasswordResetCode_AllowsThreeAnHourWhetherOrNotTheAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	for _, email := range []string{server.SignUpCustomer().User.Email, "nobody@example.com"} {
		for range 3 {
			requestResetCode(server, email).RequireSuccess()
		}
		requestResetCode(server, email).RequireError(openapi.ErrorCodeRateLimited)
	}
}

func TestSendPasswordResetCode_IsUnavailableWithoutSMTP(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.MailSender = nil })

	requestResetCode(server, "ama@example.com").RequireError(openapi.ErrorCodePasswordResetUnavailable)
}
