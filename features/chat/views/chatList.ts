import { replaceEqualDeep } from '@tanstack/react-query';
import { once } from 'es-toolkit/function/once';
import { BEGINNING } from '@/domain/chat/ids';
import { EMPTY_STRETCH, extend, revise, type Stretch } from '@/domain/chat/stretch';
import type { StoredChat } from '@/services/chat/local/chatRow';
import { readChatsBefore } from '@/services/chat/local/chats';
import { createObservable } from '@/utils/observable';
import type { SessionCore } from '../../session/core';
import type { ChatStore } from '../chatStore';
import { setIfChanged } from './setIfChanged';

const PAGE_SIZE = 20;

export function createChatList(
  core: SessionCore,
  store: ChatStore,
  synced: Promise<void>,
  isArchived: boolean,
) {
  const state = createObservable({ isLoading: true, chats: [] as StoredChat[], hasMore: true });
  let stretch: Stretch<StoredChat> = EMPTY_STRETCH;
  let isSynced = false;
  let loading: Promise<void> | undefined;

  const peek = (id: string) => stretch.rows.find((chat) => chat.id === id);

  function publish() {
    const hasMore = stretch.from !== BEGINNING;
    const isLoading = stretch.rows.length === 0 && (hasMore || !isSynced);
    setIfChanged(state, { isLoading, chats: [...stretch.rows].reverse(), hasMore });
  }

  async function readPage() {
    if (stretch.from === BEGINNING) return;
    const page = await readChatsBefore(core, isArchived, stretch.from, PAGE_SIZE);
    stretch = extend(stretch, 'from', { page, size: PAGE_SIZE, limit: BEGINNING });
    publish();
  }

  const loadMore = () =>
    (loading ??= readPage()
      .catch(core.reportError)
      .finally(() => (loading = undefined)));
  const open = once(loadMore);

  void synced.then(() => {
    isSynced = true;
    publish();
  });
  store.onCommit(({ chats }) => {
    const count = stretch.rows.length;
    const listed = chats
      .filter((chat) => chat.isArchived === isArchived)
      .map((chat) => replaceEqualDeep(peek(chat.id), chat));
    stretch = revise(
      stretch,
      chats.map(({ id }) => id),
      listed,
    );
    publish();
    if (stretch.rows.length < Math.min(count, PAGE_SIZE)) void loadMore();
  });

  return {
    get: state.get,
    subscribe(listener: () => void) {
      void open();
      return state.subscribe(listener);
    },
    /** Tells of changes, without making the list load. */
    follow: state.subscribe,
    open,
    loadMore,
    peek,
  };
}
