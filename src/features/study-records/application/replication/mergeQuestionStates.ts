import { groupBy } from '../../../../shared/domain/collections';
import { mergeQuestionState, shouldReplayAnswers } from '../../domain/merge';
import { appendAnswers, replayAnswers } from '../../domain/questionState';
import type {
  AnswerRecord,
  LocalQuestionState,
  QuestionState,
} from '../../domain/records';
import { readRecords } from '../storage/snapshot';
import type { StudyTransaction } from '../storage/StudyTransaction';

interface StateChange {
  /** The merged state, which does not count `newAnswers` yet. */
  state: LocalQuestionState;
  newAnswers: AnswerRecord[];
  shouldReplay: boolean;
}

/** Omits unchanged states, so that the echo of an upload re-renders nothing. */
export function listStateChanges(
  transaction: StudyTransaction,
  remoteStates: readonly QuestionState[],
  allNewAnswers: readonly AnswerRecord[],
): StateChange[] {
  const remoteStatesById = new Map(
    remoteStates.map(state => [state.questionId, state]),
  );
  const newAnswersById = groupBy(allNewAnswers, answer => answer.questionId);
  const questionIds = new Set([
    ...remoteStatesById.keys(),
    ...newAnswersById.keys(),
  ]);
  return [...questionIds].flatMap(questionId => {
    const local = transaction.getQuestionState(questionId);
    const remote = remoteStatesById.get(questionId);
    const state = remote ? mergeQuestionState(local, remote) : local;
    const newAnswers = newAnswersById.get(questionId) ?? [];
    if (state === local && newAnswers.length === 0) {
      return [];
    }
    const shouldReplay = shouldReplayAnswers(local, state, newAnswers);
    return [{ state, newAnswers, shouldReplay }];
  });
}

/** Reads committed answers only: those that `transaction` has staged are not included. */
async function readStoredAnswers(
  { store }: StudyTransaction,
  questionIds: ReadonlySet<string>,
): Promise<Map<string, AnswerRecord[]>> {
  if (questionIds.size === 0) {
    return new Map();
  }
  const answers = await readRecords<AnswerRecord>(
    store,
    await store.listKeys('answerRecords/'),
  );
  return groupBy(
    answers.filter(answer => questionIds.has(answer.questionId)),
    answer => answer.questionId,
  );
}

export async function mergeQuestionStates(
  transaction: StudyTransaction,
  remoteStates: readonly QuestionState[],
  allNewAnswers: readonly AnswerRecord[],
): Promise<void> {
  const changes = listStateChanges(transaction, remoteStates, allNewAnswers);
  const replayedIds = changes
    .filter(change => change.shouldReplay)
    .map(change => change.state.questionId);
  const storedAnswersById = await readStoredAnswers(
    transaction,
    new Set(replayedIds),
  );
  for (const { state, newAnswers, shouldReplay } of changes) {
    const storedAnswers = storedAnswersById.get(state.questionId) ?? [];
    await transaction.putQuestionState(
      shouldReplay
        ? replayAnswers(state, storedAnswers.concat(newAnswers))
        : appendAnswers(state, newAnswers),
      'keep',
    );
  }
}
