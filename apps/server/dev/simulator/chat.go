package simulator

import (
	"context"
	"math"

	"soako/internal/openapi"
)

var replies = map[openapi.BookingStatus]string{
	openapi.BookingStatusPending:    "Hello, I am looking at your booking now.",
	openapi.BookingStatusAssigned:   "Okay, noted. I will be there.",
	openapi.BookingStatusEnRoute:    "Okay, noted. I am on the way, please.",
	openapi.BookingStatusArrived:    "I am at the gate, please.",
	openapi.BookingStatusInProgress: "No problem. I will finish soon.",
}

func (s *Simulator) answerMessages(ctx context.Context, driver driver, job openapi.Booking) error {
	if job.UnreadMessageCount == 0 {
		return nil
	}
	if err := s.services.Chat.MarkMessagesRead(ctx, driver.ID, job.ID, math.MaxInt32); err != nil {
		return err
	}
	_, err := s.services.Chat.SendMessage(ctx, driver.ID, nil, openapi.MessageRequest{BookingID: job.ID, Text: new(replies[job.Status])})
	return err
}
