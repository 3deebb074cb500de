import { screen } from '@testing-library/react-native';

import { getScannerPath } from '../api/doorData';
import { device, fillField, findButton, openApp, pressButton } from '../testApp';
import { createDoor, getResult, openDoor, UNKNOWN_CODE } from './doorHelpers';

beforeEach(() => device.setState({ cameraPermission: 'granted' }));

describe('the camera', () => {
  test('is requested only after the explanation', async () => {
    device.setState({ cameraPermission: 'undetermined' });
    await openDoor();
    expect(device.records.permissionRequests).toEqual([]);

    await pressButton('Allow camera');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('when blocked, leads to the system settings', async () => {
    device.setState({ cameraPermission: 'blocked' });
    await openDoor();

    await pressButton('Open settings');

    expect(device.records.systemSettingsOpenCount).toBe(1);
  });

  test('can be restarted after it fails to start', async () => {
    device.setState({ isCameraAvailable: false });
    await openDoor();
    await screen.findByText('The camera did not start');
    device.setState({ isCameraAvailable: true });

    await pressButton('Try again');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('has a torch', async () => {
    await openDoor();

    await pressButton('Turn torch on');

    expect(await findButton('Turn torch off')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    await openDoor();

    expect(device.records.keepAwakeCount).toBe(1);
  });
});

describe('a typed code', () => {
  const typeCode = async (text: string) => {
    await pressButton('Type a code');
    await fillField('Check-in code', text);
    await pressButton('Check in');
  };

  test('ignores case, spaces and hyphens, and needs no camera', async () => {
    device.setState({ cameraPermission: 'blocked' });
    const { aisha } = await openDoor();

    await typeCode(` ${aisha.code.slice(0, 4)} - ${aisha.code.slice(4)}`.toLowerCase());

    expect(getResult()).toHaveTextContent(/Checked inAisha Khan/);
  });

  test('that is incomplete gets a message under the field', async () => {
    await openDoor();

    await typeCode('K7M4');

    expect(screen.getByText('Enter all 8 letters and digits of the code.')).toBeOnTheScreen();
  });

  test('that is unknown is kept for correction', async () => {
    await openDoor();
    await typeCode(UNKNOWN_CODE);

    await pressButton('Type a code');

    expect(screen.getByLabelText('Check-in code')).toHaveDisplayValue(UNKNOWN_CODE);
  });
});

test('a worshipper who opens the scanner gets no camera', async () => {
  const { session, aisha } = await createDoor();

  await openApp(getScannerPath(session), aisha.user);

  expect(await findButton('Go back')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
});
