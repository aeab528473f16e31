import { positionOf } from '@/domain/chat/ids';
import { awaitBackfill } from '@/services/chat/local/chats';
import { fetchFeed } from '@/services/chat/remote/feeds';
import { OVERLAP } from '@/services/chat/remote/followFeed';
import { requireOnline } from '../../device/requireOnline';
import type { SessionCore } from '../../session/core';
import type { ChatStore } from '../chatStore';

/**
 * Gives a new device its chats without their history. The messages' feed starts at the latest time
 * that any of them names, which is a time of the server's, whatever the phone's clock says.
 */
export async function syncNewDevice(core: SessionCore, store: ChatStore): Promise<void> {
  requireOnline(core);
  const feeds = ['conversations', 'receipts', 'chatSettings'] as const;
  const arrivals = (await Promise.all(feeds.map((feed) => fetchFeed(core, feed)))).flat();

  const conversations = arrivals.filter((each) => each.type === 'conversation');
  const start = conversations.reduce((latest, each) => Math.max(latest, each.lastMessageAt), 0);
  const olderIds = conversations
    .filter((each) => each.createdAt <= start - OVERLAP)
    .map((each) => each.conversationId);

  await store.commit({
    arrivals: [
      ...arrivals,
      { type: 'cursor', feed: 'messages', updatedAt: start, isBehind: false },
    ],
    write: (sql) =>
      awaitBackfill(sql, olderIds, positionOf({ sentAt: start - OVERLAP + 1, id: '' })),
  });
}
