import { act, screen } from '@testing-library/react-native';

import { getRosterPath, getScannerPath, reserveAs } from '../api/doorData';
import type { Schemas } from '../api/routes';
import { toInstant, type TestSession } from '../api/testData';
import { advanceTime, data, device, findButton, openApp, setTime } from '../testApp';

export const REQUEST_TIMEOUT_MS = 10_000;
export const UNKNOWN_CODE = 'K7M4PX29';

/** Creates Jumu'ah at 13:30 with Aisha's reservation of 2 spots. */
export const createDoor = async () => {
  const session = await data.createSession();
  return { session, aisha: await reserveAs(data, session, 'Aisha Khan') };
};

export const openRoster = (session: TestSession, time = '13:10', user = session.mosque.admin) => {
  setTime(toInstant(time));
  return openApp(getRosterPath(session), user);
};

const openScanner = (session: TestSession, time = '13:10') => {
  setTime(toInstant(time));
  return openApp(getScannerPath(session), session.mosque.admin);
};

/** Opens the scanner of `createDoor`'s session. */
export const openDoor = async (time?: string) => {
  const door = await createDoor();
  await openScanner(door.session, time);
  await findButton('Type a code');
  await advanceTime(0);
  return door;
};

export const getResult = () => screen.getByTestId('scan-result');

/** Reports one camera frame. */
export const scanCode = async (text: string): Promise<void> => {
  act(() => device.scanCode(text));
  await advanceTime(0);
};

export const buildRosterEntry = (
  fields: Partial<Schemas['RosterEntry']>,
): Schemas['RosterEntry'] => ({
  id: 'entry',
  sessionId: 'session',
  displayName: null,
  spots: 1,
  attendeeNote: '',
  status: 'reserved',
  checkInCode: 'K7M4PX29',
  checkedInAt: null,
  checkedInLocalTime: null,
  isWalkIn: false,
  ...fields,
});
