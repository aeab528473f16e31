import { expect, test } from 'vitest';
import { simulate } from '@/test/support/chatSimulation';

test('nothing is lost, doubled or misplaced under faults', { timeout: 90_000 }, async () => {
  const { attempts, violations } = await simulate({ seed: 1, messages: 40, messagesPerFault: 4 });
  expect(violations).toEqual([]);
  expect(attempts.filter(({ isAccepted }) => isAccepted).length).toBeGreaterThan(25);
});
