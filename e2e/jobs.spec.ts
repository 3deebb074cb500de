import { randomUUID } from 'node:crypto';

import { toInstant } from '@/test/api/testData';

import type { AppDriver } from './support/app';
import { expect, test } from './support/fixtures';
import type { RealServer } from './support/realServer';

/** Gives the phone a push token, and returns it with the request that will register it. */
const enablePush = async ({ device, page }: AppDriver) => {
  const pushToken = `android:${randomUUID()}`;
  await device.setState({ notificationsPermission: 'granted', pushToken });
  const registration = page.waitForResponse(
    (response) => response.request().postData()?.includes(pushToken) ?? false,
  );
  return { pushToken, registration };
};

const getPushes = async (server: RealServer, pushToken: string) =>
  (await server.getOutbox()).pushes.filter(({ token }) => token === pushToken);

test('the job marks a no-show 31 minutes after the start', async ({ app, data, server }) => {
  const { user, reservation } = await data.createReservation({ localTime: '13:30' });

  await app.setTime(toInstant('14:01'));
  await server.runJobs();

  await app.open('/reservations', user);
  await expect(app.getText('No-show')).toBeVisible();
  expect((await data.getReservation(user, reservation)).status).toBe('no_show');
});

test('a phone with a push token gets one push and no local reminder', async ({
  app,
  data,
  server,
}) => {
  const { user } = await data.createReservation({ localTime: '13:30' });
  const { pushToken, registration } = await enablePush(app);
  await app.open('/', user);
  await registration;

  await app.setTime(toInstant('12:30'));
  await server.runJobs();
  await server.runJobs();

  expect(await getPushes(server, pushToken)).toHaveLength(1);
  expect((await app.device.getRecords()).reminders).toEqual([]);
});

test('a phone without a push token schedules the reminder itself', async ({ app, data }) => {
  const { user } = await data.createReservation({ localTime: '13:30' });
  await app.device.setState({ notificationsPermission: 'granted' });

  await app.open('/', user);

  await expect
    .poll(async () => (await app.device.getRecords()).reminders)
    .toMatchObject([{ title: 'Jumu’ah at 1:30 PM', triggerAt: Date.parse(toInstant('12:30')) }]);
});

test('the push of a cancelled session leads to the updated reservation', async ({
  app,
  data,
  server,
}) => {
  const { user, session } = await data.createReservation();
  const { pushToken, registration } = await enablePush(app);
  await app.open(`/mosque/${session.mosque.id}`, user);
  await registration;
  await data.cancelSession(session);
  await server.runJobs();
  const { title, body } = (await getPushes(server, pushToken))[0]!;

  await app.device.receivePush({ title, body });
  await app.getText(title).click();

  await expect(app.page).toHaveURL('/reservations');
  await expect(app.getText('Cancelled by mosque')).toBeVisible();
});
