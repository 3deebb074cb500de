import { listDates } from '@/lib/localDate';
import { getRosterPath, getScannerPath, reserveAs } from '@/test/api/doorData';
import { toInstant, TODAY } from '@/test/api/testData';

import type { AppDriver } from '../support/app';
import { t } from '../support/arabic';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { createFriday, createNeighboringMosques, LONG_MOSQUE_NAME } from './sampleData';

const ARABIC_MOSQUE_NAME = 'مسجد النور';

const TIMETABLE_CSV = [
  'التاريخ,الفجر,الظهر,Asr Iqamah,المغرب,العشاء',
  ...listDates(TODAY, 14).map((date) => `${date},7:00,1:00,3:10,4:27,7:30`),
  '2027-02-29,7:00,1:00,3:00,4:27,7:30',
].join('\n');

test.use({ locale: 'ar' });
test.slow();

const capture = (app: AppDriver, name: string) => captureState(app, name, { withNarrow: true });

const captureSheet = async (app: AppDriver, buttonName: string | RegExp, name: string) => {
  await app.getButton(buttonName).first().click();
  await capture(app, name);
  await app.getButton(t('common.close')).click();
};

test('sign-in', async ({ app }) => {
  await app.open();
  await app.getField(t('auth.emailLabel')).fill('7maryam@example.com');
  await capture(app, 'sign-in');

  await app.getButton(t('auth.sendCode')).click();
  await app.getField(t('auth.codeLabel')).fill('123');
  await capture(app, 'sign-in-code');
});

test('reserving', async ({ app, data }) => {
  const { user, mosque, maghrib } = await createFriday(data, ARABIC_MOSQUE_NAME);
  await app.open(`/mosque/${mosque.id}`, user);
  await app.getText(/English khutbah/).waitFor();
  await capture(app, 'mosque');

  await app.open(`/reserve?mosqueId=${mosque.id}&sessionId=${maghrib.id}`, user);
  await app.getButton(t('common.increase')).click();
  await app.getField(t('reserve.noteLabel')).fill('مريم ويوسف');
  await capture(app, 'reserve');
  await captureSheet(app, t('reserve.help.open'), 'reserve-help');
});

test('reservations', async ({ app, data }) => {
  const { user, reservation, asr, isha } = await createFriday(data, LONG_MOSQUE_NAME);
  await data.joinWaitlist(user, isha, 3);
  await data.cancel(user, await data.reserve(user, asr));
  await app.setTime(toInstant('12:48'));
  await app.open('/reservations', user);
  await app.getText(t('reservations.upcoming')).waitFor();
  await capture(app, 'reservations');

  await app.open(`/reservation/${reservation.id}`, user);
  await app.getButton(t('reservations.switch.action')).waitFor();
  await capture(app, 'reservation');
  for (const name of ['change', 'switch', 'cancel'] as const) {
    await captureSheet(app, t(`reservations.${name}.action`), `reservation-${name}`);
  }
});

test('settings', async ({ app, data }) => {
  await app.open(
    '/settings',
    await data.createUser({ displayName: 'مريم حسن', email: 'maryam.hassan@example.com' }),
  );
  await app.getText('مريم حسن').waitFor();
  await capture(app, 'settings');
  await captureSheet(app, /^اللغة/, 'settings-language');

  await app.getButton(t('settings.privacy.title')).click();
  await capture(app, 'privacy');
  await app.open('/register-mosque');
  await app.getField(t('profile.name')).waitFor();
  await capture(app, 'register');
});

test('mosque admin', async ({ app, data }) => {
  const { mosque } = await createFriday(data, ARABIC_MOSQUE_NAME);
  await app.open('/admin', mosque.admin);
  await app.getButton(t('admin.roster')).waitFor();
  await capture(app, 'admin-home');

  await app.getButton(t('admin.schedule')).click();
  await app.getText(/English khutbah/).waitFor();
  await capture(app, 'schedule');
  await captureSheet(app, /English khutbah/, 'schedule-session');
  await captureSheet(app, /^إضافة موعد يوم/, 'schedule-add');

  await app.getTab(t('schedule.frame.tab.profile')).click();
  await capture(app, 'profile');
  await app.getText(t('profile.hijriOffset')).scrollIntoViewIfNeeded();
  await capture(app, 'profile-settings');
});

test('door', async ({ app, data }) => {
  const { mosque, jumuah, secondJumuah } = await createFriday(data);
  const aisha = await reserveAs(data, jumuah, 'عائشة خان', 3, 'مع سارة ويوسف');
  const bilal = await reserveAs(data, jumuah, 'Bilal Osman', 1);
  const omar = await reserveAs(data, secondJumuah, 'عمر فاروق', 2);
  await app.setTime(toInstant('12:44'));
  await data.checkInAtDoor(jumuah, bilal);
  await app.device.setState({ cameraPermission: 'granted' });
  await app.open(getRosterPath(jumuah), mosque.admin);
  await app.getText('عائشة خان').waitFor();
  await capture(app, 'roster');
  await captureSheet(app, /^تغيير الصلاة/, 'roster-chooser');
  await captureSheet(app, t('door.walkIn.label'), 'walk-in');

  await app.open(getScannerPath(jumuah), mosque.admin);
  await app.device.scanCode(aisha.code);
  await app.getText(t('door.result.checkedIn')).waitFor();
  await app.device.scanCode(omar.code);
  await app.getText(t('door.result.wrongSession')).waitFor();
  await capture(app, 'scanner');
});

test('import', async ({ app, data }) => {
  const { mosque } = await createFriday(data);
  await app.device.setPickedFile('2027 timetable.csv', TIMETABLE_CSV);
  await app.open(`/admin/${mosque.id}/import`, mosque.admin);
  await app.getButton(t('import.file.choose')).waitFor();
  await capture(app, 'import-file');

  await app.getButton(t('import.file.choose')).click();
  await app.getText(t('import.columns.title')).waitFor();
  await capture(app, 'import-columns');

  await app.getButton(t('common.continue')).click();
  await app.getField(t('import.capacity.label')).fill('300');
  await app.getButton(t('import.capacity.addJumuahTime')).click();
  await capture(app, 'import-capacity');

  await app.getButton(t('import.capacity.submit')).click();
  await app.getButton(t('import.preview.nextWeek')).waitFor();
  await capture(app, 'import-preview');
});

test.describe('on a database of its own', () => {
  test.use({ database: 'empty' });

  test('mosque list and operator review', async ({ app, data }) => {
    const { user } = await createFriday(data, ARABIC_MOSQUE_NAME);
    await createNeighboringMosques(data);
    await app.device.setState({ locationPermission: 'granted' });
    await app.open('/', user);
    await app.getText(/Masjid as-Salam/).waitFor();
    await capture(app, 'mosques');

    const operator = await data.signInOperator();
    await operator.request('PATCH /me', { body: { displayName: 'صفية' } });
    await data.registerMosque();
    await app.open('/admin', operator);
    await captureSheet(app, /Masjid al-Falah/, 'operator-review');
  });
});
