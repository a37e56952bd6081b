package databaseadmin

import (
	"context"
	"testing"
)

// CreateTestDatabase returns the URL of an empty database that is dropped when t ends.
func CreateTestDatabase(t testing.TB) string {
	t.Helper()
	databaseURL, err := NewTemporaryURL("dobotore_test")
	if err == nil {
		err = CreateDatabase(t.Context(), databaseURL)
	}
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() {
		if err := DropDatabase(context.Background(), databaseURL); err != nil {
			t.Error(err)
		}
	})
	return databaseURL
}
