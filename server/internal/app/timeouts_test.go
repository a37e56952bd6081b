package app

import (
	"context"
	"io"
	"log/slog"
	"net"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/internal/auth"
	"dobotore/server/internal/config"
	"dobotore/server/internal/httpapi"
	"dobotore/server/internal/syncevents"
)

// These tests run on the fake clock of testing/synctest, which needs in-memory connections.

const tokenLifetime = time.Hour

func TestStalledConnectionIsClosed(t *testing.T) {
	cases := map[string]struct {
		request         string
		expectedTimeout time.Duration
	}{
		"incomplete header": {"GET /healthz HTTP/1.1\r\n", readHeaderTimeout},
		"incomplete body": {
			"POST /v1/answers HTTP/1.1\r\nHost: api\r\nContent-Type: application/json\r\nContent-Length: 9\r\n\r\n{", readTimeout,
		},
		"idle after a request": {"GET /healthz HTTP/1.1\r\nHost: api\r\n\r\n", idleTimeout},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				connection, startedAt := connectInMemory(t), time.Now()

				_, err := io.WriteString(connection, testCase.request)
				require.NoError(t, err)
				_, err = io.ReadAll(connection)

				require.NoError(t, err)
				assert.WithinDuration(t, startedAt.Add(testCase.expectedTimeout), time.Now(), time.Second)
			})
		})
	}
}

func TestEventStreamWithoutATokenIsClosedAfterTenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		code, elapsed := readUntilClose(t, openEventStream(t))

		assert.Equal(t, 4408, code)
		assert.Equal(t, 10*time.Second, elapsed)
	})
}

func TestEventStreamStaysOpenUntilItsTokenExpires(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		code, elapsed := readUntilClose(t, openAuthenticatedEventStream(t))

		assert.Equal(t, 4401, code)
		assert.Equal(t, tokenLifetime, elapsed)
	})
}

func TestEventStreamThatIgnoresPingsIsClosed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stream := openAuthenticatedEventStream(t)
		stream.SetPingHandler(func(string) error { return nil })

		_, elapsed := readUntilClose(t, stream)

		assert.Equal(t, 75*time.Second, elapsed)
	})
}

func openEventStream(t *testing.T) *websocket.Conn {
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return connectInMemory(t), nil }}
	stream, _, err := dialer.Dial("ws://api/v1/sync/events", nil)
	require.NoError(t, err)
	stream.SetCloseHandler(func(int, string) error { return nil })
	return stream
}

func openAuthenticatedEventStream(t *testing.T) *websocket.Conn {
	stream := openEventStream(t)
	require.NoError(t, stream.WriteJSON(api.SyncAuthenticateMessage{Type: api.SyncAuthenticateMessageTypeAuthenticate}))
	return stream
}

func readUntilClose(t *testing.T, stream *websocket.Conn) (code int, elapsed time.Duration) {
	startedAt := time.Now()
	var err error
	for err == nil {
		_, _, err = stream.ReadMessage()
	}
	var closeError *websocket.CloseError
	require.ErrorAs(t, err, &closeError)
	return closeError.Code, time.Since(startedAt)
}

// connectInMemory returns the only connection to a server that has no stores.
func connectInMemory(t *testing.T) net.Conn {
	logger := slog.New(slog.DiscardHandler)
	handler, err := httpapi.NewServer(
		config.Serve{RateLimits: config.RateLimits{AddressPerMinute: 1, AnswersPerMinute: 1}},
		httpapi.Dependencies{TokenVerifier: stubVerifier{}, ChangeSource: syncevents.NewHub(), Logger: logger},
	)
	require.NoError(t, err)
	clientConnection, serverConnection := net.Pipe()
	listener := make(channelListener, 1)
	listener <- serverConnection
	server := newHTTPServer(handler, logger)
	go func() { _ = server.Serve(listener) }() // returns http.ErrServerClosed
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return clientConnection
}

type stubVerifier struct{}

func (stubVerifier) VerifyToken(context.Context, string) (auth.Identity, error) {
	return auth.Identity{UserID: "user", ExpiresAt: time.Now().Add(tokenLifetime)}, nil
}

// channelListener implements net.Listener.
type channelListener chan net.Conn

func (l channelListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l channelListener) Close() error {
	close(l)
	return nil
}

func (channelListener) Addr() net.Addr { return &net.TCPAddr{} }
