import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from '../notifications';
import { createPushGateway } from '../pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const NOW = Date.parse('2027-01-15T10:00:00Z');

const setPermissionStatus = (status: string) =>
  library.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true } as never);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  setPermissionStatus('granted');
});

test('unregistering the push token tolerates a device without a connection', async () => {
  library.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await expect(notifications.unregisterPushToken()).resolves.toBeUndefined();
});

test('creates the channel before the permission prompt, on Android only', async () => {
  let channelCountAtPrompt;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCountAtPrompt = library.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' } as never;
  });

  await notifications.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
});

describe('replaceReminders', () => {
  let scheduledIds: string[];

  const createReminder = (id: string, minutesFromNow = 60) => ({
    id,
    title: 'Asr',
    body: 'Open Saff to confirm.',
    triggerAt: NOW + minutesFromNow * 60_000,
  });

  beforeEach(() => {
    scheduledIds = ['previous'];
    library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
      scheduledIds = [];
    });
    library.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => {
      scheduledIds.push(identifier!);
      return identifier!;
    });
  });

  test('schedules a reminder at its trigger time, on the Android channel', async () => {
    await notifications.replaceReminders([createReminder('asr')]);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'asr',
      content: { title: 'Asr', body: 'Open Saff to confirm.', sound: true },
      trigger: { type: 'date', date: NOW + 3_600_000, channelId: 'reservations' },
    });
  });

  test('keeps only the reminders of the last of two overlapping calls', async () => {
    await Promise.all([
      notifications.replaceReminders([createReminder('first')]),
      notifications.replaceReminders([createReminder('second')]),
    ]);

    expect(scheduledIds).toEqual(['second']);
  });

  test('skips a reminder whose trigger time has passed', async () => {
    await notifications.replaceReminders([createReminder('past', -1), createReminder('future')]);

    expect(scheduledIds).toEqual(['future']);
  });

  test('keeps the 64 earliest reminders', async () => {
    const reminders = Array.from({ length: 64 }, (_, index) => createReminder(`early-${index}`));

    await notifications.replaceReminders([createReminder('latest', 120), ...reminders]);

    expect(scheduledIds).toEqual(reminders.map(({ id }) => id));
  });

  test('only cancels without the permission', async () => {
    setPermissionStatus('denied');

    await notifications.replaceReminders([createReminder('asr')]);

    expect(scheduledIds).toEqual([]);
  });
});

describe('onOpen', () => {
  test('reports a tap while the app runs', () => {
    const listener = jest.fn();
    notifications.onOpen(listener);

    library.addNotificationResponseReceivedListener.mock.lastCall![0]({} as never);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the tap that launched the app to the first subscriber only', () => {
    library.getLastNotificationResponse.mockReturnValue({} as never);
    library.clearLastNotificationResponse.mockImplementation(() => {
      library.getLastNotificationResponse.mockReturnValue(null);
    });
    const subscriberNames: string[] = [];

    notifications.onOpen(() => subscriberNames.push('first'));
    notifications.onOpen(() => subscriberNames.push('second'));

    expect(subscriberNames).toEqual(['first']);
  });
});

describe('PushGateway', () => {
  const receiveMessage = (content) => {
    const listener = jest.fn();
    createPushGateway().onReceive(listener);
    library.addNotificationReceivedListener.mock.lastCall![0]({ request: { content } } as never);
    return listener;
  };

  test('prefixes the native token with the platform', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' } as never);

    expect(await createPushGateway().register()).toBe(`${Platform.OS}:abc`);
  });

  test('requests neither a token nor the permission while it is undetermined', async () => {
    setPermissionStatus('undetermined');

    expect(await createPushGateway().register()).toBeNull();
    expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled();
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('returns no token when the push service refuses', async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('MISSING_INSTANCEID_SERVICE'));

    expect(await createPushGateway().register()).toBeNull();
  });

  test('returns no token when none arrives in 10 seconds', async () => {
    library.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = createPushGateway().register();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await token).toBeNull();
  });

  test('shows no system banner for a foreground message', async () => {
    createPushGateway();
    const handler = library.setNotificationHandler.mock.lastCall![0]!;

    expect(await handler.handleNotification({} as never)).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  test('reports the text of a foreground message', () => {
    expect(receiveMessage({ title: 'Asr is cancelled', body: null })).toHaveBeenCalledWith({
      title: 'Asr is cancelled',
      body: '',
    });
  });

  test('ignores a message without text', () => {
    expect(receiveMessage({ title: null, body: null })).not.toHaveBeenCalled();
  });
});
