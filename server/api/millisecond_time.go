package api

import (
	"fmt"
	"time"
)

const timestampLayout = "2006-01-02T15:04:05.000Z"

// MillisecondTime is the Go type of the Timestamp schema. Unlike time.Time it keeps trailing zeros
// in the fraction, because the app compares times as strings.
type MillisecondTime time.Time

// MarshalText implements encoding.TextMarshaler.
func (t MillisecondTime) MarshalText() ([]byte, error) {
	return time.Time(t).UTC().AppendFormat(make([]byte, 0, len(timestampLayout)), timestampLayout), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *MillisecondTime) UnmarshalText(text []byte) error {
	parsed, err := time.Parse(timestampLayout, string(text))
	if err != nil {
		return fmt.Errorf("timestamp %q is not a valid time", text)
	}
	*t = MillisecondTime(parsed)
	return nil
}
