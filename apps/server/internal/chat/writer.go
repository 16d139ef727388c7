package chat

import (
	"context"
	"encoding/json"
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"soako/internal/bookings"
	"soako/internal/openapi"
)

const (
	maxConcurrentStatements = 2
	maxBatchSize            = 500
	statementTimeout        = 10 * time.Second
)

// errNotAllowed means that the sender is not a participant or that the chat is read-only.
var errNotAllowed = errors.New("the sender may not write to this chat")

// savedMessage is what the database adds to a message.
type savedMessage struct {
	ID         uuid.UUID
	Sequence   int
	CustomerID uuid.UUID
	DriverID   *uuid.UUID
}

type pendingMessage struct {
	message openapi.Message
	// saved and err are set before done is closed.
	saved savedMessage
	err   error
	done  chan struct{}
}

// writer is a group commit: the messages that arrive while its statements are running share the next one.
// A message that finds the writer idle is saved at once.
type writer struct {
	db        *gorm.DB
	semaphore chan struct{}

	mutex   sync.Mutex
	pending []*pendingMessage
}

func newWriter(db *gorm.DB) *writer {
	return &writer{db: db, semaphore: make(chan struct{}, maxConcurrentStatements)}
}

// saveMessage returns once message is committed or refused.
func (w *writer) saveMessage(message openapi.Message) (savedMessage, error) {
	own := &pendingMessage{message: message, done: make(chan struct{})}
	w.mutex.Lock()
	w.pending = append(w.pending, own)
	w.mutex.Unlock()

	select {
	case <-own.done:
	case w.semaphore <- struct{}{}:
		w.savePending()
		<-w.semaphore
		<-own.done
	}
	return own.saved, own.err
}

func (w *writer) savePending() {
	w.mutex.Lock()
	pending := w.pending
	w.pending = nil
	w.mutex.Unlock()
	for batch := range slices.Chunk(pending, maxBatchSize) {
		w.saveBatch(batch)
	}
}

func (w *writer) saveBatch(batch []*pendingMessage) {
	savedByID, err := w.insertMessages(batch)
	// One repeated requestId or NUL character rolls back the statement. Halving isolates it in a few more.
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && isRowError(postgresError) && len(batch) > 1 {
		w.saveBatch(batch[:len(batch)/2])
		w.saveBatch(batch[len(batch)/2:])
		return
	}
	for _, pending := range batch {
		saved, isSaved := savedByID[pending.message.ID]
		pending.saved, pending.err = saved, err
		if err == nil && !isSaved {
			pending.err = errNotAllowed
		}
		close(pending.done)
	}
}

func isRowError(err *pgconn.PgError) bool {
	return pgerrcode.IsIntegrityConstraintViolation(err.Code) || pgerrcode.IsDataException(err.Code)
}

// insertMessages authorises, numbers and saves a batch in one statement, and leaves out the messages that are
// not allowed. It locks the chats in id order, so concurrent statements cannot deadlock.
func (w *writer) insertMessages(batch []*pendingMessage) (map[uuid.UUID]savedMessage, error) {
	messages := make([]openapi.Message, len(batch))
	for index, pending := range batch {
		messages[index] = pending.message
	}
	document, err := json.Marshal(messages)
	if err != nil {
		return nil, err
	}

	// The statement serves several senders, so it runs under no sender's context.
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()
	var rows []savedMessage
	err = w.db.WithContext(ctx).Raw(`
		WITH allowed AS (
			SELECT draft.*, customer_id, driver_id,
				row_number() OVER (PARTITION BY "bookingId" ORDER BY draft.id DESC) - 1 AS later_message_count
			FROM json_to_recordset(?) AS draft (
				id uuid, "bookingId" uuid, "senderId" uuid, "requestId" text, text text, "imageUrl" text, "sentAt" timestamptz)
			-- LIMIT keeps this an index lookup. The planner expects 100 drafts and would scan a small table.
			CROSS JOIN LATERAL (SELECT customer_id, driver_id, ended_at FROM bookings WHERE id = "bookingId" LIMIT 1) booking
			WHERE "senderId" IN (customer_id, driver_id) AND (ended_at IS NULL OR ended_at + ?::interval > "sentAt")
		), chat AS (
			INSERT INTO chats (booking_id, last_sequence, alert_due_at)
			SELECT "bookingId", count(*), min("sentAt") + ?::interval FROM allowed GROUP BY "bookingId" ORDER BY "bookingId"
			ON CONFLICT (booking_id) DO UPDATE SET
				last_sequence = chats.last_sequence + excluded.last_sequence,
				alert_due_at = coalesce(chats.alert_due_at, excluded.alert_due_at)
			RETURNING booking_id, last_sequence
		), saved AS (
			INSERT INTO messages (id, booking_id, sequence, sender_id, request_id, text, image_url, sent_at)
			SELECT id, booking_id, last_sequence - later_message_count, "senderId", "requestId", text, "imageUrl", "sentAt"
			FROM allowed JOIN chat ON booking_id = "bookingId"
			RETURNING id, sequence
		)
		SELECT id, sequence, customer_id, driver_id FROM saved JOIN allowed USING (id)`,
		string(document), bookings.ChatGracePeriod, alertDelay).Scan(&rows).Error

	savedByID := make(map[uuid.UUID]savedMessage, len(rows))
	for _, row := range rows {
		savedByID[row.ID] = row
	}
	return savedByID, err
}
