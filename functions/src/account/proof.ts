import type { DecodedIdToken } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import type { PrivateAccount } from '@/domain/account/profile';
import { wrongCredentials, wrongPassword } from '@/domain/account/refusals';
import type { MemberContext } from '../core/caller';
import { read } from '../core/documents';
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
  const account = (await read(accountRef(db, uid), transaction)).data();
  if (!account) throw wrongCredentials();
  return account;
}
