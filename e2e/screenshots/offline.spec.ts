import { toInstant, TOMORROW } from '@/test/api/testData';

import { test } from '../support/fixtures';
import { waitUntilCached } from '../support/offline';
import { captureState } from '../support/screenshots';

test.use({ database: 'empty' });

test('offline states', async ({ app, data, page }) => {
  // The banner's time comes from the browser's clock.
  await page.clock.install({ time: toInstant('11:41') });
  const { user, session, reservation } = await data.createReservation({ localTime: '12:45' });
  const { mosque } = session;
  const asr = await data.createSession({ mosque, prayer: 'asr', localTime: '15:00' });
  const fajr = await data.createSession({
    mosque,
    prayer: 'fajr',
    date: TOMORROW,
    localTime: '07:00',
  });
  await data.reserve(user, fajr);
  const unopenedMosque = await data.createMosque({
    name: 'Riverside Islamic Centre',
    area: 'Digbeth',
  });
  await app.open('/', user);
  await waitUntilCached(app, reservation.id, unopenedMosque.id);
  await app.open(`/mosque/${mosque.id}`);
  await waitUntilCached(app, asr.id);
  await app.device.setConnected(false);

  const paths = {
    mosques: '/',
    reservations: '/reservations',
    reservation: `/reservation/${reservation.id}`,
    timetable: `/mosque/${mosque.id}`,
    'timetable-not-stored': `/mosque/${unopenedMosque.id}`,
    reserve: `/reserve?mosqueId=${mosque.id}&sessionId=${asr.id}`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await app.open(path);
    await app
      .getText(/^Offline|Needs a connection/)
      .last()
      .waitFor();
    await captureState(app, `offline-${name}`, { withNarrow: name === 'reservation' });
  }
});

test('notification states', async ({ app, data }) => {
  const { user, reservation } = await data.createReservation();
  await app.open(`/reservation/${reservation.id}`, user);
  await app.getButton('Allow').waitFor();
  await captureState(app, 'notification-prompt', { withNarrow: true });

  await app.getButton('Allow').click();
  await app.device.receivePush({
    title: 'Jumu’ah at 1:30 PM',
    body: '2 spots at Masjid al-Falah. Check-in is now open.',
  });
  await captureState(app, 'notification-toast');
});

test('crash screen', async ({ app, data, page }) => {
  const { user, session } = await data.createReservation();
  await page.route('**/mosques/*/sessions?*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );
  await app.open(`/mosque/${session.mosque.id}`, user);
  await app.getButton('Restart Saff').waitFor();
  await captureState(app, 'crash', { withNarrow: true });
});
