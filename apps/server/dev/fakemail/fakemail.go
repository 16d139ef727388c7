// Package fakemail is the stand-in for SMTP.
package fakemail

import (
	"fmt"
	"io"
	"sync"

	"soako/internal/mail"
)

// Sender prints each message to Output and keeps the last one per recipient.
type Sender struct {
	Output io.Writer

	lastMessages sync.Map
}

// SendMail implements mail.Sender.
func (s *Sender) SendMail(message mail.Message) error {
	s.lastMessages.Store(message.To, message)
	_, err := fmt.Fprintf(s.Output, "\nTo: %s\nSubject: %s\n\n%s\n", message.To, message.Subject, message.Body)
	return err
}

// GetLastBody returns the body of the last message to recipient, or "" if there is none.
func (s *Sender) GetLastBody(recipient string) string {
	value, _ := s.lastMessages.Load(recipient)
	message, _ := value.(mail.Message)
	return message.Body
}
