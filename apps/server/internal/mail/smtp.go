// Package mail sends e-mail by SMTP.
package mail

import (
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/go-mail/mail/v2"
	"github.com/google/uuid"

	"soako/internal/config"
)

// Message is a plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers e-mail.
type Sender interface {
	SendMail(message Message) error
}

func init() {
	// The library sets its deadline only after the greeting, so a silent server would block it forever.
	gomail.NetDialTimeout = func(network, address string, timeout time.Duration) (net.Conn, error) {
		connection, err := net.DialTimeout(network, address, timeout)
		if err != nil {
			return nil, err
		}
		return connection, connection.SetDeadline(time.Now().Add(timeout))
	}
}

// SMTPSender is the production Sender.
type SMTPSender struct {
	settings config.SMTP
	from     *netmail.Address
}

// NewSMTPSender checks the sender address in settings.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM %q is not an e-mail address: %w", settings.From, err)
	}
	return &SMTPSender{settings: settings, from: from}, nil
}

// SendMail opens a connection and sends message.
func (s *SMTPSender) SendMail(message Message) error {
	encoded := gomail.NewMessage()
	encoded.SetAddressHeader("From", s.from.Address, s.from.Name)
	encoded.SetAddressHeader("To", message.To, "")
	// The library adds no Message-ID.
	_, domain, _ := strings.Cut(s.from.Address, "@")
	encoded.SetHeader("Message-ID", "<"+uuid.NewString()+"@"+domain+">")
	encoded.SetHeader("Subject", message.Subject)
	encoded.SetBody("text/plain", message.Body)

	// A Dialer is not safe for concurrent use.
	dialer := gomail.NewDialer(s.settings.Host, s.settings.Port, s.settings.Username, s.settings.Password)
	dialer.RetryFailure = false
	if s.settings.RequireTLS {
		dialer.StartTLSPolicy = gomail.MandatoryStartTLS
	}
	err := dialer.DialAndSend(encoded)
	// A server's refusal usually quotes the recipient, who must stay out of the log.
	if err != nil {
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "<recipient>"))
	}
	return nil
}
