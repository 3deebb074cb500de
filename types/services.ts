import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** `denied` can be requested again; `blocked` changes only in the system settings. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permission {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Position {
  lat: number;
  lng: number;
  /** Null when the platform reports no accuracy. */
  accuracyM: number | null;
}

export interface LocationService extends Permission {
  /**
   * Resolves to null when no position is available within 10 seconds. `approximate` may return a
   * recent cached position; `precise` always measures.
   */
  getPosition(accuracy: 'approximate' | 'precise'): Promise<Position | null>;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code, so many times for one code. */
  onScan: (data: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface CameraService extends Permission {
  /** Fills its parent. The camera runs while it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushGateway {
  /** Returns the native token with an `ios:` or `android:` prefix, or null. Never prompts. */
  register(): Promise<string | null>;
  /** Subscribes to the messages that arrive while the app is in the foreground. */
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface LocalReminder extends PushMessage {
  id: string;
  /** Epoch milliseconds on the device clock. */
  triggerAt: number;
}

export interface NotificationService extends Permission {
  /** Subscribes to notification taps, including the one that launched the app. */
  onOpen(listener: () => void): Unsubscribe;
  /** Makes `reminders` the complete set of scheduled local notifications. */
  replaceReminders(reminders: LocalReminder[]): Promise<void>;
  /** Invalidates this device's push token. On Android that takes effect only with a connection. */
  unregisterPushToken(): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, in no time zone. */
  value: string;
  /** `value` as the app formats it, for platforms whose picker is a dialog behind a button. */
  formattedValue: string;
  onChange: (value: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  is24Hour: boolean;
  accessibilityLabel: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  /** Adds the file to a multipart body, in the form that the platform can upload. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FileService {
  /** Opens the system picker for a CSV, XLSX or XLS file. Resolves to null when dismissed. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  createTextFile(name: string, content: string): PickedFile;
}

export interface SharingService {
  shareText(message: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; content: Uint8Array }): Promise<void>;
}

export interface DisplayService {
  /** Keeps the screen awake at full brightness until the returned function is called. */
  keepBright(): () => void;
  /** Keeps the screen awake until the returned function is called. */
  keepAwake(): () => void;
  /** Applies the scheme to native controls, such as the keyboard and pickers. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  /** Reloads the app when the platform needs that to change direction. */
  setLayoutDirection(direction: 'ltr' | 'rtl'): void;
  /** Has the screen reader speak `message` after what it is already saying. */
  announce(message: string): void;
  subscribeToReduceTransparency(listener: (isEnabled: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  recordError(error: Error): void;
}

/** Everything outside the app's own code. Each entry point builds one and passes it to AppRoot. */
export interface Services {
  api: { baseUrl: string; adapter?: AxiosAdapter };
  appVersion: string;
  /** Epoch milliseconds on the device clock. Screens read the server-corrected clock instead. */
  getDeviceTime(): number;
  createUuid(): string;
  openSystemSettings(): Promise<void>;
  /** Holds the session token. */
  secureStore: KeyValueStore;
  /** Holds the offline cache and the preferences. */
  localStore: KeyValueStore;
  network: NetworkMonitor;
  location: LocationService;
  camera: CameraService;
  pushGateway: PushGateway;
  notifications: NotificationService;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  files: FileService;
  sharing: SharingService;
  display: DisplayService;
  crashReporter: CrashReporter;
}
