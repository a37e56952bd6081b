package postgres

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dobotore/server/internal/study"
)

// A writer that waited for the user's lock must see what the previous holder committed.
var writeTransaction = sql.TxOptions{Isolation: sql.LevelReadCommitted}

// StudyStore holds every user's private study records.
//
// Each write takes the lock on the user's row before it assigns revisions. Revisions therefore
// become visible in order, and a cursor never passes a row that is yet to be committed.
type StudyStore struct {
	database    *Database
	recordLimit int
}

// NewStudyStore returns a store that keeps at most recordLimit records per user.
func NewStudyStore(database *Database, recordLimit int) *StudyStore {
	return &StudyStore{database: database, recordLimit: recordLimit}
}

// PushRecords merges records atomically. It returns study.ErrGenerationMismatch or
// study.ErrRecordLimitExceeded without storing anything.
func (s *StudyStore) PushRecords(ctx context.Context, userID study.UserID, generation int, records study.Records) error {
	return s.database.runTransaction(ctx, "push records", writeTransaction, func(tx *gorm.DB) error {
		stored, err := lockUser(tx, userID)
		if err != nil {
			return err
		}
		if generation != stored.Generation {
			return study.ErrGenerationMismatch
		}
		user := stored
		if err := mergeAllRecords(tx, &user, records); err != nil {
			return err
		}
		if user.RecordCount > max(s.recordLimit, stored.RecordCount) {
			return study.ErrRecordLimitExceeded
		}
		if user.Revision == stored.Revision {
			return nil
		}
		return saveUserAndNotify(tx, user)
	})
}

// DeleteRecords removes all of the user's records and returns the new generation.
func (s *StudyStore) DeleteRecords(ctx context.Context, userID study.UserID, deletedAt time.Time) (int, error) {
	var user userRow
	err := s.database.runTransaction(ctx, "delete records", writeTransaction, func(tx *gorm.DB) (err error) {
		if user, err = lockUser(tx, userID); err != nil {
			return err
		}
		for _, table := range []string{answerTableName, questionStateTable.name, sessionTable.name, dailyMissionTable.name} {
			if err := tx.Exec("DELETE FROM ? WHERE user_id = ?", clause.Table{Name: table}, userID).Error; err != nil {
				return err
			}
		}
		user.Revision++
		user.Generation++
		user.RecordCount = 0
		user.RecordsDeletedAt = new(deletedAt.Truncate(time.Millisecond))
		return saveUserAndNotify(tx, user)
	})
	return user.Generation, err
}

// RotateEpoch invalidates every cursor, which makes each device pull and upload everything again.
func (d *Database) RotateEpoch(ctx context.Context) error {
	return d.runOperation(ctx, "rotate epoch", func(db *gorm.DB) error {
		return db.Exec("UPDATE study.sync_epoch SET epoch = DEFAULT").Error
	})
}

func mergeAllRecords(tx *gorm.DB, user *userRow, records study.Records) error {
	if err := insertAnswers(tx, user, records.AnswerRecords); err != nil {
		return err
	}
	if err := questionStateTable.mergeRecords(tx, user, records.QuestionStates); err != nil {
		return err
	}
	if err := sessionTable.mergeRecords(tx, user, records.Sessions); err != nil {
		return err
	}
	return dailyMissionTable.mergeRecords(tx, user, records.DailyMissions)
}

// lockUser creates the user's row if it is missing and locks it until tx ends.
func lockUser(tx *gorm.DB, userID study.UserID) (userRow, error) {
	user := userRow{ID: userID}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&user).Error; err != nil {
		return user, err
	}
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&user).Error
	return user, err
}

// saveUserAndNotify queues a notification that PostgreSQL delivers only if tx commits.
func saveUserAndNotify(tx *gorm.DB, user userRow) error {
	if err := tx.Save(&user).Error; err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, ?)", changeChannel, user.ID).Error
}
