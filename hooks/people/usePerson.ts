import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { unknownPerson, type Person } from '@/domain/people/person';
import { selectIsForeground } from '@/features/device/slice';
import { selectPerson } from '@/features/people/slice';
import { useLiveState } from '../useLiveState';
import { useSession } from '../useSession';

/** Answers at once from the device, and again if the server knows better. */
export function usePeople(uids: readonly string[]): Person[] {
  const { people } = useSession();
  const isForeground = useLiveState(selectIsForeground);
  const known = useLiveState((state) => uids.map((uid) => selectPerson(state, uid)), shallowEqual);

  useEffect(() => {
    if (isForeground) uids.forEach(people.lookUp);
  }, [people, uids, isForeground]);

  return uids.map((uid, index) => known[index] ?? unknownPerson(uid));
}

export function usePerson(uid: string): Person {
  return usePeople([uid])[0] ?? unknownPerson(uid);
}
