import { toInstant } from '@/test/api/testData';

import { failRequests, stallRequests } from '../support/faults';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { createFriday, createNeighboringMosques, LONG_MOSQUE_NAME } from './sampleData';

test.describe('on a database of its own', () => {
  test.use({ database: 'empty' });

  test('the mosque list', async ({ app, data, page }) => {
    await app.open('/', await data.createUser());
    await app.getText('No mosques found').waitFor();
    await captureState(app, 'mosques-empty');

    const { user } = await createFriday(data);
    await createNeighboringMosques(data);
    await app.setTime(toInstant('12:48'));
    await app.device.setState({ locationPermission: 'blocked' });
    await app.open('/', user);
    await app.getText('Masjid as-Salam').waitFor();
    await captureState(app, 'mosques-location-denied', { withNarrow: true });

    await app.device.setState({ locationPermission: 'granted' });
    await app.open('/', user);
    await app.getText('Nearest to you').waitFor();
    await captureState(app, 'mosques', { withNarrow: true });

    await page.getByRole('searchbox').fill('Granada');
    await app.getText('No mosques found').waitFor();
    await captureState(app, 'mosques-no-match');
  });
});

test('the mosque list without data', async ({ app, data, page }) => {
  const user = await data.createUser();
  await stallRequests(page, /^\/mosques/);
  await app.open('/', user);
  await page.getByRole('progressbar').waitFor();
  await captureState(app, 'mosques-loading');

  await failRequests(page, /^\/mosques/);
  await app.open('/', user);
  await app.getButton('Try again').waitFor();
  await captureState(app, 'mosques-error');
});

test('the timetable', async ({ app, data }) => {
  const { user, mosque, maghrib, isha } = await createFriday(data);
  await app.setTime(toInstant('12:48'));
  await app.open(`/mosque/${mosque.id}`, user);
  await app.getText('English khutbah').waitFor();
  await captureState(app, 'timetable', { withNarrow: true });

  await app.getTab('Monday 18 January').click();
  await captureState(app, 'timetable-empty');

  await data.cancelSession(maghrib);
  await data.joinWaitlist(user, isha, 2);
  await app.setTime(toInstant('15:05'));
  await app.open(`/mosque/${mosque.id}`, user);
  await app.getText('Cancelled').waitFor();
  await captureState(app, 'timetable-evening', { withNarrow: true });
});

test('the timetable of a mosque in another time zone', async ({ app, data, page }) => {
  const mosque = await data.createMosque({ name: LONG_MOSQUE_NAME, timezone: 'Europe/Berlin' });
  await data.createSession({ mosque, prayer: 'maghrib', localTime: '18:00' });
  await app.open(`/mosque/${mosque.id}`, mosque.admin);
  await app.getText('CET').waitFor();
  await captureState(app, 'timetable-time-zone', { withNarrow: true });

  await stallRequests(page, /\/sessions$/);
  await app.open(`/mosque/${mosque.id}`, mosque.admin);
  await app.getText(LONG_MOSQUE_NAME).waitFor();
  await captureState(app, 'timetable-loading');
});

test('an unknown link', async ({ app, data }) => {
  await app.open('/unknown', await data.createUser());
  await app.getText('Nothing at this link').waitFor();
  await captureState(app, 'not-found');
});
