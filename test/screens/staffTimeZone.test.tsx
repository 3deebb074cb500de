import { screen } from '@testing-library/react-native';

import { buildManagedMosque, buildPage } from '../factories';
import { data, openApp, server } from '../testApp';

test.each([
  ['Admin Home', '/admin'],
  ['the schedule', '/admin/MOSQUE?tab=schedule'],
  ['the roster', '/admin/MOSQUE?tab=roster'],
  ['the scanner', '/admin/MOSQUE/scan?sessionId=SESSION'],
])("%s shows a Berlin mosque's own time and zone on a phone in UTC", async (_, path) => {
  const mosque = await data.createMosque({ timezone: 'Europe/Berlin' });
  const currentSession = await data.createSession({ mosque, localTime: '18:00' });
  server.override('GET /admin/mosques', () =>
    buildPage([buildManagedMosque(mosque, { currentSession })]),
  );

  await openApp(
    path.replace('MOSQUE', mosque.id).replace('SESSION', currentSession.id),
    mosque.admin,
  );

  expect(await screen.findAllByText(/6:00 PM/)).not.toHaveLength(0);
  expect(screen.getAllByText(/CET/)).not.toHaveLength(0);
});
