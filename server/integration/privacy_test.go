package integration

import (
	"encoding/hex"
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
	"dobotore/server/internal/answerrate"
)

func TestRequestLogHoldsOnlyRouteStatusDurationAndRequestID(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	result := server.newAnonymousClient().sendRequest(http.MethodGet, "/v1/rates/"+questionID, nil)

	server.logs.waitForText(t, result.header.Get("X-Request-Id"))
	var entry object
	require.NoError(t, json.Unmarshal([]byte(server.logs.String()), &entry))
	assert.Equal(t, []string{"duration_us", "level", "msg", "request_id", "route", "status", "time"}, slices.Sorted(maps.Keys(entry)))
	assert.Subset(t, entry, object{"route": "GET /v1/rates/:questionId", "status": 200.0, "request_id": result.header.Get("X-Request-Id")})
}

func TestLogsHoldNoValueFromAnyRequest(t *testing.T) {
	t.Parallel()
	const subject, clientAddress = "candidate@example.test", "203.0.113.77"
	server := startServer(t, trustLoopback)
	token := server.provider.IssueToken(subject, nil)
	user := server.newAnonymousClient().withToken(token).withHeader("X-Forwarded-For", clientAddress)
	contribution, message, answer := fixtures.NewContribution(questionID), fixtures.NewContactMessage("非公開の本文"), fixtures.NewAnswerRecord(0)
	message.ReplyAddress = new(subject)

	user.contributeAnswer(contribution)
	user.sendContribution(omitField(contribution, "correct")).requireStatus(http.StatusBadRequest)
	user.getRate(questionID)
	user.sendContactMessage(message).requireStatus(http.StatusAccepted)
	user.pushRecords(answer)
	cursor := user.pullPage(user.pullPage("").Cursor).Cursor
	user.withToken(token + "A").sendPull("").requireStatus(http.StatusUnauthorized)
	user.sendRequest(http.MethodGet, "/"+subject, nil).requireStatus(http.StatusNotFound)
	require.NoError(t, server.subscribeUser(subject).connection.Close())

	server.logs.waitForText(t, "GET /v1/sync/events")
	tokenHeader, _, _ := strings.Cut(token, ".")
	for _, value := range []string{
		clientAddress, "127.0.0.1", tokenHeader, subject, contribution.InstallID, questionID, message.Body, answer.ID, cursor,
		server.database.queryStrings("SELECT id::text FROM study.users")[0],
	} {
		assert.NotContains(t, server.logs.String(), value)
	}
}

func TestFailedStatementIsLoggedWithoutItsValues(t *testing.T) {
	t.Parallel()
	for expectedCode, constraint := range map[string]string{
		"23514": "CHECK (body = '')",         // the error's detail quotes the row
		"22P02": "CHECK (body::integer > 0)", // the error's message quotes the value
	} {
		server := startServer(t)
		server.database.executeSQL("ALTER TABLE contact.messages ADD " + constraint)

		result := server.newAnonymousClient().sendContactMessage(fixtures.NewContactMessage("非公開の本文"))

		assert.NotContains(t, result.requireError(http.StatusServiceUnavailable, api.ErrorCodeUnavailable), "SQLSTATE")
		server.logs.waitForText(t, "SQLSTATE "+expectedCode)
		assert.NotContains(t, server.logs.String(), "非公開の本文")
	}
}

func TestAnonymousTablesHoldOnlyAHashAndCounters(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	contribution := fixtures.NewContribution(questionID)

	server.newUserClient("user").contributeAnswer(contribution) // a token must be ignored

	hash := hex.EncodeToString(answerrate.HashContribution(installHashSecret, contribution.InstallID, questionID))
	assert.ElementsMatch(t, []string{`("\\x` + hash + `")`, "(R5-2-014,0,1,0,0,0)"}, dumpSchema(server.database, "answer_rate"))
	assert.Empty(t, server.database.queryStrings("SELECT id::text FROM study.users"))
}

func TestContactTableHasNoColumnForAUserOrAClientAddress(t *testing.T) {
	t.Parallel()
	columns := createMigratedDatabase(t).queryStrings(
		"SELECT column_name::text FROM information_schema.columns WHERE table_schema = 'contact'")

	expected := []string{"id", "category", "body", "reply_address", "app_version", "sent_at", "received_at", "mailed_at"}
	assert.ElementsMatch(t, expected, columns)
}

func TestStudyTablesDoNotHoldTheTokenSubject(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.newUserClient("candidate@example.test").pushRecords(buildRecordOfEachKind()...)

	dump := strings.Join(dumpSchema(server.database, "study"), "\n")
	assert.Contains(t, dump, fixtures.GetQuestionID(0))
	assert.NotContains(t, dump, "candidate")
}

// dumpSchema returns the text form of every row of every table in schema.
func dumpSchema(database testDatabase, schema string) (rows []string) {
	for _, table := range database.queryStrings("SELECT tablename::text FROM pg_tables WHERE schemaname = '" + schema + "'") {
		rows = append(rows, database.queryStrings("SELECT stored::text FROM "+schema+"."+table+" AS stored")...)
	}
	return rows
}
