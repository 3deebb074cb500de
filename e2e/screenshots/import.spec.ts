import { listDates } from '@/lib/localDate';
import { TOMORROW, type TestMosque } from '@/test/api/testData';

import type { AppDriver } from '../support/app';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const PREVIEW_URL_PATTERN = '**/timetable/preview';

const YEAR_CSV = [
  "Date,Fajr Begins,Fajr Jama'at,Sunrise,Zuhr Jama'at,Asr Jama'at,Maghrib Jama'at,Isha Jama'at",
  ...listDates('2027-01-14', 352).map((date) => `${date},6:20,7:00,8:05,1:00,3:00,4:27,7:30`),
  '2027-02-29,6:20,7:00,8:05,1:00,3:00,4:27,7:30',
].join('\n');

const START_TIMES_CSV = [
  'Day,Weekday,Fajr,Dhuhr,Asr,Maghrib,Isha',
  '1,Mon,06:05,12:25,14:55,16:55,18:35',
  '2,Tue,06:04,12:25,14:57,16:57,18:37',
].join('\n');

const chooseFile = async (app: AppDriver, mosque: TestMosque, content: string) => {
  await app.device.setPickedFile('Timetable 2027.csv', content);
  await app.open(`/admin/${mosque.id}/import`, mosque.admin);
  await app.getButton('Choose a file').click();
};

test('file step', async ({ app, data }) => {
  const mosque = await data.createMosque();
  await app.open(`/admin/${mosque.id}/import`, mosque.admin);
  await app.getButton('Choose a file').waitFor();
  await captureState(app, 'import-file', { withNarrow: true });

  await app.device.setConnected(false);
  await captureState(app, 'import-file-offline');
  await app.device.setConnected(true);

  await app.getButton('Paste rows instead').click();
  await app.getField('Timetable rows').fill(START_TIMES_CSV);
  await captureState(app, 'import-paste');
});

test('reading', async ({ app, data, page }) => {
  await page.route(PREVIEW_URL_PATTERN, () => {});
  await chooseFile(app, await data.createMosque(), YEAR_CSV);
  await captureState(app, 'import-reading');
});

test('unusable file', async ({ app, data }) => {
  await chooseFile(app, await data.createMosque(), 'Date,Fajr\n1 Ramadan,5:30');
  await app.getButton('Choose another file').waitFor();
  await captureState(app, 'import-file-error');
});

test('start times without a year or month', async ({ app, data, page }) => {
  await chooseFile(app, await data.createMosque(), START_TIMES_CSV);
  await app.getButton(/^Year/).click();
  await page.getByRole('radio', { name: '2027' }).click();
  await captureState(app, 'import-date-questions');

  await app.getButton(/^Month/).click();
  await page.getByRole('radio', { name: /^Apr/ }).click();
  await app.getButton('Continue').click();
  await app.getText('2 days found').waitFor();
  await captureState(app, 'import-weekday-mismatch');

  await app.getField('Minutes to add to Fajr').fill('200');
  await app.getButton('Continue').click();
  await app.getField('Minutes to add to Isha').scrollIntoViewIfNeeded();
  await captureState(app, 'import-start-times', { withNarrow: true });
});

test('a year, from its columns to the result', async ({ app, data }) => {
  test.slow();
  const mosque = await data.createMosque();
  const tomorrow = { mosque, date: TOMORROW };
  await data.createSession({ ...tomorrow, prayer: 'fajr', localTime: '07:00' });
  await data.createSession({ ...tomorrow, prayer: 'maghrib', localTime: '16:15' });
  await data.cancelSession(
    await data.createSession({ ...tomorrow, prayer: 'isha', localTime: '19:30' }),
  );
  await chooseFile(app, mosque, YEAR_CSV);
  await app.getText('352 days found').waitFor();
  await captureState(app, 'import-columns', { withNarrow: true });

  await app.getButton(/^Fajr/).click();
  await captureState(app, 'import-column-choice');
  await app.page.getByRole('radio', { name: /^Fajr Jama/ }).click();

  await app.getButton('Continue').click();
  await app.getField('Spots per prayer').fill('300');
  await app.getButton('Add a Jumu’ah time').click();
  await app.getButton('Add a Jumu’ah time').click();
  await captureState(app, 'import-capacity', { withNarrow: true });

  await app.getButton('Show preview').click();
  await app.getButton(/^Import \d+ prayer times/).waitFor();
  await captureState(app, 'import-preview', { withNarrow: true });
  await app.getText('Sunday 17 January').scrollIntoViewIfNeeded();
  await captureState(app, 'import-preview-days', { withNarrow: true });

  await app.getButton('14 Jan – 17 Jan 2027').click();
  await captureState(app, 'import-weeks');
  await app.page.getByRole('radio', { name: /^18 Jan/ }).click();

  await app.getButton(/^Import \d+ prayer times/).click();
  await app.getText('Timetable imported').waitFor();
  await captureState(app, 'import-result');
});
