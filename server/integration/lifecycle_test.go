package integration

import (
	"bufio"
	"context"
	"fmt"
	"net"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
	"dobotore/server/internal/app"
)

const deleteLastVersionSQL = "DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)"

var listenAddressPattern = regexp.MustCompile(`"listen_address":"([^"]+)"`)

func TestMigrateAgainChangesNothing(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)
	expected := user.pullPage("")

	require.NoError(t, app.Migrate(t.Context(), server.database.settings, discardLogger))

	assert.Equal(t, expected, user.pullPage(""))
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	database := createEmptyDatabase(t)

	var migrations errgroup.Group
	for range 3 {
		migrations.Go(func() error { return app.Migrate(t.Context(), database.settings, discardLogger) })
	}

	assert.NoError(t, migrations.Wait())
}

func TestServeRefusesAnUnmigratedDatabase(t *testing.T) {
	t.Parallel()
	server := testServer{t: t, database: createEmptyDatabase(t), provider: startProvider(t)}

	assert.ErrorContains(t, app.Serve(t.Context(), server.loadSettings(), discardLogger), "run `server migrate`")
}

func TestServeNamesTheVariableThatItCannotApply(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	for name, value := range map[string]string{
		"HTTP_ADDRESS":    "8080",
		"TRUSTED_PROXIES": "proxy",
		"ALLOWED_ORIGINS": "preview.example.test",
	} {
		assert.ErrorContains(t, app.Serve(t.Context(), server.loadSettings(name+"="+value), discardLogger), name)
	}
}

func TestReadinessFailsOnAnOlderSchema(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.database.executeSQL(deleteLastVersionSQL)

	server.newAnonymousClient().sendRequest(http.MethodGet, "/readyz", nil).requireStatus(http.StatusServiceUnavailable)
}

func TestReadinessPassesOnANewerSchema(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.database.executeSQL("INSERT INTO goose_db_version (version_id, is_applied) VALUES (99999, true)")

	server.newAnonymousClient().sendRequest(http.MethodGet, "/readyz", nil).requireStatus(http.StatusOK)
}

func TestRunningInstanceIsUnaffectedByANewColumn(t *testing.T) {
	t.Parallel()
	server := startServer(t, "DATABASE_MAX_CONNECTIONS=1")
	user := server.newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)
	expected := user.pullPage("")

	for _, table := range server.database.queryStrings("SELECT tablename::text FROM pg_tables WHERE schemaname = 'study'") {
		server.database.executeSQL("ALTER TABLE study." + table + " ADD COLUMN added_later text")
	}

	assert.Equal(t, expected, user.pullPage(""))
	user.pushRecords(buildRecordOfEachKind()...)
}

func TestDatabaseOutageGives503OnEveryRouteButLiveness(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.newUserClient("user")

	server.database.setAvailability(false)

	user.sendRequest(http.MethodGet, "/healthz", nil).requireStatus(http.StatusOK)
	for _, result := range []response{
		user.sendRequest(http.MethodGet, "/readyz", nil),
		user.sendContribution(fixtures.NewContribution(questionID)),
		user.sendRequest(http.MethodGet, "/v1/rates/"+questionID, nil),
		user.listRates(),
		user.sendContactMessage(fixtures.NewContactMessage("本文")),
		user.sendPull(""),
		user.sendPush(fixtures.NewPushRequest()),
		user.sendRequest(http.MethodDelete, "/v1/sync", nil),
	} {
		result.requireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		assert.NotEmpty(t, result.header.Get("Retry-After"))
	}
}

func TestServerRecoversFromADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.newUserClient("user")
	user.pushRecords(fixtures.NewAnswerRecord(0))

	server.database.setAvailability(false)
	server.database.setAvailability(true)

	waitUntil(t, "a pull succeeds", func() bool { return user.sendPull("").status == http.StatusOK })
	assert.Equal(t, 1, countRecords(user.pullPage("")))
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	t.Parallel()
	server, requestShutdown := startServeCommand(t)
	connection, err := net.Dial("tcp", strings.TrimPrefix(server.url, "http://"))
	require.NoError(t, err)
	defer func() { assert.NoError(t, connection.Close()) }()
	reader := bufio.NewReader(connection)
	exchangeText := func(text string) (status int) {
		_, err := fmt.Fprint(connection, text)
		require.NoError(t, err)
		result, err := http.ReadResponse(reader, nil)
		require.NoError(t, err)
		return result.StatusCode
	}
	body := string(encodeBody(fixtures.NewContactMessage("停止中の送信")))
	// The interim response shows that the handler is waiting for the body.
	require.Equal(t, http.StatusContinue, exchangeText(fmt.Sprintf("POST /v1/contact HTTP/1.1\r\nHost: api\r\n"+
		"Content-Type: application/json\r\nContent-Length: %d\r\nExpect: 100-continue\r\n\r\n", len(body))))

	requestShutdown()
	server.logs.waitForText(t, "shutting down")

	assert.Equal(t, http.StatusAccepted, exchangeText(body))
	assert.Equal(t, []string{"停止中の送信"}, server.database.queryStrings(selectMessageBodiesSQL))
}

func TestShutdownClosesEventStreamsWith1001(t *testing.T) {
	t.Parallel()
	server, requestShutdown := startServeCommand(t)
	authenticated, unauthenticated := server.subscribeUser("user"), server.openEventStream(nil)

	requestShutdown()

	authenticated.requireClose(websocket.CloseGoingAway)
	unauthenticated.requireClose(websocket.CloseGoingAway)
}

// startServeCommand runs app.Serve, which must return nil by the end of the test.
func startServeCommand(t *testing.T) (server testServer, requestShutdown func()) {
	t.Helper()
	server = newTestServer(t)
	settings, logger := server.loadSettings(), server.logs.newLogger()
	ctx, cancel := context.WithCancel(t.Context())
	var command errgroup.Group
	command.Go(func() error { return app.Serve(ctx, settings, logger) })
	t.Cleanup(func() { assert.NoError(t, command.Wait()) })
	server.logs.waitForText(t, "listen_address")
	server.url = "http://" + listenAddressPattern.FindStringSubmatch(server.logs.String())[1]
	return server, cancel
}
