import { isPlainObject, sum, sumBy, uniq } from 'es-toolkit';
import { ownIndexesOf } from '@/dev/scripts/stack/indexes';
import declared from '@/firestore.indexes.json';

// Firestore's own arithmetic: https://cloud.google.com/firestore/docs/storage-size

const MAX_INDEXED_BYTES = 1500;

function valueSize(value) {
  if (typeof value === 'string') return Buffer.byteLength(value) + 1;
  if (value === null || typeof value === 'boolean') return 1;
  if (Array.isArray(value)) return sumBy(value, valueSize);
  return isPlainObject(value) ? valueSize(Object.entries(value)) + 32 : 8;
}

const nameSize = (segments) => valueSize(segments) + 16;

/** Each field by its path, a map both whole and in its parts. */
const fieldsOf = (data, prefix = '') =>
  Object.entries(data).flatMap(([name, value]) => [
    [prefix + name, value],
    ...(isPlainObject(value) ? fieldsOf(value, `${prefix}${name}.`) : []),
  ]);

/** One size for each entry that a value makes in an index of this mode. */
function indexedSizes(value, { arrayConfig }) {
  if (value === undefined || (arrayConfig && !Array.isArray(value))) return [];
  const values = arrayConfig ? uniq(value) : [value];
  return values.map((each) => Math.min(valueSize(each), MAX_INDEXED_BYTES));
}

function indexEntrySizes(segments, data) {
  const collection = segments.at(-2);
  const [name, parent] = [segments, segments.slice(0, -2)].map(nameSize);
  const fields = new Map(fieldsOf(data));

  const single = [...fields].flatMap(([path, value]) =>
    ownIndexesOf(collection, path, declared).flatMap((index) => {
      const overhead = index.queryScope === 'COLLECTION_GROUP' ? 48 : parent + 32;
      return indexedSizes(value, index).map((size) => name + overhead + valueSize(path) + size);
    }),
  );
  const composite = declared.indexes
    .filter(({ collectionGroup }) => collectionGroup === collection)
    .flatMap((index) =>
      index.fields
        .map((field) => indexedSizes(fields.get(field.fieldPath), field))
        .reduce(
          (entries, sizes) => entries.flatMap((entry) => sizes.map((size) => entry + size)),
          [name + (index.queryScope === 'COLLECTION' ? parent : 0) + 32],
        ),
    );
  return [...single, ...composite];
}

export function measure(path, data) {
  const segments = path.split('/');
  const entries = indexEntrySizes(segments, data);
  return {
    path,
    bytes: nameSize(segments) + valueSize(data),
    indexEntries: entries.length,
    indexBytes: sum(entries),
    largestEntry: Math.max(0, ...entries),
  };
}

/** Creating or deleting a document counts its index entries too. */
export const commitSize = (documents) =>
  sumBy(documents, ({ bytes, indexBytes }) => bytes + indexBytes);
