package integration

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

func TestInvalidRecordIsRejectedAndDoesNotBlockTheRest(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	answer, state := fixtures.NewAnswerRecord(1), fixtures.NewQuestionState(1)
	session, mission := fixtures.NewSession(1), fixtures.NewDailyMission(1)
	cases := map[string]struct {
		listName       string
		record         any
		expectedKey    string
		expectedReason string
	}{
		"choice out of range": {"answerRecords", overrideFields(answer, object{"chosenIndex": 4}), answer.ID, "chosenIndex"},
		"missing field":       {"answerRecords", omitField(answer, "correct"), answer.ID, "correct"},
		"unknown field":       {"answerRecords", overrideFields(answer, object{"userId": "other"}), answer.ID, "userId"},
		"malformed id":        {"answerRecords", overrideFields(answer, object{"id": "123"}), "123", "id"},
		"missing key":         {"answerRecords", omitField(answer, "id"), "answerRecords[0]", "id"},
		"null record":         {"sessions", nil, "sessions[0]", "null"},
		"nonexistent day": {
			"answerRecords", overrideFields(answer, object{"answeredAt": "2026-02-30T00:00:00.000Z"}), answer.ID, "2026-02-30",
		},
		"time without milliseconds": {
			"questionStates", overrideFields(state, object{"updatedAt": "2026-10-25T01:30:00Z"}), state.QuestionID, "updatedAt",
		},
		"integer overflow":    {"questionStates", overrideFields(state, object{"attempts": 1 << 31}), state.QuestionID, "attempts"},
		"NUL in text":         {"sessions", overrideFields(session, object{"examId": "R5-2\x00"}), session.ID, "examId"},
		"oversized record":    {"sessions", overrideFields(session, object{"mode": strings.Repeat("a", 1<<20)}), session.ID, "bytes"},
		"short question list": {"dailyMissions", overrideFields(mission, object{"questionIds": []string{}}), mission.Date, "questionIds"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			user := server.newUserClient(name).withTest(t)
			request := overrideFields(fixtures.NewPushRequest(buildRecordOfEachKind()...), nil)
			request[testCase.listName] = append([]any{testCase.record}, request[testCase.listName].([]any)...)

			rejected := decodeResponse[api.SyncPushResponse](user.sendPush(request), http.StatusOK).RejectedRecords

			require.Len(t, rejected, 1)
			assert.Equal(t, testCase.expectedKey, rejected[0].Key)
			assert.Contains(t, rejected[0].Reason, testCase.expectedReason)
			assert.Equal(t, 4, countRecords(user.pullPage("")))
		})
	}
}

// Schema validation sees only the last value of a repeated field, but decoding merges them all.
func TestRepeatedJSONFieldCannotBypassValidation(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	session := fixtures.NewSession(1)
	session.Responses[0].FirstSelectedAt = nil
	body := strings.Replace(string(encodeBody(fixtures.NewPushRequest(session))),
		`"responses":`, `"responses":[{"firstSelectedAt":"2026-10-25T01:30:00+24:00"}],"responses":`, 1)

	result := decodeResponse[api.SyncPushResponse](user.sendPush(rawBody(body)), http.StatusOK)

	assert.Len(t, result.RejectedRecords, 1)
}

func TestInvalidPushEnvelopeGets400ThatNamesTheField(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	valid := fixtures.NewPushRequest(fixtures.NewAnswerRecord(0))
	cases := []struct {
		expectedField string
		body          object
	}{
		{"generation", omitField(valid, "generation")},
		{"generation", overrideFields(valid, object{"generation": -1})},
		{"generation", overrideFields(valid, object{"generation": strings.Repeat("0", 8<<10)})},
		{"sessions", omitField(valid, "sessions")},
		{"dailyMissions", overrideFields(valid, object{"dailyMissions": nil})},
		{"userId", overrideFields(valid, object{"userId": "other"})},
	}
	for _, testCase := range cases {
		message := user.sendPush(testCase.body).requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)

		assert.Contains(t, message, testCase.expectedField)
	}
	assert.Zero(t, countRecords(user.pullPage("")))
}
