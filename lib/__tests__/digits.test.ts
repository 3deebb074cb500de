import { extractDigits, parseNumber } from '../digits';

test.each([
  ['spaces and a hyphen', ' 123-456 '],
  ['Arabic-Indic digits', '١٢٣٤٥٦'],
  ['Persian digits', '۱۲۳۴۵۶'],
  ['direction marks', '\u200f123456\u200e'],
])('extractDigits reads a code with %s', (_form, text) => {
  expect(extractDigits(text)).toBe('123456');
});

test.each([
  ['-1.856', -1.856],
  ['52,47', 52.47],
  ['٥٢٫٤٧', 52.47],
  [' 300 ', 300],
  ['', NaN],
  [' ', NaN],
  ['12 m', NaN],
])('parseNumber reads "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});
