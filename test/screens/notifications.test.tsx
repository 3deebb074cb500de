import { act, screen } from '@testing-library/react-native';

import type { DeviceState } from '@/dev/fakes/deviceState';

import { toInstant, type TestUser } from '../api/testData';
import {
  advanceTime,
  data,
  device,
  findButton,
  getPathname,
  openApp,
  pressButton,
  server,
  setConnected,
} from '../testApp';

const PUSH_TOKEN = 'android:token';
const PERMISSION_REASON = 'Get a reminder, and hear if the time changes.';
const CANCELLATION = { title: 'Jumu’ah is cancelled', body: 'Your spots were released.' };

const openWithPermission = async (user: TestUser, state: Partial<DeviceState> = {}, path = '/') => {
  device.setState({ notificationsPermission: 'granted', ...state });
  await openApp(path, user);
  await advanceTime(2000);
};

const getSentPushTokens = () => server.getRequests('PATCH /me').map(({ body }) => body.pushToken);
const getReminderIds = () => device.records.reminders.map(({ id }) => id);

describe('push registration', () => {
  test('sends the token of the device', async () => {
    await openWithPermission(await data.createUser(), { pushToken: PUSH_TOKEN });

    expect(getSentPushTokens()).toEqual([PUSH_TOKEN]);
  });

  test.each([
    ['sends nothing for an unchanged token', PUSH_TOKEN, []],
    ['sends a changed token', 'android:renewed', ['android:renewed']],
    ['removes a token that the device no longer has', null, [null]],
  ])('the next launch %s', async (_, pushToken, expectedTokens) => {
    const user = await data.createUser();
    await openWithPermission(user, { pushToken: PUSH_TOKEN });

    await openWithPermission(user, { pushToken });

    expect(getSentPushTokens()).toEqual(expectedTokens);
  });
});

describe('a local reminder', () => {
  test('is due an hour before the start when the device has no push token', async () => {
    const { user, reservation } = await data.createReservation({ localTime: '13:30' });

    await openWithPermission(user);

    expect(device.records.reminders).toEqual([
      {
        id: reservation.id,
        title: 'Jumu’ah at 1:30 PM',
        body: '2 spots at Masjid al-Falah. Open Saff to confirm that nothing has changed.',
        triggerAt: Date.parse(toInstant('12:30')),
      },
    ]);
  });

  test('replaces the push when the server has no relay', async () => {
    const { user, reservation } = await data.createReservation();
    server.override('GET /me', (request) => ({ ...request.user, pushEnabled: false }));

    await openWithPermission(user, { pushToken: PUSH_TOKEN });

    expect([getReminderIds(), getSentPushTokens()]).toEqual([[reservation.id], []]);
  });

  test('replaces the push when the server refuses the token', async () => {
    const { user, reservation } = await data.createReservation();
    server.fail('PATCH /me', 'SERVICE_UNAVAILABLE');

    await openWithPermission(user, { pushToken: PUSH_TOKEN });

    expect(getReminderIds()).toEqual([reservation.id]);
  });

  test('is removed once the server holds a push token', async () => {
    const { user } = await data.createReservation();
    await openWithPermission(user);

    await openWithPermission(user, { pushToken: PUSH_TOKEN });

    expect(getReminderIds()).toEqual([]);
  });

  test('is not scheduled while reminders are off', async () => {
    const { user } = await data.createReservation();
    await user.request('PATCH /me', { body: { remindersOn: false } });

    await openWithPermission(user);

    expect(getReminderIds()).toEqual([]);
  });

  test('is not scheduled for a booking made inside the last hour', async () => {
    const { user } = await data.createReservation({ localTime: '12:59' });

    await openWithPermission(user);

    expect(getReminderIds()).toEqual([]);
  });

  test('is not scheduled for a waitlist entry', async () => {
    const { session } = await data.createReservation({ capacity: 2, spots: 2 });
    const user = await data.createUser();
    await data.joinWaitlist(user, session);

    await openWithPermission(user);

    expect(getReminderIds()).toEqual([]);
  });

  test('is removed when the user cancels', async () => {
    const { user, reservation } = await data.createReservation();
    await openWithPermission(user, {}, `/reservation/${reservation.id}`);

    await pressButton('Cancel');
    await pressButton('Cancel reservation');

    expect(getReminderIds()).toEqual([]);
  });

  test('follows a time change at the next sync', async () => {
    const { user, session } = await data.createReservation();
    await openWithPermission(user);
    await session.mosque.admin.request('PATCH /sessions/{sessionId}', {
      path: { sessionId: session.id },
      body: { localTime: '14:00' },
    });
    await advanceTime(15_000);

    await openWithPermission(user);

    expect(device.records.reminders[0]?.triggerAt).toBe(Date.parse(toInstant('13:00')));
  });

  test('compensates for a device clock that is 10 minutes fast', async () => {
    const { user } = await data.createReservation({ localTime: '13:30' });
    await server.setTime(toInstant('12:00'));

    await openWithPermission(user, { frozenTime: Date.parse(toInstant('12:10')) });

    expect(device.records.reminders[0]?.triggerAt).toBe(Date.parse(toInstant('12:40')));
  });

  test('stays scheduled through a launch without a network', async () => {
    const { user, reservation } = await data.createReservation();
    await openWithPermission(user);
    await setConnected(false);

    await openWithPermission(user);

    expect(getReminderIds()).toEqual([reservation.id]);
  });
});

describe('an incoming message', () => {
  test('shows a toast and refreshes the screen', async () => {
    const { user, session } = await data.createReservation();
    await openWithPermission(user, {}, '/reservations');
    await data.cancelSession(session);

    act(() => device.receivePush(CANCELLATION));

    expect(await screen.findByText(CANCELLATION.title)).toBeVisible();
    expect(await screen.findByText('Cancelled by mosque')).toBeVisible();
  });

  test('opens My Reservations from its toast', async () => {
    await openWithPermission(await data.createUser());
    act(() => device.receivePush(CANCELLATION));

    await pressButton(/Jumu’ah is cancelled/);

    expect(getPathname()).toBe('/reservations');
  });

  test('opens My Reservations when tapped above another screen', async () => {
    const { user, session } = await data.createReservation();
    await openWithPermission(user, {}, `/mosque/${session.mosque.id}`);

    await act(async () => device.tapNotification());

    expect(getPathname()).toBe('/reservations');
    expect(screen.queryByLabelText('Back', { includeHiddenElements: true })).toBeNull();
  });

  test('opens My Reservations when its tap launches the app', async () => {
    await openWithPermission(await data.createUser(), { hasPendingNotificationTap: true });

    expect(getPathname()).toBe('/reservations');
  });
});

describe('the permission', () => {
  const openReservation = async () => {
    const { user, reservation } = await data.createReservation();
    await openApp(`/reservation/${reservation.id}`, user);
    await screen.findByText(PERMISSION_REASON);
    return reservation;
  };

  test.each(['undetermined', 'denied'] as const)(
    'in the state %s is explained after the first reservation, before any system prompt',
    async (notificationsPermission) => {
      device.setState({ notificationsPermission });
      const { id, mosque } = await data.createSession();
      await openApp(`/reserve?mosqueId=${mosque.id}&sessionId=${id}`, await data.createUser());

      await pressButton('Reserve 1 spot');

      expect(await screen.findByText(PERMISSION_REASON)).toBeVisible();
      expect(device.records.permissionRequests).not.toContain('notifications');
    },
  );

  test('once granted, schedules the reminder of that reservation', async () => {
    const reservation = await openReservation();

    await pressButton('Allow');
    await advanceTime(100);

    expect(getReminderIds()).toEqual([reservation.id]);
  });

  test.each(['Allow', 'Not now'])('is not offered again after "%s" and no grant', async (label) => {
    device.setState({ permissionResponse: 'denied' });
    const reservation = await openReservation();
    await pressButton(label);

    await openApp(`/reservation/${reservation.id}`);
    await findButton('Cancel');
    await advanceTime(100);

    expect(screen.queryByText(PERMISSION_REASON)).toBeNull();
  });
});
