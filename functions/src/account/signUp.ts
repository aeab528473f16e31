import type { SignUp } from '@/domain/account/credentials';
import type { Admission } from '@/domain/account/device';
import type { Context } from '../core/server';
import { admitDevice } from './admission';
import { requireFree } from './claims';
import { redeemCode, sendCode } from './codes';
import { createAccount } from './createAccount';
import { usernameRef } from './records';

/** A contact that has an account gets a code too. Only who enters it learns of the account. */
export async function requestSignUp(
  context: Context,
  { contact, username }: Pick<SignUp, 'contact' | 'username'>,
): Promise<void> {
  requireFree('username', await usernameRef(context.db, username).get());
  await sendCode(context, { purpose: 'signUp', contact });
}

export async function signUp(
  context: Context,
  { code, deviceName, ...details }: SignUp & { code: string; deviceName: string },
): Promise<Admission> {
  requireFree('username', await usernameRef(context.db, details.username).get());
  await redeemCode(context, { purpose: 'signUp', contact: details.contact }, code);
  const uid = await createAccount(context, details);
  return admitDevice(context, { uid, deviceName, hasCode: true });
}
