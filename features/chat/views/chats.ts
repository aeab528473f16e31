import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoredChat } from '@/services/chat/local/chatRow';
import { readChat } from '@/services/chat/local/chats';
import { NO_TOTALS, readTotals } from '@/services/chat/local/summaries';
import { createObservable } from '@/utils/observable';
import type { SessionCore } from '../../session/core';
import type { ChatStore } from '../chatStore';
import { createChatList } from './chatList';
import { setIfChanged } from './setIfChanged';
import { shareWhileWatched } from './shareWhileWatched';

export function createChats(core: SessionCore, store: ChatStore, synced: Promise<void>) {
  const inbox = createChatList(core, store, synced, false);
  const archive = createChatList(core, store, synced, true);
  const totals = createObservable(NO_TOTALS);

  const count = async () => setIfChanged(totals, await readTotals(core.database));
  store.onShown(count);

  const watch = shareWhileWatched((id: string) => {
    const view = createObservable<StoredChat | null | undefined>(undefined);
    const show = (chat: StoredChat | null) => view.set(replaceEqualDeep(view.get(), chat));
    function start() {
      const listed = inbox.peek(id) ?? archive.peek(id);
      if (listed) show(listed);
      else readChat(core, id).then(show, core.reportError);
      return [store.onCommit(({ chats }) => chats.filter((chat) => chat.id === id).forEach(show))];
    }
    return { view, start };
  });

  return {
    inbox,
    archive,
    totals,
    watch,
    /** From memory if the chat is listed or open, so that sending in it waits for no disk. */
    find: async (id: string) => watch(id).get() ?? readChat(core, id),
    async open() {
      await inbox.open();
      count().catch(core.reportError);
    },
  };
}

export type Chats = ReturnType<typeof createChats>;
