import * as Location from 'expo-location';

import type { LocationService, Position } from '@/types/services';

import { toPermissionState } from './permissionState';
import { resolveOrNull } from './resolveOrNull';

const POSITION_TIMEOUT_MS = 10_000;
const CACHED_POSITION_MAX_AGE_MS = 10 * 60_000;

const getPreciseLocation = (): Promise<Location.LocationObject> =>
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });

const getApproximateLocation = async (): Promise<Location.LocationObject> =>
  (await Location.getLastKnownPositionAsync({ maxAge: CACHED_POSITION_MAX_AGE_MS })) ??
  Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Android would otherwise show its location settings dialog each time the list loads.
    mayShowUserSettingsDialog: false,
  });

const toPosition = ({ coords }: Location.LocationObject): Position => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // An unknown accuracy is negative on iOS and 0 on Android.
  accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
});

export const location: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),
  getPosition(accuracy) {
    const request = accuracy === 'precise' ? getPreciseLocation() : getApproximateLocation();
    // The library has no timeout, and rejects when location services are switched off.
    return resolveOrNull(request.then(toPosition), POSITION_TIMEOUT_MS);
  },
};
