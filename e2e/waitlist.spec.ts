import { getMosquePath, getReservationPath } from '@/test/screenPaths';

import { expect, test } from './support/fixtures';

test('a party joins the waitlist from a full row', async ({ app, data }) => {
  const { session } = await data.createReservation({ capacity: 2, spots: 2 });
  const user = await data.createUser();
  await app.open(getMosquePath(session.mosque), user);

  await app.getButton(/1:30 PM.*Join waitlist/).click();
  await app.getButton('Increase').click();
  await app.getButton('Join waitlist for 2 spots').click();

  await expect(app.getText('Waitlist · 1st')).toBeVisible();
  expect(await data.listReservations(user)).toMatchObject([{ status: 'waitlisted', spots: 2 }]);
});

test('a cancellation gives the waiting party a code and an e-mail', async ({
  app,
  data,
  server,
}) => {
  const holding = await data.createReservation({ capacity: 2, spots: 2 });
  const user = await data.createUser();
  const entry = await data.joinWaitlist(user, holding.session, 2);

  await data.cancel(holding.user, holding.reservation);
  await server.runJobs();
  await app.open(getReservationPath(entry), user);

  await expect(app.getField('QR code for check-in')).toBeVisible();
  expect(await server.getEmails()).toContainEqual(
    expect.objectContaining({ to: user.email, body: expect.stringContaining('Masjid al-Falah') }),
  );
});
