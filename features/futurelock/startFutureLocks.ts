import { minBy } from 'es-toolkit/array/minBy';
import { futureLockApi } from '@/domain/futurelock/api';
import type { Lock, LockContent } from '@/domain/futurelock/lock';
import { watchLocks, type Side } from '@/services/futurelock/lockFeed';
import { openLockStore } from '@/services/futurelock/lockStore';
import { createAlarm } from '../alarm';
import type { Media } from '../media/startMedia';
import type { SessionCore } from '../session/core';
import { createAttachments } from './attachments';
import { createDrafts } from './drafts';
import { openDraftVault } from './draftVault';
import { createSender } from './sending';
import { locksChanged, selectKnowsLocks, selectLocks, type FutureLockState } from './slice';

export async function startFutureLocks(core: SessionCore, media: Media) {
  const { store, call, clock, reportError } = core;
  const stored = await openLockStore(core.database);
  const attachments = createAttachments(core, media);
  const drafts = createDrafts(core, openDraftVault(core, stored), attachments);
  const setAlarm = createAlarm(core, update);

  function update(change: Partial<FutureLockState> = {}): void {
    const now = clock.isMeasured() ? clock.now() : 0;
    store.dispatch(locksChanged({ ...change, now }));

    const locked = selectLocks(store.getState()).filter(({ state }) => state === 'locked');
    const next = minBy(locked, ({ opensAt }) => opensAt);
    setAlarm(next && next.opensAt - now);
  }

  /** What leaves the list, by a block or a deleted account, leaves the device too. */
  async function keepList(side: Side, locks: Lock[]): Promise<void> {
    update({ [side]: locks });
    await stored.saveList(side, locks);
    if (side === 'sent') await drafts.finishIfAmong(locks);
    if (!selectKnowsLocks(store.getState())) return;

    const listed = selectLocks(store.getState()).map(({ id }) => id);
    for (const { id, attachment } of await stored.readOpenedExcept(listed)) {
      await attachments.forget(attachment);
      await stored.deleteOpened(id);
    }
  }

  update(await stored.readLists());
  for (const side of ['sent', 'received'] as const) {
    watchLocks(core, side, (locks) => void keepList(side, locks).catch(reportError));
  }

  return {
    attachments,
    drafts,
    ...createSender(core, media, drafts),
    delete: (id: string) => call(futureLockApi.delete, { id }),

    /** Asks the server the first time, and this device from then on. */
    async open(id: string): Promise<LockContent> {
      const kept = await stored.readOpened(id);
      if (kept) return kept;
      const content = await call(futureLockApi.open, { id });
      await stored.saveOpened(id, content).catch(reportError);
      return content;
    },
  };
}
