import { toInstant } from '@/test/api/testData';
import { getReservationPath } from '@/test/screenPaths';

import { expect, test } from './support/fixtures';

test('cancelling 3 spots an hour before the start frees them', async ({ app, data }) => {
  const { user, session, reservation } = await data.createReservation({
    localTime: '13:00',
    capacity: 10,
    spots: 3,
  });
  await app.open(getReservationPath(reservation), user);

  await app.getButton('Cancel').click();
  await app.getButton('Cancel reservation').click();

  await expect(app.getText('Cancelled')).toBeVisible();
  expect(await data.getReservation(user, reservation)).toMatchObject({ status: 'cancelled' });
  expect(await data.getSpotsLeft(session)).toBe(10);
});

test('changing spots updates the spots left', async ({ app, data }) => {
  const { user, session, reservation } = await data.createReservation({ capacity: 10, spots: 2 });
  await app.open(getReservationPath(reservation), user);

  await app.getButton('Change spots').click();
  await app.getButton('Increase').click();
  await app.getButton('Save changes').click();

  await expect(app.getText('Reservation updated')).toBeVisible();
  expect(await data.getSpotsLeft(session)).toBe(7);
});

test('switching time moves the spots and keeps the code', async ({ app, data }) => {
  const { user, session, reservation } = await data.createReservation({ capacity: 10 });
  const second = await data.createSession({ mosque: session.mosque, localTime: '14:30' });
  await app.open(getReservationPath(reservation), user);

  await app.getButton('Switch time').click();
  await app.getButton('Switch to 2:30 PM').click();

  await expect(app.getText('Switched to 2:30 PM')).toBeVisible();
  expect(await data.getReservation(user, reservation)).toMatchObject({
    sessionId: second.id,
    checkInCode: reservation.checkInCode,
  });
  expect(await data.getSpotsLeft(session)).toBe(10);
});

test.describe('1 minute after the start', () => {
  test('Change and Cancel are disabled', async ({ app, data }) => {
    const { user, reservation } = await data.createReservation({ localTime: '13:30' });
    await app.setTime(toInstant('13:31'));

    await app.open(getReservationPath(reservation), user);

    await expect(app.getButton('Change spots')).toBeDisabled();
    await expect(app.getButton('Cancel')).toBeDisabled();
  });

  test('direct requests give LOCKED', async ({ data, server }) => {
    const { user, reservation } = await data.createReservation({ localTime: '13:30' });

    await server.setTime(toInstant('13:31'));

    const locked = { status: 409, code: 'LOCKED' };
    await expect(data.change(user, reservation, { spots: 1 })).rejects.toMatchObject(locked);
    await expect(data.cancel(user, reservation)).rejects.toMatchObject(locked);
  });
});
