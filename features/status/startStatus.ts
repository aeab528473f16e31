import { minBy } from 'es-toolkit';
import { statusApi } from '@/domain/status/api';
import { expiryOf, STATUS_LIFETIME, type StatusContent } from '@/domain/status/status';
import { openStatusFeed } from '@/services/status/statusFeed';
import { openStatusFiles } from '@/services/status/statusFiles';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';
import { beginPosting } from './posting';
import { selectLiveEntries, statusesChanged, type StatusState } from './slice';

export async function startStatus(core: SessionCore, media: Media) {
  const { store, call, clock, uid, signal, reportError } = core;
  const feed = openStatusFeed(core);
  const files = await openStatusFiles(core.database);
  let nextExpiry: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<StatusState> = {}): void {
    store.dispatch(statusesChanged({ ...change, now: clock.now() }));
    const { own, byConnection, now } = store.getState().status;
    const live = selectLiveEntries(store.getState());

    clearTimeout(nextExpiry);
    const oldest = minBy(live, expiryOf);
    if (oldest) nextExpiry = setTimeout(update, Math.min(expiryOf(oldest) - now, STATUS_LIFETIME));
    if (own && byConnection)
      files
        .keepOnly(
          live.map(({ id }) => id),
          media.forget,
        )
        .catch(reportError);
  }

  feed.watchOwn((own) => update({ own }));
  feed.watchConnections((byConnection) => update({ byConnection }));
  feed.watchViewed((viewedIds) => store.dispatch(statusesChanged({ viewedIds })));
  signal.addEventListener('abort', clock.subscribe(update));
  signal.addEventListener('abort', () => clearTimeout(nextExpiry));

  return {
    watchViews: feed.watchViews,
    beginPosting: () => beginPosting(core, media, files),
    delete: (id: string) => call(statusApi.delete, { id }),

    async fetch(id: string): Promise<StatusContent> {
      const content = await feed.fetch(id);
      await files.note(id, content);
      return content;
    },

    markViewed({ id, ownerId }: { id: string; ownerId: string }): void {
      if (ownerId === uid || store.getState().status.viewedIds?.includes(id)) return;
      feed.recordView(id).catch(reportError);
    },
  };
}
