import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { LONG_MOSQUE_NAME } from './sampleData';

test('Settings', async ({ app, data }) => {
  const user = await data.createUser({ displayName: 'Maryam Hassan', email: 'maryam@example.com' });
  await app.device.setState({ notificationsPermission: 'granted' });
  await app.open('/settings', user);
  await app.getText('Maryam Hassan').waitFor();
  await captureState(app, 'settings', { withNarrow: true });

  for (const [row, name] of [
    [/Maryam Hassan/, 'name'],
    [/^Theme/, 'theme'],
    ['Sign out', 'sign-out'],
    ['Delete account', 'delete'],
  ] as const) {
    await app.getButton(row).click();
    await captureState(app, `settings-${name}`);
    await app.getButton('Close').click();
  }

  await app.getButton('Privacy').click();
  await captureState(app, 'privacy');
});

test('Settings with registration requests', async ({ app, data }) => {
  const user = await data.createUser();
  const operator = await data.signInOperator();
  await data.registerMosque({ name: LONG_MOSQUE_NAME }, user);
  const { id } = await data.registerMosque({}, user);
  await operator.request('POST /mosques/{mosqueId}/reject', {
    path: { mosqueId: id },
    body: { reason: 'This mosque is already listed as Masjid an-Noor.' },
  });
  await app.open('/settings', user);
  await app.getButton('Register a mosque').scrollIntoViewIfNeeded();
  await captureState(app, 'settings-requests', { withNarrow: true });
});
