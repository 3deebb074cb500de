import { createUniqueEmail } from '@/test/api/testData';

import { expect, test } from './support/fixtures';

test('a new user signs in with the e-mailed code and a display name', async ({ app, data }) => {
  const email = createUniqueEmail();
  await app.open();

  await app.getField('E-mail address').fill(email);
  await app.getButton('Send my code').click();
  await app.getField('6-digit code').waitFor();
  await app.getField('6-digit code').fill(await data.getSignInCode(email));
  await app.getField('Display name').fill('Maryam');
  await app.getButton('Continue').click();

  await expect(app.page.getByRole('heading', { name: 'Mosques', exact: true })).toBeVisible();
});

test.describe('on a new installation', () => {
  test.use({ database: 'empty' });

  test('no mosque is listed', async ({ app, data }) => {
    await app.open('/', await data.createUser());

    await expect(app.getText('No mosques found')).toBeVisible();
  });
});
