package integration

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

func TestPushSignalsTheUsersConnectionsOnEveryInstance(t *testing.T) {
	t.Parallel()
	first := startServer(t)
	second := first.startInstance()
	localStream, remoteStream := first.subscribeUser("user"), second.subscribeUser("user")
	state := fixtures.NewQuestionState(0)
	state.Bookmarked, state.BookmarkUpdatedAt = true, &state.UpdatedAt

	first.newUserClient("user").pushRecords(state)

	localStream.requireEvent(api.SyncEventTypeChanged)
	remoteStream.requireEvent(api.SyncEventTypeChanged)
	assert.Equal(t, []api.QuestionState{state}, second.newUserClient("user").pullPage("").QuestionStates)
}

func TestDeletionSignalsAConnectionOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	stream := server.startInstance().subscribeUser("user")

	server.newUserClient("user").deleteRecords()

	stream.requireEvent(api.SyncEventTypeChanged)
}

func TestPushDoesNotSignalOtherUsers(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	ownerStream, otherStream := server.subscribeUser("owner"), server.subscribeUser("other")

	server.newUserClient("owner").pushRecords(fixtures.NewAnswerRecord(0))

	ownerStream.requireEvent(api.SyncEventTypeChanged)
	otherStream.sendMessage(object{}) // the resulting close frame follows any event
	otherStream.requireClose(4400)
}

// Events are combined, so only the notifications behind them can be counted.
func TestPushThatStoresNothingSendsNoNotification(t *testing.T) {
	t.Parallel()
	server := startServer(t, "USER_RECORD_LIMIT=4")
	user, records := server.newUserClient("user"), buildRecordOfEachKind()
	ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)
	defer cancel()
	listener := server.database.openConnection()
	_, err := listener.Exec(ctx, "LISTEN study_changes")
	require.NoError(t, err)
	user.pushRecords(records...)
	_, err = listener.WaitForNotification(ctx)
	require.NoError(t, err)

	user.pushRecords(records...)
	user.sendPush(fixtures.NewPushRequest(fixtures.NewAnswerRecord(1))).requireStatus(http.StatusInsufficientStorage)

	server.database.executeSQL("NOTIFY study_changes, 'sentinel'")
	notification, err := listener.WaitForNotification(ctx)
	require.NoError(t, err)
	assert.Equal(t, "sentinel", notification.Payload)
}

func TestEventsResumeAfterADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	stream := server.subscribeUser("user")

	server.database.setAvailability(false)
	server.database.setAvailability(true)

	stream.requireEvent(api.SyncEventTypeChanged) // covers the notifications that were missed
	server.startInstance().newUserClient("user").pushRecords(fixtures.NewAnswerRecord(0))
	stream.requireEvent(api.SyncEventTypeChanged)
}

func TestInvalidFirstMessageClosesTheEventStream(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		message      any
		expectedCode int
	}{
		"malformed JSON": {rawBody("{"), 4400},
		"missing token":  {object{"type": "authenticate"}, 4400},
		"invalid token":  {object{"type": "authenticate", "token": "opaque"}, 4401},
		"over 16 KiB":    {rawBody(strings.Repeat("a", 16<<10+1)), websocket.CloseMessageTooBig},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			stream := startServer(t).openEventStream(nil)

			stream.sendMessage(testCase.message)

			stream.requireClose(testCase.expectedCode)
		})
	}
}

func TestProviderOutageClosesTheEventStreamWith1013(t *testing.T) {
	t.Parallel()
	server := startServerWithProviderDown(t)
	stream := server.openEventStream(nil)

	stream.sendToken(server.provider.IssueToken("user", nil))

	stream.requireClose(websocket.CloseTryAgainLater)
}

func TestEventStreamOverTheUserLimitIsClosedWith4429(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for range 20 {
		server.subscribeUser("user")
	}
	stream := server.openEventStream(nil)

	stream.sendToken(server.provider.IssueToken("user", nil))

	stream.requireClose(4429)
}

func TestEventStreamWithoutAnUpgradeGets400(t *testing.T) {
	t.Parallel()
	result := startServer(t).newAnonymousClient().sendRequest(http.MethodGet, "/v1/sync/events", nil)

	result.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}
