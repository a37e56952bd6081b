export type { AnswerInput } from './application/RecordAnswersUseCase';
export type {
  DirtyBatch,
  StudyReplica,
} from './application/replication/StudyReplica';
export type { SessionPlan } from './application/StartSessionUseCase';
export type { SyncCheckpoint } from './application/storage/layout';
export { StudyRecords, type SessionDetail } from './application/StudyRecords';
export { SessionLoader } from './components/SessionLoader';
export { listRemainingQuestionIds } from './domain/missionProgress';
export { REVIEW_STREAK_TARGET } from './domain/questionState';
export type {
  AnswerRecord,
  DailyMission,
  LocalQuestionState,
  QuestionStates,
  RecordBatch,
  Session,
  SessionResponse,
  StudyMode,
} from './domain/records';
export { formatSessionTitle, type SessionChanges } from './domain/session';
export {
  getProgress,
  listFieldProgress,
  MIN_RANKED_ATTEMPTS,
  rankWeakFields,
  type FieldProgress,
  type Progress,
} from './domain/statistics';
export { useResumableSessions } from './hooks/useResumableSessions';
export { useStartSession } from './hooks/useStartSession';
export {
  StudyRecordsProvider,
  useQuestionStates,
  useStudyRecords,
  useStudyValue,
} from './hooks/useStudyRecords';
