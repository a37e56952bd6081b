package integration

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"dobotore/server/api"
	"dobotore/server/dev/fixtures"
)

const selectMessageBodiesSQL = "SELECT body FROM contact.messages"

func TestContactMessageIsStoredTrimmedAndOtherwiseUnchanged(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	const body = "解説の「m³」が違います👷\r\n'); DROP TABLE contact.messages; -- ? @name $1"

	server.newAnonymousClient().sendContactMessage(fixtures.NewContactMessage("\u3000 " + body + "\n")).requireStatus(http.StatusAccepted)

	assert.Equal(t, []string{body}, server.database.queryStrings(selectMessageBodiesSQL))
}

func TestFirstContactMessageUnderAnIDStays(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	message := fixtures.NewContactMessage("")

	for _, body := range []string{"最初", "最初", "変更後"} {
		message.Body = body
		server.newAnonymousClient().sendContactMessage(message).requireStatus(http.StatusAccepted)
	}

	assert.Equal(t, []string{"最初"}, server.database.queryStrings(selectMessageBodiesSQL))
}

func TestContactMessageOf2000EscapedEmojiIsAccepted(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	escapedBody := json.RawMessage(`"` + strings.Repeat(`\ud83d\udc77`, 2000) + `"`)
	message := overrideFields(fixtures.NewContactMessage(""), object{"body": escapedBody})

	server.newAnonymousClient().sendContactMessage(message).requireStatus(http.StatusAccepted)

	assert.Equal(t, []string{strings.Repeat("👷", 2000)}, server.database.queryStrings(selectMessageBodiesSQL))
}

func TestInvalidContactMessageGets400ThatNamesTheField(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for field, values := range map[string][]any{
		"id":           {"1"},
		"category":     {"praise"},
		"body":         {"", "\u3000\n", strings.Repeat("土", 2001), "a\x00b"},
		"replyAddress": {"", "user", "user@example.test\r\nBcc: other", strings.Repeat("a", 250) + "@example.test"},
		"appVersion":   {"1.0.0\r\nBcc: other@example.test"},
		"sentAt":       {"yesterday"},
	} {
		for _, value := range values {
			result := server.newAnonymousClient().sendContactMessage(overrideFields(fixtures.NewContactMessage("本文"), object{field: value}))

			assert.Contains(t, result.requireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest), field+":")
		}
	}
	assert.Empty(t, server.database.queryStrings(selectMessageBodiesSQL))
}
