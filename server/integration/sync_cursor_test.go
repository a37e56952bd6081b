package integration

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
	"dobotore/server/internal/app"
	"dobotore/server/internal/study"
)

// pageAnswerCount is the number of answer records that fill one page.
const pageAnswerCount = 2000

func TestFirstPullOfANewUserHasEmptyLists(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	for _, path := range []string{"/v1/sync", "/v1/sync?since="} {
		page := decodeResponse[object](user.sendRequest(http.MethodGet, path, nil), http.StatusOK)

		assert.JSONEq(t,
			`{"hasMore":false,"generation":0,"answerRecords":[],"questionStates":[],"sessions":[],"dailyMissions":[]}`,
			string(encodeBody(omitField(page, "cursor"))))
	}
}

func TestPullReturnsOnlyTheChangesAfterTheCursor(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)
	cursor := user.pullPage("").Cursor
	changed := fixtures.NewQuestionState(0)
	changed.UpdatedAt = fixtures.NewTimestamp(time.Second)

	user.pushRecords(changed)

	page := user.pullPage(cursor)
	assert.Equal(t, []api.QuestionState{changed}, page.QuestionStates)
	assert.Equal(t, 1, countRecords(page))
	assert.Zero(t, countRecords(user.pullPage(page.Cursor)))
}

func TestCursorMissesNoRecordOfConcurrentWriters(t *testing.T) {
	t.Parallel()
	const writerCount, answerCount = 4, 600
	server := startServer(t)
	instances := []testServer{server, server.startInstance()}
	answers := fixtures.BuildList(answerCount, fixtures.NewAnswerRecord)
	var writers errgroup.Group
	var finishedCount atomic.Int32
	for index, share := range slices.Collect(slices.Chunk(answers, answerCount/writerCount)) {
		writer := instances[index%len(instances)].newUserClient("user")
		writers.Go(func() error {
			defer finishedCount.Add(1)
			return pushEachAnswer(writer, share)
		})
	}

	reader := server.newUserClient("user")
	var pulled []api.AnswerRecord
	for cursor, isFinished := "", false; !isFinished; {
		isFinished = finishedCount.Load() == writerCount
		page := reader.pullPage(cursor)
		pulled, cursor = append(pulled, page.AnswerRecords...), page.Cursor
	}

	require.NoError(t, writers.Wait())
	assert.Equal(t, sortAnswerIDs(answers), sortAnswerIDs(pulled))
}

func TestPullReadsTheCursorAndTheRecordsFromOneSnapshot(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)
	expected := user.pullPage("")
	writer := server.database.openConnection()
	_, err := writer.Exec(t.Context(), "BEGIN; LOCK study.sessions; DELETE FROM study.sessions")
	require.NoError(t, err)
	var result response
	var pull errgroup.Group
	pull.Go(func() (err error) {
		result, err = user.tryRequest(http.MethodGet, "/v1/sync", nil)
		return err
	})
	waitUntil(t, "the pull waits for the lock", func() bool {
		return len(server.database.queryStrings(
			"SELECT query FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")) > 0
	})

	_, err = writer.Exec(t.Context(), "COMMIT")

	require.NoError(t, errors.Join(err, pull.Wait()))
	assert.Equal(t, expected, decodeResponse[api.SyncPullResponse](result, http.StatusOK))
}

func TestPagesHoldEveryRecordExactlyOnce(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	answers := fixtures.BuildList(2*pageAnswerCount, fixtures.NewAnswerRecord)
	batches := slices.Collect(slices.Chunk(answers, 400))
	for index, batch := range batches {
		user.pushRecords(batch, fixtures.NewQuestionState(index), fixtures.NewSession(66), fixtures.NewDailyMission(index))
	}

	pages := user.pullAllPages("")

	require.Len(t, pages, 3)
	pulled := slices.Concat(pages[0].AnswerRecords, pages[1].AnswerRecords, pages[2].AnswerRecords)
	assert.Equal(t, sortAnswerIDs(answers), sortAnswerIDs(pulled))
	assert.Equal(t, len(answers)+3*len(batches), countRecords(pages...))
}

func TestExactlyOneFullPageHasNoNextPage(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	pushFullPage(user)

	page := user.pullPage("")

	assert.Equal(t, pageAnswerCount, countRecords(page))
	assert.False(t, page.HasMore)
}

func TestRecordThatChangesBetweenPagesIsPulledAgain(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	state := fixtures.NewQuestionState(0)
	user.pushRecords(state)
	pushFullPage(user)
	firstPage := user.pullPage("")
	require.True(t, firstPage.HasMore)
	require.Len(t, firstPage.QuestionStates, 1)

	state.UpdatedAt = fixtures.NewTimestamp(time.Second)
	user.pushRecords(state)

	assert.Equal(t, []api.QuestionState{state}, user.pullPage(firstPage.Cursor).QuestionStates)
}

func TestLargeSessionsArePagedBySize(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	user.pushRecords(fixtures.BuildList(6, func(int) api.Session { return fixtures.NewSession(2000) }))

	pages := user.pullAllPages("")

	assert.Equal(t, 6, countRecords(pages...))
	for _, page := range pages {
		assert.Less(t, len(encodeBody(page)), 1<<20)
	}
}

func TestMalformedCursorGets400(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	for _, cursor := range []string{"2026-10-25T01:30:00.000Z", "1.-1", "\x00", "1.ffffffffffffffffff", "土木"} {
		message := user.sendPull(url.QueryEscape(cursor)).requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Contains(t, message, "since")
	}
}

func TestCursorAheadOfTheServerGets410(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	user.pushRecords(fixtures.NewAnswerRecord(0))
	cursor, err := study.ParseCursor(user.pullPage("").Cursor)
	require.NoError(t, err)
	cursor.Revision++

	user.sendPull(cursor.String()).requireError(http.StatusGone, api.ErrorCodeCursorExpired)
}

func TestCursorOfARecreatedDatabaseGets410(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	cursor := server.newUserClient("user").pullPage("").Cursor

	server.database = createMigratedDatabase(t)

	server.startInstance().newUserClient("user").sendPull(cursor).requireError(http.StatusGone, api.ErrorCodeCursorExpired)
}

func TestRotateEpochExpiresCursorsAndKeepsRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)
	cursor := user.pullPage("").Cursor

	require.NoError(t, app.RotateEpoch(t.Context(), server.database.settings, discardLogger))

	user.sendPull(cursor).requireError(http.StatusGone, api.ErrorCodeCursorExpired)
	page := user.pullPage("")
	assert.Equal(t, 4, countRecords(page))
	user.sendPull(page.Cursor).requireStatus(http.StatusOK)
}

func pushFullPage(user client) {
	for range pageAnswerCount / study.MaxBatchRecords {
		user.pushRecords(fixtures.BuildList(study.MaxBatchRecords, fixtures.NewAnswerRecord))
	}
}

func pushEachAnswer(user client, answers []api.AnswerRecord) error {
	for _, answer := range answers {
		result, err := user.tryRequest(http.MethodPut, "/v1/sync", fixtures.NewPushRequest(answer))
		if err != nil {
			return err
		}
		if result.status != http.StatusOK {
			return fmt.Errorf("push: status %d: %s", result.status, result.body)
		}
	}
	return nil
}

func sortAnswerIDs(answers []api.AnswerRecord) []string {
	ids := fixtures.BuildList(len(answers), func(index int) string { return answers[index].ID })
	slices.Sort(ids)
	return ids
}
