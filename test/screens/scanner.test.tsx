import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { RESCAN_INTERVAL_MS } from '@/lib/scanning';

import { reserveAs } from '../api/doorData';
import {
  advanceTime,
  data,
  device,
  findButton,
  pressButton,
  server,
  setConnected,
} from '../testApp';
import {
  createDoor,
  getResult,
  openDoor,
  openRoster,
  REQUEST_TIMEOUT_MS,
  scanCode,
  UNKNOWN_CODE,
} from './doorHelpers';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const CHECK_IN_ROUTE = 'POST /sessions/{sessionId}/checkin';

beforeEach(() => device.setState({ cameraPermission: 'granted' }));

const holdInView = async (text: string, frameCount: number, frameIntervalMs: number) => {
  for (let index = 0; index < frameCount; index += 1) {
    await scanCode(text);
    await advanceTime(frameIntervalMs);
  }
};

describe('results', () => {
  test('a valid code shows the name and spots', async () => {
    const { aisha } = await openDoor();

    await scanCode(aisha.code);

    expect(getResult()).toHaveTextContent(/Checked inAisha Khan2 spots/);
  });

  test('a code that is shown again says when it was checked in, and for how many', async () => {
    const { aisha } = await openDoor();
    await scanCode(aisha.code);
    await advanceTime(RESCAN_INTERVAL_MS);

    await scanCode(aisha.code);

    expect(getResult()).toHaveTextContent(/Already checked inAisha Khan2 spots at 1:10 PM/);
  });

  test('a code for another session shows that time', async () => {
    const { session } = await openDoor();
    const laterSession = await data.createSession({ mosque: session.mosque, localTime: '14:30' });
    const omar = await reserveAs(data, laterSession, 'Omar');

    await scanCode(omar.code);

    expect(getResult()).toHaveTextContent(/Wrong timeReserved for Jumu’ah · Today 2:30 PM/);
  });

  test('a cancelled reservation is refused by name', async () => {
    const { aisha } = await openDoor();
    await data.cancel(aisha.user, aisha);

    await scanCode(aisha.code);

    expect(getResult()).toHaveTextContent(/CancelledAisha Khan/);
  });

  test.each([
    ['12:00', /Too earlyCheck-in opens at 12:30 PM/],
    ['14:00', /Too lateCheck-in closed at 2:00 PM/],
  ])('a scan at %s is outside the window', async (time, expectedText) => {
    const { aisha } = await openDoor(time);

    await scanCode(aisha.code);

    expect(getResult()).toHaveTextContent(expectedText);
  });

  test('a code with no reservation is unknown', async () => {
    await openDoor();

    await scanCode(UNKNOWN_CODE);

    expect(getResult()).toHaveTextContent(/Unknown code/);
  });

  test('a foreign QR code is refused without a request', async () => {
    await openDoor();

    await scanCode('WIFI:S:Masjid;P:secret;;');

    expect(getResult()).toHaveTextContent(/Not a Saff code/);
    expect(server.getRequests(CHECK_IN_ROUTE)).toHaveLength(0);
  });

  test('a result is announced', async () => {
    const { aisha } = await openDoor();

    await scanCode(aisha.code);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Checked in. Aisha Khan. 2 spots',
    );
  });

  test('a refused scan plays the error haptic', async () => {
    await openDoor();

    await scanCode(UNKNOWN_CODE);
    await advanceTime(1);

    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith('error');
  });

  test('a success shrinks to a line, so that it cannot pass for the next person’s', async () => {
    const { aisha } = await openDoor();
    await scanCode(aisha.code);

    await advanceTime(10_000);

    expect(screen.queryByTestId('scan-result')).toBeNull();
    expect(screen.getByText('Checked in · Aisha Khan · 2 spots')).toBeOnTheScreen();
  });
});

describe('a continuous queue', () => {
  test.each([
    ['five frames in 100 ms', 5, 20],
    ['a code held in view for six seconds', 12, 500],
  ])('%s make one request, whose result stays', async (_, frameCount, frameIntervalMs) => {
    const { aisha } = await openDoor();

    await holdInView(aisha.code, frameCount, frameIntervalMs);

    expect(server.getRequests(CHECK_IN_ROUTE)).toHaveLength(1);
    expect(getResult()).toHaveTextContent(/Checked inAisha Khan/);
  });

  test('a valid code works after an invalid one', async () => {
    const { aisha } = await openDoor();
    await scanCode(UNKNOWN_CODE);

    await scanCode(aisha.code);

    expect(getResult()).toHaveTextContent(/Checked inAisha Khan/);
  });

  test('a code that arrives during a request is sent, and both results show', async () => {
    const { session, aisha } = await openDoor();
    const bilal = await reserveAs(data, session, 'Bilal Osman');
    const releaseResponses = server.stall(CHECK_IN_ROUTE);
    await scanCode(aisha.code);

    await scanCode(bilal.code);
    releaseResponses();
    await advanceTime(0);

    expect(getResult()).toHaveTextContent(/Checked inBilal Osman/);
    expect(screen.getByText('Checked in · Aisha Khan · 2 spots')).toBeOnTheScreen();
  });

  test('a code that is shown again during its own request is not sent twice', async () => {
    const { aisha } = await openDoor();
    server.stall(CHECK_IN_ROUTE);

    await holdInView(aisha.code, 2, RESCAN_INTERVAL_MS);

    expect(server.getRequests(CHECK_IN_ROUTE)).toHaveLength(1);
  });

  test('scanning works after leaving the scanner and returning', async () => {
    const { session, aisha } = await createDoor();
    await openRoster(session);
    await pressButton('Scan codes');
    await findButton('Turn torch on');
    await scanCode(UNKNOWN_CODE);
    await pressButton('Back');
    await pressButton('Scan codes');
    await findButton('Turn torch on');

    await scanCode(aisha.code);

    expect(getResult()).toHaveTextContent(/Checked inAisha Khan/);
  });
});

describe('a failing connection', () => {
  test('a retry after a lost response reports the check-in as its own', async () => {
    const { aisha } = await openDoor();
    const releaseResponses = server.stall(CHECK_IN_ROUTE);
    await scanCode(aisha.code);
    await advanceTime(REQUEST_TIMEOUT_MS);
    releaseResponses();

    await pressButton('Try again');

    expect(getResult()).toHaveTextContent(/Checked inAisha Khan/);
  });

  test('scanning pauses while offline', async () => {
    const { aisha } = await openDoor();
    await setConnected(false);

    await scanCode(aisha.code);

    expect(screen.getByText('Scanning resumes as soon as you are back online.')).toBeOnTheScreen();
    expect(screen.queryByTestId('scan-result')).toBeNull();
  });

  test('a code in view is checked in when the connection returns', async () => {
    const { aisha } = await openDoor();
    await setConnected(false);
    await scanCode(aisha.code);
    await setConnected(true);

    await scanCode(aisha.code);

    expect(getResult()).toHaveTextContent(/Checked inAisha Khan/);
  });
});
