// Package study defines a user's private study records and the rules for syncing them.
package study

import "time"

// UserID identifies the owner of study records. It is a UUID.
type UserID string

// AnswerRecord is one confirmed answer. It never changes once it is stored.
type AnswerRecord struct {
	ID          string
	SessionID   string
	QuestionID  string
	ChosenIndex *int // nil for a blank in the simulator
	Correct     bool
	Mode        string
	AnsweredAt  time.Time
	DurationSec int
}

// QuestionState is the user's progress, bookmark and review state for one question.
type QuestionState struct {
	QuestionID        string
	Attempts          int
	CorrectCount      int
	LastCorrect       bool
	Bookmarked        bool
	InReview          bool
	ReviewStreak      int
	UpdatedAt         time.Time
	BookmarkUpdatedAt *time.Time
	ReviewRemovedAt   *time.Time
}

// SessionStatus is the lifecycle state of a Session.
type SessionStatus string

// The session statuses.
const (
	SessionActive    SessionStatus = "active"
	SessionAbandoned SessionStatus = "abandoned"
	SessionSubmitted SessionStatus = "submitted"
)

// Session is one run through a fixed list of questions.
type Session struct {
	ID           string
	Mode         string
	ExamID       *string
	Field        *string
	QuestionIDs  []string
	CurrentIndex int
	Flags        []string
	Responses    []SessionResponse
	StartedAt    time.Time
	DeadlineAt   *time.Time
	Status       SessionStatus
	UpdatedAt    time.Time
}

// SessionResponse is the current selection for one question of a Session.
type SessionResponse struct {
	QuestionID      string
	ChosenIndex     *int
	FirstSelectedAt *time.Time
	DurationSec     int
}

// MissionStatus is the completion state of a DailyMission.
type MissionStatus string

// The mission statuses.
const (
	MissionPending MissionStatus = "pending"
	MissionDone    MissionStatus = "done"
)

// DailyMission is the question list for one local date.
type DailyMission struct {
	Date           string // YYYY-MM-DD in the device's time zone
	QuestionIDs    []string
	CompletedCount int
	Status         MissionStatus
}

// Records is a batch of records of every kind.
type Records struct {
	AnswerRecords  []AnswerRecord
	QuestionStates []QuestionState
	Sessions       []Session
	DailyMissions  []DailyMission
}
