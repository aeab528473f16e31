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
