import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { createDatabaseUrl, dropDatabase } from './support/backend';
import { findFreePort } from './support/ports';

const SCRIPT_PATH = path.resolve(__dirname, '../scripts/dev.mjs');

const isListening = (url: string): Promise<boolean> =>
  fetch(url).then(
    () => true,
    () => false,
  );

const createEnvironment = async (databaseUrl: string) => ({
  ...process.env,
  DATABASE_URL: databaseUrl,
  PORT: String(await findFreePort()),
  APP_PORT: String(await findFreePort()),
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});

test('Ctrl-C stops the server and the preview that the dev command started', async () => {
  test.slow();
  const env = await createEnvironment(createDatabaseUrl());
  const urls = [`http://127.0.0.1:${env.PORT}/health`, `http://localhost:${env.APP_PORT}/status`];
  // A process group of its own stands in for the terminal, which signals every member.
  const child = spawn(process.execPath, [SCRIPT_PATH], { env, detached: true, stdio: 'ignore' });
  const exited = once(child, 'exit');
  try {
    await expect
      .poll(() => Promise.all(urls.map(isListening)), { timeout: 180_000 })
      .toEqual([true, true]);
  } finally {
    process.kill(-child.pid!, 'SIGINT');
    await exited;
    await dropDatabase(env.DATABASE_URL);
  }

  expect(await Promise.all(urls.map(isListening))).toEqual([false, false]);
});

test('without PostgreSQL, the dev command says in one line what to do', async () => {
  const env = await createEnvironment(`postgresql://127.0.0.1:${await findFreePort()}/saff_dev`);

  const result = promisify(execFile)(process.execPath, [SCRIPT_PATH], { env });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot use PostgreSQL\. Start it.*\n$/),
  });
});
