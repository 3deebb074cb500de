import { matchesSearch } from '../search';

test.each([
  ['Mosquée de Paris', 'mosquee'],
  ['Aisha Khan', 'khan aisha'],
  ["Masjid Qur'an", 'qur’an'],
  ['مَسْجِد النـور', 'مسجد النور'],
])('%s matches %s', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test('a text that lacks one of the words does not match', () => {
  expect(matchesSearch('Aisha Khan', 'aisha ali')).toBe(false);
});
