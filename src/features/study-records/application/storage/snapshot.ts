import type {
  DailyMission,
  LocalQuestionState,
  QuestionStates,
  Session,
} from '../../domain/records';
import type { JsonStore } from './JsonStore';
import {
  getMissionChunkKey,
  getSessionChunkKey,
  INDEX_KEY,
  type Chunk,
  type DatasetIndex,
} from './layout';

/** The records that stay in memory. Their number is bounded by the bank, not by the history. */
export interface StudySnapshot {
  /** Changes when the study data is deleted or another account signs in. */
  datasetId: string;
  questionStates: QuestionStates;
  stateChunkKeys: readonly string[];
  activeSessions: readonly Session[];
  ownedSimulatorSessionId?: string;
  currentMission?: DailyMission;
}

export function getDatasetIndex(snapshot: StudySnapshot): DatasetIndex {
  return {
    stateChunkKeys: snapshot.stateChunkKeys,
    activeSessionIds: snapshot.activeSessions.map(session => session.id),
    ownedSimulatorSessionId: snapshot.ownedSimulatorSessionId,
    currentMissionDate: snapshot.currentMission?.date,
  };
}

export async function readRecords<Value>(
  store: JsonStore,
  chunkKeys: readonly string[],
): Promise<Value[]> {
  const records: Value[] = [];
  for (const chunk of await store.readValues<Chunk<Value>>(chunkKeys)) {
    chunk?.forEach(entry => records.push(entry.record));
  }
  return records;
}

export async function loadSnapshot(
  store: JsonStore,
  datasetId: string,
): Promise<StudySnapshot> {
  const [index] = await store.readValues<DatasetIndex>([INDEX_KEY]);
  const {
    stateChunkKeys = [],
    activeSessionIds = [],
    ownedSimulatorSessionId,
    currentMissionDate,
  } = index ?? {};
  const [states, activeSessions, [currentMission]] = await Promise.all([
    readRecords<LocalQuestionState>(store, stateChunkKeys),
    readRecords<Session>(store, activeSessionIds.map(getSessionChunkKey)),
    readRecords<DailyMission>(
      store,
      currentMissionDate ? [getMissionChunkKey(currentMissionDate)] : [],
    ),
  ]);
  const questionStates = new Map(
    states.map(state => [state.questionId, state]),
  );
  return {
    datasetId,
    questionStates,
    stateChunkKeys,
    activeSessions,
    ownedSimulatorSessionId,
    currentMission,
  };
}
