import type { Mosque } from '@/lib/api/schema';
import { parseNumber } from '@/lib/digits';

/** Six decimals are about 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;
const COORDINATE_PAIR_PATTERN = /^\(?(-?\d+\.\d+)[,\s]+(-?\d+\.\d+)\)?$/;

type TextValues<Name extends keyof Mosque> = Record<Name, string>;

/** The fields of a registration request, as typed. */
export type MosqueDetailValues = TextValues<
  'name' | 'area' | 'addressText' | 'lat' | 'lng' | 'timezone'
>;

/** The fields of the profile editor, as typed. */
export type ProfileValues = MosqueDetailValues &
  TextValues<'maxSpotsPerBooking' | 'checkInRadiusM' | 'hijriOffsetDays'>;

export const toProfileValues = (mosque: Mosque): ProfileValues => ({
  name: mosque.name,
  area: mosque.area,
  addressText: mosque.addressText,
  lat: String(mosque.lat),
  lng: String(mosque.lng),
  timezone: mosque.timezone,
  maxSpotsPerBooking: String(mosque.maxSpotsPerBooking),
  checkInRadiusM: String(mosque.checkInRadiusM),
  hijriOffsetDays: String(mosque.hijriOffsetDays),
});

export const parseMosqueDetails = (values: MosqueDetailValues) => ({
  name: values.name.trim(),
  area: values.area.trim(),
  addressText: values.addressText.trim(),
  lat: parseNumber(values.lat),
  lng: parseNumber(values.lng),
  timezone: values.timezone,
});

export const parseProfile = (values: ProfileValues) => ({
  ...parseMosqueDetails(values),
  maxSpotsPerBooking: parseNumber(values.maxSpotsPerBooking),
  checkInRadiusM: parseNumber(values.checkInRadiusM),
  hijriOffsetDays: parseNumber(values.hijriOffsetDays),
});

export const formatCoordinate = (degrees: number): string =>
  String(Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));

/** Reads `52.47, -1.856`, the form in which map apps copy a position. */
export const parseCoordinatePair = (text: string): { lat: number; lng: number } | null => {
  const match = COORDINATE_PAIR_PATTERN.exec(text.trim());
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
};
