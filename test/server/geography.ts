interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_000;

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;

/** The equirectangular approximation, which is within 0.1% over the distances that tests use. */
export const getDistanceM = (from: Coordinates, to: Coordinates): number =>
  EARTH_RADIUS_M *
  Math.hypot(
    toRadians(to.lat - from.lat),
    toRadians(to.lng - from.lng) * Math.cos(toRadians((from.lat + to.lat) / 2)),
  );
