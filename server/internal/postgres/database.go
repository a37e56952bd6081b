// Package postgres stores study records, answer rates and contact messages.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"dobotore/server/internal/config"
)

const (
	connectTimeout     = 5 * time.Second
	operationTimeout   = 15 * time.Second
	connectionIdleTime = 5 * time.Minute
	dataExceptionClass = "22"
)

// Database is a connection pool that the stores share.
type Database struct {
	orm              *gorm.DB
	pool             *sql.DB
	connectionConfig *pgx.ConnConfig
}

// Open connects to PostgreSQL.
func Open(ctx context.Context, settings config.Database) (*Database, error) {
	connectionConfig, err := pgx.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	// Releases a user's row lock if an instance loses its network in the middle of a push.
	connectionConfig.RuntimeParams["idle_in_transaction_session_timeout"] = operationTimeout.String()

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(connectionIdleTime)

	orm, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		Logger:                 logger.Discard, // the default logger prints SQL values
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		QueryFields:            true, // a prepared SELECT * fails once a migration adds a column
	})
	if err == nil {
		err = pool.PingContext(ctx)
	}
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return &Database{orm: orm, pool: pool, connectionConfig: connectionConfig}, nil
}

// Close closes every connection of the pool.
func (d *Database) Close() error {
	return d.pool.Close()
}

// runOperation applies the operation timeout and returns an error that is safe to log.
func (d *Database) runOperation(ctx context.Context, name string, operation func(*gorm.DB) error) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	err := operation(d.orm.WithContext(ctx))
	if err == nil {
		return nil
	}
	// The message of a data exception quotes the offending value.
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	if isPostgresError && strings.HasPrefix(postgresError.Code, dataExceptionClass) {
		return fmt.Errorf("%s: SQLSTATE %s", name, postgresError.Code)
	}
	return fmt.Errorf("%s: %w", name, err)
}

func (d *Database) runTransaction(
	ctx context.Context, name string, options sql.TxOptions, operation func(*gorm.DB) error,
) error {
	return d.runOperation(ctx, name, func(db *gorm.DB) error { return db.Transaction(operation, &options) })
}
