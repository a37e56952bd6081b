package integration

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

func TestBatchOf501RecordsInAllGets413(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	request := fixtures.NewPushRequest(append(buildRecordOfEachKind(), fixtures.BuildList(497, fixtures.NewAnswerRecord))...)

	message := user.sendPush(request).requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)

	assert.Contains(t, message, "500 records")
	assert.Zero(t, countRecords(user.pullPage("")))
}

func TestOversizedBodyGets413(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	buildBody := func(maxBytes int) rawBody { return rawBody(strings.Repeat(" ", maxBytes+1)) }

	for _, result := range []response{
		user.sendContribution(buildBody(1 << 10)),
		user.sendContactMessage(buildBody(32 << 10)),
		user.sendPush(buildBody(8 << 20)),
	} {
		assert.Contains(t, result.requireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge), "bytes")
	}
}

func TestBatchOverTheRecordLimitGets507AndStoresNothing(t *testing.T) {
	t.Parallel()
	user := startServer(t, "USER_RECORD_LIMIT=3").newUserClient("user")

	result := user.sendPush(fixtures.NewPushRequest(buildRecordOfEachKind()...))

	result.requireError(http.StatusInsufficientStorage, api.ErrorCodeRecordLimitExceeded)
	assert.Zero(t, countRecords(user.pullPage("")))
}

func TestDuplicatesDoNotCountTowardTheRecordLimit(t *testing.T) {
	t.Parallel()
	user := startServer(t, "USER_RECORD_LIMIT=5").newUserClient("user")
	records, lastAnswer := buildRecordOfEachKind(), fixtures.NewAnswerRecord(1)

	user.pushRecords(records...)
	user.pushRecords(append(records, lastAnswer, lastAnswer)...)

	assert.Equal(t, 5, countRecords(user.pullPage("")))
}

func TestUserOverALoweredRecordLimitCanUpdateRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newUserClient("user").pushRecords(buildRecordOfEachKind()...)
	user := server.startInstance("USER_RECORD_LIMIT=1").newUserClient("user")
	state := fixtures.NewQuestionState(0)
	state.UpdatedAt = fixtures.NewTimestamp(time.Second)

	user.pushRecords(state)

	assert.Equal(t, []api.QuestionState{state}, user.pullPage("").QuestionStates)
}

func TestDeletionAtTheRecordLimitFreesAllOfIt(t *testing.T) {
	t.Parallel()
	user := startServer(t, "USER_RECORD_LIMIT=4").newUserClient("user")
	user.pushRecords(buildRecordOfEachKind()...)
	request := fixtures.NewPushRequest(buildRecordOfEachKind()...)

	request.Generation = user.deleteRecords()

	user.sendPush(request).requireStatus(http.StatusOK)
}

func TestConcurrentPushesCannotExceedTheRecordLimit(t *testing.T) {
	t.Parallel()
	user := startServer(t, "USER_RECORD_LIMIT=5").newUserClient("user")

	var writers sync.WaitGroup
	for index := range 20 {
		writers.Go(func() {
			_, err := user.tryRequest(http.MethodPut, "/v1/sync", fixtures.NewPushRequest(fixtures.NewAnswerRecord(index)))
			assert.NoError(t, err)
		})
	}
	writers.Wait()

	assert.Equal(t, 5, countRecords(user.pullPage("")))
}
