import { screen } from '@testing-library/react-native';

import { toInstant, TOMORROW } from '../api/testData';
import { getReservationPath } from '../screenPaths';
import {
  advanceTime,
  data,
  findButton,
  getPathname,
  openApp,
  pressButton,
  server,
  setTime,
} from '../testApp';

const PATH = '/reservations';

test('a skeleton shows while the list loads', async () => {
  server.stall('GET /reservations');

  await openApp(PATH, await data.createUser());

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('an empty list says so and leads to Mosques', async () => {
  await openApp(PATH, await data.createUser());
  await screen.findByText('No reservations yet');

  await pressButton('Find a mosque');

  expect(getPathname()).toBe('/');
});

test('a failed load can be retried', async () => {
  const { user } = await data.createReservation();
  const restoreRoute = server.fail('GET /reservations', 'INTERNAL_ERROR');
  await openApp(PATH, user);
  await screen.findByText('This did not load');
  restoreRoute();

  await pressButton('Try again');

  expect(await findButton(/Jumu’ah · 1:30 PM/)).toBeOnTheScreen();
});

test('upcoming reservations come before past ones, each with its status', async () => {
  const { user, session } = await data.createReservation();
  const { mosque } = session;
  const fajr = await data.createSession({
    mosque,
    prayer: 'fajr',
    date: TOMORROW,
    localTime: '07:00',
  });
  await data.reserve(user, fajr);
  setTime(toInstant('14:01'));
  await server.runJobs();

  await openApp(PATH, user);

  const [upcomingRow, pastRow] = await screen.findAllByRole('button', { name: /Masjid al-Falah/ });
  expect(upcomingRow).toHaveTextContent(/Fajr.*Reserved/);
  expect(pastRow).toHaveTextContent(/Jumu’ah.*No-show/);
});

test('a reservation moves to Past unprompted when check-in closes', async () => {
  const { user } = await data.createReservation();
  await openApp(PATH, user);
  await screen.findByText('Upcoming');

  setTime(toInstant('14:00'));
  await advanceTime(1000);

  expect(screen.getByText('Past')).toBeOnTheScreen();
  expect(screen.queryByText('Upcoming')).not.toBeOnTheScreen();
});

test('a row has the zone label when the zone differs from the phone', async () => {
  const mosque = await data.createMosque({ timezone: 'Europe/Berlin' });
  const { user } = await data.createReservation({ mosque, localTime: '18:00' });

  await openApp(PATH, user);

  expect(await screen.findByText('Jumu’ah · 6:00 PM CET')).toBeOnTheScreen();
});

test('a row opens Reservation Detail', async () => {
  const { user, reservation } = await data.createReservation();
  await openApp(PATH, user);

  await pressButton(/Jumu’ah · 1:30 PM/);

  expect(getPathname()).toBe(getReservationPath(reservation));
});

test('the list shows a cancellation after going back to it', async () => {
  const { user } = await data.createReservation();
  await openApp(PATH, user);
  await pressButton(/Jumu’ah · 1:30 PM/);
  await pressButton('Cancel');
  await pressButton('Cancel reservation');

  await pressButton('Back');

  expect(await findButton(/Jumu’ah · 1:30 PM/)).toHaveTextContent(/Cancelled/);
});
