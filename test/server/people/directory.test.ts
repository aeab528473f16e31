import { Timestamp } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { selectBlockedIds, selectConnections, selectPerson } from '@/features/people/slice';
import { rename } from '@/functions/src/account/profile';
import { eraseRelations } from '@/functions/src/people/erasure';
import { db, serverContext } from '@/test/support/admin';
import { openPhone, stopClients } from '@/test/support/client';
import { createMember } from '@/test/support/members';
import { block, connect, sendRequest } from '@/test/support/people';

let ana, ben, cleo;
beforeEach(async () => {
  [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map((displayName) => createMember({ displayName })),
  );
  await connect(ana, ben);
});
afterEach(stopClients);

const nameOn = (phone, { uid }) => selectPerson(phone.store.getState(), uid)?.displayName;
const connectionsOn = (phone) =>
  selectConnections(phone.store.getState()).map(({ displayName }) => displayName);

async function deleteAccount({ uid }) {
  await db.doc(`profiles/${uid}`).set({ deletedAt: Timestamp.now() });
  await eraseRelations(await serverContext(), uid);
}

test('names, connections and blocks are there at a start, before any answer from the server', async () => {
  await block(ana, cleo);
  const first = await openPhone(ana);
  const known = (phone) => [
    nameOn(phone, ana),
    connectionsOn(phone),
    selectBlockedIds(phone.store.getState()),
  ];
  await expect.poll(() => known(first)).toEqual(['Ana', ['Ben'], [cleo.uid]]);

  const second = await first.restart();
  second.setOnline(false);
  expect(known(second)).toEqual(['Ana', ['Ben'], [cleo.uid]]);
  await expect(second.people.fetch(cleo.uid)).rejects.toMatchObject({ code: 'unavailable' });
  expect(known(second)).toEqual(['Ana', ['Ben'], [cleo.uid]]);
});

test("a connection's new name arrives by itself, and so does their deletion", async () => {
  const phone = await openPhone(ana);
  await expect.poll(() => connectionsOn(phone)).toEqual(['Ben']);

  const context = { ...(await serverContext()), uid: ben.uid, deviceId: 'any' };
  await rename(context, { username: ben.username, displayName: 'Benjamin' });
  await expect.poll(() => connectionsOn(phone)).toEqual(['Benjamin']);

  await deleteAccount(ben);
  await expect.poll(() => nameOn(phone, ben)).toBe('Deleted user');
  expect(connectionsOn(phone)).toEqual([]);
});

test('the stored name of one who is no connection gives way to "Deleted user"', async () => {
  const first = await openPhone(ana);
  first.people.lookUp(cleo.uid);
  await expect.poll(() => nameOn(first, cleo)).toBe('Cleo');
  await deleteAccount(cleo);

  const second = await first.restart();
  second.setOnline(false);
  second.people.lookUp(cleo.uid);
  await expect(second.people.fetch(ben.uid)).rejects.toThrow();
  expect(nameOn(second, cleo)).toBe('Cleo');

  second.setOnline(true);
  await expect.poll(() => nameOn(second, cleo)).toBe('Deleted user');
});

test('erasing a member leaves no connection, mirror or block that names them', async () => {
  const dan = await createMember();
  await sendRequest(cleo, ana);
  await block(ana, dan);
  await block(dan, ana);
  await deleteAccount(ana);

  const left = await Promise.all(
    [
      db.collection('connections').where('memberIds', 'array-contains', ana.uid),
      db.collection(`profiles/${ben.uid}/friends`),
      db.collection('blocks').where('blockerId', 'in', [ana.uid, dan.uid]),
    ].map(async (query) => (await query.get()).size),
  );
  expect(left).toEqual([0, 0, 0]);
});
