import { splitIntoBatches } from '../../../../shared/domain/collections';
import { omitLocalFields } from '../../domain/questionState';
import type { RecordBatch } from '../../domain/records';
import type { JsonStore } from '../storage/JsonStore';
import {
  DIRTY_MARKER_PREFIX,
  getChunkKind,
  type Chunk,
  type RecordKind,
  type RecordTypes,
  type StudyRecord,
} from '../storage/layout';

const CHUNKS_PER_READ = 50;

export interface DirtyRecord {
  chunkKey: string;
  record: StudyRecord;
}

/** Reads up to `limit` dirty records, and removes the markers of the clean chunks that it meets. */
export async function listDirtyRecords(
  store: JsonStore,
  limit: number,
): Promise<DirtyRecord[]> {
  const markerKeys = await store.listKeys(DIRTY_MARKER_PREFIX);
  const dirtyRecords: DirtyRecord[] = [];
  const staleMarkerKeys: string[] = [];

  for (const markerBatch of splitIntoBatches(markerKeys, CHUNKS_PER_READ)) {
    const chunkKeys = markerBatch.map(markerKey =>
      markerKey.slice(DIRTY_MARKER_PREFIX.length),
    );
    const chunks = await store.readValues<Chunk>(chunkKeys);
    chunks.forEach((chunk = [], index) => {
      const entries = chunk.filter(entry => entry.isDirty);
      dirtyRecords.push(
        ...entries.map(({ record }) => ({
          chunkKey: chunkKeys[index],
          record,
        })),
      );
      if (entries.length === 0) {
        staleMarkerKeys.push(markerBatch[index]);
      }
    });
    if (dirtyRecords.length >= limit) {
      break;
    }
  }

  await store.removeValues(staleMarkerKeys);
  return dirtyRecords.slice(0, limit);
}

export function toRecordBatch(
  dirtyRecords: readonly DirtyRecord[],
): RecordBatch {
  const listRecords = <Kind extends RecordKind>(kind: Kind) =>
    dirtyRecords
      .filter(({ chunkKey }) => getChunkKind(chunkKey) === kind)
      .map(({ record }) => record as RecordTypes[Kind]);
  return {
    answerRecords: listRecords('answerRecords'),
    questionStates: listRecords('questionStates').map(omitLocalFields),
    sessions: listRecords('sessions'),
    dailyMissions: listRecords('dailyMissions'),
  };
}
