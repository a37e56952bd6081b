package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dobotore/server/internal/contact"
)

type messageRow struct {
	ID           string `gorm:"primaryKey"`
	Category     string
	Body         string
	ReplyAddress *string
	AppVersion   string
	SentAt       time.Time
}

func (messageRow) TableName() string { return "contact.messages" }

// ContactStore holds contact messages and is the outbox for mailing them.
type ContactStore struct{ database *Database }

// NewContactStore returns a store over database.
func NewContactStore(database *Database) *ContactStore { return &ContactStore{database: database} }

// SaveMessage stores message unless its id is already stored.
func (s *ContactStore) SaveMessage(ctx context.Context, message contact.Message) error {
	row := messageRow(message)
	return s.database.runOperation(ctx, "save contact message", func(db *gorm.DB) error {
		return db.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error
	})
}

// ListUnsentIDs returns the ids of up to limit messages that are not mailed yet, oldest first.
func (s *ContactStore) ListUnsentIDs(ctx context.Context, limit int) ([]string, error) {
	var ids []string
	err := s.database.runOperation(ctx, "list unsent messages", func(db *gorm.DB) error {
		return db.Model(&messageRow{}).Where("mailed_at IS NULL").Order("received_at").Limit(limit).Pluck("id", &ids).Error
	})
	return ids, err
}

// FindUnsentMessage returns the message with id, and false if it is already mailed or deleted.
func (s *ContactStore) FindUnsentMessage(ctx context.Context, id string) (contact.Message, bool, error) {
	var row messageRow
	err := s.database.runOperation(ctx, "find unsent message", func(db *gorm.DB) error {
		return db.Where("id = ? AND mailed_at IS NULL", id).Find(&row).Error
	})
	return contact.Message(row), row.ID != "", err
}

// MarkMailed removes the message with id from the outbox.
func (s *ContactStore) MarkMailed(ctx context.Context, id string) error {
	return s.database.runOperation(ctx, "mark message mailed", func(db *gorm.DB) error {
		return db.Model(&messageRow{ID: id}).Update("mailed_at", gorm.Expr("now()")).Error
	})
}
