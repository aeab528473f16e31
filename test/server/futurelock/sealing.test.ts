import { Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { futureLockApi as api } from '@/domain/futurelock/api';
import { OUT_OF_RANGE } from '@/domain/futurelock/days';
import { MINUTE } from '@/domain/time';
import { openLock } from '@/functions/src/futurelock/opening';
import { db, serverContext } from '@/test/support/admin';
import { admit, randomId } from '@/test/support/client';
import { moveClock, moveClockTo } from '@/test/support/clock';
import {
  dayIn,
  documentsOf,
  letterFor,
  seal,
  SECRET_TEXT,
  storedLock,
} from '@/test/support/futurelock';
import { createMember } from '@/test/support/members';
import { connect } from '@/test/support/people';

const [ana, ben, stranger] = await Promise.all(
  [1, 2, 3].map(async () => admit(await createMember())),
);
await connect(ana, ben);

const attachmentOf = ({ uid }) => ({
  mediaKey: `${uid}_${randomId()}`,
  fileKey: randomId() + randomId(),
  digest: randomId() + randomId(),
  visual: { kind: 'photo', width: 8, height: 6, placeholder: 'LEHV6nWB2yk8pyo0adR*.7kCMdnj' },
});

test('no document holds anything of the content, and nobody is served it early', async () => {
  const letter = letterFor(ana, ben, { attachment: attachmentOf(ana) });
  await ana.call(api.seal, letter);

  const documents = await documentsOf(letter);
  const stored = JSON.stringify(documents) + Buffer.from(documents[1].envelope.content, 'base64');
  for (const secret of [
    'flowerpot',
    'photo',
    letter.attachment.fileKey,
    letter.attachment.visual.placeholder,
  ]) {
    expect(stored).not.toContain(secret);
  }
  await expect(ben.call(api.open, letter)).rejects.toThrow('This FutureLock is still locked.');
  await expect(ana.call(api.open, letter)).rejects.toMatchObject({ code: 'failed-precondition' });
  await expect(stranger.call(api.open, letter)).rejects.toMatchObject({ code: 'not-found' });
});

test.each([
  ['a friend', ben],
  ['oneself', ana],
])('one to %s opens at its millisecond, with no timer or sweep', async (_, recipient) => {
  const letter = await seal(ana, recipient);
  const openAt = async (now) =>
    openLock({ ...(await serverContext()), uid: recipient.uid, now }, letter);
  await expect(openAt(letter.opensAt - 1)).rejects.toThrow('still locked');
  expect(await openAt(letter.opensAt)).toEqual({ text: SECRET_TEXT, attachment: null });
});

test('the first opening is recorded, and from then on the sender can read it too', async () => {
  const letter = await seal(ana, ben, { attachment: attachmentOf(ana) });
  const content = { text: SECRET_TEXT, attachment: letter.attachment };
  await moveClockTo(letter.opensAt);
  await expect(ana.call(api.open, letter)).rejects.toThrow('once it has been opened');

  expect(await ben.call(api.open, letter)).toEqual(content);
  const opened = await storedLock(letter);
  expect(opened.state).toBe('opened');
  expect(opened.openedAt.toMillis()).toBeGreaterThanOrEqual(letter.opensAt);

  await moveClock(MINUTE);
  for (const reader of [ben, ana]) expect(await reader.call(api.open, letter)).toEqual(content);
  expect(await storedLock(letter)).toEqual(opened);
  await expect(stranger.call(api.open, letter)).rejects.toMatchObject({ code: 'not-found' });
});

test('moving its time in the database does not open it', async () => {
  const letter = await seal(ana, ben);
  await db.doc(`futureLocks/${letter.id}`).update({ opensAt: Timestamp.fromMillis(0) });
  await expect(openLock({ ...(await serverContext()), uid: ben.uid }, letter)).rejects.toThrow(
    'unable to authenticate',
  );
  expect(await storedLock(letter)).toMatchObject({ openedAt: null });
});

test("the day begins in the sender's zone, and 5,000 of the longest characters fit", async () => {
  const letter = letterFor(ana, ben, {
    day: dayIn(3650),
    zone: 'Asia/Kathmandu',
    text: '👨‍👩‍👧‍👦'.repeat(5000),
  });
  await ana.call(api.seal, letter);
  const now = (await storedLock(letter)).opensAt.toMillis();
  expect(now).toBe(Date.parse(`${letter.day}T00:00+05:45`));
  expect((await openLock({ ...(await serverContext()), uid: ben.uid, now }, letter)).text).toBe(
    letter.text,
  );
});

test.each([
  [{ day: dayIn(0) }, OUT_OF_RANGE],
  [{ day: dayIn(3660) }, OUT_OF_RANGE],
  [{ zone: 'Mars/Olympus' }, 'time zone'],
  [{ text: ' \n\u200b' }, 'Write something, or add a photo or video.'],
  [{ text: '', attachment: undefined }, 'Write something, or add a photo or video.'],
  [{ text: 'a'.repeat(5001) }, 'Use at most 5,000 characters.'],
  [{ recipientId: stranger.uid }, "You're not connected with this person."],
  [{ recipientId: `${ben.uid}/friends/x` }, "isn't valid"],
  [{ attachment: attachmentOf(ben) }, 'only what is your own'],
  [{ id: `${ben.uid}_${randomId()}` }, 'only what is your own'],
])('sealing is refused (%#)', async (fields, sentence) => {
  const letter = letterFor(ana, ben, fields);
  await expect(ana.call(api.seal, letter)).rejects.toThrow(sentence);
  expect(await storedLock(letter)).toBeUndefined();
});

test('sealing again changes nothing, and an edit is refused', async () => {
  const letter = await seal(ana, ben);
  const documents = await documentsOf(letter);
  await ana.call(api.seal, letter);
  await ana.call(api.seal, { ...letter, text: 'Other words', day: dayIn(9) });
  await expect(ana.call(api.seal, { ...letter, revision: randomId() })).rejects.toMatchObject({
    code: 'already-exists',
  });
  expect(await documentsOf(letter)).toEqual(documents);
});

test('only the sender deletes one, and only before its time', async () => {
  const [early, late] = [await seal(ana, ben), await seal(ana, ben)];
  await ben.call(api.delete, early);
  expect(await documentsOf(early)).toHaveLength(3);
  await ana.call(api.delete, early);
  await ana.call(api.delete, early);
  expect(await documentsOf(early)).toEqual([]);

  await moveClockTo(late.opensAt);
  await expect(ana.call(api.delete, late)).rejects.toThrow(
    "Its day has come, so it can't be deleted.",
  );
  expect(await documentsOf(late)).toHaveLength(3);
});
