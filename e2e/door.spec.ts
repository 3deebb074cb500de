import { RESCAN_INTERVAL_MS } from '@/lib/scanning';
import { createVolunteer, getRosterPath, reserveAs } from '@/test/api/doorData';
import { toInstant, TOMORROW, type TestData } from '@/test/api/testData';

import type { AppDriver } from './support/app';
import { expect, test } from './support/fixtures';

const CHECK_IN_TIME = toInstant('13:10');

/** Arranges a session with a reservation of 2 spots, inside its check-in window. */
const createOpenDoor = async (app: AppDriver, data: TestData, displayName = 'Aisha Khan') => {
  const session = await data.createSession();
  const reservation = await reserveAs(data, session, displayName);
  await app.setTime(CHECK_IN_TIME);
  return { session, reservation, admin: session.mosque.admin };
};

test('the first scan checks in, and the second is refused', async ({ app, data }) => {
  const { session, reservation, admin } = await createOpenDoor(app, data);
  await app.open(getRosterPath(session), admin);
  await app.getButton('Scan codes').click();
  await app.getButton('Allow camera').click();

  await app.device.scanCode(reservation.code, 5);
  await expect(app.page.getByTestId('scan-result')).toContainText('Checked inAisha Khan2 spots');
  await app.page.waitForTimeout(RESCAN_INTERVAL_MS);
  await app.device.scanCode(reservation.code, 5);

  await expect(app.getText('Already checked in')).toBeVisible();
  expect(await data.getReservation(reservation.user, reservation)).toMatchObject({
    status: 'checked_in',
    checkedInBy: 'admin',
  });
});

test('the roster shows a scan after the scanner closes', async ({ app, data }) => {
  const { session, reservation, admin } = await createOpenDoor(app, data);
  await app.device.setState({ cameraPermission: 'granted' });
  await app.open(getRosterPath(session), admin);
  await app.getButton('Scan codes').click();
  await app.device.scanCode(reservation.code);

  await app.getButton('Back').click();

  await expect(app.getText('2 spots · 1:10 PM')).toBeVisible();
});

test('a volunteer goes from the Admin tab to a check-in', async ({ app, data }) => {
  const { session } = await createOpenDoor(app, data);
  await app.open('/', await createVolunteer(data, session));

  await app.getTab(/Admin/).click();
  await app.getButton('Roster').click();
  await app.getButton('Check in Aisha Khan').click();

  await expect(app.getText('2 inside')).toBeVisible();
});

test('a volunteer is refused the roster of another day', async ({ app, data }) => {
  const session = await data.createSession({ date: TOMORROW });
  await reserveAs(data, session, 'Aisha Khan');

  await app.open(
    `${getRosterPath(session)}&sessionId=${session.id}`,
    await createVolunteer(data, session),
  );

  await expect(app.getText('Your account does not have access to this.')).toBeVisible();
});

test('two taps add a walk-in to the count', async ({ app, data }) => {
  const { session, admin } = await createOpenDoor(app, data);
  await app.open(getRosterPath(session), admin);

  await app.getButton('Walk-in').click();
  await app.getButton('Add 3 people').click();

  await expect(app.getText('3 inside')).toBeVisible();
  await expect(app.getButton('Remove Walk-in, 3 spots')).toBeVisible();
});

test('undo frees the spots of a walk-in', async ({ app, data }) => {
  const { session, admin } = await createOpenDoor(app, data);
  await app.open(getRosterPath(session), admin);
  await app.getButton('Walk-in').click();
  await app.getButton('Add 3 people').click();

  await app.getButton('Undo').click();

  await expect(app.getText('Walk-in removed')).toBeVisible();
  expect(await data.getSpotsLeft(session)).toBe(48);
});

test('a walk-in that is retried after a lost response counts once', async ({ app, data, page }) => {
  const { session, admin } = await createOpenDoor(app, data);
  await app.open(getRosterPath(session), admin);
  await page.route('**/walk-ins', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.getButton('Walk-in').click();
  await app.getButton('Add 3 people').click();

  await app.getButton('Try again').click();

  await expect(app.getText('Walk-in added: 3 people')).toBeVisible();
  expect(await data.getSpotsLeft(session)).toBe(45);
});

test('the exported roster keeps its byte order mark and Arabic names', async ({ app, data }) => {
  const { session, admin } = await createOpenDoor(app, data, 'عائشة خان');
  await app.open(getRosterPath(session), admin);

  await app.getButton('Export roster').click();

  await expect
    .poll(async () => (await app.device.getRecords()).sharedFiles)
    .toEqual([
      {
        name: 'roster-2027-01-15-jumuah-1330.csv',
        mimeType: 'text/csv',
        text: expect.stringMatching(/^\uFEFF".*\r\n"عائشة خان","2"/),
      },
    ]);
});

test('a refused export shows the reason that the server gave', async ({ app, data, page }) => {
  const { session, admin } = await createOpenDoor(app, data);
  await app.open(getRosterPath(session), admin);
  await page.route('**/roster.csv', (route) =>
    route.fulfill({ status: 503, json: { code: 'SERVICE_UNAVAILABLE', message: 'Lock timeout.' } }),
  );

  await app.getButton('Export roster').click();

  await expect(app.getText('Saff is busy right now. Try again in a moment.')).toBeVisible();
});

test('a check-in at one door appears at the other', async ({ app, data, createApp }) => {
  const { session, admin } = await createOpenDoor(app, data);
  const otherApp = await createApp();
  await otherApp.setTime(CHECK_IN_TIME);
  await otherApp.open(getRosterPath(session), await createVolunteer(data, session));
  await expect(otherApp.getButton('Check in Aisha Khan')).toBeVisible();
  await app.open(getRosterPath(session), admin);

  await app.getButton('Check in Aisha Khan').click();

  await expect(otherApp.getText('2 inside')).toBeVisible();
  await expect(otherApp.getText('Checked in')).toBeVisible();
});

test('a change refetches only the page in view of a long roster', async ({ app, data, page }) => {
  const session = await data.createSession({ capacity: 300 });
  const reservation = await reserveAs(data, session, 'Zaynab');
  const { admin } = session.mosque;
  await app.setTime(CHECK_IN_TIME);
  for (let index = 0; index < 250; index += 1) {
    await admin.request('POST /sessions/{sessionId}/walk-ins', {
      path: { sessionId: session.id },
      body: { spots: 1, guestName: `Guest ${index}` },
    });
  }
  await app.open(getRosterPath(session), admin);
  await app.getText('Guest 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(app.getText('Zaynab')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const rosterRequests: string[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).pathname.endsWith('/roster')) rosterRequests.push(request.url());
  });

  await data.checkInAtDoor(session, reservation);

  await expect(app.getText('Checked in')).toBeInViewport();
  expect(rosterRequests).toHaveLength(1);
});
