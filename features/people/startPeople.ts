import { difference } from 'es-toolkit/array/difference';
import { keyBy } from 'es-toolkit/array/keyBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Person } from '@/domain/people/person';
import { watchBlocked, watchFriends, watchRequests, watchSelf } from '@/services/people/peopleFeed';
import { openPeopleStore, type ListName } from '@/services/people/peopleStore';
import type { SessionCore } from '../session/core';
import { createDirectory } from './directory';
import { peopleLearned, relationsChanged } from './slice';

/** Four listeners, however many people the member knows. */
export async function startPeople(core: SessionCore) {
  const { store, uid, reportError } = core;
  const stored = await openPeopleStore(core.database);
  store.dispatch(peopleLearned(await stored.readPeople()));
  store.dispatch(relationsChanged(await stored.readLists()));
  const directory = createDirectory(core, stored);

  function keepList(name: ListName, uids: string[]): void {
    const before = store.getState().people[name];
    if (isEqual(before, uids)) return;
    store.dispatch(relationsChanged({ [name]: uids }));
    stored.saveList(name, uids).catch(reportError);
    // Whoever left a list may have deleted their account.
    difference(before ?? [], uids).forEach(directory.refresh);
  }

  function keepFriends(friends: Person[]): void {
    directory.learn(friends);
    keepList(
      'connectedIds',
      friends.map((friend) => friend.uid),
    );
  }

  watchSelf(core, (self) => directory.learn([self]));
  watchBlocked(core, (uids) => keepList('blockedIds', uids));
  core.firstScreen.then(() => watchFriends(core, keepFriends)).catch(reportError);
  watchRequests(core, (all) => {
    const requests = keyBy(all, (each) =>
      each.requesterId === uid ? each.addresseeId : each.requesterId,
    );
    store.dispatch(relationsChanged({ requests }));
  });

  return directory;
}

export type People = Awaited<ReturnType<typeof startPeople>>;
