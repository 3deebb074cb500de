import { addDays, getMosqueToday, listDates } from '../localDate';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2027-03-27', 7, '2027-04-03'],
])('addDays(%s, %d) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('listDates starts at the first date', () => {
  expect(listDates('2027-01-31', 2)).toEqual(['2027-01-31', '2027-02-01']);
});

test.each([
  ['2027-01-15T22:59:59Z', '2027-01-15'],
  ['2027-01-15T23:00:00Z', '2027-01-16'],
  ['2027-01-18T12:00:00Z', '2027-01-18'],
  ['2027-01-10T12:00:00Z', '2027-01-15'],
])("at %s a Berlin mosque's cached today becomes %s", (instant, expected) => {
  const mosque = { today: '2027-01-15', todayEndsAt: '2027-01-15T23:00:00Z' };

  expect(getMosqueToday(mosque, Date.parse(instant))).toBe(expected);
});
