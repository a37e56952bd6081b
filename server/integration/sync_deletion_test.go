package integration

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

func TestDeletionRemovesTheRowsOfEveryKind(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	user := server.newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)

	user.deleteRecords()

	tables := server.database.queryStrings(
		"SELECT table_schema || '.' || table_name FROM information_schema.columns WHERE column_name = 'user_id'")
	require.Len(t, tables, 4)
	for _, table := range tables {
		assert.Empty(t, server.database.queryStrings("SELECT user_id::text FROM "+table), table)
	}
}

func TestEachDeletionIncrementsTheGeneration(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")

	assert.Equal(t, 1, user.deleteRecords())
	assert.Equal(t, 2, user.deleteRecords())
}

func TestOtherDeviceLearnsOfADeletionWithItsOldCursor(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)
	cursor := user.pullPage("").Cursor
	requestedAt := time.Now().Truncate(time.Millisecond)

	user.deleteRecords()

	page := user.pullPage(cursor)
	assert.Equal(t, 1, page.Generation)
	require.NotNil(t, page.DeletedAt)
	assert.WithinRange(t, time.Time(*page.DeletedAt), requestedAt, time.Now())
}

func TestPushOfAnotherGenerationGets409AndStoresNothing(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	current := user.deleteRecords()
	request := fixtures.NewPushRequest(buildRecordOfEachKind()...)

	for _, generation := range []int{current - 1, current + 1} {
		request.Generation = generation
		user.sendPush(request).requireError(http.StatusConflict, api.ErrorCodeGenerationMismatch)
	}

	assert.Zero(t, countRecords(user.pullPage("")))
}

func TestPushesConcurrentWithADeletionRestoreNothing(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	var writers sync.WaitGroup
	for range 4 {
		writers.Go(func() {
			assert.ErrorContains(t, pushEachAnswer(user, fixtures.BuildList(5000, fixtures.NewAnswerRecord)), "status 409")
		})
	}
	waitUntil(t, "the writers are running", func() bool { return countRecords(user.pullPage("")) >= 10 })

	user.deleteRecords()

	writers.Wait()
	assert.Zero(t, countRecords(user.pullPage("")))
}
