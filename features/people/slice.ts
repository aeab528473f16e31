import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Connection } from '@/domain/people/connection';
import type { Person } from '@/domain/people/person';

interface Relations {
  connectedIds: string[];
  blockedIds: string[];
  /** Open requests and those that ended lately, by the other member's uid. */
  requests: Record<string, Connection>;
}

/** A relation is missing until the device or the server has told it. */
interface PeopleState extends Partial<Relations> {
  byId: Record<string, Person>;
}

const initialState: PeopleState = { byId: {} };
const NOBODY: string[] = [];
const alphabet = new Intl.Collator();

function inNameOrder(byId: PeopleState['byId'], uids = NOBODY): Person[] {
  return uids
    .flatMap((uid) => byId[uid] ?? [])
    .sort((a, b) => alphabet.compare(a.displayName, b.displayName));
}

export const peopleSlice = createSlice({
  name: 'people',
  initialState,
  reducers: {
    peopleLearned(state, { payload }: PayloadAction<Person[]>) {
      for (const person of payload) state.byId[person.uid] = person;
    },
    relationsChanged(state, { payload }: PayloadAction<Partial<Relations>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectPeople: (state) => state.byId,
    selectPerson: (state, uid: string) => state.byId[uid],
    selectConnections: createSelector(
      [(state: PeopleState) => state.byId, (state: PeopleState) => state.connectedIds],
      inNameOrder,
    ),
    selectKnowsConnections: (state) => state.connectedIds !== undefined,
    selectIsConnected: (state, uid: string) => state.connectedIds?.includes(uid) ?? false,
    selectBlockedIds: (state) => state.blockedIds ?? NOBODY,
    selectIsBlocked: (state, uid: string) => state.blockedIds?.includes(uid) ?? false,
    selectRequests: (state) => state.requests,
  },
});

export const { peopleLearned, relationsChanged } = peopleSlice.actions;
export const {
  selectPeople,
  selectPerson,
  selectConnections,
  selectKnowsConnections,
  selectIsConnected,
  selectBlockedIds,
  selectIsBlocked,
  selectRequests,
} = peopleSlice.selectors;
