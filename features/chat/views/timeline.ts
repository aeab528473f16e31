import { replaceEqualDeep } from '@tanstack/react-query';
import { BEGINNING, END, isGroupId } from '@/domain/chat/ids';
import { NO_MARKS } from '@/domain/chat/receipts';
import { messageIdsIn } from '@/services/chat/arrival';
import type { Source } from '@/services/chat/local/messages';
import { createObservable } from '@/utils/observable';
import { selectIsOnline } from '../../device/slice';
import { selectBlockedIds } from '../../people/slice';
import type { SessionCore } from '../../session/core';
import { watchState } from '../../watchState';
import type { ChatStore, Committed } from '../chatStore';
import type { History } from '../incoming/history';
import type { Outbox } from '../outgoing/outbox';
import type { Timeline, TimelineState } from '../types';
import type { Chats } from './chats';
import { createLoader } from './loader';
import { createOriginals } from './originals';
import { createPresenter, lacksOriginal } from './presenter';
import { setIfChanged } from './setIfChanged';
import type { Startable } from './shareWhileWatched';
import { createTimelineRows, FIRST_PAGE_SIZE } from './timelineRows';

interface Parts {
  core: SessionCore;
  store: ChatStore;
  chats: Chats;
  history: History;
  outbox: Outbox;
}

const LOADING: TimelineState = {
  isLoading: true,
  messages: [],
  hasOlder: false,
  hasNewer: false,
  error: null,
  unread: null,
};

export function createTimeline(
  { core, store, chats, history, outbox }: Parts,
  source: Source,
  around?: string,
): Startable<Timeline> {
  const { conversationId, scope } = source;
  const state = createObservable(LOADING);
  const chat = chats.watch(conversationId);
  const rows = createTimelineRows(core.database, history, source);
  const originals = createOriginals(core, history, conversationId);
  const loader = createLoader(core);
  const present = createPresenter();
  let isAtEnd = true;

  const belongsHere = (each: { conversationId: string }) =>
    scope === 'all' && each.conversationId === conversationId;

  function findUnread() {
    const { unread } = state.get();
    const { firstUnreadId: firstId, unreadCount: count = 0 } = chat.get() ?? {};
    return firstId ? replaceEqualDeep(unread, { firstId, count }) : unread;
  }

  function findMessages() {
    const unsent = outbox.get().filter(belongsHere);
    const queued = rows.get().to === END ? unsent.filter((each) => each.type === 'message') : [];
    const all = [...rows.get().rows, ...queued];
    for (const row of all) {
      if (row.content.replyTo && lacksOriginal(row)) originals.request(row.content.replyTo.id);
    }
    return present(all, {
      uid: core.uid,
      ticks: chat.get()?.ticks ?? NO_MARKS,
      foldedIds: isGroupId(conversationId) ? selectBlockedIds(core.store.getState()) : [],
      unsentAnnotations: unsent.flatMap((each) =>
        each.type === 'annotation' ? each.annotation : [],
      ),
      originals: originals.get(),
    });
  }

  function publish() {
    const { from, to } = rows.get();
    const error = loader.error.get();
    const messages = from === END ? [] : findMessages();
    const hasOlder = from !== BEGINNING;
    const isLoading = messages.length === 0 && hasOlder && error === null;
    setIfChanged(state, {
      isLoading,
      messages,
      hasOlder,
      hasNewer: to !== END,
      error,
      unread: findUnread(),
    });
  }

  async function takeIn({ arrivals }: Committed) {
    const ids = messageIdsIn(arrivals, conversationId);
    if (ids.length === 0) return;
    await Promise.all([rows.reread(ids), originals.refresh(ids)]);
    if (isAtEnd && scope === 'all' && loader.isIdle()) rows.trim();
  }

  async function open() {
    const { unreadCount = 0, firstUnreadId } = (await chats.find(conversationId)) ?? {};
    const startId = around ?? (scope === 'all' && unreadCount > FIRST_PAGE_SIZE && firstUnreadId);
    if (!startId || !(await rows.showMessage(startId))) await rows.showLatest();
    await rows.showEnough();
  }

  function start() {
    const lifetime = new AbortController();
    const watcher = { store: core.store, signal: lifetime.signal };
    void loader.run(open);
    watchState(watcher, selectBlockedIds, publish);
    watchState(
      watcher,
      selectIsOnline,
      (isOnline) => isOnline && void loader.retry().then(publish),
    );
    return [
      () => lifetime.abort(),
      ...[chat, rows, originals, loader.error].map((each) => each.subscribe(publish)),
      // Drawing a message first would hold back its write.
      outbox.subscribe(() => core.requestFrame(publish)),
      store.onCommit(takeIn),
      store.arriving.listen((message) => belongsHere(message) && rows.append(message)),
    ];
  }

  const view: Timeline = {
    get: state.get,
    subscribe: state.subscribe,
    loadOlder: () => loader.run(rows.showOlder),
    loadNewer: () => loader.run(rows.showNewer),
    async jumpTo(id) {
      await loader.run(() => rows.showMessage(id));
      return state.get().messages.some((message) => message.id === id);
    },
    async jumpToLatest() {
      if (state.get().hasNewer) await loader.run(rows.showLatest);
    },
    setAtEnd: (next) => void (isAtEnd = next),
  };
  return { view, start };
}
