import { launchIntoSession } from '../../../../__tests__/utils/sessionScenarios';
import type { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  findQuestionId,
  goToNext,
  pressButton,
} from '../../../../__tests__/utils/userActions';

/** `results` maps each question id to whether its answer is correct. Each answer takes 25 seconds. */
async function finishSession(
  results: Record<string, boolean>,
): Promise<TestPhone> {
  const phone = await launchIntoSession(Object.keys(results));
  for (const isCorrect of Object.values(results)) {
    phone.device.clock.advanceTime(25_000);
    await answerQuestion(phone, isCorrect);
    await goToNext(phone);
  }
  await phone.screen.findByRole('heading', { name: '結果' });
  return phone;
}

describe('the session summary', () => {
  it('shows the score, the time and the result of each field that was asked', async () => {
    const { screen } = await finishSession({
      'R8-2-006': true,
      'R8-2-007': false,
      'R8-2-037': true,
    });

    for (const label of [
      '正答率 67%',
      '正解数 2 / 3問',
      '解答時間 1分15秒',
      '土木一般 2問中1問',
      '法規 1問中1問',
    ]) {
      expect(screen.getByLabelText(label)).toBeVisible();
    }
    expect(screen.queryByLabelText(/^専門土木/)).toBeNull();
  });

  it('reopens the explanations from a row, and stores nothing', async () => {
    const phone = await finishSession({ 'R8-2-006': true, 'R8-2-007': false });
    const storedValues = new Map(phone.device.keyValueStore.values);

    await pressButton(phone, /No\.7 類題、不正解/);
    expect(await findQuestionId(phone)).toBe('R8-2-007');
    expect(phone.screen.getByText('不正解')).toBeVisible();

    await pressButton(phone, '前へ');
    expect(await findQuestionId(phone)).toBe('R8-2-006');
    expect(phone.device.keyValueStore.values).toEqual(storedValues);
  });
});
