import { TimeoutError } from 'es-toolkit/error/TimeoutError';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { deleteApp } from 'firebase/app';
import {
  inMemoryPersistence,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type AuthError,
} from 'firebase/auth';
import { suspended } from '@/domain/account/refusals';
import { Refusal, unreachable } from '@/domain/refusal';
import { SECOND } from '@/domain/time';
import { connectBackend, type Backend, type Call } from '../backend';

/** The SDK itself would wait for a whole minute on a phone. */
const PATIENCE = 15 * SECOND;

const NOT_RECOGNISED = [
  'auth/invalid-credential',
  'auth/invalid-email',
  'auth/user-not-found',
  'auth/wrong-password',
];

let attempts = 0;

const codeOf = (error: unknown) => (error as Partial<AuthError>).code ?? '';

function refuse(error: unknown): never {
  if (error instanceof TimeoutError) throw unreachable();
  switch (codeOf(error)) {
    case 'auth/network-request-failed':
      throw unreachable();
    case 'auth/user-disabled':
      throw suspended();
    case 'auth/too-many-requests':
      throw new Refusal('resource-exhausted', 'Too many attempts. Try again in a few minutes.');
    default:
      throw error;
  }
}

interface Attempt {
  address: string;
  password: string;
  ifWrong(): Refusal;
}

export interface Proved {
  /** Shows the server that the password was right. */
  proof: string;
  /** Calls as one who knows the password and no more. */
  call: Call;
}

/**
 * Checks a password on a throwaway Auth instance. On the app's own, it would replace the token that
 * names this device, and be stored.
 */
export async function provePassword<Result>(
  { settings }: Backend,
  { address, password, ifWrong }: Attempt,
  work: (proved: Proved) => Promise<Result>,
): Promise<Result> {
  const { auth, call } = connectBackend(settings, `password-${attempts++}`, inMemoryPersistence);
  try {
    const { user } = await withTimeout(
      () => signInWithEmailAndPassword(auth, address, password),
      PATIENCE,
    ).catch((error) => refuse(NOT_RECOGNISED.includes(codeOf(error)) ? ifWrong() : error));
    return await work({ proof: await user.getIdToken(), call });
  } finally {
    await deleteApp(auth.app);
  }
}

export async function holdDeviceToken({ auth }: Backend, token: string): Promise<void> {
  await signInWithCustomToken(auth, token).catch(refuse);
}

export function dropDeviceToken({ auth }: Backend): Promise<void> {
  return signOut(auth);
}

export function onTokenLost({ auth }: Backend, listener: () => void): void {
  onAuthStateChanged(auth, (user) => user ?? listener());
}

/** Succeeds for an unknown address too. */
export async function sendResetLink({ auth }: Backend, address: string): Promise<void> {
  await withTimeout(() => sendPasswordResetEmail(auth, address), PATIENCE).catch((error) => {
    if (!NOT_RECOGNISED.includes(codeOf(error))) refuse(error);
  });
}

export async function ownAddress({ auth }: Backend): Promise<string> {
  await auth.authStateReady();
  return auth.currentUser?.email ?? '';
}
