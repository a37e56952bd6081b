package postgres

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dobotore/server/internal/slicex"
	"dobotore/server/internal/study"
)

// upsertBatchSize bounds the number of distinct statements that each connection prepares.
const upsertBatchSize = 50

// recordTable reads and merges one kind of mutable study record.
type recordTable[Record study.Mergeable[Record], Columns any] struct {
	name      string
	keyColumn string
	toColumns func(Record) Columns
	toRecord  func(Columns) Record
}

type recordRow[Columns any] struct {
	UserID   study.UserID `gorm:"primaryKey"`
	Revision int64
	Columns  Columns `gorm:"embedded"`
}

func (t recordTable[Record, Columns]) findRecords(query *gorm.DB) ([]Record, error) {
	var rows []Columns
	err := query.Table(t.name).Find(&rows).Error
	return slicex.Map(rows, t.toRecord), err
}

// mergeRecords writes the records that incoming changes, each with its own revision, and advances
// the counters in user. The caller holds the lock on the user's row and saves it.
func (t recordTable[Record, Columns]) mergeRecords(tx *gorm.DB, user *userRow, incoming []Record) error {
	if len(incoming) == 0 {
		return nil
	}
	keys := slicex.Map(incoming, Record.Key)
	stored, err := t.findRecords(tx.Where("user_id = ? AND ? IN ?", user.ID, clause.Column{Name: t.keyColumn}, keys))
	if err != nil {
		return err
	}
	changed, addedCount := study.MergeBatch(stored, incoming)
	if len(changed) == 0 {
		return nil
	}
	user.RecordCount += addedCount
	rows := make([]recordRow[Columns], len(changed))
	for index, record := range changed {
		user.Revision++
		rows[index] = recordRow[Columns]{UserID: user.ID, Revision: user.Revision, Columns: t.toColumns(record)}
	}
	return tx.Table(t.name).Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, upsertBatchSize).Error
}
