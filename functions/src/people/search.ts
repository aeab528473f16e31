import { sortBy, uniqBy } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { toPerson, type Person } from '@/domain/people/person';
import { asUsername, MAX_MATCHES, searchKeysFor } from '@/domain/people/search';
import { foldForSearch } from '@/domain/text';
import type { ActorContext } from '../core/caller';
import { findAmong, fitsInFilter } from '../core/filters';
import { blocks, profiles, type SearchableProfile } from './documents';

/** Those of `uids` who are on either side of a block with the searcher. */
async function hiddenAmong({ db, uid }: ActorContext, uids: string[]): Promise<string[]> {
  const sides = await Promise.all([
    findAmong(blocks(db).where('blockerId', '==', uid), 'blockedId', uids),
    findAmong(blocks(db).where('blockedId', '==', uid), 'blockerId', uids),
  ]);
  return sides
    .flat()
    .map((each) => each.data())
    .flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]);
}

export async function searchPeople(context: ActorContext, text: string): Promise<Person[]> {
  const { db } = context;
  const keys = searchKeysFor(text);
  if (keys.length === 0) return [];

  const username = asUsername(text);
  const holder = profiles(db).where('username', '==', username).limit(1);
  const withEveryKey = keys.reduce<Query<SearchableProfile>>(
    (query, key) => query.where(new FieldPath('searchKeys', key), '==', true),
    profiles(db),
  );
  // However many share the start of a name, a whole username finds its holder.
  const answers = await Promise.all([
    ...(fitsInFilter(username) ? [holder.get()] : []),
    withEveryKey.limit(MAX_MATCHES).get(),
  ]);
  const found = uniqBy(
    answers.flatMap(({ docs }) => docs),
    ({ id }) => id,
  )
    .map((profile) => toPerson(profile.id, profile.data()))
    .filter(({ uid, isDeleted }) => uid !== context.uid && !isDeleted);

  const hidden = await hiddenAmong(
    context,
    found.map(({ uid }) => uid),
  );
  return sortBy(
    found.filter(({ uid }) => !hidden.includes(uid)),
    [(person) => person.username !== username, (person) => foldForSearch(person.displayName)],
  );
}
