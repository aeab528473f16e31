import { expect, test } from 'vitest';
import { simulate } from '@/test/support/chatSimulation';

test('nothing is lost, doubled or misplaced under faults', { timeout: 90_000 }, async () => {
  const { attempts, violations } = await simulate({ seed: 1, messages: 40, messagesPerFault: 4 });
  expect(violations).toEqual([]);
  expect(attempts.filter(({ isAccepted }) => isAccepted).length).toBeGreaterThan(25);
});

test(
  'no message fails while a member goes out and in, again and again',
  { timeout: 90_000 },
  async () => {
    const script = { seed: 11, messages: 16, messagesPerFault: 3, kinds: ['changeGroup'] };
    expect((await simulate(script)).violations).toEqual([]);
  },
);
