import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

/** A collection with its documents' type, which the rules or the server's own writes uphold. */
export function typedCollection<Data extends DocumentData>(db: Firestore, path: string) {
  return db.collection(path) as CollectionReference<Data, Data>;
}
