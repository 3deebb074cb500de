import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { camera } from '../camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

const renderScanner = (isTorchOn = false) => {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<camera.ScannerView isTorchOn={isTorchOn} {...handlers} />);
  return { ...handlers, view: screen.UNSAFE_getByType(CameraView) };
};

test('reports a permanent refusal as blocked', async () => {
  jest
    .mocked(Camera.getCameraPermissionsAsync)
    .mockResolvedValue({ status: 'denied', canAskAgain: false } as never);

  expect(await camera.getPermission()).toBe('blocked');
});

test('reports the text of a scanned code', () => {
  const { view, onScan } = renderScanner();

  fireEvent(view, 'barcodeScanned', { type: 'qr', data: 'K7M4PX29' });

  expect(onScan).toHaveBeenCalledWith('K7M4PX29');
});

test('ignores a code without text', () => {
  const { view, onScan } = renderScanner();

  fireEvent(view, 'barcodeScanned', { type: 'qr', data: '' });

  expect(onScan).not.toHaveBeenCalled();
});

test('reports a camera that cannot start', () => {
  const { view, onError } = renderScanner();

  fireEvent(view, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('switches the torch on', () => {
  expect(renderScanner(true).view.props.enableTorch).toBe(true);
});
