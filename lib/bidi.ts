export type Direction = 'ltr' | 'rtl';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
/** Keeps a sign before its digit in right-to-left text. */
export const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

const RTL_CHARACTER_PATTERN = /[\u0590-\u08FF\u200F]/;
const LATIN_LETTER_PATTERN = /[A-Za-z]/;
const LATIN_LETTER_OR_DIGIT_PATTERN = /[A-Za-z0-9]/;
const UNSIGNED_INTEGER_PATTERN = /^\d+$/;

const wrapInIsolate = (text: string, direction: Direction): string =>
  (direction === 'rtl' ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE) +
  text +
  POP_DIRECTIONAL_ISOLATE;

/**
 * Keeps the order of `text` inside a line of `lineDirection`. Text that the line cannot
 * reorder is returned unchanged, and text that mixes both directions follows the line.
 */
export const isolateText = (text: string, lineDirection: Direction): string => {
  const hasRtlCharacter = RTL_CHARACTER_PATTERN.test(text);
  if (lineDirection === 'rtl') {
    return LATIN_LETTER_OR_DIGIT_PATTERN.test(text) && !UNSIGNED_INTEGER_PATTERN.test(text)
      ? wrapInIsolate(text, hasRtlCharacter ? 'rtl' : 'ltr')
      : text;
  }
  return hasRtlCharacter
    ? wrapInIsolate(text, LATIN_LETTER_PATTERN.test(text) ? 'ltr' : 'rtl')
    : text;
};

/**
 * Android ignores `writingDirection`. Like the apps that receive shared text, it takes a line's
 * direction from the first letter outside an isolate, and defaults to left-to-right.
 */
export const markDirection = (line: string, direction: Direction): string =>
  direction === 'rtl' ? RIGHT_TO_LEFT_MARK + line : line;

const isolateParagraph = (text: string, direction: Direction): string => {
  const isolatedText = isolateText(text, direction);
  const isRtlParagraph = direction === 'rtl' && RTL_CHARACTER_PATTERN.test(text.charAt(0));
  return isolatedText === text || isRtlParagraph ? text : markDirection(isolatedText, direction);
};

/** Prepares a translation or a user's own text for display. A line break ends an isolate. */
export const isolateParagraphs = (text: string, direction: Direction): string =>
  text
    .split('\n')
    .map((paragraph) => isolateParagraph(paragraph, direction))
    .join('\n');
