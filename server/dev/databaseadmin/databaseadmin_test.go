package databaseadmin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/dev/databaseadmin"
)

func TestCreatingAnExistingDatabaseSucceeds(t *testing.T) {
	assert.NoError(t, databaseadmin.CreateDatabase(t.Context(), databaseadmin.CreateTestDatabase(t)))
}

func TestUnreachableServerIsReportedInOneLine(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres:///postgres?host="+t.TempDir())

	err := databaseadmin.PingServer(t.Context())

	require.ErrorContains(t, err, "start it or set DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
