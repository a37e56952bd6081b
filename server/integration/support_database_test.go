package integration

import (
	"context"
	"log/slog"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/dev/databaseadmin"
	"dobotore/server/internal/app"
	"dobotore/server/internal/config"
)

var discardLogger = slog.New(slog.DiscardHandler)

// testDatabase is dropped when its test ends.
type testDatabase struct {
	t        *testing.T
	settings config.Database
}

func createEmptyDatabase(t *testing.T) testDatabase {
	t.Helper()
	return testDatabase{t, config.Database{URL: databaseadmin.CreateTestDatabase(t), MaxConnections: 2}}
}

func createMigratedDatabase(t *testing.T) testDatabase {
	t.Helper()
	database := createEmptyDatabase(t)
	// On a slow disk, 1,000 queued commits would otherwise reach the server's operation timeout.
	database.executeSQL("ALTER DATABASE " + database.queryStrings("SELECT current_database()")[0] + " SET synchronous_commit = off")
	require.NoError(t, app.Migrate(t.Context(), database.settings, discardLogger))
	return database
}

// openConnection returns a connection that is closed by the end of the test.
func (d testDatabase) openConnection() *pgx.Conn {
	d.t.Helper()
	connection, err := pgx.Connect(d.t.Context(), d.settings.URL)
	require.NoError(d.t, err)
	d.t.Cleanup(func() { assert.NoError(d.t, connection.Close(context.Background())) })
	return connection
}

// queryStrings returns the only column of each row.
func (d testDatabase) queryStrings(statement string) []string {
	d.t.Helper()
	connection := d.openConnection()
	defer func() { assert.NoError(d.t, connection.Close(d.t.Context())) }()
	rows, err := connection.Query(d.t.Context(), statement)
	require.NoError(d.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(d.t, err)
	return values
}

func (d testDatabase) executeSQL(statement string) {
	d.t.Helper()
	d.queryStrings(statement)
}

func (d testDatabase) setAvailability(isAvailable bool) {
	d.t.Helper()
	require.NoError(d.t, databaseadmin.SetAvailability(d.t.Context(), d.settings.URL, isAvailable))
}
