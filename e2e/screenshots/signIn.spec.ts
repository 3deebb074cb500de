import { createUniqueEmail } from '@/test/api/testData';

import { stallRequests } from '../support/faults';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';

test('sign-in', async ({ app, data }) => {
  const email = createUniqueEmail();
  await app.open();
  await app.getField('E-mail address').waitFor();
  await captureState(app, 'sign-in', { withNarrow: true });

  await app.getField('E-mail address').fill('maryam');
  await app.getButton('Send my code').click();
  await captureState(app, 'sign-in-invalid');

  await app.getField('E-mail address').fill(email);
  await app.getButton('Send my code').click();
  await app.getField('6-digit code').fill('204');
  await captureState(app, 'sign-in-code', { withNarrow: true });

  const code = await data.getSignInCode(email);
  await app.getField('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await app.getText(/wrong or has expired/).waitFor();
  await captureState(app, 'sign-in-code-wrong');

  await app.getField('6-digit code').fill(code);
  await app.getField('Display name').waitFor();
  await captureState(app, 'sign-in-name', { withNarrow: true });
});

test('sign-in with a slow server', async ({ app, page }) => {
  await stallRequests(page, /^\/auth\/code/);
  await app.open();
  await app.getField('E-mail address').fill('maryam@example.com');
  await app.getButton('Send my code').click();
  await captureState(app, 'sign-in-submitting');

  await app.getButton('Try again').waitFor({ timeout: 15_000 });
  await captureState(app, 'sign-in-timeout');
});
