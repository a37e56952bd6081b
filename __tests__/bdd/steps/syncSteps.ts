import { waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { pressButton } from '../../utils/userActions';
import { runInDataManagement } from '../support/actions';
import { scenario } from '../support/scenario';

export const defineSyncSteps: StepDefinitions = ({ given, when, then }) => {
  given(
    /^the tablet connects to (the same|a second) server instance$/,
    async (instance: string) => {
      if (instance === 'a second') {
        await scenario.server.startTabletInstance();
      }
    },
  );

  given('I sign in', () =>
    runInDataManagement(scenario.activeDevice, async device => {
      await pressButton(device, 'ログイン');
      await device.screen.findByText(/^最終同期：\d/);
    }),
  );

  when('I sync manually', () =>
    runInDataManagement(scenario.activeDevice, async device => {
      await pressButton(device, '今すぐ同期');
      await device.screen.findByRole('alert', { name: '同期しました。' });
    }),
  );

  when('I delete my study data and confirm', () =>
    runInDataManagement(scenario.activeDevice, async device => {
      await pressButton(device, '学習データを削除');
      await pressButton(device, '削除する');
      await device.screen.findByRole('alert', {
        name: '学習データを削除しました。',
      });
    }),
  );

  then(/^my cloud database has a bookmark on "(.+)"$/, (questionId: string) =>
    waitFor(async () => {
      const { questionStates } = await scenario.server.pullRecords();
      expect(questionStates).toMatchObject([{ questionId, bookmarked: true }]);
    }),
  );

  then(/^my cloud database has (\d+) answers$/, (answerCount: string) =>
    waitFor(async () => {
      const { answerRecords } = await scenario.server.pullRecords();
      expect(answerRecords).toHaveLength(Number(answerCount));
    }),
  );

  then('my cloud database is empty', () =>
    waitFor(async () =>
      expect(await scenario.server.pullRecords()).toMatchObject({
        answerRecords: [],
        questionStates: [],
        sessions: [],
        dailyMissions: [],
      }),
    ),
  );
};
