// Starts the dev server with either the browser preview or the production entry for a phone.
//
//   node scripts/dev.mjs                    browser preview
//   node scripts/dev.mjs --device           Metro for an installed development build
//   node scripts/dev.mjs --device android   also compiles and installs that build (or `ios`)
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const PYTHON = '.venv/bin/python';
const POLL_INTERVAL_MS = 300;

const apiPort = process.env.PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';
const databaseUrl = process.env.DATABASE_URL ?? 'postgresql:///saff_dev';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function runPython(source, ...args) {
  return spawnSync(PYTHON, ['-c', source, ...args], { cwd: BACKEND_DIRECTORY, encoding: 'utf8' });
}

function checkPythonPackages() {
  if (runPython('import alembic, flask, flask_cors, psycopg, sqlalchemy').status === 0) return;
  exitWithError(
    "The server's packages are missing. Run: python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.lock",
  );
}

function getLocalNetworkAddress() {
  const address =
    process.env.LAN_HOST ??
    Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (address) return address;
  exitWithError("No local network address found. Join the phone's Wi-Fi network or set LAN_HOST.");
}

function getPreviewSetup() {
  return {
    serverHost: '127.0.0.1',
    appCommand: `expo start dev --localhost --port ${appPort}`,
    appEnvironment: { EXPO_PUBLIC_API_BASE_URL: `http://127.0.0.1:${apiPort}` },
    instructions: `Open Saff at http://localhost:${appPort}`,
  };
}

function getDeviceSetup(platform) {
  if (platform && !['android', 'ios'].includes(platform)) {
    exitWithError(`Unknown platform "${platform}". Expected android or ios.`);
  }
  const host = getLocalNetworkAddress();
  const subcommand = platform ? `run:${platform} --device` : 'start --dev-client';
  return {
    serverHost: '0.0.0.0',
    appCommand: `expo ${subcommand} --port ${appPort}`,
    appEnvironment: {
      API_BASE_URL: `http://${host}:${apiPort}`,
      APP_VARIANT: 'development',
      GOOGLE_SERVICES_JSON: 'dev/firebase/google-services.json',
      GOOGLE_SERVICE_INFO_PLIST: 'dev/firebase/GoogleService-Info.plist',
    },
    instructions: `Open http://${host}:${appPort} in Saff's development build on the phone`,
  };
}

async function waitUntilResponding(url) {
  const isResponding = () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isResponding())) await sleep(POLL_INTERVAL_MS);
}

const { values, positionals } = parseArgs({
  options: { device: { type: 'boolean' } },
  allowPositionals: true,
});
const setup = values.device ? getDeviceSetup(positionals[0]) : getPreviewSetup();

checkPythonPackages();

const { result } = concurrently(
  [
    {
      command: `${PYTHON} -m dev`,
      cwd: BACKEND_DIRECTORY,
      env: { HOST: setup.serverHost, PORT: apiPort, DATABASE_URL: databaseUrl },
    },
    { command: setup.appCommand, cwd: ROOT_DIRECTORY, env: setup.appEnvironment },
  ],
  { raw: true, killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

await waitUntilResponding(`http://127.0.0.1:${apiPort}/health`);
await waitUntilResponding(`http://localhost:${appPort}/status`);
console.log(`\n${setup.instructions}\nSign-in codes are printed here. Ctrl-C stops everything.\n`);
