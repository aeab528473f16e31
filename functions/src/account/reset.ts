import type { Credentials } from '@/domain/account/credentials';
import type { Admission } from '@/domain/account/device';
import { wrongCredentials } from '@/domain/account/refusals';
import type { Context } from '../core/server';
import { admitDevice } from './admission';
import { replaceCredentials } from './authUsers';
import { redeemCode, sendCode } from './codes';
import { codeLetter, noAccountLetter } from './delivery/letters';
import { signOutDevices } from './devices';
import { contactRef } from './records';

/** An unknown contact takes the same steps, so neither the answer nor its timing sets it apart. */
export async function requestReset(
  context: Context,
  { contact }: { contact: string },
): Promise<void> {
  const { exists } = await contactRef(context.db, contact).get();
  await sendCode(context, { purpose: 'reset', contact }, exists ? codeLetter : noAccountLetter);
}

/** Gives the account back to whoever holds its contact, whatever was done with the old password. */
export async function resetPassword(
  context: Context,
  { contact, password, code, deviceName }: Credentials & { code: string; deviceName: string },
): Promise<Admission> {
  const { db, auth } = context;
  await redeemCode(context, { purpose: 'reset', contact }, code);
  const uid = (await contactRef(db, contact).get()).data()?.uid;
  if (!uid) throw wrongCredentials();

  await replaceCredentials(auth, uid, { contact, password });
  await db.runTransaction((transaction) => signOutDevices(context, transaction, uid));
  return admitDevice(context, { uid, deviceName, hasCode: true });
}
