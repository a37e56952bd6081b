package postgres

import (
	"context"
	"database/sql"

	"gorm.io/gorm"

	"dobotore/server/internal/study"
)

// pageWeightLimit ends a page after 2,000 answer records or their equivalent: about 500 KB of JSON.
const pageWeightLimit = 2000

// nextPageRevisionSQL finds the first revision that does not fit in the page. It is null if all do.
const nextPageRevisionSQL = `
WITH changes AS (
    (SELECT revision, 1 AS weight FROM study.answer_records
        WHERE user_id = @user AND revision > @since ORDER BY revision LIMIT @limit + 1)
    UNION ALL (SELECT revision, 1 FROM study.question_states
        WHERE user_id = @user AND revision > @since ORDER BY revision LIMIT @limit + 1)
    UNION ALL (SELECT revision, page_weight FROM study.sessions
        WHERE user_id = @user AND revision > @since ORDER BY revision LIMIT @limit + 1)
    UNION ALL (SELECT revision, 1 FROM study.daily_missions
        WHERE user_id = @user AND revision > @since ORDER BY revision LIMIT @limit + 1)
), weighted AS (
    SELECT revision, sum(weight) OVER (ORDER BY revision) - weight AS preceding_weight FROM changes
)
SELECT min(revision) FROM weighted WHERE preceding_weight >= @limit`

// The rows and the user's revision must come from one snapshot.
var snapshotTransaction = sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true}

// PullRecords returns the next page of records that changed after since, or study.ErrCursorExpired.
func (s *StudyStore) PullRecords(ctx context.Context, userID study.UserID, since study.Cursor) (study.Page, error) {
	var page study.Page
	err := s.database.runTransaction(ctx, "pull records", snapshotTransaction, func(tx *gorm.DB) (err error) {
		if page, err = readHeadPage(tx, userID); err != nil {
			return err
		}
		if !since.IsInHistory(page.Cursor) {
			return study.ErrCursorExpired
		}
		if since.Revision == page.Cursor.Revision {
			return nil
		}
		var nextRevision sql.NullInt64
		parameters := map[string]any{"user": userID, "since": since.Revision, "limit": pageWeightLimit}
		if err := tx.Raw(nextPageRevisionSQL, parameters).Scan(&nextRevision).Error; err != nil {
			return err
		}
		if nextRevision.Valid {
			page.HasMore, page.Cursor.Revision = true, nextRevision.Int64-1
		}
		page.Records, err = findChangedRecords(tx, userID, since.Revision, page.Cursor.Revision)
		return err
	})
	return page, err
}

// readHeadPage returns a page without records whose cursor is at the end of the user's history.
func readHeadPage(tx *gorm.DB, userID study.UserID) (study.Page, error) {
	var head struct {
		Epoch int64
		User  userRow `gorm:"embedded"`
	}
	err := tx.Raw(`
SELECT epoch, revision, generation, records_deleted_at
FROM study.sync_epoch LEFT JOIN study.users ON users.id = ?`, userID).Find(&head).Error
	return study.Page{
		Cursor:     study.Cursor{Epoch: head.Epoch, Revision: head.User.Revision},
		Generation: head.User.Generation,
		DeletedAt:  head.User.RecordsDeletedAt,
	}, err
}

func findChangedRecords(tx *gorm.DB, userID study.UserID, afterRevision, lastRevision int64) (records study.Records, err error) {
	query := tx.Where("user_id = ? AND revision > ? AND revision <= ?", userID, afterRevision, lastRevision).
		Order("revision").
		Session(&gorm.Session{})
	if records.AnswerRecords, err = findAnswers(query); err != nil {
		return records, err
	}
	if records.QuestionStates, err = questionStateTable.findRecords(query); err != nil {
		return records, err
	}
	if records.Sessions, err = sessionTable.findRecords(query); err != nil {
		return records, err
	}
	records.DailyMissions, err = dailyMissionTable.findRecords(query)
	return records, err
}
