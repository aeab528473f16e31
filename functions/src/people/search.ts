import { sortBy, uniqBy } from 'es-toolkit';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { toPerson, type Person } from '@/domain/people/person';
import { asUsername, MAX_MATCHES, searchKeysFor } from '@/domain/people/search';
import { foldForSearch } from '@/domain/text';
import type { ActorContext } from '../core/caller';
import { blocks, profiles, type SearchableProfile } from './documents';

/** Those of `uids` who are on either side of a block with the searcher. */
async function hiddenAmong({ db, uid }: ActorContext, uids: string[]): Promise<string[]> {
  if (uids.length === 0) return [];
  const sides = await Promise.all([
    blocks(db).where('blockerId', '==', uid).where('blockedId', 'in', uids).get(),
    blocks(db).where('blockedId', '==', uid).where('blockerId', 'in', uids).get(),
  ]);
  return sides
    .flatMap(({ docs }) => docs.map((each) => each.data()))
    .flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]);
}

export async function searchPeople(context: ActorContext, text: string): Promise<Person[]> {
  const { db } = context;
  const keys = searchKeysFor(text);
  if (keys.length === 0) return [];

  const username = asUsername(text);
  const withEveryKey = keys.reduce<Query<SearchableProfile>>(
    (query, key) => query.where(new FieldPath('searchKeys', key), '==', true),
    profiles(db),
  );
  // However many share the start of a name, a whole username finds its holder.
  const answers = await Promise.all([
    profiles(db).where('username', '==', username).limit(1).get(),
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
