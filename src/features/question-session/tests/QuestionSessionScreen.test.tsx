import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  findQuestionId,
  goToNext,
  pressButton,
  startPractice,
} from '../../../../__tests__/utils/userActions';

describe('the question session', () => {
  it('continues at the first unanswered question after a relaunch', async () => {
    const phone = await TestPhone.launch();
    await startPractice(phone);
    await answerQuestion(phone, true);
    await goToNext(phone);
    await answerQuestion(phone, false);

    await phone.launchApp();
    await pressButton(phone, /^続きから/);

    expect(await findQuestionId(phone)).toBe('R8-2-003');
  });
});
