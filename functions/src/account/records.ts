import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import type { Device } from '@/domain/account/device';
import type { PrivateAccount, Profile } from '@/domain/account/profile';
import { typedCollection } from '../core/collection';
import { sha256 } from '../core/sha256';

interface Claim {
  uid: string;
}

export const profileRef = (db: Firestore, uid: string) =>
  typedCollection<Profile<Timestamp>>(db, 'profiles').doc(uid);

/** Exists for exactly as long as the account does. */
export const accountRef = (db: Firestore, uid: string) =>
  typedCollection<PrivateAccount>(db, `profiles/${uid}/private`).doc('account');

/** The `@` keeps a name like `__sam__` clear of the ids that Firestore reserves. */
export const usernameRef = (db: Firestore, username: string) =>
  typedCollection<Claim>(db, 'usernames').doc(`@${username}`);

/** Who owns a contact. Firebase's own record cannot say, since a password alone can change it. */
export const contactRef = (db: Firestore, contact: string) =>
  typedCollection<Claim>(db, 'contacts').doc(sha256(contact));

export const devices = (db: Firestore) => typedCollection<Device<Timestamp>>(db, 'devices');

export const lapsedDevices = (db: Firestore) => typedCollection<Claim>(db, 'lapsedDevices');
