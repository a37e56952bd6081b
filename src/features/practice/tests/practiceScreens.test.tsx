import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import { answerQuestions } from '../../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  findQuestionId,
  openSessionSetup,
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';

function launchWithThreeAnswers(): Promise<TestPhone> {
  return launchSeededPhone(studyRecords =>
    answerQuestions(studyRecords, {
      'R8-2-001': true,
      'R8-2-002': false,
      'R8-2-003': true,
    }),
  );
}

describe('the practice tab', () => {
  it('shows the progress and accuracy of each sitting', async () => {
    const phone = await launchWithThreeAnswers();

    await pressButton(phone, '演習');

    for (const name of [
      '令和8年度 後期、66問中3問解答、正答率 67%',
      '令和8年度 前期、66問中0問解答、正答率 —',
    ]) {
      expect(phone.screen.getByRole('button', { name })).toBeVisible();
    }
  });
});

describe('session setup', () => {
  it('says that the questions are originals', async () => {
    const phone = await TestPhone.launch();

    await openSessionSetup(phone);

    expect(
      phone.screen.getByText('過去問の出題内容に沿ったオリジナル問題です'),
    ).toBeVisible();
  });

  it('starts a session with the chosen filter and length', async () => {
    const phone = await launchWithThreeAnswers();
    await openSessionSetup(phone);

    await pressControl(phone, 'radio', '未解答 63問');
    await pressControl(phone, 'radio', '10問');
    await pressButton(phone, '開始する');

    expect(await findQuestionId(phone)).toBe('R8-2-004');
    expect(phone.screen.getByLabelText('10問中1問目')).toBeVisible();
  });

  it('cannot start when no question matches', async () => {
    const phone = await TestPhone.launch();
    await openSessionSetup(phone);

    await pressControl(phone, 'radio', '間違えた問題 0問');

    const { screen } = phone;
    expect(screen.getByText('条件に合う問題がありません')).toBeVisible();
    expect(screen.getByRole('button', { name: '開始する' })).toBeDisabled();
  });
});
