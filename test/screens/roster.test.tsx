import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { TOTALS_POLL_INTERVAL_MS } from '@/hooks/useRoster';

import { getRosterPath, reserveAs } from '../api/doorData';
import { toInstant, TOMORROW, type TestSession } from '../api/testData';
import {
  advanceTime,
  data,
  device,
  fillField,
  findButton,
  openApp,
  pressButton,
  server,
  setConnected,
  setTime,
} from '../testApp';
import { createDoor, openRoster } from './doorHelpers';

const ROSTER_ROUTE = 'GET /sessions/{sessionId}/roster';
const CHECK_IN_ROUTE = 'POST /sessions/{sessionId}/checkin';

const makeAdminVolunteer = ({ mosque }: TestSession) =>
  server.override('GET /me', () => ({
    ...mosque.admin,
    roles: [{ mosqueId: mosque.id, role: 'volunteer' as const }],
  }));

const chooseSession = async (name: RegExp) =>
  fireEvent.press(await screen.findByRole('radio', { name }));

describe('rows and totals', () => {
  test('a row shows the name, spots, status and attendee note', async () => {
    const session = await data.createSession();
    await reserveAs(data, session, 'Aisha Khan', 3, 'With Sara');

    await openRoster(session);

    expect(await screen.findByText('Aisha Khan')).toBeOnTheScreen();
    expect(screen.getByText('3 spots · Reserved')).toBeOnTheScreen();
    expect(screen.getByText('With Sara')).toBeOnTheScreen();
  });

  test('the total is 2 after the second of parties of 2 and 3 cancels', async () => {
    const { session } = await createDoor();
    const bilal = await reserveAs(data, session, 'Bilal Osman', 3);
    await data.cancel(bilal.user, bilal);

    await openRoster(session);

    expect(await screen.findByLabelText('0 of 2 reserved spots checked in')).toBeOnTheScreen();
  });

  test('before check-in opens, the headline counts reservations', async () => {
    const { session } = await createDoor();

    await openRoster(session, '12:00');

    expect(await screen.findByLabelText('2 of 50 spots reserved')).toBeOnTheScreen();
  });

  test('a session without reservations says so', async () => {
    await openRoster(await data.createSession());

    expect(await screen.findByText('No reservations yet')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const { session } = await createDoor();
    const restoreRoute = server.fail(ROSTER_ROUTE, 'INTERNAL_ERROR');
    await openRoster(session);
    await findButton('Try again');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByText('Aisha Khan')).toBeOnTheScreen();
  });

  test('the names are hidden once the server refuses access', async () => {
    const { session } = await createDoor();
    await openRoster(session);
    await screen.findByText('Aisha Khan');

    server.fail('GET /sessions/{sessionId}/roster/totals', 'FORBIDDEN');
    await advanceTime(TOTALS_POLL_INTERVAL_MS);

    expect(await screen.findByText('Your account does not have access to this.')).toBeOnTheScreen();
    expect(screen.queryByText('Aisha Khan')).toBeNull();
  });
});

describe('search', () => {
  test('lists only the matching names', async () => {
    const { session } = await createDoor();
    await reserveAs(data, session, 'Bilal Osman');
    await openRoster(session);
    await screen.findByText('Bilal Osman');

    await fillField('Name or code', 'khan aisha');

    await waitForElementToBeRemoved(() => screen.queryByText('Bilal Osman'));
    expect(screen.getByText('Aisha Khan')).toBeOnTheScreen();
  });

  test('with no match, offers the whole roster', async () => {
    const { session } = await createDoor();
    await openRoster(session);
    await fillField('Name or code', 'zzz');

    await pressButton('Show everyone');

    expect(await screen.findByText('Aisha Khan')).toBeOnTheScreen();
  });
});

describe('check-in button', () => {
  test('checks the party in', async () => {
    const { session } = await createDoor();
    await openRoster(session);

    await pressButton('Check in Aisha Khan');

    expect(await screen.findByText('2 spots · 1:10 PM')).toBeOnTheScreen();
    expect(await screen.findByText('2 inside')).toBeOnTheScreen();
  });

  test('sends one request for two presses', async () => {
    const { session } = await createDoor();
    server.stall(CHECK_IN_ROUTE);
    await openRoster(session);

    await pressButton('Check in Aisha Khan');
    await pressButton('Check in Aisha Khan');

    expect(server.getRequests(CHECK_IN_ROUTE)).toHaveLength(1);
  });

  test('says so when another door was first', async () => {
    const { session, aisha } = await createDoor();
    await openRoster(session);
    await findButton('Check in Aisha Khan');
    await data.checkInAtDoor(session, aisha);

    await pressButton('Check in Aisha Khan');

    expect(await screen.findByText('Already checked in')).toBeOnTheScreen();
  });

  test('is disabled before the window opens', async () => {
    const { session } = await createDoor();

    await openRoster(session, '12:00');

    expect(await findButton('Check in Aisha Khan')).toBeDisabled();
    expect(screen.getByText('Check-in opens at 12:30 PM.')).toBeOnTheScreen();
  });

  test('becomes enabled when the window opens', async () => {
    const { session } = await createDoor();
    await openRoster(session, '12:00');
    await findButton('Check in Aisha Khan');

    setTime(toInstant('12:30'));
    await advanceTime(1000);

    expect(await findButton('Check in Aisha Khan')).toBeEnabled();
  });

  test('needs a connection', async () => {
    const { session } = await createDoor();
    await openRoster(session);
    await findButton('Check in Aisha Khan');

    await setConnected(false);

    expect(await findButton('Check in Aisha Khan, Needs a connection')).toBeDisabled();
  });
});

describe('polling', () => {
  test('shows a check-in from another door', async () => {
    const { session, aisha } = await createDoor();
    await openRoster(session);
    await findButton('Check in Aisha Khan');

    await data.checkInAtDoor(session, aisha);
    await advanceTime(TOTALS_POLL_INTERVAL_MS);

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  });

  test('shows that another administrator has cancelled the session', async () => {
    const { session } = await createDoor();
    await openRoster(session);
    await findButton('Scan codes');

    await data.cancelSession(session);
    await advanceTime(30_000);

    expect(await screen.findByText('This prayer time has been cancelled.')).toBeOnTheScreen();
  });

  test('requests no rows while the revision is unchanged', async () => {
    const { session } = await createDoor();
    await openRoster(session);
    await screen.findByText('Aisha Khan');
    await advanceTime(TOTALS_POLL_INTERVAL_MS);
    server.clearRequestLog();

    await advanceTime(3 * TOTALS_POLL_INTERVAL_MS);

    expect(server.getRequests('GET /sessions/{sessionId}/roster/totals')).toHaveLength(3);
    expect(server.getRequests(ROSTER_ROUTE)).toHaveLength(0);
  });

  test('retries a failed refetch of the rows at the next poll', async () => {
    const { session } = await createDoor();
    await openRoster(session);
    await screen.findByText('Aisha Khan');
    const restoreRoute = server.fail(ROSTER_ROUTE, 'SERVICE_UNAVAILABLE');
    await reserveAs(data, session, 'Bilal Osman');
    await advanceTime(TOTALS_POLL_INTERVAL_MS);
    restoreRoute();

    await advanceTime(TOTALS_POLL_INTERVAL_MS);

    expect(await screen.findByText('Bilal Osman')).toBeOnTheScreen();
  });
});

describe('session chooser', () => {
  const createTwoSessions = async () => {
    const session = await data.createSession();
    await data.createSession({ mosque: session.mosque, localTime: '14:30' });
    return session;
  };

  test('opens on the current session', async () => {
    await openRoster(await createTwoSessions(), '14:05');

    expect(await screen.findByText('Jumu’ah · Today 2:30 PM')).toBeOnTheScreen();
  });

  test('keeps its session when the window closes, and offers the next', async () => {
    await openRoster(await createTwoSessions());
    await screen.findByText('No reservations yet');

    setTime(toInstant('14:00'));
    await advanceTime(1000);

    expect(screen.getByText('Jumu’ah · Today 1:30 PM')).toBeOnTheScreen();
    expect(await findButton('Next prayer')).toBeOnTheScreen();
  });

  test('opens the session of another day', async () => {
    const session = await data.createSession();
    await data.createSession({ mosque: session.mosque, prayer: 'dhuhr', date: TOMORROW });
    await openRoster(session);
    await pressButton(/^Change prayer/);
    fireEvent.press(await screen.findByRole('tab', { name: 'Saturday 16 January' }));

    await chooseSession(/Dhuhr/);

    expect(await screen.findByText('Dhuhr · Tomorrow 1:30 PM')).toBeOnTheScreen();
  });

  test('offers a volunteer no other day', async () => {
    const session = await createTwoSessions();
    makeAdminVolunteer(session);
    await openRoster(session);

    await pressButton(/^Change prayer/);

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('does not open tomorrow for a volunteer on a day with no session', async () => {
    const session = await data.createSession({ date: TOMORROW });
    makeAdminVolunteer(session);

    await openRoster(session);

    expect(await screen.findByText('No prayers today')).toBeOnTheScreen();
  });

  test('leads an administrator with no session to the schedule', async () => {
    const mosque = await data.createMosque();
    await openApp(getRosterPath({ mosque }), mosque.admin);

    await pressButton('Open schedule');

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });
});

describe('export', () => {
  test('shares the bytes that the server sent', async () => {
    const { session } = await createDoor();
    const text = '\uFEFF"Name"\r\n"عائشة"\r\n';
    server.override('GET /sessions/{sessionId}/roster.csv', () => text);
    await openRoster(session);

    await pressButton('Export roster');

    expect(device.records.sharedFiles).toEqual([
      { name: 'roster-2027-01-15-jumuah-1330.csv', mimeType: 'text/csv', text },
    ]);
  });

  test('is not offered to a volunteer', async () => {
    const { session } = await createDoor();
    makeAdminVolunteer(session);

    await openRoster(session);

    await screen.findByText('Aisha Khan');
    expect(screen.queryByRole('button', { name: 'Export roster' })).toBeNull();
  });
});
