package contact_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/internal/contact"
)

func TestBodyIsTrimmedAsJavaScriptTrimsIt(t *testing.T) {
	for body, expected := range map[string]string{
		"\uFEFF\u3000\u00A0\t本 文\r\n\u2028": "本 文",
		"\u0085本文\u200B":                    "\u0085本文\u200B",
	} {
		message, err := contact.NormalizeMessage(contact.Message{Body: body})

		require.NoError(t, err)
		assert.Equal(t, expected, message.Body)
	}
}

func TestBodyLengthIsCountedInCodePointsAfterTrimming(t *testing.T) {
	for codePointCount, isValid := range map[int]bool{0: false, 1: true, 2000: true, 2001: false} {
		_, err := contact.NormalizeMessage(contact.Message{Body: "\u3000" + strings.Repeat("𠮷", codePointCount) + "\n"})

		assert.Equal(t, isValid, err == nil, "%d code points", codePointCount)
	}
}

func TestReplyAddressNeedsTextOnBothSidesOfOneAtSign(t *testing.T) {
	for address, isValid := range map[string]bool{
		"user+tag@example.test": true, "a..b.@carrier.example.test": true,
		"": false, "user": false, "@example.test": false, "user@": false, "a@example.test,b@example.test": false,
		"user name@example.test": false, "user@example.test\n": false, "user\x00@example.test": false,
	} {
		_, err := contact.NormalizeMessage(contact.Message{Body: "本文", ReplyAddress: &address})

		assert.Equal(t, isValid, err == nil, "%q", address)
	}
}
