import { getPositionAtDistance, toInstant } from '@/test/api/testData';

import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { createFriday, LONG_MOSQUE_NAME } from './sampleData';

test('My Reservations', async ({ app, data }) => {
  await app.open('/reservations', await data.createUser());
  await app.getText('No reservations yet').waitFor();
  await captureState(app, 'reservations-empty', { withNarrow: true });

  const { user, asr, maghrib, isha } = await createFriday(data);
  await data.joinWaitlist(user, isha, 3);
  await data.cancel(user, await data.reserve(user, asr));
  await data.reserve(user, maghrib);
  await data.cancelSession(maghrib);
  await app.open('/reservations', user);
  await app.getText('Upcoming').waitFor();
  await captureState(app, 'reservations', { withNarrow: true });
});

test('Reservation Detail before check-in', async ({ app, data }) => {
  const { user, reservation } = await createFriday(data, LONG_MOSQUE_NAME);
  await app.open(`/reservation/${reservation.id}`, user);
  await app.getButton('Switch time').waitFor();
  await captureState(app, 'reservation-early', { withNarrow: true });

  for (const [action, name] of [
    ['Change spots', 'change'],
    ['Switch time', 'switch'],
    ['Cancel', 'cancel'],
  ] as const) {
    await app.getButton(action).click();
    await captureState(app, `reservation-${name}`, { withNarrow: true });
    await app.getButton('Close').click();
  }

  await data.cancel(user, reservation);
  await app.open(`/reservation/${reservation.id}`, user);
  await app.getButton('See prayer times').waitFor();
  await captureState(app, 'reservation-cancelled');
});

test('Reservation Detail at the mosque', async ({ app, data }) => {
  const { user, reservation } = await createFriday(data);
  const createPosition = (distanceM: number) => ({
    ...getPositionAtDistance(distanceM),
    accuracyM: 10,
  });
  await app.setTime(toInstant('12:48'));
  await app.device.setState({
    locationPermission: 'granted',
    notificationsPermission: 'granted',
    position: createPosition(2000),
  });
  await app.open(`/reservation/${reservation.id}`, user);
  await app.getButton('Switch time').waitFor();
  await captureState(app, 'reservation', { withNarrow: true });

  await app.getButton('Check in').click();
  await app.getText('Show this code at the door').waitFor();
  await captureState(app, 'reservation-too-far', { withNarrow: true });

  await app.setTime(toInstant('13:31'));
  await app.getText(/can no longer be changed/).waitFor();
  await captureState(app, 'reservation-locked');

  await app.device.setState({ position: createPosition(100) });
  await app.getButton('Check in').click();
  await app.getText(/Checked in at/).waitFor();
  await captureState(app, 'reservation-checked-in');
});

test('a waitlist entry', async ({ app, data }) => {
  const { user, isha } = await createFriday(data);
  const entry = await data.joinWaitlist(user, isha, 3);
  await app.open(`/reservation/${entry.id}`, user);
  await app.getButton('Leave waitlist').waitFor();
  await captureState(app, 'reservation-waitlisted');
});
