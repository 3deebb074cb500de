import { searchTimezones, splitTimezone } from '@/lib/timezones';

const TIMEZONES = ['America/Sao_Paulo', 'Asia/Riyadh', 'Europe/Berlin', 'Europe/London'];

describe('searchTimezones', () => {
  it('ignores accents, case and word order', () => {
    expect(searchTimezones(TIMEZONES, 'PAULO são', [])).toEqual(['America/Sao_Paulo']);
  });

  it('lists the preferred zones first', () => {
    expect(searchTimezones(TIMEZONES, 'europe', ['Europe/London'])).toEqual([
      'Europe/London',
      'Europe/Berlin',
    ]);
  });
});

describe('splitTimezone', () => {
  it.each([
    ['America/Argentina/Buenos_Aires', { city: 'Buenos Aires', region: 'America, Argentina' }],
    ['UTC', { city: 'UTC', region: '' }],
  ])('splits %s', (timezone, expected) => {
    expect(splitTimezone(timezone)).toEqual(expected);
  });
});
