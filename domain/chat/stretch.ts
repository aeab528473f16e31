import { END, type Position } from './ids';

interface Placed {
  id: string;
  position: Position;
}

/** All the rows of a long list between two positions, both included, in rising order. */
export interface Stretch<Row extends Placed> {
  rows: Row[];
  from: Position;
  to: Position;
}

export const EMPTY_STRETCH: Stretch<never> = { rows: [], from: END, to: END };

const byPosition = (a: Placed, b: Placed) => (a.position < b.position ? -1 : 1);

/** Replaces the rows that have these ids by those of `fresh` that lie within the stretch. */
export function revise<Row extends Placed>(
  stretch: Stretch<Row>,
  ids: string[],
  fresh: Row[],
): Stretch<Row> {
  const stale = new Set(ids);
  const kept = stretch.rows.filter(({ id }) => !stale.has(id));
  const within = fresh.filter(({ position }) => position >= stretch.from && position <= stretch.to);
  return { ...stretch, rows: [...kept, ...within].sort(byPosition) };
}

/** Adds a page that was read outwards from one end. A short page has reached `limit`. */
export function extend<Row extends Placed>(
  stretch: Stretch<Row>,
  end: 'from' | 'to',
  { page, size, limit }: { page: Row[]; size: number; limit: Position },
): Stretch<Row> {
  const wider = { ...stretch, [end]: page[size - 1]?.position ?? limit };
  return revise(
    wider,
    page.map(({ id }) => id),
    page,
  );
}

export function keepLast<Row extends Placed>(stretch: Stretch<Row>, count: number): Stretch<Row> {
  if (stretch.rows.length <= count) return stretch;
  const rows = stretch.rows.slice(-count);
  return { ...stretch, rows, from: rows[0]?.position ?? stretch.to };
}
