import { minBy } from 'es-toolkit/array/minBy';
import { statusApi } from '@/domain/status/api';
import { expiryOf, type StatusContent } from '@/domain/status/status';
import { openStatusFeed } from '@/services/status/statusFeed';
import { openStatusFiles } from '@/services/status/statusFiles';
import { createAlarm } from '../alarm';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';
import { beginPosting } from './posting';
import { selectLiveEntries, statusesChanged, type StatusState } from './slice';

export async function startStatus(core: SessionCore, media: Media) {
  const { store, call, clock, uid, reportError } = core;
  const feed = openStatusFeed(core);
  const files = await openStatusFiles(core.database);
  const setAlarm = createAlarm(core, update);

  function update(change: Partial<StatusState> = {}): void {
    store.dispatch(statusesChanged({ ...change, now: clock.now() }));
    const { own, byConnection, now } = store.getState().status;
    const live = selectLiveEntries(store.getState());

    const oldest = minBy(live, expiryOf);
    setAlarm(oldest && expiryOf(oldest) - now);

    const liveIds = live.map(({ id }) => id);
    if (own && byConnection) files.keepOnly(liveIds, media.forget).catch(reportError);
  }

  feed.watchOwn((own) => update({ own }));
  core.firstScreen
    .then(() => feed.watchConnections((byConnection) => update({ byConnection })))
    .catch(reportError);
  feed.watchViewed((viewedIds) => store.dispatch(statusesChanged({ viewedIds })));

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
