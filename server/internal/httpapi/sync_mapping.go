package httpapi

import (
	"time"

	"dobotore/server/api"
	"dobotore/server/internal/slicex"
	"dobotore/server/internal/study"
)

func encodePage(page study.Page) api.SyncPullResponse {
	return api.SyncPullResponse{
		Cursor:         page.Cursor.String(),
		HasMore:        page.HasMore,
		Generation:     page.Generation,
		DeletedAt:      (*api.Timestamp)(page.DeletedAt),
		AnswerRecords:  slicex.Map(page.AnswerRecords, encodeAnswerRecord),
		QuestionStates: slicex.Map(page.QuestionStates, encodeQuestionState),
		Sessions:       slicex.Map(page.Sessions, encodeSession),
		DailyMissions:  slicex.Map(page.DailyMissions, encodeDailyMission),
	}
}

func decodeAnswerRecord(answer api.AnswerRecord) study.AnswerRecord {
	return study.AnswerRecord{
		ID:          answer.ID,
		SessionID:   answer.SessionID,
		QuestionID:  answer.QuestionID,
		ChosenIndex: answer.ChosenIndex,
		Correct:     answer.Correct,
		Mode:        string(answer.Mode),
		AnsweredAt:  time.Time(answer.AnsweredAt),
		DurationSec: answer.DurationSec,
	}
}

func encodeAnswerRecord(answer study.AnswerRecord) api.AnswerRecord {
	return api.AnswerRecord{
		ID:          answer.ID,
		SessionID:   answer.SessionID,
		QuestionID:  answer.QuestionID,
		ChosenIndex: answer.ChosenIndex,
		Correct:     answer.Correct,
		Mode:        api.StudyMode(answer.Mode),
		AnsweredAt:  api.Timestamp(answer.AnsweredAt),
		DurationSec: answer.DurationSec,
	}
}

func decodeQuestionState(state api.QuestionState) study.QuestionState {
	return study.QuestionState{
		QuestionID:        state.QuestionID,
		Attempts:          state.Attempts,
		CorrectCount:      state.CorrectCount,
		LastCorrect:       state.LastCorrect,
		Bookmarked:        state.Bookmarked,
		InReview:          state.InReview,
		ReviewStreak:      state.ReviewStreak,
		UpdatedAt:         time.Time(state.UpdatedAt),
		BookmarkUpdatedAt: (*time.Time)(state.BookmarkUpdatedAt),
		ReviewRemovedAt:   (*time.Time)(state.ReviewRemovedAt),
	}
}

func encodeQuestionState(state study.QuestionState) api.QuestionState {
	return api.QuestionState{
		QuestionID:        state.QuestionID,
		Attempts:          state.Attempts,
		CorrectCount:      state.CorrectCount,
		LastCorrect:       state.LastCorrect,
		Bookmarked:        state.Bookmarked,
		InReview:          state.InReview,
		ReviewStreak:      state.ReviewStreak,
		UpdatedAt:         api.Timestamp(state.UpdatedAt),
		BookmarkUpdatedAt: (*api.Timestamp)(state.BookmarkUpdatedAt),
		ReviewRemovedAt:   (*api.Timestamp)(state.ReviewRemovedAt),
	}
}

func decodeSession(session api.Session) study.Session {
	return study.Session{
		ID:           session.ID,
		Mode:         string(session.Mode),
		ExamID:       session.ExamID,
		Field:        (*string)(session.Field),
		QuestionIDs:  session.QuestionIds,
		CurrentIndex: session.CurrentIndex,
		Flags:        session.Flags,
		Responses:    slicex.Map(session.Responses, decodeSessionResponse),
		StartedAt:    time.Time(session.StartedAt),
		DeadlineAt:   (*time.Time)(session.DeadlineAt),
		Status:       study.SessionStatus(session.Status),
		UpdatedAt:    time.Time(session.UpdatedAt),
	}
}

func encodeSession(session study.Session) api.Session {
	return api.Session{
		ID:           session.ID,
		Mode:         api.StudyMode(session.Mode),
		ExamID:       session.ExamID,
		Field:        (*api.Field)(session.Field),
		QuestionIds:  session.QuestionIDs,
		CurrentIndex: session.CurrentIndex,
		Flags:        session.Flags,
		Responses:    slicex.Map(session.Responses, encodeSessionResponse),
		StartedAt:    api.Timestamp(session.StartedAt),
		DeadlineAt:   (*api.Timestamp)(session.DeadlineAt),
		Status:       api.SessionStatus(session.Status),
		UpdatedAt:    api.Timestamp(session.UpdatedAt),
	}
}

func decodeSessionResponse(response api.SessionResponse) study.SessionResponse {
	return study.SessionResponse{
		QuestionID:      response.QuestionID,
		ChosenIndex:     response.ChosenIndex,
		FirstSelectedAt: (*time.Time)(response.FirstSelectedAt),
		DurationSec:     response.DurationSec,
	}
}

func encodeSessionResponse(response study.SessionResponse) api.SessionResponse {
	return api.SessionResponse{
		QuestionID:      response.QuestionID,
		ChosenIndex:     response.ChosenIndex,
		FirstSelectedAt: (*api.Timestamp)(response.FirstSelectedAt),
		DurationSec:     response.DurationSec,
	}
}

func decodeDailyMission(mission api.DailyMission) study.DailyMission {
	return study.DailyMission{
		Date:           mission.Date,
		QuestionIDs:    mission.QuestionIds,
		CompletedCount: mission.CompletedCount,
		Status:         study.MissionStatus(mission.Status),
	}
}

func encodeDailyMission(mission study.DailyMission) api.DailyMission {
	return api.DailyMission{
		Date:           mission.Date,
		QuestionIds:    mission.QuestionIDs,
		CompletedCount: mission.CompletedCount,
		Status:         api.MissionStatus(mission.Status),
	}
}
