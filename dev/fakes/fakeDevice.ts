import type { PushMessage, Unsubscribe } from '@/types/services';

import { createDeviceRecords, DEFAULT_DEVICE_STATE, type DeviceState } from './deviceState';
import { Emitter } from './emitter';

/** The simulated phone behind the fake services. Tests set its state and read its records. */
export class FakeDevice {
  state: DeviceState;
  readonly records = createDeviceRecords();
  readonly scans = new Emitter<string>();
  readonly pushes = new Emitter<PushMessage>();
  readonly notificationTaps = new Emitter();
  private readonly stateChanges = new Emitter<DeviceState>();

  constructor(initialState: Partial<DeviceState> = {}) {
    this.state = { ...DEFAULT_DEVICE_STATE, ...initialState };
  }

  setState(changes: Partial<DeviceState>): void {
    const previousState = this.state;
    this.state = { ...previousState, ...changes };
    this.stateChanges.emit(previousState);
  }

  /** Calls `listener` with the current value of `key`, then on each change of it. */
  watchState<Key extends keyof DeviceState>(
    key: Key,
    listener: (value: DeviceState[Key]) => void,
  ): Unsubscribe {
    listener(this.state[key]);
    return this.stateChanges.subscribe((previousState) => {
      if (previousState[key] !== this.state[key]) listener(this.state[key]);
    });
  }

  /** Reports one camera frame that holds a QR code to the mounted scanner view. */
  scanCode(data: string): void {
    this.scans.emit(data);
  }

  receivePush(message: PushMessage): void {
    this.pushes.emit(message);
  }

  tapNotification(): void {
    this.notificationTaps.emit();
  }
}
