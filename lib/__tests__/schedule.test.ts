import { countWeeksBetween, getWeekStart, listRepeatDates } from '@/lib/schedule';

describe('getWeekStart', () => {
  it.each([
    ['2027-01-11', '2027-01-11'],
    ['2027-01-17', '2027-01-11'],
    ['2027-01-01', '2026-12-28'],
  ])('returns the Monday of %s', (date, expected) => {
    expect(getWeekStart(date)).toBe(expected);
  });
});

describe('countWeeksBetween', () => {
  it('returns a whole number across a clock change', () => {
    expect(countWeeksBetween('2027-03-22', '2027-04-05')).toBe(2);
  });
});

describe('listRepeatDates', () => {
  it('omits the chosen weekdays that are before today', () => {
    expect(listRepeatDates('2027-01-15', [0, 6], '2027-01-15')).toEqual([
      '2027-01-15',
      '2027-01-17',
    ]);
  });

  it('lists the session’s own date once', () => {
    expect(listRepeatDates('2027-01-15', [4], '2027-01-11')).toEqual(['2027-01-15']);
  });
});
