import type { LocalDate, Timestamp } from '../../../../shared/domain/time';
import type {
  AnswerRecord,
  DailyMission,
  LocalQuestionState,
  Session,
} from '../../domain/records';

// The keys and values of one dataset. docs/storage.md describes the format.

export interface RecordTypes {
  answerRecords: AnswerRecord;
  questionStates: LocalQuestionState;
  sessions: Session;
  dailyMissions: DailyMission;
}

export type RecordKind = keyof RecordTypes;
export type StudyRecord = RecordTypes[RecordKind];

export const RECORD_KINDS: RecordKind[] = [
  'answerRecords',
  'questionStates',
  'sessions',
  'dailyMissions',
];

export interface Entry<Value = StudyRecord> {
  record: Value;
  /** True until the server has acknowledged this version. */
  isDirty: boolean;
}

/** The value of a chunk key, which starts with its `RecordKind`. */
export type Chunk<Value = StudyRecord> = readonly Entry<Value>[];

export interface SyncCheckpoint {
  cursor?: string;
  /** Undefined until the first pull. */
  generation?: number;
  /** The `deletedAt` of the page that `cursor` came with. */
  deletedAt?: Timestamp;
  lastSyncAt?: Timestamp;
}

/** The value of `INDEX_KEY`: what to load at launch. */
export interface DatasetIndex {
  stateChunkKeys: readonly string[];
  activeSessionIds: string[];
  /** The simulator session that this device started. */
  ownedSimulatorSessionId?: string;
  currentMissionDate?: LocalDate;
}

export const INDEX_KEY = 'index';
export const CHECKPOINT_KEY = 'checkpoint';

/** `dirty/<chunk key>` marks a chunk that may hold dirty entries, so sync reads no others. */
export const DIRTY_MARKER_PREFIX = 'dirty/';

export const ANSWERS_PER_CHUNK = 50;

export function getAnswerChunkKey(
  sessionId: string,
  chunkIndex: number,
): string {
  return `answerRecords/${sessionId}/${chunkIndex}`;
}

/** Dropping the id's last digit puts ten consecutive questions in one chunk. */
export function getStateChunkKey(questionId: string): string {
  return `questionStates/${questionId.slice(0, -1)}`;
}

export function getSessionChunkKey(sessionId: string): string {
  return `sessions/${sessionId}`;
}

export function getMissionChunkKey(date: LocalDate): string {
  return `dailyMissions/${date}`;
}

export function getChunkKind(chunkKey: string): RecordKind {
  return chunkKey.slice(0, chunkKey.indexOf('/')) as RecordKind;
}

/** The key under which the server merges the record. */
export function getRecordKey(record: StudyRecord): string {
  if ('id' in record) {
    return record.id;
  }
  return 'date' in record ? record.date : record.questionId;
}
