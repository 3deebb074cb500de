import Constants from 'expo-constants';

import { readBuildSettings } from '../buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test('returns the API address and the version of the build', () => {
  Constants.expoConfig = { version: '1.2.0', extra: { apiBaseUrl: 'https://saff.test' } } as never;

  expect(readBuildSettings()).toEqual({ apiBaseUrl: 'https://saff.test', appVersion: '1.2.0' });
});

test('names the missing setting', () => {
  Constants.expoConfig = { version: '1.2.0' } as never;

  expect(readBuildSettings).toThrow('extra.apiBaseUrl');
});
