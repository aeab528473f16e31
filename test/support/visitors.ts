import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { signInAddress } from '@/domain/account/contact';
import { connectBackend } from '@/services/backend';
import { randomId, relayedSettings, stopLater } from './client';

/** The bare SDK, signed out. */
export async function visitor() {
  const backend = connectBackend(await relayedSettings(), randomId(), inMemoryPersistence);
  stopLater(() => deleteApp(backend.auth.app));
  return backend;
}

/** The bare SDK, with the token that a password alone earns. */
export async function passwordHolder({ contact, password }) {
  const backend = await visitor();
  const { user } = await signInWithEmailAndPassword(backend.auth, signInAddress(contact), password);
  return { ...backend, user, proof: await user.getIdToken() };
}
