import type { StepDefinitions } from 'jest-cucumber';
import type { TestPhone } from '../../utils/TestPhone';
import {
  answerQuestion,
  getQuestionRow,
  goToNext,
  pressButton,
  pressControl,
} from '../../utils/userActions';
import { scenario } from '../support/scenario';

function findSelectedTab({ screen }: TestPhone, name: string) {
  return screen.findByRole('tab', { name, selected: true });
}

export const defineReviewSteps: StepDefinitions = ({ given, when, then }) => {
  given('I open the empty Saved tab', async () => {
    const { activeDevice } = scenario;
    await pressButton(activeDevice, '演習');
    await pressButton(activeDevice, '復習リスト');
    await pressControl(activeDevice, 'tab', '保存した問題 0問');
  });

  when('I review the question correctly', async () => {
    const { activeDevice } = scenario;
    await pressButton(activeDevice, '復習を始める');
    await answerQuestion(activeDevice, true);
    await goToNext(activeDevice);
    await pressButton(activeDevice, '終了');
  });

  then('no review content is shown', async () => {
    const { screen } = scenario.activeDevice;
    await screen.findByRole('button', { name: /で購入する$/ });
    expect(screen.queryByRole('tab', { name: /間違えた問題/ })).toBeNull();
    expect(screen.queryByRole('button', { name: /No\.\d+/ })).toBeNull();
    expect(screen.queryByRole('button', { name: '復習を始める' })).toBeNull();
  });

  then(/^the Wrong tab has (\d+) questions$/, async (rowCount: string) => {
    expect(
      await findSelectedTab(
        scenario.activeDevice,
        `間違えた問題 ${rowCount}問`,
      ),
    ).toBeVisible();
  });

  then(
    /^the Wrong tab lists only "(.+)", with a streak of (\d+)$/,
    async (questionId: string, streak: string) => {
      const { activeDevice } = scenario;
      await findSelectedTab(activeDevice, '間違えた問題 1問');
      expect(getQuestionRow(activeDevice, questionId)).toHaveTextContent(
        `連続正解 ${streak}/2`,
        { exact: false },
      );
    },
  );

  then(
    /^the Saved tab on the tablet lists only "(.+)"$/,
    async (questionId: string) => {
      const tablet = scenario.getDevice('tablet');
      await findSelectedTab(tablet, '保存した問題 1問');
      expect(getQuestionRow(tablet, questionId)).toBeVisible();
    },
  );
};
