import { range, sortBy } from 'es-toolkit';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '@/domain/time';
import { readCursors } from '@/services/chat/local/chats';
import * as pages from '@/services/chat/remote/feedPage';
import { newPair, post, watch } from '@/test/support/chat';
import { seededRandom } from '@/test/support/chatContent';
import { openPhone, stopClients } from '@/test/support/client';

afterEach(stopClients);

/** Its times are in milliseconds after now. Each message's text is its stamp. */
async function openChat() {
  const [ana, ben, conversationId] = await newPair();
  const phone = await openPhone(ben);
  const talk = watch(phone, conversationId);
  await expect.poll(talk.chat).toBeTruthy();
  const start = Date.now();

  return {
    texts: talk.texts,
    cursor: async () => (await readCursors(phone.database)).messages - start,
    async commitInOrder(stamps: number[]) {
      for (const stamp of stamps) {
        await post(ana, conversationId, String(stamp), start + stamp);
        await expect.poll(talk.texts, { interval: 2 }).toContain(String(stamp));
      }
    },
  };
}

async function expectAllOf(stamps: number[]) {
  const { commitInOrder, texts } = await openChat();
  await commitInOrder(stamps);
  expect(texts()).toEqual([...stamps].sort((a, b) => a - b).map(String));
}

test('messages that commit after later ones have filled a page all arrive', () =>
  expectAllOf([...range(10, 210, 10), 1, 195]));

test('so do those of a burst that commits in any order', () => {
  const random = seededRandom(7);
  const lagged = range(45).map((offset) => ({ offset, commitsAt: offset + random() * 30 }));
  return expectAllOf(sortBy(lagged, ['commitsAt']).map(({ offset }) => offset));
});

test('the cursor waits at a full page until the server has confirmed it', async () => {
  const { openPage } = pages;
  const isConfirmed = vi.fn(() => false);
  const opening = vi
    .spyOn(pages, 'openPage')
    .mockImplementation((...args) => ({ ...openPage(...args), isConfirmed }));
  onTestFinished(() => opening.mockRestore());

  const { commitInOrder, cursor } = await openChat();
  await commitInOrder([...range(20), 2 * MINUTE]);
  await expect.poll(() => isConfirmed).toHaveBeenCalled();

  isConfirmed.mockClear();
  await commitInOrder([3 * MINUTE]);
  await expect.poll(() => isConfirmed).toHaveBeenCalled();
  expect(await cursor()).toBe(19);

  isConfirmed.mockReturnValue(true);
  await commitInOrder([4 * MINUTE]);
  await expect.poll(cursor).toBe(4 * MINUTE);
});
