import { afterEach, expect, test } from 'vitest';
import { makeGroup, newPair, watch } from '@/test/support/chat';
import { breakableUploads, fillableDisk } from '@/test/support/chatFaults';
import { openPhone, stopClients } from '@/test/support/client';
import { localPhoto, localVideo, localVoice } from '@/test/support/mediaFiles';
import { isStored } from '@/test/support/mediaStore';

afterEach(stopClients);

const photo = () => localPhoto({ color: 'teal' });

test('failing uploads hold no text back, can be cancelled, and go out in order after a restart', async () => {
  const [a, b, id] = await newPair();
  let isBroken = true;
  const ana = await openPhone(a, { adapters: breakableUploads(() => isBroken) });
  const ben = await openPhone(b);
  const [anas, bens] = [watch(ana, id), watch(ben, id)];

  const files = await Promise.all([photo(), localVideo(), localVoice(), photo()]);
  await ana.chat.sendMedia(id, files, { caption: 'The view' });
  await ana.chat.sendText(id, 'On their way');
  await expect.poll(bens.texts).toEqual(['On their way']);
  await expect.poll(() => anas.last().content.kind).toBe('photo');
  await ana.chat.discard(anas.last());
  await ana.kill();

  isBroken = false;
  const restarted = await ana.restart();
  await expect.poll(restarted.chat.unsentCount.get).toBe(0);
  await expect.poll(bens.texts).toEqual(['On their way', 'The view', 'video', 'voice']);
  expect(await isStored(bens.last().content.mediaKey)).toBe(true);

  const gallery = ben.chat.gallery(id);
  await expect
    .poll(() => gallery.get().messages.map(({ content }) => content.kind))
    .toEqual(['photo', 'video']);
});

test('deleting for everyone erases the file everywhere, and a forwarded copy outlives it', async () => {
  const [a, b, id] = await newPair();
  const groupId = await makeGroup(a, [b]);
  const [ana, ben] = await Promise.all([openPhone(a), openPhone(b)]);
  const [anas, bens, group] = [watch(ana, id), watch(ben, id), watch(ana, groupId)];

  await ana.chat.sendMedia(id, [await photo()]);
  await expect.poll(bens.texts).toEqual(['photo']);
  const original = bens.last().content;
  await ben.chat.forward(bens.last(), [groupId]);
  await expect.poll(group.last).toMatchObject({ content: { kind: 'photo', isForwarded: true } });

  await ana.chat.deleteForEveryone(anas.last());
  await expect.poll(bens.texts).toEqual(['deleted']);
  await expect.poll(() => isStored(original.mediaKey)).toBe(false);
  await expect(ben.media.locate(original)).rejects.toThrow();
  expect(await isStored(group.last().content.mediaKey)).toBe(true);
});

test('a recording that meets a full disk stays queued, and goes out once there is room', async () => {
  const [a, , id] = await newPair();
  const disk = fillableDisk();
  const ana = await openPhone(a, { disk });
  const anas = watch(ana, id);
  await expect.poll(() => anas.get().isLoading).toBe(false);

  disk.setFull(true);
  const sending = ana.chat.sendMedia(id, [await localVoice()]);
  await expect.poll(anas.states).toEqual(['queued']);
  await expect.poll(() => isStored(anas.last().content.mediaKey)).toBe(true);
  disk.setFull(false);
  await sending;
  await expect.poll(anas.states).toEqual(['sent']);
});
