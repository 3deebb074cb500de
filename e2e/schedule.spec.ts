import type { TestMosque } from '@/test/api/testData';

import { expect, test } from './support/fixtures';

const listSessions = async ({ id, admin }: TestMosque, date: string, days = 1) =>
  (
    await admin.request('GET /mosques/{mosqueId}/sessions', {
      path: { mosqueId: id },
      query: { date, days },
    })
  ).items;

test('a capacity below the booked spots is refused', async ({ app, data }) => {
  const session = await data.createSession({ capacity: 50 });
  await data.bookSpots(session, 30);
  await app.open(`/admin/${session.mosqueId}?tab=schedule`, session.mosque.admin);

  await app.getButton(/^Jumu’ah/).click();
  await app.getButton('Edit session').click();
  await app.getField('Capacity').fill('20');
  await app.getButton('Save changes').click();

  await expect(
    app.getText('30 spots are already reserved, so the capacity cannot be lower.'),
  ).toBeVisible();
  expect(await listSessions(session.mosque, session.date)).toMatchObject([{ capacity: 50 }]);
});

test('copy week keeps 13:30 across the March clock change', async ({ app, data }) => {
  await app.setTime('2027-03-26T09:00:00Z');
  const { mosque } = await data.createSession({ date: '2027-03-26', localTime: '13:30' });
  await app.open(`/admin/${mosque.id}?tab=schedule`, mosque.admin);

  await app.getButton('Copy week').click();
  await app.getButton('Copy sessions').click();
  await app.getButton('Show 29 Mar – 4 Apr').click();

  await expect(app.getText('Friday 2 April')).toBeVisible();
  await expect(app.getButton(/^Jumu’ah/)).toContainText('1:30 PM');
  expect(await listSessions(mosque, '2027-04-02')).toMatchObject([
    { localTime: '13:30', startsAt: '2027-04-02T12:30:00Z' },
  ]);
});

test('cancelling a session ends its reservations and tells the holders', async ({
  app,
  data,
  server,
}) => {
  const { user, session, reservation } = await data.createReservation({ spots: 3 });
  await user.request('PATCH /me', { body: { pushToken: `ios:${user.id}` } });
  await app.open(`/admin/${session.mosqueId}?tab=schedule`, session.mosque.admin);

  await app.getButton(/^Jumu’ah/).click();
  await app.getButton('Cancel session').click();
  await expect(app.getText('This affects 3 people')).toBeVisible();
  await app.getButton('Cancel session').click();

  await expect(app.getButton(/^Jumu’ah/)).toContainText('Cancelled');
  expect(await data.getReservation(user, reservation)).toMatchObject({
    status: 'session_cancelled',
  });
  await server.runJobs();
  const { pushes } = await server.getOutbox();
  expect(pushes.filter(({ token }) => token === `ios:${user.id}`)).toHaveLength(1);
});

test('a new session repeats on the chosen days of its week', async ({ app, data, page }) => {
  const mosque = await data.createMosque();
  await app.open(`/admin/${mosque.id}?tab=schedule`, mosque.admin);

  await app.getButton('Add session').click();
  await page.getByRole('radio', { name: 'Isha' }).click();
  await app.getField('Iqamah time').fill('19:45');
  await page.getByRole('checkbox', { name: 'Sunday 17 January' }).click();
  await app.getField('Capacity').fill('120');
  await app.getButton('Add 2 sessions').click();

  await expect(app.getButton(/^Isha/)).toHaveCount(2);
  expect(await listSessions(mosque, '2027-01-11', 7)).toMatchObject([
    { prayer: 'isha', date: '2027-01-15', localTime: '19:45', capacity: 120 },
    { prayer: 'isha', date: '2027-01-17', localTime: '19:45', capacity: 120 },
  ]);
});

test('an administrator gives a volunteer access by e-mail address', async ({ app, data }) => {
  const mosque = await data.createMosque();
  const volunteer = await data.createUser();
  await app.open(`/admin/${mosque.id}?tab=profile`, mosque.admin);

  await app.getButton('Add a volunteer').click();
  await app.getField('E-mail address').fill(volunteer.email);
  await app.getButton('Add volunteer').click();

  await expect(app.getButton(`Remove ${volunteer.email}`)).toBeVisible();
  expect((await volunteer.request('GET /me')).roles).toEqual([
    { mosqueId: mosque.id, role: 'volunteer' },
  ]);
});
