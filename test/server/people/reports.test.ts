import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, expect, test } from 'vitest';
import { peopleApi } from '@/domain/people/api';
import { HOUR } from '@/domain/time';
import { db } from '@/test/support/admin';
import { randomId } from '@/test/support/client';
import { moveClock } from '@/test/support/clock';
import { createMember } from '@/test/support/members';
import { newCaller } from '@/test/support/peopleCallers';

let ana, ben;
beforeEach(async () => {
  [ana, ben] = await Promise.all([newCaller(), createMember()]);
});

const report = (fields = {}) =>
  ana.call(peopleApi.report, { uid: ben.uid, reason: 'spam', reportId: randomId(), ...fields });

async function filed() {
  const { docs } = await db.collection('reports').where('reporterId', '==', ana.uid).get();
  return docs.map((each) => each.data());
}

async function messageFromBen(to) {
  const key = { conversationId: randomId(), messageId: `${ben.uid}_${randomId()}` };
  const ref = db.doc(`conversations/${key.conversationId}/messages/${key.messageId}`);
  const now = Timestamp.now();
  await ref.set({
    conversationId: key.conversationId,
    senderId: ben.uid,
    to,
    kind: 'text',
    text: 'Buy now',
    sentAt: now,
    updatedAt: now,
    deletedForAll: false,
  });
  return { key, ref };
}

test('a report is filed once, as open, whatever status is asked for', async () => {
  const fields = { reportId: randomId(), note: ' Keeps calling ', status: 'reviewed' };
  await report(fields);
  await report(fields);
  expect(await filed()).toMatchObject([
    {
      targetUserId: ben.uid,
      targetMessageId: null,
      reason: 'spam',
      note: 'Keeps calling',
      status: 'open',
    },
  ]);
});

test("a report keeps a message's text after the message has gone", async () => {
  const { key, ref } = await messageFromBen([ana.uid, ben.uid]);
  await report({ message: key });
  await ref.delete();
  expect(await filed()).toMatchObject([
    { targetMessageId: key.messageId, message: { text: 'Buy now' } },
  ]);
});

test('a message can be reported only by one who got it, and only against its sender', async () => {
  const cleo = await createMember();
  const unseen = await messageFromBen([ben.uid, cleo.uid]);
  const seen = await messageFromBen([ana.uid, ben.uid]);
  await expect(report({ message: unseen.key })).rejects.toThrow('no longer available');
  await expect(report({ message: seen.key, uid: cleo.uid })).rejects.toThrow('no longer available');
});

test('a note holds 500 characters as people count them, and the reason is one of four', async () => {
  await report({ note: '👨‍👩‍👧‍👦'.repeat(500) });
  await expect(report({ note: 'a'.repeat(501) })).rejects.toThrow('at most 500');
  await expect(report({ reason: 'boring' })).rejects.toThrow('Choose a reason.');
});

test('past the limit, the refusal says when to try again', async () => {
  for (let count = 0; count < 20; count++) await report();
  await expect(report()).rejects.toThrow(/Try again in (60 minutes|1 hour)/);
  await moveClock(HOUR);
  await report();
  expect(await filed()).toHaveLength(21);
});
