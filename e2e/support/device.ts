import type { Page } from '@playwright/test';

import '@/dev/browser/previewGlobals';
import type { DeviceRecords, DeviceState } from '@/dev/fakes/deviceState';
import type { PushMessage } from '@/types/services';

/** Drives the fake device services of one page. */
export class DeviceDriver {
  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Applies `changes` to the running app, if any, and to every later page load. */
  async setState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.addInitScript((state) => {
      window.saffInitialDeviceState = { ...window.saffInitialDeviceState, ...state };
    }, changes);
    await this.page.evaluate((state) => window.saffDevice?.setState(state), changes);
  }

  /** Airplane mode. Unlike `context.setOffline`, it lets the page reload, as an app restarts. */
  async setConnected(isConnected: boolean): Promise<void> {
    const apiPattern = `${this.apiUrl}/**`;
    if (isConnected) await this.page.unroute(apiPattern);
    else await this.page.route(apiPattern, (route) => route.abort('internetdisconnected'));
    await this.setState({ isConnected });
  }

  async setPickedFile(name: string, content: string | Buffer): Promise<void> {
    await this.setState({ pickedFile: { name, bytes: [...Buffer.from(content)] } });
  }

  /** Waits for the camera view, then reports `data` in `frameCount` consecutive frames. */
  async scanCode(data: string, frameCount = 1): Promise<void> {
    await this.page.getByTestId('camera').waitFor();
    await this.page.evaluate(
      (frames) => frames.forEach((frame) => window.saffDevice!.scanCode(frame)),
      Array<string>(frameCount).fill(data),
    );
  }

  async receivePush(message: PushMessage): Promise<void> {
    await this.page.evaluate((push) => window.saffDevice!.receivePush(push), message);
  }

  async tapNotification(): Promise<void> {
    await this.page.evaluate(() => window.saffDevice!.tapNotification());
  }

  /** Returns the records since the last page load. */
  getRecords(): Promise<DeviceRecords> {
    return this.page.evaluate(() => window.saffDevice!.records);
  }
}
