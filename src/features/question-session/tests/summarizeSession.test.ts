import { createSession } from '../../../../__tests__/utils/sessionScenarios';
import {
  bank,
  createAnswerRecord,
} from '../../../../__tests__/utils/studyFixtures';
import { indexSessionAnswers } from '../../study-records/domain/session';
import { summarizeSession } from '../domain/summarizeSession';

describe('summarizeSession', () => {
  it('lists the wrong questions in the order in which they were asked', () => {
    const questionIds = ['R8-2-003', 'R8-2-002', 'R8-2-001'];
    const answers = indexSessionAnswers([
      createAnswerRecord({ questionId: 'R8-2-001', correct: false }),
      createAnswerRecord({ questionId: 'R8-2-002' }),
      createAnswerRecord({ questionId: 'R8-2-003', correct: false }),
    ]);

    const session = createSession({ questionIds });
    const summary = summarizeSession({ session, answers }, bank);

    expect(summary.wrongQuestionIds).toEqual(['R8-2-003', 'R8-2-001']);
  });

  it('counts only the later answer when two devices answered one question', () => {
    const answers = indexSessionAnswers([
      createAnswerRecord({
        answeredAt: '2027-01-09T00:00:00.000Z',
        correct: false,
        durationSec: 5,
      }),
      createAnswerRecord({ answeredAt: '2027-01-08T00:00:00.000Z' }),
    ]);

    expect(
      summarizeSession({ session: createSession(), answers }, bank),
    ).toMatchObject({ correctCount: 0, percent: 0, durationSec: 5 });
  });
});
