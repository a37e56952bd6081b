import fc from 'fast-check';
import { createAnswerRecord } from '../../../../__tests__/utils/studyFixtures';
import { toTimestamp } from '../../../shared/domain/time';
import {
  appendAnswers,
  createQuestionState,
  getNextEventTimestamp,
  removeFromReview,
  replayAnswers,
  setBookmark,
} from '../domain/questionState';
import type { AnswerRecord, StudyMode } from '../domain/records';

type StudyEvent = Pick<AnswerRecord, 'correct' | 'mode'> | 'swipe';

const MODES = ['practice', 'drill', 'review', 'mission', 'simulator'] as const;
const START_TIME = Date.parse('2027-01-08T03:00:00Z');
const INITIAL_STATE = createQuestionState('R8-2-001');

const answerWrongly = (mode: StudyMode) => ({ correct: false, mode });
const answerCorrectly = (mode: StudyMode) => ({ correct: true, mode });

/** Applies `events` in order under a stopped clock. */
function applyEvents(events: StudyEvent[], initialState = INITIAL_STATE) {
  const answers: AnswerRecord[] = [];
  const state = events.reduce((previous, event) => {
    if (event === 'swipe') {
      return removeFromReview(previous, START_TIME);
    }
    const answer = createAnswerRecord({
      ...event,
      id: `answer-${answers.length}`,
      answeredAt: getNextEventTimestamp(previous, START_TIME),
    });
    answers.push(answer);
    return appendAnswers(previous, [answer]);
  }, initialState);
  return { state, answers };
}

describe('the review state', () => {
  it.each(MODES)('is reset by a wrong answer in %s mode', mode => {
    const { state } = applyEvents([
      answerWrongly('practice'),
      answerCorrectly('review'),
      answerWrongly(mode),
    ]);

    expect(state).toMatchObject({ inReview: true, reviewStreak: 0 });
  });

  it.each([
    ['practice', 0],
    ['drill', 0],
    ['simulator', 0],
    ['review', 1],
    ['mission', 1],
  ] as const)(
    'after a correct answer in %s mode has a streak of %i',
    (mode, reviewStreak) => {
      const { state } = applyEvents([
        answerWrongly('practice'),
        answerCorrectly(mode),
      ]);

      expect(state).toMatchObject({ inReview: true, reviewStreak });
    },
  );

  it('ends at a streak of two, and the bookmark stays', () => {
    const { state } = applyEvents(
      [
        answerWrongly('practice'),
        answerCorrectly('review'),
        answerCorrectly('mission'),
      ],
      setBookmark(INITIAL_STATE, true, START_TIME),
    );

    expect(state).toMatchObject({ inReview: false, bookmarked: true });
  });

  it('returns after a swipe only with a later wrong answer', () => {
    const { state } = applyEvents([
      answerWrongly('practice'),
      'swipe',
      answerCorrectly('review'),
    ]);
    const { state: laterState } = applyEvents([answerWrongly('drill')], state);

    expect([state.inReview, laterState.inReview]).toEqual([false, true]);
  });
});

describe('replayAnswers', () => {
  it('orders answers by answeredAt, then by id', () => {
    const answeredAt = toTimestamp(START_TIME + 1);
    const state = replayAnswers(INITIAL_STATE, [
      createAnswerRecord({ id: 'b', answeredAt, correct: false }),
      createAnswerRecord({ id: 'a', answeredAt }),
      createAnswerRecord({ id: 'c', answeredAt: toTimestamp(START_TIME) }),
    ]);

    expect(state).toMatchObject({
      attempts: 3,
      correctCount: 2,
      lastCorrect: false,
    });
  });

  it('gives the state that answering and swiping one at a time gave', () => {
    const eventArbitrary = fc.oneof(
      { weight: 1, arbitrary: fc.constant('swipe' as const) },
      {
        weight: 6,
        arbitrary: fc.record({
          correct: fc.boolean(),
          mode: fc.constantFrom(...MODES),
        }),
      },
    );

    fc.assert(
      fc.property(fc.array(eventArbitrary), events => {
        const { state, answers } = applyEvents(events);

        expect(replayAnswers(state, answers.reverse())).toEqual(state);
      }),
      { seed: 20270108, numRuns: 1000 },
    );
  });
});

describe('the first answer', () => {
  it('is not a blank in the simulator', () => {
    const state = appendAnswers(INITIAL_STATE, [
      createAnswerRecord({ id: 'answer-1', chosenIndex: null, correct: false }),
      createAnswerRecord({ id: 'answer-2', correct: true }),
    ]);

    expect(state.isFirstAnswerCorrect).toBe(true);
  });
});
