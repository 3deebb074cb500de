const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Replaces Arabic-Indic and Persian digits. Both blocks start at a multiple of 16. */
export const normalizeDigits = (text: string): string =>
  text.replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));

export const extractDigits = (text: string): string => normalizeDigits(text).replace(/\D/g, '');

/** Reads a number as people type it: with a decimal comma, or in Arabic-Indic digits. */
export const parseNumber = (text: string): number =>
  text.trim() === '' ? NaN : Number(normalizeDigits(text).replace(/[,\u066B]/, '.'));
