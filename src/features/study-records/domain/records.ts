import type { LocalDate, Timestamp } from '../../../shared/domain/time';
import type { Field } from '../../question-bank';

export type StudyMode =
  | 'practice'
  | 'drill'
  | 'review'
  | 'mission'
  | 'simulator';

/** One entry of the append-only answer log. */
export interface AnswerRecord {
  id: string;
  sessionId: string;
  questionId: string;
  /** Null for a mandatory question left blank in the simulator. */
  chosenIndex: number | null;
  correct: boolean;
  mode: StudyMode;
  answeredAt: Timestamp;
  durationSec: number;
}

export interface QuestionState {
  questionId: string;
  attempts: number;
  correctCount: number;
  lastCorrect: boolean;
  bookmarked: boolean;
  inReview: boolean;
  reviewStreak: number;
  updatedAt: Timestamp;
  bookmarkUpdatedAt?: Timestamp;
  reviewRemovedAt?: Timestamp;
}

/** QuestionState plus values derived from the answer log, which are stored but not synced. */
export interface LocalQuestionState extends QuestionState {
  /** A blank in the simulator is not a first answer. */
  isFirstAnswerCorrect?: boolean;
  lastAnsweredAt?: Timestamp;
  lastMissionAnsweredAt?: Timestamp;
}

export type QuestionStates = ReadonlyMap<string, LocalQuestionState>;

/** A simulator selection, which becomes an AnswerRecord on submit. */
export interface SessionResponse {
  questionId: string;
  chosenIndex: number | null;
  firstSelectedAt?: Timestamp;
  durationSec: number;
}

export interface Session {
  id: string;
  mode: StudyMode;
  examId?: string;
  field?: Field;
  questionIds: string[];
  currentIndex: number;
  flags: string[];
  responses: SessionResponse[];
  startedAt: Timestamp;
  deadlineAt?: Timestamp;
  status: 'active' | 'submitted' | 'abandoned';
  updatedAt: Timestamp;
}

export interface DailyMission {
  date: LocalDate;
  questionIds: string[];
  completedCount: number;
  status: 'pending' | 'done';
}

export interface RecordBatch {
  answerRecords: AnswerRecord[];
  questionStates: QuestionState[];
  sessions: Session[];
  dailyMissions: DailyMission[];
}
