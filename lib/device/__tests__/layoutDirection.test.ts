import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyLayoutDirection } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const MAX_LAUNCH_COUNT = 5;

/** Simulates React Native's persistent direction settings, which take effect at the next launch. */
const createPhone = ({ isDeviceRtl = false, ignoresSettings = false }) => {
  const settings = { isAllowed: true, isForced: false };
  const items = new Map();
  const store = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation((value) => (settings.isAllowed = value));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => (settings.isForced = value));

  /** Launches the app, and again after each reload. Returns the direction of each launch. */
  const launchApp = async (direction: 'ltr' | 'rtl') => {
    const launchDirections: string[] = [];
    do {
      jest.mocked(reloadAppAsync).mockClear();
      I18nManager.isRTL = ignoresSettings
        ? isDeviceRtl
        : settings.isForced || (settings.isAllowed && isDeviceRtl);
      launchDirections.push(I18nManager.isRTL ? 'rtl' : 'ltr');
      await applyLayoutDirection(direction, store);
    } while (
      jest.mocked(reloadAppAsync).mock.calls.length > 0 &&
      launchDirections.length < MAX_LAUNCH_COUNT
    );
    return launchDirections;
  };

  return { launchApp };
};

test('English on an English device does not reload', async () => {
  expect(await createPhone({}).launchApp('ltr')).toEqual(['ltr']);
});

test('Arabic on an Arabic device does not reload', async () => {
  expect(await createPhone({ isDeviceRtl: true }).launchApp('rtl')).toEqual(['rtl']);
});

test('Arabic on an English device reloads once', async () => {
  expect(await createPhone({}).launchApp('rtl')).toEqual(['ltr', 'rtl']);
});

test('English on an Arabic, Hebrew or Urdu device reloads once', async () => {
  expect(await createPhone({ isDeviceRtl: true }).launchApp('ltr')).toEqual(['rtl', 'ltr']);
});

test('a later launch keeps the direction without a reload', async () => {
  const phone = createPhone({});
  await phone.launchApp('rtl');

  expect(await phone.launchApp('rtl')).toEqual(['rtl']);
});

test('choosing Arabic for a second time reloads again', async () => {
  const phone = createPhone({});
  await phone.launchApp('rtl');
  await phone.launchApp('ltr');

  expect(await phone.launchApp('rtl')).toEqual(['ltr', 'rtl']);
});

test('a reload that does not change the direction is not repeated', async () => {
  expect(await createPhone({ ignoresSettings: true }).launchApp('rtl')).toEqual(['ltr', 'ltr']);
});
