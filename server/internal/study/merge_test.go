package study_test

import (
	"math/rand/v2"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dobotore/server/internal/study"
)

var (
	earlier = time.Date(2026, time.October, 25, 1, 30, 0, 0, time.UTC)
	later   = earlier.Add(time.Millisecond)
)

type mergeCase[Record any] struct{ stored, incoming, expected Record }

func runMergeCases[Record study.Mergeable[Record]](t *testing.T, cases map[string]mergeCase[Record]) {
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			merged, isChanged := testCase.stored.Merge(testCase.incoming)

			assert.Equal(t, testCase.expected, merged)
			assert.Equal(t, !assert.ObjectsAreEqual(testCase.stored, merged), isChanged)
		})
	}
}

func TestQuestionStateMerge(t *testing.T) {
	type state = study.QuestionState
	runMergeCases(t, map[string]mergeCase[state]{
		"the later version wins": {
			stored:   state{Attempts: 2, UpdatedAt: earlier},
			incoming: state{Attempts: 1, UpdatedAt: later},
			expected: state{Attempts: 1, UpdatedAt: later},
		},
		"the stored version wins a tie": {
			stored:   state{Attempts: 1, UpdatedAt: earlier},
			incoming: state{Attempts: 2, UpdatedAt: earlier},
			expected: state{Attempts: 1, UpdatedAt: earlier},
		},
		"a later bookmark change in an earlier version applies": {
			stored:   state{Attempts: 2, Bookmarked: true, BookmarkUpdatedAt: &earlier, UpdatedAt: later},
			incoming: state{BookmarkUpdatedAt: &later, UpdatedAt: earlier},
			expected: state{Attempts: 2, BookmarkUpdatedAt: &later, UpdatedAt: later},
		},
		"the stored bookmark wins a tie": {
			stored:   state{Bookmarked: true, BookmarkUpdatedAt: &earlier, UpdatedAt: earlier},
			incoming: state{BookmarkUpdatedAt: &earlier, UpdatedAt: later},
			expected: state{Bookmarked: true, BookmarkUpdatedAt: &earlier, UpdatedAt: later},
		},
		"a later review removal in an earlier version applies": {
			stored:   state{UpdatedAt: later},
			incoming: state{ReviewRemovedAt: &earlier, UpdatedAt: earlier},
			expected: state{ReviewRemovedAt: &earlier, UpdatedAt: later},
		},
		"an earlier review removal in a later version does not apply": {
			stored:   state{ReviewRemovedAt: &later, UpdatedAt: earlier},
			incoming: state{ReviewRemovedAt: &earlier, UpdatedAt: later},
			expected: state{ReviewRemovedAt: &later, UpdatedAt: later},
		},
	})
}

func TestSessionMerge(t *testing.T) {
	active := study.Session{Status: study.SessionActive, UpdatedAt: earlier}
	advanced := study.Session{Status: study.SessionActive, UpdatedAt: earlier, CurrentIndex: 1}
	laterActive := study.Session{Status: study.SessionActive, UpdatedAt: later}
	abandoned := study.Session{Status: study.SessionAbandoned, UpdatedAt: earlier}
	laterAbandoned := study.Session{Status: study.SessionAbandoned, UpdatedAt: later}
	submitted := study.Session{Status: study.SessionSubmitted, UpdatedAt: earlier}
	runMergeCases(t, map[string]mergeCase[study.Session]{
		"the later version of one status wins":   {active, laterActive, laterActive},
		"an earlier version is ignored":          {laterActive, active, laterActive},
		"the stored version wins a tie":          {active, advanced, active},
		"abandoned replaces a later active":      {laterActive, abandoned, abandoned},
		"submitted replaces a later abandoned":   {laterAbandoned, submitted, submitted},
		"submitted stays over a later abandoned": {submitted, laterAbandoned, submitted},
	})
}

func TestDailyMissionMerge(t *testing.T) {
	list, reordered := []string{"R3-1-001", "R3-1-002"}, []string{"R3-1-002", "R3-1-001"}
	started := study.DailyMission{QuestionIDs: list, CompletedCount: 1, Status: study.MissionPending}
	done := study.DailyMission{QuestionIDs: list, CompletedCount: 2, Status: study.MissionDone}
	doneOnOtherList := study.DailyMission{QuestionIDs: reordered, CompletedCount: 2, Status: study.MissionDone}
	runMergeCases(t, map[string]mergeCase[study.DailyMission]{
		"progress on the stored list applies": {started, done, done},
		"progress never decreases":            {done, started, done},
		"progress on another list is ignored": {started, doneOnOtherList, started},
	})
}

func TestMergeBatchReturnsEachChangedKeyOnce(t *testing.T) {
	unchanged := study.Session{ID: "unchanged", UpdatedAt: earlier}
	updated, added := study.Session{ID: "updated", UpdatedAt: later}, study.Session{ID: "added", UpdatedAt: later}

	changed, addedCount := study.MergeBatch(
		[]study.Session{unchanged, {ID: "updated", UpdatedAt: earlier}},
		[]study.Session{unchanged, updated, {ID: "added", UpdatedAt: earlier}, added},
	)

	assert.ElementsMatch(t, []study.Session{updated, added}, changed)
	assert.Equal(t, 1, addedCount)
}

func TestQuestionStatesWithDistinctTimesMergeAlikeInAnyOrder(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	generateTime := func() time.Time { return earlier.Add(time.Duration(random.Int64N(int64(time.Hour)))) }
	for range 1000 {
		versions := make([]study.QuestionState, 5)
		for index := range versions {
			versions[index] = study.QuestionState{Attempts: index, UpdatedAt: generateTime()}
			if random.IntN(2) == 0 {
				versions[index].Bookmarked, versions[index].BookmarkUpdatedAt = random.IntN(2) == 0, new(generateTime())
			}
			if random.IntN(2) == 0 {
				versions[index].ReviewRemovedAt = new(generateTime())
			}
		}
		expected, _ := study.MergeBatch(nil, versions)

		random.Shuffle(len(versions), func(i, j int) { versions[i], versions[j] = versions[j], versions[i] })
		merged, _ := study.MergeBatch(nil, versions)

		require.Equal(t, expected, merged)
	}
}
