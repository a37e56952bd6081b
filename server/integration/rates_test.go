package integration

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
	"dobotore/server/internal/app"
)

const questionID, otherQuestionID = "R5-2-014", "R3-1-001"

func TestUnansweredQuestionHasZeros(t *testing.T) {
	t.Parallel()
	result := startServer(t).newAnonymousClient().sendRequest(http.MethodGet, "/v1/rates/"+questionID, nil)

	result.requireStatus(http.StatusOK)
	assert.JSONEq(t, `{"questionId":"R5-2-014","total":0,"correct":0,"choiceCounts":[0,0,0,0]}`, result.body)
}

func TestWrongAnswerWithChoiceZeroIsCounted(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	contribution := fixtures.NewContribution(questionID)
	contribution.ChosenIndex, contribution.Correct = 0, false

	anonymous.contributeAnswer(contribution)

	expected := api.AggregateRate{QuestionID: questionID, Total: 1, Correct: 0, ChoiceCounts: []int64{1, 0, 0, 0}}
	assert.Equal(t, expected, anonymous.getRate(questionID))
}

func TestRetryOnAnotherInstanceCountsOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	contribution := fixtures.NewContribution(questionID)

	server.newAnonymousClient().contributeAnswer(contribution)
	server.startInstance().newAnonymousClient().contributeAnswer(contribution)

	assert.EqualValues(t, 1, server.newAnonymousClient().getRate(questionID).Total)
}

func TestOnlyAnInstallsFirstAnswerToEachQuestionCounts(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	contribution := fixtures.NewContribution(questionID)
	anonymous.contributeAnswer(contribution)

	contribution.ChosenIndex = 2
	anonymous.contributeAnswer(contribution)
	contribution.QuestionID = otherQuestionID
	anonymous.contributeAnswer(contribution)

	assert.Equal(t, []int64{1, 0, 0, 0}, anonymous.getRate(questionID).ChoiceCounts)
	assert.Equal(t, []int64{0, 0, 1, 0}, anonymous.getRate(otherQuestionID).ChoiceCounts)
}

func TestThousandConcurrentAnswersCountExactly(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	choices := []int{0, 1, 1, 2, 2, 2, 3, 3, 3, 3}

	contributeConcurrently(server, fixtures.BuildList(1000, func(index int) api.AnswerContribution {
		contribution := fixtures.NewContribution(questionID)
		contribution.ChosenIndex = choices[index%len(choices)]
		contribution.Correct = contribution.ChosenIndex == 2
		return contribution
	}))

	expected := api.AggregateRate{QuestionID: questionID, Total: 1000, Correct: 300, ChoiceCounts: []int64{100, 200, 300, 400}}
	assert.Equal(t, expected, server.newAnonymousClient().getRate(questionID))
}

func TestConcurrentRetriesCountOnce(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	contribution := fixtures.NewContribution(questionID)

	contributeConcurrently(server, fixtures.BuildList(50, func(int) api.AnswerContribution { return contribution }))

	assert.EqualValues(t, 1, server.newAnonymousClient().getRate(questionID).Total)
}

// contributeConcurrently calls the handler directly, since 1,000 connections overflow the listen
// backlog of macOS.
func contributeConcurrently(server testServer, contributions []api.AnswerContribution) {
	var senders sync.WaitGroup
	start := make(chan struct{})
	for _, contribution := range contributions {
		request := httptest.NewRequest(http.MethodPost, "/v1/answers", bytes.NewReader(encodeBody(contribution)))
		request.Header.Set("Content-Type", "application/json")
		senders.Go(func() {
			<-start
			recorder := httptest.NewRecorder()
			server.handler.ServeHTTP(recorder, request)
			assert.Equal(server.t, http.StatusNoContent, recorder.Code)
		})
	}
	close(start)
	senders.Wait()
}

func TestInvalidContributionGets400ThatNamesTheField(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	valid := fixtures.NewContribution(questionID)
	for field, body := range map[string]object{
		"installId":   overrideFields(valid, object{"installId": "phone"}),
		"questionId":  overrideFields(valid, object{"questionId": "R99-1-001"}),
		"chosenIndex": overrideFields(valid, object{"chosenIndex": 4}),
		"correct":     omitField(valid, "correct"),
		"appVersion":  overrideFields(valid, object{"appVersion": ""}),
		"userId":      overrideFields(valid, object{"userId": "user"}),
	} {
		assert.Contains(t, anonymous.sendContribution(body).requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest), field)
	}
	assert.JSONEq(t, `{"rates":[]}`, anonymous.listRates().body)
}

func TestRateOfAnInvalidQuestionIDGets400(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	for _, invalidID := range []string{"R2-1-001", "R99-1-001", "R5-2-100", "R5-2-014\x00", "\xff", "土木"} {
		result := anonymous.sendRequest(http.MethodGet, "/v1/rates/"+url.PathEscape(invalidID), nil)

		assert.Contains(t, result.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest), "questionId")
	}
}

func TestRateListHoldsTheAnsweredQuestionsInOrder(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	anonymous.contributeAnswer(fixtures.NewContribution(questionID))
	anonymous.contributeAnswer(fixtures.NewContribution(otherQuestionID))

	list := decodeResponse[api.AggregateRateList](anonymous.listRates(), http.StatusOK)

	assert.Equal(t, []api.AggregateRate{anonymous.getRate(otherQuestionID), anonymous.getRate(questionID)}, list.Rates)
}

func TestRateListGets304UntilARateChanges(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	conditional := anonymous.withHeader("If-None-Match", anonymous.listRates().header.Get("ETag"))

	conditional.listRates().requireStatus(http.StatusNotModified)
	anonymous.contributeAnswer(fixtures.NewContribution(questionID))
	conditional.listRates().requireStatus(http.StatusOK)
}

func TestRateListIsCacheableAndStudyDataIsNot(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")

	assert.Equal(t, "public, max-age=300", user.listRates().header.Get("Cache-Control"))
	assert.Equal(t, "no-store", user.sendPull("").header.Get("Cache-Control"))
}

func TestRateListIsCompressedOnRequest(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient()
	for index := range 30 {
		anonymous.contributeAnswer(fixtures.NewContribution(fixtures.GetQuestionID(index)))
	}

	compressed := anonymous.withHeader("Accept-Encoding", "gzip").listRates()

	assert.Equal(t, "gzip", compressed.header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(strings.NewReader(compressed.body))
	require.NoError(t, err)
	document, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, anonymous.withHeader("Accept-Encoding", "identity").listRates().body, string(document))
}

func TestCachedRateListVariesByEncodingAndOrigin(t *testing.T) {
	t.Parallel()
	phone := startServer(t, "ALLOWED_ORIGINS="+previewOrigin).newAnonymousClient()

	for _, sender := range []client{phone, phone.withHeader("Origin", previewOrigin)} {
		vary := strings.Join(sender.listRates().header.Values("Vary"), ", ")

		assert.Contains(t, vary, "Accept-Encoding")
		assert.Contains(t, vary, "Origin")
	}
}

func TestResetRateZeroesOnlyThatQuestion(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	anonymous := server.newAnonymousClient()
	anonymous.contributeAnswer(fixtures.NewContribution(questionID))
	anonymous.contributeAnswer(fixtures.NewContribution(otherQuestionID))

	require.NoError(t, app.ResetRate(t.Context(), server.database.settings, server.logs.newLogger(), questionID))

	assert.Zero(t, anonymous.getRate(questionID).Total)
	assert.EqualValues(t, 1, anonymous.getRate(otherQuestionID).Total)
	assert.Contains(t, server.logs.String(), `"previous_choice_counts":[1,0,0,0]`)
}

func TestOnlyNewInstallsCountAfterResetRate(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	anonymous, counted := server.newAnonymousClient(), fixtures.NewContribution(questionID)
	anonymous.contributeAnswer(counted)
	require.NoError(t, app.ResetRate(t.Context(), server.database.settings, discardLogger, questionID))

	anonymous.contributeAnswer(counted)
	anonymous.contributeAnswer(fixtures.NewContribution(questionID))

	assert.EqualValues(t, 1, anonymous.getRate(questionID).Total)
}
