import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/**
 * Visits all that a query finds, a page at a time. One failure stops no other visit; the failures
 * are thrown together at the end, so the caller knows that the work is unfinished.
 */
export async function forEachDocument<Data>(
  query: Query<Data>,
  visit: (document: QueryDocumentSnapshot<Data>) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  let page: Query<Data> | undefined = query;
  while (page) {
    const found: QueryDocumentSnapshot<Data>[] = (await page.limit(PAGE_SIZE).get()).docs;
    await Promise.all(found.map((each) => visit(each).catch((error) => failures.push(error))));
    page = found.length === PAGE_SIZE ? query.startAfter(found.at(-1)) : undefined;
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some documents were not handled.');
}
