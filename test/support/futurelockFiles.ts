import { nodeCipher } from '@/dev/futurelock/nodeCipher';
import { decryptFile, encryptFile } from '@/services/futurelock/sealedFile';

const readerOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

export async function encryptBytes(plain, fileKey, chunkBytes) {
  const pieces = [];
  const secret = await encryptFile(
    nodeCipher,
    fileKey,
    readerOf(plain),
    async (piece) => pieces.push(piece),
    chunkBytes,
  );
  return { secret, pieces, sealed: Buffer.concat(pieces) };
}

export async function decryptBytes(sealed, secret) {
  const pieces = [];
  await decryptFile(nodeCipher, secret, readerOf(sealed), async (piece) => pieces.push(piece));
  return Buffer.concat(pieces);
}
