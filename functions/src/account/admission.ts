import { randomBytes } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import type { Admission } from '@/domain/account/device';
import { suspended, wrongCredentials } from '@/domain/account/refusals';
import { SECOND } from '@/domain/time';
import type { Callers } from '../core/caller';
import type { Context } from '../core/server';
import { validSince } from './authUsers';
import { redeemCode, sendCode } from './codes';
import { deviceIdOf, dropStaleDevicesOf } from './devices';
import { provesPassword, requireAccount } from './proof';
import { devices } from './records';
import { signOutSurplusDevices } from './surplusDevices';

type PasswordContext = Context & Callers['password'];

interface Applicant {
  uid: string;
  deviceName: string;
  /** Whether they have just entered a code that went to the account's contact. */
  hasCode: boolean;
  /** When they gave the password, unless this very request has set it. */
  provedAt?: number;
}

export async function admitDevice(
  context: Context,
  { uid, deviceName, hasCode, provedAt }: Applicant,
): Promise<Admission> {
  const { db, auth, now } = context;
  const since = await validSince(auth, uid);
  if (since === Infinity) throw suspended();

  const deviceKey = randomBytes(32).toString('hex');
  const deviceId = deviceIdOf(deviceKey);
  const admittedAt = Timestamp.fromMillis(provedAt ?? Math.max(now, since));
  await db.runTransaction(async (transaction) => {
    // Read here, so that no device slips in while two-step is turned on or the account is deleted.
    const { twoStepEnabled } = await requireAccount(context, uid, transaction);
    if (twoStepEnabled && !hasCode) throw wrongCredentials();
    transaction.set(devices(db).doc(deviceId), { uid, name: deviceName, admittedAt });
  });
  // After the write: a change of password that overtakes this either finds the device or shows here.
  const standing = await dropStaleDevicesOf(context, uid);
  if (!standing.some(({ id }) => id === deviceId)) throw wrongCredentials();
  await signOutSurplusDevices(context, uid, standing);

  const token = await auth.createCustomToken(uid, { deviceId });
  return { kind: 'admitted', uid, deviceId, deviceKey, token };
}

async function accountOfCaller(context: PasswordContext) {
  if (!(await provesPassword(context, context.token))) throw wrongCredentials();
  return requireAccount(context, context.uid);
}

function admitCaller(context: PasswordContext, details: Pick<Applicant, 'deviceName' | 'hasCode'>) {
  const { uid, token } = context;
  return admitDevice(context, { ...details, uid, provedAt: token.auth_time * SECOND });
}

export async function admit(context: PasswordContext, { deviceName }: { deviceName: string }) {
  const { contact, twoStepEnabled } = await accountOfCaller(context);
  if (!twoStepEnabled) return admitCaller(context, { deviceName, hasCode: false });

  await sendCode(context, { purpose: 'signIn', contact, holder: context.uid });
  return { kind: 'codeSent' } as const;
}

export async function admitByCode(
  context: PasswordContext,
  { code, deviceName }: { code: string; deviceName: string },
): Promise<Admission> {
  const { contact } = await accountOfCaller(context);
  await redeemCode(context, { purpose: 'signIn', contact, holder: context.uid }, code);
  return admitCaller(context, { deviceName, hasCode: true });
}
