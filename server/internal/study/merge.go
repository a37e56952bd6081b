package study

import (
	"slices"
	"time"
)

// Mergeable is a record of which two devices can hold different versions.
type Mergeable[Record any] interface {
	// Key identifies the record among one user's records of its kind.
	Key() string
	// Merge combines the receiver, which is the stored version, with an incoming one.
	Merge(incoming Record) (merged Record, isChanged bool)
}

// MergeBatch applies incoming to stored in order. It returns the records to write, one per key,
// and how many of them are new.
func MergeBatch[Record Mergeable[Record]](stored, incoming []Record) (changed []Record, addedCount int) {
	current := make(map[string]Record, len(incoming))
	for _, record := range stored {
		current[record.Key()] = record
	}
	var changedKeys []string
	for _, record := range incoming {
		key, isChanged := record.Key(), true
		if existing, isStored := current[key]; isStored {
			record, isChanged = existing.Merge(record)
		} else {
			addedCount++
		}
		if isChanged {
			current[key] = record
			changedKeys = append(changedKeys, key)
		}
	}
	slices.Sort(changedKeys)
	for _, key := range slices.Compact(changedKeys) {
		changed = append(changed, current[key])
	}
	return changed, addedCount
}

// Key implements Mergeable.
func (s QuestionState) Key() string { return s.QuestionID }

// Merge takes the later version. The bookmark and the review removal have their own timestamps,
// so that a later answer on a stale device does not undo them.
func (s QuestionState) Merge(incoming QuestionState) (QuestionState, bool) {
	isNewer := incoming.UpdatedAt.After(s.UpdatedAt)
	hasNewerBookmark := isAfter(incoming.BookmarkUpdatedAt, s.BookmarkUpdatedAt)
	hasNewerRemoval := isAfter(incoming.ReviewRemovedAt, s.ReviewRemovedAt)

	merged := s
	if isNewer {
		merged = incoming
	}
	if hasNewerBookmark {
		merged.Bookmarked, merged.BookmarkUpdatedAt = incoming.Bookmarked, incoming.BookmarkUpdatedAt
	} else if s.BookmarkUpdatedAt != nil {
		merged.Bookmarked, merged.BookmarkUpdatedAt = s.Bookmarked, s.BookmarkUpdatedAt
	}
	merged.ReviewRemovedAt = s.ReviewRemovedAt
	if hasNewerRemoval {
		merged.ReviewRemovedAt = incoming.ReviewRemovedAt
	}
	return merged, isNewer || hasNewerBookmark || hasNewerRemoval
}

// isAfter treats nil as earlier than every time.
func isAfter(candidate, reference *time.Time) bool {
	return candidate != nil && (reference == nil || candidate.After(*reference))
}

var sessionStatusRanks = map[SessionStatus]int{SessionActive: 0, SessionAbandoned: 1, SessionSubmitted: 2}

// Key implements Mergeable.
func (s Session) Key() string { return s.ID }

// Merge takes the version with the more final status, then the later one.
func (s Session) Merge(incoming Session) (Session, bool) {
	rankDifference := sessionStatusRanks[incoming.Status] - sessionStatusRanks[s.Status]
	if rankDifference > 0 || (rankDifference == 0 && incoming.UpdatedAt.After(s.UpdatedAt)) {
		return incoming, true
	}
	return s, false
}

// Key implements Mergeable.
func (m DailyMission) Key() string { return m.Date }

// Merge keeps the stored question list, and accepts only further progress on that list.
func (m DailyMission) Merge(incoming DailyMission) (DailyMission, bool) {
	if !slices.Equal(m.QuestionIDs, incoming.QuestionIDs) {
		return m, false
	}
	merged := m
	merged.CompletedCount = max(m.CompletedCount, incoming.CompletedCount)
	if incoming.Status == MissionDone {
		merged.Status = MissionDone
	}
	return merged, merged.CompletedCount != m.CompletedCount || merged.Status != m.Status
}
