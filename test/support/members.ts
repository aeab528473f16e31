import { randomBytes, randomInt } from 'node:crypto';
import { isUndefined, omitBy } from 'es-toolkit';
import { createAccount } from '@/functions/src/account/createAccount';
import { serverContext } from './admin';

/** What a newcomer would type, unlike anyone else's. */
export function newDetails() {
  const tag = randomBytes(5).toString('hex');
  return {
    displayName: `Member ${tag}`,
    username: `m${tag}`,
    contact: `m${tag}@example.com`,
    password: `pass 1 ${tag}`,
  };
}

export const newPhoneNumber = () => `+4477${randomInt(10_000_000, 100_000_000)}`;

/** A finished account, with no device yet. Any of the details can be given. */
export async function createMember(given = {}) {
  const details = { ...newDetails(), ...omitBy(given, isUndefined) };
  return { uid: await createAccount(await serverContext(), details), ...details };
}

export const codeOtherThan = (code: string) => (code === '000000' ? '000001' : '000000');
