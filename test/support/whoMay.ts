import { uniq } from 'es-toolkit';
import {
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { seed } from './rules';

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Each filter that finds a document by a member whom it names, and then no filter at all. */
function waysToList(data, uids) {
  const filters = Object.entries(data).flatMap(([field, value]) =>
    uids
      .filter((uid) => [value].flat().includes(uid))
      .map((uid) => [where(field, Array.isArray(value) ? 'array-contains' : '==', uid)]),
  );
  return [...filters, []];
}

/**
 * Tries each operation on a document as each caller, and names those whom the rules let through.
 * The first caller goes last, so that the others meet the document as it was.
 */
export async function whoMay(callers, { path, data, change = data }) {
  const names = Object.keys(callers);
  const uids = uniq(names.flatMap((name) => callers[name].uid ?? []));

  async function those(may) {
    const ask = (name) => may(doc(callers[name].db, path));
    const others = await Promise.all(names.slice(1).map(ask));
    const answers = [await ask(names[0]), ...others];
    return names.filter((_, index) => answers[index]);
  }

  async function mayList({ parent }) {
    for (const filters of waysToList(data, uids)) {
      if (await isAllowed(getDocsFromServer(query(parent, ...filters)))) return true;
    }
    return false;
  }

  await seed({ [path]: null });
  const create = await those((ref) => isAllowed(setDoc(ref, data)));
  await seed({ [path]: data });
  return {
    get: await those((ref) => isAllowed(getDocFromServer(ref))),
    list: await those(mayList),
    create,
    update: await those((ref) => isAllowed(updateDoc(ref, change))),
    delete: await those((ref) => isAllowed(deleteDoc(ref))),
  };
}
