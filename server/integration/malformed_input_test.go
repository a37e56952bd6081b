package integration

import (
	"encoding/json"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

var unexpectedValues = []any{
	nil, true, -1, 0.5, 1 << 31, json.Number("1.0"), json.Number("1e400"), []any{}, []any{nil}, object{},
	"", "\x00", "'; SELECT 1; --", "土木👷", "2026-13-45T25:61:61.000Z", strings.Repeat("9", 300),
	json.RawMessage(`"\ud800"`), json.RawMessage("\"\xff\""),
}

func TestMalformedBodyGets400(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")
	bodies := []rawBody{"", "{", "null", "[]", "0", `"text"`, "{}", "{}{}", "\xff\xfe", "\x00", rawBody(strings.Repeat("[", 1000))}

	for _, send := range []func(any) response{user.sendContribution, user.sendContactMessage, user.sendPush} {
		for _, body := range bodies {
			send(body).requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestNoValueOfAnyFieldCausesAServerError(t *testing.T) {
	t.Parallel()
	user := startServer(t, "RATE_LIMIT_USER_PER_MINUTE=10000", "RATE_LIMIT_CONTACT_PER_HOUR=10000").newUserClient("user")
	message, state, session := fixtures.NewContactMessage("本文"), fixtures.NewQuestionState(0), fixtures.NewSession(1)
	message.ReplyAddress = new("user@example.test")
	state.BookmarkUpdatedAt, state.ReviewRemovedAt = &state.UpdatedAt, &state.UpdatedAt
	session.ExamID, session.Field, session.DeadlineAt = new("R3-1"), new(api.FieldRegulations), &session.StartedAt
	routes := []struct {
		send      func(any) response
		validBody any
	}{
		{user.sendContribution, fixtures.NewContribution("R5-2-014")},
		{user.sendContactMessage, message},
		{user.sendPush, fixtures.NewPushRequest(fixtures.NewAnswerRecord(0), state, session, fixtures.NewDailyMission(0))},
	}

	for _, route := range routes {
		for _, body := range buildMutations(overrideFields(route.validBody, nil)) {
			assert.Less(t, route.send(body).status, http.StatusInternalServerError, "%s", encodeBody(body))
		}
	}

	user.sendPull("").requireStatus(http.StatusOK)
}

// buildMutations returns a copy of document for each pair of one of its nodes and an unexpected value.
func buildMutations(document any) []any {
	mutations := slices.Clone(unexpectedValues)
	switch node := document.(type) {
	case object:
		for name, child := range node {
			for _, mutatedChild := range buildMutations(child) {
				mutated := maps.Clone(node)
				mutated[name] = mutatedChild
				mutations = append(mutations, mutated)
			}
		}
	case []any:
		if len(node) > 0 {
			for _, mutatedChild := range buildMutations(node[0]) {
				mutations = append(mutations, append([]any{mutatedChild}, node[1:]...))
			}
		}
	}
	return mutations
}

func TestOtherContentTypeGets415(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user").withHeader("Content-Type", "text/plain")

	for _, send := range []func(any) response{user.sendContribution, user.sendContactMessage, user.sendPush} {
		send(object{}).requireError(http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedMediaType)
	}
}

func TestContentTypeMayNameACharset(t *testing.T) {
	t.Parallel()
	anonymous := startServer(t).newAnonymousClient().withHeader("Content-Type", "application/json; charset=utf-8")

	anonymous.sendContribution(fixtures.NewContribution("R5-2-014")).requireStatus(http.StatusNoContent)
}

func TestRepeatedQueryParameterGets400(t *testing.T) {
	t.Parallel()
	user := startServer(t).newUserClient("user")

	user.sendPull("1.0&since=2.0").requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestUnknownPathGets404(t *testing.T) {
	t.Parallel()
	result := startServer(t).newAnonymousClient().sendRequest(http.MethodGet, "/v1/users", nil)

	result.requireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestUnsupportedMethodGets405(t *testing.T) {
	t.Parallel()
	result := startServer(t).newAnonymousClient().sendRequest(http.MethodDelete, "/v1/rates/R5-2-014", nil)

	result.requireError(http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed)
}
