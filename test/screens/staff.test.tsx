import { screen } from '@testing-library/react-native';

import type { Schemas } from '../api/routes';
import { buildPage } from '../factories';
import { data, fillField, findButton, openApp, pressButton, server } from '../testApp';

const ASSIGN_ROUTE = 'POST /mosques/{mosqueId}/admins';

const buildMember = (email: string, role: Schemas['Role']) => ({
  userId: email.split('@')[0]!,
  email,
  role,
});

let members: Schemas['StaffMember'][];

beforeEach(() => {
  members = [
    buildMember('imran@example.com', 'admin'),
    buildMember('bilal@example.com', 'volunteer'),
  ];
  server.override('GET /mosques/{mosqueId}/admins', () => buildPage(members));
  server.override(ASSIGN_ROUTE, ({ body }) => {
    const member = buildMember(body.email, body.role);
    members = [...members, member];
    return member;
  });
  server.override('DELETE /mosques/{mosqueId}/admins/{userId}', ({ path }) => {
    members = members.filter(({ userId }) => userId !== path.userId);
  });
});

describe('an administrator', () => {
  beforeEach(async () => {
    const { id, admin } = await data.createMosque();
    await openApp(`/admin/${id}?tab=profile`, admin);
  });

  it('adds a volunteer by a trimmed, lower-case address', async () => {
    await pressButton('Add a volunteer');
    await fillField('E-mail address', ' Hamza@Example.com ');

    await pressButton('Add volunteer');

    expect(await screen.findByText('hamza@example.com')).toBeVisible();
    expect(members.at(-1)).toMatchObject({ email: 'hamza@example.com', role: 'volunteer' });
  });

  it.each([
    ['hamza', 'Enter an e-mail address such as name@example.com.'],
    ['bilal@example.com', 'This person is already on the team.'],
    ['Imran@example.com', 'This person is already on the team.'],
  ])('cannot add %s', async (email, message) => {
    await pressButton('Add a volunteer');
    await fillField('E-mail address', email);

    await pressButton('Add volunteer');

    expect(await screen.findByText(message)).toBeVisible();
    expect(server.getRequests(ASSIGN_ROUTE)).toEqual([]);
  });

  it('removes a volunteer after a confirmation', async () => {
    await pressButton('Remove bilal@example.com');

    await pressButton('Remove from team');

    expect(await screen.findByText('bilal@example.com was removed')).toBeVisible();
    expect(members.map(({ userId }) => userId)).toEqual(['imran']);
  });

  it('cannot remove an administrator', async () => {
    await findButton('Remove bilal@example.com');

    expect(screen.queryByRole('button', { name: 'Remove imran@example.com' })).toBeNull();
  });
});

describe('an operator', () => {
  beforeEach(async () => {
    const operator = await data.signInOperator();
    await operator.request('PATCH /me', { body: { displayName: 'Khadija' } });
    await openApp(`/admin/${(await data.createMosque()).id}?tab=profile`, operator);
  });

  it('adds an administrator', async () => {
    await pressButton('Add a team member');
    await fillField('E-mail address', 'aisha@example.com');

    await pressButton('Add administrator');

    expect(members.at(-1)).toMatchObject({ email: 'aisha@example.com', role: 'admin' });
  });

  it('is warned before removing the only administrator', async () => {
    await pressButton('Remove imran@example.com');

    expect(await screen.findByText(/^imran@example.com is the only administrator/)).toBeVisible();
  });
});
