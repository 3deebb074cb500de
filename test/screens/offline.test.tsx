import { screen } from '@testing-library/react-native';

import { formatCheckInCode } from '@/lib/format';

import { toInstant, TOMORROW } from '../api/testData';
import {
  advanceTime,
  data,
  device,
  findButton,
  findRow,
  openApp,
  pressButton,
  server,
  services,
  setConnected,
  setTime,
} from '../testApp';

const OFFLINE_BANNER = /^Offline – last updated/;
const CACHE_WRITE_DELAY_MS = 2000;

/** Opens the app online with one reservation, until the cache is stored. */
const syncReservation = async (path = '/') => {
  const booking = await data.createReservation();
  await openApp(path.replace(':mosqueId', booking.session.mosque.id), booking.user);
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return booking;
};

const restartOffline = async (path: string) => {
  await setConnected(false);
  await openApp(path);
};

describe('a cold start without a network', () => {
  test('opens signed in and lists the stored mosques', async () => {
    await syncReservation();

    await restartOffline('/');

    expect(await screen.findByText('Masjid al-Falah')).toBeVisible();
  });

  test('does not claim that a day it never loaded has no times', async () => {
    const { session } = await syncReservation('/mosque/:mosqueId');
    setTime(toInstant('09:00', TOMORROW));

    await restartOffline(`/mosque/${session.mosque.id}`);

    expect(await screen.findByText('Needs a connection')).toBeVisible();
    expect(screen.queryByText('No times for this day')).toBeNull();
  });

  test('states the time of the last update, not the time of the launch', async () => {
    await syncReservation();
    setTime(toInstant('13:07'));

    await restartOffline('/reservations');

    expect(await screen.findByText('Offline – last updated 12:00 PM')).toBeVisible();
  });

  test('shows the QR code of a reservation that was never opened', async () => {
    const { reservation } = await syncReservation();
    await restartOffline('/');

    await pressButton(/Your next prayer/);

    expect(await screen.findByLabelText('QR code for check-in')).toBeVisible();
    expect(screen.getByText(formatCheckInCode(reservation.checkInCode!))).toBeVisible();
  });

  test('shows the prayer times of a mosque that was opened before', async () => {
    const { session } = await syncReservation('/mosque/:mosqueId');

    await restartOffline(`/mosque/${session.mosque.id}`);

    expect(await findRow(/Jumu’ah.*1:30 PM/)).toBeVisible();
  });

  test('says that times that were never loaded need a connection', async () => {
    const { session } = await syncReservation();

    await restartOffline(`/mosque/${session.mosque.id}`);

    expect(await screen.findByText('Needs a connection')).toBeVisible();
  });

  test("shows none of the previous user's reservations", async () => {
    await syncReservation();
    const nextUser = await data.createUser();
    await setConnected(false);

    await openApp('/reservations', nextUser);

    expect(await screen.findByText('Needs a connection')).toBeVisible();
    expect(screen.queryByText(/Masjid al-Falah/)).toBeNull();
  });
});

test.each(['Check in', 'Change spots', 'Cancel'])('%s needs a connection', async (label) => {
  const { user, reservation } = await data.createReservation({ localTime: '12:30' });
  await openApp(`/reservation/${reservation.id}`, user);
  await findButton(label);

  await setConnected(false);

  expect(await findButton(`${label}, Needs a connection`)).toBeDisabled();
});

test('reconnecting refreshes the reservations', async () => {
  const { session } = await syncReservation();
  setTime(toInstant('12:05'));
  await restartOffline('/reservations');
  await data.cancelSession(session);

  await setConnected(true);

  expect(await screen.findByText('Cancelled by mosque')).toBeVisible();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('a write that failed is not sent again on reconnecting', async () => {
  const { user, reservation } = await data.createReservation();
  await openApp(`/reservation/${reservation.id}`, user);
  await pressButton('Cancel');
  server.isReachable = false;
  await pressButton('Cancel reservation');

  server.isReachable = true;
  await advanceTime(60_000);

  expect((await data.getReservation(user, reservation)).status).toBe('reserved');
});

describe('an unreachable server', () => {
  const restartWithoutServer = async () => {
    await syncReservation();
    setTime(toInstant('12:05'));
    server.isReachable = false;
    await openApp('/reservations');
  };

  test('counts as offline although the device has a network', async () => {
    await restartWithoutServer();

    expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
    expect(device.state.isConnected).toBe(true);
  });

  test('is used again without any action when it returns', async () => {
    await restartWithoutServer();
    await screen.findByText(OFFLINE_BANNER);

    server.isReachable = true;
    await advanceTime(15_000);

    expect(screen.queryByText(/last updated/)).toBeNull();
    expect(server.getRequestedRoutes()).toContain('GET /reservations');
  });
});

test('one slow route does not count as offline', async () => {
  await syncReservation();
  setTime(toInstant('12:05'));
  server.stall('GET /reservations');
  await openApp('/reservations');

  await advanceTime(10_000);

  expect(await screen.findByText(/^Could not refresh/)).toBeVisible();
});

describe('the error boundary', () => {
  /** Stores reservations without a mosque, which My Reservations cannot render. */
  const openCrashingScreen = async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await syncReservation();
    const cache = JSON.parse((await services.localStore.getItem('cache'))!, (key, value) =>
      key === 'mosque' ? null : value,
    );
    await setConnected(false);
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await services.localStore.setItem('cache', JSON.stringify(cache));
    await openApp('/reservations');
    await screen.findByText('Saff ran into a problem');
  };

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('reports the error once', async () => {
    await openCrashingScreen();

    expect(device.records.crashReports).toEqual([expect.objectContaining({ name: 'TypeError' })]);
  });

  test('recovers from unusable stored data by clearing it', async () => {
    await openCrashingScreen();
    await setConnected(true);

    await pressButton(/^Clear saved data/);

    expect(await findButton(/Masjid al-Falah · 2 spots/)).toBeVisible();
  });

  test('leaves a screen that keeps failing for Mosques', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { user, session } = await data.createReservation();
    server.override('GET /mosques/{mosqueId}/sessions', () => ({ items: [null] }) as never);
    await openApp(`/mosque/${session.mosque.id}`, user);

    await pressButton('Restart Saff');

    expect(await screen.findByRole('heading', { name: 'Mosques' })).toBeVisible();
  });
});
