import { TODAY, TOMORROW } from '@/test/api/testData';
import { buildSession } from '@/test/factories';

import { createFormatter, formatCheckInCode } from '../format';
import { createI18n } from '../i18n';

const createEnglishFormatter = (is24Hour = false) =>
  createFormatter(createI18n('en').t, 'en', is24Hour);

const formatter = createEnglishFormatter();

test.each([
  ['00:05', '12:05 AM'],
  ['07:00', '7:00 AM'],
  ['12:00', '12:00 PM'],
  ['23:59', '11:59 PM'],
])('%s is %s on a 12-hour clock', (localTime, expected) => {
  expect(formatter.formatTime(localTime)).toBe(expected);
});

test('a 24-hour clock shows the time unchanged', () => {
  expect(createEnglishFormatter(true).formatTime('13:30')).toBe('13:30');
});

test.each([
  [0, 'GMT', '1:30 PM'],
  [60, 'CET', '1:30 PM CET'],
])(
  'on a phone in UTC, a session at offset %d (%s) is "%s"',
  (utcOffsetMinutes, zoneLabel, expected) => {
    expect(formatter.formatSessionTime(buildSession({ utcOffsetMinutes, zoneLabel }))).toBe(
      expected,
    );
  },
);

test.each([
  [TODAY, 'Today'],
  [TOMORROW, 'Tomorrow'],
  ['2027-01-17', 'Sun 17 Jan'],
])('the relative date of %s is "%s"', (date, expected) => {
  expect(formatter.formatRelativeDate(date, TODAY, 'short')).toBe(expected);
});

test.each([
  [0, '1 Ramadan 1446'],
  [-1, '29 Sha‘ban 1446'],
  [2, '3 Ramadan 1446'],
])('1 March 2025 with a Hijri offset of %d is %s', (offsetDays, expected) => {
  expect(formatter.formatHijriDate('2025-03-01', offsetDays)).toBe(expected);
});

test.each([
  [59, '59\u00a0min'],
  [60, '1\u00a0h'],
  [90, '1\u00a0h\u00a030\u00a0min'],
  [24 * 60, '1 day'],
  [72 * 60, '3 days'],
])('%d minutes is "%s"', (minutes, expected) => {
  expect(formatter.formatDuration(minutes)).toBe(expected);
});

test.each([
  [400, '0.4 km'],
  [12_340, '12.3 km'],
  [163_400, '163 km'],
])('%d m is "%s"', (distanceM, expected) => {
  expect(formatter.formatDistance(distanceM)).toBe(expected);
});

test('a check-in code is shown in two groups', () => {
  expect(formatCheckInCode('K7M4PX29')).toBe('K7M4 PX29');
});

test('joinDetails leaves out empty parts', () => {
  expect(formatter.joinDetails('Aston', '', null, false, '0.4 km')).toBe('Aston · 0.4 km');
});

test('joinDetails isolates an Arabic name in an English line', () => {
  expect(formatter.joinDetails('مسجد النور', '2 spots')).toBe('\u2067مسجد النور\u2069 · 2 spots');
});

describe('in Arabic', () => {
  const arabicFormatter = createFormatter(createI18n('ar').t, 'ar', false);

  test('a date has Arabic names and Western digits', () => {
    expect(arabicFormatter.formatDate(TODAY, 'long')).toBe('الجمعة 15 يناير');
  });

  test('a Hijri date has the Arabic month name', () => {
    expect(arabicFormatter.formatHijriDate('2025-03-01', 0)).toBe('1 رمضان 1446 هـ');
  });

  test('a signed zone label keeps its order', () => {
    const session = buildSession({ utcOffsetMinutes: 180, zoneLabel: '+03' });

    expect(arabicFormatter.formatSessionTime(session)).toContain('\u2066+03\u2069');
  });

  test('a detail line that starts with a Latin name is right-to-left', () => {
    expect(arabicFormatter.joinDetails('Aston', 'مكانان')).toBe('\u200F\u2066Aston\u2069 · مكانان');
  });

  test('a detail line with no parts is empty', () => {
    expect(arabicFormatter.joinDetails('', null)).toBe('');
  });
});
