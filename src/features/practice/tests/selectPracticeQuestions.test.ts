import { createSeededRandom } from '../../../../__tests__/utils/createTestDevice';
import {
  bank,
  createQuestionStates,
  listQuestionIds,
} from '../../../../__tests__/utils/studyFixtures';
import {
  selectPracticeQuestions,
  type PracticeOptions,
} from '../domain/selectPracticeQuestions';

const PAPER_IDS = listQuestionIds('R8-2');

const STATES = createQuestionStates({
  'R8-2-001': { lastCorrect: false },
  'R8-2-002': { attempts: 2, lastCorrect: true, inReview: true },
  'R8-2-003': { attempts: 0, lastCorrect: false, bookmarked: true },
  'R8-1-001': { lastCorrect: false },
});

function selectQuestionIds(overrides: Partial<PracticeOptions>): string[] {
  return selectPracticeQuestions(
    bank.getExam('R8-2'),
    STATES,
    { order: 'paper', filter: 'all', maxCount: Infinity, ...overrides },
    createSeededRandom(1),
  );
}

describe('selectPracticeQuestions', () => {
  it('takes a question that is only bookmarked as unanswered', () => {
    expect(selectQuestionIds({ filter: 'unanswered' })).toEqual(
      PAPER_IDS.slice(2),
    );
  });

  it("takes the sitting's questions whose latest answer is wrong", () => {
    expect(selectQuestionIds({ filter: 'wrong' })).toEqual(['R8-2-001']);
  });

  it('shuffles without losing or repeating a question', () => {
    const questionIds = selectQuestionIds({ order: 'shuffled' });

    expect(questionIds).not.toEqual(PAPER_IDS);
    expect(questionIds.sort()).toEqual(PAPER_IDS);
  });

  it('applies maxCount after the filter and the shuffle', () => {
    const options = { order: 'shuffled', filter: 'unanswered' } as const;

    expect(selectQuestionIds({ ...options, maxCount: 10 })).toEqual(
      selectQuestionIds(options).slice(0, 10),
    );
  });
});
