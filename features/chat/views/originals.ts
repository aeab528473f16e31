import { readMessage, type Original } from '@/services/chat/local/messages';
import { createObservable } from '@/utils/observable';
import type { SessionCore } from '../../session/core';
import type { History } from '../incoming/history';

/** Finds what replies quote: for those still in the outbox, and for originals that only the server has. */
export function createOriginals(
  { database, reportError }: SessionCore,
  history: History,
  conversationId: string,
) {
  const { get, set, subscribe } = createObservable<Record<string, Original | null>>({});
  const asked = new Set<string>();

  async function learn(id: string, answer: Promise<Original | null>) {
    asked.add(id);
    try {
      const original = await answer;
      set({ ...get(), [id]: original });
    } catch (error) {
      asked.delete(id);
      reportError(error);
    }
  }

  const reread = (id: string) => learn(id, readMessage(database, { conversationId, id }));

  return {
    get,
    subscribe,
    request(id: string) {
      if (!asked.has(id)) void learn(id, history.findMessage({ conversationId, id }));
    },
    refresh: (ids: string[]) => Promise.all(ids.filter((id) => asked.has(id)).map(reread)),
  };
}
