import { randomBytes } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import type { Admission } from '@/domain/account/device';
import { suspended, wrongCredentials } from '@/domain/account/refusals';
import type { Callers } from '../core/caller';
import type { Context } from '../core/server';
import { validSince } from './authUsers';
import { redeemCode, sendCode } from './codes';
import { deviceIdOf, dropStaleDevicesOf } from './devices';
import { provesPassword, requireAccount } from './proof';
import { devices } from './records';

type PasswordContext = Context & Callers['password'];

interface Applicant {
  uid: string;
  deviceName: string;
  /** Whether they have just entered a code that went to the account's contact. */
  hasCode: boolean;
}

export async function admitDevice(
  context: Context,
  { uid, deviceName, hasCode }: Applicant,
): Promise<Admission> {
  const { db, auth, now } = context;
  const [since] = await Promise.all([validSince(auth, uid), dropStaleDevicesOf(context, uid)]);
  if (since === Infinity) throw suspended();

  const deviceKey = randomBytes(32).toString('hex');
  const deviceId = deviceIdOf(deviceKey);
  // This very request may have set the password, after `now` was read.
  const admittedAt = Timestamp.fromMillis(Math.max(now, since));
  await db.runTransaction(async (transaction) => {
    // Read here, so that no device slips in while two-step is turned on or the account is deleted.
    const { twoStepEnabled } = await requireAccount(context, uid, transaction);
    if (twoStepEnabled && !hasCode) throw wrongCredentials();
    transaction.set(devices(db).doc(deviceId), { uid, name: deviceName, admittedAt });
  });

  const token = await auth.createCustomToken(uid, { deviceId });
  return { kind: 'admitted', uid, deviceId, deviceKey, token };
}

async function accountOfCaller(context: PasswordContext) {
  if (!(await provesPassword(context, context.token))) throw wrongCredentials();
  return requireAccount(context, context.uid);
}

export async function admit(context: PasswordContext, { deviceName }: { deviceName: string }) {
  const { uid } = context;
  const { contact, twoStepEnabled } = await accountOfCaller(context);
  if (!twoStepEnabled) return admitDevice(context, { uid, deviceName, hasCode: false });

  await sendCode(context, { purpose: 'signIn', contact, holder: uid });
  return { kind: 'codeSent' } as const;
}

export async function admitByCode(
  context: PasswordContext,
  { code, deviceName }: { code: string; deviceName: string },
): Promise<Admission> {
  const { uid } = context;
  const { contact } = await accountOfCaller(context);
  await redeemCode(context, { purpose: 'signIn', contact, holder: uid }, code);
  return admitDevice(context, { uid, deviceName, hasCode: true });
}
