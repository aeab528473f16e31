import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { openPhone, randomId } from '@/test/support/client';
import { createMember } from '@/test/support/members';

const fileOf = (phone, text) =>
  phone.media.folder('cache', 'captures').write(randomId(), (append) => append(Buffer.from(text)));
const textOf = async (phone, uri) =>
  Buffer.from(await phone.adapters.files.read(uri, 0, 100)).toString();

const addStill = (phone, gameId, text) =>
  phone.ludo.recorder.addStill(gameId, () => fileOf(phone, text));

/** Its "video" is its frames' contents in a row. */
const encoderOn = (phone) =>
  vi.fn(async (frames) =>
    fileOf(phone, (await Promise.all(frames.map((uri) => textOf(phone, uri)))).join('')),
  );

test('a recording skips a pause, outlives the app, survives a failed encoding and is encoded once', async () => {
  let phone = await openPhone(await createMember());
  await phone.ludo.recorder.setRecording('game', true);
  await addStill(phone, 'game', 'a');
  await phone.ludo.recorder.setRecording('game', false);
  await addStill(phone, 'game', '-');
  await phone.ludo.recorder.setRecording('game', true);
  await addStill(phone, 'game', 'b');
  phone = await phone.restart();
  await addStill(phone, 'game', 'c');

  const { videoOf } = phone.ludo.recorder;
  await expect(videoOf('game', () => Promise.reject(new Error('Disk full')))).rejects.toThrow(
    'Disk full',
  );
  const encode = encoderOn(phone);
  const uri = await videoOf('game', encode);
  expect(await textOf(phone, uri)).toMatch(/^abc{9}$/);
  expect(await videoOf('game', encode)).toBe(uri);
  expect(encode).toHaveBeenCalledOnce();
  await expect(textOf(phone, encode.mock.calls[0][0][0]), 'the stills are gone').rejects.toThrow();
});

test('a phone keeps its five latest recordings', async () => {
  const phone = await openPhone(await createMember());
  const { setRecording, videoOf } = phone.ludo.recorder;
  for (const game of range(6)) {
    await setRecording(`game-${game}`, true);
    await addStill(phone, `game-${game}`, `${game}`);
  }
  await expect(videoOf('game-0', encoderOn(phone))).rejects.toThrow('no longer on this phone');
  expect(await textOf(phone, await videoOf('game-1', encoderOn(phone)))).toMatch(/^1+$/);
});
