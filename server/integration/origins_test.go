package integration

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
)

const previewOrigin = "https://preview.example.test"

func TestNoOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()
	result := startServer(t).newAnonymousClient().withHeader("Origin", previewOrigin).listRates()

	assert.Empty(t, result.header.Get("Access-Control-Allow-Origin"))
}

func TestPreflightPassesOnlyForAnAllowedOrigin(t *testing.T) {
	t.Parallel()
	browser := startServer(t, "ALLOWED_ORIGINS="+previewOrigin).newAnonymousClient()

	allowed := browser.withHeader("Origin", previewOrigin).sendRequest(http.MethodOptions, "/v1/sync", nil)
	refused := browser.withHeader("Origin", "https://other.example.test").sendRequest(http.MethodOptions, "/v1/sync", nil)

	assert.Equal(t, previewOrigin, allowed.header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, allowed.header.Get("Access-Control-Allow-Headers"), "Authorization")
	refused.requireStatus(http.StatusForbidden)
}

func TestEventStreamAcceptsItsOwnAndAllowedOrigins(t *testing.T) {
	t.Parallel()
	server := startServer(t, "ALLOWED_ORIGINS="+previewOrigin)
	for _, origin := range []string{server.url, previewOrigin} {
		// Browsers and OkHttp offer gzip in the handshake.
		stream := server.openEventStream(http.Header{"Origin": {origin}, "Accept-Encoding": {"gzip"}})

		stream.sendToken(server.provider.IssueToken("user", nil))

		stream.requireEvent(api.SyncEventTypeReady)
	}
}

func TestEventStreamRefusesOtherOrigins(t *testing.T) {
	t.Parallel()
	_, handshake, err := websocket.DefaultDialer.Dial(startServer(t).getEventStreamURL(), http.Header{"Origin": {previewOrigin}})

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	assert.Equal(t, http.StatusForbidden, handshake.StatusCode)
}
