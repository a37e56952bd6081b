package postgres

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"dobotore/server/internal/study"
)

const (
	changeChannel          = "study_changes"
	listenerPingInterval   = 30 * time.Second
	listenerReconnectDelay = 500 * time.Millisecond
)

// ChangeNotifier receives the changes that any server instance commits.
type ChangeNotifier interface {
	NotifyUser(userID study.UserID)
	NotifyAllUsers()
}

// ChangeListener forwards PostgreSQL notifications over a connection outside the pool.
type ChangeListener struct {
	connectionConfig *pgx.ConnConfig
	connection       *pgx.Conn
	notifier         ChangeNotifier
	logger           *slog.Logger
}

// NewChangeListener subscribes to changes. The caller must call Run, which owns the connection.
func NewChangeListener(ctx context.Context, database *Database, notifier ChangeNotifier, logger *slog.Logger) (*ChangeListener, error) {
	listener := &ChangeListener{connectionConfig: database.connectionConfig, notifier: notifier, logger: logger}
	if err := listener.openConnection(ctx); err != nil {
		return nil, fmt.Errorf("listen for changes: %w", err)
	}
	return listener, nil
}

// Run forwards notifications until ctx ends, and reconnects whenever the connection fails.
func (l *ChangeListener) Run(ctx context.Context) {
	for {
		err := l.forwardNotification(ctx)
		if err == nil {
			continue
		}
		_ = l.connection.Close(ctx) // the socket is closed even if this fails
		if ctx.Err() != nil {
			return
		}
		l.logger.Warn("change listener disconnected", "error", err)
		if !l.waitUntilReconnected(ctx) {
			return
		}
		l.logger.Info("change listener reconnected")
		// PostgreSQL does not replay the notifications that were sent in the meantime.
		l.notifier.NotifyAllUsers()
	}
}

func (l *ChangeListener) forwardNotification(ctx context.Context) error {
	waitContext, cancelWait := context.WithTimeout(ctx, listenerPingInterval)
	defer cancelWait()
	notification, err := l.connection.WaitForNotification(waitContext)
	if errors.Is(err, context.DeadlineExceeded) {
		// A half-open connection, as after a failover, is silent too.
		pingContext, cancelPing := context.WithTimeout(ctx, connectTimeout)
		defer cancelPing()
		return l.connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}
	l.notifier.NotifyUser(study.UserID(notification.Payload))
	return nil
}

func (l *ChangeListener) waitUntilReconnected(ctx context.Context) bool {
	for {
		select {
		case <-ctx.Done():
			return false
		case <-time.After(listenerReconnectDelay):
			if l.openConnection(ctx) == nil {
				return true
			}
		}
	}
}

func (l *ChangeListener) openConnection(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(ctx, l.connectionConfig)
	if err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "LISTEN "+changeChannel); err != nil {
		return errors.Join(err, connection.Close(ctx))
	}
	l.connection = connection
	return nil
}
