import notifee, { EventType, type Notification } from '@notifee/react-native';
import type { Reminder } from '../../domain/reminders';
import { NotifeeReminderScheduler } from '../NotifeeReminderScheduler';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelTriggerNotifications: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: jest.fn(async () => []),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const notifeeMock = jest.mocked(notifee);
const NOTIFICATION = { data: { deliveryKey: 'key' } };
const FUTURE_TIME = Date.parse('2100-01-01T00:00:00Z');

function createReminder(id: string, time = FUTURE_TIME): Reminder {
  return { id, time, title: 'title', body: 'body' };
}

function emitForegroundEvent(type: EventType, notification: Notification) {
  const [handleEvent] = notifeeMock.onForegroundEvent.mock.calls[0];
  handleEvent({ type, detail: { notification } });
}

function listScheduledNotifications(): Notification[] {
  return notifeeMock.createTriggerNotification.mock.calls.map(
    ([notification]) => notification,
  );
}

beforeEach(() => jest.clearAllMocks());

describe('replaceReminders', () => {
  it('cancels only the reminders that it does not reschedule', async () => {
    notifeeMock.getTriggerNotificationIds.mockResolvedValueOnce(['a', 'b']);

    await new NotifeeReminderScheduler().replaceReminders([
      createReminder('b'),
    ]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['a']);
  });

  it('skips a reminder whose time has passed', async () => {
    await new NotifeeReminderScheduler().replaceReminders([
      createReminder('past', 0),
      createReminder('future'),
    ]);

    expect(listScheduledNotifications()).toMatchObject([{ id: 'future' }]);
  });
});

describe('subscribeToPress', () => {
  it('reports a background press that precedes the subscription once', async () => {
    const scheduler = new NotifeeReminderScheduler();
    const listener = jest.fn();
    const [handleEvent] = notifeeMock.onBackgroundEvent.mock.calls[0];
    await handleEvent({
      type: EventType.PRESS,
      detail: { notification: NOTIFICATION },
    });

    const unsubscribe = scheduler.subscribeToPress(listener);
    unsubscribe();
    scheduler.subscribeToPress(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the launch press once when it also arrives as an event', async () => {
    notifeeMock.getInitialNotification.mockResolvedValueOnce({
      notification: NOTIFICATION,
      pressAction: { id: 'default' },
    });
    const listener = jest.fn();
    await new Promise(resolve => {
      listener.mockImplementation(resolve);
      new NotifeeReminderScheduler().subscribeToPress(listener);
    });

    emitForegroundEvent(EventType.PRESS, NOTIFICATION);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports both presses when a reminder is rescheduled under the same id', async () => {
    const scheduler = new NotifeeReminderScheduler();
    const listener = jest.fn();
    scheduler.subscribeToPress(listener);
    await scheduler.replaceReminders([createReminder('a')]);
    await scheduler.replaceReminders([createReminder('a', FUTURE_TIME + 1)]);

    for (const notification of listScheduledNotifications()) {
      emitForegroundEvent(EventType.PRESS, notification);
    }

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a delivery', () => {
    const listener = jest.fn();
    new NotifeeReminderScheduler().subscribeToPress(listener);

    emitForegroundEvent(EventType.DELIVERED, NOTIFICATION);

    expect(listener).not.toHaveBeenCalled();
  });
});
