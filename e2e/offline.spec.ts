import { formatCheckInCode } from '@/lib/format';
import { toInstant, type TestData } from '@/test/api/testData';

import type { AppDriver } from './support/app';
import { expect, test } from './support/fixtures';
import { waitUntilCached } from './support/offline';

const OFFLINE_BANNER = /^Offline – last updated 11:4\d AM$/;

/** Opens `path` for a user with one reservation, and waits until the app has stored it. */
const openAndCache = async (app: AppDriver, data: TestData, path: string) => {
  const booking = await data.createReservation();
  await app.open(path, booking.user);
  await waitUntilCached(app, booking.reservation.id);
  return booking;
};

// The banner's time comes from the browser's clock, which keeps running from this instant.
test.beforeEach(({ page }) => page.clock.install({ time: toInstant('11:41') }));

test('offline, the list has the banner and Cancel needs a connection', async ({ app, data }) => {
  await openAndCache(app, data, '/');

  await app.device.setConnected(false);
  await app.getTab('My Reservations').click();

  await expect(app.getText(OFFLINE_BANNER).last()).toBeVisible();
  await app.getButton(/Jumu’ah · 1:30 PM/).click();
  await expect(app.getButton('Cancel, Needs a connection')).toBeDisabled();
});

test('a cold start in airplane mode shows a QR code that was never opened', async ({
  app,
  data,
}) => {
  const { reservation } = await openAndCache(app, data, '/');
  await app.device.setConnected(false);

  await app.open('/');
  await app.getButton(/Your next prayer/).click();

  await expect(app.getField('QR code for check-in')).toBeVisible();
  await expect(app.getText(formatCheckInCode(reservation.checkInCode!))).toBeVisible();
});

test('an unreachable server counts as offline until it answers again', async ({
  app,
  data,
  page,
  server,
}) => {
  const { session } = await openAndCache(app, data, '/reservations');
  await page.route(`${server.api.baseUrl}/**`, (route) => route.abort('connectionrefused'));
  await data.cancelSession(session);
  await app.device.tapNotification();
  await expect(app.getText(OFFLINE_BANNER)).toBeVisible();

  await page.unrouteAll();

  await expect(app.getText('Cancelled by mosque')).toBeVisible();
  await expect(app.getText(/last updated/)).toBeHidden();
});

test('signing out in airplane mode leaves no token or reservation on the phone', async ({
  app,
  data,
  page,
}) => {
  const { user, reservation } = await openAndCache(app, data, '/settings');
  await app.device.setConnected(false);

  await app.getButton(/Sign out/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();

  await expect(app.getField('E-mail address')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${reservation.id}|${user.token}`));
});
