import type { Page } from '@playwright/test';

import { SECURE_STORE_PREFIX } from '@/dev/browser/browserStore';
import { saveCredentials } from '@/lib/credentials';
import { START_TIME, type TestUser } from '@/test/api/testData';
import type { KeyValueStore } from '@/types/services';

import { DeviceDriver } from './device';
import type { RealServer } from './realServer';

/** A page of the preview's origin that gives access to localStorage without running the app. */
const BLANK_PAGE_PATH = '/blank';

/** The app on one simulated phone. */
export class AppDriver {
  readonly device: DeviceDriver;
  readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    private readonly server: RealServer,
  ) {
    this.device = new DeviceDriver(page, server.api.baseUrl);
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async create(page: Page, server: RealServer): Promise<AppDriver> {
    const app = new AppDriver(page, server);
    await page.addInitScript((url) => (window.saffApiBaseUrl = url), server.api.baseUrl);
    await page.route(BLANK_PAGE_PATH, (route) => route.fulfill({ contentType: 'text/html' }));
    await app.device.setState({ frozenTime: Date.parse(START_TIME) });
    return app;
  }

  private readonly secureStore: KeyValueStore = {
    getItem: (key) => this.page.localStorage.getItem(SECURE_STORE_PREFIX + key),
    setItem: (key, value) => this.page.localStorage.setItem(SECURE_STORE_PREFIX + key, value),
    removeItem: (key) => this.page.localStorage.removeItem(SECURE_STORE_PREFIX + key),
  };

  /** Launches the app at `path`. With `user`, the secure store already holds that user's token. */
  async open(path = '/', user?: TestUser): Promise<void> {
    if (user) {
      await this.page.goto(BLANK_PAGE_PATH);
      await this.page.localStorage.clear();
      await saveCredentials(this.secureStore, { token: user.token, userId: user.id });
    }
    await this.page.goto(path);
  }

  /** Freezes the server's clock and this phone's at an ISO instant. */
  async setTime(instant: string): Promise<void> {
    await this.server.setTime(instant);
    await this.device.setState({ frozenTime: Date.parse(instant) });
  }

  // The navigator keeps earlier screens in the DOM, so these locators match visible elements only.

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getTab(name: string | RegExp) {
    return this.page.getByRole('tab', { name });
  }
}
