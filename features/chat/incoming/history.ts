import { annotationIdFor, BEGINNING, partsOf, type Position } from '@/domain/chat/ids';
import type { MessageKey } from '@/domain/chat/message';
import type { StoredChat } from '@/services/chat/local/chatRow';
import { finishBackfill } from '@/services/chat/local/chats';
import { readMessage, type Source } from '@/services/chat/local/messages';
import { fetchHistory, fetchMessage, type HistoryRequest } from '@/services/chat/remote/reads';
import { requireOnline } from '../../device/requireOnline';
import type { SessionCore } from '../../session/core';
import type { ChatStore } from '../chatStore';
import type { Chats } from '../views/chats';
import { createLanes } from '../work/lanes';

/** Enough for a preview, with a few reactions after it. */
const PREVIEW_PAGE_SIZE = 5;
/** A badge counts to 99. */
const UNREAD_PAGE_SIZE = 100;
const LEAP_PAGE_SIZE = 500;

/** What was sent before this device signed in, fetched when it is wanted. */
export function createHistory(
  core: SessionCore,
  store: ChatStore,
  chats: Chats,
  synced: Promise<void>,
) {
  async function floorOf({ conversationId, scope }: Source): Promise<Position> {
    await synced;
    return (await chats.find(conversationId))?.floors[scope] ?? BEGINNING;
  }

  async function fetchOlder(request: HistoryRequest): Promise<void> {
    const floor = await floorOf(request);
    if (floor === BEGINNING) return;
    requireOnline(core);
    await store.commit({ arrivals: await fetchHistory(core, floor, request) });
  }

  async function findMessage(key: MessageKey) {
    const stored = await readMessage(core.database, key);
    if (stored || (await floorOf({ ...key, scope: 'all' })) === BEGINNING) return stored;
    requireOnline(core);
    const hiding = { ...key, id: annotationIdFor(core.uid, { kind: 'hide', targetId: key.id }) };
    const found = await Promise.all([fetchMessage(core, key), fetchMessage(core, hiding)]);
    await store.commit({ arrivals: found.flat() });
    return readMessage(core.database, key);
  }

  /** Makes the history unbroken back to that message, and gives its position. */
  async function reach(key: MessageKey): Promise<Position | undefined> {
    const source: Source = { conversationId: key.conversationId, scope: 'all' };
    const position = (await findMessage(key))?.position;
    while (position && position < (await floorOf(source))) {
      await fetchOlder({ ...source, size: LEAP_PAGE_SIZE });
    }
    return position;
  }

  /** One step towards a list row's preview and unread count. */
  function backfill({ id, floors, lastMessage, readUpTo, unreadCount }: StoredChat) {
    const source: Source = { conversationId: id, scope: 'all' };
    if (!lastMessage && floors.all !== BEGINNING)
      return fetchOlder({ ...source, size: PREVIEW_PAGE_SIZE });
    if (partsOf(floors.all).sentAt > readUpTo + 1 && unreadCount < UNREAD_PAGE_SIZE) {
      return fetchOlder({ ...source, size: UNREAD_PAGE_SIZE, after: readUpTo });
    }
    return store.commit({ chatIds: [id], write: (sql) => finishBackfill(sql, id) });
  }

  for (const list of [chats.inbox, chats.archive]) {
    const wanting = () => list.get().chats.filter((chat) => chat.needsBackfill);
    const wake = createLanes(core, (id) => wanting().find((chat) => chat.id === id), backfill);
    list.follow(() => wanting().forEach(({ id }) => wake(id)));
  }

  return { floorOf, fetchOlder, findMessage, reach };
}

export type History = ReturnType<typeof createHistory>;
