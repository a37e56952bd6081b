import {
  bank,
  createQuestionStates,
} from '../../../../__tests__/utils/studyFixtures';
import { sumBy } from '../../../shared/domain/collections';
import type { QuestionSummary, Topic } from '../../question-bank';
import type { LocalQuestionState } from '../../study-records';
import { predictScore } from '../domain/predictScore';
import { simulateCandidates, type CandidateScores } from './simulateCandidates';

type StateOverrides = Record<string, Partial<LocalQuestionState>>;

const CORRECT = { isFirstAnswerCorrect: true };
const WRONG = { isFirstAnswerCorrect: false };

function createOverrides(
  questions: readonly QuestionSummary[],
  overrides: Partial<LocalQuestionState>,
): StateOverrides {
  return Object.fromEntries(questions.map(({ id }) => [id, overrides]));
}

function listTopicQuestions(topic: Topic, count: number) {
  return bank.questions
    .filter(question => question.topic === topic)
    .slice(0, count);
}

function getPrediction(overridesById: StateOverrides) {
  return predictScore(
    bank.getExam('R8-2'),
    bank.questions,
    createQuestionStates(overridesById),
  );
}

describe('predictScore', () => {
  it('predicts nothing from 44 distinct questions, however often they were repeated', () => {
    const questions = bank.questions.slice(0, 44);

    expect(
      getPrediction(createOverrides(questions, { attempts: 5 })),
    ).toBeUndefined();
  });

  it('counts neither a question outside the bank nor one that is only saved', () => {
    expect(
      getPrediction({
        ...createOverrides(bank.questions.slice(0, 44), CORRECT),
        'R99-1-001': CORRECT,
        'R3-1-001': {
          attempts: 0,
          bookmarked: true,
          isFirstAnswerCorrect: undefined,
        },
      }),
    ).toBeUndefined();
  });

  it('predicts 45 points from 45 correct first answers', () => {
    const questions = bank.questions.slice(0, 45);

    expect(getPrediction(createOverrides(questions, CORRECT))?.score).toBe(45);
  });

  it('ignores correct repeats of a wrong first answer', () => {
    const overrides = createOverrides(bank.questions.slice(0, 45), {
      ...WRONG,
      attempts: 3,
      correctCount: 2,
      lastCorrect: true,
    });

    expect(getPrediction(overrides)?.score).toBe(0);
  });
});

describe('a prediction from 12 correct river answers and 36 wrong earthwork answers', () => {
  const sectionPlans =
    getPrediction({
      ...createOverrides(listTopicQuestions('rivers', 12), CORRECT),
      ...createOverrides(listTopicQuestions('earthwork', 36), WRONG),
    })?.sectionPlans ?? [];
  const choicesBySection = Object.fromEntries(
    sectionPlans.map(plan => [plan.id, plan.choices]),
  );

  it.each([
    ['rivers', (12 + 6 * 0.25) / (12 + 6)],
    ['earthwork', (0 + 6 * 0.25) / (36 + 6)],
    ['concrete', 0.25],
  ])('shrinks %s toward the overall accuracy of 25%%', (topic, expected) => {
    const choice = Object.values(choicesBySection)
      .flat()
      .find(candidate => candidate.topic === topic);

    expect(choice?.accuracy).toBeCloseTo(expected, 6);
  });

  it('recommends the strongest topic of an optional section first', () => {
    expect(choicesBySection.specialisedCivil[0]).toMatchObject({
      topic: 'rivers',
      questionCount: 2,
    });
  });

  it('recommends the weakest topic only for the slots that no other can fill', () => {
    expect(choicesBySection.generalCivil).toMatchObject([
      { topic: 'concrete', questionCount: 4 },
      { topic: 'foundations', questionCount: 3 },
      { topic: 'earthwork', questionCount: 2 },
    ]);
  });
});

describe('predictions for 1,000 simulated candidates', () => {
  let candidates: CandidateScores[];

  beforeAll(() => {
    candidates = simulateCandidates(1000, 1);
  });

  it.each(['recommendedChoiceScore', 'optimalChoiceScore'] as const)(
    'have a mean absolute error of at most 1.5 points against %s',
    scoreName => {
      const totalError = sumBy(candidates, scores =>
        Math.abs(scores.predictedScore - scores[scoreName]),
      );

      expect(totalError / candidates.length).toBeLessThanOrEqual(1.5);
    },
  );
});
