import { fireEvent, screen } from '@testing-library/react-native';

import { toInstant, type TestSession } from '../api/testData';
import { getMosquePath, getReservePath } from '../screenPaths';
import {
  advanceTime,
  data,
  expireRequestTimeout,
  fillField,
  findButton,
  getPathname,
  openApp,
  pressButton,
  server,
  setConnected,
  setTime,
} from '../testApp';

const NOTE_LABEL = 'Who is coming? (optional)';

const openReserveSpot = async (session: TestSession) => {
  const user = await data.createUser();
  await openApp(getReservePath(session), user);
  await findButton(/^Reserve 1 spot/);
  return user;
};

const getStepper = () => screen.getByRole('adjustable', { name: 'Number of spots' });

describe('form', () => {
  test('shows the mosque, prayer, date and time', async () => {
    await openReserveSpot(await data.createSession());

    for (const text of ['Masjid al-Falah', 'Jumu’ah', 'Fri 15 January', '1:30 PM']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows the zone label when the zone differs from the phone', async () => {
    const mosque = await data.createMosque({ timezone: 'Europe/Berlin' });

    await openReserveSpot(await data.createSession({ mosque, localTime: '18:00' }));

    expect(screen.getByText('6:00 PM CET')).toBeOnTheScreen();
  });

  test('a limit that was lowered meanwhile lowers the stepper after the refusal', async () => {
    const session = await data.createSession();
    await openReserveSpot(session);
    await pressButton('Increase');
    await session.mosque.admin.request('PATCH /mosques/{mosqueId}', {
      path: { mosqueId: session.mosque.id },
      body: { maxSpotsPerBooking: 1 },
    });

    await pressButton('Reserve 2 spots');

    expect(await findButton('Reserve 1 spot')).toBeOnTheScreen();
  });

  test('the stepper cannot go below 1', async () => {
    await openReserveSpot(await data.createSession());

    expect(await findButton('Decrease')).toBeDisabled();
  });

  test.each([
    ['the per-booking limit', { maxSpotsPerBooking: 2, capacity: 50 }],
    ['the spots left', { maxSpotsPerBooking: 5, capacity: 2 }],
  ])('the stepper stops at %s', async (_bound, { maxSpotsPerBooking, capacity }) => {
    const mosque = await data.createMosque({ maxSpotsPerBooking });
    await openReserveSpot(await data.createSession({ mosque, capacity }));

    await pressButton('Increase');

    expect(getStepper()).toHaveAccessibilityValue({ now: 2, max: 2 });
    expect(await findButton('Increase')).toBeDisabled();
  });

  test('a screen reader can adjust the stepper', async () => {
    await openReserveSpot(await data.createSession());

    fireEvent(getStepper(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await findButton('Reserve 2 spots')).toBeOnTheScreen();
  });

  test('the help sheet explains each field', async () => {
    await openReserveSpot(await data.createSession());

    await pressButton('Help');

    for (const text of [/One spot is for one person/, 'Attendee note', 'Prayer, date and time']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('going back with a typed note asks first', async () => {
    const { mosque } = await data.createSession();
    await openApp(getMosquePath(mosque), await data.createUser());
    await pressButton(/1:30 PM/);
    await fillField(NOTE_LABEL, 'Yusuf');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
    expect(getPathname()).toBe('/reserve');
  });

  test('is replaced unprompted when the prayer starts', async () => {
    await openReserveSpot(await data.createSession());

    setTime(toInstant('13:30'));
    await advanceTime(1000);

    expect(screen.getByText('This prayer has started')).toBeOnTheScreen();
  });

  test('a link to a removed session says so', async () => {
    const session = await data.createSession();

    await openApp(getReservePath({ ...session, id: 'removed' }), await data.createUser());

    expect(await screen.findByText('This prayer time is no longer listed')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('saves the spots and the note, and opens Reservation Detail', async () => {
    const user = await openReserveSpot(await data.createSession());
    await pressButton('Increase');
    await fillField(NOTE_LABEL, 'Maryam and Yusuf');

    await pressButton('Reserve 2 spots');

    expect(await screen.findByLabelText('QR code for check-in')).toBeOnTheScreen();
    expect(await data.listReservations(user)).toMatchObject([
      { status: 'reserved', spots: 2, attendeeNote: 'Maryam and Yusuf' },
    ]);
  });

  test('a second press during the request sends nothing', async () => {
    await openReserveSpot(await data.createSession());
    server.stall('POST /reservations');
    await pressButton('Reserve 1 spot');

    await pressButton('Reserve 1 spot');

    expect(await findButton('Reserve 1 spot')).toBeBusy();
    expect(server.getRequests('POST /reservations')).toHaveLength(1);
  });

  test('FULL shows the live count and lowers the stepper to it', async () => {
    const session = await data.createSession({ capacity: 5 });
    await openReserveSpot(session);
    await pressButton('Increase');
    await data.bookSpots(session, 4);

    await pressButton('Reserve 2 spots');

    expect(await screen.findByText(/only 1 is left now/)).toBeOnTheScreen();
    expect(await findButton('Reserve 1 spot')).toBeEnabled();
  });

  test('a refusal keeps the typed note', async () => {
    await openReserveSpot(await data.createSession());
    await fillField(NOTE_LABEL, 'Yusuf');
    server.fail('POST /reservations', 'SERVICE_UNAVAILABLE');

    await pressButton('Reserve 1 spot');

    expect(await screen.findByText(/Saff is busy/)).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Yusuf');
  });

  test('a time reserved on another phone leads to that reservation', async () => {
    const session = await data.createSession();
    const second = await data.createSession({ mosque: session.mosque, localTime: '14:30' });
    const user = await openReserveSpot(session);
    await data.reserve(user, second);

    await pressButton('Reserve 1 spot');

    expect(await findButton('View my reservation')).toBeOnTheScreen();
  });

  test('offline the button is disabled with "Needs a connection"', async () => {
    await openReserveSpot(await data.createSession());

    await setConnected(false);

    expect(await findButton('Reserve 1 spot, Needs a connection')).toBeDisabled();
  });
});

describe('after a timeout', () => {
  const submitUnansweredRequest = async () => {
    await openReserveSpot(await data.createSession());
    const restoreRoute = server.override('POST /reservations', () => new Promise(() => {}));
    await pressButton('Reserve 1 spot');
    await expireRequestTimeout();
    restoreRoute();
  };

  test('the outcome is reported as unknown and nothing is resent', async () => {
    await submitUnansweredRequest();

    expect(await screen.findByText('We could not confirm your reservation')).toBeOnTheScreen();
    expect(server.getRequests('POST /reservations')).toHaveLength(1);
  });

  test('a manual retry repeats the request with its idempotency key', async () => {
    await submitUnansweredRequest();

    await pressButton('Try again');

    const [first, second] = server.getRequests('POST /reservations');
    expect(first?.idempotencyKey).toEqual(expect.any(String));
    expect(second).toEqual(first);
  });

  test('a request that was saved leads to its reservation', async () => {
    await openReserveSpot(await data.createSession());
    server.stall('POST /reservations');
    await pressButton('Reserve 1 spot');

    await expireRequestTimeout();

    expect(await findButton('View my reservation')).toBeOnTheScreen();
  });
});
