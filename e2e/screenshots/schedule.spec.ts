import type { Route } from '@playwright/test';

import type { Schemas } from '@/test/api/routes';
import { TODAY, type TestData } from '@/test/api/testData';

import type { AppDriver } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const DAILY_TIMES: [Schemas['Prayer'], string][] = [
  ['fajr', '07:00'],
  ['asr', '15:00'],
  ['maghrib', '16:27'],
  ['isha', '19:30'],
];

test.use({ database: 'empty' });

/** Fills Thursday to Saturday of the current week, and opens Mosque Admin on Friday at noon. */
const openBusyMosque = async (app: AppDriver, data: TestData, tab: string) => {
  await app.setTime('2027-01-14T05:00:00Z');
  const admin = await data.createUser({ email: 'imran@example.com' });
  const mosque = await data.createMosque({ name: 'Masjid an-Noor' }, admin);
  const path = { mosqueId: mosque.id };
  for (const [prayer, localTime] of DAILY_TIMES) {
    await mosque.admin.request('POST /mosques/{mosqueId}/sessions/repeat', {
      path,
      body: { prayer, localTime, capacity: 120, dates: ['2027-01-14', TODAY, '2027-01-16'] },
    });
  }
  await data.bookSpots(await data.createSession({ mosque, note: 'English khutbah' }), 44);
  await data.bookSpots(await data.createSession({ mosque, localTime: '14:15' }), 15);
  await data.cancelSession(await data.createSession({ mosque, localTime: '14:45' }));
  for (const email of ['bilal@example.com', 'hamza.ali@example.com']) {
    await mosque.admin.request('POST /mosques/{mosqueId}/admins', {
      path,
      body: { email, role: 'volunteer' },
    });
  }
  await app.setTime(`${TODAY}T12:00:00Z`);
  await app.open(`/admin/${mosque.id}?tab=${tab}`, mosque.admin);
};

test('week', async ({ app, data }) => {
  await openBusyMosque(app, data, 'schedule');
  await expect(app.getText('English khutbah')).toBeVisible();
  await captureState(app, 'schedule', { withNarrow: true });

  await app.getButton('Show the week after').click();
  await expect(app.getButton('Copy last week')).toBeVisible();
  await captureState(app, 'schedule-empty', { withNarrow: true });

  await app.getButton('Copy last week').click();
  await captureState(app, 'schedule-copy', { withNarrow: true });

  await app.getButton('Copy sessions').click();
  await expect(app.getText('Week copied')).toBeVisible();
  await captureState(app, 'schedule-copy-summary');

  await app.getButton('Show 18 – 24 Jan').click();
  await expect(app.getText('Monday 18 January')).toBeVisible();
  await app.device.setConnected(false);
  await captureState(app, 'schedule-offline', { withNarrow: true });
});

test('loading and failed week', async ({ app, data, page }) => {
  const mosque = await data.createMosque({ name: 'Masjid an-Noor' });
  const stalledRoutes: Route[] = [];
  await page.route(/\/sessions\?/, (route) => stalledRoutes.push(route));
  await app.open(`/admin/${mosque.id}`, mosque.admin);
  await expect(app.getText('This week')).toBeVisible();
  await captureState(app, 'schedule-loading');

  for (const route of stalledRoutes) {
    await route.fulfill({ status: 503, json: { code: 'SERVICE_UNAVAILABLE', message: '' } });
  }
  await expect(app.getText('This did not load')).toBeVisible();
  await captureState(app, 'schedule-error');
});

test('new session', async ({ app, data, page }) => {
  await openBusyMosque(app, data, 'schedule');
  await app.getButton('Add a session on Friday 15 January').click();
  await page.getByRole('radio', { name: 'Taraweeh' }).click();
  await page.getByRole('checkbox', { name: 'Saturday 16 January' }).click();
  await expect(app.getButton('Add 2 sessions')).toBeVisible();
  await captureState(app, 'schedule-add', { withNarrow: true });

  await app.getField('Iqamah time').fill('11:00');
  await page.getByRole('checkbox', { name: 'Saturday 16 January' }).click();
  await app.getButton('Add 1 session').click();
  await expect(app.getText('This time has already passed.')).toBeVisible();
  await app.getField('Note (optional)').focus();
  await captureState(app, 'schedule-add-invalid', { withNarrow: true });
});

test('existing session', async ({ app, data }) => {
  await openBusyMosque(app, data, 'schedule');
  await app.getButton(/English khutbah/).click();
  await captureState(app, 'schedule-session', { withNarrow: true });

  await app.getButton('Cancel session').click();
  await captureState(app, 'schedule-cancel', { withNarrow: true });

  await app.getButton('Keep session').click();
  await app.getButton('Edit session').click();
  await app.getField('Capacity').fill('20');
  await app.getButton('Save changes').click();
  await expect(app.getText(/capacity cannot be lower/)).toBeVisible();
  await captureState(app, 'schedule-edit-invalid', { withNarrow: true });
});

test('profile', async ({ app, data, page }) => {
  await openBusyMosque(app, data, 'profile');
  await expect(app.getField('Mosque name')).toBeVisible();
  await captureState(app, 'profile', { withNarrow: true });

  await app.getButton('Time zone').click();
  await page.getByRole('searchbox').fill('europe');
  await captureState(app, 'profile-timezone');

  await page.getByRole('radio', { name: /London/ }).click();
  await app.getField('Spots per reservation').fill('40');
  await app.getButton('Save changes').click();
  await captureState(app, 'profile-invalid', { withNarrow: true });
});

test('team', async ({ app, data }) => {
  await openBusyMosque(app, data, 'profile');
  await app.getText(/^Volunteers check people in/).scrollIntoViewIfNeeded();
  await captureState(app, 'team', { withNarrow: true });

  await app.getButton('Remove bilal@example.com').click();
  await captureState(app, 'team-remove');

  await app.getButton('Go back').click();
  await app.getButton('Add a volunteer').click();
  await captureState(app, 'team-add');
});

test('registration', async ({ app, data }) => {
  await app.device.setState({ locationPermission: 'blocked', permissionResponse: 'blocked' });
  await app.open('/register-mosque', await data.createUser());
  await expect(app.getField('Mosque name')).toBeVisible();
  await captureState(app, 'register', { withNarrow: true });

  await app.getButton('Send request').click();
  await app.getButton('Use my location').click();
  await app.getButton('Open settings').scrollIntoViewIfNeeded();
  await captureState(app, 'register-invalid', { withNarrow: true });

  await app.getField('Mosque name').fill('Masjid an-Noor');
  await app.getField('Address').fill('12 Orchard Road, Birmingham');
  await app.getField('Latitude').fill('52.47, -1.856');
  await app.getButton('Send request').click();
  await expect(app.getText('Request sent')).toBeVisible();
  await captureState(app, 'register-sent', { withNarrow: true });
});

test('no role', async ({ app, data }) => {
  await app.open(`/admin/${(await data.createMosque()).id}`, await data.createUser());
  await expect(app.getButton('Go back')).toBeVisible();
  await captureState(app, 'admin-no-access');
});
