import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { ServicesProvider } from '@/contexts/ServicesContext';
import { FakeDevice } from '@/dev/fakes/fakeDevice';
import { saveCredentials } from '@/lib/credentials';
import type { Services } from '@/types/services';

import { START_TIME, TestData, type TestUser } from './api/testData';
import { InMemoryServer } from './server/inMemoryServer';
import { createTestServices } from './testServices';

// Importing this module gives each test of the file a new server, phone and fake clock.
export let server: InMemoryServer;
export let data: TestData;
export let device: FakeDevice;
export let services: Services;

let router: ReturnType<typeof renderRouter> | undefined;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(START_TIME) });
  server = new InMemoryServer();
  data = new TestData(server);
  device = new FakeDevice();
  services = createTestServices(device, server);
  router = undefined;
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs the timers and promises that are due within `durationMs`. */
export const advanceTime = (durationMs: number): Promise<void> =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Sets the clock of the phone and the server to an ISO instant, without running any timer. */
export const setTime = (instant: string): void => jest.setSystemTime(Date.parse(instant));

/**
 * Launches the whole app at `path`, signed in as `user` if given. A second call in one test is a
 * restart: the stores keep their contents.
 */
export const openApp = async (path = '/', user?: TestUser): Promise<void> => {
  router?.unmount();
  if (user) await saveCredentials(services.secureStore, { token: user.token, userId: user.id });
  server.clearRequestLog();
  router = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(0);
};

export const getPathname = (): string | undefined => router?.getPathname();

const joinTexts = (node: ReactTestInstance | string): string =>
  typeof node === 'string' ? node : node.children.map(joinTexts).join(' ');

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

export const pressButton = async (name: string | RegExp): Promise<void> => {
  fireEvent.press(await findButton(name));
  await advanceTime(0);
};

/** Finds the button whose texts, taken together, match `pattern`. */
export const findRow = (pattern: RegExp) =>
  waitFor(() => {
    const row = screen.getAllByRole('button').find((button) => pattern.test(joinTexts(button)));
    if (!row) throw new Error(`No button's text matches ${pattern}`);
    return row;
  });

export const pressRow = async (pattern: RegExp): Promise<void> => {
  fireEvent.press(await findRow(pattern));
  await advanceTime(0);
};

export const fillField = async (label: string | RegExp, text: string): Promise<void> => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
};

export const setConnected = (isConnected: boolean): Promise<void> =>
  act(async () => device.setState({ isConnected }));

export const pullToRefresh = async (): Promise<void> => {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1)!, 'refresh');
  await advanceTime(0);
};

/** Lets the app's 10-second request timeout expire. */
export const expireRequestTimeout = (): Promise<void> => advanceTime(10_000);
