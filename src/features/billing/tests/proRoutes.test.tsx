import { act } from '@testing-library/react-native';
import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import { readStoredSnapshot } from '../../../../__tests__/utils/readStoredSnapshot';
import { createAnswerInput } from '../../../../__tests__/utils/studyFixtures';
import type { TestPhone } from '../../../../__tests__/utils/TestPhone';
import { pressButton } from '../../../../__tests__/utils/userActions';
import type { StackParams } from '../../../app/navigation/routes';
import { Tabs } from '../../../app/navigation/Tabs';
import { PRO_FEATURES, type ProFeature } from '../domain/proFeatures';

jest.useFakeTimers();

type ProRoute = {
  [Name in keyof StackParams]: [ProFeature, Name, StackParams[Name]];
}[keyof StackParams];

const questionIds = ['R8-2-001', 'R8-2-002'];

const PRO_ROUTES: ProRoute[] = [
  ['drill', 'Drill', undefined],
  ['review', 'ReviewList', undefined],
  ['review', 'ReviewStart', { questionIds }],
  ['mission', 'Mission', undefined],
  ['mission', 'Reminder', undefined],
  ['simulator', 'Simulator', undefined],
  ['simulator', 'SimulatorInstructions', { examId: 'R8-2' }],
  ['simulator', 'SimulatorExam', { sessionId: 'session-1' }],
  ['simulator', 'SimulatorResult', { sessionId: 'session-1' }],
  ['analysis', 'FieldAnalysis', { field: 'regulations' }],
];

/** The feature that the visible paywall shows first. Rejects if no paywall appears. */
async function findPaywallFeature({ screen }: TestPhone) {
  const features = Object.entries(PRO_FEATURES);
  await screen.findByText('購入を復元');
  const [firstTitle] = screen.getAllByText(
    new RegExp(`^(${features.map(([, { title }]) => title).join('|')})$`),
  );
  return features.find(
    ([, { title }]) => title === firstTitle.props.children,
  )?.[0];
}

describe('a free user', () => {
  it('gets the paywall at every Pro route and for a session of every Pro mode', async () => {
    const routes = [...PRO_ROUTES];
    const phone = await launchSeededPhone(async ({ startSession }) => {
      for (const mode of ['drill', 'review', 'mission'] as const) {
        const { id } = await startSession.execute({ mode, questionIds });
        routes.push(
          [mode, 'QuestionSession', { sessionId: id }],
          [mode, 'SessionSummary', { sessionId: id }],
        );
      }
    });
    // Most of the routes have no entry that a free user can tap.
    const { navigation } = phone.screen.UNSAFE_getByType(Tabs).props;

    for (const [feature, name, params] of routes) {
      await act(async () => navigation.push(name, params));
      expect([name, await findPaywallFeature(phone)]).toEqual([name, feature]);
      await pressButton(phone, '戻る');
    }
  });

  it('gets the paywall, and no mission, from 続きから, the mission preview and a reminder', async () => {
    const phone = await launchSeededPhone(async studyRecords => {
      const { id } = await studyRecords.startSession.execute({
        mode: 'drill',
        questionIds,
      });
      await studyRecords.recordAnswers.execute(id, [
        createAnswerInput(questionIds[0], true),
      ]);
    });

    await pressButton(phone, /^続きから/);
    expect(await findPaywallFeature(phone)).toBe('drill');
    await pressButton(phone, '戻る');

    await pressButton(phone, '今日のミッション、Pro限定');
    expect(await findPaywallFeature(phone)).toBe('mission');
    await pressButton(phone, '戻る');

    await act(async () => phone.reminderScheduler.pressReminder());
    expect(await findPaywallFeature(phone)).toBe('mission');
    expect((await readStoredSnapshot(phone)).currentMission).toBeUndefined();
  });
});
