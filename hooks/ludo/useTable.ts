import { useEffect, useState } from 'react';
import { useObservable } from '../useObservable';
import { useSession } from '../useSession';

/** Follows one game for as long as its screen is up. */
export function useTable(gameId: string) {
  const { ludo } = useSession();
  const [table] = useState(() => ludo.table(gameId));
  useEffect(() => table.open(), [table]);
  return { table, state: useObservable(table) };
}
