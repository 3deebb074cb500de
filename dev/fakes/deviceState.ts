import type { LocalReminder, PermissionState, Position } from '@/types/services';

export type PermissionName = 'location' | 'camera' | 'notifications';

/** The conditions that the fake device services report. Every value is JSON-serializable. */
export interface DeviceState {
  /** Null when the device cannot determine a position. */
  position: Position | null;
  locationPermission: PermissionState;
  cameraPermission: PermissionState;
  notificationsPermission: PermissionState;
  /** The state that a permission takes when the app requests it. */
  permissionResponse: Exclude<PermissionState, 'undetermined'>;
  isCameraAvailable: boolean;
  isConnected: boolean;
  isReduceTransparencyEnabled: boolean;
  pushToken: string | null;
  /** A tap that the next `onOpen` subscriber receives, as when a notification launches the app. */
  hasPendingNotificationTap: boolean;
  /** Epoch milliseconds. Null follows the system clock. */
  frozenTime: number | null;
  /** The file picker's result. Null leaves the choice to the host's picker. */
  pickedFile: { name: string; bytes: number[] } | null;
}

/** What the app has asked of the fake device services. Every value is JSON-serializable. */
export interface DeviceRecords {
  permissionRequests: PermissionName[];
  announcements: string[];
  sharedTexts: string[];
  /** `text` is the content decoded as UTF-8, with any byte order mark retained. */
  sharedFiles: { name: string; mimeType: string; text: string }[];
  reminders: LocalReminder[];
  crashReports: { name: string; message: string }[];
  pushUnregistrationCount: number;
  systemSettingsOpenCount: number;
  keepBrightCount: number;
  keepAwakeCount: number;
  colorScheme: 'system' | 'light' | 'dark';
  layoutDirection: 'ltr' | 'rtl';
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  // 100 m north of the first sample mosque.
  position: { lat: 52.4709, lng: -1.856, accuracyM: 10 },
  locationPermission: 'undetermined',
  cameraPermission: 'undetermined',
  notificationsPermission: 'undetermined',
  permissionResponse: 'granted',
  isCameraAvailable: true,
  isConnected: true,
  isReduceTransparencyEnabled: false,
  pushToken: null,
  hasPendingNotificationTap: false,
  frozenTime: null,
  pickedFile: null,
};

export const createDeviceRecords = (): DeviceRecords => ({
  permissionRequests: [],
  announcements: [],
  sharedTexts: [],
  sharedFiles: [],
  reminders: [],
  crashReports: [],
  pushUnregistrationCount: 0,
  systemSettingsOpenCount: 0,
  keepBrightCount: 0,
  keepAwakeCount: 0,
  colorScheme: 'system',
  layoutDirection: 'ltr',
});
