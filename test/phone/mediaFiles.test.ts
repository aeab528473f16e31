import { phoneFiles } from '@/services/media/phoneFiles';

const bytes = (...values) => new Uint8Array(values);

test('a file is written in pieces, read in ranges, copied, moved and erased', async () => {
  const cache = phoneFiles.folder('cache', 'ana');
  const durable = phoneFiles.folder('durable', 'ana');
  const written = await cache.write('a.bin', async (append) => {
    await append(bytes(1, 2, 3));
    await append(bytes(4, 5));
  });
  expect(await phoneFiles.size(written)).toBe(5);
  expect(await phoneFiles.read(written, 2, 10)).toEqual(bytes(3, 4, 5));

  const kept = await durable.copyIn('b.bin', written);
  await cache.moveIn('b.bin', written);
  expect(await cache.find('a.bin')).toBeNull();

  await cache.erase();
  await cache.delete('b.bin');
  expect(await cache.find('b.bin')).toBeNull();
  expect(await durable.find('b.bin')).toBe(kept);
});

test('a write that fails leaves the earlier file as it was', async () => {
  const folder = phoneFiles.folder('durable', 'ben');
  const uri = await folder.write('a.bin', (append) => append(bytes(1)));
  const failing = folder.write('a.bin', async (append) => {
    await append(bytes(2, 2));
    throw new Error('The disk is full.');
  });

  await expect(failing).rejects.toThrow('The disk is full.');
  expect(await phoneFiles.read(uri, 0, 10)).toEqual(bytes(1));
});
