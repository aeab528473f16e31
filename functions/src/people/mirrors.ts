import { isEqual } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';
import { cardOf } from '@/domain/people/person';
import { updateThoseThatExist } from '../core/documents';
import { forEachPage } from '../core/forEachDocument';
import type { Context } from '../core/server';
import { friendsOf } from './documents';
import { personOf } from './relations';

const MIRRORS_AT_ONCE = 500;

/**
 * Copies some of a member's fields to the mirror that each of their connections holds. It reads
 * them again afterwards, so that of two runs at once the older cannot have the last word.
 */
export async function updateMirrors(
  { db }: Context,
  uid: string,
  readFields: () => Promise<DocumentData>,
): Promise<void> {
  let copied: DocumentData | undefined;
  for (let fields = await readFields(); !isEqual(fields, copied); fields = await readFields()) {
    await forEachPage(friendsOf(db, uid).select(), MIRRORS_AT_ONCE, (friends) => {
      const mirrors = friends.map((friend) => friendsOf(db, friend.id).doc(uid));
      return [updateThoseThatExist(db, mirrors, fields)];
    });
    copied = fields;
  }
}

/** Tells a member's connections of a new name, username or photo. */
export function shareProfile(context: Context, uid: string): Promise<void> {
  return updateMirrors(context, uid, async () => cardOf(await personOf(context, uid)));
}
