import type { Reminder, ReminderScheduler } from '../src/features/mission';
import type { Unsubscribe } from '../src/shared/application/ports';
import { Store } from '../src/shared/application/Store';

/** Holds the schedule and shows no notification. */
export class InMemoryReminderScheduler implements ReminderScheduler {
  reminders: readonly Reminder[] = [];
  isPermissionGranted = true;
  private readonly pressCount = new Store(0);

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    this.reminders = reminders;
  }

  subscribeToPress(listener: () => void): Unsubscribe {
    return this.pressCount.subscribe(listener);
  }

  pressReminder(): void {
    this.pressCount.setState(this.pressCount.getState() + 1);
  }
}
