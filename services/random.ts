import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

/** 128 bits from the system's secure generator, as 32 hex digits. */
export function randomId(): string {
  return bytesToHex(getRandomValues(new Uint8Array(16)));
}
