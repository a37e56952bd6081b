import {
  bank,
  createQuestionStates,
} from '../../../../__tests__/utils/studyFixtures';
import type { Field } from '../../question-bank';
import { getReviewLists } from '../domain/reviewLists';
import {
  getProgress,
  listFieldProgress,
  rankWeakFields,
  type FieldProgress,
} from '../domain/statistics';

describe('getProgress', () => {
  it('counts neither a bookmark without an answer nor a question outside the bank', () => {
    const states = createQuestionStates({
      'R8-2-001': { attempts: 0, correctCount: 0, bookmarked: true },
      'R99-1-001': {},
    });

    expect(getProgress(bank.questions, states)).toEqual({
      questionCount: bank.questions.length,
      answeredCount: 0,
      correctCount: 0,
      attempts: 0,
      accuracyPercent: undefined,
    });
  });

  it('takes the cumulative accuracy from every attempt', () => {
    const states = createQuestionStates({
      'R8-2-001': { attempts: 4, correctCount: 1, lastCorrect: true },
    });

    expect(getProgress(bank.questions, states).cumulativePercent).toBe(25);
  });
});

describe('listFieldProgress', () => {
  it('takes accuracy from the latest answers, and attempts from all answers', () => {
    const states = createQuestionStates({
      'R8-2-006': { attempts: 4, correctCount: 1, lastCorrect: true },
      'R3-1-001': { attempts: 2, correctCount: 1, lastCorrect: false },
      'R8-2-037': {},
    });

    expect(listFieldProgress(bank.questions, states)).toMatchObject([
      { field: 'generalCivil', attempts: 6, accuracyPercent: 50 },
      { field: 'specialisedCivil', attempts: 0 },
      { field: 'regulations', attempts: 1, accuracyPercent: 100 },
      { field: 'commonEngineering', attempts: 0 },
      { field: 'constructionManagement', attempts: 0 },
    ]);
  });
});

describe('rankWeakFields', () => {
  /** A field with four answered questions. */
  function createField(
    field: Field,
    { correctCount, attempts }: { correctCount: number; attempts: number },
  ): FieldProgress {
    return {
      field,
      questionCount: 100,
      answeredCount: 4,
      correctCount,
      attempts,
      cumulativePercent: undefined,
      accuracyPercent: correctCount * 25,
    };
  }

  const listRankedFields = (...fields: FieldProgress[]) =>
    rankWeakFields(fields).map(({ field }) => field);

  it('orders by (1 - accuracy) × log(1 + attempts)', () => {
    // The scores are 1.15, 1.34 and 1.52.
    expect(
      listRankedFields(
        createField('generalCivil', { correctCount: 3, attempts: 100 }),
        createField('specialisedCivil', { correctCount: 1, attempts: 5 }),
        createField('regulations', { correctCount: 2, attempts: 20 }),
      ),
    ).toEqual(['regulations', 'specialisedCivil', 'generalCivil']);
  });

  it('omits a field with fewer than 5 attempts or no wrong answer', () => {
    expect(
      listRankedFields(
        createField('generalCivil', { correctCount: 0, attempts: 4 }),
        createField('regulations', { correctCount: 4, attempts: 20 }),
      ),
    ).toEqual([]);
  });
});

describe('getReviewLists', () => {
  const EARLIER = '2027-01-07T00:00:00.000Z';
  const LATER = '2027-01-08T00:00:00.000Z';
  const { wrong, saved } = getReviewLists(
    bank.questions,
    createQuestionStates({
      'R8-2-001': { inReview: true, lastAnsweredAt: LATER },
      'R8-2-002': { inReview: true, lastAnsweredAt: EARLIER },
      'R8-2-003': { bookmarked: true, bookmarkUpdatedAt: EARLIER },
      'R8-2-004': { bookmarked: true, bookmarkUpdatedAt: LATER },
      'R99-1-001': { inReview: true, bookmarked: true },
    }),
  );

  it('lists the wrong questions of the bank, least recently answered first', () => {
    expect(wrong.map(state => state.questionId)).toEqual([
      'R8-2-002',
      'R8-2-001',
    ]);
  });

  it('lists the saved questions of the bank, most recently saved first', () => {
    expect(saved.map(state => state.questionId)).toEqual([
      'R8-2-004',
      'R8-2-003',
    ]);
  });
});
