import { utf8ToBytes } from '@noble/hashes/utils.js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';
import { BOX_OVERHEAD, type Cipher } from './cipher';

const importKey = (key: string) => AESEncryptionKey.import(key, 'hex');
const boundTo = (label: string) => ({ additionalData: utf8ToBytes(label) });

export const expoCipher: Cipher = {
  async encrypt(key, plain, label) {
    // Left unsaid, the nonce's length would be up to each Android phone's provider.
    const options = { ...boundTo(label), nonce: { length: 12 } };
    return (await aesEncryptAsync(plain, await importKey(key), options)).combined();
  },
  async decrypt(key, box, label) {
    const sealed = AESSealedData.fromCombined(box);
    const plain = await aesDecryptAsync(sealed, await importKey(key), boundTo(label));
    // Android hands back its whole output buffer, which a provider is free to make too long.
    return plain.slice(0, box.length - BOX_OVERHEAD);
  },
  hash: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
