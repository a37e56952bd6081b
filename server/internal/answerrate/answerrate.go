// Package answerrate defines anonymous answer contributions and the rates counted from them.
package answerrate

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"regexp"
	"strconv"
	"time"
)

const (
	firstEraYear    = 3
	reiwaYearOffset = 2018
)

var (
	questionIDPattern = regexp.MustCompile(`^R([1-9][0-9]?)-[12]-0(?:0[1-9]|[1-9][0-9])$`)
	japanTimeZone     = time.FixedZone("JST", 9*60*60)
)

// Rate holds the counters of one question.
type Rate struct {
	QuestionID   string
	CorrectCount int64
	ChoiceCounts [4]int64
}

// Total is the number of counted answers.
func (r Rate) Total() int64 {
	return r.ChoiceCounts[0] + r.ChoiceCounts[1] + r.ChoiceCounts[2] + r.ChoiceCounts[3]
}

// Contribution is one answer with its install id replaced by a hash.
type Contribution struct {
	Hash        []byte
	QuestionID  string
	ChosenIndex int
	Correct     bool
}

// HashContribution returns the key that deduplicates one install's answers to one question.
// Without secret and installID, two hashes of the same install cannot be linked.
func HashContribution(secret, installID, questionID string) []byte {
	mac := hmac.New(sha256.New, []byte(secret))
	mac.Write([]byte(installID + ":" + questionID))
	return mac.Sum(nil)
}

// ValidateQuestionID accepts every id that a sitting up to the current year can have. That bounds
// the number of counters, and a new question bank needs no server release.
func ValidateQuestionID(questionID string, now time.Time) error {
	currentEraYear := now.In(japanTimeZone).Year() - reiwaYearOffset
	if match := questionIDPattern.FindStringSubmatch(questionID); match != nil {
		eraYear, err := strconv.Atoi(match[1])
		if err == nil && eraYear >= firstEraYear && eraYear <= currentEraYear {
			return nil
		}
	}
	return fmt.Errorf("questionId: must be R<%d to %d>-<1 or 2>-<001 to 099>", firstEraYear, currentEraYear)
}
