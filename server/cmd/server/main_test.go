package main

import (
	"bufio"
	"io"
	"net/http/httptest"
	"os"
	"os/exec"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/dev/databaseadmin"
)

// runMainVariable makes the test binary act as the server binary.
const runMainVariable = "SERVER_TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	m.Run()
}

func newServerCommand(t *testing.T, variables []string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), os.Args[0], arguments...)
	command.Env = slices.Concat(os.Environ(), []string{runMainVariable + "=1", "DATABASE_URL=", "GORACE=atexit_sleep_ms=0"}, variables)
	return command
}

// runServer requires expectedExitCode and returns the output.
func runServer(t *testing.T, expectedExitCode int, variables []string, arguments ...string) string {
	t.Helper()
	command := newServerCommand(t, variables, arguments...)
	output, _ := command.CombinedOutput() // the exit code is -1 if the process did not run
	require.Equal(t, expectedExitCode, command.ProcessState.ExitCode(), "%s", output)
	return string(output)
}

// migrateNewDatabase returns the variables that select the database.
func migrateNewDatabase(t *testing.T) []string {
	t.Helper()
	variables := []string{"DATABASE_URL=" + databaseadmin.CreateTestDatabase(t)}
	runServer(t, 0, variables, "migrate")
	return variables
}

func TestInvalidCommandLinePrintsTheUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"start"}, {"serve", "now"}, {"reset-rate"}} {
		assert.Equal(t, usage, runServer(t, 2, nil, arguments...))
	}
}

func TestEveryCommandNamesItsMissingVariable(t *testing.T) {
	for _, arguments := range [][]string{{"migrate"}, {"serve"}, {"worker"}, {"rotate-epoch"}, {"reset-rate", "R5-2-014"}} {
		assert.Contains(t, runServer(t, 1, nil, arguments...), "DATABASE_URL")
	}
}

func TestUnreachableDatabaseIsReportedWithoutItsPassword(t *testing.T) {
	output := runServer(t, 1, []string{"DATABASE_URL=postgres://app:secret-value@/dobotore?host=" + t.TempDir()}, "migrate")

	assert.Contains(t, output, "connect to PostgreSQL")
	assert.NotContains(t, output, "secret-value")
}

func TestInvalidRedisURLIsReportedWithoutItsPassword(t *testing.T) {
	variables := append(migrateNewDatabase(t), "REDIS_URL=redis://:secret-value@invalid host",
		"SMTP_HOST=smtp.example.test", "SMTP_FROM=app@example.test", "CONTACT_RECIPIENT=developer@example.test")

	output := runServer(t, 1, variables, "worker")

	assert.Contains(t, output, "REDIS_URL")
	assert.NotContains(t, output, "secret-value")
}

func TestMaintenanceCommandsReportSuccess(t *testing.T) {
	variables := migrateNewDatabase(t)

	assert.Contains(t, runServer(t, 0, variables, "rotate-epoch"), "epoch rotated")
	assert.Contains(t, runServer(t, 0, variables, "reset-rate", "R5-2-014"), `"question_id":"R5-2-014"`)
}

func TestResetRateRefusesAnInvalidQuestionID(t *testing.T) {
	assert.Contains(t, runServer(t, 1, migrateNewDatabase(t), "reset-rate", "R5-2-14"), "questionId: must be")
}

func TestServeExitsWithZeroOnSIGTERM(t *testing.T) {
	provider := httptest.NewServer(nil)
	defer provider.Close()
	command := newServerCommand(t, append(migrateNewDatabase(t), "HTTP_ADDRESS=127.0.0.1:0",
		"OIDC_ISSUER_URL="+provider.URL, "OIDC_AUDIENCE=api", "INSTALL_HASH_SECRET="+strings.Repeat("s", 32)), "serve")
	stdout, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	logs := bufio.NewReader(stdout)
	firstLine, err := logs.ReadString('\n')
	require.NoError(t, err)
	require.Contains(t, firstLine, "listening")

	require.NoError(t, command.Process.Signal(syscall.SIGTERM))

	remainingLines, err := io.ReadAll(logs)
	require.NoError(t, err)
	assert.Contains(t, string(remainingLines), "shutting down")
	assert.NoError(t, command.Wait())
}
