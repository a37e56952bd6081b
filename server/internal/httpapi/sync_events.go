package httpapi

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"dobotore/server/api"
	"dobotore/server/internal/auth"
)

const (
	maxMessageBytes       = 16 << 10
	authenticationTimeout = 10 * time.Second
	messageWriteTimeout   = 5 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 75 * time.Second
)

// closeReason is the content of a close frame. openapi.yaml documents the codes.
type closeReason struct {
	code int
	text string
}

var (
	closeDisconnected        = closeReason{websocket.CloseNormalClosure, ""}
	closeShutdown            = closeReason{websocket.CloseGoingAway, "the server is shutting down"}
	closeProviderUnavailable = closeReason{websocket.CloseTryAgainLater, "the identity provider is unavailable"}
	closeInvalidMessage      = closeReason{4400, "expected exactly one authenticate message"}
	closeInvalidToken        = closeReason{4401, "the token is invalid or expired"}
	closeTimeout             = closeReason{4408, "no authenticate message arrived"}
	closeTooManyConnections  = closeReason{4429, "too many connections for this user"}
)

// StreamSyncEvents handles GET /v1/sync/events.
func (s *Server) StreamSyncEvents(c *gin.Context) {
	s.eventStreams.Add(1)
	defer s.eventStreams.Done()

	upgrader := websocket.Upgrader{
		HandshakeTimeout: messageWriteTimeout,
		CheckOrigin:      s.isAllowedOrigin,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			c.AbortWithStatusJSON(status, api.ErrorResponse{Code: api.ErrorCodeInvalidRequest, Message: reason.Error()})
		},
	}
	c.Status(http.StatusSwitchingProtocols) // for the log; the upgrader writes the response itself
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	connection.SetReadLimit(maxMessageBytes)

	reason := s.runEventStream(c.Request.Context(), connection)
	// Both calls fail if the client is already gone, which needs no handling.
	closeFrame := websocket.FormatCloseMessage(reason.code, reason.text)
	_ = connection.WriteControl(websocket.CloseMessage, closeFrame, time.Now().Add(messageWriteTimeout))
	_ = connection.Close()
}

// isAllowedOrigin accepts the server's own origin, which React Native sends.
func (s *Server) isAllowedOrigin(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	return origin == "" || origin == "https://"+request.Host || origin == "http://"+request.Host ||
		slices.Contains(s.settings.AllowedOrigins, origin) || slices.Contains(s.settings.AllowedOrigins, "*")
}

func (s *Server) runEventStream(ctx context.Context, connection *websocket.Conn) closeReason {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	messages := make(chan []byte)
	go readMessages(ctx, connection, messages)

	select {
	case data, isOpen := <-messages:
		if !isOpen {
			return closeDisconnected
		}
		message, err := decodeJSON[api.SyncAuthenticateMessage](s.schemas.authenticateMessage, data)
		if err != nil {
			return closeInvalidMessage
		}
		identity, err := s.TokenVerifier.VerifyToken(ctx, message.Token)
		if errors.Is(err, auth.ErrInvalidToken) {
			return closeInvalidToken
		}
		if err != nil {
			return closeProviderUnavailable
		}
		return s.forwardChanges(connection, identity, messages)
	case <-time.After(authenticationTimeout):
		return closeTimeout
	case <-s.shutdown:
		return closeShutdown
	}
}

// forwardChanges is the connection's only writer of data frames.
func (s *Server) forwardChanges(connection *websocket.Conn, identity auth.Identity, messages <-chan []byte) closeReason {
	changes, unsubscribe, err := s.ChangeSource.Subscribe(identity.UserID)
	if err != nil {
		return closeTooManyConnections
	}
	defer unsubscribe()

	tokenExpiry := time.After(time.Until(identity.ExpiresAt))
	pings := time.Tick(pingInterval)
	for err = writeEvent(connection, api.SyncEventTypeReady); err == nil; {
		select {
		case <-changes:
			err = writeEvent(connection, api.SyncEventTypeChanged)
		case <-pings:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(messageWriteTimeout))
		case _, isOpen := <-messages:
			if isOpen {
				return closeInvalidMessage
			}
			return closeDisconnected
		case <-tokenExpiry:
			return closeInvalidToken
		case <-s.shutdown:
			return closeShutdown
		}
	}
	return closeDisconnected
}

// readMessages closes messages when the client disconnects or stops answering pings.
func readMessages(ctx context.Context, connection *websocket.Conn, messages chan<- []byte) {
	defer close(messages)
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	if extendDeadline("") != nil {
		return
	}
	for {
		_, data, err := connection.ReadMessage()
		if err != nil {
			return
		}
		select {
		case messages <- data:
		case <-ctx.Done():
			return
		}
	}
}

func writeEvent(connection *websocket.Conn, eventType api.SyncEventType) error {
	if err := connection.SetWriteDeadline(time.Now().Add(messageWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(api.SyncEvent{Type: eventType})
}
