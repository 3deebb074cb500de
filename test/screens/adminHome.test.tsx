import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import type { Schemas } from '../api/routes';
import { buildManagedMosque, buildPage } from '../factories';
import {
  advanceTime,
  data,
  fillField,
  findButton,
  getPathname,
  openApp,
  pressButton,
  server,
} from '../testApp';

const supplyMosques = (...mosques: Schemas['ManagedMosque'][]) =>
  server.override('GET /admin/mosques', () => buildPage(mosques));

test('a worshipper has no Admin tab', async () => {
  await openApp('/', await data.createUser());

  await screen.findByText('No mosques found');

  expect(screen.queryByText('Admin')).not.toBeOnTheScreen();
});

describe('an administrator', () => {
  const openAdminHome = async () => {
    const { mosque, ...session } = await data.createSession();
    supplyMosques(buildManagedMosque(mosque, { currentSession: { ...session, spotsLeft: 8 } }));
    await openApp('/', mosque.admin);
    fireEvent.press(await screen.findByText('Admin'));
    return mosque;
  };

  test("sees the next session's count", async () => {
    await openAdminHome();

    expect(await screen.findByText('42')).toBeOnTheScreen();
    expect(screen.getByText('of 50 spots reserved')).toBeOnTheScreen();
  });

  test('reaches the roster in one tap', async () => {
    const mosque = await openAdminHome();

    await pressButton('Roster');

    expect(getPathname()).toBe(`/admin/${mosque.id}`);
    expect(await screen.findByRole(TAB_ROLE, { name: 'Roster' })).toBeSelected();
  });

  test('reaches the roster of the session that the card counts', async () => {
    const mosque = await data.createMosque();
    const currentSession = await data.createSession({ mosque, date: '2027-01-29' });
    supplyMosques(buildManagedMosque(mosque, { currentSession }));
    await openApp('/admin', mosque.admin);

    await pressButton('Roster');

    expect(await findButton(/Change prayer.*29 Jan/)).toBeOnTheScreen();
  });

  test('is not offered the operator lists', async () => {
    await openAdminHome();

    await screen.findByText('42');

    expect(screen.queryByText('Requests')).not.toBeOnTheScreen();
  });
});

describe('an operator', () => {
  const openAdminHome = async () => {
    const operator = await data.signInOperator();
    await operator.request('PATCH /me', { body: { displayName: 'Safiya' } });
    await openApp('/', operator);
    fireEvent.press(await screen.findByText('Admin'));
  };

  const openReview = async (fields: Partial<Schemas['ManagedMosque']>) => {
    supplyMosques(buildManagedMosque(await data.registerMosque(), fields));
    await openAdminHome();
    await pressButton(/Masjid al-Falah/);
  };

  test('approves a request', async () => {
    await openReview({ status: 'pending' });

    await pressButton('Approve mosque');

    expect(await screen.findByText('Masjid al-Falah is now listed')).toBeOnTheScreen();
  });

  test('cannot reject a request without a reason', async () => {
    await openReview({ status: 'pending' });
    await pressButton('Reject request');

    await pressButton('Reject request');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('keeps the typed reason when the rejection fails', async () => {
    server.fail('POST /mosques/{mosqueId}/reject', 'SERVICE_UNAVAILABLE');
    await openReview({ status: 'pending' });
    await pressButton('Reject request');
    await fillField('Reason', 'Already listed.');

    await pressButton('Reject request');

    expect(await screen.findByText(/Saff is busy/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Already listed.')).toBeOnTheScreen();
  });

  test('is told the consequence before suspending', async () => {
    await openReview({ status: 'approved' });

    await pressButton('Suspend mosque');

    expect(screen.getByText(/takes no new reservations/)).toBeOnTheScreen();
    expect(server.getRequests('POST /mosques/{mosqueId}/suspend')).toHaveLength(0);
  });

  test('sees that a mosque has no administrator', async () => {
    supplyMosques(buildManagedMosque(await data.createMosque(), { hasAdministrator: false }));

    await openAdminHome();

    expect(await screen.findByText('No administrator')).toBeOnTheScreen();
  });

  test('searches all mosques', async () => {
    supplyMosques();
    await openAdminHome();
    fireEvent.press(await screen.findByRole(TAB_ROLE, { name: 'All mosques' }));

    await fillField('Search by name or area', 'noor');
    await advanceTime(500);

    expect(server.getRequests('GET /admin/mosques').at(-1)?.query).toMatchObject({
      scope: 'all',
      q: 'noor',
    });
  });
});
