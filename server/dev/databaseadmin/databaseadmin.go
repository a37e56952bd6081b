// Package databaseadmin creates and drops databases for development, tests and benchmarks.
package databaseadmin

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultServerURL    = "postgres://localhost:5432/postgres?sslmode=disable"
	maintenanceDatabase = "postgres"
	connectTimeout      = 3 * time.Second

	duplicateDatabaseCode = "42P04"
	uniqueViolationCode   = "23505"
)

func getServerURL() string { return cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL) }

// PingServer fails unless the server in DATABASE_URL accepts connections.
func PingServer(ctx context.Context) error {
	return runMaintenance(ctx, getServerURL(), func(connection *pgx.Conn, _ string) error { return connection.Ping(ctx) })
}

// NewTemporaryURL returns the URL of a database with a random name on the server in DATABASE_URL.
func NewTemporaryURL(namePrefix string) (string, error) {
	parsed, err := url.Parse(getServerURL())
	if err != nil || parsed.Scheme == "" {
		return "", errors.New("DATABASE_URL must be a postgres:// URL")
	}
	parsed.Path = "/" + namePrefix + "_" + strings.ToLower(rand.Text())
	return parsed.String(), nil
}

// CreateDatabase creates the database named in databaseURL unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		var isPresent bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&isPresent)
		if err != nil || isPresent {
			return err
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()+" TEMPLATE template0 ENCODING 'UTF8'")
		postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
		if isPostgresError && (postgresError.Code == duplicateDatabaseCode || postgresError.Code == uniqueViolationCode) {
			return nil // another process created it first
		}
		return err
	})
}

// DropDatabase drops the database named in databaseURL if it exists, and ends its connections.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
		return err
	})
}

// SetAvailability simulates an outage of the database named in databaseURL. While isAvailable is
// false, its connections are ended and new ones are refused.
func SetAvailability(ctx context.Context, databaseURL string, isAvailable bool) error {
	return runMaintenance(ctx, databaseURL, func(connection *pgx.Conn, name string) error {
		statement := fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", pgx.Identifier{name}.Sanitize(), isAvailable)
		if _, err := connection.Exec(ctx, statement); err != nil || isAvailable {
			return err
		}
		_, err := connection.Exec(ctx,
			"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", name)
		return err
	})
}

func runMaintenance(ctx context.Context, databaseURL string, operation func(connection *pgx.Conn, name string) error) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := settings.Database
	if databaseURL == "" || name == "" {
		return errors.New("DATABASE_URL must be set and name a database")
	}
	settings.Database, settings.ConnectTimeout = maintenanceDatabase, connectTimeout
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		// The driver's error has one line for each address that it tried.
		lines := strings.Split(err.Error(), "\n")
		return fmt.Errorf("PostgreSQL is unreachable at %s:%d; start it or set DATABASE_URL (%s)",
			settings.Host, settings.Port, strings.TrimSpace(lines[len(lines)-1]))
	}
	err = operation(connection, name)
	return errors.Join(err, connection.Close(ctx))
}
