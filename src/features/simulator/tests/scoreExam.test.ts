import fc from 'fast-check';
import {
  bank,
  getChoiceIndex,
  listQuestionIds,
} from '../../../../__tests__/utils/studyFixtures';
import { sumBy } from '../../../shared/domain/collections';
import { isCorrectChoice, type QuestionSummary } from '../../question-bank';
import type { SessionResponse } from '../../study-records';
import { addDuration, setChoice } from '../domain/responses';
import { listSlowestResults, scoreExam } from '../domain/scoreExam';
import {
  createResponses,
  exam,
  listRequiredIds,
  listSectionIds,
} from './examFixtures';

// In reverse paper order, so that the selection order differs from it.
const sevenSpecialisedIds = listSectionIds('specialisedCivil')
  .slice(0, 7)
  .reverse();

function listExcessIds(responses: readonly SessionResponse[]): string[] {
  return scoreExam(exam, responses)
    .results.filter(result => result.isExcess)
    .map(result => result.questionId);
}

describe('scoreExam', () => {
  it.each([
    { examId: 'R8-2', score: 27, maxScore: 45, isPassed: true },
    { examId: 'R8-2', score: 26, maxScore: 45, isPassed: false },
    { examId: 'R3-1', score: 24, maxScore: 40, isPassed: true },
    { examId: 'R3-1', score: 23, maxScore: 40, isPassed: false },
  ])(
    'gives isPassed $isPassed for $score of $maxScore on $examId',
    ({ examId, ...expected }) => {
      const paper = bank.getExam(examId);
      const responses = createResponses(
        listRequiredIds(paper),
        expected.maxScore - expected.score,
      );

      expect(scoreExam(paper, responses)).toMatchObject(expected);
    },
  );

  it.each([
    ['45 correct answers and 21 optional blanks', 45, listRequiredIds()],
    ['66 correct answers', 45, listQuestionIds('R8-2')],
    ['an untouched paper', 0, []],
  ])('scores %s as %i of 45', (_, score, questionIds) => {
    expect(scoreExam(exam, createResponses(questionIds))).toMatchObject({
      score,
      maxScore: 45,
    });
  });

  it('scores seven specialised answers as 5 of 6 when only the first selected is wrong', () => {
    const responses = createResponses(sevenSpecialisedIds, 1);

    expect(scoreExam(exam, responses).fieldScores).toContainEqual({
      field: 'specialisedCivil',
      correctCount: 5,
      total: 6,
    });
  });

  it('adds up the sections that share a field', () => {
    const { fieldScores } = scoreExam(
      exam,
      createResponses(listRequiredIds(), 1),
    );

    expect(fieldScores).toEqual([
      { field: 'generalCivil', correctCount: 9, total: 9 },
      { field: 'specialisedCivil', correctCount: 6, total: 6 },
      { field: 'regulations', correctCount: 6, total: 6 },
      { field: 'commonEngineering', correctCount: 8, total: 9 },
      { field: 'constructionManagement', correctCount: 15, total: 15 },
    ]);
  });
});

describe('the selection order', () => {
  const [firstId] = sevenSpecialisedIds;
  const responses = createResponses(sevenSpecialisedIds);

  it('keeps the position of a changed choice', () => {
    const otherChoiceIndex = getChoiceIndex(firstId, false);

    const changed = setChoice(responses, firstId, otherChoiceIndex, 100);

    expect(listExcessIds(changed)).toEqual([sevenSpecialisedIds[6]]);
  });

  it('releases the position of a cleared choice', () => {
    const choiceIndex = getChoiceIndex(firstId, true);

    const cleared = setChoice(responses, firstId, null, 100);
    const reselected = setChoice(cleared, firstId, choiceIndex, 200);

    expect(listExcessIds(cleared)).toEqual([]);
    expect(listExcessIds(reselected)).toEqual([firstId]);
  });

  it('decides the score of each section for any sequence of taps and clock changes', () => {
    const tap = fc.record({
      question: fc.constantFrom(...exam.questions),
      isCorrect: fc.boolean(),
      time: fc.nat(50),
    });

    fc.assert(
      fc.property(fc.array(tap, { maxLength: 150, size: 'max' }), taps => {
        let actual: SessionResponse[] = [];
        // The reference model: a Map keeps a key's position on update and releases it on delete.
        const selections = new Map<QuestionSummary, number>();
        for (const { question, isCorrect, time } of taps) {
          const choiceIndex = getChoiceIndex(question.id, isCorrect);
          const shouldClear = selections.get(question) === choiceIndex;
          actual = setChoice(
            actual,
            question.id,
            shouldClear ? null : choiceIndex,
            time,
          );
          if (shouldClear) {
            selections.delete(question);
          } else {
            selections.set(question, choiceIndex);
          }
        }

        const expectedScore = sumBy(
          exam.sections,
          section =>
            [...selections]
              .filter(([question]) => question.sectionGroup === section.id)
              .slice(0, section.requiredAnswerCount)
              .filter(selection => isCorrectChoice(...selection)).length,
        );
        expect(scoreExam(exam, actual).score).toBe(expectedScore);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('listSlowestResults', () => {
  function listSlowestIds(visits: [questionId: string, durationSec: number][]) {
    const responses = visits.reduce<SessionResponse[]>(
      (previous, visit) => addDuration(previous, ...visit),
      [],
    );
    return listSlowestResults(scoreExam(exam, responses).results).map(
      result => result.questionId,
    );
  }

  it('lists the three questions with the longest total of visits', () => {
    expect(
      listSlowestIds([
        ['R8-2-001', 40],
        ['R8-2-002', 60],
        ['R8-2-003', 45],
        ['R8-2-004', 50],
        ['R8-2-001', 40],
      ]),
    ).toEqual(['R8-2-001', 'R8-2-002', 'R8-2-004']);
  });

  it('omits questions that were never opened', () => {
    expect(listSlowestIds([['R8-2-002', 5]])).toEqual(['R8-2-002']);
  });
});
