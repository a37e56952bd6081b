import { answerQuestions, bank } from '../../utils/studyFixtures';
import type { SyncClient } from './SyncClient';

/** Answers the bank's questions in order, repeating it as needed. Every third answer is wrong. */
export async function seedAnswers(
  client: SyncClient,
  answerCount: number,
  sessionLength = 20,
): Promise<void> {
  const questionIds = bank.questions.map(question => question.id);
  for (let start = 0; start < answerCount; start += sessionLength) {
    const results = Array.from({ length: sessionLength }, (_, offset) => [
      questionIds[(start + offset) % questionIds.length],
      (start + offset) % 3 !== 0,
    ]);
    await answerQuestions(client.studyRecords, Object.fromEntries(results));
    client.device.clock.advanceTime(1);
  }
}
