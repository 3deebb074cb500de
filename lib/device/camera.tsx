import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraService, ScannerViewProps } from '@/types/services';

import { toPermissionState } from './permissionState';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

const ScannerView = ({ isTorchOn, onScan, onError }: ScannerViewProps) => (
  <CameraView
    style={StyleSheet.absoluteFill}
    facing="back"
    enableTorch={isTorchOn}
    barcodeScannerSettings={BARCODE_SETTINGS}
    onBarcodeScanned={({ data }) => {
      // A QR code with a binary payload has no text.
      if (data) onScan(data);
    }}
    onMountError={() => onError()}
  />
);

export const camera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  ScannerView,
};
