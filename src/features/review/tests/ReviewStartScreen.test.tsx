import { advanceTime } from '../../../../__tests__/utils/advanceTime';
import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import { readStoredSnapshot } from '../../../../__tests__/utils/readStoredSnapshot';
import { createAnswerInput } from '../../../../__tests__/utils/studyFixtures';
import {
  answerQuestion,
  findQuestionId,
  pressButton,
} from '../../../../__tests__/utils/userActions';

jest.useFakeTimers();

describe('間違えた問題を復習 on the session summary', () => {
  it("reviews that session's wrong answers", async () => {
    const phone = await launchSeededPhone(async studyRecords => {
      const { id } = await studyRecords.startSession.execute({
        mode: 'practice',
        questionIds: ['R8-2-001', 'R8-2-002'],
      });
      await studyRecords.recordAnswers.execute(id, [
        createAnswerInput('R8-2-001', false),
      ]);
    }, 'lifetime');
    await pressButton(phone, /^続きから/);
    await answerQuestion(phone, true);
    await advanceTime(phone, 1000);
    await pressButton(phone, '結果を見る');

    await pressButton(phone, '間違えた問題を復習');

    expect(await findQuestionId(phone)).toBe('R8-2-001');
    expect((await readStoredSnapshot(phone)).activeSessions).toMatchObject([
      { mode: 'review', questionIds: ['R8-2-001'] },
    ]);
  });
});
