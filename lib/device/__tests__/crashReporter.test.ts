import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { AxiosError } from 'axios';
import { inspect } from 'node:util';

import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ADDRESS = 'maryam@example.com';
const crashlyticsHandler = jest.fn();

const startReporter = (isCrashlyticsCollectionEnabled = true) => {
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled } as never;
  });
  return createCrashReporter();
};

const getRecordedError = () => jest.mocked(recordError).mock.lastCall![1];
const serialize = (error) => inspect(error, { depth: null, showHidden: true });

beforeEach(() => {
  jest.clearAllMocks();
  let globalHandler;
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockImplementation(() => globalHandler);
  jest.spyOn(ErrorUtils, 'setGlobalHandler').mockImplementation((handler) => {
    globalHandler = handler;
  });
});

test('records the class name and the stack frames of an error', () => {
  const frame = '    at getTitle (address at index.android.bundle:1:5210)';
  const error = new TypeError('undefined is not a function');
  error.stack = `TypeError: undefined is not a function\n${frame}`;

  startReporter().recordError(error);

  expect(getRecordedError()).toMatchObject({ message: 'TypeError', stack: `TypeError\n${frame}` });
});

test('omits a message, including its lines that resemble stack frames', () => {
  startReporter().recordError(new Error(`No reservation for ${ADDRESS}\n    at Masjid an-Noor`));

  expect(serialize(getRecordedError())).not.toMatch(/maryam|Masjid/);
});

test('records the code of an axios error without its request', () => {
  const config = { url: '/auth/verify', data: ADDRESS, headers: { Authorization: 'Bearer abc' } };

  startReporter().recordError(new AxiosError('Network Error', 'ERR_NETWORK', config as never));

  expect(getRecordedError().message).toBe('AxiosError ERR_NETWORK');
  expect(serialize(getRecordedError())).not.toMatch(/verify|maryam|Bearer/);
});

test('omits a code that is not a constant', () => {
  startReporter().recordError(Object.assign(new Error(), { code: 'K7M4PX29' }));

  expect(getRecordedError().message).toBe('Error');
});

test.each([
  ['error', new Error(ADDRESS)],
  ['string', ADDRESS],
])('redacts an uncaught %s before Crashlytics handles it', (_, thrownValue) => {
  startReporter();

  ErrorUtils.getGlobalHandler()(thrownValue, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
  expect(serialize(crashlyticsHandler.mock.lastCall)).not.toContain(ADDRESS);
});

test('records a non-fatal uncaught error without terminating the app', () => {
  startReporter();

  ErrorUtils.getGlobalHandler()(new RangeError(ADDRESS), false);

  expect(getRecordedError().message).toBe('RangeError');
  expect(crashlyticsHandler).not.toHaveBeenCalled();
});

test('keeps the message of an uncaught error when collection is disabled', () => {
  const error = new Error('Details for the developer');
  startReporter(false);

  ErrorUtils.getGlobalHandler()(error, true);

  expect(crashlyticsHandler.mock.lastCall[0]).toBe(error);
});
