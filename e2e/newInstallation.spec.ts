import { OPERATOR_EMAIL } from '@/test/api/testServer';
import type { TestData } from '@/test/api/testData';

import type { AppDriver } from './support/app';
import { expect, test } from './support/fixtures';

test.use({ database: 'empty' });

const signIn = async (app: AppDriver, data: TestData, email: string) => {
  await app.open();
  await app.getField('E-mail address').fill(email);
  await app.getButton('Send my code').click();
  await app.getField('6-digit code').waitFor();
  await app.getField('6-digit code').fill(await data.getSignInCode(email));
  return app;
};

const signUp = async (app: AppDriver, data: TestData, email: string, displayName: string) => {
  await signIn(app, data, email);
  await app.getField('Display name').fill(displayName);
  await app.getButton('Continue').click();
  return app;
};

test('an empty database reaches a checked-in worshipper through the app alone', async ({
  createApp,
  data,
}) => {
  test.slow();
  const admin = await signUp(await createApp(), data, 'imran@example.com', 'Imran');

  await test.step('request', async () => {
    await admin.getButton('Register a mosque').click();
    await admin.getField('Mosque name').fill('Masjid al-Falah');
    await admin.getField('Address').fill('12 Orchard Road');
    await admin.getButton('Use my location').click();
    await expect(admin.getField('Latitude')).not.toBeEmpty();
    await admin.getButton('Send request').click();
    await admin.getText('Request sent').waitFor();
  });

  await test.step('approve', async () => {
    const operator = await signIn(await createApp(), data, OPERATOR_EMAIL);
    await operator.getTab('Admin').click();
    await operator.getButton(/Masjid al-Falah/).click();
    await operator.getButton('Approve mosque').click();
    await operator.getText('No requests waiting').waitFor();
  });

  await test.step('schedule', async () => {
    await admin.open('/admin');
    await admin.getButton('Add prayer times').click();
    await admin.getButton('Add session').first().click();
    await admin.page.getByRole('radio', { name: 'Jumu’ah' }).click();
    await admin.getField('Iqamah time').fill('12:45');
    await admin.getField('Capacity').fill('40');
    await admin.getButton('Add 1 session').click();
    await admin.getButton(/Jumu’ah.*12:45/).waitFor();
  });

  const worshipper = await signUp(await createApp(), data, 'maryam@example.com', 'Maryam');

  await test.step('reserve', async () => {
    await worshipper.getButton(/Masjid al-Falah/).click();
    await worshipper.getButton(/^Jumu’ah.*40 left/).click();
    await worshipper.getButton('Reserve 1 spot').click();
  });

  await test.step('scan', async () => {
    const code = await worshipper.getField(/^Check-in code/).innerText();
    await admin.device.setState({ cameraPermission: 'granted' });
    await admin.getTab('Roster').click();
    await admin.getButton('Scan codes').click();
    await admin.getButton(/torch/i).waitFor();
    await admin.device.scanCode(code.replace(' ', ''));
    await admin.getText('Checked in').first().waitFor();
  });

  await expect(worshipper.getText('Checked in at 12:00 PM')).toBeVisible({ timeout: 30_000 });
});
