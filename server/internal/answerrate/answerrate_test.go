package answerrate_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dobotore/server/internal/answerrate"
)

var startOfReiwa9 = time.Date(2026, time.December, 31, 15, 0, 0, 0, time.UTC)

func TestQuestionIDNeedsAYearFromReiwa3AndANumberUpTo99(t *testing.T) {
	for questionID, isValid := range map[string]bool{
		"R3-1-001": true, "R9-2-099": true,
		"R2-2-001": false, "R10-1-001": false, "R03-1-001": false, "R5-3-001": false,
		"R5-1-000": false, "R5-1-100": false, "R5-1-01": false, "R5-1-001\n": false, "": false,
	} {
		assert.Equal(t, isValid, answerrate.ValidateQuestionID(questionID, startOfReiwa9) == nil, "%q", questionID)
	}
}

func TestYearIsInvalidUntilItStartsInJapan(t *testing.T) {
	assert.ErrorContains(t, answerrate.ValidateQuestionID("R9-1-001", startOfReiwa9.Add(-time.Second)), "3 to 8")
}

func TestTwoDigitYearIsValidOnceItStarts(t *testing.T) {
	assert.NoError(t, answerrate.ValidateQuestionID("R10-1-001", startOfReiwa9.AddDate(1, 0, 0)))
}

func TestHashDependsOnTheSecretTheInstallAndTheQuestion(t *testing.T) {
	hash := answerrate.HashContribution("secret", "install", "R5-2-014")

	assert.NotEqual(t, hash, answerrate.HashContribution("other", "install", "R5-2-014"))
	assert.NotEqual(t, hash, answerrate.HashContribution("secret", "other", "R5-2-014"))
	assert.NotEqual(t, hash, answerrate.HashContribution("secret", "install", "R5-2-015"))
}
