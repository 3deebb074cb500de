import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '@/constants/accessibility';

import type { TestMosque } from '../api/testData';
import { buildPage } from '../factories';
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
} from '../testApp';

const UPDATE_ROUTE = 'PATCH /mosques/{mosqueId}';

const openProfile = ({ id, admin }: TestMosque) => openApp(`/admin/${id}?tab=profile`, admin);

const pressControl = async (role: string, name: string | RegExp) => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
};

beforeEach(() => {
  server.override('GET /mosques/{mosqueId}/admins', () => buildPage([]));
  server.override('GET /timezones', () =>
    buildPage(['America/New_York', 'Europe/Berlin', 'Europe/London']),
  );
});

describe('access', () => {
  it('refuses a user with no role at the mosque', async () => {
    const { admin: otherAdmin } = await data.createMosque();

    await openApp(`/admin/${(await data.createMosque()).id}`, otherAdmin);

    expect(await screen.findByText('This is for the mosque’s team')).toBeVisible();
  });

  it('gives a volunteer the roster only', async () => {
    const { session } = await data.createReservation();
    const { id, admin } = session.mosque;
    const roles = [{ mosqueId: id, role: 'volunteer' as const }];
    server.override('GET /me', () => ({ ...admin, roles }));

    await openProfile(session.mosque);

    expect(await screen.findByText('Maryam')).toBeVisible();
    expect(screen.queryByRole(TAB_ROLE, { name: 'Profile' })).toBeNull();
  });
});

describe('profile editor', () => {
  it('sends only the changed fields', async () => {
    await openProfile(await data.createMosque());
    await fillField('Spots per reservation', '٨');
    await pressControl(TAB_ROLE, /\+1/);

    await pressButton('Save changes');

    expect(server.getRequests(UPDATE_ROUTE).map(({ body }) => body)).toEqual([
      { maxSpotsPerBooking: 8, hijriOffsetDays: 1 },
    ]);
  });

  it('shows a saved name in the header, with nothing left to save', async () => {
    await openProfile(await data.createMosque());
    await fillField('Mosque name', ' Dar al-Huda ');

    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Dar al-Huda' })).toBeVisible();
    expect(screen.queryByText('Save changes')).toBeNull();
  });

  it.each([
    ['Mosque name', 'A', 'This is too short.'],
    ['Address', ' ', 'Fill this in.'],
    ['Latitude', '91', 'Enter a number from -90 to 90.'],
    ['Longitude', '', 'Fill this in.'],
    ['Spots per reservation', '21', 'Enter a whole number from 1 to 20.'],
    ['Check-in distance (metres)', '5', 'Enter a whole number from 10 to 5000.'],
  ])('refuses %s "%s"', async (label, text, message) => {
    await openProfile(await data.createMosque());
    await fillField(label, text);

    await pressButton('Save changes');

    expect(await screen.findByText(message)).toBeVisible();
    expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('says why the server refuses a new time zone', async () => {
    await openProfile(await data.createMosque());
    await pressButton('Time zone');
    await pressControl('radio', /Berlin/);
    server.fail(UPDATE_ROUTE, 'VALIDATION_FAILED', { fields: { timezone: 'has_reservations' } });

    await pressButton('Save changes');

    expect(await screen.findByText(/while people hold reservations/)).toBeVisible();
  });

  it('keeps typed text across a change of tab', async () => {
    await openProfile(await data.createMosque());
    await fillField('Address', '3 Mill Lane');
    await pressControl(TAB_ROLE, 'Schedule');

    await pressControl(TAB_ROLE, 'Profile');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('3 Mill Lane');
  });

  it('keeps typed text when another administrator’s change arrives', async () => {
    const mosque = await data.createMosque();
    await openProfile(mosque);
    await fillField('Address', '3 Mill Lane');
    await setConnected(false);
    await mosque.admin.request(UPDATE_ROUTE, {
      path: { mosqueId: mosque.id },
      body: { area: 'Aston' },
    });
    await advanceTime(60_000);

    await setConnected(true);

    expect(await screen.findByDisplayValue('Aston')).toBeVisible();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('3 Mill Lane');
  });

  it('keeps text that is typed while a save is in flight', async () => {
    const { admin, ...mosque } = await data.createMosque();
    await openProfile({ ...mosque, admin });
    await fillField('Address', '3 Mill Lane');
    server.override(UPDATE_ROUTE, ({ body }) => {
      fireEvent.changeText(screen.getByLabelText('Area (optional)'), 'Aston');
      return { ...mosque, ...body };
    });

    await pressButton('Save changes');

    expect(await screen.findByText('Profile saved')).toBeVisible();
    expect(screen.getByLabelText('Area (optional)')).toHaveDisplayValue('Aston');
  });

  it('asks before going back with unsaved text, also from another tab', async () => {
    await openProfile(await data.createMosque());
    await fillField('Address', '3 Mill Lane');
    await pressControl(TAB_ROLE, 'Schedule');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });

  it('restores the saved values on Discard', async () => {
    await openProfile(await data.createMosque());
    await fillField('Address', '3 Mill Lane');

    await pressButton('Discard');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 Orchard Road');
  });
});

describe('registration', () => {
  const openRegistration = async () => openApp('/register-mosque', await data.createUser());

  const fillRequiredFields = async () => {
    await fillField('Mosque name', 'Dar al-Huda');
    await fillField('Address', '3 Mill Lane');
    await pressButton('Use my location');
    await pressButton('Time zone');
    await fillField('Search by city', 'york new');
    await pressControl('radio', /New York/);
  };

  it('sends the details with the measured position', async () => {
    device.setState({ position: { lat: 40.71280049, lng: -74.006, accuracyM: 8 } });
    await openRegistration();
    await fillRequiredFields();

    await pressButton('Send request');

    expect(await screen.findByText('Dar al-Huda is waiting for approval.')).toBeVisible();
    expect(server.getRequests('POST /mosques')).toMatchObject([
      { body: { name: 'Dar al-Huda', lat: 40.7128, lng: -74.006, timezone: 'America/New_York' } },
    ]);
  });

  it('warns that a request that timed out may have arrived', async () => {
    await openRegistration();
    await fillRequiredFields();
    server.stall('POST /mosques');
    await pressButton('Send request');

    await advanceTime(10_000);

    expect(await screen.findByText(/your request may have arrived/)).toBeVisible();
  });

  it('splits a pasted pair of coordinates', async () => {
    await openRegistration();

    await fillField('Latitude', '52.47, -1.856');

    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.47');
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-1.856');
  });

  it('does not take a position that is too inaccurate', async () => {
    device.setState({ position: { lat: 52.5, lng: -1.9, accuracyM: 3000 } });
    await openRegistration();

    await pressButton('Use my location');

    expect(await screen.findByText(/too rough to mark the mosque/)).toBeVisible();
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('');
  });

  it('links to the system settings when location is blocked', async () => {
    device.setState({ locationPermission: 'blocked', permissionResponse: 'blocked' });
    await openRegistration();
    await pressButton('Use my location');

    await pressButton('Open settings');

    expect(device.records.systemSettingsOpenCount).toBe(1);
  });

  it('asks before going back with typed text', async () => {
    await openRegistration();
    await fillField('Mosque name', 'Dar al-Huda');

    await pressButton('Back');

    expect(await findButton('Keep editing')).toBeVisible();
  });
});
