import { groupBy, sumBy } from '../../../shared/domain/collections';
import {
  listPaperSections,
  type Exam,
  type PaperSection,
  type QuestionSummary,
  type Topic,
} from '../../question-bank';
import type { QuestionStates } from '../../study-records';

export const MIN_PREDICTION_QUESTION_COUNT = 45;

/** A topic's accuracy is blended with this many imaginary answers at the overall accuracy. */
const PRIOR_WEIGHT = 6;

interface TopicEstimate {
  topic: Topic;
  /** The estimated probability of answering a new question correctly. */
  accuracy: number;
  answeredCount: number;
}

export interface TopicChoice extends TopicEstimate {
  /** How many of the section's questions to answer on this topic. */
  questionCount: number;
}

export interface SectionPlan extends PaperSection {
  /** Strongest first. */
  choices: TopicChoice[];
}

export interface Prediction {
  score: number;
  sectionPlans: SectionPlan[];
}

export function listFirstAnswers(
  questions: readonly QuestionSummary[],
  states: QuestionStates,
) {
  return questions.flatMap(({ id, topic }) => {
    const isCorrect = states.get(id)?.isFirstAnswerCorrect;
    return isCorrect === undefined ? [] : { topic, points: isCorrect ? 1 : 0 };
  });
}

function planSection(
  section: PaperSection,
  estimateTopic: (topic: Topic) => TopicEstimate,
): SectionPlan {
  const bestSlots = section.questions
    .map(question => estimateTopic(question.topic))
    .sort(
      (left, right) =>
        right.accuracy - left.accuracy ||
        right.answeredCount - left.answeredCount,
    )
    .slice(0, section.requiredAnswerCount);
  const choices = Array.from(
    groupBy(bestSlots, slot => slot.topic).values(),
    slots => ({
      ...slots[0],
      questionCount: slots.length,
    }),
  );
  return { ...section, choices };
}

/**
 * The expected score on a paper with the topics of `paper`, when the strongest topics of each
 * optional section are chosen. Uses first answers only, since repeats measure memory.
 * Undefined until enough distinct questions are answered.
 */
export function predictScore(
  paper: Exam,
  questions: readonly QuestionSummary[],
  states: QuestionStates,
): Prediction | undefined {
  const firstAnswers = listFirstAnswers(questions, states);
  if (firstAnswers.length < MIN_PREDICTION_QUESTION_COUNT) {
    return undefined;
  }

  const overallAccuracy =
    sumBy(firstAnswers, answer => answer.points) / firstAnswers.length;
  const answersByTopic = groupBy(firstAnswers, answer => answer.topic);
  function estimateTopic(topic: Topic): TopicEstimate {
    const answers = answersByTopic.get(topic) ?? [];
    const points =
      sumBy(answers, answer => answer.points) + PRIOR_WEIGHT * overallAccuracy;
    return {
      topic,
      accuracy: points / (answers.length + PRIOR_WEIGHT),
      answeredCount: answers.length,
    };
  }

  const sectionPlans = listPaperSections(paper).map(section =>
    planSection(section, estimateTopic),
  );
  const score = sumBy(
    sectionPlans.flatMap(plan => plan.choices),
    choice => choice.accuracy * choice.questionCount,
  );
  return { score, sectionPlans };
}
