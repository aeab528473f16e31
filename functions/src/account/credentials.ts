import { Timestamp } from 'firebase-admin/firestore';
import type { DeviceToken } from '@/domain/account/device';
import { Refusal } from '@/domain/refusal';
import { MINUTE } from '@/domain/time';
import type { MemberContext } from '../core/caller';
import { replaceCredentials } from './authUsers';
import { requireFree } from './claims';
import { redeemCode, sendCode } from './codes';
import { deliver } from './delivery/deliver';
import { contactChangedLetter, passwordChangedLetter } from './delivery/letters';
import { dropStaleDevicesOf } from './devices';
import { requireAccount, requirePassword } from './proof';
import { accountRef, contactRef, devices } from './records';

/** New credentials void every token. The caller's device gets a fresh one, and the others lapse. */
async function replaceAndStaySignedIn(
  context: MemberContext,
  credentials: { contact: string; password?: string },
): Promise<DeviceToken> {
  const { db, auth, clock, uid, deviceId, now } = context;
  const dateAdmission = (time: number) =>
    devices(db)
      .doc(deviceId)
      .update({ admittedAt: Timestamp.fromMillis(time) });

  // Dated ahead first, or a push in the middle of the change would find this device lapsed.
  await dateAdmission(now + MINUTE);
  await replaceCredentials(auth, uid, credentials);
  await dateAdmission(await clock.now());
  await dropStaleDevicesOf(context, uid);
  return { token: await auth.createCustomToken(uid, { deviceId }) };
}

export async function changePassword(
  context: MemberContext,
  { proof, password }: { proof: string; password: string },
): Promise<DeviceToken> {
  await requirePassword(context, proof);
  const { contact } = await requireAccount(context, context.uid);
  const token = await replaceAndStaySignedIn(context, { contact, password });
  await deliver(context, contact, passwordChangedLetter);
  return token;
}

export async function requestContactChange(
  context: MemberContext,
  { proof, contact }: { proof: string; contact: string },
): Promise<void> {
  await requirePassword(context, proof);
  if (contact === (await requireAccount(context, context.uid)).contact) {
    throw new Refusal('invalid-argument', 'You already sign in with this one.', 'contact');
  }
  await sendCode(context, { purpose: 'newContact', contact, holder: context.deviceId });
}

export async function changeContact(
  context: MemberContext,
  { contact, code }: { contact: string; code: string },
): Promise<DeviceToken> {
  const { db, uid, deviceId } = context;
  await redeemCode(context, { purpose: 'newContact', contact, holder: deviceId }, code);

  const former = await db.runTransaction(async (transaction) => {
    const account = await requireAccount(context, uid, transaction);
    requireFree('contact', await transaction.get(contactRef(db, contact)), uid);
    transaction.delete(contactRef(db, account.contact));
    transaction.set(contactRef(db, contact), { uid });
    transaction.update(accountRef(db, uid), { contact });
    return account.contact;
  });
  const token = await replaceAndStaySignedIn(context, { contact });
  await deliver(context, former, contactChangedLetter);
  return token;
}
