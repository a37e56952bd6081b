package postgres

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/gorm"
)

const undefinedTableCode = "42P01"

//go:embed migrations/*.sql
var migrationFiles embed.FS

// Migrate applies the pending migrations under an advisory lock and returns their number.
func (d *Database) Migrate(ctx context.Context) (int, error) {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// CheckSchema fails if the database is unreachable or lacks a migration of this build.
// A newer schema passes, so that old instances keep serving during a rolling deployment.
func (d *Database) CheckSchema(ctx context.Context) error {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return err
	}
	sources := provider.ListSources()
	requiredVersion := sources[len(sources)-1].Version

	return d.runOperation(ctx, "check schema", func(db *gorm.DB) error {
		var version int64
		err := db.Raw("SELECT max(version_id) FROM " + goose.DefaultTablename).Scan(&version).Error
		postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
		isUnmigrated := isPostgresError && postgresError.Code == undefinedTableCode
		if isUnmigrated || (err == nil && version < requiredVersion) {
			return fmt.Errorf("version is %d, expected %d: run `server migrate`", version, requiredVersion)
		}
		return err
	})
}

func (d *Database) newMigrationProvider() (*goose.Provider, error) {
	directory, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, d.pool, directory, goose.WithSessionLocker(locker))
}
