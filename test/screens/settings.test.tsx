import { fireEvent, screen } from '@testing-library/react-native';
import { Switch } from 'react-native';

import { loadCredentials } from '@/lib/credentials';

import { buildMosqueRequest, buildPage } from '../factories';
import {
  advanceTime,
  data,
  device,
  fillField,
  findButton,
  getPathname,
  openApp,
  pressButton,
  server,
  services,
  setConnected,
} from '../testApp';

beforeEach(() => {
  server.override('GET /me/mosque-requests', () => buildPage([]));
});

const openSettings = async () => {
  const user = await data.createUser();
  await openApp('/settings', user);
  await screen.findByText(user.email);
  return user;
};

const chooseOption = async (row: RegExp, option: string) => {
  await pressButton(row);
  fireEvent.press(screen.getByRole('radio', { name: option }));
  await advanceTime(0);
};

const getReminderSwitch = () => screen.getByLabelText('Remind me an hour before');

const turnRemindersOff = async () => {
  fireEvent(getReminderSwitch(), 'valueChange', false);
  await advanceTime(100);
};

describe('display name', () => {
  test('a new name is saved', async () => {
    const user = await openSettings();
    await pressButton(/Maryam/);
    await fillField('Display name', 'Maryam Hassan');

    await pressButton('Save changes');

    expect(await screen.findByText('Maryam Hassan')).toBeOnTheScreen();
    expect(await user.request('GET /me')).toMatchObject({ displayName: 'Maryam Hassan' });
  });

  test('a blank name is refused under the field', async () => {
    await openSettings();
    await pressButton(/Maryam/);
    await fillField('Display name', '  ');

    await pressButton('Save changes');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });

  test('closing the sheet asks before discarding a typed name', async () => {
    await openSettings();
    await pressButton(/Maryam/);
    await fillField('Display name', 'Maryam H');

    await pressButton('Close');

    expect(await findButton('Keep editing')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Maryam H')).toBeOnTheScreen();
  });
});

describe('reminder toggle', () => {
  test('the choice is saved', async () => {
    const user = await openSettings();

    await turnRemindersOff();

    expect(await user.request('GET /me')).toMatchObject({ remindersOn: false });
  });

  test('a failed save restores the toggle and says why', async () => {
    await openSettings();
    server.fail('PATCH /me', 'SERVICE_UNAVAILABLE');

    await turnRemindersOff();

    expect(await screen.findByText(/Saff is busy/)).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
  });

  test('a blocked permission leads to the system settings', async () => {
    device.setState({ notificationsPermission: 'blocked' });
    await openSettings();

    await pressButton('Open settings');

    expect(device.records.systemSettingsOpenCount).toBe(1);
  });
});

describe('appearance', () => {
  test('the theme is applied to native controls', async () => {
    await openSettings();

    await chooseOption(/^Theme/, 'Dark');

    expect(device.records.colorScheme).toBe('dark');
  });

  test('the time format applies to reservations after a restart', async () => {
    const { user } = await data.createReservation();
    await openApp('/settings', user);
    await chooseOption(/^Time format/, '24-hour');

    await openApp('/reservations');

    expect(await screen.findByText(/13:30/)).toBeOnTheScreen();
  });
});

test('a rejected registration request shows its reason', async () => {
  const mosque = await data.registerMosque();
  const request = buildMosqueRequest(mosque, {
    status: 'rejected',
    rejectionReason: 'Already listed.',
  });
  server.override('GET /me/mosque-requests', () => buildPage([request]));

  await openApp('/settings', mosque.admin);

  expect(await screen.findByText('Not approved')).toBeOnTheScreen();
  expect(screen.getByText('Already listed.')).toBeOnTheScreen();
});

test('registration requests that fail to load offer a retry', async () => {
  server.fail('GET /me/mosque-requests', 'SERVICE_UNAVAILABLE');

  await openSettings();

  expect(await screen.findByText('Your registration requests did not load.')).toBeOnTheScreen();
  expect(await findButton('Try again')).toBeOnTheScreen();
});

describe('account', () => {
  const signOut = async () => {
    await pressButton('Sign out');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
    await advanceTime(100);
  };

  test('signing out revokes the token', async () => {
    const user = await openSettings();

    await signOut();

    await expect(user.request('GET /me')).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test('signing out offline removes the token from the phone', async () => {
    await openSettings();
    await setConnected(false);

    await signOut();

    expect(getPathname()).toBe('/sign-in');
    expect(await loadCredentials(services.secureStore)).toBeNull();
  });

  test('signing out offline stops push messages', async () => {
    await openSettings();
    await setConnected(false);

    await signOut();

    expect(device.records.pushUnregistrationCount).toBe(1);
  });

  test('deletion waits for the confirmation', async () => {
    await openSettings();

    await pressButton('Delete account');

    expect(screen.getByText(/This cannot be undone/)).toBeOnTheScreen();
    expect(server.getRequests('DELETE /me')).toHaveLength(0);
  });

  test('a confirmed deletion leads to sign-in', async () => {
    await openSettings();
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(await findButton('Send my code')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /me')).toHaveLength(1);
  });

  test('deletion needs a connection', async () => {
    await openSettings();
    await setConnected(false);

    await pressButton('Delete account');

    expect(await findButton('Delete my account, Needs a connection')).toBeDisabled();
  });
});
