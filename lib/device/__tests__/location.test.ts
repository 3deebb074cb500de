import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const library = jest.mocked(Location);

const createLocation = (latitude: number, accuracy: number | null = 12) =>
  ({ coords: { latitude, longitude: -1.85, accuracy } }) as Location.LocationObject;

beforeEach(() => {
  jest.useFakeTimers();
  library.getLastKnownPositionAsync.mockResolvedValue(createLocation(51));
  library.getCurrentPositionAsync.mockResolvedValue(createLocation(52));
});

test('reports a permanent refusal as blocked', async () => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  } as never);

  expect(await location.requestPermission()).toBe('blocked');
});

test('measures a precise position although a cached one exists', async () => {
  expect(await location.getPosition('precise')).toEqual({ lat: 52, lng: -1.85, accuracyM: 12 });
});

test('uses the cached position as the approximate one', async () => {
  expect(await location.getPosition('approximate')).toMatchObject({ lat: 51 });
});

test('measures an approximate position when none is cached', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getPosition('approximate')).toMatchObject({ lat: 52 });
});

test.each([null, 0, -1])('reports accuracy=%s as unknown', async (accuracy) => {
  library.getCurrentPositionAsync.mockResolvedValue(createLocation(52, accuracy));

  expect(await location.getPosition('precise')).toMatchObject({ accuracyM: null });
});

test('returns null when location services are off', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await location.getPosition('precise')).toBeNull();
});

test('returns null when no position arrives in 10 seconds', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getPosition('precise');
  jest.advanceTimersByTime(10_000);

  expect(await position).toBeNull();
});
