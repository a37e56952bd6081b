import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { Unsubscribe } from '../../../shared/application/ports';
import type { ReminderScheduler } from '../application/ReminderScheduler';
import type { Reminder } from '../domain/reminders';

const ANDROID_CHANNEL = {
  id: 'daily-mission',
  name: '今日のミッション',
  sound: 'default',
};

function scheduleReminder({ id, time, title, body }: Reminder) {
  return notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { deliveryKey: `${id}@${time}` },
      android: {
        channelId: ANDROID_CHANNEL.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: time,
      // Inexact: an exact alarm needs the SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Create one per process: Notifee keeps a single background event handler. */
export class NotifeeReminderScheduler implements ReminderScheduler {
  private readonly pressListeners = new Set<() => void>();
  private hasUnreportedPress = false;
  private lastPressedDeliveryKey: unknown;

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
    void notifee
      .getInitialNotification()
      .then(initial => this.handlePress(initial?.notification));
  }

  async requestPermission(): Promise<boolean> {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  }

  async replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    // On Android a cancellation resolves before its database delete, which would
    // erase a reminder rescheduled under the same id. Scheduling overwrites by id.
    const reminderIds = new Set(reminders.map(({ id }) => id));
    const scheduledIds = await notifee.getTriggerNotificationIds();
    await notifee.cancelTriggerNotifications(
      scheduledIds.filter(id => !reminderIds.has(id)),
    );

    await notifee.createChannel(ANDROID_CHANNEL);
    for (const reminder of reminders) {
      // Notifee throws on a timestamp that has passed since it was planned.
      if (reminder.time > Date.now()) {
        await scheduleReminder(reminder);
      }
    }
  }

  subscribeToPress(listener: () => void): Unsubscribe {
    this.pressListeners.add(listener);
    if (this.hasUnreportedPress) {
      this.hasUnreportedPress = false;
      listener();
    }
    return () => {
      this.pressListeners.delete(listener);
    };
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.handlePress(detail.notification);
    }
  }

  private handlePress(notification: Notification | undefined): void {
    // The press that launches the app is both an event and the initial notification.
    const deliveryKey = notification?.data?.deliveryKey;
    if (!deliveryKey || deliveryKey === this.lastPressedDeliveryKey) {
      return;
    }
    this.lastPressedDeliveryKey = deliveryKey;
    this.hasUnreportedPress = this.pressListeners.size === 0;
    this.pressListeners.forEach(listener => listener());
  }
}
