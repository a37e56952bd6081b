import { createSeededRandom } from '../../../../__tests__/utils/createTestDevice';
import {
  bank,
  createQuestionStates,
} from '../../../../__tests__/utils/studyFixtures';
import type { RandomSource } from '../../../shared/application/ports';
import { shuffleItems, sumBy } from '../../../shared/domain/collections';
import { listPaperSections, TOPICS, type Topic } from '../../question-bank';
import { predictScore } from '../domain/predictScore';

const ANSWER_COUNT = 200;
const OVERALL_ABILITY = { min: 0.4, max: 0.85 };
const TOPIC_ABILITY = { standardDeviation: 0.15, min: 0.25, max: 1 };

const [paper] = bank.exams;

/** The true probability of a correct answer, by topic. */
type Abilities = Record<Topic, number>;

export interface CandidateScores {
  predictedScore: number;
  /** The expected score when the candidate chooses the topics that the app recommends. */
  recommendedChoiceScore: number;
  /** The expected score when the candidate chooses the topics with the highest true ability. */
  optimalChoiceScore: number;
}

/** The Box-Muller transform. */
function drawStandardNormal(getRandom: RandomSource): number {
  const radius = Math.sqrt(-2 * Math.log(1 - getRandom()));
  return radius * Math.cos(2 * Math.PI * getRandom());
}

function drawAbilities(getRandom: RandomSource): Abilities {
  const overallAbility =
    OVERALL_ABILITY.min +
    (OVERALL_ABILITY.max - OVERALL_ABILITY.min) * getRandom();
  const { standardDeviation, min, max } = TOPIC_ABILITY;
  return Object.fromEntries(
    TOPICS.map(topic => {
      const ability =
        overallAbility + standardDeviation * drawStandardNormal(getRandom);
      return [topic, Math.min(max, Math.max(min, ability))];
    }),
  ) as Abilities;
}

function getOptimalChoiceScore(abilities: Abilities): number {
  const chosenAbilities = listPaperSections(paper).flatMap(section =>
    section.questions
      .map(question => abilities[question.topic])
      .sort((left, right) => right - left)
      .slice(0, section.requiredAnswerCount),
  );
  return sumBy(chosenAbilities, ability => ability);
}

function simulateCandidate(getRandom: RandomSource): CandidateScores {
  const abilities = drawAbilities(getRandom);
  const firstAnswers = shuffleItems(bank.questions, getRandom)
    .slice(0, ANSWER_COUNT)
    .map(({ id, topic }) => [
      id,
      { isFirstAnswerCorrect: getRandom() < abilities[topic] },
    ]);
  const prediction = predictScore(
    paper,
    bank.questions,
    createQuestionStates(Object.fromEntries(firstAnswers)),
  );
  if (!prediction) {
    throw new Error(`No prediction from ${ANSWER_COUNT} first answers`);
  }
  return {
    predictedScore: prediction.score,
    recommendedChoiceScore: sumBy(
      prediction.sectionPlans.flatMap(plan => plan.choices),
      choice => abilities[choice.topic] * choice.questionCount,
    ),
    optimalChoiceScore: getOptimalChoiceScore(abilities),
  };
}

/** Synthetic candidates, each of whom answered a random sample of the bank once. */
export function simulateCandidates(
  candidateCount: number,
  seed: number,
): CandidateScores[] {
  const getRandom = createSeededRandom(seed);
  return Array.from({ length: candidateCount }, () =>
    simulateCandidate(getRandom),
  );
}
