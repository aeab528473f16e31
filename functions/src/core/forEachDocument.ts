import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { failuresOf, throwTogether } from './finishAll';

const PAGE_SIZE = 100;
const DELETIONS_AT_ONCE = 500;

/**
 * Works through all that a query finds, a page at a time. One failure stops no other work; the
 * failures are thrown together at the end, so the caller knows that the work is unfinished.
 */
export async function forEachPage<Data>(
  query: Query<Data>,
  pageSize: number,
  startWork: (page: QueryDocumentSnapshot<Data>[]) => Promise<unknown>[],
): Promise<void> {
  const failures: unknown[] = [];
  let rest: Query<Data> | undefined = query;
  while (rest) {
    const page: QueryDocumentSnapshot<Data>[] = (await rest.limit(pageSize).get()).docs;
    failures.push(...(await failuresOf(startWork(page))));
    rest = page.length === pageSize ? query.startAfter(page.at(-1)) : undefined;
  }
  throwTogether(failures);
}

/** A page's documents are visited side by side, so heavy visits call for a smaller page. */
export function forEachDocument<Data>(
  query: Query<Data>,
  visit: (document: QueryDocumentSnapshot<Data>) => Promise<unknown>,
  { pageSize = PAGE_SIZE } = {},
): Promise<void> {
  return forEachPage(query, pageSize, (page) => page.map((document) => visit(document)));
}

/** Deletes all that a query finds, with one request for each page. */
export function deleteAll<Data>(query: Query<Data>): Promise<void> {
  return forEachPage(query, DELETIONS_AT_ONCE, (page) => {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    return page.length > 0 ? [batch.commit()] : [];
  });
}
