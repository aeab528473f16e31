import { uniq } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { accountApi } from '@/domain/account/api';
import { pairId } from '@/domain/ids';
import { MINUTE } from '@/domain/time';
import { deleteAccount, erase } from '@/functions/src/account/deletion';
import { createBusyMember } from '@/test/support/accountLife';
import { documentsHolding, filesFrom } from '@/test/support/accountTraces';
import { auth, db, serverContext } from '@/test/support/admin';
import { stopClients } from '@/test/support/client';
import { dueTimersRun, moveClock, runSweep } from '@/test/support/clock';
import { storedGame } from '@/test/support/ludo';
import { createMember } from '@/test/support/members';
import { passwordHolder } from '@/test/support/visitors';

afterEach(stopClients);

/** These pass through every area, on an emulator that slows as it fills. */
const LONG = { timeout: 2 * MINUTE };

/** Where docs/account.md says that a deleted member's uid stays. */
const KEPT = [
  'conversations',
  'conversations/messages',
  'conversations/receipts',
  'futureLockSeals',
  'futureLocks',
  'ludoGames',
  'profiles/receivedLocks',
  'reports',
];

const ERASED = [
  'blocks',
  'callLogs',
  'connections',
  'contacts',
  'conversations/chatSettings',
  'devices',
  'lapsedDevices',
  'profiles',
  'profiles/friends',
  'profiles/private',
  'statuses',
  'statuses/views',
  'usernames',
];

const collectionsOf = (documents) => uniq(documents.map(({ collection }) => collection)).sort();
const namesOf = ({ username, displayName, contact }) => [username, displayName, contact];
const tracesOf = (member) => documentsHolding([member.uid, ...namesOf(member)]);
const holding = (documents, trace) => documents.filter(({ text }) => text.includes(trace));

test(
  'deletion leaves, in the whole database and media store, only what the docs say',
  LONG,
  async () => {
    const { member, friend, other, device, ...made } = await createBusyMember();
    expect(collectionsOf(await tracesOf(member))).toEqual(
      expect.arrayContaining([...KEPT, ...ERASED]),
    );
    expect(await filesFrom(member)).toHaveLength(4);

    const { proof } = await passwordHolder(member);
    const remove = (confirmation) =>
      device.call(accountApi.deleteAccount, { proof, confirmation, eraseMessages: false });
    await expect(remove('delete')).rejects.toMatchObject({ field: 'confirmation' });
    await remove('DELETE');
    await expect(device.call(accountApi.checkIn, {})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    const hasProfile = async () => (await db.doc(`profiles/${member.uid}`).get()).exists;
    await expect.poll(hasProfile, LONG).toBe(false);
    await dueTimersRun();

    const left = await tracesOf(member);
    const pathsIn = (wanted) =>
      left.filter(({ collection }) => collection === wanted).map(({ path }) => path);
    expect(collectionsOf(left)).toEqual([...KEPT, 'erasures'].sort());
    expect(namesOf(member).flatMap((name) => holding(left, name))).toEqual([]);
    expect(pathsIn('conversations')).not.toContain(`conversations/${made.groupId}`);
    expect(pathsIn('conversations/receipts').sort()).toEqual(
      [friend, other]
        .map(({ uid }) => `conversations/${pairId(uid, member.uid)}/receipts/${uid}`)
        .sort(),
    );
    expect(pathsIn('futureLocks')).toEqual([`futureLocks/${made.deliveredLock.id}`]);
    expect(pathsIn('futureLockSeals')).toEqual([`futureLockSeals/${made.deliveredLock.id}`]);
    expect(holding(left, made.words)).toHaveLength(2);
    expect(await filesFrom(member)).toEqual([made.sentPhotoKey]);
    await expect(auth.getUser(member.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });

    const group = await db.doc(`conversations/${made.groupId}`).get();
    expect(group.get('adminIds')).toEqual([expect.toBeOneOf([friend.uid, other.uid])]);
    expect(await storedGame(made.gameId)).toMatchObject({
      state: 'active',
      turnUserId: friend.uid,
    });
  },
);

test('the sweep finishes an erasure that was cut short, sent messages included', LONG, async () => {
  const { member, words, groupId } = await createBusyMember();
  const { uid, username, contact } = member;
  const failing = {
    ...(await serverContext()),
    uid,
    timers: { schedule: async () => {} },
    media: { delete: () => Promise.reject(new Error('The media store is down.')) },
  };
  const request = { proof: (await passwordHolder(member)).proof, eraseMessages: true };
  await deleteAccount(failing, request);
  await expect(deleteAccount(failing, request)).resolves.toBeUndefined();
  await expect(erase(failing, uid)).rejects.toThrow();
  expect(Object.keys((await db.doc(`profiles/${uid}`).get()).data())).toEqual(['deletedAt']);
  expect(await filesFrom(member)).toHaveLength(4);
  expect(await documentsHolding(namesOf(member))).toEqual([]);
  expect((await db.doc(`conversations/${groupId}`).get()).get('memberIds')).not.toContain(uid);
  const successor = await createMember({ username, contact });

  await moveClock(10 * MINUTE);
  await runSweep();

  const left = await documentsHolding([uid, words]);
  expect(collectionsOf(left)).toEqual(KEPT);
  expect(holding(left, words)).toEqual([]);
  expect(await filesFrom(member)).toEqual([]);
  expect((await passwordHolder(successor)).user.uid).toBe(successor.uid);
});
