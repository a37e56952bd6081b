package integration

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

func TestSecondDevicePullsEveryFieldAsPushed(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	wrongAnswer, correctAnswer, blankAnswer := fixtures.NewAnswerRecord(0), fixtures.NewAnswerRecord(3), fixtures.NewAnswerRecord(1)
	correctAnswer.Correct = true
	blankAnswer.ChosenIndex, blankAnswer.Mode, blankAnswer.DurationSec = nil, api.StudyModeSimulator, 0
	state := api.QuestionState{
		QuestionID: "R5-2-014", Attempts: 5, CorrectCount: 3, LastCorrect: true, Bookmarked: true, InReview: true, ReviewStreak: 1,
		UpdatedAt:         fixtures.NewTimestamp(123 * time.Millisecond),
		BookmarkUpdatedAt: new(fixtures.NewTimestamp(100 * time.Millisecond)),
		ReviewRemovedAt:   new(fixtures.NewTimestamp(time.Millisecond)),
	}
	session := fixtures.NewSession(3)
	session.ExamID, session.Field, session.DeadlineAt = new("R3-1"), new(api.FieldRegulations), new(fixtures.NewTimestamp(time.Hour))
	session.CurrentIndex, session.Flags = 2, session.QuestionIds[:1]
	session.Responses[1].ChosenIndex, session.Responses[1].FirstSelectedAt = nil, nil
	emptySession := fixtures.NewSession(1)
	emptySession.Responses = []api.SessionResponse{}
	mission := fixtures.NewDailyMission(0)

	server.newUserClient("user").pushRecords(wrongAnswer, correctAnswer, blankAnswer, state, session, emptySession, mission)

	page := server.newUserClient("user").pullPage("")
	assert.Equal(t, []api.AnswerRecord{wrongAnswer, correctAnswer, blankAnswer}, page.AnswerRecords)
	assert.Equal(t, []api.QuestionState{state}, page.QuestionStates)
	assert.ElementsMatch(t, []api.Session{session, emptySession}, page.Sessions)
	assert.Equal(t, []api.DailyMission{mission}, page.DailyMissions)
}

func TestTimesFromAnyDeviceClockAreKept(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, year := range []int{0, 1, 1970, 9999} {
		timestamp := api.Timestamp(time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC))
		answer, state, session := fixtures.NewAnswerRecord(0), fixtures.NewQuestionState(0), fixtures.NewSession(1)
		answer.AnsweredAt, state.UpdatedAt, session.UpdatedAt = timestamp, timestamp, timestamp
		session.Responses[0].FirstSelectedAt = &timestamp
		user := server.newUserClient(answer.ID)

		user.pushRecords(answer, state, session)

		page := user.pullPage("")
		assert.Equal(t, []api.AnswerRecord{answer}, page.AnswerRecords, "year %d", year)
		assert.Equal(t, []api.QuestionState{state}, page.QuestionStates, "year %d", year)
		assert.Equal(t, []api.Session{session}, page.Sessions, "year %d", year)
	}
}

func TestQuestionFromALaterBankIsSynced(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	state := fixtures.NewQuestionState(0)
	state.QuestionID = "R99-2-120"

	user.pushRecords(state)

	assert.Equal(t, []api.QuestionState{state}, user.pullPage("").QuestionStates)
}

func TestStoredAnswerIsNeverReplaced(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	stored, incoming := fixtures.NewAnswerRecord(0), fixtures.NewAnswerRecord(1)
	incoming.ID = stored.ID

	user.pushRecords(stored)
	user.pushRecords(incoming)

	assert.Equal(t, []api.AnswerRecord{stored}, user.pullPage("").AnswerRecords)
}

func TestLaterStateOverwritesWithFalseAndZero(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	earlier, later := fixtures.NewTimestamp(0), fixtures.NewTimestamp(time.Millisecond)
	user.pushRecords(api.QuestionState{
		QuestionID: "R5-2-014", Attempts: 2, CorrectCount: 1, LastCorrect: true, Bookmarked: true, InReview: true, ReviewStreak: 1,
		UpdatedAt: earlier, BookmarkUpdatedAt: &earlier,
	})
	cleared := api.QuestionState{QuestionID: "R5-2-014", UpdatedAt: later, BookmarkUpdatedAt: &later}

	user.pushRecords(cleared)

	assert.Equal(t, []api.QuestionState{cleared}, user.pullPage("").QuestionStates)
}

func TestAnswerOnAStaleDeviceKeepsTheBookmarkAndTheReviewRemoval(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	editedAt := fixtures.NewTimestamp(time.Minute)
	edited, answered := fixtures.NewQuestionState(0), fixtures.NewQuestionState(0)
	edited.Bookmarked, edited.BookmarkUpdatedAt, edited.ReviewRemovedAt, edited.UpdatedAt = true, &editedAt, &editedAt, editedAt
	answered.Attempts, answered.UpdatedAt = 2, fixtures.NewTimestamp(time.Hour)
	expected := edited
	expected.Attempts, expected.UpdatedAt = answered.Attempts, answered.UpdatedAt

	for order, states := range map[string][]api.QuestionState{"edit first": {edited, answered}, "answer first": {answered, edited}} {
		user := server.newUserClient(order)
		user.pushRecords(states[0])
		user.pushRecords(states[1])

		assert.Equal(t, []api.QuestionState{expected}, user.pullPage("").QuestionStates, order)
	}
}

func TestSubmittedSessionWinsOverALaterActiveOne(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	active := fixtures.NewSession(3)
	submitted := active
	submitted.Status, active.UpdatedAt = api.SessionStatusSubmitted, fixtures.NewTimestamp(time.Hour)

	user.pushRecords(active)
	user.pushRecords(submitted)
	user.pushRecords(active)

	assert.Equal(t, []api.Session{submitted}, user.pullPage("").Sessions)
}

func TestMissionAcceptsProgressOnlyWithTheFirstQuestionList(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	first, progressed, otherList := fixtures.NewDailyMission(0), fixtures.NewDailyMission(0), fixtures.NewDailyMission(0)
	progressed.CompletedCount = 4
	otherList.QuestionIds[0], otherList.CompletedCount = "R8-2-066", 9

	for _, mission := range []api.DailyMission{first, otherList, progressed, first} {
		user.pushRecords(mission)
	}

	assert.Equal(t, []api.DailyMission{progressed}, user.pullPage("").DailyMissions)
}

func TestKeyMayAppearTwiceInABatch(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	answer, session, mission := fixtures.NewAnswerRecord(0), fixtures.NewSession(1), fixtures.NewDailyMission(0)
	earlierState, laterState := fixtures.NewQuestionState(0), fixtures.NewQuestionState(0)
	laterState.Attempts, laterState.UpdatedAt = 2, fixtures.NewTimestamp(time.Second)

	user.pushRecords(answer, answer, earlierState, laterState, session, session, mission, mission)

	page := user.pullPage("")
	assert.Equal(t, []api.QuestionState{laterState}, page.QuestionStates)
	assert.Equal(t, 4, countRecords(page))
}

func TestPushThatChangesNothingKeepsTheCursor(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	records := buildRecordOfEachKind()
	user.pushRecords(records...)
	cursor := user.pullPage("").Cursor

	user.pushRecords(records...)
	user.pushRecords()

	assert.Equal(t, cursor, user.pullPage("").Cursor)
}

func buildRecordOfEachKind() []any {
	return []any{fixtures.NewAnswerRecord(0), fixtures.NewQuestionState(0), fixtures.NewSession(1), fixtures.NewDailyMission(0)}
}

func countRecords(pages ...api.SyncPullResponse) (recordCount int) {
	for _, page := range pages {
		recordCount += len(page.AnswerRecords) + len(page.QuestionStates) + len(page.Sessions) + len(page.DailyMissions)
	}
	return recordCount
}
