import { act, fireEvent } from '@testing-library/react-native';
import { launchSeededPhone } from '../../../../__tests__/utils/launchSeededPhone';
import {
  answerQuestions,
  listQuestionIds,
} from '../../../../__tests__/utils/studyFixtures';
import { TestPhone } from '../../../../__tests__/utils/TestPhone';
import {
  answerQuestion,
  findQuestionId,
  pressButton,
  pressControl,
} from '../../../../__tests__/utils/userActions';
import { BILLING_PERIOD_MS } from '../../../../dev/FakeBilling';

jest.useFakeTimers();

const missionIds = listQuestionIds('R8-2').slice(0, 10);

function launchWithOneQuestionRemaining(): Promise<TestPhone> {
  return launchSeededPhone(async studyRecords => {
    await studyRecords.openMission('2027-01-08', () => missionIds);
    await answerQuestions(
      studyRecords,
      Object.fromEntries(missionIds.slice(0, 9).map(id => [id, true])),
      'mission',
    );
  }, 'lifetime');
}

/** Ends on the reminder screen. */
async function enableReminder(phone: TestPhone): Promise<void> {
  await pressButton(phone, '設定');
  await pressButton(phone, /^リマインダー/);
  const reminderSwitch = phone.screen.getByRole('switch');
  await act(async () => fireEvent(reminderSwitch, 'valueChange', true));
}

function getNextReminderTime({ reminderScheduler }: TestPhone): Date {
  return new Date(reminderScheduler.reminders[0].time);
}

describe('モグ監督', () => {
  it("explains the mission from the user's own answers", async () => {
    const phone = await launchSeededPhone(
      studyRecords =>
        answerQuestions(studyRecords, {
          'R8-2-037': false,
          'R8-2-038': false,
          'R8-2-039': true,
          'R8-2-040': true,
          'R8-2-041': true,
        }),
      'lifetime',
    );

    await pressButton(phone, '今日のミッション、あと10問');

    expect(
      phone.screen.getByText(/復習リストから2問.*法規（正答率60%）からは3問/),
    ).toBeVisible();
  });

  it('reacts to progress and to completion', async () => {
    const phone = await launchWithOneQuestionRemaining();
    await pressButton(phone, '今日のミッション、あと1問');
    expect(phone.screen.getByText(/あと1問で今日の分は完了/)).toBeVisible();

    await pressButton(phone, '続きから解く');
    expect(await findQuestionId(phone)).toBe(missionIds[9]);
    await answerQuestion(phone, false);
    await pressButton(phone, '中断する');

    expect(phone.screen.getByText(/^今日のミッション達成/)).toBeVisible();
  });
});

describe('the reminder', () => {
  it('is scheduled at the chosen time, and cancelled when Pro lapses', async () => {
    const phone = await TestPhone.launch({ plan: 'monthly' });
    await enableReminder(phone);
    await pressControl(phone, 'radio', /21:00/);
    expect(getNextReminderTime(phone)).toEqual(
      new Date('2027-01-08T21:00+09:00'),
    );

    await act(() => phone.billing.advanceClock(BILLING_PERIOD_MS));

    expect(phone.reminderScheduler.reminders).toEqual([]);
  });

  it('stays off when the notification permission is denied', async () => {
    const phone = await TestPhone.launch({ plan: 'lifetime' });
    phone.reminderScheduler.isPermissionGranted = false;

    await enableReminder(phone);

    expect(phone.screen.getByText(/通知を許可してください/)).toBeVisible();
    expect(phone.screen.getByRole('switch')).not.toBeChecked();
    expect(phone.reminderScheduler.reminders).toEqual([]);
  });

  it("is skipped for the day once that day's mission is done", async () => {
    const phone = await launchWithOneQuestionRemaining();
    await enableReminder(phone);
    expect(getNextReminderTime(phone)).toEqual(
      new Date('2027-01-08T12:15+09:00'),
    );

    await phone.launchApp();
    await pressButton(phone, /^今日のミッション/);
    await pressButton(phone, '続きから解く');
    await answerQuestion(phone, true);

    expect(getNextReminderTime(phone)).toEqual(
      new Date('2027-01-09T12:15+09:00'),
    );
  });

  it('returns to a mission that is already open instead of stacking a second one', async () => {
    const phone = await launchWithOneQuestionRemaining();
    await pressButton(phone, /^今日のミッション/);
    await pressButton(phone, '続きから解く');
    await findQuestionId(phone);

    await act(async () => phone.reminderScheduler.pressReminder());
    await pressButton(phone, '戻る');

    expect(phone.screen.getByRole('button', { name: 'ホーム' })).toBeVisible();
  });

  it('opens the mission when a tap on it launches the app', async () => {
    const phone = await TestPhone.create({ plan: 'lifetime' });
    // The phone's scheduler reports the launch tap during the subscription call.
    jest
      .spyOn(phone.reminderScheduler, 'subscribeToPress')
      .mockImplementationOnce(listener => {
        listener();
        return jest.fn();
      });

    await phone.launchApp();

    expect(phone.screen.getByText('ミッションを始める')).toBeVisible();
  });
});
