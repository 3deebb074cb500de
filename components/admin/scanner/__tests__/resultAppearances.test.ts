import { resultAppearances } from '../resultAppearances';

const ANSWERS = [
  'checkedIn',
  'alreadyCheckedIn',
  'wrongSession',
  'cancelled',
  'windowClosed',
  'unknown',
] as const;

test.each(['fill', 'icon', 'haptics'] as const)(
  "no two of the server's answers share their %s",
  (property) => {
    const values = ANSWERS.map((kind) => String(resultAppearances[kind][property]));

    expect(new Set(values).size).toBe(ANSWERS.length);
  },
);
