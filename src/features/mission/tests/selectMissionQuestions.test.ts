import fc from 'fast-check';
import { createSeededRandom } from '../../../../__tests__/utils/createTestDevice';
import {
  bank,
  createQuestionStates,
} from '../../../../__tests__/utils/studyFixtures';
import type { Field } from '../../question-bank';
import {
  getAnswerStatus,
  listFieldProgress,
  rankWeakFields,
  type LocalQuestionState,
  type QuestionStates,
} from '../../study-records';
import {
  explainMissionQuestions,
  selectMissionQuestions,
} from '../domain/selectMissionQuestions';

type Overrides = Partial<LocalQuestionState>;

const CORRECT: Overrides = {};
const SAVED: Overrides = { bookmarked: true };
const REMOVED_WRONG: Overrides = { correctCount: 0, lastCorrect: false };
const WRONG: Overrides = { ...REMOVED_WRONG, inReview: true };
const UNANSWERED: Overrides = { ...REMOVED_WRONG, attempts: 0 };

const allIds = bank.questions.map(question => question.id);

function listFieldIds(field: Field): string[] {
  return allIds.filter(id => bank.getSummary(id).field === field);
}

/** A later group replaces an earlier group's state of the same question. */
function createStates(...groups: [string[], Overrides][]): QuestionStates {
  return createQuestionStates(
    Object.fromEntries(
      groups.flatMap(([ids, overrides]) => ids.map(id => [id, overrides])),
    ),
  );
}

function selectIds(states: QuestionStates, seed = 1): string[] {
  return selectMissionQuestions(
    bank.questions,
    states,
    createSeededRandom(seed),
  );
}

// The three sources are disjoint and small, so a random question is distinguishable from theirs.
const reviewIds = listFieldIds('generalCivil').slice(0, 7);
const weakFieldIds = listFieldIds('regulations').slice(0, 33);
const unansweredIds = listFieldIds('specialisedCivil').slice(0, 4);
const mixedStates = createStates(
  [allIds, CORRECT],
  [reviewIds, WRONG],
  [weakFieldIds, REMOVED_WRONG],
  [unansweredIds, UNANSWERED],
);

describe('selectMissionQuestions', () => {
  it('draws 5 review questions, 3 missed ones of the weakest field and 2 unanswered', () => {
    const missionIds = selectIds(mixedStates);

    const counts = [reviewIds, weakFieldIds, unansweredIds].map(
      sourceIds => missionIds.filter(id => sourceIds.includes(id)).length,
    );
    expect(counts).toEqual([5, 3, 2]);
  });

  it('draws wrong questions before saved ones', () => {
    const states = createStates(
      [allIds.slice(0, 8), SAVED],
      [allIds.slice(8, 10), WRONG],
    );

    const firstStates = selectIds(states)
      .slice(0, 5)
      .map(id => states.get(id));
    expect(firstStates).toMatchObject([WRONG, WRONG, SAVED, SAVED, SAVED]);
  });

  it("does not repeat yesterday's saved questions while others remain", () => {
    const savedIds = allIds.slice(0, 10);
    const savedOverrides = { ...SAVED, lastAnsweredAt: '2027-01-01T00:00Z' };
    const yesterdayIds = selectIds(
      createStates([savedIds, savedOverrides]),
    ).slice(0, 5);

    const todayIds = selectIds(
      createStates(
        [savedIds, savedOverrides],
        [yesterdayIds, { ...SAVED, lastAnsweredAt: '2027-01-07T00:00Z' }],
      ),
    ).slice(0, 5);

    expect([...yesterdayIds, ...todayIds].sort()).toEqual(savedIds);
  });

  it.each([
    ['an empty history', createStates()],
    ['everything answered correctly', createStates([allIds, CORRECT])],
    ['everything answered wrongly', createStates([allIds, WRONG])],
  ])('draws 10 distinct questions with %s', (_, states) => {
    const missionIds = selectIds(states);

    expect(missionIds).toHaveLength(10);
    expect(new Set(missionIds).size).toBe(10);
  });

  it('fills gaps from the random source', () => {
    const states = createStates([allIds, CORRECT]);

    expect(selectIds(states, 1)).not.toEqual(selectIds(states, 2));
  });

  it('draws 10 distinct questions and meets every quota that the history allows', () => {
    const { questions } = bank.getExam('R8-2');
    const paperIds = questions.map(question => question.id);
    const overrides = fc.constantFrom(
      ...[CORRECT, SAVED, WRONG, REMOVED_WRONG, UNANSWERED],
      ...[WRONG, UNANSWERED].map(state => ({ ...state, ...SAVED })),
    );
    // One state for the whole paper with a few exceptions, so that sources are often nearly empty.
    const history = fc
      .tuple(
        overrides,
        fc.array(
          fc.tuple(
            fc.subarray([...paperIds, 'R99-1-001'], { maxLength: 6 }),
            overrides,
          ),
        ),
      )
      .map(([base, groups]) => createStates([paperIds, base], ...groups));

    fc.assert(
      fc.property(history, fc.integer({ min: 1, max: 1e6 }), (states, seed) => {
        const missionIds = selectMissionQuestions(
          questions,
          states,
          createSeededRandom(seed),
        );
        const [weakest] = rankWeakFields(listFieldProgress(questions, states));
        function expectQuota(quota: number, isMatch: (id: string) => unknown) {
          expect(missionIds.filter(isMatch).length).toBeGreaterThanOrEqual(
            Math.min(quota, paperIds.filter(isMatch).length),
          );
        }

        expect(missionIds).toHaveLength(10);
        expect(paperIds.filter(id => missionIds.includes(id))).toHaveLength(10);
        expectQuota(
          5,
          id => states.get(id)?.inReview || states.get(id)?.bookmarked,
        );
        expectQuota(3, id => bank.getSummary(id).field === weakest?.field);
        expectQuota(2, id => getAnswerStatus(states.get(id)) === 'unanswered');
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('explainMissionQuestions', () => {
  it('groups a new mission by the sources that it was drawn from', () => {
    const missionIds = selectIds(mixedStates);

    expect(
      explainMissionQuestions(missionIds, bank.questions, mixedStates),
    ).toMatchObject([
      { kind: 'review', questionIds: missionIds.slice(0, 5) },
      {
        kind: 'weakField',
        field: 'regulations',
        questionIds: missionIds.slice(5, 8),
      },
      { kind: 'unanswered', questionIds: missionIds.slice(8) },
    ]);
  });

  it('omits the sources that gave no question', () => {
    const states = createStates();

    expect(
      explainMissionQuestions(selectIds(states), bank.questions, states),
    ).toMatchObject([{ kind: 'unanswered' }, { kind: 'random' }]);
  });
});
