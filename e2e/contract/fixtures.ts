import { START_TIME, TestData } from '@/test/api/testData';
import type { TestServer } from '@/test/api/testServer';
import { InMemoryServer } from '@/test/server/inMemoryServer';

import { RealServer } from '../support/realServer';
import { test as base } from '../support/sharedBackend';

export interface ContractOptions {
  isInMemory: boolean;
}

// Each case runs in two projects, so that the in-memory server cannot diverge from the real one.
export const test = base.extend<ContractOptions & { server: TestServer; data: TestData }>({
  isInMemory: [false, { option: true }],

  server: async ({ isInMemory, getSharedApiUrl }, use) => {
    const server = isInMemory ? new InMemoryServer() : new RealServer(await getSharedApiUrl());
    await server.setTime(START_TIME);
    await use(server);
  },

  data: ({ server }, use) => use(new TestData(server)),
});

export { expect } from '@playwright/test';
