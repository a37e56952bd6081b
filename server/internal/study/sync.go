package study

import (
	"errors"
	"time"
)

// MaxBatchRecords is the number of records that one push may hold.
const MaxBatchRecords = 500

// Errors of the sync protocol.
var (
	ErrMalformedCursor     = errors.New("since is not a cursor from this API")
	ErrCursorExpired       = errors.New("the cursor is from another epoch or ahead of the server")
	ErrGenerationMismatch  = errors.New("generation is not current")
	ErrRecordLimitExceeded = errors.New("the batch would exceed the user's record limit")
)

// Page is the result of one pull.
type Page struct {
	Records
	Cursor     Cursor
	HasMore    bool
	Generation int
	DeletedAt  *time.Time
}
