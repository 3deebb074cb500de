import { matchesSearch } from '@/lib/search';

/** Splits `America/Argentina/Buenos_Aires` into `Buenos Aires` and `America, Argentina`. */
export const splitTimezone = (timezone: string): { city: string; region: string } => {
  const parts = timezone.replaceAll('_', ' ').split('/');
  return { city: parts.slice(-1).join(), region: parts.slice(0, -1).join(', ') };
};

/** Returns the zones that contain every word of `searchText`, with `preferredTimezones` first. */
export const searchTimezones = (
  timezones: string[],
  searchText: string,
  preferredTimezones: string[],
): string[] => {
  const matches = timezones.filter((timezone) => matchesSearch(timezone, searchText));
  return [
    ...matches.filter((timezone) => preferredTimezones.includes(timezone)),
    ...matches.filter((timezone) => !preferredTimezones.includes(timezone)),
  ];
};
