import { test as base } from '@playwright/test';

import { startBackend } from './backend';
import { RealServer } from './realServer';

interface WorkerFixtures {
  /** Returns E2E_API_URL, or starts the worker's dev server on the first call. */
  getSharedApiUrl: () => Promise<string>;
}

export const test = base.extend<object, WorkerFixtures>({
  getSharedApiUrl: [
    async ({}, use) => {
      const externalUrl = process.env.E2E_API_URL;
      let backend: ReturnType<typeof startBackend> | undefined;
      await use(async () => externalUrl ?? (await (backend ??= startBackend())).url);
      if (externalUrl) await new RealServer(externalUrl).setTime(null);
      await (await backend)?.stop();
    },
    { scope: 'worker' },
  ],
});
