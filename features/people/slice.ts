import { createSelector, createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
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

/** Remembered, so that learning a stranger's name neither sorts nor draws the connections again. */
const inNameOrder = lruMemoize(
  (people: Person[]) => [...people].sort((a, b) => alphabet.compare(a.displayName, b.displayName)),
  isEqual,
);

const selectConnectedIds = (state: PeopleState) => state.connectedIds ?? NOBODY;
const selectConnectedSet = createSelector([selectConnectedIds], (uids) => new Set(uids));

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
      [(state: PeopleState) => state.byId, selectConnectedIds],
      (byId, uids) => inNameOrder(uids.flatMap((uid) => byId[uid] ?? [])),
    ),
    selectKnowsConnections: (state) => state.connectedIds !== undefined,
    selectIsConnected: (state, uid: string) => selectConnectedSet(state).has(uid),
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
