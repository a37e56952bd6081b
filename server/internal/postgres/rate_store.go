package postgres

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"dobotore/server/internal/answerrate"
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
	GetRateSQL = "SELECT " + counterColumns + " FROM answer_rate.counters WHERE question_id = ?"
)

const (
	counterColumns = "question_id, correct_count, choice0_count, choice1_count, choice2_count, choice3_count"
	listRatesSQL   = "SELECT " + counterColumns + " FROM answer_rate.counters ORDER BY question_id"
	resetRateSQL   = "DELETE FROM answer_rate.counters WHERE question_id = ? RETURNING " + counterColumns
)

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
	return s.queryRate(ctx, "get rate", GetRateSQL, questionID)
}

// ListRates returns the rates of all answered questions, ordered by question id.
func (s *RateStore) ListRates(ctx context.Context) ([]answerrate.Rate, error) {
	return s.queryRates(ctx, "list rates", listRatesSQL)
}

// ResetRate sets the counters of questionID to zero and returns their previous values. The hashes
// stay, because nothing links them to a question.
func (s *RateStore) ResetRate(ctx context.Context, questionID string) (answerrate.Rate, error) {
	return s.queryRate(ctx, "reset rate", resetRateSQL, questionID)
}

func (s *RateStore) queryRate(ctx context.Context, name, statement, questionID string) (answerrate.Rate, error) {
	rates, err := s.queryRates(ctx, name, statement, questionID)
	if err != nil || len(rates) == 0 {
		return answerrate.Rate{QuestionID: questionID}, err
	}
	return rates[0], nil
}

// queryRates scans counterColumns itself, since GORM's reflection is slow for a list of every question.
func (s *RateStore) queryRates(ctx context.Context, name, statement string, arguments ...any) ([]answerrate.Rate, error) {
	var rates []answerrate.Rate
	err := s.database.runOperation(ctx, name, func(db *gorm.DB) error {
		rows, err := db.Raw(statement, arguments...).Rows()
		if err != nil {
			return err
		}
		var rate answerrate.Rate
		choices := &rate.ChoiceCounts
		for err == nil && rows.Next() {
			err = rows.Scan(&rate.QuestionID, &rate.CorrectCount, &choices[0], &choices[1], &choices[2], &choices[3])
			rates = append(rates, rate)
		}
		return errors.Join(err, rows.Err(), rows.Close())
	})
	return rates, err
}
