import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import { toInstant, TOMORROW, type TestUser } from '../api/testData';
import { getMosquePath, getReservationPath } from '../screenPaths';
import {
  advanceTime,
  data,
  device,
  findButton,
  findRow,
  getPathname,
  openApp,
  pressButton,
  pressRow,
  server,
  setTime,
} from '../testApp';

const openMosque = async (mosque: { id: string }, user?: TestUser) =>
  openApp(getMosquePath(mosque), user ?? (await data.createUser()));

const findDateTabs = () => screen.findAllByRole(TAB_ROLE, { name: /January/ });

describe('header', () => {
  test('shows the name, address, countdown and both dates', async () => {
    const { mosque } = await data.createSession({ localTime: '12:42' });

    await openMosque(mosque);

    expect(await screen.findByRole('timer', { name: 'Jumu’ah in 42 min' })).toBeOnTheScreen();
    expect(screen.getByText('Masjid al-Falah')).toBeOnTheScreen();
    expect(screen.getByText('12 Orchard Road')).toBeOnTheScreen();
    expect(screen.getByText('Friday 15 January · 7 Sha‘ban 1448')).toBeOnTheScreen();
  });

  test("the countdown follows the server's clock when the phone's is wrong", async () => {
    const { mosque } = await data.createSession({ localTime: '12:42' });
    device.setState({ frozenTime: Date.parse(toInstant('15:00')) });

    await openMosque(mosque);

    expect(await screen.findByRole('timer', { name: 'Jumu’ah in 42 min' })).toBeOnTheScreen();
  });

  test("sharing sends the day's times as text", async () => {
    const { mosque } = await data.createSession({ note: 'English khutbah' });
    await openMosque(mosque);

    await pressButton('Share these times');

    expect(device.records.sharedTexts).toEqual([
      expect.stringMatching(
        /^Masjid al-Falah\nFriday 15 January.*Jumu’ah 1:30 PM · English khutbah/s,
      ),
    ]);
  });
});

describe('rows', () => {
  test('an active row shows the spots left and opens Reserve Spot', async () => {
    const { mosque } = await data.createSession({ prayer: 'dhuhr', capacity: 42 });
    await openMosque(mosque);

    await pressRow(/Dhuhr.*1:30 PM.*42 left/);

    expect(getPathname()).toBe('/reserve');
  });

  test('a row is disabled unprompted when its time passes', async () => {
    const { mosque } = await data.createSession();
    await openMosque(mosque);
    await findRow(/1:30 PM.*50 left/);

    setTime(toInstant('13:30'));
    await advanceTime(1000);

    expect(await findRow(/1:30 PM.*Passed/)).toBeDisabled();
  });

  test('a full row is disabled once its waitlist has closed', async () => {
    const { session } = await data.createReservation({ localTime: '12:20', capacity: 2, spots: 2 });

    await openMosque(session.mosque);

    expect(await findRow(/12:20 PM.*Full/)).toBeDisabled();
  });

  test('a cancelled row is disabled', async () => {
    const session = await data.createSession();
    await data.cancelSession(session);

    await openMosque(session.mosque);

    expect(await findRow(/1:30 PM.*Cancelled/)).toBeDisabled();
  });

  test('another time of a reserved prayer is disabled and names the reserved time', async () => {
    const { user, session } = await data.createReservation();
    await data.createSession({ mosque: session.mosque, localTime: '14:30' });

    await openMosque(session.mosque, user);

    expect(await findRow(/Booked for 1:30 PM.*2:30 PM/)).toBeDisabled();
  });

  test("the user's own row opens the reservation", async () => {
    const { user, session, reservation } = await data.createReservation();
    await openMosque(session.mosque, user);

    await pressRow(/1:30 PM.*2 spots/);

    expect(getPathname()).toBe(getReservationPath(reservation));
  });

  test("times are the mosque's, with its zone label", async () => {
    const mosque = await data.createMosque({ timezone: 'Europe/Berlin' });
    await data.createSession({ mosque, prayer: 'isha', localTime: '18:00' });

    await openMosque(mosque);

    expect(await findRow(/Isha.*6:00 PM.*CET/)).toBeEnabled();
  });

  test("there is no zone label in the phone's own zone", async () => {
    const { mosque } = await data.createSession();

    await openMosque(mosque);

    expect(await findButton(/1:30 PM/)).not.toHaveTextContent(/GMT/);
  });
});

describe('date picker', () => {
  test('covers today and the next 7 days', async () => {
    await openMosque(await data.createMosque());

    const tabs = await findDateTabs();

    expect(tabs).toHaveLength(8);
    expect(tabs.at(-1)).toHaveAccessibleName('Friday 22 January');
  });

  test("choosing a date shows that day's rows", async () => {
    const { mosque } = await data.createSession();
    await data.createSession({ mosque, prayer: 'fajr', date: TOMORROW, localTime: '07:00' });
    await openMosque(mosque);
    await findButton(/1:30 PM/);

    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Saturday 16 January' }));

    expect(await findRow(/Fajr.*7:00 AM/)).toBeOnTheScreen();
    expect(screen.queryByText('1:30 PM')).not.toBeOnTheScreen();
  });

  test("another day does not show today's countdown", async () => {
    await openMosque((await data.createSession()).mosque);
    await screen.findByText('1 h 30 min');

    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Saturday 16 January' }));

    expect(screen.queryByText('1 h 30 min')).not.toBeOnTheScreen();
  });

  test('an empty day leads to the next day with times', async () => {
    const { mosque } = await data.createSession({ date: '2027-01-22' });
    await openMosque(mosque);
    await screen.findByText('No times for this day');

    await pressButton('Show Friday 22 January');

    expect(await findButton(/1:30 PM/)).toBeOnTheScreen();
  });

  test('moves to the new day unprompted at midnight', async () => {
    const { mosque } = await data.createSession({ date: TOMORROW });
    await openMosque(mosque);
    await screen.findByText('No times for this day');

    setTime(toInstant('00:00', TOMORROW));
    await advanceTime(1000);

    expect((await findDateTabs())[0]).toHaveAccessibleName('Saturday 16 January');
    expect(await findButton(/1:30 PM/)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a skeleton shows while the timetable loads', async () => {
    server.stall('GET /mosques/{mosqueId}/sessions');

    await openMosque(await data.createMosque());

    await findDateTabs();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('a failed timetable can be retried', async () => {
    const { mosque } = await data.createSession();
    const restoreRoute = server.fail('GET /mosques/{mosqueId}/sessions', 'SERVICE_UNAVAILABLE');
    await openMosque(mosque);
    await screen.findByText(/Saff is busy/);
    restoreRoute();

    await pressButton('Try again');

    expect(await findButton(/1:30 PM/)).toBeOnTheScreen();
  });

  test('an unknown mosque is reported', async () => {
    await openMosque({ id: 'unknown' });

    expect(await screen.findByText(/could not be found/)).toBeOnTheScreen();
  });

  test('a suspended mosque has disabled rows and says why', async () => {
    const { mosque } = await data.createSession();
    const operator = await data.signInOperator();
    await operator.request('POST /mosques/{mosqueId}/suspend', { path: { mosqueId: mosque.id } });

    await openMosque(mosque);

    expect(await screen.findByText(/not taking reservations/)).toBeOnTheScreen();
    expect(await findButton(/1:30 PM/)).toBeDisabled();
  });
});
