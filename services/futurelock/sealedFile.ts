import { bytesToHex, concatBytes, createView } from '@noble/hashes/utils.js';
import type { FileSecret } from '@/domain/futurelock/lock';
import type { FileReader } from '@/domain/media/mp4/boxes';
import { Refusal } from '@/domain/refusal';
import type { Append } from '../media/deviceFiles';
import { BOX_OVERHEAD, type Cipher } from './cipher';

/** "MFL1", followed in the header by the size of a chunk. */
const MAGIC = 0x4d464c31;
const HEADER_BYTES = 8;
const MAX_CHUNK_BYTES = 2 ** 20;

const damaged = () =>
  new Refusal('failed-precondition', "This file isn't the one that was sealed.");

function headerFor(chunkBytes: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  createView(header).setUint32(0, MAGIC);
  createView(header).setUint32(4, chunkBytes);
  return header;
}

/** A chunk opens only in its own place in a file of the same length. */
const labelFor = (header: Uint8Array, index: number, count: number) =>
  `${bytesToHex(header)}/${index}/${count}`;

/** Encrypts a file a chunk at a time, so that a video never has to be in memory. */
export async function encryptFile(
  cipher: Cipher,
  fileKey: string,
  plain: FileReader,
  append: Append,
  chunkBytes = MAX_CHUNK_BYTES,
): Promise<FileSecret> {
  const header = headerFor(chunkBytes);
  const count = Math.max(1, Math.ceil(plain.size / chunkBytes));
  let digest = header;
  await append(header);
  for (let index = 0; index < count; index++) {
    const chunk = await plain.read(index * chunkBytes, chunkBytes);
    const box = await cipher.encrypt(fileKey, chunk, labelFor(header, index, count));
    digest = await cipher.hash(concatBytes(digest, box));
    await append(box);
  }
  return { fileKey, digest: bytesToHex(digest) };
}

/** Refuses a file that differs in any way. What it has appended by then must be thrown away. */
export async function decryptFile(
  cipher: Cipher,
  secret: FileSecret,
  sealed: FileReader,
  append: Append,
): Promise<void> {
  if (sealed.size < HEADER_BYTES + BOX_OVERHEAD) throw damaged();
  const header = await sealed.read(0, HEADER_BYTES);
  const chunkBytes = createView(header).getUint32(4);
  if (createView(header).getUint32(0) !== MAGIC || chunkBytes > MAX_CHUNK_BYTES) throw damaged();

  const boxBytes = chunkBytes + BOX_OVERHEAD;
  const count = Math.ceil((sealed.size - HEADER_BYTES) / boxBytes);
  let digest = header;
  for (let index = 0; index < count; index++) {
    const box = await sealed.read(HEADER_BYTES + index * boxBytes, boxBytes);
    const chunk = await cipher
      .decrypt(secret.fileKey, box, labelFor(header, index, count))
      .catch(() => Promise.reject(damaged()));
    digest = await cipher.hash(concatBytes(digest, box));
    await append(chunk);
  }
  // The tags cannot stop the sender, who knew the key, from uploading another file in its place.
  if (bytesToHex(digest) !== secret.digest) throw damaged();
}
