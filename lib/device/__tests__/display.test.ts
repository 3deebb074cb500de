import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance, AppState, Platform } from 'react-native';

import { createDisplayService } from '../display';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const USER_BRIGHTNESS = 0.3;
const display = createDisplayService({} as never, { recordError: jest.fn() });

let brightness: number;
let wakeLockTags: Set<string | undefined>;
let pendingReleases: Set<() => void>;

const flushPromises = () => jest.runAllTimersAsync();

const keepBright = async () => {
  const release = display.keepBright();
  pendingReleases.add(release);
  await flushPromises();
  return async () => {
    pendingReleases.delete(release);
    release();
    await flushPromises();
  };
};

const setAppState = async (state) => {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
  await flushPromises();
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  brightness = USER_BRIGHTNESS;
  wakeLockTags = new Set();
  pendingReleases = new Set();
  AppState.currentState = 'active';
  jest.mocked(Brightness.getBrightnessAsync).mockImplementation(async () => brightness);
  jest.mocked(Brightness.setBrightnessAsync).mockImplementation(async (value) => {
    brightness = value;
  });
  jest.mocked(Brightness.restoreSystemBrightnessAsync).mockImplementation(async () => {
    if (Platform.OS === 'android') brightness = USER_BRIGHTNESS;
  });
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    wakeLockTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    wakeLockTags.delete(tag);
  });
});

afterEach(async () => {
  pendingReleases.forEach((release) => release());
  await flushPromises();
});

test('keepBright sets full brightness and keeps the screen awake', async () => {
  await keepBright();

  expect([brightness, wakeLockTags.size]).toEqual([1, 1]);
});

test('releasing keepBright restores the brightness and lets the screen sleep', async () => {
  const release = await keepBright();

  await release();

  expect([brightness, wakeLockTags.size]).toEqual([USER_BRIGHTNESS, 0]);
});

test('releasing keepBright before it takes effect leaves the brightness unchanged', async () => {
  display.keepBright()();
  await flushPromises();

  expect(brightness).toBe(USER_BRIGHTNESS);
});

test('releasing one of two keepBright calls keeps the screen bright and awake', async () => {
  const releaseFirst = await keepBright();
  await keepBright();

  await releaseFirst();

  expect([brightness, wakeLockTags.size]).toEqual([1, 1]);
});

test('leaving the app restores the brightness', async () => {
  await keepBright();

  await setAppState('inactive');

  expect(brightness).toBe(USER_BRIGHTNESS);
});

test('returning to the app sets full brightness again', async () => {
  await keepBright();
  await setAppState('background');

  await setAppState('active');

  expect(brightness).toBe(1);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the %s color scheme as %s', (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  display.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('reports the current Reduce Transparency setting to a new subscriber', async () => {
  jest.mocked(AccessibilityInfo.isReduceTransparencyEnabled).mockResolvedValue(true);
  const listener = jest.fn();

  display.subscribeToReduceTransparency(listener);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(true);
});
