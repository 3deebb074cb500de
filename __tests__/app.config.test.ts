import { NOTIFICATION_CHANNEL_ID } from '@/lib/device/notificationChannel';

import createConfig from '../app.config';

jest.mock('expo-notifications', () => ({}));

const PLACEHOLDER_FILES = {
  GOOGLE_SERVICES_JSON: 'dev/firebase/google-services.json',
  GOOGLE_SERVICE_INFO_PLIST: 'dev/firebase/GoogleService-Info.plist',
};

// The config accepts any existing file that is not a placeholder.
const RELEASE_ENVIRONMENT = {
  API_BASE_URL: 'https://api.example.com',
  GOOGLE_SERVICES_JSON: 'firebase.json',
  GOOGLE_SERVICE_INFO_PLIST: 'firebase.json',
};

const loadConfig = (overrides = {}) => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...RELEASE_ENVIRONMENT, ...overrides });
  return createConfig();
};

afterEach(() => jest.restoreAllMocks());

test('embeds the API address', () => {
  expect(loadConfig().extra).toEqual({ apiBaseUrl: 'https://api.example.com' });
});

test.each(Object.keys(RELEASE_ENVIRONMENT))('refuses a build without %s', (name) => {
  expect(() => loadConfig({ [name]: '' })).toThrow(`${name} is not set`);
});

test.each(['http://api.example.com', 'api.example.com', 'https://'])(
  'refuses a release with API_BASE_URL=%s',
  (url) => {
    expect(() => loadConfig({ API_BASE_URL: url })).toThrow('must be an HTTPS URL');
  },
);

test.each(Object.entries(PLACEHOLDER_FILES))(
  'refuses a release with placeholder %s',
  (name, path) => {
    expect(() => loadConfig({ [name]: path })).toThrow(`${name} is the placeholder`);
  },
);

test('refuses a Firebase file that does not exist', () => {
  expect(() => loadConfig({ GOOGLE_SERVICES_JSON: 'missing.json' })).toThrow('does not exist');
});

test('refuses an unknown variant', () => {
  expect(() => loadConfig({ APP_VARIANT: 'staging' })).toThrow('APP_VARIANT must be');
});

test('refuses a build number that is not an integer', () => {
  expect(() => loadConfig({ BUILD_NUMBER: '1.2' })).toThrow('BUILD_NUMBER must be');
});

test('applies the build number to both platforms', () => {
  expect(loadConfig({ BUILD_NUMBER: '42' })).toMatchObject({
    ios: { buildNumber: '42' },
    android: { versionCode: 42 },
  });
});

test('lets a development build with placeholders reach a local server over HTTP', () => {
  const config = loadConfig({
    ...PLACEHOLDER_FILES,
    APP_VARIANT: 'development',
    API_BASE_URL: 'http://192.168.1.20:8000',
  });

  expect(config.ios?.infoPlist?.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});

test('routes remote messages to the channel that the app creates', () => {
  expect(loadConfig().plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({ defaultChannel: NOTIFICATION_CHANNEL_ID }),
  ]);
});
