package study_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/internal/study"
)

func TestEmptyTextIsTheZeroCursor(t *testing.T) {
	cursor, err := study.ParseCursor("")

	require.NoError(t, err)
	assert.Zero(t, cursor)
}

func TestCursorIsInHistoryUpToTheHeadOfItsEpoch(t *testing.T) {
	head := study.Cursor{Epoch: 7, Revision: 10}
	for cursor, expected := range map[study.Cursor]bool{
		{}:                       true,
		{Epoch: 7}:               true,
		{Epoch: 7, Revision: 10}: true,
		{Epoch: 7, Revision: 11}: false,
		{Epoch: 8}:               false,
	} {
		assert.Equal(t, expected, cursor.IsInHistory(head), "cursor %s", cursor)
	}
}

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{
		"1.0", "fffffffffffff.2a", "7fffffffffffffff.7fffffffffffffff", "8000000000000000.0",
		"0.0", "1.-1", "+1.0", "01.0", "A.0", "1", ".", "1.0.0", "1.0\x00", "１.０",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		cursor, err := study.ParseCursor(text)
		if err != nil {
			require.ErrorIs(t, err, study.ErrMalformedCursor)
		} else if text != "" {
			assert.Equal(t, text, cursor.String())
			assert.Positive(t, cursor.Epoch)
			assert.GreaterOrEqual(t, cursor.Revision, int64(0))
		}
	})
}

func FuzzCursorRoundTrip(f *testing.F) {
	f.Add(int64(1), int64(0))
	f.Add(int64(1<<52), int64(200_000))
	f.Add(int64(0), int64(-1))
	f.Fuzz(func(t *testing.T, epoch, revision int64) {
		cursor := study.Cursor{Epoch: epoch, Revision: revision}

		parsed, err := study.ParseCursor(cursor.String())

		assert.Equal(t, epoch > 0 && revision >= 0, err == nil && parsed == cursor)
	})
}
