import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { findFreePort } from './ports';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend');
const PYTHON = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
const POLL_INTERVAL_MS = 100;

const DROP_DATABASE_SOURCE = `
import os
from dev.database import drop_database
from saff.core.database import parse_database_url
drop_database(parse_database_url(os.environ["DATABASE_URL"]))
`;

type Environment = Record<string, string>;

export interface Backend {
  url: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

const runPython = (args: string[], environment: Environment) =>
  promisify(execFile)(PYTHON, args, {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...environment },
  });

/** Returns the address of a database that does not exist yet, on the server of DATABASE_URL. */
export const createDatabaseUrl = (): string => {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  const prefix = process.env.E2E_DATABASE_PREFIX ?? 'saff_e2e';
  url.pathname = `/${prefix}_${randomBytes(4).toString('hex')}`;
  return url.href;
};

export const dropDatabase = (databaseUrl: string) =>
  runPython(['-c', DROP_DATABASE_SOURCE], { DATABASE_URL: databaseUrl });

const isHealthy = (url: string): Promise<boolean> =>
  fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );

/** Runs a Python module that serves the API on a free port, and waits until it is healthy. */
const startServerProcess = async (args: string[], environment: Environment) => {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(PYTHON, ['-m', ...args], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, ...environment, HOST: '127.0.0.1', PORT: String(port) },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) {
      throw new Error(`${args[0]} exited with code ${child.exitCode}:\n${errorOutput}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  const stop = async () => {
    child.kill();
    await exited;
  };
  return { url, stop };
};

/** Starts the dev server on a new database, which `stop` drops. */
export const startBackend = async ({ isEmpty = false } = {}): Promise<Backend> => {
  const databaseUrl = createDatabaseUrl();
  const environment = { DATABASE_URL: databaseUrl };
  const server = await startServerProcess(isEmpty ? ['dev', '--empty'] : ['dev'], environment);
  const stop = async () => {
    await server.stop();
    await dropDatabase(databaseUrl);
  };
  return { url: server.url, databaseUrl, stop };
};

const getProductionEnvironment = ({ databaseUrl }: Backend): Environment => ({
  DATABASE_URL: databaseUrl,
  SECRET_KEY: randomBytes(32).toString('hex'),
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'Saff <saff@example.com>',
  WEB_CONCURRENCY: '1',
});

/** Starts the production entry under gunicorn, on the database of `backend`. */
export const startProductionServer = (backend: Backend, environment: Environment) =>
  startServerProcess(['gunicorn', 'saff.wsgi:app'], {
    ...getProductionEnvironment(backend),
    ...environment,
  });

export const grantOperator = async (backend: Backend, email: string): Promise<void> => {
  const args = ['-m', 'flask', '--app', 'saff.wsgi', 'grant-operator', email];
  await runPython(args, getProductionEnvironment(backend));
};
