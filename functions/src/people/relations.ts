import type { Transaction } from 'firebase-admin/firestore';
import { toPerson, type Person } from '@/domain/people/person';
import { Refusal } from '@/domain/refusal';
import { read } from '../core/documents';
import type { Server } from '../core/server';
import { blockRef, connectionRef, profiles } from './documents';

type Store = Pick<Server, 'db'>;

/** A block ends the connection, so two who are connected have not blocked each other. */
export async function areConnected({ db }: Store, a: string, b: string, transaction?: Transaction) {
  const connection = await read(connectionRef(db, a, b), transaction);
  return connection.data()?.status === 'accepted';
}

/** Refuses unless `uid` is connected with each of the others. */
export async function requireConnected(
  store: Store,
  uid: string,
  others: string | string[],
  transaction?: Transaction,
): Promise<void> {
  const answers = await Promise.all(
    [others].flat().map((other) => areConnected(store, uid, other, transaction)),
  );
  if (answers.every(Boolean)) return;
  const whom = answers.length === 1 ? 'this person' : 'all of these people';
  throw new Refusal('permission-denied', `You're not connected with ${whom}.`);
}

export async function hasBlocked(
  { db }: Store,
  blockerId: string,
  blockedId: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (await read(blockRef(db, blockerId, blockedId), transaction)).exists;
}

export async function personOf(
  { db }: Store,
  uid: string,
  transaction?: Transaction,
): Promise<Person> {
  return toPerson(uid, (await read(profiles(db).doc(uid), transaction)).data());
}

export async function displayNameOf(store: Store, uid: string): Promise<string> {
  return (await personOf(store, uid)).displayName;
}
