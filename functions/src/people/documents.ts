import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { pairId } from '@/domain/ids';
import type { ConnectionDocument } from '@/domain/people/connection';
import type { Card } from '@/domain/people/person';
import { typedCollection } from '../core/collection';

export interface SearchableProfile extends Card {
  deletedAt: Timestamp | null;
  searchKeys?: Record<string, boolean>;
}

export interface BlockPair {
  blockerId: string;
  blockedId: string;
}

interface Block extends BlockPair {
  createdAt: Timestamp;
}

export const profiles = (db: Firestore) => typedCollection<SearchableProfile>(db, 'profiles');

export const connections = (db: Firestore) =>
  typedCollection<ConnectionDocument>(db, 'connections');

export const connectionRef = (db: Firestore, a: string, b: string) =>
  connections(db).doc(pairId(a, b));

/** A member's connections, each under the other's uid, so that one listener brings them all. */
export const friendsOf = (db: Firestore, uid: string) =>
  typedCollection<Card>(db, `profiles/${uid}/friends`);

export const blocks = (db: Firestore) => typedCollection<Block>(db, 'blocks');

export const blockRef = (db: Firestore, blockerId: string, blockedId: string) =>
  blocks(db).doc(`${blockerId}_${blockedId}`);

/** Each is written with a block or its removal, and stands until every area has acted on that. */
export const blockChanges = (db: Firestore) => typedCollection<BlockPair>(db, 'blockChanges');
