import { readFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { MAX_DEVICE_NAME_LENGTH } from '@/domain/account/device';
import { MAX_DISPLAY_NAME_LENGTH, namesSchema } from '@/domain/account/profile';
import { groupIdFor, messageIdFor } from '@/domain/chat/ids';
import { MAX_GROUP_NAME_LENGTH } from '@/domain/chat/limits';
import { MAX_LOCK_TEXT_LENGTH } from '@/domain/futurelock/lock';
import { pairId } from '@/domain/ids';
import { MAX_REPORT_NOTE_LENGTH } from '@/domain/people/report';
import { MAX_LIVE_STATUSES, MAX_STATUS_LENGTH } from '@/domain/status/status';
import { HOUR } from '@/domain/time';
import { admitDevice } from '@/functions/src/account/admission';
import { createAccount } from '@/functions/src/account/createAccount';
import { checkIn } from '@/functions/src/account/devices';
import { rename } from '@/functions/src/account/profile';
import { MAX_DEVICES } from '@/functions/src/account/surplusDevices';
import { createGroup } from '@/functions/src/chat/groups';
import { sealLock } from '@/functions/src/futurelock/sealing';
import { fileReport } from '@/functions/src/people/reports';
import { postStatus } from '@/functions/src/status/posting';
import { writeAll } from '@/test/support/bench/reads';
import { randomId } from '@/test/support/client';
import { letterFor } from '@/test/support/futurelock';
import {
  fullGroup,
  heaviestContent,
  heaviestText,
  longestId,
} from '@/test/support/limits/heaviest';
import { scratchContext } from '@/test/support/limits/scratchServer';
import { commitSize, measure } from '@/test/support/limits/storageSize';
import { newDetails } from '@/test/support/members';
import { textStatus } from '@/test/support/status';

const MIB = 2 ** 20;
const MAX_COMMIT_BYTES = 10 * MIB;
const MAX_EVENT_BYTES = 512_000;
const DOCUMENT_LIMITS = {
  bytes: MIB,
  indexEntries: 40_000,
  indexBytes: 8 * MIB,
  largestEntry: 7680,
};

const [uid, ...others] = fullGroup();
const [peerId] = others;
const conversationId = groupIdFor(randomId());
const messageId = messageIdFor(peerId, randomId());
const messagePath = `conversations/${conversationId}/messages/${messageId}`;
const message = {
  ...heaviestContent(peerId).video,
  conversationId,
  senderId: peerId,
  to: fullGroup(),
  sentAt: new Date(),
  updatedAt: new Date(),
  deletedForAll: false,
};

async function measureStored(db, collections) {
  const found = await Promise.all(collections.map((name) => db.collectionGroup(name).get()));
  expect(collections.filter((_, index) => found[index].empty)).toEqual([]);
  return found.flatMap(({ docs }) => docs.map((each) => measure(each.ref.path, each.data())));
}

const beyondALimit = (documents) =>
  documents.filter((each) =>
    Object.entries(DOCUMENT_LIMITS).some(([name, most]) => each[name] > most),
  );

/** Each character is a sign and a run of marks, which search takes for a word of its own. */
function nameWithMostSearchKeys() {
  const marks = String.fromCodePoint(...range(0x590, 0x800)).match(/\p{Mn}/gu);
  return range(MAX_DISPLAY_NAME_LENGTH)
    .map((n) => `!${marks[n].repeat(19)}`)
    .join('');
}

test('the largest documents are within the limits on size and on index entries', async () => {
  const context = scratchContext({ uid });
  const status = { ownerId: uid, createdAt: new Date(), expiresAt: new Date(context.now + HOUR) };
  await writeAll(context.db, [
    [messagePath, message],
    [`profiles/${uid}`, { username: 'ana', avatarUrl: null, deletedAt: null }],
    [`profiles/${uid}/friends/${peerId}`, {}],
    [`profiles/${peerId}/friends/${uid}`, {}],
    ...range(1, MAX_LIVE_STATUSES).map((n) => [`statuses/${longestId(`${uid}_${n}`)}`, status]),
  ]);

  const id = longestId(`${uid}_`);
  const names = { username: 'a'.repeat(20), displayName: nameWithMostSearchKeys() };
  await rename(context, namesSchema.validateSync(names));
  await postStatus(context, { id, content: textStatus(heaviestText(MAX_STATUS_LENGTH)) });
  await sealLock(
    context,
    letterFor({ uid }, { uid }, { id, text: heaviestText(MAX_LOCK_TEXT_LENGTH) }),
  );
  await fileReport(context, {
    reportId: id,
    uid: peerId,
    reason: 'spam',
    note: heaviestText(MAX_REPORT_NOTE_LENGTH),
    message: { conversationId, messageId },
  });

  const stored = await measureStored(context.db, [
    'messages',
    'profiles',
    'friends',
    'statuses',
    'futureLockSeals',
    'reports',
  ]);
  expect(beyondALimit(stored)).toEqual([]);
});

test("an edit of the largest message fits in its trigger's event, which holds both versions", () => {
  expect(2 * measure(messagePath, message).bytes).toBeLessThan(MAX_EVENT_BYTES);
});

test('a full group is made in one commit', async () => {
  const context = scratchContext({ uid });
  await writeAll(
    context.db,
    others.map((other) => [`connections/${pairId(uid, other)}`, { status: 'accepted' }]),
  );
  const name = heaviestText(MAX_GROUP_NAME_LENGTH);
  await createGroup(context, { conversationId, name, photoUrl: null, memberIds: others });

  const written = await measureStored(context.db, ['conversations', 'receipts', 'messages']);
  expect(beyondALimit(written)).toEqual([]);
  expect(commitSize(written)).toBeLessThan(MAX_COMMIT_BYTES);
});

test('all the signals that the rules let a call store can be deleted in one commit', () => {
  const [, digits, bytes] = readFileSync('firestore.rules', 'utf8')
    .match(/signalId\.matches\(.*?\{1,(\d+)\}.*?payload\.toUtf8\(\)\.size\(\) <= (\d+)/s)
    .map(Number);
  const signal = measure(`callLogs/${'c'.repeat(64)}/signals/${uid}_presence`, {
    authorId: uid,
    kind: 'transport',
    number: 0,
    payload: 'x'.repeat(bytes),
  });
  // `7` and `07` are different ids. Each end also has a presence and a pulse.
  const idsEach = range(1, digits + 1).reduce((count, length) => count + 10 ** length, 2);
  expect(2 * idsEach * commitSize([signal])).toBeLessThan(MAX_COMMIT_BYTES);
});

test("all of a member's devices, and as many lapsed ones, can be deleted in one commit", () => {
  const device = measure(`devices/${randomId()}`, {
    uid,
    name: heaviestText(MAX_DEVICE_NAME_LENGTH),
    admittedAt: new Date(),
    lastSeenAt: new Date(),
    pushAddress: 'x'.repeat(1500),
  });
  expect(2 * MAX_DEVICES * commitSize([device])).toBeLessThan(MAX_COMMIT_BYTES);
});

test('one device too many signs out the longest unused, and forgets the oldest lapsed one', async () => {
  const context = scratchContext();
  const { db } = context;
  const owner = await createAccount(context, newDetails());
  const record = { uid: owner, admittedAt: new Date(context.now + HOUR) };
  const store = (paths) =>
    writeAll(
      db,
      paths.map((path) => [path, record]),
    );
  await store(['devices/inUse', 'lapsedDevices/oldest']);
  await store(['devices/unused']);
  await store([
    ...range(MAX_DEVICES - 2).map((n) => `devices/${n}`),
    ...range(MAX_DEVICES).map((n) => `lapsedDevices/${n}`),
  ]);
  await checkIn({ ...context, now: context.now + HOUR, deviceId: 'inUse' });
  await db.doc('devices/unused').update({ name: 'Changed by the server, which is no use' });

  const { deviceId } = await admitDevice(context, { uid: owner, deviceName: 'New', hasCode: true });

  const idsIn = async (name) => (await db.collection(name).get()).docs.map(({ id }) => id);
  const [admitted, lapsed] = await Promise.all(['devices', 'lapsedDevices'].map(idsIn));
  expect([admitted.length, lapsed.length]).toEqual([MAX_DEVICES, MAX_DEVICES]);
  expect(admitted).toEqual(expect.arrayContaining([deviceId, 'inUse']));
  expect(admitted).not.toContain('unused');
  expect(lapsed).not.toContain('oldest');
});
