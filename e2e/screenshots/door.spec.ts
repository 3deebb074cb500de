import { createVolunteer, getRosterPath, getScannerPath, reserveAs } from '@/test/api/doorData';
import { toInstant, type TestData } from '@/test/api/testData';

import type { AppDriver } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

/** Arranges a Friday with a few reservations, and sets the clock inside its check-in window. */
const createFriday = async (app: AppDriver, data: TestData) => {
  const mosque = await data.createMosque({ name: 'Masjid an-Noor' });
  const session = await data.createSession({ mosque, capacity: 30 });
  const laterSession = await data.createSession({ mosque, localTime: '14:30', capacity: 300 });
  await data.createSession({ mosque, prayer: 'maghrib', localTime: '16:25', capacity: 200 });
  await data.createSession({ mosque, prayer: 'isha', localTime: '19:30', capacity: 200 });
  const aisha = await reserveAs(data, session, 'Aisha Khan', 3, 'With Sara and Yusuf');
  const bilal = await reserveAs(data, session, 'Bilal Osman', 1);
  await reserveAs(data, session, 'Hamza Ali', 2);
  const idris = await reserveAs(data, session, 'Idris Yusuf', 4);
  const layla = await reserveAs(data, session, 'Layla Noor', 2);
  await reserveAs(data, session, 'Muhammad Abdurrahman al-Hussaini Siddiqi', 5);
  const omar = await reserveAs(data, laterSession, 'Omar Farouk', 2);
  await data.cancel(layla.user, layla);
  await app.setTime(toInstant('12:44'));
  await data.checkInAtDoor(session, bilal);
  await data.checkInAtDoor(session, idris);
  return { session, laterSession, admin: mosque.admin, aisha, bilal, layla, omar };
};

test('roster', async ({ app, data }) => {
  const { session, admin } = await createFriday(app, data);
  await app.open(getRosterPath(session), admin);
  await expect(app.getText('Aisha Khan')).toBeVisible();
  await captureState(app, 'roster', { withNarrow: true });

  await app.getField('Name or code').fill('yusuf');
  await expect(app.getText('Aisha Khan')).toBeHidden();
  await captureState(app, 'roster-search');
  await app.getField('Name or code').fill('zzz');
  await expect(app.getText('No one matches')).toBeVisible();
  await captureState(app, 'roster-no-match');
  await app.getButton('Clear search').click();

  await app.getButton(/^Change prayer/).click();
  await captureState(app, 'roster-chooser', { withNarrow: true });
  await app.page.getByRole('radio', { name: /Isha/ }).click();
  await expect(app.getText('No reservations yet')).toBeVisible();
  await captureState(app, 'roster-empty');
});

test('roster without a connection, and after check-in closes', async ({ app, data }) => {
  const { session, admin } = await createFriday(app, data);
  await app.open(getRosterPath(session), admin);
  await expect(app.getText('Aisha Khan')).toBeVisible();
  await app.device.setConnected(false);
  await captureState(app, 'roster-offline', { withNarrow: true });

  await app.device.setConnected(true);
  await app.setTime(toInstant('14:01'));
  await expect(app.getButton('Next prayer')).toBeVisible();
  await captureState(app, 'roster-closed');
});

test('roster while loading, after an error and with no session', async ({ app, data, page }) => {
  const mosque = await data.createMosque();
  await app.open(getRosterPath({ mosque }), mosque.admin);
  await expect(app.getText('No prayers this week')).toBeVisible();
  await captureState(app, 'roster-no-sessions');

  await page.route('**/sessions?*', () => {});
  await app.open(getRosterPath({ mosque }), mosque.admin);
  await expect(app.getTab('Roster')).toBeVisible();
  await captureState(app, 'roster-loading');
  await expect(app.getButton('Try again')).toBeVisible();
  await captureState(app, 'roster-error');
});

test('walk-ins', async ({ app, data, page }) => {
  const { session } = await createFriday(app, data);
  await app.open(getRosterPath(session), await createVolunteer(data, session));
  await app.getButton('Walk-in').click();
  await captureState(app, 'walk-in', { withNarrow: true });

  await page.route('**/walk-ins', () => {}, { times: 1 });
  await app.getButton('Add 3 people').click();
  await expect(app.getButton('Add someone else')).toBeVisible();
  await captureState(app, 'walk-in-unanswered');

  await app.getButton('Try again').click();
  await expect(app.getButton('Undo')).toBeVisible();
  await captureState(app, 'walk-in-added', { withNarrow: true });

  await app.getButton(/^Remove Walk-in/).click();
  await captureState(app, 'walk-in-remove');
});

test('scanner results', async ({ app, data }) => {
  const { session, admin, aisha, bilal, layla, omar } = await createFriday(app, data);
  await app.device.setState({ cameraPermission: 'granted' });
  await app.open(getScannerPath(session), admin);
  await expect(app.getButton('Turn torch on')).toBeVisible();
  await captureState(app, 'scanner', { withNarrow: true });

  for (const [name, code, title] of [
    ['checked-in', aisha.code, 'Checked in'],
    ['already-checked-in', bilal.code, 'Already checked in'],
    ['wrong-session', omar.code, 'Wrong time'],
    ['cancelled', layla.code, 'Cancelled'],
    ['unknown', 'K7M4PX29', 'Unknown code'],
    ['foreign', 'https://example.com', 'Not a Saff code'],
  ] as const) {
    await app.device.scanCode(code);
    await expect(app.getText(title)).toBeVisible();
    await captureState(app, `scanner-${name}`, { withNarrow: name === 'wrong-session' });
  }
});

test('scanner outside the window and without an answer', async ({ app, data, page }) => {
  const { laterSession, admin, aisha, omar } = await createFriday(app, data);
  await app.device.setState({ cameraPermission: 'granted' });
  await app.open(getScannerPath(laterSession), admin);
  await app.device.scanCode(omar.code);
  await expect(app.getText('Too early')).toBeVisible();
  await app.getButton('Turn torch on').click();
  await captureState(app, 'scanner-too-early');

  await page.route('**/checkin', () => {});
  await app.device.scanCode(aisha.code);
  await captureState(app, 'scanner-pending');
  await expect(app.getText('Not confirmed')).toBeVisible();
  await captureState(app, 'scanner-unanswered');
  await app.device.setConnected(false);
  await captureState(app, 'scanner-offline', { withNarrow: true });
});

test('scanner without the camera', async ({ app, data }) => {
  const { session, admin, aisha } = await createFriday(app, data);
  await app.device.setState({ permissionResponse: 'blocked' });
  await app.open(getScannerPath(session), admin);
  await expect(app.getButton('Allow camera')).toBeVisible();
  await captureState(app, 'scanner-permission');
  await app.getButton('Allow camera').click();
  await captureState(app, 'scanner-denied', { withNarrow: true });

  await app.getButton('Type a code').click();
  await app.getField('Check-in code').fill('K7M4');
  await app.getButton('Check in').click();
  await captureState(app, 'scanner-code-invalid');
  await app.getField('Check-in code').fill(aisha.code);
  await app.getButton('Check in').click();
  await expect(app.getText('Checked in')).toBeVisible();
  await captureState(app, 'scanner-typed', { withNarrow: true });
});
