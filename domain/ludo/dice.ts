import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const FACES = [1, 2, 3, 4, 5, 6];

/** The bytes from here up would favour the low faces, as 256 is no multiple of 6. */
const FAIR_BYTES = 252;

interface DiceSource {
  seed: string;
  playerIds: string[];
  /** The random value that each player's phone added. */
  salts: Record<string, string>;
}

export function hashSeed(seed: string): string {
  return bytesToHex(sha256(utf8ToBytes(seed)));
}

/** Roll number `n` of a game, counted from 0. */
export function rollDie({ seed, playerIds, salts }: DiceSource, n: number): number {
  let bytes: Uint8Array = utf8ToBytes([...playerIds.map((uid) => salts[uid]), n].join(':'));
  for (;;) {
    bytes = hmac(sha256, utf8ToBytes(seed), bytes);
    const fair = bytes.find((byte) => byte < FAIR_BYTES);
    if (fair !== undefined) return (fair % FACES.length) + 1;
  }
}
