import { sanitizeLink } from '../links';

test('a link to a screen is kept', () => {
  expect(sanitizeLink('saff://mosque/3f2a-77b1')).toBe('saff://mosque/3f2a-77b1');
});

test.each([
  'saff://mosque/3f2a%2Fsessions',
  'saff://mosque/../me',
  'saff://reserve?mosqueId=3f2a/sessions',
])('%s opens the first screen', (link) => {
  expect(sanitizeLink(link)).toBe('/');
});
