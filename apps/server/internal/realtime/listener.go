package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// ListenerApplicationName identifies the LISTEN connections in pg_stat_activity.
const ListenerApplicationName = "soako_listener"

// An idle connection is pinged, because a broken network reports no error to a reader.
const listenerIdleTimeout = 15 * time.Second

// listener executes the other replicas' commands. It holds one connection outside the pool.
type listener struct {
	databaseURL string
	replicaID   string
	registry    *registry
	logger      *slog.Logger
}

func (l *listener) connect(ctx context.Context) (*pgx.Conn, error) {
	connectionConfig, err := pgx.ParseConfig(l.databaseURL)
	if err != nil {
		return nil, err
	}
	connectionConfig.RuntimeParams["application_name"] = ListenerApplicationName

	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return nil, fmt.Errorf("open the LISTEN connection: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return nil, errors.Join(err, connection.Close(ctx))
	}
	l.registry.setListening(true)
	return connection, nil
}

// run receives on connection, and on its replacements, until ctx is cancelled.
func (l *listener) run(ctx context.Context, connection *pgx.Conn) {
	for connection != nil {
		err := l.receiveCommands(ctx, connection)
		l.registry.setListening(false)
		l.registry.execute(command{Action: actionDisconnectAll})
		_ = connection.Close(ctx) // It releases the connection even when it fails.
		if ctx.Err() == nil {
			l.logger.Warn("the LISTEN connection was lost", "error", err)
		}
		connection = l.reconnect(ctx)
	}
}

// reconnect returns nil once ctx is cancelled.
func (l *listener) reconnect(ctx context.Context) *pgx.Conn {
	for ctx.Err() == nil {
		if connection, err := l.connect(ctx); err == nil {
			l.logger.Info("the LISTEN connection was restored")
			return connection
		}
		waitForInterval(ctx, retryInterval)
	}
	return nil
}

func (l *listener) receiveCommands(ctx context.Context, connection *pgx.Conn) error {
	for {
		waitContext, cancel := context.WithTimeout(ctx, listenerIdleTimeout)
		notification, err := connection.WaitForNotification(waitContext)
		cancel()
		switch {
		case err == nil:
			err = l.executePayload(notification.Payload)
		case pgconn.Timeout(err) && ctx.Err() == nil:
			err = pingConnection(ctx, connection)
		}
		if err != nil {
			return err
		}
	}
}

func (l *listener) executePayload(payload string) error {
	senderID, lines, _ := strings.Cut(payload, "\n")
	if senderID == l.replicaID {
		return nil
	}
	for line := range strings.Lines(lines) {
		var received command
		if err := json.Unmarshal([]byte(line), &received); err != nil {
			return fmt.Errorf("decode a command: %w", err)
		}
		l.registry.execute(received)
	}
	return nil
}

func pingConnection(ctx context.Context, connection *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return connection.Ping(ctx)
}
