const normalizeText = (text: string): string =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** Whether `text` contains every word of `query`, ignoring case and combining marks. */
export const matchesQuery = (text: string, query = ''): boolean =>
  normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizeText(text).includes(word));
