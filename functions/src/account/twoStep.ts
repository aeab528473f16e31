import type { MemberContext } from '../core/caller';
import { redeemCode, sendCode } from './codes';
import { signOutDevices } from './devices';
import { requireAccount, requirePassword } from './proof';
import { accountRef } from './records';

async function challengeOf(context: MemberContext) {
  const { contact } = await requireAccount(context, context.uid);
  return { purpose: 'twoStep', contact, holder: context.uid } as const;
}

export async function requestTwoStep(context: MemberContext): Promise<void> {
  await sendCode(context, await challengeOf(context));
}

/** Takes a code first, so that nobody locks themselves out behind a contact that gets none. */
export async function turnOnTwoStep(
  context: MemberContext,
  { code }: { code: string },
): Promise<void> {
  const { db, uid, deviceId } = context;
  await redeemCode(context, await challengeOf(context), code);
  await db.runTransaction(async (transaction) => {
    await signOutDevices(context, transaction, uid, deviceId);
    transaction.update(accountRef(db, uid), { twoStepEnabled: true });
  });
}

export async function turnOffTwoStep(
  context: MemberContext,
  { proof }: { proof: string },
): Promise<void> {
  await requirePassword(context, proof);
  await accountRef(context.db, context.uid).update({ twoStepEnabled: false });
}
