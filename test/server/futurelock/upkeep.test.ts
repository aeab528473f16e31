import { randomBytes } from 'node:crypto';
import { range } from 'es-toolkit';
import { execa } from 'execa';
import { expect, test, vi } from 'vitest';
import { DAY, MINUTE } from '@/domain/time';
import { releaseDue, settle } from '@/functions/src/futurelock/delivery';
import { openEnvelope } from '@/functions/src/futurelock/envelope';
import { readKeyring } from '@/functions/src/futurelock/keyring';
import { server } from '@/test/support/admin';
import { scratchFirestore, writeAll } from '@/test/support/bench/reads';
import { dayIn, seal, SECRET_TEXT } from '@/test/support/futurelock';
import {
  countReleased,
  lockDocuments,
  profileDocuments,
  termsOf,
} from '@/test/support/futurelockBulk';
import { createMember } from '@/test/support/members';
import { pushInbox } from '@/test/support/push';

test('after an outage the sweep releases more than a page, past one that is broken', async () => {
  const [db, now] = [scratchFirestore(), Date.now()];
  const due = range(105).map((number) => termsOf(number, now - (number === 0 ? 5 : 3) * DAY));
  await writeAll(
    db,
    due.flatMap((terms) => [...lockDocuments(terms), ...profileDocuments(terms)]),
  );
  await db.doc(`futureLockSeals/${due[0].id}`).delete();

  await expect(releaseDue({ ...server, db, now })).rejects.toMatchObject({
    errors: [{ message: `FutureLock ${due[0].id} has no seal.` }],
  });
  expect(await countReleased(db)).toBe(104);
});

test('a notice that died with its server, or that the push service refused, is sent by a later sweep', async () => {
  const ana = await createMember();
  const inbox = await pushInbox(ana);
  const { id } = await seal(ana, ana, { daysAgo: 9, day: dayIn(-1) });
  const now = Date.now();
  await new Promise((died) =>
    settle({ ...server, now, push: { send: () => new Promise(() => died()) } }, id),
  );

  const pushesAfter = async (minutes) => {
    await releaseDue({ ...server, now: now + minutes * MINUTE });
    return (await inbox.pushes()).length;
  };
  expect(await pushesAfter(1)).toBe(0);

  const send = vi.fn().mockRejectedValue(new Error('The service is down.'));
  await settle({ ...server, now: now + 11 * MINUTE, push: { send }, reportError: vi.fn() }, id);
  expect(send).toHaveBeenCalledOnce();
  expect([await pushesAfter(22), await pushesAfter(40)]).toEqual([1, 1]);
});

test("after the operator's rewrap, the new secret alone opens what the old one sealed", async () => {
  const db = scratchFirestore();
  const terms = termsOf(1, Date.now());
  await writeAll(db, lockDocuments(terms));
  const newSecret = randomBytes(32).toString('base64');

  const env = { FUTURELOCK_SECRETS: `${newSecret},${process.env.FUTURELOCK_SECRETS}` };
  const { stdout } = await execa({ env })`npm run rewrap -- ${db.projectId}`;
  expect(stdout).toContain('Rewrapped 1.');

  const envelope = (await db.doc(`futureLockSeals/${terms.id}`).get()).get('envelope');
  expect(openEnvelope(readKeyring(newSecret), terms, envelope).text).toBe(SECRET_TEXT);
});
