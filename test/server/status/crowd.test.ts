import { getEventListeners } from 'node:events';
import { expect, test } from 'vitest';
import { selectConnections } from '@/features/people/slice';
import { selectStories } from '@/features/status/slice';
import { db } from '@/test/support/admin';
import { openPhone } from '@/test/support/client';
import { createMember } from '@/test/support/members';
import { post as postAs, seedCrowd, textStatus } from '@/test/support/status';

async function openWithConnections(size) {
  const member = await createMember();
  const crowd = await seedCrowd(member, size);
  const phone = await openPhone(member);
  await expect.poll(() => selectStories(phone.store.getState()).unviewed.length).toBe(size);
  await expect.poll(() => selectConnections(phone.store.getState()).length).toBe(size);
  // Every Firestore listener hangs on the session's signal, in order to end with it.
  return { ...phone, crowd, listeners: () => getEventListeners(phone.signal, 'abort').length };
}

test('500 connections take no more listeners than one, and a post reaches them all', async () => {
  const [few, many] = [await openWithConnections(1), await openWithConnections(500)];
  await expect.poll(() => many.listeners() - few.listeners()).toBe(0);

  const { id, post } = many.status.beginPosting();
  await post(textStatus());
  const mirrors = await db.getAll(
    ...many.crowd.map((uid) => db.doc(`profiles/${uid}/friends/${many.uid}`)),
  );
  expect(mirrors.filter((mirror) => mirror.get('statuses')[0]?.id === id)).toHaveLength(500);
});

test('a post passes over a mirror that has just gone, and does not bring it back', async () => {
  const member = await createMember();
  const [gone, kept] = (await seedCrowd(member, 2)).map((uid) =>
    db.doc(`profiles/${uid}/friends/${member.uid}`),
  );
  await gone.delete();

  const id = await postAs(member, textStatus());
  expect((await kept.get()).get('statuses')).toMatchObject([{ id }]);
  expect((await gone.get()).exists).toBe(false);
});
