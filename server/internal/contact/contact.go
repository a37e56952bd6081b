// Package contact defines the messages that users send to the developer.
package contact

import (
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"
)

const maxBodyLength = 2000

// Message is one submission of the contact form.
type Message struct {
	ID           string
	Category     string
	Body         string
	ReplyAddress *string
	AppVersion   string
	SentAt       time.Time
}

// NormalizeMessage returns message with a trimmed body, or an error that names the invalid field.
func NormalizeMessage(message Message) (Message, error) {
	message.Body = strings.TrimFunc(message.Body, isWhiteSpace)
	if length := utf8.RuneCountInString(message.Body); length < 1 || length > maxBodyLength {
		return Message{}, fmt.Errorf("body: has %d code points after trimming, must have 1 to %d", length, maxBodyLength)
	}
	if strings.ContainsRune(message.Body, 0) {
		return Message{}, errors.New("body: must not contain NUL")
	}
	if message.ReplyAddress != nil && !isReplyAddress(*message.ReplyAddress) {
		return Message{}, errors.New("replyAddress: must be local-part@domain without white space or control characters")
	}
	return message, nil
}

// isReplyAddress is looser than RFC 5322, because Japanese carriers issued addresses such as
// a..b@docomo.ne.jp that are still in use.
func isReplyAddress(address string) bool {
	localPart, domain, _ := strings.Cut(address, "@")
	return localPart != "" && domain != "" && !strings.Contains(domain, "@") &&
		!strings.ContainsFunc(address, isWhiteSpace) && !strings.ContainsFunc(address, unicode.IsControl)
}

// isWhiteSpace matches JavaScript's String.trim, so that the app and the server count alike.
func isWhiteSpace(character rune) bool {
	return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
}
