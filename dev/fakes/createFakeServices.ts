import type { Permission, PickedFile, Services } from '@/types/services';

import { createScannerView } from './createScannerView';
import type { PermissionName } from './deviceState';
import type { FakeDevice } from './fakeDevice';

/** The services whose form differs between the browser preview and Jest. */
export interface HostServices extends Pick<
  Services,
  'api' | 'createUuid' | 'secureStore' | 'localStore' | 'DateTimeInput'
> {
  /** Runs when the device state has no `pickedFile`. */
  openFilePicker(): Promise<File | null>;
  /** Runs after the app has changed the recorded color scheme or layout direction. */
  onDisplayChange?(): void;
}

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  appendTo: (formData, fieldName) => formData.append(fieldName, file),
});

const createPermission = (device: FakeDevice, name: PermissionName): Permission => {
  const key = `${name}Permission` as const;
  return {
    getPermission: async () => device.state[key],
    requestPermission: async () => {
      device.records.permissionRequests.push(name);
      const canPrompt = device.state[key] === 'undetermined' || device.state[key] === 'denied';
      if (canPrompt) device.setState({ [key]: device.state.permissionResponse });
      return device.state[key];
    },
  };
};

export const createFakeServices = (
  device: FakeDevice,
  { openFilePicker, onDisplayChange, ...hostServices }: HostServices,
): Services => {
  const { records } = device;

  const acquireDisplayLock = (counter: 'keepBrightCount' | 'keepAwakeCount') => {
    records[counter] += 1;
    return () => {
      records[counter] -= 1;
    };
  };

  return {
    ...hostServices,
    appVersion: '1.0.0',
    getDeviceTime: () => device.state.frozenTime ?? Date.now(),
    openSystemSettings: async () => {
      records.systemSettingsOpenCount += 1;
    },
    network: { subscribe: (listener) => device.watchState('isConnected', listener) },
    location: {
      ...createPermission(device, 'location'),
      getPosition: async () =>
        device.state.locationPermission === 'granted' ? device.state.position : null,
    },
    camera: { ...createPermission(device, 'camera'), ScannerView: createScannerView(device) },
    pushGateway: {
      register: async () =>
        device.state.notificationsPermission === 'granted' ? device.state.pushToken : null,
      onReceive: device.pushes.subscribe,
    },
    notifications: {
      ...createPermission(device, 'notifications'),
      onOpen: (listener) => {
        if (device.state.hasPendingNotificationTap) {
          device.setState({ hasPendingNotificationTap: false });
          listener();
        }
        return device.notificationTaps.subscribe(listener);
      },
      replaceReminders: async (reminders) => {
        records.reminders = reminders;
      },
      unregisterPushToken: async () => {
        records.pushUnregistrationCount += 1;
      },
    },
    files: {
      pickSpreadsheet: async () => {
        const { pickedFile } = device.state;
        const file = pickedFile
          ? new File([new Uint8Array(pickedFile.bytes)], pickedFile.name)
          : await openFilePicker();
        return file && toPickedFile(file);
      },
      createTextFile: (name, content) => toPickedFile(new File([content], name)),
    },
    sharing: {
      shareText: async (message) => {
        records.sharedTexts.push(message);
      },
      shareFile: async ({ name, mimeType, content }) => {
        const text = new TextDecoder('utf-8', { ignoreBOM: true }).decode(content);
        records.sharedFiles.push({ name, mimeType, text });
      },
    },
    display: {
      keepBright: () => acquireDisplayLock('keepBrightCount'),
      keepAwake: () => acquireDisplayLock('keepAwakeCount'),
      setColorScheme: (scheme) => {
        records.colorScheme = scheme;
        onDisplayChange?.();
      },
      setLayoutDirection: (direction) => {
        records.layoutDirection = direction;
        onDisplayChange?.();
      },
      announce: (message) => records.announcements.push(message),
      subscribeToReduceTransparency: (listener) =>
        device.watchState('isReduceTransparencyEnabled', listener),
    },
    crashReporter: {
      recordError: ({ name, message }) => {
        records.crashReports.push({ name, message });
      },
    },
  };
};
