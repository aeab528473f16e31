import { sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { describeIndex, isServed } from '@/dev/scripts/stack/indexes';
import declared from '@/firestore.indexes.json';
import { OPEN_REPORTS, QUERIES } from '@/test/support/limits/queries';
import { clausesInSource } from '@/test/support/limits/sourceClauses';

// The emulator's report leaves out queries on one field of a collection, and any that no test ran.

const queries = [...Object.values(QUERIES).flat(), OPEN_REPORTS];

const clausesOf = (query) =>
  [...query.matchAll(/[:,] (\S+) ([^,]+)/g)].map(([, field, operator]) => ({ field, operator }));

function modeOf(operator) {
  if (operator.startsWith('array-contains')) return { arrayConfig: 'CONTAINS' };
  return { order: operator === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

function indexFor(query) {
  const [, star, collectionGroup] = query.match(/^(\*?)(\w+):/);
  const operators = new Map(clausesOf(query).map(({ field, operator }) => [field, operator]));
  return {
    collectionGroup,
    queryScope: star ? 'COLLECTION_GROUP' : 'COLLECTION',
    fields: [...operators].map(([fieldPath, operator]) => ({ fieldPath, ...modeOf(operator) })),
  };
}

test('the list of queries accounts for every filter and order in the source', () => {
  const unclaimed = Object.entries(QUERIES).flatMap(([place, own]) =>
    own.flatMap(clausesOf).map((clause) => ({ place, ...clause })),
  );
  function claim({ file, field, operator }) {
    const index = unclaimed.findIndex(
      (each) =>
        file.startsWith(each.place) &&
        each.operator === operator &&
        (!field || each.field === field),
    );
    return index >= 0 && unclaimed.splice(index, 1);
  }

  const found = sortBy(clausesInSource(), [({ field }) => !field]);
  expect(found.filter((clause) => !claim(clause))).toEqual([]);
  const hasNone = (place) => !found.some(({ file }) => file.startsWith(place));
  expect(Object.keys(QUERIES).filter(hasNone)).toEqual([]);
});

test('every query has its index, and no exemption takes one away', () => {
  expect(queries.filter((query) => !isServed(indexFor(query), declared))).toEqual([]);
});

test('every composite index is needed by a query', () => {
  const spare = declared.indexes.filter((index) => {
    const rest = { ...declared, indexes: declared.indexes.filter((each) => each !== index) };
    return queries.map(indexFor).every((used) => isServed(used, rest) === isServed(used, declared));
  });
  expect(spare.map(describeIndex)).toEqual([]);
});
