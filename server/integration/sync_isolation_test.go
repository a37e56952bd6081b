package integration

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

func TestUserCannotReadAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newUserClient("owner").pushRecords(buildRecordOfEachKind()...)
	other := server.newUserClient("other")
	ownAnswers := fixtures.BuildList(4, fixtures.NewAnswerRecord) // the same revisions as the owner's
	other.pushRecords(ownAnswers)

	page := other.pullPage("")

	assert.Equal(t, ownAnswers, page.AnswerRecords)
	assert.Equal(t, len(ownAnswers), countRecords(page))
}

func TestUsersWithTheSameRecordKeysKeepTheirOwnVersions(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner, other := server.newUserClient("owner"), server.newUserClient("other")
	request := fixtures.NewPushRequest(buildRecordOfEachKind()...)
	owner.sendPush(request).requireStatus(http.StatusOK)
	ownerPage := owner.pullPage("")
	request.AnswerRecords[0].Correct = true
	request.QuestionStates[0].UpdatedAt = fixtures.NewTimestamp(time.Hour)
	request.Sessions[0].Status = api.SessionStatusSubmitted
	request.DailyMissions[0].QuestionIds[0] = "R8-2-066"

	other.sendPush(request).requireStatus(http.StatusOK)

	assert.Equal(t, ownerPage, owner.pullPage(""))
	page := other.pullPage("")
	assert.Equal(t, request, fixtures.NewPushRequest(page.AnswerRecords, page.QuestionStates, page.Sessions, page.DailyMissions))
}

func TestUserCannotDeleteAnotherUsersRecords(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	owner := server.newUserClient("owner")
	owner.pushRecords(buildRecordOfEachKind()...)
	expected := owner.pullPage("")

	server.newUserClient("other").deleteRecords()

	assert.Equal(t, expected, owner.pullPage(""))
}

func TestSameSubjectOfAnotherIssuerIsAnotherUser(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	server.newUserClient("user").pushRecords(buildRecordOfEachKind()...)

	server.provider = startProvider(t)

	assert.Zero(t, countRecords(server.startInstance().newUserClient("user").pullPage("")))
}
