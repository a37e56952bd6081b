import fc from 'fast-check';
import { MS_PER_DAY } from '../../../src/shared/domain/time';
import { listQuestionIds } from '../../utils/studyFixtures';

export const CLIENT_COUNT = 3;

/** Few questions, so that the clients conflict often. */
export const QUESTION_IDS = listQuestionIds('R8-2').slice(7, 11);

type ArbitraryValue<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value>
  ? Value
  : never;

const clientIndex = fc.nat(CLIENT_COUNT - 1);
const questionId = fc.constantFrom(...QUESTION_IDS);
const fault = fc.constantFrom(
  undefined,
  undefined,
  'dropRequest',
  'dropResponse',
);

const editArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('answer'),
      clientIndex,
      questionId,
      isCorrect: fc.boolean(),
      mode: fc.constantFrom('practice', 'review'),
      shouldStartSession: fc.boolean(),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('bookmark'),
      clientIndex,
      questionId,
      isBookmarked: fc.boolean(),
    }),
  },
  fc.record({ type: fc.constant('swipe'), clientIndex, questionId }),
);

const stepArbitrary = fc.oneof(
  { weight: 12, arbitrary: editArbitrary },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      clientIndex,
      method: fc.constantFrom('GET', 'PUT'),
      fault,
      inFlightEdit: fc.option(editArbitrary, { nil: undefined, freq: 2 }),
    }),
  },
  fc.record({ type: fc.constant('syncConcurrently') }),
  fc.record({ type: fc.constant('delete'), clientIndex, fault }),
  fc.record({ type: fc.constant('toggleConnectivity'), clientIndex }),
  fc.record({ type: fc.constant('restart'), clientIndex }),
  fc.record({
    type: fc.constant('crashDuringSync'),
    clientIndex,
    writeCount: fc.nat(6),
  }),
);

const clockSkewMs = fc.oneof(
  fc.constant(0),
  fc.integer({ min: -MS_PER_DAY, max: MS_PER_DAY }),
);

export const historyArbitrary = fc.record({
  clockSkewsMs: fc.array(clockSkewMs, {
    minLength: CLIENT_COUNT,
    maxLength: CLIENT_COUNT,
  }),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
});

export type Edit = ArbitraryValue<typeof editArbitrary>;
export type Step = ArbitraryValue<typeof stepArbitrary>;
