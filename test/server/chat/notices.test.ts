import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { HOUR } from '@/domain/time';
import { afterMessage } from '@/functions/src/chat/afterMessage';
import { db, serverContext } from '@/test/support/admin';
import { messageDocument, newGroup, newPair, post, watch } from '@/test/support/chat';
import { openPhone } from '@/test/support/client';
import { block } from '@/test/support/people';
import { pushInbox } from '@/test/support/push';

const bodies = async (inbox) => (await inbox.notices()).map(({ body }) => body);

test("a message's notice goes to the peer, and is gone for good once it is deleted", async () => {
  const [a, b, id] = await newPair();
  const [own, peer] = await Promise.all([pushInbox(a), pushInbox(b)]);
  const message = await post(a, id, 'Top\nsecret');
  const original = (await messageDocument(message).get()).data();
  await expect
    .poll(peer.notices)
    .toMatchObject([{ title: 'Ana', body: 'Top secret', link: `chat/${id}` }]);
  expect(await own.notices()).toEqual([]);

  const ana = await openPhone(a);
  const anas = watch(ana, id);
  await expect.poll(anas.last).toBeTruthy();
  await ana.chat.deleteForEveryone(anas.last());
  await expect.poll(peer.notices).toEqual([]);

  await afterMessage(await serverContext(), { id: message.id, after: original });
  expect(await peer.notices()).toEqual([]);
});

test('nobody is told who has muted the group or blocked the sender, until the mute ends', async () => {
  const [a, b, c, d, id] = await newGroup(['Ana', 'Ben', 'Cleo', 'Dev']);
  const mute = ({ uid }, until) =>
    db
      .doc(`conversations/${id}/chatSettings/${uid}`)
      .set({ mutedUntil: Timestamp.fromMillis(until) });
  await Promise.all([mute(b, Date.now() + HOUR), block(c, a), mute(d, Date.now() - HOUR)]);
  const [muted, blocking, awake] = await Promise.all([b, c, d].map(pushInbox));

  await post(a, id, 'Tonight?');
  await expect
    .poll(awake.notices)
    .toContainEqual(expect.objectContaining({ title: 'Climbers', body: 'Ana: Tonight?' }));
  expect([...(await bodies(muted)), ...(await bodies(blocking))]).not.toContain('Ana: Tonight?');
});
