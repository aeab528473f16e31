import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type FirestoreError,
  type Timestamp,
} from 'firebase/firestore';
import {
  ENDED_STATES,
  fromStored,
  LIVE_STATES,
  type Game,
  type LogPage,
  type StoredGame,
} from '@/domain/ludo/game';
import { notOpen } from '@/domain/ludo/refusals';
import { unreachable } from '@/domain/refusal';
import { isRefusedByRules, typedCollection } from '../collection';
import { listenToDocument, listenToQuery } from '../listen';
import type { Remote } from '../remote';

const RESULTS_SHOWN = 10;

const games = ({ firestore }: Remote) =>
  typedCollection<StoredGame<Timestamp>>(firestore, 'ludoGames');

function ownGames(remote: Remote, states: string[]) {
  return query(
    games(remote),
    where('playerIds', 'array-contains', remote.uid),
    where('state', 'in', states),
    orderBy('deadline', 'desc'),
  );
}

function explain(error: FirestoreError): never {
  if (isRefusedByRules(error)) throw notOpen();
  throw error.code === 'unavailable' ? unreachable() : error;
}

export function watchLiveGames(remote: Remote, listener: (games: Game[]) => void): void {
  listenToQuery(
    ownGames(remote, LIVE_STATES),
    ({ docs }) => listener(docs.map((game) => fromStored(game.data()))),
    remote,
  );
}

/** The listener gets null for a game that is gone, or that the member is not in. */
export function watchGame(remote: Remote, gameId: string, listener: (game: Game | null) => void) {
  return listenToDocument(
    doc(games(remote), gameId),
    (snapshot) => {
      if (snapshot.exists()) listener(fromStored(snapshot.data()));
      else if (!snapshot.metadata.fromCache) listener(null);
    },
    { signal: remote.signal, onRefused: () => listener(null) },
  );
}

export async function fetchResults(remote: Remote) {
  const latest = query(ownGames(remote, ENDED_STATES), limit(RESULTS_SHOWN));
  const { docs } = await getDocsFromServer(latest).catch(explain);
  return docs.map((game) => fromStored(game.data())).filter((game) => game.state !== 'inviting');
}

/** A game that has ended, with all of its log. */
export async function fetchRecord(remote: Remote, gameId: string) {
  const [stored, pages] = await Promise.all([
    getDocFromServer(doc(games(remote), gameId)),
    getDocsFromServer(typedCollection<LogPage>(remote.firestore, `ludoGames/${gameId}/logPages`)),
  ]).catch(explain);
  const game = stored.exists() ? fromStored(stored.data()) : null;
  if (!game || game.state === 'inviting') throw notOpen();
  const earlier = pages.docs.flatMap((page) => page.data().entries).sort((a, b) => a.n - b.n);
  return { game, log: [...earlier, ...game.moveLog] };
}
