import { sortAnswers } from '../../domain/questionState';
import type { RecordBatch } from '../../domain/records';

/**
 * Splits `batch` into one or more parts of at most `partSize` records. States come first and
 * answers in time order, so that an answer can be counted without a replay.
 */
export function splitRecordBatch(
  batch: RecordBatch,
  partSize: number,
): RecordBatch[] {
  const remaining: RecordBatch = {
    questionStates: [...batch.questionStates],
    answerRecords: sortAnswers(batch.answerRecords),
    sessions: [...batch.sessions],
    dailyMissions: [...batch.dailyMissions],
  };
  const parts: RecordBatch[] = [];
  do {
    let capacity = partSize;
    const takeRecords = <Value>(records: Value[]) => {
      const taken = records.splice(0, capacity);
      capacity -= taken.length;
      return taken;
    };
    parts.push({
      questionStates: takeRecords(remaining.questionStates),
      answerRecords: takeRecords(remaining.answerRecords),
      sessions: takeRecords(remaining.sessions),
      dailyMissions: takeRecords(remaining.dailyMissions),
    });
  } while (Object.values(remaining).some(records => records.length > 0));
  return parts;
}
