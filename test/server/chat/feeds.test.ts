import { range, sortBy } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { newPair, post, watch } from '@/test/support/chat';
import { seededRandom } from '@/test/support/chatContent';
import { openPhone, stopClients } from '@/test/support/client';

afterEach(stopClients);

/** Commits messages in this order, each stamped that many milliseconds after the start. */
async function expectAllOf(offsets: number[]) {
  const [ana, ben, conversationId] = await newPair();
  const phone = await openPhone(ben);
  const talk = watch(phone, conversationId);
  await expect.poll(talk.chat).toBeTruthy();

  const start = Date.now();
  for (const offset of offsets) {
    await post(ana, conversationId, String(offset), start + offset);
    await expect.poll(talk.texts, { interval: 2 }).toContain(String(offset));
  }
  expect(talk.texts()).toEqual([...offsets].sort((a, b) => a - b).map(String));
}

test('messages that commit after later ones have filled a page all arrive', () =>
  expectAllOf([...range(10, 210, 10), 1, 195]));

test('so do those of a burst that commits in any order', () => {
  const random = seededRandom(7);
  const lagged = range(45).map((offset) => ({ offset, commitsAt: offset + random() * 30 }));
  return expectAllOf(sortBy(lagged, ['commitsAt']).map(({ offset }) => offset));
});
