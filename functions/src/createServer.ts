import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { once } from 'es-toolkit';
import { areas } from './areas';
import type { Server, ServerDeps } from './core/server';

const connect = once(() => {
  const app = initializeApp();
  const db = getFirestore(app);
  db.settings({ ignoreUndefinedProperties: true });
  return { db, auth: getAuth(app) };
});

export function createServer(deps: ServerDeps): Server {
  return { ...deps, ...connect(), areas };
}
