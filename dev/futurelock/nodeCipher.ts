import { createHash } from 'node:crypto';
import { decrypt, encrypt } from '@/functions/src/futurelock/box';
import type { Cipher } from '@/services/futurelock/cipher';

export const nodeCipher: Cipher = {
  encrypt: async (key, plain, label) => encrypt(Buffer.from(key, 'hex'), plain, label),
  decrypt: async (key, box, label) => decrypt(Buffer.from(key, 'hex'), box, label),
  hash: async (bytes) => createHash('sha256').update(bytes).digest(),
};
