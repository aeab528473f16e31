/**
 * AES-256-GCM and SHA-256. A key is 64 hex digits. A box is a random nonce, the ciphertext and a
 * tag; it opens only under the key and the label that it was made with.
 */
export interface Cipher {
  encrypt(key: string, plain: Uint8Array, label: string): Promise<Uint8Array>;
  decrypt(key: string, box: Uint8Array, label: string): Promise<Uint8Array>;
  hash(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
}

/** How much longer a box is than what it holds: 12 bytes of nonce and 16 of tag. */
export const BOX_OVERHEAD = 28;

export const newKey = (randomId: () => string) => randomId() + randomId();
