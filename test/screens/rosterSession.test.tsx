import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import { getRosterPath } from '../api/doorData';
import { toInstant, TOMORROW, type TestSession } from '../api/testData';
import {
  advanceTime,
  data,
  device,
  findButton,
  openApp,
  pressButton,
  server,
  setTime,
} from '../testApp';
import { createDoor, openRoster } from './doorHelpers';

const makeAdminVolunteer = ({ mosque }: TestSession) =>
  server.override('GET /me', () => ({
    ...mosque.admin,
    roles: [{ mosqueId: mosque.id, role: 'volunteer' as const }],
  }));

const chooseSession = async (name: RegExp) =>
  fireEvent.press(await screen.findByRole('radio', { name }));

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

  test('keeps the chosen session across a change of tab', async () => {
    await openRoster(await createTwoSessions());
    await pressButton(/^Change prayer/);
    await chooseSession(/2:30 PM/);

    fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Schedule' }));
    fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Roster' }));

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
    fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'Saturday 16 January' }));

    await chooseSession(/Dhuhr/);

    expect(await screen.findByText('Dhuhr · Tomorrow 1:30 PM')).toBeOnTheScreen();
  });

  test('offers a volunteer no other day', async () => {
    const session = await createTwoSessions();
    makeAdminVolunteer(session);
    await openRoster(session);

    await pressButton(/^Change prayer/);

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole(TAB_ROLE, { name: 'Schedule' })).toBeNull();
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

    expect(await screen.findByRole(TAB_ROLE, { name: 'Schedule' })).toBeSelected();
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
