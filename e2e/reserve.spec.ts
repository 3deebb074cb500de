import { getMosquePath, getReservePath } from '@/test/screenPaths';

import { expect, test } from './support/fixtures';

test('reserving 1:30 PM greys out the 2:30 PM time of the same prayer', async ({ app, data }) => {
  const { mosque } = await data.createSession({ localTime: '13:30' });
  await data.createSession({ mosque, localTime: '14:30' });
  await app.open(getMosquePath(mosque), await data.createUser());

  await app.getButton(/1:30 PM/).click();
  await app.getButton('Increase').click();
  await app.getButton('Reserve 2 spots').click();
  await app.getField('QR code for check-in').waitFor();
  await app.getButton('Back').click();

  await expect(app.getButton(/Booked for 1:30 PM.*2:30 PM/)).toBeDisabled();
});

test.describe('with 9 of 10 spots booked', () => {
  test('the stepper stops at 1', async ({ app, data }) => {
    const session = await data.createSession({ capacity: 10 });
    await data.bookSpots(session, 9);

    await app.open(getReservePath(session), await data.createUser());

    await expect(app.getButton('Reserve 1 spot')).toBeEnabled();
    await expect(app.getButton('Increase')).toBeDisabled();
  });

  test('a forced request for 2 gives FULL and saves nothing', async ({ data }) => {
    const session = await data.createSession({ capacity: 10 });
    await data.bookSpots(session, 9);
    const user = await data.createUser();

    await expect(data.reserve(user, session, 2)).rejects.toMatchObject({ code: 'FULL' });

    expect(await data.listReservations(user)).toEqual([]);
    expect(await data.getSpotsLeft(session)).toBe(1);
  });
});

test('of two users who submit for the last spot, one gets it and one sees the full message', async ({
  app,
  createApp,
  data,
}) => {
  const session = await data.createSession({ capacity: 1 });
  const apps = [app, await createApp()];
  for (const phone of apps) {
    await phone.open(getReservePath(session), await data.createUser());
    await phone.getButton('Reserve 1 spot').waitFor();
  }

  await Promise.all(apps.map((phone) => phone.getButton('Reserve 1 spot').click()));

  const outcomes = await Promise.all(
    apps.map((phone) => phone.getText(/^Reserved$|now full/).innerText()),
  );
  expect(outcomes.sort()).toEqual(['Reserved', 'This prayer is now full: 0 spots left.']);
  expect(await data.getSpotsLeft(session)).toBe(0);
});

test('the help sheet explains the spots, the note and the time', async ({ app, data }) => {
  await app.open(getReservePath(await data.createSession()), await data.createUser());

  await app.getButton('Help').click();

  const sheet = app.page.getByRole('dialog');
  await expect(sheet).toContainText(/Number of spots.*One spot is for one person/);
  await expect(sheet).toContainText(/Attendee note.*names of the people with you/);
  await expect(sheet).toContainText(/Prayer, date and time.*congregation time/);
});
