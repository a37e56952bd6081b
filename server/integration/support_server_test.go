package integration

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/dev/oidcprovider"
	"dobotore/server/internal/app"
	"dobotore/server/internal/config"
)

const (
	// waitTimeout only ends a failing test. No assertion depends on a duration.
	waitTimeout  = 60 * time.Second
	pollInterval = 20 * time.Millisecond

	installHashSecret = "0123456789abcdef0123456789abcdef"
	trustLoopback     = "TRUSTED_PROXIES=127.0.0.1"
)

// testServer is one API instance.
type testServer struct {
	t        *testing.T
	database testDatabase
	provider *oidcprovider.Provider
	logs     *logRecorder
	handler  http.Handler
	url      string
}

// newTestServer creates the database and the identity provider, and does not start the instance.
func newTestServer(t *testing.T) testServer {
	t.Helper()
	return testServer{t: t, database: createMigratedDatabase(t), provider: startProvider(t), logs: &logRecorder{}}
}

// startServer starts an instance. Each override has the form NAME=value.
func startServer(t *testing.T, overrides ...string) testServer {
	t.Helper()
	return newTestServer(t).startInstance(overrides...)
}

func startProvider(t *testing.T) *oidcprovider.Provider {
	provider := oidcprovider.Start()
	t.Cleanup(provider.Close)
	return provider
}

// startInstance starts a new instance with the database and the identity provider of s.
func (s testServer) startInstance(overrides ...string) testServer {
	s.t.Helper()
	instance, err := app.StartAPI(s.t.Context(), s.loadSettings(overrides...), s.logs.newLogger())
	require.NoError(s.t, err)
	httpServer := httptest.NewServer(instance)
	s.t.Cleanup(func() {
		httpServer.Close()
		assert.NoError(s.t, instance.Close())
	})
	s.handler, s.url = instance, httpServer.URL
	return s
}

func (s testServer) loadSettings(overrides ...string) config.Serve {
	s.t.Helper()
	settings, err := config.Load[config.Serve](append([]string{
		"DATABASE_URL=" + s.database.settings.URL,
		"DATABASE_MAX_CONNECTIONS=6",
		"HTTP_ADDRESS=127.0.0.1:0",
		"OIDC_ISSUER_URL=" + s.provider.URL,
		"OIDC_AUDIENCE=" + oidcprovider.Audience,
		"INSTALL_HASH_SECRET=" + installHashSecret,
	}, overrides...))
	require.NoError(s.t, err)
	return settings
}

// logRecorder collects JSON log lines from several goroutines.
type logRecorder struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (r *logRecorder) newLogger() *slog.Logger { return slog.New(slog.NewJSONHandler(r, nil)) }

func (r *logRecorder) Write(data []byte) (int, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.buffer.Write(data)
}

func (r *logRecorder) String() string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.buffer.String()
}

func (r *logRecorder) waitForText(t *testing.T, text string) {
	t.Helper()
	waitUntil(t, "the log contains "+text, func() bool { return strings.Contains(r.String(), text) })
}

// waitUntil calls isSatisfied on the test's goroutine, so that it may use require.
func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
	}
}
