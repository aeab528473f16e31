import { delay } from 'es-toolkit';
import { MINUTE } from '@/domain/time';

/** Waits for a condition, outside any test runner. */
export async function until(isSo, patience = 2 * MINUTE) {
  const deadline = Date.now() + patience;
  while (!(await isSo())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${isSo}`);
    await delay(2);
  }
}

export const chatOn = (phone, id) => phone.chat.inbox.get().chats.find((chat) => chat.id === id);

export const unreadOn = (phone) =>
  phone.chat.inbox.get().chats.reduce((sum, chat) => sum + chat.unreadCount, 0);
