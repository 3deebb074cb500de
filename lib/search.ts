/** Folds what the server's search folds: case, marks, the Arabic tatweel and apostrophes. */
const normalizeText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\u0640]/gu, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();

/** True when `text` contains every word of `searchText`, whatever their order, case and marks. */
export const matchesSearch = (text: string, searchText: string): boolean => {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
};
