package study

import (
	"strconv"
	"strings"
)

// Cursor is a position in one user's change history. The zero value is the start of any history.
type Cursor struct {
	// Epoch is a positive random number that changes when the database is recreated or restored.
	Epoch int64
	// Revision is the highest per-user revision that the client has received.
	Revision int64
}

// ParseCursor reads the output of Cursor.String. The empty string is the zero Cursor.
func ParseCursor(text string) (Cursor, error) {
	if text == "" {
		return Cursor{}, nil
	}
	epochText, revisionText, _ := strings.Cut(text, ".")
	epoch, epochErr := strconv.ParseInt(epochText, 16, 64)
	revision, revisionErr := strconv.ParseInt(revisionText, 16, 64)
	cursor := Cursor{Epoch: epoch, Revision: revision}
	if epochErr != nil || revisionErr != nil || epoch < 1 || revision < 0 || cursor.String() != text {
		return Cursor{}, ErrMalformedCursor
	}
	return cursor, nil
}

func (c Cursor) String() string {
	return strconv.FormatInt(c.Epoch, 16) + "." + strconv.FormatInt(c.Revision, 16)
}

// IsInHistory reports whether c is a position in the history that currently ends at head.
func (c Cursor) IsInHistory(head Cursor) bool {
	return c == Cursor{} || (c.Epoch == head.Epoch && c.Revision <= head.Revision)
}
