import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Timestamp } from 'firebase-admin/firestore';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimit } from '@/domain/api';
import { Refusal } from '@/domain/refusal';
import type { Context } from './server';
import { sha256 } from './sha256';

interface Allowance {
  used: number;
  expiresAt: Timestamp;
}

const floodGuard = new RateLimiterMemory({ points: 1200, duration: 60 });

export function tooOften(waitMs: number): Refusal {
  const wait = formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' });
  return new Refusal('resource-exhausted', `That's too many for now. Try again in ${wait}.`);
}

/** Stops a runaway client. It counts in this instance's memory, so it costs a call no time. */
export async function guardAgainstFlood(subject: string): Promise<void> {
  await floodGuard.consume(subject).catch(({ msBeforeNext }: RateLimiterRes) => {
    throw tooOften(msBeforeNext);
  });
}

/** Takes one use from an allowance that all instances share. The subject is stored hashed. */
export async function spendAllowance(
  { db, now }: Context,
  subject: string,
  limit: RateLimit,
): Promise<void> {
  const ref = db.doc(`rateLimits/${sha256(subject)}`);
  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data() as Allowance | undefined;
    const { used, expiresAt } =
      stored && stored.expiresAt.toMillis() > now
        ? stored
        : { used: 0, expiresAt: Timestamp.fromMillis(now + limit.per) };
    if (used >= limit.count) throw tooOften(expiresAt.toMillis() - now);
    transaction.set(ref, { used: used + 1, expiresAt } satisfies Allowance);
  });
}
