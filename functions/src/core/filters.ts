import { chunk, uniq } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const MAX_VALUES_IN_FILTER = 30;
const MAX_INDEXED_BYTES = 1500;

/** Firestore refuses a query that compares with a longer text. */
export const fitsInFilter = (text: string) => Buffer.byteLength(text) < MAX_INDEXED_BYTES;

/** An `in` filter for any number of values. */
export async function findAmong<Data>(
  query: Query<Data>,
  field: keyof Data & string,
  values: string[],
): Promise<QueryDocumentSnapshot<Data>[]> {
  const answers = await Promise.all(
    chunk(uniq(values), MAX_VALUES_IN_FILTER).map((some) => query.where(field, 'in', some).get()),
  );
  return answers.flatMap(({ docs }) => docs);
}
