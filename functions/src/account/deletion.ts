import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { MINUTE } from '@/domain/time';
import { eraseSentContent } from '../chat/erasure';
import type { MemberContext } from '../core/caller';
import { typedCollection } from '../core/collection';
import { finishAll, finishInTurn } from '../core/finishAll';
import { forEachDocument } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { deleteAuthUser } from './authUsers';
import { signOutDevices } from './devices';
import { requireProfile } from './profile';
import { requireAccount, requirePassword } from './proof';
import { accountRef, contactRef, profileRef, usernameRef } from './records';

/** `erasures/{uid}`: stands from the moment of deletion until the sweep has finished with it. */
interface Erasure {
  eraseMessages: boolean;
  photoKey: string | null;
  sweepAt: Timestamp;
}

/** By then, whatever was under way for the member at the moment of deletion has landed. */
const SWEEP_DELAY = 10 * MINUTE;

const erasures = (db: Firestore) => typedCollection<Erasure>(db, 'erasures');

/** Shuts the account in one step, and leaves the long work to a timer and the sweep. */
export async function deleteAccount(
  context: MemberContext,
  { proof, eraseMessages }: { proof: string; eraseMessages: boolean },
): Promise<void> {
  const { db, timers, uid, now } = context;
  await requirePassword(context, proof);
  await db.runTransaction(async (transaction) => {
    // The SDK runs this again if the answer to its commit is lost.
    if ((await transaction.get(erasures(db).doc(uid))).exists) return;
    const { username, avatarUrl } = await requireProfile(context, transaction);
    const { contact } = await requireAccount(context, uid, transaction);
    await signOutDevices(context, transaction, uid);
    transaction.set(profileRef(db, uid), { deletedAt: Timestamp.fromMillis(now) });
    transaction.delete(accountRef(db, uid));
    transaction.delete(usernameRef(db, username));
    transaction.delete(contactRef(db, contact));
    transaction.set(erasures(db).doc(uid), {
      eraseMessages,
      photoKey: avatarUrl,
      sweepAt: Timestamp.fromMillis(now + SWEEP_DELAY),
    });
  });
  await timers.schedule({ area: 'account', id: uid, at: now }).catch(context.reportError);
}

export async function erase(context: Context, uid: string): Promise<void> {
  const { db, auth, areas, media } = context;
  const erasure = (await erasures(db).doc(uid).get()).data();
  if (!erasure) return;

  // Side by side, so that a slow or failing part leaves no connection, group or call standing.
  const leaveEverything = () =>
    finishAll([
      deleteAuthUser(auth, uid),
      erasure.photoKey && media?.delete(erasure.photoKey),
      ...Object.values(areas).map((area) => area.eraseMember?.(context, uid)),
    ]);
  // Messages come last, since a long history can take more than one pass.
  await finishInTurn([
    leaveEverything,
    async () => erasure.eraseMessages && eraseSentContent(context, uid),
  ]);
  await db.recursiveDelete(profileRef(db, uid));
}

/** Runs each erasure once more, for what was cut short or came late, and again until that works. */
export function finishErasures(context: Context): Promise<void> {
  const { db, now } = context;
  const due = erasures(db).where('sweepAt', '<=', Timestamp.fromMillis(now));
  return forEachDocument(
    due,
    async ({ id, ref }) => {
      await ref.update({ sweepAt: Timestamp.fromMillis(now + SWEEP_DELAY) });
      await erase(context, id);
      await ref.delete();
    },
    // Each holds a page of every area in memory, and Authentication takes ten deletions a second.
    { pageSize: 1 },
  );
}
