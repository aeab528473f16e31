import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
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

const RESULTS_SHOWN = 10;

interface Reader {
  firestore: Firestore;
  uid: string;
  signal: AbortSignal;
}

const games = ({ firestore }: Reader) =>
  typedCollection<StoredGame<Timestamp>>(firestore, 'ludoGames');

function ownGames(reader: Reader, states: string[]) {
  return query(
    games(reader),
    where('playerIds', 'array-contains', reader.uid),
    where('state', 'in', states),
    orderBy('deadline', 'desc'),
  );
}

function explain(error: FirestoreError): never {
  if (isRefusedByRules(error)) throw notOpen();
  throw error.code === 'unavailable' ? unreachable() : error;
}

export function watchLiveGames(reader: Reader, listener: (games: Game[]) => void): void {
  listenToQuery(
    ownGames(reader, LIVE_STATES),
    ({ docs }) => listener(docs.map((game) => fromStored(game.data()))),
    reader,
  );
}

/** The listener gets null for a game that is gone, or that the member is not in. */
export function watchGame(reader: Reader, gameId: string, listener: (game: Game | null) => void) {
  return listenToDocument(
    doc(games(reader), gameId),
    (snapshot) => {
      if (snapshot.exists()) listener(fromStored(snapshot.data()));
      else if (!snapshot.metadata.fromCache) listener(null);
    },
    { signal: reader.signal, onRefused: () => listener(null) },
  );
}

export async function fetchResults(reader: Reader) {
  const latest = query(ownGames(reader, ENDED_STATES), limit(RESULTS_SHOWN));
  const { docs } = await getDocsFromServer(latest).catch(explain);
  return docs.map((game) => fromStored(game.data())).filter((game) => game.state !== 'inviting');
}

/** A game that has ended, with all of its log. */
export async function fetchRecord(reader: Reader, gameId: string) {
  const [stored, pages] = await Promise.all([
    getDocFromServer(doc(games(reader), gameId)),
    getDocsFromServer(typedCollection<LogPage>(reader.firestore, `ludoGames/${gameId}/logPages`)),
  ]).catch(explain);
  const game = stored.exists() ? fromStored(stored.data()) : null;
  if (!game || game.state === 'inviting') throw notOpen();
  const earlier = pages.docs.flatMap((page) => page.data().entries).sort((a, b) => a.n - b.n);
  return { game, log: [...earlier, ...game.moveLog] };
}
