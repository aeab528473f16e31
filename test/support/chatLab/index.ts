import { range, retry } from 'es-toolkit';
import { groupIdFor } from '@/domain/chat/ids';
import { pairId } from '@/domain/ids';
import { isFault } from '@/domain/refusal';
import { createGroup } from '@/functions/src/chat/groups';
import { openDirectChat } from '@/functions/src/chat/joining';
import { db as mainDb, server } from '../admin';
import { newDisk, randomId } from '../client';
import { beginInThePast } from './past';
import { openLabPhone } from './phone';
import { connectAdmin, createProject, openBareSdk } from './project';
import { watchTriggers } from './triggers';

/** How the SDK for Node reports a transaction's read whose connection was cut. */
const isCutRead = (error) => String(error).includes('ID: d7c2');

/**
 * A project of its own on the Firestore emulator, with the real rules, for work in bulk. The functions
 * emulator starts a process for each concurrent trigger, so here the handlers run in this one.
 * With a `port`, the phones and the handlers reach Firestore through whatever listens there.
 */
export async function openLab({ port } = {}) {
  const projectId = await createProject();
  const db = connectAdmin(projectId);
  const serverDb = connectAdmin(projectId, port);
  const triggerRuns = new Set();
  const running = new Set();
  const faults = [];
  const onError = (error) => isFault(error) && !isCutRead(error) && faults.push(error);
  const actingAs = ({ uid } = {}) => ({
    ...server,
    db: serverDb,
    push: undefined,
    now: Date.now(),
    uid,
  });
  let stopTriggers;

  const acquaint = (a, b) =>
    db.doc(`connections/${pairId(a.uid, b.uid)}`).set({ status: 'accepted' });

  return {
    db,
    actingAs,
    openBareSdk: () => openBareSdk(projectId),
    /** Their ids are as long as Firebase's own. */
    newMembers: (count) => range(count).map(() => ({ uid: randomId().slice(0, 28) })),

    async connect(a, b) {
      await acquaint(a, b);
      await db.runTransaction((transaction) => openDirectChat({ db }, transaction, a.uid, b.uid));
      return pairId(a.uid, b.uid);
    },

    async makeGroup(admin, others) {
      await Promise.all(others.map((other) => acquaint(admin, other)));
      const conversationId = groupIdFor(randomId());
      const memberIds = others.map(({ uid }) => uid);
      await createGroup(actingAs(admin), {
        conversationId,
        name: 'Lab',
        photoUrl: null,
        memberIds,
      });
      return conversationId;
    },

    beginInThePast: (conversationIds, ago, step) => beginInThePast(db, conversationIds, ago, step),

    async openPhone({ uid }, { sendsFiles = false, ...options } = {}) {
      const deviceId = randomId();
      await db.doc(`devices/${deviceId}`).set({ uid });
      // The stand-in media store knows only the main project's devices.
      if (sendsFiles) await mainDb.doc(`devices/${deviceId}`).set({ uid });
      return openLabPhone({
        projectId,
        uid,
        deviceId,
        disk: newDisk(),
        port,
        onError,
        running,
        ...options,
      });
    },

    /** `deliver` is given each run of a trigger, and may delay or repeat it. */
    async runTriggers(deliver = (run) => run()) {
      stopTriggers = await watchTriggers(db, (handler) => {
        // They are deployed to be retried, and the emulator can fail a write while a phone is cut off.
        const work = deliver(() => retry(() => handler(actingAs()), 3))
          .catch(onError)
          .finally(() => triggerRuns.delete(work));
        triggerRuns.add(work);
      });
    },

    /** Fails if a phone or a trigger met a fault. */
    async close() {
      stopTriggers?.();
      await Promise.all([...running].map((kill) => kill()));
      await Promise.all(triggerRuns);
      await Promise.all([db.terminate(), serverDb.terminate()]);
      if (faults.length > 0) throw faults[0];
    },
  };
}
