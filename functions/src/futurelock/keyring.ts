import { createHash } from 'node:crypto';
import { invariant } from 'es-toolkit';
import { defineSecret } from 'firebase-functions/params';
import { KEY_BYTES } from './box';

export const masterSecrets = defineSecret('FUTURELOCK_SECRETS');

export interface MasterSecret {
  version: string;
  key: Buffer;
}

export interface Keyring {
  current: MasterSecret;
  find(version: string): MasterSecret;
}

/** A version is the secret's own fingerprint, so no slip in numbering can mix two up. */
function parseSecret(encoded: string): MasterSecret {
  const key = Buffer.from(encoded, 'base64');
  invariant(
    key.length === KEY_BYTES && key.toString('base64') === encoded,
    `Each of ${masterSecrets.name} must be ${KEY_BYTES} bytes in base64.`,
  );
  return { key, version: createHash('sha256').update(key).digest('hex').slice(0, 16) };
}

/** The first of the listed secrets seals. Each of them opens what it once sealed. */
export function readKeyring(list = masterSecrets.value()): Keyring {
  const secrets = list
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(parseSecret);
  const [current] = secrets;
  invariant(current, `${masterSecrets.name} is empty.`);
  return {
    current,
    find(version) {
      const secret = secrets.find((each) => each.version === version);
      invariant(secret, `${masterSecrets.name} lacks version ${version}.`);
      return secret;
    },
  };
}
