const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;

const normalizeSearchText = (text: string): string =>
  text.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();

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
  const words = normalizeSearchText(searchText).split(/\s+/);
  const matches = timezones.filter((timezone) =>
    words.every((word) => timezone.toLowerCase().includes(word)),
  );
  return [
    ...matches.filter((timezone) => preferredTimezones.includes(timezone)),
    ...matches.filter((timezone) => !preferredTimezones.includes(timezone)),
  ];
};
