import { chunk, delay, keyBy, uniq } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import { signInAddress } from '@/domain/account/contact';
import { SECOND } from '@/domain/time';

const MAX_USERS_PER_LOOK_UP = 100;

/** Whatever a user was issued before this instant is void. For a missing or disabled one, all is. */
export async function validSinceOfEach(auth: Auth, uids: string[]) {
  const batches = chunk(uniq(uids), MAX_USERS_PER_LOOK_UP);
  const found = await Promise.all(
    batches.map((batch) => auth.getUsers(batch.map((uid) => ({ uid })))),
  );
  const users = keyBy(
    found.flatMap((each) => each.users),
    (user) => user.uid,
  );
  return (uid: string): number => {
    const user = users[uid];
    if (!user || user.disabled) return Infinity;
    return user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  };
}

export async function validSince(auth: Auth, uid: string): Promise<number> {
  return (await validSinceOfEach(auth, [uid]))(uid);
}

export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

/** Firebase's own API lets anyone take an address unproved. It goes to the one who proved it. */
export async function evictSquatter(auth: Auth, contact: string, ownerId?: string): Promise<void> {
  const [holder] = (await auth.getUsers([{ email: signInAddress(contact) }])).users;
  if (holder && holder.uid !== ownerId) await deleteAuthUser(auth, holder.uid);
}

/** Sets what a member signs in with, even if their Auth user was deleted, and voids their tokens. */
export async function replaceCredentials(
  auth: Auth,
  uid: string,
  { contact, password }: { contact: string; password?: string },
): Promise<void> {
  await evictSquatter(auth, contact, uid);
  const credentials = { email: signInAddress(contact), emailVerified: true, password };
  const [user] = (await auth.getUsers([{ uid }])).users;
  await (user ? auth.updateUser(uid, credentials) : auth.createUser({ uid, ...credentials }));

  // Firebase counts in whole seconds, which would spare a token from the second of the change.
  await delay(SECOND - (Date.now() % SECOND) + 10);
  await auth.revokeRefreshTokens(uid);
}
