import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { test } from 'vitest';
import {
  asMember,
  asSignedOut,
  assertFails,
  assertSucceeds,
  asUnadmitted,
  newId,
  seed,
} from '@/test/support/rules';

const [host, invitee, outsider] = await Promise.all([asMember(), asMember(), asMember()]);
const id = newId();
const game = `ludoGames/${id}`;
const page = `${game}/logPages/24`;
const secret = `ludoSeeds/${id}`;

await seed({
  [game]: { hostId: host.uid, playerIds: [host.uid, invitee.uid], pendingIds: [invitee.uid] },
  [page]: { entries: [] },
  [secret]: { seed: 'secret' },
});

const gamesOf = (db, uid) =>
  getDocs(query(collection(db, 'ludoGames'), where('playerIds', 'array-contains', uid)));

test('players and invitees read a game and its log', async () => {
  for (const { db, uid } of [host, invitee]) {
    await assertSucceeds(getDoc(doc(db, game)));
    await assertSucceeds(getDocs(collection(db, `${game}/logPages`)));
    await assertSucceeds(gamesOf(db, uid));
  }
});

test("no outsider does, nor a player's password alone", async () => {
  for (const { db } of [outsider, asUnadmitted(host.uid), asSignedOut()]) {
    await assertFails(getDoc(doc(db, game)));
    await assertFails(getDoc(doc(db, page)));
    await assertFails(gamesOf(db, host.uid));
  }
  await assertFails(getDocs(collection(host.db, 'ludoGames')));
});

test('no one reads the seed early', async () => {
  await assertFails(getDoc(doc(host.db, secret)));
  await assertFails(getDocs(collection(host.db, 'ludoSeeds')));
});

test('no player writes a game, its log or its seed', async () => {
  for (const path of [game, page, secret]) {
    await assertFails(updateDoc(doc(host.db, path), { lastRoll: 6 }));
    await assertFails(deleteDoc(doc(host.db, path)));
    await assertFails(
      setDoc(doc(host.db, `${path}0`), { hostId: host.uid, playerIds: [host.uid] }),
    );
  }
});
