import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import { answerQuestions } from '../../../../__tests__/utils/studyFixtures';
import type { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';

/** The phone's date is 2027-01-08. */
async function openExamDate(): Promise<TestPhone> {
  const phone = await launchSeededPhone(studyRecords =>
    answerQuestions(studyRecords, { 'R8-2-001': true }),
  );
  await pressButton(phone, /^試験日を設定する/);
  return phone;
}

describe('the exam date', () => {
  it('is counted down on Home until it has passed', async () => {
    const phone = await openExamDate();

    await pressButton(phone, '次の月');
    await pressControl(phone, 'radio', '2027年2月7日（日）');

    for (const [isoTime, expected] of [
      ['2027-01-08T23:59:00+09:00', '試験まであと30日'],
      ['2027-02-07T00:00:00+09:00', '今日は試験日です'],
      ['2027-02-08T00:00:00+09:00', '試験日を設定する'],
    ]) {
      phone.device.clock.setTime(isoTime);
      await phone.launchApp();
      expect(await phone.screen.findByText(expected)).toBeVisible();
    }
  });

  it('can be cleared', async () => {
    const phone = await openExamDate();
    await pressControl(phone, 'radio', /1月20日/);

    await pressButton(phone, '試験日の設定を消す');
    await pressButton(phone, '戻る');

    expect(phone.screen.getByText('試験日を設定する')).toBeVisible();
  });
});
