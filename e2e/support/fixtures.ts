import { expect } from '@playwright/test';

import { START_TIME, TestData } from '@/test/api/testData';
import { OPERATOR_EMAIL } from '@/test/api/testServer';

import { AppDriver } from './app';
import { grantOperator, startBackend } from './backend';
import { RealServer } from './realServer';
import { test as base } from './sharedBackend';

interface TestFixtures {
  /** `empty` gives the test a server and a database of its own, with an operator and no mosques. */
  database: 'shared' | 'empty';
  /** The real dev server, with its clock frozen at START_TIME. */
  server: RealServer;
  data: TestData;
  app: AppDriver;
  /** Opens the app on one more phone, for a second user. */
  createApp: () => Promise<AppDriver>;
}

export const test = base.extend<TestFixtures>({
  baseURL: ({}, use) => use(process.env.E2E_APP_URL),
  database: ['shared', { option: true }],

  server: async ({ database, getSharedApiUrl }, use) => {
    const ownBackend = database === 'empty' ? await startBackend({ isEmpty: true }) : undefined;
    try {
      if (ownBackend) await grantOperator(ownBackend, OPERATOR_EMAIL);
      const server = new RealServer(ownBackend?.url ?? (await getSharedApiUrl()));
      await server.setTime(START_TIME);
      await use(server);
    } finally {
      await ownBackend?.stop();
    }
  },

  data: ({ server }, use) => use(new TestData(server)),

  app: async ({ page, server }, use) => {
    const app = await AppDriver.create(page, server);
    await use(app);
    expect(app.pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  createApp: async ({ browser, server }, use) => {
    const apps: AppDriver[] = [];
    await use(async () => {
      const app = await AppDriver.create(await browser.newPage(), server);
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map(({ page }) => page.close()));
    expect(
      apps.flatMap(({ pageErrors }) => pageErrors),
      'uncaught errors in the pages',
    ).toEqual([]);
  },
});

export { expect };
