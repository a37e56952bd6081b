import { TOPICS, type QuestionBank } from '../src/features/question-bank';
import { StudyRecords, type AnswerInput } from '../src/features/study-records';
import type { Device, RandomSource } from '../src/shared/application/ports';
import { MS_PER_DAY } from '../src/shared/domain/time';

const ANSWERS_PER_SESSION = 20;

interface HistorySize {
  answerCount: number;
  /** The history covers this many days, up to now. */
  dayCount: number;
}

/** Accuracy differs by topic and improves as `progress` goes from 0 to 1. */
function createAnswer(
  { id, topic, correctIndex }: QuestionBank['questions'][number],
  progress: number,
  getRandom: RandomSource,
): AnswerInput {
  const accuracy = 0.35 + 0.1 * (TOPICS.indexOf(topic) % 4) + 0.3 * progress;
  return {
    questionId: id,
    chosenIndex: getRandom() < accuracy ? correctIndex : (correctIndex + 1) % 4,
    durationSec: 20 + Math.floor(getRandom() * 60),
  };
}

/** Stores invented practice sessions, for screenshots and benchmarks. The app must not be running. */
export async function addSampleHistory(
  device: Device,
  bank: QuestionBank,
  { answerCount, dayCount }: HistorySize,
): Promise<void> {
  const endTime = device.clock.getTime();
  let time = endTime;
  const clock = {
    getTime: () => time,
    getTimeZone: () => device.clock.getTimeZone(),
  };
  const studyRecords = await StudyRecords.open({ ...device, clock }, bank);

  for (let start = 0; start < answerCount; start += ANSWERS_PER_SESSION) {
    const length = Math.min(ANSWERS_PER_SESSION, answerCount - start);
    const progress = (start + length) / answerCount;
    time = Math.round(endTime - (1 - progress) * dayCount * MS_PER_DAY);
    const questions = Array.from(
      { length },
      (_, index) => bank.questions[(start + index) % bank.questions.length],
    );
    const session = await studyRecords.startSession.execute({
      mode: 'practice',
      questionIds: questions.map(question => question.id),
    });
    await studyRecords.recordAnswers.execute(
      session.id,
      questions.map(question =>
        createAnswer(question, progress, device.getRandom),
      ),
    );
  }
}
