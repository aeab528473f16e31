import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Person } from '@/domain/people/person';
import { MINUTE } from '@/domain/time';
import { fetchPerson } from '@/services/people/peopleFeed';
import type { PeopleStore } from '@/services/people/peopleStore';
import { selectIsOnline } from '../device/slice';
import type { SessionCore } from '../session/core';
import { watchState } from '../watchState';
import { peopleLearned, selectIsConnected, selectPerson } from './slice';

const FRESH_FOR = 5 * MINUTE;

/** The names on this device. Listeners bring one's own and the connections'; the rest are fetched. */
export function createDirectory(core: SessionCore, stored: PeopleStore) {
  const { store, firestore, clock, signal, reportError } = core;
  const askedAt = new Map<string, number>();
  const unanswered = new Set<string>();

  function learn(people: Person[]): void {
    const state = store.getState();
    const changed = people.filter((person) => !isEqual(person, selectPerson(state, person.uid)));
    if (changed.length === 0 || signal.aborted) return;
    store.dispatch(peopleLearned(changed));
    stored.savePeople(changed).catch(reportError);
  }

  async function fetch(uid: string): Promise<Person> {
    askedAt.set(uid, clock.now());
    const person = await fetchPerson(firestore, uid);
    learn([person]);
    return person;
  }

  /** Fetches a profile that may have changed: now, or else when the network is back. */
  function refresh(uid: string): void {
    unanswered.delete(uid);
    fetch(uid).catch(() => unanswered.add(uid));
  }

  /** Fetches a profile that is about to be shown, unless the stored one is fresh. */
  function lookUp(uid: string): void {
    const state = store.getState();
    const isFollowed = uid === core.uid || selectIsConnected(state, uid);
    if (isFollowed || selectPerson(state, uid)?.isDeleted) return;
    if (unanswered.has(uid) || clock.now() - (askedAt.get(uid) ?? 0) > FRESH_FOR) refresh(uid);
  }

  watchState(core, selectIsOnline, (isOnline) => {
    if (isOnline) [...unanswered].forEach(refresh);
  });

  return { learn, fetch, refresh, lookUp };
}
