import { fireEvent, screen } from '@testing-library/react-native';

import * as mosqueTileModule from '@/components/mosques/MosqueTile';
import * as availabilityModule from '@/components/mosques/SessionAvailability';
import { MINUTE_MS } from '@/lib/clock';

import { buildPage } from '../factories';
import { advanceTime, data, openApp, pressButton, server } from '../testApp';

const QR_CODE_LABEL = 'QR code for check-in';
const MAX_REQUEST_COUNT = 2;

const openTab = async (title: string) => {
  fireEvent.press(await screen.findByText(title));
  await advanceTime(0);
};

const SCREENS = [
  { name: 'Mosque Detail', text: 'Asr', open: () => pressButton(/Small Heath/) },
  { name: 'Reservation Detail', text: 'Change spots', open: () => pressButton(/Your next prayer/) },
  { name: 'My Reservations', text: 'Upcoming', open: () => openTab('My Reservations') },
  { name: 'Settings', text: 'Maryam', open: () => openTab('Settings') },
];

/** Launches the app for a user who has a reservation and has opened its mosque before. */
const launchAsReturningUser = async () => {
  server.override('GET /me/mosque-requests', () => buildPage([]));
  const { user, session } = await data.createReservation();
  await data.createSession({ mosque: session.mosque, prayer: 'asr', localTime: '15:00' });
  await openApp('/', user);
  await pressButton(/Small Heath/);
  await advanceTime(MINUTE_MS);
  await openApp();
  await advanceTime(MINUTE_MS);
};

beforeEach(launchAsReturningUser);
afterEach(() => jest.restoreAllMocks());

test('the QR code is one tap from launch', async () => {
  await pressButton(/Your next prayer/);

  expect(screen.getByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
});

test('a reservation is three taps from launch', async () => {
  await pressButton(/Small Heath/);
  await pressButton(/^Asr/);
  await pressButton('Reserve 1 spot');

  expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
});

test.each(SCREENS)('$name opens from the cache while the server stalls', async ({ open, text }) => {
  server.stall('GET /me');
  server.stall('GET /reservations');
  server.stall('GET /mosques/{mosqueId}');
  server.stall('GET /mosques/{mosqueId}/sessions');

  await open();

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test.each(SCREENS)('$name opens with at most two requests', async ({ open }) => {
  server.clearRequestLog();

  await open();
  await advanceTime(1000);

  expect(server.getRequestCount()).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
});

test('Reserve Spot opens from the cache with at most two requests', async () => {
  await pressButton(/Small Heath/);
  await advanceTime(MINUTE_MS);
  server.stall('GET /mosques/{mosqueId}/sessions');
  server.clearRequestLog();

  await pressButton(/^Asr/);

  expect(screen.getByText('Reserve 1 spot')).toBeOnTheScreen();
  expect(server.getRequestCount()).toBeLessThanOrEqual(MAX_REQUEST_COUNT);
});

test("the next prayer's countdown does not re-render the mosque rows", async () => {
  const renderTile = jest.spyOn(mosqueTileModule, 'MosqueTile');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/in 1 h 27 min/)).toBeOnTheScreen();
  expect(renderTile).not.toHaveBeenCalled();
});

test("the timetable's countdown does not re-render its rows", async () => {
  const renderAvailability = jest.spyOn(availabilityModule, 'SessionAvailability');
  await pressButton(/Small Heath/);
  await advanceTime(1000);
  const renderCount = renderAvailability.mock.calls.length;

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('1 h 27 min')).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(renderAvailability).toHaveBeenCalledTimes(renderCount);
});
