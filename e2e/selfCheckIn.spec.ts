import { getPositionAtDistance, START_TIME, type TestData } from '@/test/api/testData';
import { getReservationPath } from '@/test/screenPaths';

import type { AppDriver } from './support/app';
import { expect, test } from './support/fixtures';

/** Opens a reservation 20 minutes before its start. Returns a reader of its stored state. */
const openReservationAtDistance = async (app: AppDriver, data: TestData, distanceM: number) => {
  const { user, reservation } = await data.createReservation({ localTime: '12:20' });
  await app.device.setState({ position: { ...getPositionAtDistance(distanceM), accuracyM: 10 } });
  await app.open(getReservationPath(reservation), user);
  return () => data.getReservation(user, reservation);
};

test('100 m from the mosque the user is checked in, with the time', async ({ app, data }) => {
  const getReservation = await openReservationAtDistance(app, data, 100);

  await app.getButton('Check in').click();

  await expect(app.getText('Checked in at 12:00 PM')).toBeVisible();
  const { status, checkedInAt } = await getReservation();
  expect(status).toBe('checked_in');
  expect(new Date(checkedInAt!)).toEqual(new Date(START_TIME));
});

test('2 km from the mosque check-in is refused and the QR code shows', async ({ app, data }) => {
  const getReservation = await openReservationAtDistance(app, data, 2000);

  await app.getButton('Check in').click();

  await expect(app.getText('Show this code at the door')).toBeVisible();
  await expect(app.getField('QR code for check-in')).toBeInViewport({ ratio: 1 });
  expect(await getReservation()).toMatchObject({ status: 'reserved', checkedInAt: null });
});
