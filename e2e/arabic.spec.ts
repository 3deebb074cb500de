import { createUniqueEmail } from '@/test/api/testData';

import { t } from './support/arabic';
import { expect, test } from './support/fixtures';

test.describe('on a phone set to Arabic', () => {
  test.use({ locale: 'ar' });

  test('a new user signs in, reserves and is e-mailed in Arabic', async ({ app, data, server }) => {
    const email = createUniqueEmail();
    const session = await data.createSession();
    await app.open();

    await app.getField('البريد الإلكتروني').fill(email);
    await app.getButton('إرسال الرمز').click();
    await app.getField(t('auth.codeLabel')).waitFor();
    await app.getField(t('auth.codeLabel')).fill(await data.getSignInCode(email));
    await app.getField('الاسم الظاهر').fill('مريم');
    await app.getButton('متابعة').click();
    await app.getField(t('mosques.searchPlaceholder')).waitFor();
    await app.open(`/reserve?mosqueId=${session.mosqueId}&sessionId=${session.id}`);
    await app.getButton('زيادة').click();
    await app.getButton('حجز مكانين').click();
    await app.getButton('مشاركة مع الأهل').waitFor();
    await data.cancelSession(session);
    await server.runJobs();

    const { emails } = await server.getOutbox();
    expect(emails.filter(({ to }) => to === email).map(({ subject }) => subject)).toEqual([
      'رمز الدخول إلى «صف»',
      expect.stringContaining('أُلغيت صلاة الجمعة'),
    ]);
  });
});

test.describe('choosing Arabic in Settings', () => {
  test('mirrors the layout', async ({ app, data, page }) => {
    await app.open('/settings', await data.createUser());

    await app.getButton(/^Language/).click();
    await page.getByRole('radio', { name: /العربية/ }).click();

    await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
    expect(await app.device.getRecords()).toMatchObject({ layoutDirection: 'rtl' });
  });

  test('tells the server', async ({ app, data, page }) => {
    const user = await data.createUser();
    await app.open('/settings', user);

    await app.getButton(/^Language/).click();
    await page.getByRole('radio', { name: /العربية/ }).click();

    await expect.poll(() => user.request('GET /me')).toMatchObject({ language: 'ar' });
  });
});
