import { createSeededRandom } from '../../../../__tests__/utils/createTestDevice';
import {
  bank,
  createQuestionStates,
} from '../../../../__tests__/utils/studyFixtures';
import { selectDrillQuestions } from '../domain/selectDrillQuestions';

const candidates = bank.getExam('R8-2').questions.slice(0, 5);

// R8-2-003 has a state without an answer, as a saved question does.
const states = createQuestionStates({
  'R8-2-001': { lastAnsweredAt: '2027-01-07T00:00:00.000Z' },
  'R8-2-002': { lastAnsweredAt: '2027-01-01T00:00:00.000Z' },
  'R8-2-003': { attempts: 0, correctCount: 0, lastCorrect: false },
  'R8-2-004': { attempts: 2, correctCount: 1, lastCorrect: false },
  'R8-2-005': { attempts: 8, correctCount: 2, lastCorrect: false },
});

describe('selectDrillQuestions', () => {
  it.each([1, 2, 3])(
    'orders wrong by lowest accuracy, then unanswered, then correct by oldest answer (seed %i)',
    seed => {
      const getRandom = createSeededRandom(seed);

      expect(
        selectDrillQuestions(candidates, states, Infinity, getRandom),
      ).toEqual(['R8-2-005', 'R8-2-004', 'R8-2-003', 'R8-2-002', 'R8-2-001']);
    },
  );

  it('keeps the weakest questions when maxCount is below the candidate count', () => {
    expect(
      selectDrillQuestions(candidates, states, 2, createSeededRandom(1)),
    ).toEqual(['R8-2-005', 'R8-2-004']);
  });

  it('mixes the years of equally weak questions', () => {
    const questionIds = selectDrillQuestions(
      bank.questions.filter(question => question.field === 'regulations'),
      new Map(),
      10,
      createSeededRandom(1),
    );

    const years = questionIds.map(
      id => bank.getExam(bank.getSummary(id).examId).eraYear,
    );
    expect(new Set(years).size).toBeGreaterThanOrEqual(3);
  });
});
