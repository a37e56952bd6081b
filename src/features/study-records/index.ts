export type { AnswerInput } from './application/RecordAnswersUseCase';
export type {
  DirtyBatch,
  StudyReplica,
} from './application/replication/StudyReplica';
export type { SessionPlan } from './application/StartSessionUseCase';
export type { SyncCheckpoint } from './application/storage/layout';
export type { StudySnapshot } from './application/storage/snapshot';
export { StudyRecords, type SessionDetail } from './application/StudyRecords';
export { ProgressOverview } from './components/ProgressOverview';
export { ResumeCard } from './components/ResumeCard';
export { SessionLengthSection } from './components/SessionLengthSection';
export { SessionLoader } from './components/SessionLoader';
export { StartSessionFooter } from './components/StartSessionFooter';
export { UnfinishedSessionNotice } from './components/UnfinishedSessionNotice';
export { listRemainingQuestionIds } from './domain/missionProgress';
export {
  compareLastAnsweredAt,
  REVIEW_STREAK_TARGET,
} from './domain/questionState';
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
export { getReviewLists, type ReviewLists } from './domain/reviewLists';
export { formatSessionTitle, type SessionChanges } from './domain/session';
export {
  getAnswerStatus,
  getProgress,
  listFieldProgress,
  listTopicProgress,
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
