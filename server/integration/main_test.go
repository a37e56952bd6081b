package integration

import (
	"context"
	"fmt"
	"os"
	"testing"

	"dobotore/server/dev/databaseadmin"
)

// TestMain reports a missing PostgreSQL server once, and not in every test.
func TestMain(m *testing.M) {
	if err := databaseadmin.PingServer(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	m.Run()
}
