import { isolateText, isolateParagraphs } from '../bidi';
import { createI18n } from '../i18n';

test.each(['13:30', 'K7M4 PX29', '16/120', '52.48, -1.89', '-1', '7aj@example.com', '12 High St.'])(
  '"%s" is left-to-right inside a right-to-left line',
  (text) => {
    expect(isolateText(text, 'rtl')).toBe(`\u2066${text}\u2069`);
  },
);

test('an Arabic name is right-to-left inside a left-to-right line', () => {
  expect(isolateText('مسجد النور (2)', 'ltr')).toBe('\u2067مسجد النور (2)\u2069');
});

test.each([
  ['Masjid an-Noor, 13:30', 'ltr'],
  ['مسجد النور', 'rtl'],
  ['120', 'rtl'],
] as const)('"%s" is unchanged inside a line of direction %s', (text, direction) => {
  expect(isolateText(text, direction)).toBe(text);
});

test('an Arabic paragraph that starts with a Latin name is marked as right-to-left', () => {
  expect(isolateParagraphs('Aston مُدرج', 'rtl')).toBe('\u200F\u2067Aston مُدرج\u2069');
});

test('a Latin address keeps its order in a right-to-left paragraph', () => {
  expect(isolateParagraphs('12 High St.', 'rtl')).toBe('\u200F\u206612 High St.\u2069');
});

test('each paragraph is isolated on its own', () => {
  expect(isolateParagraphs('صفية\n7aj@example.com', 'rtl')).toBe(
    'صفية\n\u200F\u20667aj@example.com\u2069',
  );
});

test('a translation isolates its values', () => {
  const { t } = createI18n('ar');

  expect(t('reservations.shareCode', { code: '27M4 PX29' })).toContain('\u206627M4 PX29\u2069');
});

test('a translation does not escape markup characters in its values', () => {
  const { t } = createI18n('en');

  expect(t('admin.suspend.title', { name: '<A & B>' })).toBe('Suspend <A & B>?');
});
