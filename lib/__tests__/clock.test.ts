import { toEpochMs, toInstant } from '@/test/api/testData';

import { createClock, getMinutesUntil, hasPassed } from '../clock';

describe('createClock', () => {
  beforeEach(() => jest.useFakeTimers({ now: toEpochMs('15:00') }));

  test("advances from the server's time after a synchronization", () => {
    const clock = createClock(Date.now);

    clock.synchronize(toEpochMs('12:00'));
    jest.advanceTimersByTime(60_000);

    expect(clock.getTime()).toBe(toEpochMs('12:01'));
  });

  test('notifies a listener every second', () => {
    const listener = jest.fn();
    createClock(Date.now).subscribe(listener);

    jest.advanceTimersByTime(3000);

    expect(listener).toHaveBeenCalledTimes(3);
  });

  test('stops its timer when the last listener leaves', () => {
    const unsubscribe = createClock(Date.now).subscribe(jest.fn());

    unsubscribe();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test.each([
  [-1, false],
  [0, true],
])('hasPassed at %d ms from the instant is %s', (offsetMs, expected) => {
  expect(hasPassed(toInstant('13:30'), toEpochMs('13:30') + offsetMs)).toBe(expected);
});

test('getMinutesUntil rounds up, so that it reaches 0 only at the instant', () => {
  expect(getMinutesUntil(toInstant('13:30'), toEpochMs('13:30') - 1)).toBe(1);
});
