package postgres

import (
	"time"

	"dobotore/server/internal/slicex"
	"dobotore/server/internal/study"
)

type userRow struct {
	ID               study.UserID `gorm:"primaryKey"`
	Revision         int64
	Generation       int
	RecordCount      int
	RecordsDeletedAt *time.Time
}

func (userRow) TableName() string { return "study.users" }

type questionStateColumns struct {
	QuestionID        string `gorm:"primaryKey"`
	Attempts          int
	CorrectCount      int
	LastCorrect       bool
	Bookmarked        bool
	InReview          bool
	ReviewStreak      int
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
	BookmarkUpdatedAt *time.Time
	ReviewRemovedAt   *time.Time
}

var questionStateTable = recordTable[study.QuestionState, questionStateColumns]{
	name:      "study.question_states",
	keyColumn: "question_id",
	toColumns: func(state study.QuestionState) questionStateColumns { return questionStateColumns(state) },
	toRecord:  func(columns questionStateColumns) study.QuestionState { return study.QuestionState(columns) },
}

type dailyMissionColumns struct {
	Date           string   `gorm:"primaryKey"`
	QuestionIDs    []string `gorm:"column:question_ids;serializer:json"`
	CompletedCount int
	Status         study.MissionStatus
}

var dailyMissionTable = recordTable[study.DailyMission, dailyMissionColumns]{
	name:      "study.daily_missions",
	keyColumn: "date",
	toColumns: func(mission study.DailyMission) dailyMissionColumns { return dailyMissionColumns(mission) },
	toRecord:  func(columns dailyMissionColumns) study.DailyMission { return study.DailyMission(columns) },
}

type sessionColumns struct {
	ID           string `gorm:"primaryKey"`
	Mode         string
	ExamID       *string
	Field        *string
	QuestionIDs  []string `gorm:"column:question_ids;serializer:json"`
	CurrentIndex int
	Flags        []string           `gorm:"serializer:json"`
	Responses    []responseDocument `gorm:"serializer:json"`
	StartedAt    time.Time
	DeadlineAt   *time.Time
	Status       study.SessionStatus
	UpdatedAt    time.Time `gorm:"autoUpdateTime:false"`
}

// responseDocument is an element of the responses column.
type responseDocument struct {
	QuestionID      string     `json:"questionId"`
	ChosenIndex     *int       `json:"chosenIndex"`
	FirstSelectedAt *time.Time `json:"firstSelectedAt,omitempty"`
	DurationSec     int        `json:"durationSec"`
}

var sessionTable = recordTable[study.Session, sessionColumns]{
	name:      "study.sessions",
	keyColumn: "id",
	toColumns: newSessionColumns,
	toRecord:  sessionColumns.toSession,
}

func newSessionColumns(session study.Session) sessionColumns {
	toDocument := func(response study.SessionResponse) responseDocument { return responseDocument(response) }
	return sessionColumns{
		ID:           session.ID,
		Mode:         session.Mode,
		ExamID:       session.ExamID,
		Field:        session.Field,
		QuestionIDs:  session.QuestionIDs,
		CurrentIndex: session.CurrentIndex,
		Flags:        session.Flags,
		Responses:    slicex.Map(session.Responses, toDocument),
		StartedAt:    session.StartedAt,
		DeadlineAt:   session.DeadlineAt,
		Status:       session.Status,
		UpdatedAt:    session.UpdatedAt,
	}
}

func (c sessionColumns) toSession() study.Session {
	toResponse := func(document responseDocument) study.SessionResponse { return study.SessionResponse(document) }
	return study.Session{
		ID:           c.ID,
		Mode:         c.Mode,
		ExamID:       c.ExamID,
		Field:        c.Field,
		QuestionIDs:  c.QuestionIDs,
		CurrentIndex: c.CurrentIndex,
		Flags:        c.Flags,
		Responses:    slicex.Map(c.Responses, toResponse),
		StartedAt:    c.StartedAt,
		DeadlineAt:   c.DeadlineAt,
		Status:       c.Status,
		UpdatedAt:    c.UpdatedAt,
	}
}
