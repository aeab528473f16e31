import { selectIsForeground } from '../device/slice';
import type { SessionCore } from '../session/core';
import { watchState } from '../watchState';
import type { ChatStore } from './chatStore';

/** Any commit reads the chats that are on screen. This makes one when a chat comes into sight. */
export function createViewing(core: SessionCore, { commit, viewedIds }: ChatStore) {
  const refresh = (chatIds: string[]) => void commit({ chatIds }).catch(core.reportError);

  watchState(core, selectIsForeground, (isForeground) => {
    if (isForeground && viewedIds.length > 0) refresh(viewedIds);
  });

  return function view(conversationId: string): () => void {
    viewedIds.push(conversationId);
    // The chat's first page goes to the database before this does.
    setTimeout(refresh, 0, [conversationId]);
    return () => {
      viewedIds.splice(viewedIds.indexOf(conversationId), 1);
      refresh([conversationId]);
    };
  };
}
