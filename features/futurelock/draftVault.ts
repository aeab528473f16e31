import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Draft } from '@/domain/futurelock/letter';
import { newKey } from '@/services/futurelock/cipher';
import type { LockStore } from '@/services/futurelock/lockStore';
import type { SessionCore } from '../session/core';

const LABEL = 'morrow/futurelock/1/draft';

/** Keeps the draft encrypted. Its key dies with it, and so does any trace in a journal or backup. */
export function openDraftVault(
  { adapters, uid, randomId, onErase }: SessionCore,
  stored: LockStore,
) {
  const { cipher, secrets } = adapters;
  const keyName = `futurelock-draft-${uid}`;
  let key: string | null = null;
  onErase(() => secrets.removeItem(keyName));

  async function makeKey() {
    const made = newKey(randomId);
    await stored.deleteDraftBox();
    await secrets.setItem(keyName, made);
    return made;
  }

  return {
    async read(): Promise<Draft | null> {
      const box = await stored.readDraftBox();
      if (!box) return null;
      key = await secrets.getItem(keyName);
      // A database restored from a backup can hold a draft whose key has gone or been replaced.
      const plain = key && (await cipher.decrypt(key, hexToBytes(box), LABEL).catch(() => null));
      return plain ? (JSON.parse(new TextDecoder().decode(plain)) as Draft) : null;
    },

    async write(draft: Draft): Promise<void> {
      key ??= await makeKey();
      const box = await cipher.encrypt(key, utf8ToBytes(JSON.stringify(draft)), LABEL);
      await stored.saveDraftBox(bytesToHex(box));
    },

    async erase(): Promise<void> {
      key = null;
      await secrets.removeItem(keyName);
      await stored.deleteDraftBox();
    },
  };
}

export type DraftVault = ReturnType<typeof openDraftVault>;
