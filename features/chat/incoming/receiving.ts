import { FEEDS, type Arrival, type Cursors } from '@/services/chat/arrival';
import { readCursors } from '@/services/chat/local/chats';
import { followFeed } from '@/services/chat/remote/followFeed';
import { keepTrying } from '../../keepTrying';
import type { SessionCore } from '../../session/core';
import type { ChatStore } from '../chatStore';
import { createLanes } from '../work/lanes';
import { syncNewDevice } from './firstSync';

/** A long catch-up is stored in parts, so that a screen's own read need not wait for all of it. */
const MOST_AT_ONCE = 1200;

function followFeeds(core: SessionCore, store: ChatStore, cursors: Cursors): void {
  const waiting: Arrival[] = [];

  // A cursor comes after what it covers, and nothing leaves this queue before it is stored.
  const wake = createLanes(
    core,
    () => waiting[0],
    async () => {
      const arrivals = waiting.slice(0, MOST_AT_ONCE);
      await store.commit({ arrivals });
      waiting.splice(0, arrivals.length);
    },
  );

  function receive(arrivals: Arrival[]) {
    const [first, second] = arrivals;
    const isLoneAndNew =
      first?.type === 'message' && first.updatedAt === first.sentAt && second?.type === 'cursor';
    if (isLoneAndNew) store.arriving.emit(first).catch(core.reportError);
    waiting.push(...arrivals);
    wake('arrivals');
  }

  for (const feed of FEEDS) followFeed(core, feed, cursors[feed] ?? 0, receive);
}

/** Resolves once the device knows which chats there are: at once, unless it is new. */
export async function startReceiving(
  core: SessionCore,
  store: ChatStore,
  stored: Cursors,
): Promise<void> {
  if (stored.messages !== undefined) {
    core.firstScreen.then(() => followFeeds(core, store, stored)).catch(core.reportError);
    return;
  }
  await keepTrying(core, async () => {
    await syncNewDevice(core, store);
    followFeeds(core, store, await readCursors(core.database));
  });
}
