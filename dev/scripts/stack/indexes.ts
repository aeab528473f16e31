import { isEqual, maxBy } from 'es-toolkit';

type Scope = 'COLLECTION' | 'COLLECTION_GROUP';

interface Direction {
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: Scope;
  fields: (Direction & { fieldPath: string })[];
}

type OwnIndex = Direction & { queryScope?: Scope };

export interface DeclaredIndexes {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: OwnIndex[];
  }[];
}

const direction = ({ order, arrayConfig }: Direction) => order ?? arrayConfig;

export function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const columns = fields.map((field) => `${field.fieldPath} ${direction(field)}`);
  return `${collectionGroup} (${queryScope}): ${columns.join(', ')}`;
}

/** The emulator lists equality fields in its own order, so only the last field's place counts. */
function shapeOf({ collectionGroup, queryScope, fields }: Index) {
  const columns = fields.map((field) => `${field.fieldPath} ${direction(field)}`);
  return { collectionGroup, queryScope, last: columns.at(-1), columns: new Set(columns) };
}

const AUTOMATIC_INDEXES: OwnIndex[] = [
  { order: 'ASCENDING' },
  { order: 'DESCENDING' },
  { arrayConfig: 'CONTAINS' },
];

/** A field's single-field indexes: those of the nearest override, or else the automatic ones. */
export function ownIndexesOf(collection: string, path: string, declared: DeclaredIndexes) {
  const overrides = declared.fieldOverrides.filter(
    ({ collectionGroup }) => collectionGroup === collection,
  );
  const enclosing = overrides.filter(({ fieldPath }) => `${path}.`.startsWith(`${fieldPath}.`));
  const override =
    maxBy(enclosing, ({ fieldPath }) => fieldPath.length) ??
    overrides.find(({ fieldPath }) => fieldPath === '*');
  return override?.indexes ?? AUTOMATIC_INDEXES;
}

function hasOwnIndex(used: Index, field: Index['fields'][number], declared: DeclaredIndexes) {
  return ownIndexesOf(used.collectionGroup, field.fieldPath, declared).some(
    ({ queryScope = 'COLLECTION', ...own }) =>
      queryScope === used.queryScope && direction(own) === direction(field),
  );
}

const withoutName = (index: Index): Index => ({
  ...index,
  fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
});

/** Whether production Firestore could answer the queries for which the emulator used this index. */
export function isServed(reported: Index, declared: DeclaredIndexes): boolean {
  const used = withoutName(reported);
  // A search compares several keys of one map for equality, and Firestore merges their own indexes.
  const isMerged = used.fields.every(({ fieldPath }) => fieldPath.startsWith('searchKeys.'));
  if (used.fields.length === 1 || isMerged) {
    return used.fields.every((field) => hasOwnIndex(used, field, declared));
  }
  return declared.indexes.some((index) => isEqual(shapeOf(withoutName(index)), shapeOf(used)));
}
