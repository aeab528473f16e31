import {
  collection,
  type CollectionReference,
  type DocumentData,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';

/** A collection with its documents' type, which the rules or the server's own writes uphold. */
export function typedCollection<Data extends DocumentData>(firestore: Firestore, path: string) {
  return collection(firestore, path) as CollectionReference<Data, Data>;
}

/** Whether the security rules said no, as opposed to the network failing. */
export function isRefusedByRules(error: unknown): boolean {
  return (error as Partial<FirestoreError> | undefined)?.code === 'permission-denied';
}
