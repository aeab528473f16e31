import { saveDraft } from '@/services/chat/local/chats';
import type { Sql } from '@/services/database';
import type { SessionCore } from '../session/core';
import type { Change, ChatStore } from './chatStore';
import { createLanes } from './work/lanes';

/** Each keystroke is saved as soon as the disk is free, so that a killed app loses none. */
export function createDrafts(core: SessionCore, store: ChatStore) {
  const unsaved = new Map<string, string>();

  const wake = createLanes(
    core,
    (id) => unsaved.get(id),
    async (text, id) => {
      const write = (sql: Sql) => saveDraft(sql, id, text);
      // Only the list shows a draft, so the views hear of it once its chat has left the screen.
      await (store.viewedIds.includes(id)
        ? write(core.database)
        : store.commit({ write, chatIds: [id] }));
      if (unsaved.get(id) === text) unsaved.delete(id);
    },
  );

  return {
    save(conversationId: string, text: string) {
      unsaved.set(conversationId, text);
      wake(conversationId);
    },

    /** Gives the change that empties a draft, to be committed with the message that it became. */
    clear(conversationId: string): Change {
      unsaved.delete(conversationId);
      return { write: (sql) => saveDraft(sql, conversationId, '') };
    },
  };
}

export type Drafts = ReturnType<typeof createDrafts>;
