import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import type { PrivateAccount } from '@/domain/account/profile';
import { wrongCredentials, wrongPassword } from '@/domain/account/refusals';
import type { MemberContext } from '../core/caller';
import type { Server } from '../core/server';
import { validSince } from './authUsers';
import { accountRef } from './records';

/** Whether a token was earned with the password as it is now. */
export async function provesPassword({ auth }: Server, token: DecodedIdToken): Promise<boolean> {
  return (
    token.firebase.sign_in_provider === 'password' &&
    token.auth_time * 1000 >= (await validSince(auth, token.uid))
  );
}

/** Demands the password of a member who is already signed in. */
export async function requirePassword(context: MemberContext, proof: string): Promise<void> {
  const token = await context.auth.verifyIdToken(proof).catch(() => undefined);
  if (token?.uid !== context.uid || !(await provesPassword(context, token))) throw wrongPassword();
}

export async function requireAccount(
  { db }: Server,
  uid: string,
  transaction?: Transaction,
): Promise<PrivateAccount> {
  const ref = accountRef(db, uid);
  const account = (await (transaction ? transaction.get(ref) : ref.get())).data();
  if (!account) throw wrongCredentials();
  return account;
}
