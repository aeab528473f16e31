import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { ConnectionDocument } from '@/domain/people/connection';
import { toPerson, type Person } from '@/domain/people/person';
import { Refusal } from '@/domain/refusal';
import { read } from '../core/documents';
import type { Server } from '../core/server';
import { blockRef, connectionRef, profiles } from './documents';

type Store = Pick<Server, 'db'>;

const isAccepted = (connection: DocumentSnapshot<ConnectionDocument>) =>
  connection.data()?.status === 'accepted';

/** A block ends the connection, so two who are connected have not blocked each other. */
export async function areConnected({ db }: Store, a: string, b: string, transaction?: Transaction) {
  return isAccepted(await read(connectionRef(db, a, b), transaction));
}

/** Refuses unless `uid` is connected with each of the others. */
export async function requireConnected(
  { db }: Store,
  uid: string,
  others: string | string[],
  transaction: Transaction,
): Promise<void> {
  const refs = [others].flat().map((other) => connectionRef(db, uid, other));
  if (refs.length === 0 || (await transaction.getAll(...refs)).every(isAccepted)) return;
  const whom = refs.length === 1 ? 'this person' : 'all of these people';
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
