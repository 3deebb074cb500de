import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { ScannerViewProps } from '@/types/services';

import type { FakeDevice } from './fakeDevice';

/** Creates a camera view that reports `device.scanCode` calls and codes typed into its field. */
export const createScannerView = (device: FakeDevice): ComponentType<ScannerViewProps> =>
  function FakeScannerView({ isTorchOn, onScan, onError }) {
    const [code, setCode] = useState('');

    useEffect(() => device.scans.subscribe(onScan), [onScan]);
    useEffect(() => {
      if (!device.state.isCameraAvailable) onError();
    }, [onError]);

    return (
      <View testID="camera" style={[styles.backdrop, isTorchOn && styles.illuminated]}>
        <TextInput
          aria-label="Simulated camera input"
          placeholder="Simulate a scan"
          placeholderTextColor="#8A8F99"
          value={code}
          onChangeText={setCode}
          onSubmitEditing={() => {
            onScan(code);
            setCode('');
          }}
          style={styles.input}
        />
      </View>
    );
  };

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#14171C' },
  illuminated: { backgroundColor: '#343841' },
  input: { width: 150, padding: 8, color: '#FFFFFF', fontSize: 13, textAlign: 'center' },
});
