import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  options: FirebaseOptions;
  emulators?: { host: string; ports: Record<'auth' | 'firestore' | 'functions', number> };
}

/** Starts a Firebase app of this name. Apps of different names are signed in independently. */
export function connectAuth(
  { options, emulators }: FirebaseSettings,
  name: string,
  persistence: Persistence,
): Auth {
  const auth = initializeAuth(initializeApp(options, name), { persistence });
  if (emulators) {
    const address = `http://${emulators.host}:${emulators.ports.auth}`;
    connectAuthEmulator(auth, address, { disableWarnings: true });
  }
  return auth;
}

export function connectFunctions({ emulators }: FirebaseSettings, { app }: Auth): Functions {
  const functions = getFunctions(app);
  if (emulators) connectFunctionsEmulator(functions, emulators.host, emulators.ports.functions);
  return functions;
}

export function connectFirestore({ emulators }: FirebaseSettings, { app }: Auth): Firestore {
  const firestore = initializeFirestore(app, {
    ignoreUndefinedProperties: true,
    // SQLite is the cache, so the SDK may forget a document as soon as no listener holds it.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  if (emulators) connectFirestoreEmulator(firestore, emulators.host, emulators.ports.firestore);
  return firestore;
}
