// Starts the dev server with either the browser preview or the production entry for a phone.
//
//   node scripts/dev.mjs                    browser preview
//   node scripts/dev.mjs --device           Metro for an installed development build
//   node scripts/dev.mjs --device android   also compiles and installs that build (or `ios`)
import { spawn, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const PYTHON = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
const EXPO = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
const POLL_INTERVAL_MS = 300;
const SHUTDOWN_GRACE_MS = 3000;

const apiPort = process.env.PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';
const children = new Set();

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function checkPythonPackages() {
  const { status } = spawnSync(PYTHON, ['-c', 'import alembic, flask_cors, psycopg, sqlalchemy'], {
    cwd: BACKEND_DIRECTORY,
  });
  if (status === 0) return;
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
    expoArgs: ['start', 'dev', '--localhost'],
    appEnvironment: { EXPO_PUBLIC_API_BASE_URL: `http://127.0.0.1:${apiPort}` },
    instructions: `Open Saff at http://localhost:${appPort}`,
  };
}

function getDeviceSetup(platform) {
  if (platform && !['android', 'ios'].includes(platform)) {
    exitWithError(`Unknown platform "${platform}". Expected android or ios.`);
  }
  const host = getLocalNetworkAddress();
  return {
    serverHost: '0.0.0.0',
    expoArgs: platform ? [`run:${platform}`, '--device'] : ['start', '--dev-client'],
    appEnvironment: {
      API_BASE_URL: `http://${host}:${apiPort}`,
      APP_VARIANT: 'development',
      GOOGLE_SERVICES_JSON: 'dev/firebase/google-services.json',
      GOOGLE_SERVICE_INFO_PLIST: 'dev/firebase/GoogleService-Info.plist',
    },
    instructions: `Open http://${host}:${appPort} in Saff's development build on the phone`,
  };
}

/** Ctrl-C signals the children directly, and a second signal would interrupt their shutdown. */
function stopChildren() {
  setTimeout(() => children.forEach((child) => child.kill()), SHUTDOWN_GRACE_MS);
}

/** Starts a process on this terminal. Its exit stops the other one, and then this script. */
function startChild(command, args, cwd, environment) {
  const env = { ...process.env, ...environment };
  const child = spawn(command, args, { cwd, env, stdio: 'inherit' });
  children.add(child);
  child.on('exit', (code) => {
    children.delete(child);
    process.exitCode ??= code ?? 0;
    if (children.size === 0) process.exit();
    stopChildren();
  });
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
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

// The server starts first, so that its message about PostgreSQL is the only output on failure.
startChild(PYTHON, ['-m', 'dev'], BACKEND_DIRECTORY, { HOST: setup.serverHost, PORT: apiPort });
await waitUntilResponding(`http://127.0.0.1:${apiPort}/health`);

startChild(EXPO, [...setup.expoArgs, '--port', appPort], ROOT_DIRECTORY, setup.appEnvironment);
await waitUntilResponding(`http://localhost:${appPort}/status`);
console.log(`\n${setup.instructions}\nPress Ctrl-C to stop the server and the app.\n`);
