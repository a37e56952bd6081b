import type { RandomSource } from '../../../shared/application/ports';
import { shuffleItems } from '../../../shared/domain/collections';
import type { QuestionSummary } from '../../question-bank';
import type { QuestionStates } from '../../study-records';
import {
  drawFromSources,
  listMissionSources,
  type MissionSource,
} from './missionSources';

/** 5 from the review list, 3 from the weakest field and 2 unanswered, with random questions in any gap. */
export function selectMissionQuestions(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
  getRandom: RandomSource,
): string[] {
  const sources = listMissionSources(
    shuffleItems(questions, getRandom),
    states,
  );
  return drawFromSources(sources).flatMap(source => source.questionIds);
}

/** Groups `missionIds` by the reason to answer them now. A mission stores no reasons. */
export function explainMissionQuestions(
  missionIds: readonly string[],
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): MissionSource[] {
  const sources = listMissionSources(questions, states).map(source => ({
    ...source,
    questionIds: missionIds.filter(id => source.questionIds.includes(id)),
  }));
  return drawFromSources(sources).filter(
    source => source.questionIds.length > 0,
  );
}
