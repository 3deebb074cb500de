import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { createFriday, createNeighboringMosques, LONG_MOSQUE_NAME } from './sampleData';

test('Admin Home for an administrator', async ({ app, data }) => {
  const { mosque, jumuah } = await createFriday(data);
  await data.bookSpots(jumuah, 60);
  await data.createMosque({ name: LONG_MOSQUE_NAME }, mosque.admin);
  await app.open('/admin', mosque.admin);
  await app.getButton('Roster').waitFor();
  await captureState(app, 'admin-home', { withNarrow: true });
});

test.describe('on a database of its own', () => {
  test.use({ database: 'empty' });

  test('Admin Home for an operator', async ({ app, data }) => {
    const operator = await data.signInOperator();
    await operator.request('PATCH /me', { body: { displayName: 'Safiya' } });
    await app.open('/admin', operator);
    await app.getText('No requests waiting').waitFor();
    await captureState(app, 'operator-empty', { withNarrow: true });

    await createNeighboringMosques(data);
    await data.registerMosque();
    await app.open('/admin', operator);
    await app.getButton(/Masjid al-Falah/).click();
    await captureState(app, 'operator-review', { withNarrow: true });

    await app.getButton('Reject request').click();
    await captureState(app, 'operator-reject');
    await app.getButton('Close').click();

    await app.getTab('All mosques').click();
    await app.getText('Masjid as-Salam').waitFor();
    await captureState(app, 'operator-all');

    await app.getButton(/Masjid as-Salam/).click();
    await app.getButton('Suspend mosque').click();
    await captureState(app, 'operator-suspend');
  });
});
