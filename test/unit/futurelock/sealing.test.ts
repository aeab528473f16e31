import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { nodeCipher } from '@/dev/futurelock/nodeCipher';
import { openEnvelope, rewrapEnvelope, sealEnvelope } from '@/functions/src/futurelock/envelope';
import { readKeyring } from '@/functions/src/futurelock/keyring';
import { decryptBytes, encryptBytes } from '@/test/support/futurelockFiles';
import fixture from './format1/lock.json';

const { terms, content } = fixture;
const newSecret = () => randomBytes(32).toString('base64');
const fileKey = randomBytes(32).toString('hex');

// Members hold FutureLocks in this format. If these fail, mend the code and never the fixture.
describe('what format 1 sealed', () => {
  test('opens under its own secret, and after a rotation', () => {
    for (const list of [fixture.testSecret, `${newSecret()},${fixture.testSecret}`]) {
      expect(openEnvelope(readKeyring(list), terms, fixture.envelope)).toEqual(content);
    }
  });

  test('gives its photo back byte for byte', async () => {
    const [sealed, photo] = ['bin', 'jpg'].map((extension) =>
      readFileSync(new URL(`format1/photo.${extension}`, import.meta.url)),
    );
    expect(await decryptBytes(sealed, content.attachment)).toEqual(photo);
  });
});

describe('an envelope', () => {
  const [older, newer] = [newSecret(), newSecret()];
  const envelope = sealEnvelope(readKeyring(older), terms, content);

  test('gives back any text', () => {
    const keyring = readKeyring(older);
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const sealed = sealEnvelope(keyring, terms, { text, attachment: null });
        expect(openEnvelope(keyring, terms, sealed).text).toBe(text);
      }),
    );
  });

  test.each([
    { id: 'ana_other' },
    { senderId: 'eve' },
    { recipientId: 'eve' },
    { opensAt: terms.opensAt - 1 },
  ])('stays shut if its terms change to %o', (change) => {
    expect(() => openEnvelope(readKeyring(older), { ...terms, ...change }, envelope)).toThrow(
      'unable to authenticate',
    );
  });

  test('is sealed under the first secret, however the list is laid out', () => {
    const sealed = sealEnvelope(readKeyring(` ${newer},\n${older}\n`), terms, content);
    expect(openEnvelope(readKeyring(newer), terms, sealed)).toEqual(content);
  });

  test('needs its old secret until it is rewrapped', () => {
    expect(() => openEnvelope(readKeyring(newer), terms, envelope)).toThrow(
      `lacks version ${envelope.secretVersion}`,
    );
    const rewrapped = rewrapEnvelope(readKeyring(`${newer},${older}`), envelope);
    expect(openEnvelope(readKeyring(newer), terms, rewrapped)).toEqual(content);
  });

  test.each(['', 'correct horse battery staple', fileKey, `${older}${newer}`])(
    'is not sealed under a malformed secret (%#)',
    (list) => {
      expect(() => readKeyring(list)).toThrow(
        /^(Each of )?FUTURELOCK_SECRETS (is empty|must be 32 bytes in base64)\.$/,
      );
    },
  );
});

describe('an encrypted file', async () => {
  const plain = randomBytes(64 * 3);
  const { secret, sealed, pieces } = await encryptBytes(plain, fileKey, 64);
  const [header, first, second, third] = pieces;
  const refusal = "This file isn't the one that was sealed.";

  test('comes back whole at any size', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uint8Array({ maxLength: 200, size: 'max' }),
        fc.integer({ min: 1, max: 64 }),
        async (bytes, chunkBytes) => {
          const file = await encryptBytes(bytes, fileKey, chunkBytes);
          expect(await decryptBytes(file.sealed, file.secret)).toEqual(Buffer.from(bytes));
        },
      ),
    ));

  test('is refused with any byte changed, or cut off anywhere', async () => {
    for (let at = 0; at < sealed.length; at++) {
      await expect(decryptBytes(sealed.with(at, sealed[at] ^ 1), secret)).rejects.toThrow(refusal);
      await expect(decryptBytes(sealed.subarray(0, at), secret)).rejects.toThrow(refusal);
    }
  });

  test.each(
    Object.entries({
      reordered: [second, first, third],
      'cut short': [first, second],
      repeated: [first, first, third],
      extended: [first, second, third, third],
    }),
  )('is refused with its chunks %s, even under a digest that fits', async (_, boxes) => {
    let digest = header;
    for (const box of boxes) digest = await nodeCipher.hash(Buffer.concat([digest, box]));
    const decrypting = decryptBytes(Buffer.concat([header, ...boxes]), {
      fileKey,
      digest: digest.toString('hex'),
    });
    await expect(decrypting).rejects.toThrow(refusal);
  });

  test('is refused if its sender has replaced it under the same key', async () => {
    const other = await encryptBytes(randomBytes(plain.length), fileKey, 64);
    await expect(decryptBytes(other.sealed, secret)).rejects.toThrow(refusal);
  });
});
