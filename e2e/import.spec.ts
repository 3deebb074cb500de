import type { TestMosque } from '@/test/api/testData';

import type { AppDriver } from './support/app';
import { expect, test } from './support/fixtures';

const TIMETABLE_CSV = `Masjid al-Falah timetable
Date,Fajr,Fajr Jama'at,Zuhr,Zuhr Jama'at,Asr,Asr Jama'at
15/01/2027,6.20,7.00,12.20,1.00,2.30,3.00
16/01/2027,6.19,7.00,12.20,1.00,2.32,3.00
`;

const openImport = (app: AppDriver, mosque: TestMosque) =>
  app.open(`/admin/${mosque.id}/import`, mosque.admin);

const showPreview = async (app: AppDriver) => {
  await app.getButton('Continue').click();
  await app.getField('Spots per prayer').fill('120');
  await app.getButton('Show preview').click();
};

const previewFile = async (app: AppDriver, mosque: TestMosque) => {
  await app.device.setPickedFile('timetable.csv', TIMETABLE_CSV);
  await openImport(app, mosque);
  await app.getButton('Choose a file').click();
  await showPreview(app);
};

const importFile = async (app: AppDriver, mosque: TestMosque) => {
  await previewFile(app, mosque);
  await app.getButton('Import 5 prayer times').click();
  await expect(app.getText('Timetable imported')).toBeVisible();
};

test('a worshipper reserves a session that the administrator imported', async ({ app, data }) => {
  const mosque = await data.createMosque();
  await importFile(app, mosque);

  await app.open(`/mosque/${mosque.id}`, await data.createUser());
  await app.getButton(/^Asr.*3:00 PM.*120 left/).click();
  await app.getButton('Reserve 1 spot').click();

  await expect(app.getText('Reserved')).toBeVisible();
});

test('the schedule lists the imported sessions after the last step', async ({ app, data }) => {
  const mosque = await data.createMosque();
  await app.device.setPickedFile('timetable.csv', TIMETABLE_CSV);
  await app.open(`/admin/${mosque.id}`, mosque.admin);

  await app.getButton('Import a timetable').click();
  await app.getButton('Choose a file').click();
  await showPreview(app);
  await app.getButton('Import 5 prayer times').click();
  await app.getButton('Done').click();

  await expect(app.getButton(/Asr.*3:00 PM/)).toHaveCount(2);
});

test('the same file has nothing to import a second time', async ({ app, data }) => {
  const mosque = await data.createMosque();
  await importFile(app, mosque);

  await previewFile(app, mosque);

  await expect(app.getButton('Nothing to import')).toBeDisabled();
});

test('pasted rows without a year are previewed in the chosen year', async ({ app, data, page }) => {
  await openImport(app, await data.createMosque());

  await app.getButton('Paste rows instead').click();
  await app.getField('Timetable rows').fill('التاريخ\tالعصر\n٢ مارس\t٤:٣٠');
  await app.getButton('Read these rows').click();
  await app.getButton(/^Year/).click();
  await page.getByRole('radio', { name: '2027' }).click();
  await app.getButton('Continue').click();
  await app.getText('1 day found').waitFor();
  await showPreview(app);

  await expect(app.getText('Tuesday 2 March')).toBeVisible();
  await expect(app.getText('4:30 PM')).toBeVisible();
});
