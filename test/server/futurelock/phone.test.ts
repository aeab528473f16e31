import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { unreachable } from '@/domain/refusal';
import { selectLocks } from '@/features/futurelock/slice';
import { sealLock } from '@/functions/src/futurelock/sealing';
import { server, serverContext } from '@/test/support/admin';
import { openPhone, stopClients } from '@/test/support/client';
import { moveClockTo } from '@/test/support/clock';
import { dayIn, locksSentBy, released, SECRET_TEXT } from '@/test/support/futurelock';
import { localPhoto, localVideo, padTo } from '@/test/support/mediaFiles';
import { connectStandIn, isStored, storedBytes } from '@/test/support/mediaStore';
import { createMember } from '@/test/support/members';
import { block, connect } from '@/test/support/people';

const [ana, ben] = await Promise.all([createMember(), createMember()]);
await connect(ana, ben);

const eraseLocksForBen = async () =>
  server.areas.futurelock.eraseMember(await serverContext(), ben.uid);
beforeEach(eraseLocksForBen);
afterEach(stopClients);

const bytesOf = ({ uri }) => readFileSync(fileURLToPath(uri));
const smallPhoto = () => localPhoto({ width: 120, height: 90 });
const draftKeyOn = ({ disk, uid }) => disk.storage.getItem(`futurelock-draft-${uid}`);

const filesOn = ({ disk }) =>
  readdirSync(disk.folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
const mediaOn = (phone) => filesOn(phone).filter((path) => !path.includes('.db'));
const filesHolding = (phone, trace) =>
  filesOn(phone).filter((path) => readFileSync(path).includes(trace));

async function write({ futureLocks }, file) {
  const attachment = file ? await futureLocks.attachments.encrypt(file) : null;
  await futureLocks.drafts.edit({
    recipientId: ben.uid,
    text: SECRET_TEXT,
    day: dayIn(3),
    attachment,
  });
  return futureLocks.drafts.read();
}

/** The server seals the draft, and the phone hears nothing of it. */
async function loseTheAnswer(phone, draft) {
  phone.setOnline(false);
  await phone.media.upload({ kind: 'sealed', mediaKey: draft.attachment.mediaKey });
  await sealLock({ ...(await serverContext()), uid: ana.uid }, { ...draft, zone: 'UTC' });
}

async function videoOfThreeChunks() {
  const video = await localVideo();
  await padTo(fileURLToPath(video.uri), 2_500_000);
  return video;
}

test.each([
  ['photo', smallPhoto],
  ['video', videoOfThreeChunks],
])('a %s is unreadable while it waits, and comes back byte for byte', async (_, make) => {
  const file = await make();
  const original = bytesOf(file);
  const sample = original.subarray(400, 432);
  const sender = await openPhone(ana);
  const { id, attachment } = await write(sender, file);
  const traces = () =>
    [sample, 'flowerpot', file.placeholder, attachment.fileKey].flatMap((trace) =>
      filesHolding(sender, trace),
    );
  expect([existsSync(fileURLToPath(file.uri)), traces()]).toEqual([false, []]);

  await Promise.all([sender.futureLocks.send(), sender.futureLocks.send()]);
  expect([traces(), mediaOn(sender), await draftKeyOn(sender)]).toEqual([[], [], null]);
  expect((await storedBytes(attachment.mediaKey)).includes(sample)).toBe(false);
  const sent = await locksSentBy(ana);
  expect(sent).toHaveLength(1);

  await moveClockTo(sent[0].opensAt);
  const recipient = await openPhone(ben);
  const content = await recipient.futureLocks.open(id);
  const received = await recipient.futureLocks.attachments.decrypt(content.attachment);
  expect(received).toEqual({ ...file, uri: expect.any(String) });
  expect(bytesOf(received).equals(original)).toBe(true);
  expect(filesHolding(recipient, sample)).toEqual([fileURLToPath(received.uri)]);

  await recipient.restart();
  await expect.poll(() => filesHolding(recipient, sample)).toEqual([]);
});

test('a draft outlives a failed send, a restart and a cleared cache', async () => {
  let isDown = true;
  function connectMediaStore(getIdToken) {
    const store = connectStandIn(getIdToken);
    return {
      ...store,
      put: (...given) => (isDown ? Promise.reject(unreachable()) : store.put(...given)),
    };
  }
  const first = await openPhone(ana, { adapters: { connectMediaStore } });
  const draft = await write(first, await smallPhoto());
  await expect(first.futureLocks.send()).rejects.toMatchObject({ code: 'unavailable' });
  rmSync(join(first.disk.folder, 'cache'), { recursive: true });

  isDown = false;
  const { futureLocks } = await first.restart();
  expect(await futureLocks.drafts.read()).toEqual(draft);
  await futureLocks.send();
  expect(await isStored(draft.attachment.mediaKey)).toBe(true);

  await futureLocks.delete(draft.id);
  expect(await isStored(draft.attachment.mediaKey)).toBe(false);
});

test('cancelling the upload seals nothing, and keeps the draft', async () => {
  const put = (_key, _file, { signal }) => new Promise((_, reject) => (signal.onabort = reject));
  const phone = await openPhone(ana, { adapters: { connectMediaStore: () => ({ put }) } });
  const { drafts, send, sending } = phone.futureLocks;
  const draft = await write(phone, await smallPhoto());

  const sent = send();
  await expect.poll(sending.get).toMatchObject({ kind: 'uploading' });
  sending.get().cancel();
  await sent;
  expect([sending.get(), await drafts.read(), await locksSentBy(ana)]).toEqual([null, draft, []]);
});

test('after a lost answer, sending again makes no second one', async () => {
  const phone = await openPhone(ana);
  const draft = await write(phone, await smallPhoto());
  await loseTheAnswer(phone, draft);
  await phone.futureLocks.send();
  expect(await locksSentBy(ana)).toHaveLength(1);

  await eraseLocksForBen();
  expect(await isStored(draft.attachment.mediaKey)).toBe(false);
});

test('after a lost answer, the draft goes as soon as the list shows it sealed', async () => {
  const first = await openPhone(ana);
  await loseTheAnswer(first, await write(first, await smallPhoto()));
  const phone = await first.restart();
  await expect.poll(phone.futureLocks.drafts.read).toMatchObject({ text: '', attachment: null });
  expect(mediaOn(phone)).toEqual([]);
});

test('an edit after a lost answer is kept, and can be sealed with a file of its own', async () => {
  const phone = await openPhone(ana);
  const { drafts, send } = phone.futureLocks;
  const first = await write(phone, await smallPhoto());
  await loseTheAnswer(phone, first);
  await drafts.edit({ text: 'The green flowerpot, I mean.' });
  await expect(send()).rejects.toThrow('This was sealed before your last changes.');

  const second = await drafts.read();
  expect(second.text).toBe('The green flowerpot, I mean.');
  await send();
  await phone.futureLocks.delete(first.id);
  expect(await locksSentBy(ana)).toMatchObject([{ id: second.id }]);
  expect(await isStored(second.attachment.mediaKey)).toBe(true);
});

test("signing out erases the draft's key and file", async () => {
  const phone = await openPhone(ana);
  await write(phone, await smallPhoto());
  expect(await draftKeyOn(phone)).toHaveLength(64);
  await phone.close({ erase: true });
  expect([await draftKeyOn(phone), filesOn(phone)]).toEqual([null, []]);
});

test('a phone that has lost its keychain starts a new draft', async () => {
  const first = await openPhone(ana);
  await write(first);
  await first.disk.storage.removeItem(`futurelock-draft-${ana.uid}`);
  const second = await first.restart();
  expect(await second.futureLocks.drafts.read()).toMatchObject({ text: '' });
  const draft = await write(second);
  expect(await (await second.restart()).futureLocks.drafts.read()).toEqual(draft);
});

test('the list and what was opened stay on the phone, until a block takes them off it', async () => {
  const cleo = await createMember();
  await connect(cleo, ben);
  const { id } = await released(cleo, ben);
  const first = await openPhone(ben);
  await expect.poll(() => selectLocks(first.store.getState())).toHaveLength(1);
  await first.futureLocks.open(id);
  await expect.poll(() => selectLocks(first.store.getState())).toMatchObject([{ state: 'opened' }]);

  const phone = await first.restart();
  const kept = () => phone.database.all('SELECT id FROM opened_locks');
  expect(selectLocks(phone.store.getState())).toMatchObject([{ id, state: 'opened' }]);
  expect(await kept()).toEqual([{ id }]);

  await block(ben, cleo);
  await expect.poll(kept).toEqual([]);
  await expect(phone.futureLocks.open(id)).rejects.toMatchObject({ code: 'not-found' });
});
