import { readStoredSnapshot } from '../../../__tests__/utils/readStoredSnapshot';
import { TestPhone } from '../../../__tests__/utils/TestPhone';
import {
  pressButton,
  selectChoice,
  startPractice,
} from '../../../__tests__/utils/userActions';
import { importOfficialSitting } from '../../../scripts/bank/tests/utils/importOfficialSitting';
import type { BankSource } from '../../features/question-bank';

describe('an official R9-1 imported from a workbook', () => {
  let bankSource: BankSource;

  beforeAll(async () => {
    bankSource = await importOfficialSitting();
  });

  it("is listed first, and has the exam body's credit", async () => {
    const phone = await TestPhone.launch({ bankSource });
    const { screen } = phone;

    await pressButton(phone, '演習');
    const [firstSitting] = screen.getAllByRole('button', { name: /^令和/ });
    expect(firstSitting).toHaveAccessibleName(/^令和9年度 前期/);

    await pressButton(phone, /^令和9年度 前期/);
    expect(
      screen.getByText(
        /^出典：一般財団法人 全国建設研修センター 令和9年度 前期/,
      ),
    ).toBeVisible();
    expect(screen.queryByText(/オリジナル問題/)).toBeNull();
  });

  it.each([0, 2])(
    'scores choice index %i of its question with two answers as correct',
    async choiceIndex => {
      const phone = await TestPhone.launch({ bankSource });
      await startPractice(phone, '令和9年度 前期');

      await selectChoice(phone, choiceIndex);
      await pressButton(phone, '解答する');

      const { questionStates } = await readStoredSnapshot(phone);
      expect(questionStates.get('R9-1-001')?.lastCorrect).toBe(true);
      expect(phone.screen.getByText('正解')).toBeVisible();
      expect(phone.screen.getByText('答えは 1 と 3 です')).toBeVisible();
    },
  );
});
