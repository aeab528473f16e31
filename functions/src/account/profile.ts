import type { Transaction } from 'firebase-admin/firestore';
import type { Names } from '@/domain/account/profile';
import { searchFieldsOf } from '@/domain/people/search';
import { Refusal } from '@/domain/refusal';
import type { MemberContext } from '../core/caller';
import { requireOwn } from '../core/ownership';
import { shareProfile } from '../people/mirrors';
import { requireFree } from './claims';
import { profileRef, usernameRef } from './records';

export async function requireProfile({ db, uid }: MemberContext, transaction: Transaction) {
  const profile = (await transaction.get(profileRef(db, uid))).data();
  if (profile?.deletedAt !== null) throw new Refusal('not-found', 'This account has been deleted.');
  return profile;
}

export async function rename(context: MemberContext, names: Names): Promise<void> {
  const { db, uid } = context;
  await db.runTransaction(async (transaction) => {
    const former = await requireProfile(context, transaction);
    if (names.username !== former.username) {
      requireFree('username', await transaction.get(usernameRef(db, names.username)));
      transaction.delete(usernameRef(db, former.username));
      transaction.set(usernameRef(db, names.username), { uid });
    }
    transaction.update(profileRef(db, uid), { ...names, ...searchFieldsOf(names) });
  });
  await shareProfile(context, uid);
}

export async function setPhoto(
  context: MemberContext,
  { mediaKey }: { mediaKey: string | null },
): Promise<void> {
  const { db, media, uid } = context;
  requireOwn(context, mediaKey);
  const former = await db.runTransaction(async (transaction) => {
    const { avatarUrl } = await requireProfile(context, transaction);
    transaction.update(profileRef(db, uid), { avatarUrl: mediaKey });
    return avatarUrl;
  });
  await Promise.all([
    shareProfile(context, uid),
    former && former !== mediaKey && media?.delete(former),
  ]);
}
