import { isGroupId } from '@/domain/chat/ids';
import { pairId } from '@/domain/ids';
import { filterPeople } from '@/domain/people/search';
import { foldForSearch } from '@/domain/text';
import { findChats } from '@/services/chat/local/chats';
import { findMessages } from '@/services/chat/local/messages';
import { selectIsBlocked, selectPeople } from '../people/slice';
import type { SessionCore } from '../session/core';

const MOST_WORDS = 10;
const MOST_CHATS = 30;
const MOST_MESSAGES = 100;

function wordsOf(query: string): string[] {
  return foldForSearch(query).split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);
}

export function createSearch(core: SessionCore) {
  const { database, store, uid } = core;
  return {
    async searchChats(query: string) {
      const words = wordsOf(query);
      if (words.length === 0) return [];
      const peers = filterPeople(Object.values(selectPeople(store.getState())), query);
      return findChats(
        core,
        words,
        peers.map((peer) => pairId(uid, peer.uid)),
        MOST_CHATS,
      );
    },

    async searchMessages(query: string, conversationId?: string) {
      const words = wordsOf(query);
      if (words.length === 0) return [];
      const hits = await findMessages(database, words, MOST_MESSAGES, conversationId);
      return hits.filter(
        (hit) =>
          !(isGroupId(hit.conversationId) && selectIsBlocked(store.getState(), hit.senderId)),
      );
    },
  };
}
