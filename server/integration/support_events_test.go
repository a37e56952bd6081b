package integration

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
)

// eventStream is a client's connection to GET /v1/sync/events.
type eventStream struct {
	t          *testing.T
	connection *websocket.Conn
}

func (s testServer) getEventStreamURL() string {
	return strings.Replace(s.url, "http", "ws", 1) + "/v1/sync/events"
}

func (s testServer) openEventStream(header http.Header) eventStream {
	s.t.Helper()
	connection, _, err := websocket.DefaultDialer.Dial(s.getEventStreamURL(), header)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(s.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	return eventStream{s.t, connection}
}

// subscribeUser returns a stream that has received its ready event.
func (s testServer) subscribeUser(subject string) eventStream {
	s.t.Helper()
	stream := s.openEventStream(nil)
	stream.sendToken(s.provider.IssueToken(subject, nil))
	stream.requireEvent(api.SyncEventTypeReady)
	return stream
}

func (e eventStream) sendMessage(message any) {
	e.t.Helper()
	require.NoError(e.t, e.connection.WriteMessage(websocket.TextMessage, encodeBody(message)))
}

func (e eventStream) sendToken(token string) {
	e.t.Helper()
	e.sendMessage(object{"type": "authenticate", "token": token})
}

// requireEvent also checks that the event holds nothing but its type.
func (e eventStream) requireEvent(expected api.SyncEventType) {
	e.t.Helper()
	var event object
	require.NoError(e.t, e.connection.ReadJSON(&event))
	require.Equal(e.t, object{"type": string(expected)}, event)
}

// requireClose fails if an event arrives before the close frame.
func (e eventStream) requireClose(expectedCode int) {
	e.t.Helper()
	_, data, err := e.connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(e.t, err, &closeError, "received %s", data)
	assert.Equal(e.t, expectedCode, closeError.Code)
}
