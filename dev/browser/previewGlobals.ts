import type { DeviceState } from '../fakes/deviceState';
import type { FakeDevice } from '../fakes/fakeDevice';

/** The members of `window` through which Playwright and the browser console drive the preview. */
export interface PreviewGlobals {
  /** Read once, before the first render. Replaces `EXPO_PUBLIC_API_BASE_URL`. */
  saffApiBaseUrl?: string;
  /** Read once, before the first render. */
  saffInitialDeviceState?: Partial<DeviceState>;
  saffDevice?: FakeDevice;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the DOM's type
  interface Window extends PreviewGlobals {}
}
