import type { Unsubscribe } from '../../../shared/application/ports';
import type { Reminder } from '../domain/reminders';

/** The device's local notifications. */
export interface ReminderScheduler {
  /** Resolves to false when the user has not allowed notifications. */
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Reports each tap on a reminder, including the one that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
