import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getPositionAtDistance, toInstant, TOMORROW } from '../api/testData';
import { buildPage } from '../factories';
import { getMosquePath, getReservationPath } from '../screenPaths';
import {
  advanceTime,
  data,
  device,
  fillField,
  getPathname,
  openApp,
  pressButton,
  pullToRefresh,
  server,
  setTime,
} from '../testApp';

const openMosques = async () => openApp('/', await data.createUser());

const findMosqueNames = async () =>
  (await screen.findAllByText(/^Masjid \w+$/)).map((text) => text.props.children);

const search = async (text: string) => {
  await fillField('Search by name or area', text);
  await advanceTime(500);
};

test('a skeleton shows while the list loads', async () => {
  server.stall('GET /mosques');

  await openMosques();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('a new installation shows "No mosques found"', async () => {
  await openMosques();

  expect(await screen.findByText('No mosques found')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  await data.createMosque({ name: 'Masjid Bilal' });
  const restoreRoute = server.fail('GET /mosques', 'INTERNAL_ERROR');
  await openMosques();
  await screen.findByText('This did not load');
  restoreRoute();

  await pressButton('Try again');

  expect(await findMosqueNames()).toEqual(['Masjid Bilal']);
});

test('pulling to refresh shows a newly approved mosque', async () => {
  await openMosques();
  await screen.findByText('No mosques found');
  await data.createMosque({ name: 'Masjid Bilal' });

  await pullToRefresh();

  expect(await findMosqueNames()).toEqual(['Masjid Bilal']);
});

test('reaching the end of the list loads the next page', async () => {
  await data.createMosque({ name: 'Masjid Bilal' });
  const { admin } = await data.createMosque({ name: 'Masjid Umar' });
  const { items } = await admin.request('GET /mosques');
  server.override('GET /mosques', ({ query }) =>
    query.cursor === 'second' ? buildPage(items.slice(1)) : buildPage(items.slice(0, 1), 'second'),
  );
  await openMosques();

  fireEvent(await screen.findByText('Masjid Bilal'), 'endReached');

  expect(await screen.findByText('Masjid Umar')).toBeOnTheScreen();
});

test('a mosque opens Mosque Detail', async () => {
  const mosque = await data.createMosque({ name: 'Masjid Bilal' });
  await openMosques();

  await pressButton(/Masjid Bilal/);

  expect(getPathname()).toBe(getMosquePath(mosque));
});

describe('order', () => {
  beforeEach(async () => {
    await data.createMosque({
      name: 'Masjid Bilal',
      area: 'Aston',
      ...getPositionAtDistance(2600),
    });
    await data.createMosque({ name: 'Masjid Umar' });
  });

  test('with location the nearest mosque is first, with its distance', async () => {
    device.setState({ locationPermission: 'granted' });

    await openMosques();

    expect(await findMosqueNames()).toEqual(['Masjid Umar', 'Masjid Bilal']);
    expect(screen.getByText('Aston · 2.5 km')).toBeOnTheScreen();
  });

  test.each([
    ['is denied', { locationPermission: 'denied' }, /Location is off/],
    ['finds no position', { locationPermission: 'granted', position: null }, /No location was/],
  ] as const)('when location %s the list is alphabetical and says so', async (_, state, note) => {
    device.setState(state);

    await openMosques();

    expect(await findMosqueNames()).toEqual(['Masjid Bilal', 'Masjid Umar']);
    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('location is not requested before the explanation is accepted', async () => {
    await openMosques();

    expect(await screen.findByText(/Allow location to see the nearest/)).toBeOnTheScreen();
    expect(device.records.permissionRequests).toEqual([]);
  });

  test('allowing location sorts the list by distance', async () => {
    await openMosques();

    await pressButton('Allow');

    expect(await screen.findByText('Nearest to you')).toBeOnTheScreen();
    expect(screen.getByText('Aston · 2.5 km')).toBeOnTheScreen();
  });

  test('a blocked permission links to the system settings', async () => {
    device.setState({ locationPermission: 'blocked' });
    await openMosques();

    await pressButton('Open settings');

    expect(device.records.systemSettingsOpenCount).toBe(1);
  });

  test('the request carries coordinates rounded to 3 decimals', async () => {
    const position = { lat: 52.471234, lng: -1.855678, accuracyM: 10 };
    device.setState({ locationPermission: 'granted', position });

    await openMosques();

    await findMosqueNames();
    expect(server.getRequests('GET /mosques')).toMatchObject([
      { query: { lat: 52.471, lng: -1.856 } },
    ]);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await data.createMosque({ name: 'Masjid Bilal' });
    await data.createMosque({ name: 'Mosquée Omar' });
    await openMosques();
  });

  test('"mosquee" finds only "Mosquée"', async () => {
    await search('mosquee');

    await waitFor(() => expect(screen.queryByText('Masjid Bilal')).not.toBeOnTheScreen());
    expect(screen.getByText('Mosquée Omar')).toBeOnTheScreen();
  });

  test('no match shows "No mosques found"', async () => {
    await search('%');

    expect(await screen.findByText('No mosques found')).toBeOnTheScreen();
  });

  test('"Show all mosques" clears a search with no match', async () => {
    await search('zzz');

    await pressButton('Show all mosques');

    expect(await findMosqueNames()).toEqual(['Masjid Bilal']);
  });
});

describe("a mosque's next prayer", () => {
  test('shows its time and spots left', async () => {
    await data.createSession({ capacity: 42 });

    await openMosques();

    expect(await screen.findByText('Jumu’ah 1:30 PM · 42 left')).toBeOnTheScreen();
  });

  test('has the zone label when the zone differs from the phone', async () => {
    const mosque = await data.createMosque({ timezone: 'Europe/Berlin' });
    await data.createSession({ mosque, prayer: 'isha', localTime: '18:00' });

    await openMosques();

    expect(await screen.findByText(/Isha 6:00 PM CET/)).toBeOnTheScreen();
  });

  test('advances unprompted when the prayer starts', async () => {
    const { mosque } = await data.createSession();
    await data.createSession({ mosque, prayer: 'fajr', date: TOMORROW, localTime: '07:00' });
    await openMosques();
    await screen.findByText(/Jumu’ah 1:30 PM/);

    setTime(toInstant('13:30'));
    await advanceTime(1000);

    expect(await screen.findByText('Tomorrow · Fajr 7:00 AM · 50 left')).toBeOnTheScreen();
  });
});

describe('next reservation card', () => {
  test('opens the QR code in one tap', async () => {
    const { user, reservation } = await data.createReservation();
    await openApp('/', user);

    await pressButton(/Jumu’ah in 1 h 30 min/);

    expect(getPathname()).toBe(getReservationPath(reservation));
    expect(await screen.findByLabelText('QR code for check-in')).toBeOnTheScreen();
  });

  test('is absent for a cancelled reservation', async () => {
    const { user, reservation } = await data.createReservation();
    await data.cancel(user, reservation);

    await openApp('/', user);

    await screen.findByText('Masjid al-Falah');
    expect(screen.queryByText('Your next prayer')).not.toBeOnTheScreen();
  });
});
