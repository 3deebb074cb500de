import { screen } from '@testing-library/react-native';

import { getPositionAtDistance, toInstant } from '../api/testData';
import { advanceTime, data, device, findButton, pressButton, server, setTime } from '../testApp';
import { openNewReservation } from './openReservation';

const OPEN_SESSION = { localTime: '12:20' };

describe('window', () => {
  test('before it opens the button is disabled and the opening time shows', async () => {
    await openNewReservation({ localTime: '13:30' });

    expect(await findButton('Check in')).toBeDisabled();
    expect(screen.getByText(/Check-in opens at 12:30 PM/)).toBeOnTheScreen();
  });

  test('the button is enabled unprompted 60 minutes before the start', async () => {
    await openNewReservation({ localTime: '13:30' });

    setTime(toInstant('12:30'));
    await advanceTime(1000);

    expect(await findButton('Check in')).toBeEnabled();
  });

  test('the button is disabled unprompted 30 minutes after the start', async () => {
    await openNewReservation({ localTime: '13:30' });

    setTime(toInstant('14:00'));
    await advanceTime(1000);

    expect(await findButton('Check in')).toBeDisabled();
    expect(screen.getByText('Check-in closed at 2:00 PM.')).toBeOnTheScreen();
  });
});

test('within the radius the user is checked in', async () => {
  const { user } = await openNewReservation(OPEN_SESSION);

  await pressButton('Check in');

  expect(await screen.findByText('Checked in at 12:00 PM')).toBeOnTheScreen();
  expect(await data.listReservations(user)).toMatchObject([{ checkedInBy: 'self' }]);
});

test.each([
  ['2 km away', { position: { ...getPositionAtDistance(2000), accuracyM: 10 } }, /too far/],
  ['with no position', { position: null }, /could not find its location/],
  ['with location refused', { permissionResponse: 'denied' }, /Location is off/],
  [
    'with an accuracy worse than the radius',
    { position: { ...getPositionAtDistance(0), accuracyM: 301 } },
    /not precise enough/,
  ],
] as const)('%s the user is told to show the code', async (_condition, state, reason) => {
  device.setState(state);
  const { user } = await openNewReservation(OPEN_SESSION);

  await pressButton('Check in');

  expect(await screen.findByText('Show this code at the door')).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText('QR code for check-in')).toBeOnTheScreen();
  expect(await data.listReservations(user)).toMatchObject([{ status: 'reserved' }]);
});

test('a blocked permission links to the system settings', async () => {
  device.setState({ locationPermission: 'blocked' });
  await openNewReservation(OPEN_SESSION);

  await pressButton('Open settings');

  expect(device.records.systemSettingsOpenCount).toBe(1);
});

test('a second attempt shows "Already checked in"', async () => {
  const { session, reservation } = await openNewReservation(OPEN_SESSION);
  await data.checkInAtDoor(session, reservation);

  await pressButton('Check in');

  expect(await screen.findByText('Already checked in')).toBeOnTheScreen();
});

test('a scan at the door appears unprompted', async () => {
  const { session, reservation } = await openNewReservation(OPEN_SESSION);
  await data.checkInAtDoor(session, reservation);

  await advanceTime(15_000);

  expect(await screen.findByText('Checked in at 12:00 PM')).toBeOnTheScreen();
});

test('a no-show appears unprompted', async () => {
  await openNewReservation(OPEN_SESSION);
  setTime(toInstant('12:51'));
  await server.runJobs();

  await advanceTime(15_000);

  expect(await screen.findByText('No-show')).toBeOnTheScreen();
});

test('a server error is shown and the button stays enabled', async () => {
  await openNewReservation(OPEN_SESSION);
  server.fail('POST /reservations/{reservationId}/checkin', 'SERVICE_UNAVAILABLE');

  await pressButton('Check in');

  expect(await screen.findByText(/Saff is busy/)).toBeOnTheScreen();
  expect(await findButton('Check in')).toBeEnabled();
});
