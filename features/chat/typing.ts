import { isEqual } from 'es-toolkit/predicate/isEqual';
import { SECOND } from '@/domain/time';
import { watchTyping, writeTyping } from '@/services/chat/remote/typing';
import { createObservable } from '@/utils/observable';
import { selectIsOnline } from '../device/slice';
import { selectIsBlocked } from '../people/slice';
import type { SessionCore } from '../session/core';
import type { ChatStore } from './chatStore';
import type { Chats } from './views/chats';
import { shareWhileWatched } from './views/shareWhileWatched';

const ANNOUNCE_EVERY = 5 * SECOND;
const LAPSES_AFTER = 7 * SECOND;

function watchTypists(core: SessionCore, store: ChatStore, chats: Chats, conversationId: string) {
  const view = createObservable<string[]>([]);
  const lapses = new Map<string, ReturnType<typeof setTimeout>>();

  function setTyping(uid: string, isTyping: boolean) {
    clearTimeout(lapses.get(uid));
    if (isTyping) lapses.set(uid, setTimeout(setTyping, LAPSES_AFTER, uid, false));
    else lapses.delete(uid);
    const uids = [...lapses.keys()];
    if (!isEqual(uids, view.get())) view.set(uids);
  }

  function start() {
    const activeAt = chats.watch(conversationId).get()?.activeAt ?? 0;
    const since = core.clock.isMeasured()
      ? Math.max(core.clock.now() - ANNOUNCE_EVERY, activeAt)
      : undefined;
    return [
      watchTyping(core, conversationId, since, (uid) =>
        setTyping(uid, !selectIsBlocked(core.store.getState(), uid)),
      ),
      store.arriving.listen(
        (message) =>
          message.conversationId === conversationId && setTyping(message.senderId, false),
      ),
    ];
  }

  return { view, start };
}

export function createTyping(core: SessionCore, store: ChatStore, chats: Chats) {
  let announcedAt = -Infinity;
  return {
    typing: shareWhileWatched((conversationId: string) =>
      watchTypists(core, store, chats, conversationId),
    ),

    announceTyping(conversationId: string) {
      const now = performance.now();
      if (now - announcedAt < ANNOUNCE_EVERY || !selectIsOnline(core.store.getState())) return;
      announcedAt = now;
      writeTyping(core, conversationId);
    },
  };
}
