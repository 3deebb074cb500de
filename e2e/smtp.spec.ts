import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';

import { test as base, expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

import { ApiClient } from '@/test/api/apiClient';
import { createUniqueEmail } from '@/test/api/testData';

import { startBackend, startProductionServer, type Backend } from './support/backend';
import { listenOnFreePort } from './support/ports';

interface Certificate {
  path: string;
  key: Buffer;
  cert: Buffer;
}

const createSelfSignedCertificate = (): Certificate => {
  const keyPath = test.info().outputPath('key.pem');
  const certificatePath = test.info().outputPath('certificate.pem');
  const options =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...options.split(' '), '-keyout', keyPath, '-out', certificatePath], {
    stdio: 'ignore',
  });
  return { path: certificatePath, key: readFileSync(keyPath), cert: readFileSync(certificatePath) };
};

interface Deployment {
  api: ApiClient;
  messages: { recipient: string; username?: string; isEncrypted: boolean; source: string }[];
}

interface Fixtures {
  certificate: Certificate;
  /** Starts an SMTP server with `smtpOptions`, and the production server that sends through it. */
  deploy: (smtpOptions: object, environment: Record<string, string>) => Promise<Deployment>;
}

const test = base.extend<Fixtures, { backend: Backend }>({
  backend: [
    async ({}, use) => {
      const backend = await startBackend({ isEmpty: true });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  certificate: ({}, use) => use(createSelfSignedCertificate()),

  deploy: async ({ backend, certificate }, use) => {
    const { key, cert } = certificate;
    let stopServers = async () => {};
    await use(async (smtpOptions, environment) => {
      const messages: Deployment['messages'] = [];
      const smtpServer = new SMTPServer({
        key,
        cert,
        authOptional: true,
        disableReverseLookup: true,
        onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
        onData: async (stream, { envelope, user, secure }, callback) => {
          const recipient = envelope.rcptTo[0]!.address;
          const source = await text(stream);
          messages.push({ recipient, username: user, isEncrypted: secure, source });
          callback();
        },
        ...smtpOptions,
      });
      // A client that rejects the certificate closes the socket, which smtp-server emits as an error.
      smtpServer.on('error', () => {});
      const SMTP_PORT = String(await listenOnFreePort(smtpServer.server));
      const server = await startProductionServer(backend, { SMTP_PORT, ...environment });
      stopServers = async () => {
        await server.stop();
        smtpServer.server.close();
      };
      return { api: new ApiClient({ baseUrl: server.url }), messages };
    });
    await stopServers();
  },
});

const UNENCRYPTED = { SMTP_SECURITY: 'none' };
const UNAVAILABLE = { status: 503, code: 'SERVICE_UNAVAILABLE' };

const requestCode = (api: ApiClient, email = createUniqueEmail()) =>
  api.request('POST /auth/code', { body: { email } });

test('the code that arrives by SMTP signs the user in', async ({ deploy }) => {
  const { api, messages } = await deploy({}, UNENCRYPTED);
  const email = createUniqueEmail();
  await requestCode(api, email);
  const { source } = messages.find(({ recipient }) => recipient === email)!;
  const [code] = source.slice(source.indexOf('\r\n\r\n')).match(/\b\d{6}\b/)!;

  const { user } = await api.request('POST /auth/verify', { body: { email, code } });

  expect(user.email).toBe(email);
});

for (const security of ['starttls', 'tls']) {
  test(`SMTP_SECURITY=${security} authenticates and sends over TLS`, async ({
    deploy,
    certificate,
  }) => {
    const { api, messages } = await deploy(
      { secure: security === 'tls' },
      {
        SMTP_SECURITY: security,
        SMTP_USERNAME: 'saff',
        SMTP_PASSWORD: 'password',
        SSL_CERT_FILE: certificate.path,
      },
    );

    await requestCode(api);

    expect(messages).toMatchObject([{ username: 'saff', isEncrypted: true }]);
  });
}

test('nothing is sent to a server with an untrusted certificate', async ({ deploy }) => {
  const { api, messages } = await deploy({}, { SMTP_SECURITY: 'starttls' });

  await expect(requestCode(api)).rejects.toMatchObject(UNAVAILABLE);
  expect(messages).toEqual([]);
});

test('a refused recipient gives SERVICE_UNAVAILABLE', async ({ deploy }) => {
  const onRcptTo = (_address, _session, callback) => callback(new Error('Mailbox unavailable'));
  const { api } = await deploy({ onRcptTo }, UNENCRYPTED);

  await expect(requestCode(api)).rejects.toMatchObject(UNAVAILABLE);
});

test('an SMTP server that never greets gives SERVICE_UNAVAILABLE', async ({ deploy }) => {
  const { api } = await deploy({ onConnect: () => {} }, UNENCRYPTED);

  await expect(requestCode(api)).rejects.toMatchObject(UNAVAILABLE);
});
