import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '@/domain/time';
import { createServerClock } from '@/services/serverClock';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test("once measured, the clock runs on and ignores the phone's date", () => {
  const clock = createServerClock();
  const serverNow = Date.parse('2031-05-01T12:00Z');
  expect(clock.isMeasured()).toBe(false);

  clock.measure(serverNow);
  vi.setSystemTime(Date.now() + 2 * DAY);
  vi.advanceTimersByTime(MINUTE);

  expect(clock.isMeasured()).toBe(true);
  expect(clock.now()).toBe(serverNow + MINUTE);
});

test('listeners hear of the first measurement and of a shift, also a creeping one, but not of jitter', () => {
  const clock = createServerClock();
  const heard = [];
  clock.subscribe(() => heard.push(clock.now() - DAY));

  for (const shift of [0, -300, 600, 1200, 1300, -MINUTE]) {
    clock.measure(DAY + shift);
    expect(clock.now()).toBe(DAY + shift);
  }

  expect(heard).toEqual([0, 1200, -MINUTE]);
});
