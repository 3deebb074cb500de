import { fireEvent, screen } from '@testing-library/react-native';

import { TODAY, TOMORROW, toInstant, type TestMosque } from '../api/testData';
import {
  advanceTime,
  data,
  fillField,
  findButton,
  getPathname,
  openApp,
  pressButton,
  server,
  setConnected,
  setTime,
} from '../testApp';

const CREATE_ROUTE = 'POST /mosques/{mosqueId}/sessions';
const REPEAT_ROUTE = 'POST /mosques/{mosqueId}/sessions/repeat';
const COPY_ROUTE = 'POST /mosques/{mosqueId}/sessions/copy-week';
const LIST_ROUTE = 'GET /mosques/{mosqueId}/sessions';

const openSchedule = ({ id, admin }: TestMosque) => openApp(`/admin/${id}?tab=schedule`, admin);

const pressToggle = async (role: 'radio' | 'checkbox', name: string) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
};

describe('week', () => {
  it('shows each session with its time and booked spots', async () => {
    const { session } = await data.createReservation({ spots: 2 });

    await openSchedule(session.mosque);

    expect(await findButton(/^Jumu’ah/)).toHaveTextContent(/1:30 PM.*2 of 50/);
  });

  it('hides the days before today until they are requested', async () => {
    const { mosque } = await data.createSession();
    setTime(toInstant('09:00', TOMORROW));
    await openSchedule(mosque);
    await findButton('Earlier days');
    expect(screen.queryByText('Jumu’ah')).toBeNull();

    await pressButton('Earlier days');

    expect(await screen.findByText('Jumu’ah')).toBeVisible();
  });

  it('shows the sessions of the following week', async () => {
    const { mosque } = await data.createSession({ prayer: 'asr', date: '2027-01-19' });
    await openSchedule(mosque);

    await pressButton('Show the week after');

    expect(await findButton(/^Asr/)).toBeVisible();
  });

  it('moves to the new week at the mosque’s midnight on Sunday', async () => {
    setTime(toInstant('23:59', '2027-01-17'));
    await openSchedule(await data.createMosque());
    await screen.findByText('11 – 17 Jan');

    await advanceTime(61_000);

    expect(screen.getByText('18 – 24 Jan')).toBeVisible();
  });

  it('leads from an empty week to the timetable import', async () => {
    const mosque = await data.createMosque();
    await openSchedule(mosque);

    await pressButton('Import a timetable');

    expect(getPathname()).toBe(`/admin/${mosque.id}/import`);
  });

  it('loads again after a failure', async () => {
    const { mosque } = await data.createSession();
    const restoreRoute = server.fail(LIST_ROUTE, 'SERVICE_UNAVAILABLE');
    await openSchedule(mosque);
    await screen.findByText('This did not load');
    restoreRoute();

    await pressButton('Try again');

    expect(await findButton(/^Jumu’ah/)).toBeVisible();
  });

  it('disables writes while offline', async () => {
    await openSchedule((await data.createSession()).mosque);
    await findButton(/^Jumu’ah/);

    await setConnected(false);

    expect(await findButton('Add session, Needs a connection')).toBeDisabled();
    expect(await findButton('Copy week, Needs a connection')).toBeDisabled();
  });
});

describe('new session', () => {
  const openNewSession = async (mosque: TestMosque) => {
    await openSchedule(mosque);
    await findButton('Import a timetable');
    await pressButton('Add session');
  };

  it('appears in the list once it is saved', async () => {
    await openNewSession(await data.createMosque());
    await pressToggle('radio', 'Asr');
    await fillField('Iqamah time', '15:10');
    await fillField('Capacity', '80');

    await pressButton('Add 1 session');

    expect(await findButton(/^Asr/)).toHaveTextContent(/3:10 PM.*0 of 80/);
  });

  it('shows the week of the date that it was saved on', async () => {
    await openNewSession((await data.createSession()).mosque);
    await fillField('Date', '2027-02-05');

    await pressButton('Add 1 session');

    expect(await screen.findByText('1 – 7 Feb')).toBeVisible();
  });

  it('starts from the last capacity used', async () => {
    await openNewSession((await data.createSession({ capacity: 50 })).mosque);
    await pressToggle('radio', 'Asr');
    await fillField('Capacity', '80');
    await pressButton('Add 1 session');

    await pressButton('Add session');

    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('80');
  });

  it('takes the time and capacity of the chosen prayer’s latest session', async () => {
    const { mosque } = await data.createSession({
      prayer: 'isha',
      localTime: '19:15',
      capacity: 90,
    });
    await data.createSession({ mosque, capacity: 300 });
    await openNewSession(mosque);
    await fillField('Date', TOMORROW);
    await pressToggle('radio', 'Isha');

    await pressButton('Add 1 session');

    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
      { body: { prayer: 'isha', localTime: '19:15', capacity: 90 } },
    ]);
  });

  it('keeps a typed capacity when the prayer changes', async () => {
    await openNewSession((await data.createSession()).mosque);
    await fillField('Capacity', '75');

    await pressToggle('radio', 'Isha');

    expect(screen.getByLabelText('Capacity')).toHaveDisplayValue('75');
  });

  it('repeats on the chosen days', async () => {
    server.override(REPEAT_ROUTE, () => ({ createdCount: 2, skippedCount: 0 }));
    await openNewSession((await data.createSession()).mosque);
    await pressToggle('checkbox', 'Sunday 17 January');

    await pressButton('Add 2 sessions');

    expect(server.getRequests(REPEAT_ROUTE)).toMatchObject([
      { body: { dates: [TODAY, '2027-01-17'] } },
    ]);
  });

  it('stays open when every repeated day is skipped', async () => {
    server.override(REPEAT_ROUTE, () => ({ createdCount: 0, skippedCount: 2 }));
    await openNewSession((await data.createSession()).mosque);
    await pressToggle('checkbox', 'Sunday 17 January');

    await pressButton('Add 2 sessions');

    expect(await screen.findByText(/^On each of these days/)).toBeVisible();
  });

  it.each(['', '0', '5001', '1.5', 'many'])('refuses the capacity "%s"', async (capacity) => {
    await openNewSession(await data.createMosque());
    await fillField('Capacity', capacity);

    await pressButton('Add 1 session');

    expect(await screen.findByText('Enter a whole number from 1 to 5000.')).toBeVisible();
    expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it.each([
    ['11:00', 'This time has already passed.'],
    ['13:30', 'This prayer already has a session at that time.'],
  ])('says why the time %s is refused', async (localTime, message) => {
    await openNewSession((await data.createSession()).mosque);
    await fillField('Iqamah time', localTime);

    await pressButton('Add 1 session');

    expect(await screen.findByText(message)).toBeVisible();
  });

  it('can be saved on another date after its time was refused', async () => {
    await openNewSession((await data.createSession()).mosque);
    await pressButton('Add 1 session');
    await screen.findByText('This prayer already has a session at that time.');
    await fillField('Date', TOMORROW);

    await pressButton('Add 1 session');

    expect(await screen.findByText('1 session added')).toBeVisible();
  });

  it('asks before it discards typed input', async () => {
    await openNewSession(await data.createMosque());
    await fillField('Note (optional)', 'Urdu khutbah');

    await pressButton('Close');

    expect(await findButton('Keep editing')).toBeVisible();
  });
});

describe('copy week', () => {
  beforeEach(() => {
    server.override(COPY_ROUTE, () => ({ createdCount: 34, skippedCount: 2 }));
  });

  it('reports the created and skipped counts', async () => {
    await openSchedule((await data.createSession()).mosque);
    await findButton(/^Jumu’ah/);
    await pressButton('Copy week');

    await pressButton('Copy sessions');

    expect(await screen.findByText('34')).toBeVisible();
    expect(screen.getByText('2')).toBeVisible();
  });

  it('fills an empty week from the week before it', async () => {
    await openSchedule((await data.createSession()).mosque);
    await pressButton('Show the week after');
    await pressButton('Copy last week');

    await pressButton('Copy sessions');

    expect(server.getRequests(COPY_ROUTE)).toMatchObject([{ body: { weekStart: '2027-01-11' } }]);
  });
});
