package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"soako/internal/config"
	"soako/internal/mail"
	"soako/test/smtptest"
)

func sendMail(t *testing.T, settings config.SMTP, recipient string) error {
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.SendMail(mail.Message{To: recipient, Subject: "Subject", Body: "Body"})
}

func TestSendMail_RefusesServerWithoutTLSWhenRequired(t *testing.T) {
	settings := smtptest.StartServer(t).Settings
	settings.RequireTLS = true

	assert.ErrorContains(t, sendMail(t, settings, "ama@example.com"), "does not support STARTTLS")
}

func TestSendMail_KeepsRefusedRecipientOutOfTheError(t *testing.T) {
	err := sendMail(t, smtptest.StartServer(t).Settings, smtptest.UnknownRecipient)

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), smtptest.UnknownRecipient)
}

func TestNewSMTPSender_NamesMissingFromSetting(t *testing.T) {
	_, err := mail.NewSMTPSender(config.SMTP{Host: "localhost"})

	assert.ErrorContains(t, err, "SMTP_FROM")
}

// RFC 5322 expects one, and large mailbox providers refuse mail without it.
func TestSendMail_SetsMessageID(t *testing.T) {
	server := smtptest.StartServer(t)

	require.NoError(t, sendMail(t, server.Settings, "ama@example.com"))

	assert.Regexp(t, `Message-ID: <[0-9a-f-]{36}@soako\.example>`, server.WaitForMessage(t))
}
