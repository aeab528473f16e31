import { randomBytes } from 'node:crypto';
import type { Lock, LockContent } from '@/domain/futurelock/lock';
import { decrypt, encrypt, KEY_BYTES } from './box';
import type { Keyring } from './keyring';

/** Content under a key of its own, and that key under a master secret. Both boxes are in base64. */
export interface Envelope {
  format: 1;
  secretVersion: string;
  wrappedKey: string;
  content: string;
}

/** An envelope opens under no other terms, so editing the database can't hasten or redirect it. */
type Terms = Pick<Lock, 'id' | 'senderId' | 'recipientId' | 'opensAt'>;

const KEY_LABEL = 'morrow/futurelock/1/key';

const labelFor = ({ id, senderId, recipientId, opensAt }: Terms) =>
  `morrow/futurelock/1/content/${id}/${senderId}/${recipientId}/${opensAt}`;

function wrap({ current }: Keyring, key: Buffer) {
  return {
    secretVersion: current.version,
    wrappedKey: encrypt(current.key, key, KEY_LABEL).toString('base64'),
  };
}

function unwrap(keyring: Keyring, { secretVersion, wrappedKey }: Envelope): Buffer {
  return decrypt(keyring.find(secretVersion).key, Buffer.from(wrappedKey, 'base64'), KEY_LABEL);
}

export function sealEnvelope(keyring: Keyring, terms: Terms, content: LockContent): Envelope {
  const key = randomBytes(KEY_BYTES);
  const box = encrypt(key, Buffer.from(JSON.stringify(content)), labelFor(terms));
  return { format: 1, ...wrap(keyring, key), content: box.toString('base64') };
}

export function openEnvelope(keyring: Keyring, terms: Terms, envelope: Envelope): LockContent {
  const box = Buffer.from(envelope.content, 'base64');
  return JSON.parse(
    decrypt(unwrap(keyring, envelope), box, labelFor(terms)).toString(),
  ) as LockContent;
}

/** Moves an envelope to the current secret, without decrypting its content. */
export function rewrapEnvelope(keyring: Keyring, envelope: Envelope): Envelope {
  return { ...envelope, ...wrap(keyring, unwrap(keyring, envelope)) };
}
