import { PersistedStore } from '../../../shared/application/PersistedStore';
import type { Device } from '../../../shared/application/ports';
import { SerialQueue } from '../../../shared/application/SerialQueue';
import { isEntitlementActive, type Entitlement } from '../../billing';
import { planReminders, type ReminderSettings } from '../domain/reminders';
import type { ReminderScheduler } from './ReminderScheduler';

const DEFAULT_SETTINGS: ReminderSettings = {
  isEnabled: false,
  hour: 12,
  minute: 15,
};

export class Reminders {
  private readonly queue = new SerialQueue();

  private constructor(
    readonly settings: PersistedStore<ReminderSettings>,
    readonly scheduler: ReminderScheduler,
    private readonly device: Device,
  ) {}

  static async open(
    device: Device,
    scheduler: ReminderScheduler,
  ): Promise<Reminders> {
    const settings = await PersistedStore.open(
      device.keyValueStore,
      'reminder',
      DEFAULT_SETTINGS,
    );
    return new Reminders(settings, scheduler, device);
  }

  changeSettings(changes: Partial<ReminderSettings>): Promise<void> {
    return this.settings.updateState(settings => ({ ...settings, ...changes }));
  }

  /** Schedules nothing past the end of `entitlement`, so reminders stop at expiry without a launch. */
  updateSchedule(
    entitlement: Entitlement,
    isTodayDone: boolean,
  ): Promise<void> {
    const { clock } = this.device;
    const settings = this.settings.getState();
    const reminders = settings.isEnabled
      ? planReminders(
          settings,
          clock.getTime(),
          clock.getTimeZone(),
          isTodayDone,
        )
      : [];
    return this.queue.runTask(() =>
      this.scheduler.replaceReminders(
        reminders.filter(({ time }) => isEntitlementActive(entitlement, time)),
      ),
    );
  }
}
