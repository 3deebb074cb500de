import { OPERATOR_EMAIL } from '@/test/api/testServer';

import { expect, test } from './support/fixtures';

test('deleting an account frees its reserved spots', async ({ app, data }) => {
  const { user, session } = await data.createReservation({ capacity: 10, spots: 3 });
  await app.open('/settings', user);

  await app.getButton('Delete account').click();
  await app.getButton('Delete my account').click();

  await expect(app.getButton('Send my code')).toBeVisible();
  expect(await data.getSpotsLeft(session)).toBe(10);
});

test('an operator suspends a mosque, which leaves the list', async ({ app, data, page }) => {
  const operator = await data.createUser({ email: OPERATOR_EMAIL });
  const { name } = await data.createMosque({ name: `Masjid ${crypto.randomUUID()}` });
  await app.open('/admin', operator);
  await app.getTab('All mosques').click();
  await page.getByRole('searchbox').fill(name);
  await app.getButton(new RegExp(name)).click();

  await app.getButton('Suspend mosque').click();
  await app.getText(/takes no new reservations/).waitFor();
  await app.getButton('Suspend mosque').click();

  await expect(app.getText('Suspended')).toBeVisible();
  expect((await operator.request('GET /mosques', { query: { q: name } })).items).toEqual([]);
});
