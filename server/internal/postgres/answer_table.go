package postgres

import (
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"dobotore/server/internal/slicex"
	"dobotore/server/internal/study"
)

const answerTableName = "study.answer_records"

// insertAnswersSQL takes one array per column, so one prepared statement serves every batch size.
const insertAnswersSQL = `
INSERT INTO study.answer_records
    (user_id, revision, id, session_id, question_id, chosen_index, correct, mode, answered_at, duration_sec)
SELECT ?, ? + position, id::uuid, session_id::uuid, question_id, chosen_index, correct, mode, answered_at, duration_sec
FROM unnest(?::text[], ?::text[], ?::text[], ?::smallint[], ?::boolean[], ?::text[], ?::timestamptz[], ?::integer[])
    WITH ORDINALITY
    AS answer (id, session_id, question_id, chosen_index, correct, mode, answered_at, duration_sec, position)
ON CONFLICT (user_id, id) DO NOTHING`

// insertAnswers stores the answers whose id is new and advances the counters in user.
// The caller holds the lock on the user's row and saves it.
func insertAnswers(tx *gorm.DB, user *userRow, answers []study.AnswerRecord) error {
	if len(answers) == 0 {
		return nil
	}
	result := tx.Exec(insertAnswersSQL, user.ID, user.Revision,
		collectColumn(answers, func(answer study.AnswerRecord) string { return answer.ID }),
		collectColumn(answers, func(answer study.AnswerRecord) string { return answer.SessionID }),
		collectColumn(answers, func(answer study.AnswerRecord) string { return answer.QuestionID }),
		collectColumn(answers, func(answer study.AnswerRecord) *int { return answer.ChosenIndex }),
		collectColumn(answers, func(answer study.AnswerRecord) bool { return answer.Correct }),
		collectColumn(answers, func(answer study.AnswerRecord) string { return answer.Mode }),
		collectColumn(answers, func(answer study.AnswerRecord) time.Time { return answer.AnsweredAt }),
		collectColumn(answers, func(answer study.AnswerRecord) int { return answer.DurationSec }),
	)
	if result.RowsAffected > 0 {
		user.Revision += int64(len(answers)) // a skipped duplicate leaves a harmless gap
		user.RecordCount += int(result.RowsAffected)
	}
	return result.Error
}

// collectColumn returns a PostgreSQL array. GORM would expand a plain slice into a parameter list.
func collectColumn[Value any](answers []study.AnswerRecord, getValue func(study.AnswerRecord) Value) pgtype.Array[Value] {
	return pgtype.Array[Value]{
		Elements: slicex.Map(answers, getValue),
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(answers)), LowerBound: 1}},
		Valid:    true,
	}
}

func findAnswers(query *gorm.DB) ([]study.AnswerRecord, error) {
	var answers []study.AnswerRecord
	err := query.Table(answerTableName).Find(&answers).Error
	return answers, err
}
