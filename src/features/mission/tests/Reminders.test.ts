import { createTestDevice } from '../../../../__tests__/utils/createTestDevice';
import { InMemoryReminderScheduler } from '../../../../dev/InMemoryReminderScheduler';
import { toTimestamp } from '../../../shared/domain/time';
import type { Entitlement } from '../../billing';
import { Reminders } from '../application/Reminders';
import { addMinutes } from '../domain/reminders';

const LIFETIME: Entitlement = { pro: true, kind: 'lifetime' };

/** The device's time is 12:00 JST on 2027-01-08. */
async function openReminders(device = createTestDevice()) {
  const scheduler = new InMemoryReminderScheduler();
  const reminders = await Reminders.open(device, scheduler);
  return {
    device,
    enableReminder: (hour: number, minute = 0) =>
      reminders.changeSettings({ isEnabled: true, hour, minute }),
    listScheduledTimes: async (entitlement = LIFETIME) => {
      await reminders.updateSchedule(entitlement, false);
      return scheduler.reminders.map(({ time }) => toTimestamp(time));
    },
  };
}

describe('Reminders', () => {
  it('schedules nothing until the user opts in', async () => {
    const { listScheduledTimes } = await openReminders();

    expect(await listScheduledTimes()).toEqual([]);
  });

  it('schedules 14 days at the chosen local time', async () => {
    const { enableReminder, listScheduledTimes } = await openReminders();
    await enableReminder(18, 30);

    const times = await listScheduledTimes();

    expect(times).toHaveLength(14);
    expect([times[0], times[13]]).toEqual([
      '2027-01-08T09:30:00.000Z',
      '2027-01-21T09:30:00.000Z',
    ]);
  });

  it("starts tomorrow when today's time has passed", async () => {
    const { enableReminder, listScheduledTimes } = await openReminders();
    await enableReminder(10);

    expect((await listScheduledTimes())[0]).toBe('2027-01-09T01:00:00.000Z');
  });

  it('keeps the chosen local time after a relaunch in another time zone', async () => {
    const { device, enableReminder } = await openReminders();
    await enableReminder(18);

    device.clock.timeZone = 'Asia/Ho_Chi_Minh';
    const { listScheduledTimes } = await openReminders(device);

    expect((await listScheduledTimes())[0]).toBe('2027-01-08T11:00:00.000Z');
  });

  it('schedules nothing after the expiresAt of a monthly plan', async () => {
    const { enableReminder, listScheduledTimes } = await openReminders();
    await enableReminder(18);

    expect(
      await listScheduledTimes({
        pro: true,
        kind: 'monthly',
        expiresAt: '2027-01-10T00:00:00.000Z',
      }),
    ).toEqual(['2027-01-08T09:00:00.000Z', '2027-01-09T09:00:00.000Z']);
  });
});

describe('addMinutes', () => {
  it('wraps around midnight in both directions', () => {
    const midnight = { hour: 0, minute: 0 };
    const lastStep = { hour: 23, minute: 45 };

    expect(addMinutes(lastStep, 15)).toEqual(midnight);
    expect(addMinutes(midnight, -15)).toEqual(lastStep);
  });
});
