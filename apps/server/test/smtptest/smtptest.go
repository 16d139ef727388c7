// Package smtptest runs a real SMTP server on loopback.
package smtptest

import (
	"io"
	"net"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"soako/internal/config"
)

// UnknownRecipient is refused by the server, with the address quoted in the reply.
const UnknownRecipient = "unknown@example.com"

// Server accepts mail without TLS or authentication.
type Server struct {
	Settings config.SMTP

	messages chan string
}

// StartServer starts a server and stops it when the test ends.
func StartServer(t testing.TB) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{
		Settings: config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Soako <no-reply@soako.example>"},
		messages: make(chan string, 10),
	}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return session{server.messages}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// WaitForMessage returns the next message, with its headers.
func (s *Server) WaitForMessage(t testing.TB) string {
	t.Helper()
	select {
	case message := <-s.messages:
		return message
	case <-time.After(10 * time.Second):
		t.Fatal("no message arrived within 10 s")
		return ""
	}
}

type session struct{ messages chan<- string }

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }

func (session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (s session) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.messages <- string(message)
	return err
}
