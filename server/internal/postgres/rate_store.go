package postgres

import (
	"context"

	"gorm.io/gorm"

	"dobotore/server/internal/answerrate"
	"dobotore/server/internal/slicex"
)

// The statements of the two busiest routes. The benchmark gives the same text to pgbench.
const (
	// CountAnswerSQL takes the hash, question id, correctness and chosen index. As one statement,
	// it stores the hash and increments the counters atomically, or does neither.
	CountAnswerSQL = `
WITH new_hash AS (
    INSERT INTO answer_rate.contribution_hashes (hash) VALUES (?) ON CONFLICT DO NOTHING RETURNING hash
), answer AS (
    SELECT ?::text AS question_id, ?::boolean AS correct, ?::integer AS chosen_index FROM new_hash
)
INSERT INTO answer_rate.counters AS stored
    (question_id, correct_count, choice0_count, choice1_count, choice2_count, choice3_count)
SELECT question_id, correct::integer, (chosen_index = 0)::integer, (chosen_index = 1)::integer,
    (chosen_index = 2)::integer, (chosen_index = 3)::integer
FROM answer
ON CONFLICT (question_id) DO UPDATE SET
    correct_count = stored.correct_count + excluded.correct_count,
    choice0_count = stored.choice0_count + excluded.choice0_count,
    choice1_count = stored.choice1_count + excluded.choice1_count,
    choice2_count = stored.choice2_count + excluded.choice2_count,
    choice3_count = stored.choice3_count + excluded.choice3_count`

	// GetRateSQL takes the question id.
	GetRateSQL = selectCountersSQL + " WHERE question_id = ?"

	selectCountersSQL = `
SELECT question_id, correct_count, choice0_count, choice1_count, choice2_count, choice3_count
FROM answer_rate.counters`
)

type counterRow struct {
	QuestionID   string
	CorrectCount int64
	Choice0Count int64
	Choice1Count int64
	Choice2Count int64
	Choice3Count int64
}

func (r counterRow) toRate() answerrate.Rate {
	return answerrate.Rate{
		QuestionID:   r.QuestionID,
		CorrectCount: r.CorrectCount,
		ChoiceCounts: [4]int64{r.Choice0Count, r.Choice1Count, r.Choice2Count, r.Choice3Count},
	}
}

// RateStore holds the anonymous answer counters.
type RateStore struct{ database *Database }

// NewRateStore returns a store over database.
func NewRateStore(database *Database) *RateStore { return &RateStore{database: database} }

// CountAnswer increments the counters unless the contribution's hash was counted before.
func (s *RateStore) CountAnswer(ctx context.Context, answer answerrate.Contribution) error {
	return s.database.runOperation(ctx, "count answer", func(db *gorm.DB) error {
		// GORM would expand a bare slice after "(" into one parameter per byte.
		return db.Exec(CountAnswerSQL, &answer.Hash, answer.QuestionID, answer.Correct, answer.ChosenIndex).Error
	})
}

// GetRate returns the counters of questionID, which are zero if it has no answers.
func (s *RateStore) GetRate(ctx context.Context, questionID string) (answerrate.Rate, error) {
	row := counterRow{QuestionID: questionID}
	err := s.database.runOperation(ctx, "get rate", func(db *gorm.DB) error {
		return db.Raw(GetRateSQL, questionID).Find(&row).Error
	})
	return row.toRate(), err
}

// ListRates returns the rates of all answered questions, ordered by question id.
func (s *RateStore) ListRates(ctx context.Context) ([]answerrate.Rate, error) {
	var rows []counterRow
	err := s.database.runOperation(ctx, "list rates", func(db *gorm.DB) error {
		return db.Raw(selectCountersSQL + " ORDER BY question_id").Find(&rows).Error
	})
	return slicex.Map(rows, counterRow.toRate), err
}

// ResetRate sets the counters of questionID to zero and returns their previous values. The hashes
// stay, because nothing links them to a question.
func (s *RateStore) ResetRate(ctx context.Context, questionID string) (answerrate.Rate, error) {
	row := counterRow{QuestionID: questionID}
	err := s.database.runOperation(ctx, "reset rate", func(db *gorm.DB) error {
		return db.Raw("DELETE FROM answer_rate.counters WHERE question_id = ? RETURNING *", questionID).Find(&row).Error
	})
	return row.toRate(), err
}
