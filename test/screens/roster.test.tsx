import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { TOTALS_POLL_INTERVAL_MS } from '@/hooks/useRoster';

import { reserveAs } from '../api/doorData';
import { toInstant } from '../api/testData';
import {
  advanceTime,
  data,
  fillField,
  findButton,
  pressButton,
  server,
  setConnected,
  setTime,
} from '../testApp';
import { createDoor, openRoster } from './doorHelpers';

const ROSTER_ROUTE = 'GET /sessions/{sessionId}/roster';
const CHECK_IN_ROUTE = 'POST /sessions/{sessionId}/checkin';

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
