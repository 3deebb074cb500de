import { toInstant, type TestSession } from '@/test/api/testData';

import { stallRequests } from '../support/faults';
import { test } from '../support/fixtures';
import { captureState } from '../support/screenshots';
import { createFriday } from './sampleData';

const getReservePath = ({ id, mosqueId }: TestSession) =>
  `/reserve?mosqueId=${mosqueId}&sessionId=${id}`;

test('Reserve Spot', async ({ app, data, page }) => {
  const { user, maghrib } = await createFriday(data);
  await app.open(getReservePath(maghrib), user);
  await app.getButton('Increase').click();
  await app.getField(/Who is coming/).fill('Maryam and Yusuf');
  await captureState(app, 'reserve', { withNarrow: true });

  await app.getButton('Help').click();
  await captureState(app, 'reserve-help', { withNarrow: true });
  await app.getButton('Done').click();

  await app.getButton('Back').click();
  await captureState(app, 'reserve-discard');
  await app.getButton('Keep editing').click();

  await stallRequests(page, /^\/reservations$/);
  await app.getButton('Reserve 2 spots').click();
  await captureState(app, 'reserve-submitting');
  await app.getButton('Try again').waitFor({ timeout: 15_000 });
  await captureState(app, 'reserve-unknown-outcome');

  await app.setTime(toInstant('16:28'));
  await app.getText('This prayer has started').waitFor();
  await captureState(app, 'reserve-started');
});

test('Reserve Spot with few spots left', async ({ app, data }) => {
  const { user, asr } = await createFriday(data);
  await app.open(getReservePath(asr), user);
  await app.getButton('Increase').click();
  await data.bookSpots(asr, 2);
  await app.getButton('Reserve 2 spots').click();
  await app.getText(/Not enough spots/).waitFor();
  await captureState(app, 'reserve-too-few', { withNarrow: true });

  await app.getButton('Join waitlist').click();
  await captureState(app, 'reserve-waitlist');
});

test('Reserve Spot with the highest per-booking limit', async ({ app, data }) => {
  const mosque = await data.createMosque({ maxSpotsPerBooking: 20 });
  await app.open(getReservePath(await data.createSession({ mosque })), mosque.admin);
  await app.getButton('Increase').click({ clickCount: 6 });
  await captureState(app, 'reserve-large-party', { withNarrow: true });
});
