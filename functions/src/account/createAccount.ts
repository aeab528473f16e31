import { Timestamp } from 'firebase-admin/firestore';
import { signInAddress } from '@/domain/account/contact';
import type { SignUp } from '@/domain/account/credentials';
import { searchFieldsOf } from '@/domain/people/search';
import { Refusal } from '@/domain/refusal';
import type { Context } from '../core/server';
import { deleteAuthUser, evictSquatter } from './authUsers';
import { requireFree } from './claims';
import { accountRef, contactRef, profileRef, usernameRef } from './records';

/** Makes the account of a contact that has been proved, and gives its uid. */
export async function createAccount(
  { db, auth, now }: Context,
  { contact, password, username, displayName }: SignUp,
): Promise<string> {
  requireFree('contact', await contactRef(db, contact).get());
  await evictSquatter(auth, contact);
  const email = signInAddress(contact);
  const { uid } = await auth.createUser({ email, emailVerified: true, password });

  try {
    await db.runTransaction(async (transaction) => {
      requireFree('username', await transaction.get(usernameRef(db, username)), uid);
      requireFree('contact', await transaction.get(contactRef(db, contact)), uid);
      transaction.set(usernameRef(db, username), { uid });
      transaction.set(contactRef(db, contact), { uid });
      transaction.set(accountRef(db, uid), { contact, twoStepEnabled: false });
      transaction.set(profileRef(db, uid), {
        username,
        displayName,
        ...searchFieldsOf({ username, displayName }),
        avatarUrl: null,
        createdAt: Timestamp.fromMillis(now),
        deletedAt: null,
      });
    });
  } catch (error) {
    // After any other failure the writes may have landed. If not, the next attempt evicts this user.
    if (error instanceof Refusal) await deleteAuthUser(auth, uid);
    throw error;
  }
  return uid;
}
