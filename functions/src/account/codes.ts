import { createHmac, randomInt } from 'node:crypto';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { CODE_LENGTH, CODE_LIFETIME } from '@/domain/account/credentials';
import { Refusal } from '@/domain/refusal';
import { DAY, HOUR } from '@/domain/time';
import { typedCollection } from '../core/collection';
import { spendAllowance, tooOften } from '../core/rateLimit';
import type { Context } from '../core/server';
import { deliver } from './delivery/deliver';
import { codeLetter, type CodePurpose } from './delivery/letters';

/** What a code is good for. It opens nothing else. */
interface Challenge {
  purpose: CodePurpose;
  contact: string;
  /** The member or device that alone may use it. */
  holder?: string;
}

interface StoredCode {
  hash: string;
  tries: number;
  expiresAt: Timestamp;
}

const MAX_TRIES = 5;
const SEND_LIMITS = [
  { count: 6, per: HOUR },
  { count: 20, per: DAY },
];

/** A million codes are quickly tried against a plain hash, so theirs is keyed. */
export const codeSecret = defineSecret('CODE_SECRET');

function digest({ purpose, contact, holder }: Challenge, code?: string): string {
  return createHmac('sha256', codeSecret.value())
    .update(JSON.stringify([purpose, contact, holder, code]))
    .digest('hex');
}

const codeRef = (db: Firestore, challenge: Challenge) =>
  typedCollection<StoredCode>(db, 'codes').doc(digest(challenge));

/** The stored code, unless it has expired. One whose tries are spent bars all else until it does. */
function liveCode(stored: StoredCode | undefined, now: number): StoredCode | undefined {
  if (!stored || stored.expiresAt.toMillis() <= now) return undefined;
  if (stored.tries >= MAX_TRIES) throw tooOften(stored.expiresAt.toMillis() - now);
  return stored;
}

/** Sends a new code in place of the last, whose wrong tries it inherits. */
export async function sendCode(
  context: Context,
  challenge: Challenge,
  write = codeLetter,
): Promise<void> {
  const { db, now } = context;
  const { purpose, contact } = challenge;
  for (const limit of SEND_LIMITS) {
    await spendAllowance(context, `code.${purpose}.${limit.per}:${contact}`, limit);
  }

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const ref = codeRef(db, challenge);
  await db.runTransaction(async (transaction) => {
    const previous = liveCode((await transaction.get(ref)).data(), now);
    transaction.set(ref, {
      hash: digest(challenge, code),
      tries: previous?.tries ?? 0,
      expiresAt: Timestamp.fromMillis(now + CODE_LIFETIME),
    });
  });

  if (!(await deliver(context, contact, write(purpose, code)))) {
    throw new Refusal('unavailable', "We couldn't send the code. Please try again.");
  }
}

/** Uses the code up, or refuses it. */
export async function redeemCode(
  { db, now }: Context,
  challenge: Challenge,
  code: string,
): Promise<void> {
  const ref = codeRef(db, challenge);
  const isRight = await db.runTransaction(async (transaction) => {
    const stored = liveCode((await transaction.get(ref)).data(), now);
    if (!stored) {
      throw new Refusal('failed-precondition', 'That code has expired. Ask for a new one.', 'code');
    }
    const matches = stored.hash === digest(challenge, code);
    if (matches) transaction.delete(ref);
    else transaction.update(ref, { tries: stored.tries + 1 });
    return matches;
  });
  // Thrown out here, since throwing in the transaction would undo the count.
  if (!isRight) throw new Refusal('permission-denied', "That code isn't right.", 'code');
}
